import { expect, test } from 'vitest';
import { selectDefaultLanguages } from './conversation-sides';

test.each([
  ['en', 'fr', { A: 'en', B: 'fr' }],
  ['en', 'en', { A: 'en', B: 'es' }],
  ['de', 'de', { A: 'de', B: 'en' }],
  [undefined, 'und', { A: 'en', B: 'es' }],
])('device language %s and target %s select %o', (deviceLanguage, targetLanguage, expected) => {
  expect(selectDefaultLanguages(deviceLanguage, targetLanguage)).toEqual(expected);
});
