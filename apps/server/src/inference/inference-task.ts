import type { ApiErrorCode } from '@translator-scanner/contracts';

/** The methods of a worker. Inputs and outputs cross the process boundary by structured clone. */
export type WorkerMethods<Worker> = { [Name in keyof Worker]: (input: never, signal: AbortSignal) => unknown };

export interface InferenceTask {
  taskId: number;
  /** A module that exports `createWorker(workerOptions)`. */
  moduleUrl: string;
  workerOptions: unknown;
  methodName: string;
  input: unknown;
}

export type InferenceResult = { output: unknown } | { error: { message: string; code?: ApiErrorCode } };
