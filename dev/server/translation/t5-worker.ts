import { closeSync, openSync } from 'node:fs';
import { devNull } from 'node:os';
import {
  RETRY_SAMPLING,
  type SegmentRequest,
  type SegmentResult,
  type TranslationEngine,
} from '@translator-scanner/server/translation/translation-engine.ts';
import PQueue from 'p-queue';
import { loadModel } from './llama-node-binding.ts';
import { buildT5Prompt, repairT5Output } from './t5-text-format.ts';

export interface T5WorkerOptions {
  modelPath: string;
  threadCount: number;
}

export type T5Worker = Pick<TranslationEngine, 'translateSegment'>;

const CONTEXT_SIZE = 512;

/** The binding's native code prints each prompt's tokens. `open` reuses the lowest free descriptor. */
function discardProcessOutput(): void {
  for (const fileDescriptor of [1, 2]) {
    closeSync(fileDescriptor);
    openSync(devNull, 'w');
  }
}

export async function createWorker({ modelPath, threadCount }: T5WorkerOptions): Promise<T5Worker> {
  discardProcessOutput();
  // The matrices are too small to divide among threads, so each thread translates its own segment.
  const contextOptions = {
    model: modelPath,
    n_ctx: CONTEXT_SIZE,
    n_batch: CONTEXT_SIZE,
    n_ubatch: CONTEXT_SIZE,
    n_parallel: 1,
    n_threads: 1,
    n_gpu_layers: 0,
    ctx_shift: false,
  };
  const idleContexts = await Array.fromAsync({ length: threadCount }, () => loadModel(contextOptions));
  const queue = new PQueue({ concurrency: threadCount });

  async function generateText(request: SegmentRequest, signal: AbortSignal): Promise<SegmentResult> {
    signal.throwIfAborted();
    const context = idleContexts.pop()!;
    const maxTokenCount = Math.min(CONTEXT_SIZE - 2, 32 + request.text.length);
    const stopCompletion = (): void => context.stopCompletion();
    // The binding would otherwise reuse decoder state that belongs to the previous encoder input.
    context.clearCache();
    signal.addEventListener('abort', stopCompletion);
    try {
      const { temperature, topP, topK, seed } = RETRY_SAMPLING;
      const result = await context.completion({
        prompt: buildT5Prompt(request),
        n_predict: maxTokenCount,
        ...(request.isRetry ? { temperature, top_p: topP, top_k: topK, seed } : { temperature: 0, top_k: 1 }),
      });
      return {
        text: repairT5Output(result.text, request),
        isTruncated: result.context_full || result.tokens_predicted >= maxTokenCount - 1,
      };
    } finally {
      signal.removeEventListener('abort', stopCompletion);
      idleContexts.push(context);
    }
  }

  return {
    translateSegment: (request, signal) =>
      queue.add(() => generateText(request, signal), { priority: -request.requestLength }),
  };
}
