import { expect, test } from 'vitest';
import { concatenateSamples, createSilence } from '../../../../../dev/server/testing/synthesize-speech.ts';
import { createTone, createWhiteNoise, mixSamples } from '../../../../../dev/server/transcription/test-signals.ts';
import { KNOWN_ANSWER } from '../known-answer.ts';
import { SAMPLE_RATE } from '../transcription-engine.ts';
import { shortenPauses } from './shorten-pauses.ts';

const isAudible = (sample) => Math.abs(sample) > 0.02;
const SPEECH = KNOWN_ANSWER.samples.slice(
  KNOWN_ANSWER.samples.findIndex(isAudible),
  KNOWN_ANSWER.samples.findLastIndex(isAudible),
);

test.each([0, 0.005])('keeps 300 ms on each side of a sound in noise of amplitude %d', (amplitude) => {
  const [pause, tone] = [createWhiteNoise(amplitude, 4), createTone(400, 0.3, 2)];
  expect(shortenPauses(concatenateSamples(pause, tone, pause, tone, pause))).toHaveLength(5.2 * SAMPLE_RATE);
});

test.each([
  ['40 dB below other speech', concatenateSamples(SPEECH, SPEECH, SPEECH), 0.01],
  ['after a long loud noise', createWhiteNoise(0.9, 10), 0.02],
])('keeps speech %s', (_name, loudSamples, gain) => {
  const quietSpeech = SPEECH.map((sample) => sample * gain);
  const output = shortenPauses(concatenateSamples(loudSamples, createSilence(3), quietSpeech));
  expect(Buffer.copyBytesFrom(output).includes(Buffer.copyBytesFrom(quietSpeech))).toBe(true);
});

test('leaves a noisy clip whole', () => {
  const samples = mixSamples(createWhiteNoise(0.1, 20), SPEECH);
  expect(shortenPauses(samples)).toHaveLength(samples.length);
});
