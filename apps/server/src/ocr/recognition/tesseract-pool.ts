import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import Tesseract from 'tesseract.js';
import type { GrayImage } from '../image/normalize-contrast.ts';

/** Holds every model of the script vote plus a few language variants. */
const MAX_WORKER_COUNT = 14;
const IDLE_TIMEOUT_MS = 10 * 60_000;
const MAX_CONCURRENCY = 4;

function startWorker(model: string): Promise<Tesseract.Worker> {
  const dataPath = createRequire(import.meta.url).resolve(
    `@tesseract.js-data/${model}/4.0.0_best_int/${model}.traineddata.gz`,
  );
  return new Promise((resolve, reject) => {
    // Without `langPath` the data comes from a CDN, and the default `cacheMethod` writes it to the working directory.
    // A load failure reaches only `errorHandler`.
    const options = { langPath: dirname(dataPath), cacheMethod: 'none', errorHandler: reject };
    Tesseract.createWorker(model, Tesseract.OEM.LSTM_ONLY, options, 'debug_file /dev/null').then(resolve, reject);
  });
}

function encodePgm({ values, width, height }: GrayImage): Buffer {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), new Uint8Array(values)]);
}

/** Keeps one worker thread per recently used Tesseract model. */
export class TesseractPool {
  readonly #queue: PQueue;
  readonly #workers = new LRUCache<string, Tesseract.Worker>({
    max: MAX_WORKER_COUNT,
    ttl: IDLE_TIMEOUT_MS,
    ttlAutopurge: true,
    updateAgeOnGet: true,
    fetchMethod: startWorker,
    dispose: (worker) => void worker.terminate(),
  });

  constructor(threadCount: number) {
    this.#queue = new PQueue({ concurrency: Math.min(threadCount, MAX_CONCURRENCY) });
  }

  recognizeImage(
    model: string,
    image: GrayImage,
    parameters: Partial<Tesseract.WorkerParams & Tesseract.RecognizeOptions>,
    output: Partial<Tesseract.OutputFormats>,
  ): Promise<Tesseract.Page> {
    return this.#queue.add(async () => {
      const worker = await this.#workers.forceFetch(model);
      return (await worker.recognize(encodePgm(image), parameters, output)).data;
    });
  }
}
