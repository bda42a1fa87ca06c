import type { Configuration } from '../configuration.ts';
import { loadOcrEngine } from '../ocr/load-ocr-engine.ts';
import { loadTranscriptionEngine } from '../transcription/load-transcription-engine.ts';
import { loadTranslationEngine } from '../translation/load-translation-engine.ts';
import type { EngineLoaders } from './start-engines.ts';

export function selectEngineLoaders(_configuration: Configuration): EngineLoaders {
  return { translation: loadTranslationEngine, ocr: loadOcrEngine, transcription: loadTranscriptionEngine };
}
