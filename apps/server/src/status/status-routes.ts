import {
  healthResponseSchema,
  LANGUAGES,
  languagesResponseSchema,
  type HealthResponse,
  type LanguageSupport,
} from '@translator-scanner/contracts';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Engine } from '../engines/engine.ts';
import type { ManagedEngine } from '../engines/managed-engine.ts';
import type { Engines } from '../engines/start-engines.ts';
import { ERROR_RESPONSES } from '../http/route-support.ts';

function getHealth({ translation, ocr, transcription }: Engines): HealthResponse {
  return { engines: { translation: translation.status, ocr: ocr.status, transcription: transcription.status } };
}

function isLoading({ status }: ManagedEngine<Engine>): boolean {
  return status.state === 'downloading' || status.state === 'loading';
}

/** An engine that is still loading reports the bundled defaults; a failed one supports no language. */
function listLanguageSupport({ translation, ocr, transcription }: Engines): LanguageSupport[] {
  return LANGUAGES.map(({ code, name, nativeName, speech }) => ({
    code,
    name,
    nativeName,
    speech: transcription.engine?.languages.has(code) ?? (speech && isLoading(transcription)),
    supportsOcr: ocr.engine?.languages.has(code) ?? isLoading(ocr),
    supportsSource: translation.engine?.sourceLanguages.has(code) ?? isLoading(translation),
    supportsTarget: translation.engine?.targetLanguages.has(code) ?? isLoading(translation),
  }));
}

export const statusRoutes: FastifyPluginAsyncZod<{ engines: Engines }> = async (server, { engines }) => {
  server.get(
    '/api/languages',
    {
      schema: {
        summary: "List what this server's engines support",
        response: { 200: languagesResponseSchema, ...ERROR_RESPONSES },
      },
    },
    () => listLanguageSupport(engines),
  );
  server.get(
    '/health/live',
    { logLevel: 'warn', schema: { summary: 'Report engine status', response: { 200: healthResponseSchema } } },
    () => getHealth(engines),
  );
  server.get(
    '/health/ready',
    {
      logLevel: 'warn',
      schema: {
        summary: 'Reply 200 once all engines are ready',
        response: { 200: healthResponseSchema, 503: healthResponseSchema },
      },
    },
    (_request, reply) => {
      const isReady = Object.values(engines).every(({ status }) => status.state === 'ready');
      reply.status(isReady ? 200 : 503);
      return getHealth(engines);
    },
  );
};
