import { TimeSlicer, type TaskOptions } from '../../domain/time-slicer';

/** Both methods let the screen render, and reject once the task is aborted. */
export interface Progress {
  addBytes(byteCount: number): Promise<void>;
  reportCompletion(): Promise<void>;
}

export function createProgress(totalByteCount: number, options: TaskOptions): Progress {
  const slicer = new TimeSlicer(options);
  let completedByteCount = 0;
  return {
    async addBytes(byteCount) {
      completedByteCount += byteCount;
      if (slicer.isSliceExpired()) await slicer.startNextSlice(Math.min(1, completedByteCount / totalByteCount));
    },
    reportCompletion: () => slicer.startNextSlice(1),
  };
}
