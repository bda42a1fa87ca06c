// A backend without models for process-level tests. The request text selects the translation engine's behavior.
import { setTimeout as delay } from 'node:timers/promises';
import { loadConfigurationOrExit } from '@translator-scanner/server/configuration.ts';
import { InferenceProcess } from '@translator-scanner/server/inference/inference-process.ts';
import { startServer } from '@translator-scanner/server/start-server.ts';
import { createFakeOcrEngine } from '../ocr/fake-ocr-engine.ts';
import { createFakeTranscriptionEngine } from '../transcription/fake-transcription-engine.ts';
import { createFakeTranslationEngine } from '../translation/fake-translation-engine.ts';
import { createFakeLanguageDetector } from './create-test-server.ts';
import { SCRIPTED_WORKER_URL, type ScriptedWorker } from './scripted-worker.ts';

const configuration = loadConfigurationOrExit(process.env);
const worker = new InferenceProcess<ScriptedWorker>({ moduleUrl: SCRIPTED_WORKER_URL, maxPendingTaskCount: 8 });

const translationEngine = createFakeTranslationEngine({
  async translateSegment({ text }, signal) {
    if (text.startsWith('throw')) throw new Error(`Cannot tokenize:\n    at ${text}`);
    console.log(`Segment sent to process ${await worker.callMethod('getProcessId', undefined)}`);
    const delayMs = text.startsWith('slow') ? 1000 : 0;
    return { text: await worker.callMethod('processText', { text, delayMs }, signal), isTruncated: false };
  },
  close: () => worker.close(),
});
const transcriptionEngine = createFakeTranscriptionEngine({
  transcribeAudio: (_request, signal) =>
    delay(Number(process.env.TRANSCRIPTION_DELAY_MS ?? 0), 'Where is the station?', { signal }),
});

await startServer(
  configuration,
  {
    translation: async () => translationEngine,
    ocr: async () => createFakeOcrEngine(),
    transcription: async () => transcriptionEngine,
  },
  createFakeLanguageDetector(),
);
