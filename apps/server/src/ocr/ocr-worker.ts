import { LANGUAGES, type ScriptCode } from '@translator-scanner/contracts';
import { configureOcrProcess } from './configure-ocr-process.ts';
import { loadPaddleLineDetector } from './detection/paddle-line-detector.ts';
import { checkKnownAnswer } from './known-answers/check-known-answer.ts';
import { warnAboutSkippedRecognizer, type DedicatedScript } from './ocr-manifest.ts';
import { createOcrPipeline } from './ocr-pipeline.ts';
import { createPaddleRecognizerLoader } from './recognition/paddle-line-recognizer.ts';
import type { RecognizerPaths } from './recognition/paddle-worker.ts';
import {
  createTesseractRecognizers,
  findLanguageRecognizer,
  type RecognizerSet,
} from './recognition/recognizer-set.ts';
import { TesseractPool } from './recognition/tesseract-pool.ts';
import type { OcrWorker } from './start-ocr-process.ts';

const PRIMARY_SCRIPTS: readonly ScriptCode[] = ['Latn', 'Hans', 'Hant', 'Jpan'];

export interface OcrWorkerOptions {
  threadCount: number;
  detectorPath: string;
  recognizerPaths: RecognizerPaths;
  scriptRecognizers: (RecognizerPaths & { script: DedicatedScript })[];
}

export async function createWorker({ threadCount, ...options }: OcrWorkerOptions): Promise<OcrWorker> {
  configureOcrProcess(threadCount);
  const detectLines = await loadPaddleLineDetector(options.detectorPath, threadCount);
  const loadRecognizer = createPaddleRecognizerLoader(threadCount);
  const recognizers: RecognizerSet = {
    primary: await loadRecognizer(options.recognizerPaths),
    tesseract: createTesseractRecognizers(new TesseractPool(threadCount)),
    dedicated: [],
  };
  await checkKnownAnswer('Latn', detectLines, recognizers.primary);
  for (const { script, ...paths } of options.scriptRecognizers) {
    try {
      const recognizeLine = await loadRecognizer(paths);
      await checkKnownAnswer(script, detectLines, recognizeLine);
      recognizers.dedicated.push({ script, recognizeLine });
    } catch (error) {
      warnAboutSkippedRecognizer(script, error);
    }
  }
  const languages = LANGUAGES.filter(
    ({ code, script }) => PRIMARY_SCRIPTS.includes(script) || findLanguageRecognizer(recognizers, code),
  );
  return {
    getCapabilities: () => ({ languages: languages.map(({ code }) => code) }),
    readImage: createOcrPipeline(detectLines, recognizers),
  };
}
