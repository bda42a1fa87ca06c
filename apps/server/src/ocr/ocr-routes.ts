import { MAX_IMAGE_BYTES, readImageRequestSchema, readImageResponseSchema } from '@translator-scanner/contracts';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { createDisconnectSignal, ERROR_RESPONSES } from '../http/route-support.ts';
import { readImage, type OcrDependencies } from './ocr-service.ts';

/** Base64 needs 4/3 of the file size; the rest allows for line breaks and JSON escapes. */
const BODY_LIMIT_BYTES = MAX_IMAGE_BYTES * 1.5;

export const ocrRoutes: FastifyPluginAsyncZod<OcrDependencies> = async (server, dependencies) => {
  server.post(
    '/api/read-image',
    {
      bodyLimit: BODY_LIMIT_BYTES,
      schema: {
        summary: 'Read the text in an image',
        body: readImageRequestSchema,
        response: { 200: readImageResponseSchema, ...ERROR_RESPONSES },
      },
    },
    ({ body }, reply) => readImage(dependencies, body, createDisconnectSignal(reply)),
  );
};
