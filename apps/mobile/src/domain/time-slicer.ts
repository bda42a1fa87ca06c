import { waitForDuration } from './wait-for-duration';

const SLICE_DURATION_MS = 30;

export interface TaskOptions {
  signal?: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Divides a long computation into slices, between which the JavaScript thread renders and handles input. */
export class TimeSlicer {
  private readonly options: TaskOptions;
  private sliceStartTime = Date.now();

  constructor(options: TaskOptions = {}) {
    this.options = options;
  }

  isSliceExpired(): boolean {
    return Date.now() - this.sliceStartTime >= SLICE_DURATION_MS;
  }

  /** Rejects when the task's signal is aborted. */
  async startNextSlice(fraction: number): Promise<void> {
    this.options.onProgress?.(fraction);
    await waitForDuration(0);
    if (this.options.signal?.aborted) throw new Error('The task was aborted');
    this.sliceStartTime = Date.now();
  }
}

export async function visitInSlices<T>(
  values: readonly T[],
  visitValue: (value: T, index: number) => void,
  options?: TaskOptions,
): Promise<void> {
  const slicer = new TimeSlicer(options);
  for (let index = 0; index < values.length; index++) {
    visitValue(values[index]!, index);
    if (index % 128 === 0 && slicer.isSliceExpired()) await slicer.startNextSlice(index / values.length);
  }
}
