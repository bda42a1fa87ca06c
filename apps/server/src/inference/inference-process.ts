import PQueue from 'p-queue';
import { Tinypool } from 'tinypool';
import { ApiError } from '../api-error.ts';
import type { InferenceResult, InferenceTask, WorkerMethods } from './inference-task.ts';

/** A process that holds an aborted task and replies to no task for this long is unresponsive, and is replaced. */
const ABORT_TIMEOUT_MS = 120_000;

interface InferenceProcessOptions {
  /** A module that exports `createWorker(workerOptions)`. It is called once in each child process. */
  moduleUrl: URL;
  workerOptions?: unknown;
  /** Calls beyond this count are rejected with `server_busy`. */
  maxPendingTaskCount: number;
  environment?: Record<string, string>;
}

/**
 * Runs a worker in a child process that starts on the first call and is replaced when it exits.
 * The worker schedules its concurrent calls itself, so the task that caused an exit is unknown. Each interrupted task
 * therefore runs once more, alone, and fails only if the process exits again. Worker methods must be safe to repeat.
 */
export class InferenceProcess<Worker extends WorkerMethods<Worker>> {
  readonly #options: InferenceProcessOptions;
  readonly #retryQueue = new PQueue({ concurrency: 1 });
  readonly #abortTimers = new Map<number, NodeJS.Timeout>();
  #pool: Tinypool | undefined;
  #isClosed = false;
  #nextTaskId = 0;
  #pendingTaskCount = 0;

  constructor(options: InferenceProcessOptions) {
    this.#options = options;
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
    const task = { taskId: this.#nextTaskId++, moduleUrl: moduleUrl.href, workerOptions, methodName, input };
    const runTask = (): Promise<InferenceResult | undefined> => this.#runTask(task, signal);
    this.#pendingTaskCount++;
    try {
      if (this.#retryQueue.pending > 0) await this.#retryQueue.onIdle();
      const result = (await runTask()) ?? (await this.#retryQueue.add(runTask));
      signal?.throwIfAborted();
      if (!result) throw new ApiError('server_busy', 'The inference process exited during the request');
      if ('output' in result) return result.output as Awaited<ReturnType<Worker[Name]>>;
      throw result.error.code ? new ApiError(result.error.code, result.error.message) : new Error(result.error.message);
    } finally {
      this.#pendingTaskCount--;
    }
  }

  async close(): Promise<void> {
    this.#isClosed = true;
    if (this.#pool) await this.#destroyPool(this.#pool);
  }

  /** Returns undefined when the process exits before it replies. */
  async #runTask(task: InferenceTask, signal?: AbortSignal): Promise<InferenceResult | undefined> {
    signal?.throwIfAborted();
    if (this.#isClosed) return undefined;
    const pool = (this.#pool ??= this.#createPool());
    // Tinypool's own `signal` option would kill the process, with its loaded model and its other tasks.
    const abortTask = (): void => {
      if (pool !== this.#pool) return;
      pool.run(task.taskId, { name: 'abortTask' }).catch(() => undefined);
      const abortTimer = setTimeout(() => this.#destroyPool(pool), ABORT_TIMEOUT_MS);
      this.#abortTimers.set(task.taskId, abortTimer);
    };
    signal?.addEventListener('abort', abortTask);
    try {
      return (await pool.run(task)) as InferenceResult;
    } catch {
      void this.#destroyPool(pool);
      return undefined;
    } finally {
      clearTimeout(this.#abortTimers.get(task.taskId));
      this.#abortTimers.delete(task.taskId);
      for (const abortTimer of this.#abortTimers.values()) abortTimer.refresh();
      signal?.removeEventListener('abort', abortTask);
    }
  }

  #createPool(): Tinypool {
    const pool = new Tinypool({
      filename: new URL('./child-entry.ts', import.meta.url).href,
      runtime: 'child_process',
      serialization: 'advanced',
      minThreads: 1,
      maxThreads: 1,
      concurrentTasksPerWorker: Number.MAX_SAFE_INTEGER,
      execArgv: [],
      env: { ...(process.env as Record<string, string>), ...this.#options.environment },
    });
    // Tinypool emits "error" when an idle process exits.
    pool.on('error', () => this.#destroyPool(pool));
    return pool;
  }

  /** A pool is never reused after an exit: Tinypool would pass queued tasks and aborts to its replacement one at a time. */
  async #destroyPool(pool: Tinypool): Promise<void> {
    if (pool !== this.#pool) return;
    this.#pool = undefined;
    // `threadId` is the pid, and is undefined after a failed spawn. The child ignores Tinypool's SIGTERM.
    for (const { threadId } of pool.threads) if (threadId) process.kill(threadId, 'SIGKILL');
    await pool.destroy();
  }
}
