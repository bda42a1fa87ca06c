import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { SCRIPTED_WORKER_URL } from '../../../../dev/server/testing/scripted-worker.ts';
import { isProcessRunning } from '../../../../dev/server/testing/server-process.ts';
import { InferenceProcess } from './inference-process.ts';

function createProcess(options = {}) {
  const inferenceProcess = new InferenceProcess({ moduleUrl: SCRIPTED_WORKER_URL, maxPendingTaskCount: 8, ...options });
  onTestFinished(() => inferenceProcess.close());
  return inferenceProcess;
}

afterEach(() => void vi.useRealTimers());

test('runs methods in one child process and clones typed arrays', async () => {
  const worker = createProcess();
  const processId = await worker.callMethod('getProcessId');
  expect(processId).not.toBe(process.pid);
  expect(await worker.callMethod('echoInput', Float32Array.of(0.5, -1))).toEqual(Float32Array.of(0.5, -1));
  expect(await worker.callMethod('getProcessId')).toBe(processId);
});

test('forwards worker errors, with the code of an ApiError', async () => {
  const worker = createProcess();
  await expect(worker.callMethod('throwError', true)).rejects.toMatchObject({
    name: 'ApiError',
    code: 'invalid_image',
  });
  await expect(worker.callMethod('throwError', false)).rejects.toMatchObject({
    name: 'Error',
    message: 'Invalid tensor',
  });
});

test('reports a load failure as engine_unavailable', async () => {
  const worker = createProcess({ workerOptions: { loadErrorMessage: 'Out of memory' } });
  await expect(worker.callMethod('getProcessId')).rejects.toMatchObject({
    code: 'engine_unavailable',
    message: 'Out of memory',
  });
});

test('a crash fails only the task that caused it', async () => {
  const worker = createProcess();
  const results = await Promise.allSettled([
    worker.callMethod('processText', { text: 'before', delayMs: 200 }),
    worker.callMethod('processText', { text: 'crash', delayMs: 0 }),
    worker.callMethod('processText', { text: 'after', delayMs: 200 }),
  ]);
  expect(results).toMatchObject([{ value: 'before' }, { reason: { code: 'server_busy' } }, { value: 'after' }]);
});

test('a crashing task that arrives during a retry does not fail the retried task', async () => {
  const worker = createProcess();
  const processId = await worker.callMethod('getProcessId');
  const interruptedCall = worker.callMethod('processText', { text: 'interrupted', delayMs: 500 });
  process.kill(processId, 'SIGKILL');
  await vi.waitUntil(() => !isProcessRunning(processId), 30_000);
  const results = await Promise.allSettled([
    interruptedCall,
    worker.callMethod('processText', { text: 'crash', delayMs: 0 }),
  ]);
  expect(results).toMatchObject([{ value: 'interrupted' }, { reason: { code: 'server_busy' } }]);
});

test('the replacement of a killed idle process runs tasks concurrently', async () => {
  const worker = createProcess();
  const processId = await worker.callMethod('getProcessId');
  process.kill(processId, 'SIGKILL');
  await vi.waitUntil(() => !isProcessRunning(processId), { interval: 1, timeout: 30_000 });
  await Promise.all([1, 2, 3].map(() => worker.callMethod('waitForBarrier', 3)));
  expect(await worker.callMethod('getProcessId')).not.toBe(processId);
});

test('bounds the queue, and an abort frees a slot without restarting the process', async () => {
  const worker = createProcess({ maxPendingTaskCount: 1 });
  const processId = await worker.callMethod('getProcessId');
  const abortController = new AbortController();
  const pendingCall = worker.callMethod('waitForAbort', undefined, abortController.signal);
  await expect(worker.callMethod('getProcessId')).rejects.toMatchObject({ code: 'server_busy' });
  abortController.abort();
  await expect(pendingCall).rejects.toMatchObject({ name: 'AbortError' });
  expect(await worker.callMethod('getProcessId')).toBe(processId);
});

test('an abort during process startup reaches the task', async () => {
  const abortController = new AbortController();
  const pendingCall = createProcess().callMethod('waitForAbort', undefined, abortController.signal);
  abortController.abort();
  await expect(pendingCall).rejects.toMatchObject({ name: 'AbortError' });
});

test('replaces an unresponsive process after an abort, and completes its other tasks', async () => {
  const worker = createProcess();
  const processId = await worker.callMethod('getProcessId');
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  process.kill(processId, 'SIGSTOP');
  const abortController = new AbortController();
  const results = Promise.allSettled([
    worker.callMethod('getProcessId', undefined, abortController.signal),
    worker.callMethod('echoInput', 'waiting'),
  ]);
  abortController.abort();
  vi.advanceTimersByTime(120_000);
  expect(await results).toMatchObject([{ reason: { name: 'AbortError' } }, { value: 'waiting' }]);
  expect(isProcessRunning(processId)).toBe(false);
});

test('keeps a process that completes other tasks while an aborted task waits', async () => {
  const worker = createProcess();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const abortController = new AbortController();
  worker.callMethod('waitForBarrier', 2, abortController.signal).catch(() => undefined);
  abortController.abort();
  vi.advanceTimersByTime(100_000);
  const processId = await worker.callMethod('getProcessId');
  vi.advanceTimersByTime(100_000);
  expect(await worker.callMethod('getProcessId')).toBe(processId);
});

test.each(['SIGINT', 'SIGTERM'])('the child ignores %s', async (signalName) => {
  const worker = createProcess();
  const processId = await worker.callMethod('getProcessId');
  process.kill(processId, signalName);
  expect(await worker.callMethod('getProcessId')).toBe(processId);
});

test('close ends the process and rejects pending and later calls', async () => {
  const worker = createProcess();
  const processId = await worker.callMethod('getProcessId');
  const [pendingResult] = await Promise.allSettled([worker.callMethod('waitForAbort'), worker.close()]);
  expect(pendingResult).toMatchObject({ reason: { code: 'server_busy' } });
  expect(isProcessRunning(processId)).toBe(false);
  await expect(worker.callMethod('getProcessId')).rejects.toMatchObject({ code: 'server_busy' });
});
