import type { Configuration } from '../configuration.ts';
import { ModelStore } from '../models/model-store.ts';
import type { OcrEngine } from '../ocr/ocr-engine.ts';
import type { TranscriptionEngine } from '../transcription/transcription-engine.ts';
import type { TranslationEngine } from '../translation/translation-engine.ts';
import type { EngineLoader } from './engine.ts';
import { ManagedEngine } from './managed-engine.ts';

interface EngineTypes {
  translation: TranslationEngine;
  ocr: OcrEngine;
  transcription: TranscriptionEngine;
}

export type EngineLoaders = { [Name in keyof EngineTypes]: EngineLoader<EngineTypes[Name]> };
export type Engines = { [Name in keyof EngineTypes]: ManagedEngine<EngineTypes[Name]> };

export function startEngines(loaders: EngineLoaders, configuration: Configuration): Engines {
  const context = { configuration, modelStore: new ModelStore(configuration) };
  // ModelStore downloads in request order, so translation is available first.
  return {
    translation: new ManagedEngine('translation', loaders.translation, context),
    ocr: new ManagedEngine('ocr', loaders.ocr, context),
    transcription: new ManagedEngine('transcription', loaders.transcription, context),
  };
}
