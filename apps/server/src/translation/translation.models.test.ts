import { LANGUAGES } from '@translator-scanner/contracts';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTestServer } from '../../../../dev/server/testing/create-test-server.ts';
import { ENGLISH_TO_FRENCH_CASES } from '../../../../dev/server/translation/english-to-french-cases.ts';
import { injectTranslation } from '../../../../dev/server/translation/inject-translation.ts';
import { createLanguageDetector } from './language-detector.ts';
import { loadTranslationEngine } from './load-translation-engine.ts';
import { isInLanguageScript } from './script-conversion.ts';

let server;
beforeAll(async () => {
  server = await createTestServer({
    loaders: { translation: loadTranslationEngine },
    languageDetector: createLanguageDetector(),
  });
  expect((await server.inject('/health/live')).json().engines.translation.error).toBeUndefined();
});
afterAll(() => server.close());

test.each([
  ...ENGLISH_TO_FRENCH_CASES.map(([text, expected]) => [text, 'auto', 'fr', expected]),
  ['お手洗いはこちら', 'auto', 'en', /restroom|toilet|bathroom/i],
  ['洗手间在这里', 'auto', 'en', /restroom|toilet|bathroom/i],
  ['SOPA DE LEGUMES', 'pt', 'en', /^vegetable soup\.?$/i],
  ['Der Preis beträgt 417,35 €.', 'de', 'en', /€ ?417[.,]35|417[.,]35 ?(€|euro)/i],
  ['10,000 yen', 'en', 'ja', /^(10,?000|[1一]万) ?円$/],
  ['Gift', 'de', 'en', /^(poison|toxin|venom)\.?$/i],
  ['The library is closed.', 'en', 'zh-Hant', /圖書館/],
  ['The library is closed.', 'en', 'sr', /^[\p{sc=Cyrl} ]+\.$/u],
])('translates %j from %s to %s', async (text, source, target, expected) => {
  expect((await injectTranslation(server, { text, source, target })).json()).toEqual({
    detected: expect.any(String),
    translation: expect.stringMatching(expected),
  });
});

test.each([
  [
    'en',
    'fr',
    'we walked along the river and looked at the old houses while the children played in the park near the market ',
    ' and then we saw an elephant',
    /éléphant/,
  ],
  [
    'th',
    'en',
    'วันนี้อากาศดีมากเราเดินเล่นริมแม่น้ำและแวะซื้อผลไม้ที่ตลาดใกล้บ้านก่อนจะไปเยี่ยมคุณยายที่โรงพยาบาล',
    'แล้วเราก็เห็นช้าง',
    /elephant/,
  ],
])(
  'translates 5,000 characters of %s with no punctuation to the end',
  async (source, target, phrase, ending, expected) => {
    const text = ending.padStart(5000, phrase);
    const { translation } = (await injectTranslation(server, { text, source, target })).json();
    expect(translation.length).toBeGreaterThan(2500);
    expect(translation.slice(-200)).toMatch(expected);
  },
);

test.each(LANGUAGES.map(({ code }) => code))('translates into the script of %s', async (target) => {
  const response = await injectTranslation(server, { text: 'The museum is closed today.', target });
  expect(response.statusCode).toBe(200);
  expect(isInLanguageScript(response.json().translation, target)).toBe(true);
});
