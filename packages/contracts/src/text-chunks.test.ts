import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { joinTranslatedChunks, splitTextIntoChunks } from './text-chunks.ts';
import { countCodePoints, truncateText } from './text-length.ts';

const splitSentences = (text) =>
  splitTextIntoChunks(text, { maxLength: 200, isSingleSentence: true }).map((chunk) => chunk.text);

test.each([
  ['One here. Two there! Three?', ['One here.', 'Two there!', 'Three?']],
  ['Dr. Lee paid 3.50 today. He left.', ['Dr. Lee paid 3.50 today.', 'He left.']],
  ['1. Wash\n2. Dry', ['1. Wash', '2. Dry']],
  ['good morning. where is it? approx. two km', ['good morning.', 'where is it?', 'approx. two km']],
  ['你好。再见！', ['你好。', '再见！']],
])('splits %j into sentences', (text, expected) => {
  expect(splitSentences(text)).toEqual(expected);
});

test('never splits a URL, or a Thai vowel from its consonant', () => {
  const url = `https://example.com/${'a'.repeat(300)}`;
  expect(splitSentences(`请看${url}谢谢`)).toEqual(['请看', url, '谢谢']);
  expect(splitTextIntoChunks('ฉันไปโรงแรม', { maxLength: 6 }).map(({ text }) => text)).toEqual(['ฉันไป', 'โรงแรม']);
});

test('chunks respect maxLength and concatenate to the input', () => {
  const unit = fc.oneof(
    fc.constantFrom(' ', '\n', '. ', ', ', 'A', 'word', '。', '12'),
    fc.string({ unit: 'grapheme', maxLength: 2 }),
  );
  fc.assert(
    fc.property(
      fc.string({ unit, maxLength: 200 }),
      fc.integer({ min: 1, max: 50 }),
      fc.boolean(),
      (text, maxLength, isSingleSentence) => {
        const chunks = splitTextIntoChunks(text, { maxLength, isSingleSentence });
        expect(chunks.map((chunk) => chunk.text + chunk.separator).join('')).toBe(text.trim());
        expect(chunks.every((chunk) => chunk.text !== '' && countCodePoints(chunk.text) <= maxLength)).toBe(true);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('joins chunks with the spacing of the target language', () => {
  const chunks = [
    { text: 'A', separator: '' },
    { text: 'B', separator: '\n\n' },
    { text: 'C', separator: ' ' },
    { text: 'D', separator: '' },
  ];
  expect(joinTranslatedChunks(chunks, 'en')).toBe('A B\n\nC D');
  expect(joinTranslatedChunks(chunks, 'ja')).toBe('AB\n\nCD');
});

test.each([
  ['a🙂b', 2, 'a🙂'],
  ['ae\u0301b', 2, 'a'],
  ['a👩‍👩‍👧', 3, 'a'],
  ['a🇫🇷', 2, 'a'],
])('truncates %j to %i code points on a grapheme boundary', (text, maxLength, expected) => {
  expect(truncateText(text, maxLength)).toBe(expected);
});
