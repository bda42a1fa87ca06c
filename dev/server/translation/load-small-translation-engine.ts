import type { EngineContext } from '@translator-scanner/server/engines/engine.ts';
import { InferenceProcess } from '@translator-scanner/server/inference/inference-process.ts';
import { checkKnownAnswer, DEFAULT_KNOWN_ANSWER } from '@translator-scanner/server/translation/check-known-answer.ts';
import {
  MAX_PENDING_SEGMENT_COUNT,
  type TranslationEngine,
} from '@translator-scanner/server/translation/translation-engine.ts';
import { convertT5ToGguf } from './convert-t5-to-gguf.ts';
import type { T5Worker, T5WorkerOptions } from './t5-worker.ts';

const T5_SMALL = { repository: 'google-t5/t5-small', revision: 'df1b051c49625cf57a3d0d8d3863ed4d13564fe4' };
const T5_SMALL_FILES = {
  weights: {
    ...T5_SMALL,
    file: 'model.safetensors',
    byteCount: 242_043_056,
    sha256: 'bd944e5f1b3ad9b70dd9d00010a517059e19265671076b8b0a4a58d9491842bc',
  },
  tokenizer: {
    ...T5_SMALL,
    file: 'tokenizer.json',
    byteCount: 1_389_353,
    sha256: 'd2acde0d8d71dd30a711834b07781b9c89feaac33fd332f60507699282740066',
  },
};

/** The size of libuv's thread pool, on which the binding runs. */
const MAX_THREAD_COUNT = 4;

export async function loadSmallTranslationEngine(context: EngineContext): Promise<TranslationEngine> {
  const { configuration, modelStore, signal, updateStatus } = context;
  updateStatus({ model: 't5-small' });
  const paths = await modelStore.resolveFiles(T5_SMALL_FILES, context);
  const workerOptions: T5WorkerOptions = {
    modelPath: await modelStore.resolveDerivedFile('t5-small-q8_0.gguf', (path) => convertT5ToGguf(paths, path)),
    threadCount: Math.min(configuration.INFERENCE_THREAD_COUNT, MAX_THREAD_COUNT),
  };
  const inferenceProcess = new InferenceProcess<T5Worker>({
    moduleUrl: new URL('./t5-worker.ts', import.meta.url),
    workerOptions,
    maxPendingTaskCount: MAX_PENDING_SEGMENT_COUNT,
  });
  const engine: TranslationEngine = {
    sourceLanguages: new Set(['en']),
    targetLanguages: new Set(['fr', 'de', 'ro']),
    segmentation: { maxSegmentLength: 400, isSingleSentence: true, normalizesUpperCase: true },
    translateSegment: (request, signal) => inferenceProcess.callMethod('translateSegment', request, signal),
    close: () => inferenceProcess.close(),
  };
  await checkKnownAnswer(engine, DEFAULT_KNOWN_ANSWER, signal);
  return engine;
}
