import type { EngineContext } from '../engines/engine.ts';
import { readManifestEntry } from '../models/model-manifest.ts';
import { DEFAULT_OCR_MANIFEST } from './default-ocr-manifest.ts';
import type { OcrEngine } from './ocr-engine.ts';
import { ocrManifestSchema, warnAboutSkippedRecognizer, type OcrManifest } from './ocr-manifest.ts';
import type { OcrWorkerOptions } from './ocr-worker.ts';
import { startOcrProcess } from './start-ocr-process.ts';

/** `defaultManifest` applies unless `MODEL_MANIFEST` has an `ocr` entry. */
export async function loadOcrEngine(
  context: EngineContext,
  defaultManifest: OcrManifest = DEFAULT_OCR_MANIFEST,
): Promise<OcrEngine> {
  const { configuration, modelStore } = context;
  const manifest = readManifestEntry(configuration, 'ocr', ocrManifestSchema) ?? defaultManifest;
  context.updateStatus({ model: manifest.name });

  const { detector, ...recognizerPaths } = await modelStore.resolveFiles(
    { detector: manifest.detector, ...manifest.recognizer },
    context,
  );
  const workerOptions: OcrWorkerOptions = {
    threadCount: configuration.INFERENCE_THREAD_COUNT,
    detectorPath: detector,
    recognizerPaths,
    scriptRecognizers: [],
  };
  for (const { script, ...files } of manifest.scriptRecognizers) {
    try {
      workerOptions.scriptRecognizers.push({ script, ...(await modelStore.resolveFiles(files, context)) });
    } catch (error) {
      context.signal.throwIfAborted();
      warnAboutSkippedRecognizer(script, error);
    }
  }
  return startOcrProcess(new URL('./ocr-worker.ts', import.meta.url), workerOptions, context.signal);
}
