import { computeFrameLevels, FRAME_SAMPLE_COUNT, getQuantile } from './audio-levels.ts';

/** 300 ms stay on each side of a sound. */
const PADDING_FRAME_COUNT = 6;
const BACKGROUND_RADIUS_FRAMES = 20;
/** Level ratios: a pause is 24 dB below the clip's speech, and within 10 dB of the background around it. */
const MAX_SPEECH_RATIO = 1 / 16;
const MAX_BACKGROUND_RATIO = 3;

function getNeighborhood(values: Float32Array, index: number, radius: number): Float32Array {
  return values.subarray(Math.max(0, index - radius), index + radius + 1);
}

/** Removes the middle of each long pause, because a model's time grows with the duration and not with the words. */
export function shortenPauses(samples: Float32Array): Float32Array {
  const levels = computeFrameLevels(samples);
  const maxPauseLevel = getQuantile(levels, 0.9) * MAX_SPEECH_RATIO;
  const soundFlags = levels.map((level, index) => {
    const backgroundLevel = getQuantile(getNeighborhood(levels, index, BACKGROUND_RADIUS_FRAMES), 0.25);
    return Number(level > Math.min(maxPauseLevel, backgroundLevel * MAX_BACKGROUND_RATIO));
  });
  const output = new Float32Array(samples.length);
  let outputLength = 0;
  for (let index = 0; index * FRAME_SAMPLE_COUNT < samples.length; index++) {
    if (!getNeighborhood(soundFlags, index, PADDING_FRAME_COUNT).includes(1)) continue;
    const frame = samples.subarray(index * FRAME_SAMPLE_COUNT, (index + 1) * FRAME_SAMPLE_COUNT);
    output.set(frame, outputLength);
    outputLength += frame.length;
  }
  return output.slice(0, outputLength);
}
