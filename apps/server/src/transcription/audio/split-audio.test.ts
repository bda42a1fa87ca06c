import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createWhiteNoise } from '../../../../../dev/server/transcription/test-signals.ts';
import { SAMPLE_RATE } from '../transcription-engine.ts';
import { splitAudioAtPauses } from './split-audio.ts';

test('cuts in the longest pause of the window', () => {
  const samples = createWhiteNoise(0.3, 12)
    .fill(0, 7 * SAMPLE_RATE, 7.4 * SAMPLE_RATE)
    .fill(0, 9 * SAMPLE_RATE, 9.1 * SAMPLE_RATE);
  const durations = splitAudioAtPauses(samples, 10).map((chunk) => chunk.length / SAMPLE_RATE);
  expect(durations).toEqual([expect.closeTo(7.2, 1), expect.closeTo(4.8, 1)]);
});

test('passes over a longer pause that would add a chunk', () => {
  const samples = createWhiteNoise(0.3, 56)
    .fill(0, 22 * SAMPLE_RATE, 23 * SAMPLE_RATE)
    .fill(0, 28 * SAMPLE_RATE, 28.2 * SAMPLE_RATE);
  const durations = splitAudioAtPauses(samples, 30).map((chunk) => chunk.length / SAMPLE_RATE);
  expect(durations).toEqual([expect.closeTo(28.1, 1), expect.closeTo(27.9, 1)]);
});

test('keeps every sample in order, in chunks within the limit', async () => {
  const noise = createWhiteNoise(0.3, 63);
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: noise.length }),
      fc.constantFrom(10, 15, 30),
      async (sampleCount, maxChunkSeconds) => {
        const samples = noise.slice(0, sampleCount);
        const chunks = splitAudioAtPauses(samples, maxChunkSeconds);
        expect(chunks.every(({ length }) => length > 0 && length <= maxChunkSeconds * SAMPLE_RATE)).toBe(true);
        expect(
          Buffer.from(samples.buffer).equals(Buffer.concat(chunks.map((chunk) => Buffer.copyBytesFrom(chunk)))),
        ).toBe(true);
      },
    ),
    { seed: 5, numRuns: 20 },
  );
});
