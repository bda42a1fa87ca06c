import type { Engine } from '../engines/engine.ts';

export interface SegmentRequest {
  text: string;
  source: string;
  target: string;
  /** True when the user chose `source` and the detector disagrees, so the engine should be told the language. */
  isSourceHintRequired: boolean;
  /** True on the second attempt, after the first output failed validation. */
  isRetry: boolean;
  /** Length of the whole request in code points. Engines serve shorter requests first. */
  requestLength: number;
}

export interface SegmentResult {
  text: string;
  /** True when generation reached the token limit before the end of the translation. */
  isTruncated: boolean;
}

export interface SegmentationOptions {
  /** In code points. */
  maxSegmentLength: number;
  isSingleSentence: boolean;
  normalizesUpperCase: boolean;
}

export interface TranslationEngine extends Engine {
  sourceLanguages: ReadonlySet<string>;
  targetLanguages: ReadonlySet<string>;
  segmentation: SegmentationOptions;
  translateSegment(request: SegmentRequest, signal: AbortSignal): Promise<SegmentResult>;
}
