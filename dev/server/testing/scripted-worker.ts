import { once } from 'node:events';
import { ApiError } from '@translator-scanner/server/api-error.ts';

export const SCRIPTED_WORKER_URL = new URL(import.meta.url);

/** An inference worker whose methods each reproduce one behavior of a native library. */
export class ScriptedWorker {
  #barrier = Promise.withResolvers<void>();
  #arrivalCount = 0;

  getProcessId(): number {
    return process.pid;
  }

  echoInput(input: unknown): unknown {
    return input;
  }

  /** Replies after `delayMs`. The text "crash" kills the process instead. */
  async processText({ text, delayMs }: { text: string; delayMs: number }): Promise<string> {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (text === 'crash') process.kill(process.pid, 'SIGKILL');
    return text;
  }

  /** Resolves once `callCount` calls are pending at the same time. */
  async waitForBarrier(callCount: number): Promise<void> {
    if (++this.#arrivalCount === callCount) this.#barrier.resolve();
    await this.#barrier.promise;
  }

  async waitForAbort(_input: undefined, signal: AbortSignal): Promise<void> {
    await once(signal, 'abort');
  }

  throwError(isApiError: boolean): never {
    throw isApiError ? new ApiError('invalid_image', 'Corrupt image') : new TypeError('Invalid tensor');
  }
}

export function createWorker(options?: { loadErrorMessage: string }): ScriptedWorker {
  if (options) throw new Error(options.loadErrorMessage);
  return new ScriptedWorker();
}
