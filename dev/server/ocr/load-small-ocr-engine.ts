import type { EngineContext } from '@translator-scanner/server/engines/engine.ts';
import type { OcrEngine } from '@translator-scanner/server/ocr/ocr-engine.ts';
import { startOcrProcess } from '@translator-scanner/server/ocr/start-ocr-process.ts';

/** Loads the OCR pipeline on Tesseract alone, which needs no download. */
export function loadSmallOcrEngine({ configuration, signal, updateStatus }: EngineContext): Promise<OcrEngine> {
  updateStatus({ model: 'Tesseract' });
  const workerOptions = { threadCount: configuration.INFERENCE_THREAD_COUNT };
  return startOcrProcess(new URL('./small-ocr-worker.ts', import.meta.url), workerOptions, signal);
}
