import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import type { Transcript } from '@translator-scanner/contracts';
import PQueue from 'p-queue';
import { ApiError } from '../api-error.ts';
import {
  DEFAULT_TRANSCRIPT_QUEUE_LIMITS,
  runTranscriptJob,
  type TranscriptProcessor,
  type TranscriptQueue,
  type TranscriptQueueLimits,
} from './transcript-queue.ts';

export function createMemoryTranscriptQueue(
  processJob: TranscriptProcessor,
  { maxPendingJobCount, retentionMs }: TranscriptQueueLimits = DEFAULT_TRANSCRIPT_QUEUE_LIMITS,
): TranscriptQueue {
  const queue = new PQueue({ concurrency: 1 });
  const jobs = new Map<string, { transcript: Transcript; completion: Promise<void> }>();
  const abortController = new AbortController();
  return {
    async enqueueJob(request) {
      if (queue.size + queue.pending >= maxPendingJobCount) {
        throw new ApiError('server_busy', `The transcript queue is full (${maxPendingJobCount} jobs)`);
      }
      const transcript: Transcript = { id: randomUUID(), status: 'queued' };
      const completion = queue.add(async () => {
        transcript.status = 'processing';
        Object.assign(transcript, await runTranscriptJob(processJob, request, abortController.signal));
        // A closure would keep `request`, and so the audio, in memory until the timer fires.
        setTimeout(jobs.delete.bind(jobs, transcript.id), retentionMs).unref();
      });
      jobs.set(transcript.id, { transcript, completion });
      return transcript.id;
    },
    async pollJob(id, timeoutMs) {
      const job = jobs.get(id);
      if (job && timeoutMs > 0) await Promise.race([job.completion, delay(timeoutMs)]);
      return job && { ...job.transcript };
    },
    async close() {
      queue.clear();
      abortController.abort();
      await queue.onIdle();
    },
  };
}
