import { expect, test } from 'vitest';
import { ProviderQueue } from './provider-queue.ts';

test('sends 8 requests at a time by priority, skips cancelled ones, and rejects beyond 256 waiting', async () => {
  const queue = new ProviderQueue(() => undefined);
  const sentIndexes = [];
  const abortControllers = Array.from({ length: 265 }, () => new AbortController());
  const requests = abortControllers.map(({ signal }, index) =>
    queue.sendRequest(async () => sentIndexes.push(index), signal, index),
  );
  abortControllers[263].abort();
  const results = await Promise.allSettled(requests);
  expect(sentIndexes.slice(0, 10)).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 262, 261]);
  expect(results.slice(263)).toMatchObject([{ reason: { name: 'AbortError' } }, { reason: { code: 'server_busy' } }]);
});
