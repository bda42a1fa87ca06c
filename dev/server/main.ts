import { parseArgs } from 'node:util';
import { loadConfigurationOrExit } from '@translator-scanner/server/configuration.ts';
import { selectEngineLoaders } from '@translator-scanner/server/engines/select-engine-loaders.ts';
import { startServer } from '@translator-scanner/server/start-server.ts';
import { loadSmallOcrEngine } from './ocr/load-small-ocr-engine.ts';
import { addSmallModelFallback } from './small-model-fallback.ts';
import { loadSmallTranscriptionEngine } from './transcription/load-small-transcription-engine.ts';
import { loadSmallTranslationEngine } from './translation/load-small-translation-engine.ts';

const { 'small-models': isSmallModelRequested } = parseArgs({
  options: { 'small-models': { type: 'boolean', default: false } },
}).values;
const configuration = loadConfigurationOrExit({
  LOG_LEVEL: 'warn',
  CORS_ORIGINS: 'http://localhost:8081',
  ...process.env,
});
const loaders = selectEngineLoaders(configuration);

await startServer(configuration, {
  translation: addSmallModelFallback(loaders.translation, loadSmallTranslationEngine, isSmallModelRequested),
  ocr: addSmallModelFallback(loaders.ocr, loadSmallOcrEngine, isSmallModelRequested),
  transcription: addSmallModelFallback(loaders.transcription, loadSmallTranscriptionEngine, isSmallModelRequested),
});
