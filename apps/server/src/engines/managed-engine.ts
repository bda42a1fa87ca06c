import type { EngineName, EngineStatus } from '@translator-scanner/contracts';
import { ApiError } from '../api-error.ts';
import type { Engine, EngineContext, EngineLoader } from './engine.ts';

/** Loads an engine in the background and tracks its status, so that the server can listen at once. */
export class ManagedEngine<T extends Engine> {
  readonly name: EngineName;
  status: EngineStatus = { state: 'loading' };
  /** Undefined until `status.state` is `ready`. */
  engine: T | undefined;
  /** Resolves when the engine is ready or has failed. */
  readonly settled: Promise<void>;
  readonly #abortController = new AbortController();

  constructor(
    name: EngineName,
    loadEngine: EngineLoader<T>,
    context: Pick<EngineContext, 'configuration' | 'modelStore'>,
  ) {
    this.name = name;
    const updateStatus = (update: Partial<EngineStatus>): void => {
      this.status = { ...this.status, ...update };
    };
    this.settled = loadEngine({ ...context, signal: this.#abortController.signal, updateStatus }).then(
      (engine) => {
        this.engine = engine;
        updateStatus({ state: 'ready' });
      },
      (error: Error) => updateStatus({ state: 'failed', error: error.message }),
    );
  }

  /** @throws ApiError `model_loading` or `engine_unavailable` unless the engine is ready. */
  requireEngine(): T {
    if (this.engine) return this.engine;
    throw this.status.state === 'failed'
      ? new ApiError('engine_unavailable', `The ${this.name} engine failed to load; see /health/ready`)
      : new ApiError('model_loading', `The ${this.name} model is ${this.status.state}`);
  }

  async close(): Promise<void> {
    this.#abortController.abort();
    await this.settled;
    await this.engine?.close();
  }
}
