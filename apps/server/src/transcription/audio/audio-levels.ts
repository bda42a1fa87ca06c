import { SAMPLE_RATE } from '../transcription-engine.ts';

/** 50 ms. */
export const FRAME_SAMPLE_COUNT = SAMPLE_RATE / 20;
/** A button click covers at most this many frames. */
const CLICK_FRAME_COUNT = 2;
/** 3 dB. Speech that adds less than this to the background level is quieter than the background throughout. */
const MIN_LEVEL_RATIO = Math.SQRT2;
/** One step of 16-bit PCM. */
const SILENCE_LEVEL = 2 ** -15;
const TARGET_LEVEL = 0.2;

/** Returns the root mean square of each full frame after the filter `x[n] - preEmphasis * x[n - 1]`. */
export function computeFrameLevels(samples: Float32Array, preEmphasis = 0): Float32Array {
  return Float32Array.from({ length: Math.floor(samples.length / FRAME_SAMPLE_COUNT) }, (_, frameIndex) => {
    const startIndex = frameIndex * FRAME_SAMPLE_COUNT;
    let energy = 0;
    for (let index = startIndex + 1; index < startIndex + FRAME_SAMPLE_COUNT; index++) {
      const value = samples[index]! - preEmphasis * samples[index - 1]!;
      energy += value * value;
    }
    return Math.sqrt(energy / FRAME_SAMPLE_COUNT);
  });
}

/** Returns 0 for empty `levels`. `fraction` is at least 0 and below 1. */
export function getQuantile(levels: Float32Array, fraction: number): number {
  return levels.toSorted()[Math.floor(levels.length * fraction)] ?? 0;
}

function measureLevels(samples: Float32Array, preEmphasis = 0): { peakLevel: number; backgroundLevel: number } {
  const levels = computeFrameLevels(samples, preEmphasis).sort();
  return {
    peakLevel: levels.at(-1 - CLICK_FRAME_COUNT) ?? 0,
    backgroundLevel: getQuantile(levels, 0.25),
  };
}

/** True for silence, hum and steady noise. The high-pass measurement finds speech under a louder low-pitched hum. */
export function isSteadySound(samples: Float32Array): boolean {
  return [0, 1].every((preEmphasis) => {
    const { peakLevel, backgroundLevel } = measureLevels(samples, preEmphasis);
    return peakLevel < SILENCE_LEVEL || peakLevel < backgroundLevel * MIN_LEVEL_RATIO;
  });
}

/** Returns the duration of the frames that are within 20 dB of the peak level and 6 dB above the background. */
export function measureActiveSeconds(samples: Float32Array): number {
  const { peakLevel, backgroundLevel } = measureLevels(samples);
  const minLevel = Math.max(peakLevel / 10, backgroundLevel * 2);
  return (computeFrameLevels(samples).filter((level) => level > minLevel).length * FRAME_SAMPLE_COUNT) / SAMPLE_RATE;
}

/** Scales the loudest syllables to a fixed level. Unlike peak normalization, a click does not limit the gain. */
export function normalizeLevel(samples: Float32Array): Float32Array {
  const gain = TARGET_LEVEL / Math.max(measureLevels(samples).peakLevel, SILENCE_LEVEL);
  const output = new Float32Array(samples.length);
  for (let index = 0; index < samples.length; index++)
    output[index] = Math.max(-1, Math.min(1, samples[index]! * gain));
  return output;
}
