import { expect, test } from 'vitest';
import { concatenateSamples, createSilence } from '../../../../../dev/server/testing/synthesize-speech.ts';
import { createTone, createWhiteNoise, mixSamples } from '../../../../../dev/server/transcription/test-signals.ts';
import { KNOWN_ANSWER } from '../known-answer.ts';
import { computeFrameLevels, isSteadySound, normalizeLevel } from './audio-levels.ts';

test.each([
  ['silence', true, createSilence(1)],
  ['noise with a click', true, createWhiteNoise(0.001).fill(1, 790, 820)],
  ['hum after the recorder starts', true, concatenateSamples(createSilence(0.2), createTone(60, 0.3))],
  ['very quiet speech', false, mixSamples(createSilence(3), KNOWN_ANSWER.samples, 0.001)],
  ['speech under louder hum', false, mixSamples(createTone(50, 0.5), KNOWN_ANSWER.samples, 0.5)],
  ['speech in equally loud noise', false, mixSamples(createWhiteNoise(0.2), KNOWN_ANSWER.samples)],
  ['one sentence in 60 s of noise', false, mixSamples(createWhiteNoise(0.05, 60), KNOWN_ANSWER.samples)],
])('isSteadySound for %s is %s', (_name, expected, samples) => {
  expect(isSteadySound(samples)).toBe(expected);
});

test.each([0.001, 0.9])('normalizes amplitude %d to one level despite a click', (amplitude) => {
  const samples = normalizeLevel(createTone(400, amplitude).fill(1, 0, 30));
  expect(computeFrameLevels(samples).at(-1)).toBeCloseTo(0.2);
  expect(samples[0]).toBeLessThanOrEqual(1);
});
