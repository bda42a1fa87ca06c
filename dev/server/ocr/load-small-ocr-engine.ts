import type { EngineContext } from '@translator-scanner/server/engines/engine.ts';
import type { OcrEngine } from '@translator-scanner/server/ocr/ocr-engine.ts';

export async function loadSmallOcrEngine(_context: EngineContext): Promise<OcrEngine> {
  throw new Error('The small ocr engine is not implemented');
}
