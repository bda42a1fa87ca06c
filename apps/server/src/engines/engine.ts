import type { EngineStatus } from '@translator-scanner/contracts';
import type { Configuration } from '../configuration.ts';
import type { ModelStore } from '../models/model-store.ts';

export interface Engine {
  close(): Promise<void>;
}

export interface EngineContext {
  configuration: Configuration;
  modelStore: ModelStore;
  /** Aborted when the server closes. */
  signal: AbortSignal;
  updateStatus: (update: Partial<EngineStatus>) => void;
}

/** Downloads, loads and checks an engine's models. A rejection marks only that engine as failed. */
export type EngineLoader<T extends Engine> = (context: EngineContext) => Promise<T>;
