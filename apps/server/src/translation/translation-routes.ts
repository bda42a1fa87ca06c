import { translateRequestSchema, translateResponseSchema } from '@translator-scanner/contracts';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { createDisconnectSignal, ERROR_RESPONSES } from '../http/route-support.ts';
import type { TranslationService } from './translation-service.ts';

export const translationRoutes: FastifyPluginAsyncZod<{ translationService: TranslationService }> = async (
  server,
  { translationService },
) => {
  server.post(
    '/api/translate',
    {
      schema: {
        summary: 'Translate text',
        body: translateRequestSchema,
        response: { 200: translateResponseSchema, ...ERROR_RESPONSES },
      },
    },
    (request, reply) => translationService.translateText(request.body, createDisconnectSignal(reply)),
  );
};
