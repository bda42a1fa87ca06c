import {
  createTranscriptResponseSchema,
  languageCodeSchema,
  MAX_POLL_TIMEOUT_MS,
  transcriptSchema,
} from '@translator-scanner/contracts';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { ApiError } from '../api-error.ts';
import type { ManagedEngine } from '../engines/managed-engine.ts';
import { ERROR_RESPONSES } from '../http/route-support.ts';
import { AudioDecoder } from './audio/audio-decoder.ts';
import { registerUploadParser } from './upload-parser.ts';
import type { TranscriptQueue } from './transcript-queue.ts';
import type { TranscriptionEngine } from './transcription-engine.ts';

interface TranscriptionRouteOptions {
  engine: ManagedEngine<TranscriptionEngine>;
  transcriptQueue: TranscriptQueue;
}

const createTranscriptRequestSchema = z.object({
  audio: z
    .custom<Buffer>(Buffer.isBuffer, 'Expected a WAV file')
    .meta({ type: 'string', format: 'binary', contentMediaType: 'audio/wav' }),
  language_code: languageCodeSchema,
});

export const transcriptionRoutes: FastifyPluginAsyncZod<TranscriptionRouteOptions> = async (
  server,
  { engine, transcriptQueue },
) => {
  const audioDecoder = new AudioDecoder();
  server.addHook('onListen', async () => void audioDecoder.startPool());
  server.addHook('onClose', () => audioDecoder.close());
  await registerUploadParser(server);

  server.post(
    '/api/transcripts',
    {
      schema: {
        summary: 'Start transcribing a WAV clip of up to 60 s',
        consumes: ['multipart/form-data'],
        body: createTranscriptRequestSchema,
        response: { 202: createTranscriptResponseSchema, ...ERROR_RESPONSES },
      },
    },
    async ({ body: { audio, language_code: language } }, reply) => {
      if (!engine.requireEngine().languages.has(language)) {
        throw new ApiError(
          'unsupported_language',
          `The transcription engine does not support language_code "${language}"`,
        );
      }
      const id = await transcriptQueue.enqueueJob({ samples: await audioDecoder.decodeFile(audio), language });
      return reply.status(202).send({ id, status: 'queued' });
    },
  );

  server.get(
    '/api/transcripts/:id',
    {
      schema: {
        summary: 'Get a transcription job',
        params: z.object({ id: z.string() }),
        querystring: z.object({ pollTimeoutMs: z.coerce.number().int().min(0).max(MAX_POLL_TIMEOUT_MS).default(0) }),
        response: { 200: transcriptSchema, ...ERROR_RESPONSES },
      },
    },
    async ({ params, query }) => {
      const transcript = await transcriptQueue.pollJob(params.id, query.pollTimeoutMs);
      if (!transcript) throw new ApiError('not_found', 'The transcript id is unknown or has expired');
      return transcript;
    },
  );
};
