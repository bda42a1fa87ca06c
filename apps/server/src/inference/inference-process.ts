import { Tinypool } from 'tinypool';
import { ApiError } from '../api-error.ts';
import type { InferenceResult, InferenceTask, WorkerMethods } from './inference-task.ts';

interface InferenceProcessOptions {
  /** A module that exports `createWorker(workerOptions)`. It is called once in each child process. */
  moduleUrl: URL;
  workerOptions?: unknown;
  /** Calls beyond this count are rejected with `server_busy`. */
  maxPendingTaskCount: number;
  environment?: Record<string, string>;
}

/** Runs a worker in a child process that is replaced when it crashes. The worker schedules its concurrent calls itself. */
export class InferenceProcess<Worker extends WorkerMethods<Worker>> {
  readonly #options: InferenceProcessOptions;
  readonly #pool: Tinypool;
  #nextTaskId = 0;
  #pendingTaskCount = 0;

  constructor(options: InferenceProcessOptions) {
    this.#options = options;
    this.#pool = new Tinypool({
      filename: new URL('./child-entry.ts', import.meta.url).href,
      runtime: 'child_process',
      serialization: 'advanced',
      minThreads: 1,
      maxThreads: 1,
      concurrentTasksPerWorker: Number.MAX_SAFE_INTEGER,
      execArgv: [],
      env: { ...(process.env as Record<string, string>), ...options.environment },
    });
    // Tinypool emits "error" after it has replaced an idle process; without a listener that would end the server.
    this.#pool.on('error', () => undefined);
  }

  async callMethod<Name extends keyof Worker & string>(
    methodName: Name,
    input: Parameters<Worker[Name]>[0],
    signal?: AbortSignal,
  ): Promise<Awaited<ReturnType<Worker[Name]>>> {
    signal?.throwIfAborted();
    const { moduleUrl, workerOptions, maxPendingTaskCount } = this.#options;
    if (this.#pendingTaskCount >= maxPendingTaskCount) {
      throw new ApiError('server_busy', `The inference queue is full (${maxPendingTaskCount} tasks)`);
    }
    const result = await this.#runTask(
      { taskId: this.#nextTaskId++, moduleUrl: moduleUrl.href, workerOptions, methodName, input },
      signal,
    );
    signal?.throwIfAborted();
    if ('output' in result) return result.output as Awaited<ReturnType<Worker[Name]>>;
    throw result.error.code ? new ApiError(result.error.code, result.error.message) : new Error(result.error.message);
  }

  close(): Promise<void> {
    return this.#pool.destroy();
  }

  async #runTask(task: InferenceTask, signal?: AbortSignal): Promise<InferenceResult> {
    // Tinypool's own `signal` option would kill the process, with its loaded model and its other tasks.
    const abortTask = (): void => void this.#pool.run(task.taskId, { name: 'abortTask' }).catch(() => undefined);
    signal?.addEventListener('abort', abortTask);
    this.#pendingTaskCount++;
    try {
      return (await this.#pool.run(task)) as InferenceResult;
    } catch (cause) {
      throw new ApiError('server_busy', 'The inference process exited during the request', { cause });
    } finally {
      this.#pendingTaskCount--;
      signal?.removeEventListener('abort', abortTask);
    }
  }
}
