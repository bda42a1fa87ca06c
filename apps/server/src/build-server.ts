import cors from '@fastify/cors';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { ApiError } from './api-error.ts';
import type { Configuration } from './configuration.ts';
import type { Engines } from './engines/start-engines.ts';
import { handleError } from './http/error-handler.ts';
import { registerOpenApi } from './http/openapi.ts';
import { ocrRoutes } from './ocr/ocr-routes.ts';
import { statusRoutes } from './status/status-routes.ts';
import { createMemoryTranscriptQueue } from './transcription/memory-transcript-queue.ts';
import { createTranscriptProcessor } from './transcription/transcript-processor.ts';
import { transcriptionRoutes } from './transcription/transcription-routes.ts';
import type { LanguageDetector } from './translation/language-detector.ts';
import { translationRoutes } from './translation/translation-routes.ts';
import { createTranslationService } from './translation/translation-service.ts';

/** Holds 5,000 code points written as JSON surrogate escapes. Upload routes set their own limits. */
const DEFAULT_BODY_LIMIT_BYTES = 128 * 1024;

export interface ServerDependencies {
  configuration: Configuration;
  engines: Engines;
  languageDetector: LanguageDetector;
}

/** Builds the server without listening. Closing it closes `engines` and `languageDetector`. */
export async function buildServer({
  configuration,
  engines,
  languageDetector,
}: ServerDependencies): Promise<FastifyInstance> {
  const server = Fastify({
    logger: { level: configuration.LOG_LEVEL },
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    frameworkErrors: handleError,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No route matches this method and path');
  });

  const translationService = createTranslationService(engines.translation, languageDetector);
  const transcriptQueue = createMemoryTranscriptQueue(
    createTranscriptProcessor(engines.transcription, languageDetector),
  );
  server.addHook('onClose', async () => {
    await transcriptQueue.close();
    await Promise.all([languageDetector, ...Object.values(engines)].map((resource) => resource.close()));
  });

  await server.register(cors, { origin: configuration.CORS_ORIGINS, exposedHeaders: ['retry-after'], maxAge: 3600 });
  await registerOpenApi(server);
  await server.register(statusRoutes, { engines });
  await server.register(translationRoutes, { translationService });
  await server.register(ocrRoutes, { engine: engines.ocr, languageDetector, translationService });
  await server.register(transcriptionRoutes, { engine: engines.transcription, transcriptQueue });
  return server;
}
