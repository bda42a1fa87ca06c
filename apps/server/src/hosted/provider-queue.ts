import type { ApiErrorCode } from '@translator-scanner/contracts';
import PQueue from 'p-queue';
import { ApiError } from '../api-error.ts';

const MAX_CONCURRENT_REQUEST_COUNT = 8;
const MAX_WAITING_REQUEST_COUNT = 256;

/** Returns the HTTP status in an SDK error, or undefined when there was no valid response. */
type StatusReader = (error: unknown) => number | undefined;

function getErrorCode(status: number): ApiErrorCode {
  if (status === 408 || status === 429 || status >= 500) return 'server_busy';
  if (status === 400 || status === 413 || status === 422) return 'untranslatable_text';
  // The operator must act: an invalid key (401, 403), an unknown model (404) or DeepL's exhausted quota (456).
  return 'engine_unavailable';
}

/** Bounds the requests to a hosted provider and converts its errors. */
export class ProviderQueue {
  readonly #queue = new PQueue({ concurrency: MAX_CONCURRENT_REQUEST_COUNT });
  readonly #readStatus: StatusReader;

  constructor(readStatus: StatusReader) {
    this.#readStatus = readStatus;
  }

  /** Requests with a greater `priority` are sent first. */
  async sendRequest<T>(callProvider: () => Promise<T>, signal: AbortSignal, priority = 0): Promise<T> {
    if (this.#queue.size >= MAX_WAITING_REQUEST_COUNT) {
      throw new ApiError('server_busy', `The provider queue is full (${MAX_WAITING_REQUEST_COUNT} requests)`);
    }
    try {
      return await this.#queue.add(callProvider, { signal, priority });
    } catch (error) {
      signal.throwIfAborted();
      if (error instanceof ApiError) throw error;
      // The provider's message is dropped, because it may quote the API key or the user's text.
      const status = this.#readStatus(error);
      throw status === undefined
        ? new ApiError('server_busy', 'The provider is unreachable or sent an invalid response')
        : new ApiError(getErrorCode(status), `The provider replied with HTTP ${status}`);
    }
  }
}
