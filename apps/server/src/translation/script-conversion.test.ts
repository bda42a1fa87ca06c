import { LANGUAGES } from '@translator-scanner/contracts';
import { expect, test } from 'vitest';
import { convertToLanguageScript, isInLanguageScript } from './script-conversion.ts';

test.each([
  ['zh-Hant', '洗手间在这里', '洗手間在這裡'],
  ['zh-Hant', '哈里在台灣', '哈里在台灣'],
  ['zh-Hans', '洗手間在這裡', '洗手间在这里'],
  ['yue', '佢哋喺边度', '佢哋喺邊度'],
  ['ja', '国際線', '国際線'],
  ['sr', 'Ljubav, džep i NJIVA. Добро!', 'Љубав, џеп и ЊИВА. Добро!'],
  ['sr', 'Vidi https://primer.rs, Wi-Fi i izlaz B12', 'Види https://primer.rs, Wi-Fi и излаз B12'],
])('converts %s text %j to %j', (language, text, expected) => {
  expect(convertToLanguageScript(text, language)).toBe(expected);
});

test.each([
  ['ja', 'The museum is closed.', false],
  ['ja', 'Wi-Fiはありますか', true],
  ['en', 'Музей закрыт', false],
  ['ko', '博物馆今天关门', false],
  ['ru', '12:30', true],
])('checks the script of %s text %j', (language, text, expected) => {
  expect(isInLanguageScript(text, language)).toBe(expected);
});

test('keeps a Latin name from the source inside Cyrillic Serbian', () => {
  expect(convertToLanguageScript('Продавница Boots je отворена', 'sr', 'The Boots shop is open')).toBe(
    'Продавница Boots је отворена',
  );
});

test('accepts the native name of every language', () => {
  expect(LANGUAGES.filter(({ code, nativeName }) => !isInLanguageScript(nativeName, code))).toEqual([]);
});
