import type { Transcript } from '@translator-scanner/contracts';
import { ApiError } from '../api-error.ts';
import type { TranscriptionRequest } from './transcription-engine.ts';

export type TranscriptProcessor = (request: TranscriptionRequest, signal: AbortSignal) => Promise<string>;

export interface TranscriptQueueLimits {
  /** Queued and running jobs beyond this count are rejected with `server_busy`. */
  maxPendingJobCount: number;
  /** A finished job is deleted after this time. */
  retentionMs: number;
}

export const DEFAULT_TRANSCRIPT_QUEUE_LIMITS: TranscriptQueueLimits = { maxPendingJobCount: 16, retentionMs: 120_000 };

export interface TranscriptQueue {
  /** Returns an unguessable job id. The audio is discarded when the job ends. */
  enqueueJob(request: TranscriptionRequest): Promise<string>;
  /** Waits up to `timeoutMs` for the job to end. Returns undefined for an unknown or expired `id`. */
  pollJob(id: string, timeoutMs: number): Promise<Transcript | undefined>;
  close(): Promise<void>;
}

/** Returns the final fields of a job. Only an ApiError's message is exposed, because another may quote user text. */
export async function runTranscriptJob(
  processJob: TranscriptProcessor,
  request: TranscriptionRequest,
  signal: AbortSignal,
): Promise<Omit<Transcript, 'id'>> {
  try {
    return { status: 'completed', text: await processJob(request, signal) };
  } catch (error) {
    return { status: 'error', error: error instanceof ApiError ? error.message : 'Transcription failed' };
  }
}
