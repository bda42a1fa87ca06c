import { buildPrompt } from '../build-prompt.ts';
import type { TranslationEngine } from '../translation-engine.ts';
import type { TranslationManifest } from '../translation-manifest.ts';
import type { LlamaProcess } from './llama-process.ts';

// A script that the tokenizer spells byte by byte needs about 4 tokens for each byte of English.
const MAX_TOKENS_PER_SOURCE_BYTE = 8;
const BASE_TOKEN_LIMIT = 128;

export function createLlamaEngine(manifest: TranslationManifest, llamaProcess: LlamaProcess): TranslationEngine {
  const languages = new Set(Object.keys(manifest.languages));
  return {
    sourceLanguages: languages,
    targetLanguages: languages,
    segmentation: manifest.segmentation,
    promptPhrases: manifest.prompt.echoPhrases,
    translateSegment: (request, signal) =>
      llamaProcess.generateText(
        {
          ...request,
          prompt: buildPrompt(manifest, request),
          maxTokenCount: BASE_TOKEN_LIMIT + MAX_TOKENS_PER_SOURCE_BYTE * Buffer.byteLength(request.text),
        },
        signal,
      ),
    close: () => llamaProcess.close(),
  };
}
