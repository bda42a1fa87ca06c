import { readImageRequestSchema, readImageResponseSchema } from '@translator-scanner/contracts';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { ManagedEngine } from '../engines/managed-engine.ts';
import { createDisconnectSignal, ERROR_RESPONSES } from '../http/route-support.ts';
import type { LanguageDetector } from '../translation/language-detector.ts';
import type { TranslationService } from '../translation/translation-service.ts';
import type { OcrEngine } from './ocr-engine.ts';

interface OcrRouteOptions {
  engine: ManagedEngine<OcrEngine>;
  languageDetector: LanguageDetector;
  translationService: TranslationService;
}

export const ocrRoutes: FastifyPluginAsyncZod<OcrRouteOptions> = async (server, { engine, languageDetector }) => {
  server.post(
    '/api/read-image',
    {
      bodyLimit: 12e6,
      schema: {
        summary: 'Read the text in an image',
        body: readImageRequestSchema,
        response: { 200: readImageResponseSchema, ...ERROR_RESPONSES },
      },
    },
    async ({ body }, reply) => {
      const result = await engine
        .requireEngine()
        .readImage({ image: Buffer.from(body.data, 'base64'), source: body.source }, createDisconnectSignal(reply));
      const text = result.textBlocks.map((block) => block.text).join('\n');
      return { ...result, text, detected: (await languageDetector.detectLanguage(text)).language };
    },
  );
};
