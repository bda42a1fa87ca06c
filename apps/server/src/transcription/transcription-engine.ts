import type { Engine } from '../engines/engine.ts';

export interface TranscriptionRequest {
  /** 16 kHz mono, from -1 to 1. */
  samples: Float32Array;
  language: string;
}

export interface TranscriptionEngine extends Engine {
  languages: ReadonlySet<string>;
  /** Returns an empty string when the audio contains no speech. */
  transcribeAudio(request: TranscriptionRequest, signal: AbortSignal): Promise<string>;
}
