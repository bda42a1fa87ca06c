import type { Configuration } from '../configuration.ts';
import { loadOcrEngine } from '../ocr/load-ocr-engine.ts';
import { loadTranscriptionEngine } from '../transcription/load-transcription-engine.ts';
import { loadTranslationEngine } from '../translation/load-translation-engine.ts';
import type { EngineLoaders } from './start-engines.ts';

// A provider's SDK is imported only when it is selected.
const TRANSLATION_LOADERS: Record<Configuration['TRANSLATION_PROVIDER'], EngineLoaders['translation']> = {
  local: loadTranslationEngine,
  openai: async (context) =>
    (await import('../hosted/load-openai-translation-engine.ts')).loadOpenAiTranslationEngine(context),
  deepl: async (context) => (await import('../hosted/load-deepl-engine.ts')).loadDeeplEngine(context),
};
const TRANSCRIPTION_LOADERS: Record<Configuration['TRANSCRIPTION_PROVIDER'], EngineLoaders['transcription']> = {
  local: loadTranscriptionEngine,
  openai: async (context) =>
    (await import('../hosted/load-openai-transcription-engine.ts')).loadOpenAiTranscriptionEngine(context),
};

export function selectEngineLoaders(configuration: Configuration): EngineLoaders {
  return {
    translation: TRANSLATION_LOADERS[configuration.TRANSLATION_PROVIDER],
    ocr: loadOcrEngine,
    transcription: TRANSCRIPTION_LOADERS[configuration.TRANSCRIPTION_PROVIDER],
  };
}
