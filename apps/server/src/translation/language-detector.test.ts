import { afterAll, expect, test } from 'vitest';
import { createLanguageDetector } from './language-detector.ts';

const detector = createLanguageDetector();
afterAll(() => detector.close());

test.each([
  ['Good morning', 'en'],
  ['hello friend', 'en'],
  ['Hello', 'en'],
  ['Hola', 'es'],
  ['WO IST DER BAHNHOF?', 'de'],
  ['お手洗いはこちら', 'ja'],
  ['洗手间在这里', 'zh-Hans'],
  ['洗手間在這裡', 'zh-Hant'],
  ['洗手間喺邊度', 'yue'],
  ['iPhone 15 Pro 多少钱', 'zh-Hans'],
  ['ᠮᠣᠩᠭᠣᠯ', 'mn-Mong'],
  ['Merci beaucoup https://example.com/the-long-english-path-of-this-page', 'fr'],
  [`${'12 345 '.repeat(200)}\nOù est la gare ?`, 'fr'],
  ['Where is\u0000 the station\ud800?', 'en'],
  ['12345', 'und'],
  ['🙂 https://example.com', 'und'],
  ['ދިވެހި', 'und'],
])('detects %j as %s', async (text, expected) => {
  expect((await detector.detectLanguage(text)).language).toBe(expected);
});

test('applies preferredLanguages only to ambiguous text', async () => {
  expect(await detector.detectLanguage('Hotel', ['de'])).toMatchObject({ language: 'de' });
  expect(await detector.detectLanguage('出口', ['ja'])).toMatchObject({ language: 'ja' });
  expect(await detector.detectLanguage('出口', ['zh-Hant'])).toMatchObject({ language: 'zh-Hant' });
  const detection = await detector.detectLanguage('Where is the nearest hotel?', ['de']);
  expect(detection.language).toBe('en');
  expect(detection.confidence).toBeGreaterThan(0.9);
});
