import type { EngineContext } from '@translator-scanner/server/engines/engine.ts';
import type { TranslationEngine } from '@translator-scanner/server/translation/translation-engine.ts';
import { createFakeTranslationEngine } from './fake-translation-engine.ts';
import { loadSmallTranslationEngine } from './load-small-translation-engine.ts';

/** Advertises every language: t5-small answers its own directions, and the fake answers the others. */
export async function loadTestTranslationEngine(context: EngineContext): Promise<TranslationEngine> {
  const smallEngine = await loadSmallTranslationEngine(context);
  const fakeEngine = createFakeTranslationEngine();
  return {
    ...smallEngine,
    sourceLanguages: fakeEngine.sourceLanguages,
    targetLanguages: fakeEngine.targetLanguages,
    translateSegment(request, signal) {
      const isSupported =
        smallEngine.sourceLanguages.has(request.source) && smallEngine.targetLanguages.has(request.target);
      return (isSupported ? smallEngine : fakeEngine).translateSegment(request, signal);
    },
  };
}
