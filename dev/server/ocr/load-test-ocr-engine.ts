import type { EngineContext } from '@translator-scanner/server/engines/engine.ts';
import type { OcrEngine } from '@translator-scanner/server/ocr/ocr-engine.ts';
import { createFakeOcrEngine } from './fake-ocr-engine.ts';

export async function loadTestOcrEngine(_context: EngineContext): Promise<OcrEngine> {
  return createFakeOcrEngine();
}
