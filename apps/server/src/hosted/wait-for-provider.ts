import pRetry from 'p-retry';
import { ApiError } from '../api-error.ts';
import type { EngineContext } from '../engines/engine.ts';

/** Repeats `checkProvider` while the provider is unreachable or busy: it may start later than this server. */
export async function waitForProvider<T>(
  checkProvider: () => Promise<T>,
  { signal, updateStatus }: EngineContext,
): Promise<T> {
  const result = await pRetry(checkProvider, {
    retries: Infinity,
    maxTimeout: 30_000,
    signal,
    onFailedAttempt: ({ error }) => updateStatus({ error: error.message }),
    shouldRetry: ({ error }) => error instanceof ApiError && error.code === 'server_busy',
  });
  updateStatus({ error: undefined });
  return result;
}
