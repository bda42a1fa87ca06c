import { buildServer } from '@translator-scanner/server/build-server.ts';
import { loadConfiguration } from '@translator-scanner/server/configuration.ts';
import { startEngines, type EngineLoaders } from '@translator-scanner/server/engines/start-engines.ts';
import type { LanguageDetector } from '@translator-scanner/server/translation/language-detector.ts';
import type { FastifyInstance } from 'fastify';
import { createFakeOcrEngine } from '../ocr/fake-ocr-engine.ts';
import { createFakeTranscriptionEngine } from '../transcription/fake-transcription-engine.ts';
import { createFakeTranslationEngine } from '../translation/fake-translation-engine.ts';

interface TestServerOptions {
  /** An omitted engine is a fake. */
  loaders?: Partial<EngineLoaders>;
  /** Defaults to a detector that always reports English. */
  languageDetector?: LanguageDetector;
  environment?: Record<string, string>;
  shouldWaitForEngines?: boolean;
}

export function createFakeLanguageDetector(language = 'en'): LanguageDetector {
  return { detectLanguage: async () => ({ language, confidence: 1 }), close: () => Promise.resolve() };
}

/** Builds the production server in-process for tests and benchmarks. The caller closes it. */
export async function createTestServer({
  loaders,
  languageDetector = createFakeLanguageDetector(),
  environment,
  shouldWaitForEngines = true,
}: TestServerOptions = {}): Promise<FastifyInstance> {
  const { MODEL_DIRECTORY, HF_ENDPOINT, INFERENCE_THREAD_COUNT } = process.env;
  const configuration = loadConfiguration({
    LOG_LEVEL: 'silent',
    MODEL_DIRECTORY,
    HF_ENDPOINT,
    INFERENCE_THREAD_COUNT,
    ...environment,
  });
  const engines = startEngines(
    {
      translation: async () => createFakeTranslationEngine(),
      ocr: async () => createFakeOcrEngine(),
      transcription: async () => createFakeTranscriptionEngine(),
      ...loaders,
    },
    configuration,
  );
  if (shouldWaitForEngines) await Promise.all(Object.values(engines).map((engine) => engine.settled));
  return buildServer({ configuration, engines, languageDetector });
}
