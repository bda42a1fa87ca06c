import { SAMPLE_RATE } from '../transcription-engine.ts';
import { computeFrameLevels, FRAME_SAMPLE_COUNT } from './audio-levels.ts';

const PAUSE_RADIUS_FRAMES = 5;
/** A shorter range of fluent speech may hold no pause. */
const MIN_SEARCH_SAMPLE_COUNT = 3 * SAMPLE_RATE;

/** Returns the sample index of the quietest half second of `samples` from `startIndex` on. */
function findPauseIndex(samples: Float32Array, startIndex: number): number {
  const levels = computeFrameLevels(samples);
  const firstFrameIndex = Math.ceil(startIndex / FRAME_SAMPLE_COUNT);
  let pause = { frameIndex: 0, level: Infinity };
  for (let frameIndex = firstFrameIndex; frameIndex < levels.length - PAUSE_RADIUS_FRAMES; frameIndex++) {
    // Triangular weights prefer a long pause, and center the cut in a short one.
    let level = 0;
    for (let offset = -PAUSE_RADIUS_FRAMES; offset <= PAUSE_RADIUS_FRAMES; offset++) {
      level += levels[frameIndex + offset]! * (PAUSE_RADIUS_FRAMES + 1 - Math.abs(offset));
    }
    if (level <= pause.level) pause = { frameIndex, level };
  }
  return (pause.frameIndex + 0.5) * FRAME_SAMPLE_COUNT;
}

/** A cut lies in the last third of a chunk. Whisper pads to a full window, so the rest should span the fewest thirds. */
function getSearchStartIndex(sampleCount: number, maxSampleCount: number): number {
  const thirdLength = maxSampleCount / 3;
  const spareCount = Math.ceil(sampleCount / thirdLength) * thirdLength - sampleCount;
  return maxSampleCount - (spareCount >= MIN_SEARCH_SAMPLE_COUNT ? spareCount : thirdLength);
}

/** Splits `samples` into consecutive chunks of at most `maxChunkSeconds`, which must be 1 or more. */
export function splitAudioAtPauses(samples: Float32Array, maxChunkSeconds: number): Float32Array[] {
  const maxSampleCount = maxChunkSeconds * SAMPLE_RATE;
  if (samples.length <= maxSampleCount) return [samples];
  const pauseIndex = findPauseIndex(
    samples.subarray(0, maxSampleCount),
    getSearchStartIndex(samples.length, maxSampleCount),
  );
  return [samples.slice(0, pauseIndex), ...splitAudioAtPauses(samples.subarray(pauseIndex), maxChunkSeconds)];
}
