import type { TextBlock } from '@translator-scanner/contracts';
import type { Engine } from '../engines/engine.ts';

export interface OcrRequest {
  /** A JPEG, PNG or WebP file. */
  image: Uint8Array;
  /** Undefined selects the script automatically. */
  source?: string;
}

export interface OcrResult {
  width: number;
  height: number;
  /** In reading order. */
  textBlocks: TextBlock[];
}

export interface OcrEngine extends Engine {
  languages: ReadonlySet<string>;
  readImage(request: OcrRequest, signal: AbortSignal): Promise<OcrResult>;
}
