import { getLlama, LlamaLogLevel, type LlamaModel, type Token } from 'node-llama-cpp';
import type { Prompt } from '../build-prompt.ts';
import { isRepetitionLoop } from '../repetition-loop.ts';
import { RETRY_SAMPLING, type SegmentRequest, type SegmentResult } from '../translation-engine.ts';
import type { TranslationManifest } from '../translation-manifest.ts';
import { BatchScheduler } from './batch-scheduler.ts';
import { InstructionCache } from './instruction-cache.ts';

export interface LlamaWorkerOptions {
  manifest: TranslationManifest;
  modelPath: string;
  threadCount: number;
  cacheDirectory: string;
}

export interface LlamaWorker {
  generateText(
    request: SegmentRequest & { prompt: Prompt; maxTokenCount: number },
    signal: AbortSignal,
  ): Promise<SegmentResult & { tokenCount: number }>;
}

const BATCH_SIZE = 128;
/** In output tokens. */
const LOOP_CHECK_INTERVAL = 32;

export async function loadLlamaModel(modelPath: string, threadCount: number): Promise<LlamaModel> {
  const llama = await getLlama({ build: 'never', maxThreads: threadCount, logLevel: LlamaLogLevel.error });
  // The CPU backend repacks most weights, so a memory-mapped file would keep a second copy resident.
  return llama.loadModel({ modelPath, useMmap: false });
}

/** Special tokens are not parsed in `content`, so user text cannot end the prompt. */
export function tokenizePrompt(model: LlamaModel, { prompt }: TranslationManifest, content: string): Token[] {
  return [...prompt.prefixTokens, ...model.tokenize(content, false), ...prompt.suffixTokens] as Token[];
}

export async function createWorker({
  manifest,
  modelPath,
  threadCount,
  cacheDirectory,
}: LlamaWorkerOptions): Promise<LlamaWorker> {
  const { contextSize, sequenceCount } = manifest;
  const { stopTokens, stopText } = manifest.prompt;
  const model = await loadLlamaModel(modelPath, threadCount);
  const context = await model.createContext({
    contextSize,
    sequences: sequenceCount,
    batchSize: BATCH_SIZE,
    threads: threadCount,
    // Lets a sliding-window model erase back to its instruction.
    swaFullCache: true,
  });
  const sequences = Array.from({ length: sequenceCount }, () => context.getSequence());
  const scheduler = new BatchScheduler(sequences, new InstructionCache(cacheDirectory));

  return {
    async generateText({ text: sourceText, prompt, maxTokenCount, isRetry, requestLength }, signal) {
      const promptTokens = tokenizePrompt(model, manifest, prompt.content);
      const instructionTokens = tokenizePrompt(model, manifest, prompt.instruction);
      // The instruction's last token can merge with the start of the text.
      const instructionLength = promptTokens.findIndex((token, index) => token !== instructionTokens[index]);
      const isEndToken = (token: Token): boolean => stopTokens.includes(token) || model.isEogToken(token);
      const decodeTokens = (tokens: Token[]): string => model.detokenize(tokens.filter((token) => !isEndToken(token)));
      const isComplete = (tokens: Token[]): boolean =>
        tokens.slice(-1).some(isEndToken) || (stopText !== undefined && decodeTokens(tokens).includes(stopText));

      const outputTokens = await scheduler.generateTokens({
        promptTokens,
        instructionTokens: promptTokens.slice(0, instructionLength),
        // node-llama-cpp would erase the start of the prompt from a full context.
        maxTokenCount: Math.min(maxTokenCount, contextSize - promptTokens.length - 1),
        requestLength,
        sampling: isRetry ? RETRY_SAMPLING : undefined,
        shouldStop: (tokens) =>
          isComplete(tokens) ||
          (tokens.length % LOOP_CHECK_INTERVAL === 0 && isRepetitionLoop(decodeTokens(tokens), sourceText)),
        signal,
      });
      const text = decodeTokens(outputTokens);
      return {
        text: stopText ? text.split(stopText)[0]! : text,
        isTruncated: !isComplete(outputTokens),
        tokenCount: outputTokens.length,
      };
    },
  };
}
