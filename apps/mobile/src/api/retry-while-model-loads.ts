import { waitForDuration } from '../domain/wait-for-duration';
import { isServiceError } from './service-error';

const RETRY_INTERVAL_MS = 2000;

/** Repeats `sendRequest` until the server's model has loaded. The request's own abort signal ends the loop. */
export async function retryWhileModelLoads<T>(sendRequest: () => Promise<T>): Promise<T> {
  for (;;) {
    try {
      return await sendRequest();
    } catch (error) {
      if (!isServiceError(error, 'modelLoading')) throw error;
      await waitForDuration(RETRY_INTERVAL_MS);
    }
  }
}
