import { LANGUAGES } from '@translator-scanner/contracts';
import type { TranslationEngine } from '@translator-scanner/server/translation/translation-engine.ts';

/** Returns each segment prefixed with its target code. */
export function createFakeTranslationEngine(overrides: Partial<TranslationEngine> = {}): TranslationEngine {
  const languages = new Set(LANGUAGES.map(({ code }) => code));
  return {
    sourceLanguages: languages,
    targetLanguages: languages,
    segmentation: { maxSegmentLength: 200, isSingleSentence: false, normalizesUpperCase: false },
    translateSegment: async ({ text, target }) => ({ text: `(${target}) ${text}`, isTruncated: false }),
    close: () => Promise.resolve(),
    ...overrides,
  };
}
