import { expect, test, vi } from 'vitest';
import { concatenateSamples, createSilence } from '../../../../dev/server/testing/synthesize-speech.ts';
import { KNOWN_ANSWER } from './known-answer.ts';
import { transcribeInChunks } from './transcribe-in-chunks.ts';

const SENTENCE = 'The museum is open today.';
const SIX_SENTENCES = concatenateSamples(...Array(6).fill(KNOWN_ANSWER.samples));
const SENTENCE_THEN_SILENCE = concatenateSamples(KNOWN_ANSWER.samples, createSilence(20));

test.each([
  ['accepts a complete transcript', SIX_SENTENCES, [6], [6]],
  ['accepts a short transcript of mostly silent audio', SENTENCE_THEN_SILENCE, [1], [1]],
  ['recovers skipped sentences from shorter chunks', SIX_SENTENCES, [2, 4, 2], [4, 2]],
  ['keeps the first transcript when shorter chunks give less text', SIX_SENTENCES, [2, 1, 0], [2]],
])('%s', async (_name, samples, sentenceCounts, expectedSentenceCounts) => {
  const transcribeChunk = vi.fn();
  for (const sentenceCount of sentenceCounts) transcribeChunk.mockResolvedValueOnce(SENTENCE.repeat(sentenceCount));
  const texts = await transcribeInChunks(samples, 30, transcribeChunk);
  expect(texts).toEqual(expectedSentenceCounts.map((sentenceCount) => SENTENCE.repeat(sentenceCount)));
  expect(transcribeChunk).toHaveBeenCalledTimes(sentenceCounts.length);
});
