import { beforeEach, expect, test, vi } from 'vitest';
import { AdmissionControl } from './admission-control.ts';

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

async function createMeasuredControl(msPerCodePoint) {
  const control = new AdmissionControl();
  for (let index = 0; index < 100; index++) {
    await control.runRequest(100, async () => vi.advanceTimersByTime(100 * msPerCodePoint));
  }
  return control;
}

/** Submits 100 requests that stay pending until `completion` settles. */
function countAdmittedRequests(control, length, completion = new Promise(() => undefined)) {
  const operation = vi.fn(() => completion);
  for (let index = 0; index < 100; index++) control.runRequest(length, operation).catch(() => undefined);
  return operation.mock.calls.length;
}

test.each([
  [1, 100],
  [20, 17],
  [500, 8],
])('at %i ms per code point, admits %i of 100 phrases', async (msPerCodePoint, expected) => {
  expect(countAdmittedRequests(await createMeasuredControl(msPerCodePoint), 30)).toBe(expected);
});

test('admits a phrase while long requests are refused', async () => {
  const control = await createMeasuredControl(20);
  expect(countAdmittedRequests(control, 2000)).toBe(8);
  await expect(control.runRequest(300, async () => 'long')).rejects.toMatchObject({ code: 'server_busy' });
  expect(await control.runRequest(30, async () => 'short')).toBe('short');
});

test('a failed request frees its capacity', async () => {
  const control = await createMeasuredControl(20);
  countAdmittedRequests(control, 30, Promise.reject(new Error('Failed')));
  await vi.runAllTimersAsync();
  expect(countAdmittedRequests(control, 30)).toBe(17);
});
