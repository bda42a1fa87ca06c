import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { alignText } from './align-text';

test.each([
  ['a correction', ['The qulck', 'brovvn fox'], 'The quick brown fox', ['The quick', 'brown fox']],
  ['a deleted line', ['one', 'secret line', 'three'], 'one\nthree', ['one', '', 'three']],
  ['a word appended to a line', ['one', 'two'], 'one more\ntwo', ['one more', 'two']],
  ['a word that starts a line', ['one', 'two'], 'First one\nthen two', ['First one', 'then two']],
  ['a hyphenated word', ['an inter-', 'national fair'], 'an international fair', ['an international', 'fair']],
  ['Chinese', ['人人生而', '自曲平等'], '人人生而自由平等', ['人人生而', '自由平等']],
  ['cleared text', ['one', 'two'], '', ['', '']],
])('aligns %s', (_name, segments, text, expected) => {
  expect(alignText(text, segments)).toEqual(expected);
});

test('spreads a complete rewrite evenly', () => {
  const aligned = alignText('new '.repeat(1000), Array(50).fill('old '.repeat(10)));
  expect(aligned).toEqual(Array(50).fill('new '.repeat(20).trim()));
});

test('keeps every character of the edited text once and in order', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom('a', 'b', ' ', '\n', '人', '🙂'), maxLength: 30 });
  fc.assert(
    fc.property(textArbitrary, fc.array(textArbitrary, { minLength: 1 }), (text, segments) => {
      expect(alignText(text, segments).join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
    }),
    { seed: 1 },
  );
});
