import type { EngineContext } from '@translator-scanner/server/engines/engine.ts';
import { loadOcrEngine } from '@translator-scanner/server/ocr/load-ocr-engine.ts';
import type { OcrEngine } from '@translator-scanner/server/ocr/ocr-engine.ts';
import type { OcrManifest } from '@translator-scanner/server/ocr/ocr-manifest.ts';
import { HAS_TEST_MODELS, TEST_MODEL_PATHS } from '../testing/test-model-files.ts';
import { loadSmallOcrEngine } from './load-small-ocr-engine.ts';

export const TEST_OCR_MANIFEST: OcrManifest = {
  name: 'PP-OCRv6 small (test-only files)',
  detector: { path: TEST_MODEL_PATHS.textDetector },
  recognizer: {
    model: { path: TEST_MODEL_PATHS.textRecognizer },
    configuration: { path: TEST_MODEL_PATHS.textRecognizerConfiguration },
  },
  scriptRecognizers: [],
};

/** Loads the production engine on the test-only files when they exist, and the small engine otherwise. */
export function loadTestOcrEngine(context: EngineContext): Promise<OcrEngine> {
  return HAS_TEST_MODELS ? loadOcrEngine(context, TEST_OCR_MANIFEST) : loadSmallOcrEngine(context);
}
