import {
  createTranscriptResponseSchema,
  MAX_POLL_TIMEOUT_MS,
  transcriptSchema,
  type Transcript,
} from '@translator-scanner/contracts';
import { waitForDuration } from '../domain/wait-for-duration';
import type { HttpClient } from './http-client';
import { ServiceError } from './service-error';

const POLL_INTERVAL_MS = 1000;
const POLL_DEADLINE_MS = 180_000;

interface TranscribeOptions {
  signal?: AbortSignal;
  /** Polls this earlier job instead of uploading. An expired job rejects with a `notFound` ServiceError. */
  jobId?: string;
  onUploaded?: (jobId: string) => void;
}

export interface TranscriptionService {
  /** Resolves with a record whose status is `completed` or `error`. */
  transcribe(audioFile: Blob, languageCode: string, options?: TranscribeOptions): Promise<Transcript>;
}

export function createHttpTranscriptionService(sendRequest: HttpClient): TranscriptionService {
  async function uploadAudio(
    audioFile: Blob,
    languageCode: string,
    { signal, onUploaded }: TranscribeOptions,
  ): Promise<string> {
    const body = new FormData();
    body.append('language_code', languageCode);
    body.append('audio', audioFile);
    const { id } = await sendRequest('/api/transcripts', { schema: createTranscriptResponseSchema, body, signal });
    onUploaded?.(id);
    return id;
  }

  return {
    async transcribe(audioFile, languageCode, options = {}) {
      const { signal, jobId } = options;
      const id = jobId ?? (await uploadAudio(audioFile, languageCode, options));
      const path = `/api/transcripts/${encodeURIComponent(id)}?pollTimeoutMs=${MAX_POLL_TIMEOUT_MS}`;
      for (const deadline = Date.now() + POLL_DEADLINE_MS; Date.now() < deadline;) {
        const interval = waitForDuration(POLL_INTERVAL_MS);
        const transcript = await sendRequest(path, { schema: transcriptSchema, signal });
        if (transcript.status === 'completed' || transcript.status === 'error') return transcript;
        await interval;
      }
      throw new ServiceError('timeout');
    },
  };
}
