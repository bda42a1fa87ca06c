import { LANGUAGES } from '@translator-scanner/contracts';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { findMissingNumbers } from './find-missing-numbers.ts';

const listMissingNumbers = async (source, sourceText, target, translation) =>
  (await findMissingNumbers(sourceText, translation, { source, target })).map(({ text }) => text);

test.each([
  ['de', 'Der Preis beträgt 417,35 €.', 'en', 'The price is €417.35.'],
  ['en', '2 tickets at 3 pm', 'fr', 'Deux billets à 15 h'],
  ['en', '2 tickets at 3 pm', 'es', 'Dos entradas a las tres de la tarde'],
  ['en', '2 tickets at 3 pm', 'ru', 'Два билета на 15:00'],
  ['en', '2 tickets at 3 pm', 'zh-Hans', '下午三点的两张票'],
  ['en', 'Take 2 tablets', 'ru', 'Примите две таблетки'],
  ['en', '2 nights from March 5', 'ja', '3月5日から2泊'],
  ['ja', '3月5日', 'en', 'March 5'],
  ['en', 'The 1st floor', 'fr', 'Le premier étage'],
  ['en', '10,000 yen', 'ja', '1万円'],
  ['en', '35,000 won', 'ko', '3만 5천 원'],
  ['en', '10,000 yen', 'fr', '10\u202f000 yens'],
  ['en', '10,000 yen', 'es', '10 mil yenes'],
  ['en', '2.5 million people', 'zh-Hans', '250万人'],
  ['en', '1.2 billion', 'es', '1200 millones'],
  ['en', '£2.8bn', 'zh-Hans', '28亿英镑'],
  ['en', '5.30pm', 'ja', '午後5時半'],
  ['en', '£5m', 'fr', '5 millions de livres'],
  ['en', '500,000', 'hi', '५,००,०००'],
  ['en', '500,000', 'hi', '5 लाख'],
  ['ar', '٢٫٥ ملغ', 'en', '2.5 mg'],
  ['en', 'At 3:30 p.m.', 'de', 'Um 15.30 Uhr'],
  ['fr', 'À 18h45', 'en', 'At 6:45 PM'],
  ['de', 'Am 31.12.2024', 'en', 'On December 31, 2024'],
  ['en', 'It costs $4.00', 'fr', 'Cela coûte 4 $'],
  ['en', 'See https://example.com/12', 'fr', 'Voir'],
])('accepts %s %j as %s %j', async (...testCase) => {
  expect(await listMissingNumbers(...testCase)).toEqual([]);
});

test.each([
  ['de', 'Der Preis beträgt 417,35 €.', 'en', 'The price is €417.53.', ['417,35 €']],
  ['de', 'Es kostet 5 €.', 'en', 'It costs $5.', ['5 €']],
  ['en', 'Take 2.5 mg', 'fr', 'Prenez 25 mg', ['2.5']],
  ['en', 'Take .5 mg', 'fr', 'Prenez 5 mg', ['.5']],
  ['en', 'Take 1.500 mg', 'fr', 'Prenez 1500 mg', ['1.500']],
  ['en', 'Take 2 tablets', 'fr', 'Prenez des comprimés', ['2']],
  ['en', 'Take 2 tablets', 'fr', 'Prenez trois comprimés', ['2']],
  ['en', 'Take 3 tablets', 'fr', 'Prenez 15 comprimés', ['3']],
  ['en', 'Every 8 hours', 'fr', 'Toutes les 20 heures', ['8']],
  ['en', 'Take 2 tablets 2 times', 'fr', 'Prenez 2 comprimés 3 fois', ['2']],
  ['en', 'Take 1 tablet with a meal', 'fr', 'Prenez 7 comprimés avec un repas', ['1']],
  ['fr', 'Prenez 1 comprimé lundi', 'en', 'Take tablets on Monday', ['1']],
  ['fr', '6 comprimés', 'en', 'Sixty tablets', ['6']],
  ['en', 'At 3 am', 'fr', 'À 15 h', ['3']],
  ['en', '5 million', 'fr', '5 milliards', ['5']],
  ['en', '10,000 yen', 'ja', '10万円', ['10,000']],
  ['ar', 'الغرفة ٢١', 'en', 'Room 12', ['٢١']],
  ['en', 'ID 12345678901234567891', 'fr', 'ID 12345678901234567892', ['12345678901234567891']],
])('rejects %s %j as %s %j', async (source, sourceText, target, translation, expected) => {
  expect(await listMissingNumbers(source, sourceText, target, translation)).toEqual(expected);
});

test('equates an amount, and only that amount, across the number formats of all languages', async () => {
  const language = fc.constantFrom(...LANGUAGES.map(({ code }) => code));
  await fc.assert(
    fc.asyncProperty(language, language, fc.integer({ min: 0, max: 1e9 }), async (source, target, cents) => {
      const formatAmount = (value, locale) => (value / 100).toLocaleString([locale, 'en']);
      const sourceText = formatAmount(cents, source);
      expect(await listMissingNumbers(source, sourceText, target, formatAmount(cents, target))).toEqual([]);
      expect(await listMissingNumbers(source, sourceText, target, formatAmount(cents + 1, target))).toEqual([
        sourceText,
      ]);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('reports a dropped integer in every target language', async () => {
  const numbers = ['0', '1', '7', '12', '21', '100', '2024', '999999', '1000000000'];
  for (const { code } of LANGUAGES)
    expect(await listMissingNumbers('en', numbers.join(' / '), code, '-')).toEqual(numbers);
});
