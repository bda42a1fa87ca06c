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

interface SegmentationOptions {
  /** In code points. */
  maxSegmentLength: number;
  isSingleSentence: boolean;
  normalizesUpperCase: boolean;
}

export interface TranslationEngine extends Engine {
  sourceLanguages: ReadonlySet<string>;
  targetLanguages: ReadonlySet<string>;
  segmentation: SegmentationOptions;
  /** Phrases of the engine's prompt. An output that has one which the source lacks is an echo of the prompt. */
  promptPhrases?: readonly string[];
  translateSegment(request: SegmentRequest, signal: AbortSignal): Promise<SegmentResult>;
}

/** In code points. A request up to this length is served before longer ones. */
export const MAX_SHORT_REQUEST_LENGTH = 200;

/** The bound of a local engine's queue. The pipeline submits only a few segments of each request at a time. */
export const MAX_PENDING_SEGMENT_COUNT = 128;

/** The sampling of a retry. The fixed seed keeps replies reproducible. */
export const RETRY_SAMPLING = { temperature: 0.7, topP: 0.6, topK: 20, seed: 1 };
