import { REQUEST_TIMEOUT_MS } from '@translator-scanner/contracts';
import { ApiError } from '../api-error.ts';
import { MAX_SHORT_REQUEST_LENGTH } from './translation-engine.ts';

const MAX_ESTIMATED_WAIT_MS = REQUEST_TIMEOUT_MS / 2;
/** Engines overlap this many requests, which an estimate from sequential requests does not reflect. */
const MIN_ADMITTED_REQUEST_COUNT = 8;
const THROUGHPUT_DECAY = 0.95;

/** Refuses a request at once when the work ahead of it, at the observed throughput, would make it time out. */
export class AdmissionControl {
  readonly #pendingRequests = new Set<{ length: number }>();
  // Exponentially decayed sums. The initial values stand for one phrase on a small CPU server.
  #busyDurationMs = 400;
  #completedLength = 20;
  #lastCompletionTime = 0;

  /**
   * @param length In code points.
   * @throws ApiError `server_busy`
   */
  async runRequest<T>(length: number, operation: () => Promise<T>): Promise<T> {
    this.#assertCapacity(length);
    const request = { length };
    const startTime = performance.now();
    this.#pendingRequests.add(request);
    try {
      const result = await operation();
      // Overlapping requests share their time, so only the interval since the previous completion counts.
      const intervalMs = performance.now() - Math.max(startTime, this.#lastCompletionTime);
      this.#busyDurationMs = THROUGHPUT_DECAY * this.#busyDurationMs + intervalMs;
      this.#completedLength = THROUGHPUT_DECAY * this.#completedLength + length;
      this.#lastCompletionTime = performance.now();
      return result;
    } finally {
      this.#pendingRequests.delete(request);
    }
  }

  #assertCapacity(length: number): void {
    // Engines serve short requests first, so long ones do not delay them.
    const maxLengthAhead = length <= MAX_SHORT_REQUEST_LENGTH ? MAX_SHORT_REQUEST_LENGTH : Infinity;
    const requestsAhead = [...this.#pendingRequests].filter((request) => request.length <= maxLengthAhead);
    const lengthAhead = requestsAhead.reduce((sum, request) => sum + request.length, 0);
    const waitMs = (lengthAhead * this.#busyDurationMs) / this.#completedLength;
    if (requestsAhead.length >= MIN_ADMITTED_REQUEST_COUNT && waitMs > MAX_ESTIMATED_WAIT_MS) {
      throw new ApiError('server_busy', `The estimated queue time is ${Math.round(waitMs / 1000)} s`);
    }
  }
}
