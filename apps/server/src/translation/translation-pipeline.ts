import { setMaxListeners } from 'node:events';
import {
  joinTranslatedChunks,
  splitTextIntoChunks,
  type TextChunk,
  type TranslationWarning,
} from '@translator-scanner/contracts';
import PQueue from 'p-queue';
import { splitTextLayout } from './split-text-layout.ts';
import {
  translateValidatedSegment,
  type PipelineRequest,
  type ValidatedTranslation,
} from './translate-validated-segment.ts';
import type { TranslationEngine } from './translation-engine.ts';
import { hasTranslatableText } from './verbatim-spans.ts';

/** Fills the default engine's parallel sequences, and leaves most of its bounded queue to other requests. */
const MAX_CONCURRENT_SEGMENT_COUNT = 8;

/** Translates a whole text segment by segment and keeps its line structure. The first failure cancels the rest. */
export async function runTranslationPipeline(
  engine: TranslationEngine,
  request: PipelineRequest,
  requestSignal: AbortSignal,
): Promise<ValidatedTranslation> {
  const failureController = new AbortController();
  const signal = AbortSignal.any([requestSignal, failureController.signal]);
  setMaxListeners(0, signal);
  const queue = new PQueue({ concurrency: MAX_CONCURRENT_SEGMENT_COUNT });
  const translationsBySegment = new Map<string, Promise<string>>();
  const warnings = new Set<TranslationWarning>();

  async function translateSegment(text: string): Promise<string> {
    try {
      signal.throwIfAborted();
      const translation = await translateValidatedSegment(engine, { ...request, text }, signal);
      for (const warning of translation.warnings) warnings.add(warning);
      return translation.text;
    } catch (error) {
      failureController.abort(error);
      // The reason is the first failure, so a cancelled segment cannot hide it.
      throw signal.reason;
    }
  }

  async function translateChunk({ text, separator }: TextChunk): Promise<TextChunk> {
    if (!hasTranslatableText(text)) return { text, separator };
    if (!translationsBySegment.has(text))
      translationsBySegment.set(
        text,
        queue.add(() => translateSegment(text)),
      );
    return { text: await translationsBySegment.get(text)!, separator };
  }

  const { maxSegmentLength: maxLength, isSingleSentence } = engine.segmentation;
  const lines = await Promise.all(
    splitTextLayout(request.text, request.source).map(async ({ prefix, content, suffix }) => {
      if (!hasTranslatableText(content)) return prefix + content + suffix;
      const chunks = await Promise.all(
        splitTextIntoChunks(content, { maxLength, isSingleSentence }).map(translateChunk),
      );
      return prefix + joinTranslatedChunks(chunks, request.target) + suffix;
    }),
  );
  return { text: lines.join(''), warnings: [...warnings].sort() };
}
