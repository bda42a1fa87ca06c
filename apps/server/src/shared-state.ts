import type { FastifyBaseLogger } from 'fastify';
import { ApiError } from './api-error.ts';
import type { Configuration } from './configuration.ts';
import { reportApiError } from './http/error-handler.ts';
import { createMemoryRequestCounter, type RequestCounter } from './http/rate-limit.ts';
import { createPostgresRequestCounter } from './postgres/postgres-request-counter.ts';
import { PostgresTranscriptQueue } from './postgres/postgres-transcript-queue.ts';
import { createMemoryTranscriptQueue } from './transcription/memory-transcript-queue.ts';
import {
  DEFAULT_TRANSCRIPT_QUEUE_LIMITS,
  type TranscriptProcessor,
  type TranscriptQueue,
} from './transcription/transcript-queue.ts';

interface SharedStateOptions {
  processJob: TranscriptProcessor;
  isProcessorReady: () => boolean;
  logger: FastifyBaseLogger;
}

interface SharedState {
  transcriptQueue: TranscriptQueue;
  countRequest: RequestCounter;
  close(): Promise<unknown>;
}

/** Creates the state that outlives a request: in PostgreSQL with `DATABASE_URL`, otherwise in memory. */
export async function createSharedState(
  {
    DATABASE_URL: databaseUrl,
    RATE_LIMIT_PER_MINUTE: requestLimit,
    MAX_PENDING_TRANSCRIPT_COUNT: maxPendingJobCount = DEFAULT_TRANSCRIPT_QUEUE_LIMITS.maxPendingJobCount,
  }: Configuration,
  options: SharedStateOptions,
): Promise<SharedState> {
  const limits = { ...DEFAULT_TRANSCRIPT_QUEUE_LIMITS, maxPendingJobCount };
  const processJob: TranscriptProcessor = async (request, signal) => {
    try {
      return await options.processJob(request, signal);
    } catch (error) {
      if (error instanceof ApiError) throw reportApiError(error, options.logger);
      if (!signal.aborted) options.logger.error({ err: error }, 'Transcription failed');
      throw error;
    }
  };
  if (!databaseUrl) {
    const transcriptQueue = createMemoryTranscriptQueue(processJob, limits);
    return {
      transcriptQueue,
      countRequest: createMemoryRequestCounter(requestLimit),
      close: () => transcriptQueue.close(),
    };
  }
  const transcriptQueue = new PostgresTranscriptQueue({ ...options, processJob, databaseUrl, limits });
  await transcriptQueue.start();
  const counter = createPostgresRequestCounter(databaseUrl, requestLimit, options.logger);
  return {
    transcriptQueue,
    countRequest: counter.countRequest,
    close: () => Promise.all([transcriptQueue.close(), counter.close()]),
  };
}
