import type { EngineContext } from '../engines/engine.ts';
import type { OcrEngine } from './ocr-engine.ts';

export async function loadOcrEngine(_context: EngineContext): Promise<OcrEngine> {
  throw new Error('The ocr engine is not implemented');
}
