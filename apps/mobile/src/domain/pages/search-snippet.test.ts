import { expect, test } from 'vitest';
import { createSearchSnippet } from './search-snippet';

test.each([
  ['Große Straße,\nCrème brûlée', 'creme', { prefix: 'Große Straße, ', match: 'Crème', suffix: ' brûlée' }],
  ['Cafe\u0301 noir', 'café', { prefix: '', match: 'Cafe\u0301', suffix: ' noir' }],
  ['🙂 모든 인간은', '인간', { prefix: '🙂 모든 ', match: '인간', suffix: '은' }],
  ['A red wine and a red car', 'red car', { prefix: 'A red wine and a ', match: 'red car', suffix: '' }],
  [
    'The agreement between both parties ends today',
    'lease ends',
    { prefix: '…both parties ', match: 'ends', suffix: ' today' },
  ],
  ['Other text', 'lease', undefined],
])('finds in %j the query %j', (text, query, expected) => {
  expect(createSearchSnippet(text, query)).toEqual(expected);
});
