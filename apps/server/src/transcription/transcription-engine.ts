import type { Engine } from '../engines/engine.ts';
import type { LanguageDetector } from '../translation/language-detector.ts';

/** The sample rate of every `samples` array, in hertz. */
export const SAMPLE_RATE = 16_000;

export interface TranscriptionRequest {
  /** 16 kHz mono, from -1 to 1. */
  samples: Float32Array;
  language: string;
}

export interface TranscriptionEngine extends Engine {
  languages: ReadonlySet<string>;
  /**
   * Returns an empty string when the audio contains no speech.
   * An engine with a retry model uses `languageDetector` to find a transcript in the wrong language.
   */
  transcribeAudio(
    request: TranscriptionRequest,
    signal: AbortSignal,
    languageDetector?: LanguageDetector,
  ): Promise<string>;
}
