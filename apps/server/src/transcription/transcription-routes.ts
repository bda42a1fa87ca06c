import { MAX_POLL_TIMEOUT_MS, transcriptSchema } from '@translator-scanner/contracts';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { ApiError } from '../api-error.ts';
import type { ManagedEngine } from '../engines/managed-engine.ts';
import { ERROR_RESPONSES } from '../http/route-support.ts';
import type { TranscriptQueue } from './transcript-queue.ts';
import type { TranscriptionEngine } from './transcription-engine.ts';

interface TranscriptionRouteOptions {
  engine: ManagedEngine<TranscriptionEngine>;
  transcriptQueue: TranscriptQueue;
}

export const transcriptionRoutes: FastifyPluginAsyncZod<TranscriptionRouteOptions> = async (
  server,
  { transcriptQueue },
) => {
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
