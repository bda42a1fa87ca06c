import { ApiError } from '../api-error.ts';
import type { InferenceResult, InferenceTask } from './inference-task.ts';

type Worker = Record<string, (input: unknown, signal: AbortSignal) => unknown>;

const abortControllers = new Map<number, AbortController>();
let workerPromise: Promise<Worker> | undefined;

process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
// A terminal sends SIGINT to the whole process group; the parent ends this process after draining its requests.
process.on('SIGINT', () => undefined);

async function loadWorker({ moduleUrl, workerOptions }: InferenceTask): Promise<Worker> {
  try {
    const module = (await import(moduleUrl)) as { createWorker: (options: unknown) => Promise<Worker> };
    return await module.createWorker(workerOptions);
  } catch (error) {
    workerPromise = undefined;
    throw error;
  }
}

export default async function runTask(task: InferenceTask): Promise<InferenceResult> {
  const abortController = new AbortController();
  abortControllers.set(task.taskId, abortController);
  try {
    const worker = await (workerPromise ??= loadWorker(task));
    abortController.signal.throwIfAborted();
    return { output: await worker[task.methodName]?.(task.input, abortController.signal) };
  } catch (error) {
    const message = error instanceof Error ? error.message : String(error);
    return { error: { message, code: error instanceof ApiError ? error.code : undefined } };
  } finally {
    abortControllers.delete(task.taskId);
  }
}

export function abortTask(taskId: number): void {
  abortControllers.get(taskId)?.abort();
}
