import { configureOcrProcess } from '@translator-scanner/server/ocr/configure-ocr-process.ts';
import { createOcrPipeline } from '@translator-scanner/server/ocr/ocr-pipeline.ts';
import { createTesseractRecognizers } from '@translator-scanner/server/ocr/recognition/recognizer-set.ts';
import { createTesseractLineRecognizer } from '@translator-scanner/server/ocr/recognition/tesseract-line-recognizer.ts';
import { TesseractPool } from '@translator-scanner/server/ocr/recognition/tesseract-pool.ts';
import type { TesseractProfile } from '@translator-scanner/server/ocr/recognition/tesseract-profiles.ts';
import type { OcrWorker } from '@translator-scanner/server/ocr/start-ocr-process.ts';
import { createTesseractLineDetector } from './tesseract-line-detector.ts';

/** The English model also reads the languages that are written without diacritics. */
const ENGLISH_PROFILE: TesseractProfile = {
  model: 'eng',
  script: 'Latn',
  languages: ['en', 'ceb', 'fil', 'id', 'ms', 'so', 'sw', 'war'],
};

export async function createWorker({ threadCount }: { threadCount: number }): Promise<OcrWorker> {
  configureOcrProcess(threadCount);
  const pool = new TesseractPool(threadCount);
  const tesseract = createTesseractRecognizers(pool);
  const primary = createTesseractLineRecognizer(pool, ENGLISH_PROFILE);
  return {
    getCapabilities: () => ({ languages: [ENGLISH_PROFILE, ...tesseract].flatMap(({ languages }) => languages) }),
    readImage: createOcrPipeline(createTesseractLineDetector(pool), { primary, tesseract, dedicated: [] }),
  };
}
