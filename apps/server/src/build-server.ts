import cors from '@fastify/cors';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { ApiError } from './api-error.ts';
import type { Configuration } from './configuration.ts';
import type { Engines } from './engines/start-engines.ts';
import { createAccessTokenHook } from './http/access-token.ts';
import { handleError } from './http/error-handler.ts';
import { LOG_SERIALIZERS } from './http/log-serializers.ts';
import { registerMetrics } from './http/metrics.ts';
import { registerOpenApi } from './http/openapi.ts';
import { createRateLimitHook } from './http/rate-limit.ts';
import { registerConnectionDraining, registerHandlerTimeout } from './http/request-lifecycle.ts';
import { ocrRoutes } from './ocr/ocr-routes.ts';
import { createSharedState } from './shared-state.ts';
import { healthRoutes } from './status/health-routes.ts';
import { languageRoutes } from './status/language-routes.ts';
import { createTranscriptProcessor } from './transcription/transcript-processor.ts';
import { transcriptionRoutes } from './transcription/transcription-routes.ts';
import type { LanguageDetector } from './translation/language-detector.ts';
import { translationRoutes } from './translation/translation-routes.ts';
import { createTranslationService } from './translation/translation-service.ts';

/** Holds 5,000 code points written as JSON surrogate escapes. Upload routes set their own limits. */
const DEFAULT_BODY_LIMIT_BYTES = 128 * 1024;
/** The time in which a client must send its whole request. */
const UPLOAD_TIMEOUT_MS = 60_000;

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
    logger: { level: configuration.LOG_LEVEL, serializers: LOG_SERIALIZERS },
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: UPLOAD_TIMEOUT_MS,
    trustProxy: configuration.TRUSTED_PROXIES,
    // Fastify's own 503 body does not follow the API's error format; such a request is served instead.
    return503OnClosing: false,
    frameworkErrors: handleError,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No route matches this method and path');
  });
  server.removeContentTypeParser('text/plain');
  registerConnectionDraining(server);

  const translationService = createTranslationService(engines.translation, languageDetector);
  const sharedState = await createSharedState(configuration, {
    processJob: createTranscriptProcessor(engines.transcription, languageDetector),
    isProcessorReady: () => engines.transcription.engine !== undefined,
    logger: server.log,
  });
  const { countRequest, transcriptQueue } = sharedState;
  server.addHook('onClose', async () => {
    await sharedState.close();
    await Promise.all([languageDetector, ...Object.values(engines)].map((resource) => resource.close()));
  });

  await server.register(cors, {
    origin: configuration.CORS_ORIGINS,
    exposedHeaders: ['retry-after'],
    maxAge: 3600,
    strictPreflight: false,
  });
  await registerOpenApi(server);
  await server.register(healthRoutes, { engines });
  await server.register(async (api) => {
    // The rate limit comes first, so that it also bounds attempts to guess the token.
    api.addHook('onRequest', createRateLimitHook(countRequest, configuration.RATE_LIMIT_PER_MINUTE));
    if (configuration.ACCESS_TOKEN) api.addHook('onRequest', createAccessTokenHook(configuration.ACCESS_TOKEN));
    registerHandlerTimeout(api, configuration.HANDLER_TIMEOUT_MS);
    registerMetrics(api, engines);
    await api.register(languageRoutes, { engines });
    await api.register(translationRoutes, { translationService });
    await api.register(ocrRoutes, { engine: engines.ocr, languageDetector, translationService });
    await api.register(transcriptionRoutes, { engine: engines.transcription, transcriptQueue });
  });
  return server;
}
