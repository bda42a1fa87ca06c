import { healthResponseSchema, type EngineStatus, type HealthResponse } from '@translator-scanner/contracts';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Engines } from '../engines/start-engines.ts';
import { redactMessage } from '../http/redact-message.ts';

/** The health routes need no access token. The unredacted status is printed to standard error. */
function redactStatus(status: EngineStatus): EngineStatus {
  const [model, error, notice] = [status.model, status.error, status.notice].map((text) => text && redactMessage(text));
  return { ...status, model, error, notice };
}

function getHealth({ translation, ocr, transcription }: Engines): HealthResponse {
  return {
    engines: {
      translation: redactStatus(translation.status),
      ocr: redactStatus(ocr.status),
      transcription: redactStatus(transcription.status),
    },
  };
}

export const healthRoutes: FastifyPluginAsyncZod<{ engines: Engines }> = async (server, { engines }) => {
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
