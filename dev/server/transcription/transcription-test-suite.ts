import { encodeWav } from '@translator-scanner/server/transcription/audio/encode-wav.ts';
import { KNOWN_ANSWER } from '@translator-scanner/server/transcription/known-answer.ts';
import { SAMPLE_RATE } from '@translator-scanner/server/transcription/transcription-engine.ts';
import { expect, test } from 'vitest';
import { concatenateSamples, createSilence, SPOKEN_SENTENCE, synthesizeSpeech } from '../testing/synthesize-speech.ts';
import { transcribeClip } from '../testing/transcript-client.ts';
import { createTone, createWhiteNoise, mixSamples, pulseSamples } from './test-signals.ts';

const SENTENCES_BY_KEYWORD = {
  museum: 'The museum is closed today.',
  station: 'Where is the train station?',
  water: 'I would like a glass of water.',
  family: 'My family is waiting for me.',
  hospital: 'Please take me to the hospital.',
  telephone: 'What is your telephone number?',
  restaurant: 'We are looking for a good restaurant.',
  tomorrow: 'I will see you again tomorrow.',
};

/** Spreads the sentences over 60 s, so that the last one ends with the clip. */
function createLongClip(): Float32Array {
  const samples = createSilence(60);
  Object.values(SENTENCES_BY_KEYWORD).forEach((sentence, index, sentences) => {
    const speech = synthesizeSpeech(sentence);
    samples.set(speech, Math.floor(((samples.length - speech.length) * index) / (sentences.length - 1)));
  });
  return samples;
}

/** Defines the tests that every model set must pass, through the HTTP API at `getServerUrl()`. */
export function defineTranscriptionTests(getServerUrl: () => string, hasVoiceActivityModel: boolean): void {
  async function transcribeSamples(
    samples: Float32Array,
    language = 'en',
    sampleRate?: number,
    channelCount?: number,
  ): Promise<string> {
    const transcript = await transcribeClip(getServerUrl(), encodeWav(samples, sampleRate, channelCount), language);
    expect(transcript).toEqual({ id: expect.any(String), status: 'completed', text: expect.any(String) });
    return transcript.text!;
  }

  test('transcribes a word that ends with the clip', async () => {
    const speech = synthesizeSpeech();
    const endIndex = speech.findLastIndex((sample) => Math.abs(sample) > 0.02);
    expect(await transcribeSamples(speech.slice(0, endIndex))).toContain(SPOKEN_SENTENCE.slice(0, -1));
  });

  test('transcribes a one-syllable answer', async () => {
    expect(await transcribeSamples(concatenateSamples(createSilence(0.2), synthesizeSpeech('Yes.')))).toMatch(
      /^yes\W*$/i,
    );
  });

  test('transcribes each sentence of a 60 s clip once and in order', async () => {
    const keywords = Object.keys(SENTENCES_BY_KEYWORD);
    const text = await transcribeSamples(createLongClip());
    expect(text.toLowerCase().match(new RegExp(keywords.join('|'), 'g')), text).toEqual(keywords);
  });

  test('transcribes a very quiet clip that starts with a full-scale click', async () => {
    const samples = KNOWN_ANSWER.samples.map((sample) => sample * 0.003).fill(1, 100, 130);
    expect(await transcribeSamples(samples)).toMatch(/^The museum is open today\.?$/i);
  });

  test('transcribes 44.1 kHz stereo with speech in the right channel only', async () => {
    const rateRatio = 44_100 / SAMPLE_RATE;
    const samples = Float32Array.from(
      { length: 2 * Math.floor(KNOWN_ANSWER.samples.length * rateRatio) },
      (_, index) => (index % 2 === 0 ? 0 : KNOWN_ANSWER.samples[Math.floor(index / 2 / rateRatio)]!),
    );
    expect(await transcribeSamples(samples, 'en', 44_100, 2)).toMatch(/^The museum is open today\.?$/i);
  });

  test('adds no text for 40 s of noise after a sentence', async () => {
    const samples = mixSamples(createWhiteNoise(0.02, 42), KNOWN_ANSWER.samples);
    expect(await transcribeSamples(samples)).toMatch(/^The museum is open today\.?$/i);
  });

  test.each([
    ['zh-Hans', /谢谢.*我们/],
    ['zh-Hant', /謝謝.*我們/],
  ])('writes Chinese speech in the script of %s', async (language, expectedPattern) => {
    const samples = concatenateSamples(
      createSilence(0.3),
      synthesizeSpeech('谢谢你,我们是中国学生', 'cmn-latn-pinyin'),
    );
    expect(await transcribeSamples(samples, language)).toMatch(expectedPattern);
  });

  test.each([
    ['silence', createSilence(3)],
    ['white noise', createWhiteNoise(0.3)],
    ['mains hum', createTone(50, 0.3)],
  ])('completes with empty text for %s', async (_name, samples) => {
    expect(await transcribeSamples(samples)).toBe('');
  });

  test.skipIf(!hasVoiceActivityModel).each([
    ['noise bursts', pulseSamples(createWhiteNoise(0.3))],
    ['beeps', pulseSamples(createTone(880, 0.3))],
  ])('completes with empty text for %s', async (_name, samples) => {
    expect(await transcribeSamples(samples)).toBe('');
  });
}
