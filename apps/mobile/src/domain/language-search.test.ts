import { findLanguage } from '@translator-scanner/contracts';
import { expect, test } from 'vitest';
import { searchLanguages } from './language-search';

const searchCodes = (query) => searchLanguages(query, (code) => findLanguage(code).name).map(({ code }) => code);

test('an empty query lists all 102 languages by name', () => {
  expect(searchCodes('')).toHaveLength(102);
  expect(searchCodes('').slice(0, 3)).toEqual(['af', 'sq', 'am']);
});

test.each([
  ['german', 'de'],
  ['Deutsch', 'de'],
  ['es', 'es'],
  ['francais', 'fr'],
  ['日本', 'ja'],
  ['zh-hant', 'zh-Hant'],
])('%j ranks %s first', (query, expected) => {
  expect(searchCodes(query)[0]).toBe(expected);
});
