const MIN_DECIBELS = -55;
const MAX_DECIBELS = -12;

/** Maps the RMS of `samples` to a meter level from 0 (a quiet room) to 1 (loud speech). */
export function computeAudioLevel(samples: Float32Array): number {
  const meanSquare = samples.reduce((sum, sample) => sum + sample * sample, 0) / Math.max(1, samples.length);
  const decibels = 10 * Math.log10(meanSquare);
  return Math.max(0, Math.min(1, (decibels - MIN_DECIBELS) / (MAX_DECIBELS - MIN_DECIBELS)));
}
