import { createHash } from 'node:crypto';
import { SAMPLE_RATE } from '@translator-scanner/server/transcription/transcription-engine.ts';

export function createTone(frequencyHz: number, amplitude: number, durationSeconds = 3): Float32Array {
  return Float32Array.from(
    { length: durationSeconds * SAMPLE_RATE },
    (_, index) => amplitude * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE),
  );
}

/** Returns the same samples on every call. */
export function createWhiteNoise(amplitude: number, durationSeconds = 3): Float32Array {
  const bytes = createHash('shake128', { outputLength: durationSeconds * SAMPLE_RATE }).digest();
  return Float32Array.from(bytes, (byte) => amplitude * (byte / 127.5 - 1));
}

/** The result has the length of `background`. */
export function mixSamples(background: Float32Array, foreground: Float32Array, foregroundGain = 1): Float32Array {
  return background.map((sample, index) => sample + (foreground[index] ?? 0) * foregroundGain);
}

/** Mutes every other half second. */
export function pulseSamples(samples: Float32Array): Float32Array {
  return samples.map((sample, index) => (index % SAMPLE_RATE < SAMPLE_RATE / 2 ? sample : 0));
}
