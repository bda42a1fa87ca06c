import { InferenceProcess } from '../inference/inference-process.ts';
import type { OcrEngine } from './ocr-engine.ts';

/** A short queue refuses an image at once that would otherwise outlast the client's timeout. */
const PENDING_IMAGES_PER_THREAD = 4;

export interface OcrWorker extends Pick<OcrEngine, 'readImage'> {
  getCapabilities(): { languages: string[] };
}

/** Starts the child process whose `moduleUrl` creates an `OcrWorker`, and waits until its models are loaded. */
export async function startOcrProcess(
  moduleUrl: URL,
  workerOptions: { threadCount: number },
  signal: AbortSignal,
): Promise<OcrEngine> {
  const inferenceProcess = new InferenceProcess<OcrWorker>({
    moduleUrl,
    workerOptions,
    maxPendingTaskCount: PENDING_IMAGES_PER_THREAD * Math.max(2, workerOptions.threadCount),
    environment: { ORT_DISABLE_TELEMETRY: '1' },
  });
  try {
    const { languages } = await inferenceProcess.callMethod('getCapabilities', undefined, signal);
    return {
      languages: new Set(languages),
      readImage: (request, requestSignal) => inferenceProcess.callMethod('readImage', request, requestSignal),
      close: () => inferenceProcess.close(),
    };
  } catch (error) {
    await inferenceProcess.close();
    throw error;
  }
}
