import { Tinypool } from 'tinypool';
import { ApiError } from '../../api-error.ts';
import { validateWav } from './validate-wav.ts';

const MAX_QUEUED_FILE_COUNT = 32;

/** Decodes uploads in a worker thread, because resampling a long clip would block the HTTP event loop. */
export class AudioDecoder {
  #pool: Tinypool | undefined;

  /** Starts the thread unless it is running, so that the first upload does not wait for it. */
  startPool(): Tinypool {
    return (this.#pool ??= new Tinypool({
      filename: new URL('./decode-wav.ts', import.meta.url).href,
      name: 'decodeWav',
      minThreads: 1,
      maxThreads: 1,
      execArgv: [],
    }));
  }

  /** Returns 16 kHz mono samples. @throws ApiError unless `file` is a valid WAV file within the limits. */
  async decodeFile(file: Buffer): Promise<Float32Array> {
    const validatedFile = validateWav(file);
    const pool = this.startPool();
    if (pool.queueSize >= MAX_QUEUED_FILE_COUNT) {
      throw new ApiError('server_busy', `The audio decoding queue is full (${MAX_QUEUED_FILE_COUNT} files)`);
    }
    return (await pool.run(validatedFile, { transferList: [validatedFile.buffer] })) as Float32Array;
  }

  async close(): Promise<void> {
    await this.#pool?.destroy();
  }
}
