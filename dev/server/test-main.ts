// The backend that the browser tests share.
import { loadConfigurationOrExit } from '@translator-scanner/server/configuration.ts';
import { startServer } from '@translator-scanner/server/start-server.ts';
import { loadTestOcrEngine } from './ocr/load-test-ocr-engine.ts';
import { loadTestTranscriptionEngine } from './transcription/load-test-transcription-engine.ts';
import { loadTestTranslationEngine } from './translation/load-test-translation-engine.ts';

await startServer(loadConfigurationOrExit(process.env), {
  translation: loadTestTranslationEngine,
  ocr: loadTestOcrEngine,
  transcription: loadTestTranscriptionEngine,
});
