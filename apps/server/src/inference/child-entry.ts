import { setMaxListeners } from 'node:events';
import { ApiError } from '../api-error.ts';
import type { InferenceResult, InferenceTask } from './inference-task.ts';

type Worker = Record<string, (input: unknown, signal: AbortSignal) => unknown>;

const abortControllers = new Map<number, AbortController>();
let workerPromise: Promise<Worker> | undefined;

process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
// A terminal or a service manager signals the whole process group; the parent ends this process after draining.
for (const signalName of ['SIGINT', 'SIGTERM']) process.on(signalName, () => undefined);

function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

async function loadWorker({ moduleUrl, workerOptions }: InferenceTask): Promise<Worker> {
  try {
    const module = (await import(moduleUrl)) as { createWorker: (options: unknown) => Promise<Worker> };
    return await module.createWorker(workerOptions);
  } catch (error) {
    workerPromise = undefined;
    throw new ApiError('engine_unavailable', getErrorMessage(error));
  }
}

export default async function runTask(task: InferenceTask): Promise<InferenceResult> {
  const abortController = new AbortController();
  setMaxListeners(0, abortController.signal);
  abortControllers.set(task.taskId, abortController);
  try {
    const worker = await (workerPromise ??= loadWorker(task));
    abortController.signal.throwIfAborted();
    return { output: await worker[task.methodName]!(task.input, abortController.signal) };
  } catch (error) {
    return { error: { message: getErrorMessage(error), code: error instanceof ApiError ? error.code : undefined } };
  } finally {
    abortControllers.delete(task.taskId);
  }
}

export function abortTask(taskId: number): void {
  abortControllers.get(taskId)?.abort();
}
