import { once } from 'node:events';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createScriptedTranslationServer } from '../../../../dev/server/translation/scripted-translation-server.ts';
import { ApiError } from '../api-error.ts';

const SINGLE_SENTENCE = { segmentation: { maxSegmentLength: 200, isSingleSentence: true, normalizesUpperCase: true } };
const wrapText = ({ text }) => `«${text}»`;
const createDistinctLines = (lineCount) =>
  Array.from({ length: lineCount }, (_, index) => String.fromCodePoint(0x4e00 + index)).join('\n');

test.each([
  [{}, '«It rains. We wait! Is it far?»'],
  [SINGLE_SENTENCE, '«It rains.» «We wait!» «Is it far?»'],
])('segments three sentences for engine %j', async (engine, expected) => {
  const { translateText } = await createScriptedTranslationServer(wrapText, engine);
  expect(await translateText('It rains. We wait! Is it far?')).toMatchObject({ translation: expected });
});

test.each([
  ['en', '# Title\r\n\r\n\r\nBody  \n---\nEnd', '# «Title»\r\n\r\n\r\n«Body»  \n---\n«End»'],
  ['en', '- milk\n  * eggs\n•tea\n- [x] rice', '- «milk»\n  * «eggs»\n•«tea»\n- [x] «rice»'],
  ['en', '1. Wash\n2) Dry\n(a) Fold', '1. «Wash»\n2) «Dry»\n(a) «Fold»'],
  ['en', 'Soup\t4.50\n-5 degrees', '«Soup»\t4.50\n«-5 degrees»'],
  ['en', '👩‍👩‍👧 Family day 🇫🇷🙂', '👩‍👩‍👧 «Family day» 🇫🇷🙂'],
  ['de', '3. Oktober', '«3. Oktober»'],
  ['de', '1. Waschen\n2. Trocknen', '1. «Waschen»\n2. «Trocknen»'],
])('keeps the line structure of %s text %j', async (source, text, expected) => {
  const { translateText } = await createScriptedTranslationServer(wrapText);
  expect(await translateText(text, { source })).toMatchObject({ translation: expected });
});

test.each([
  [SINGLE_SENTENCE, 'SOPA DE LEGUMES', 'Sopa de legumes'],
  [SINGLE_SENTENCE, 'GATE B12 AT WWW.EXAMPLE.COM/A', 'Gate B12 at WWW.EXAMPLE.COM/A'],
  [SINGLE_SENTENCE, 'The US embassy', 'The US embassy'],
  [SINGLE_SENTENCE, 'USA', 'USA'],
  [{}, 'SOPA DE LEGUMES', 'SOPA DE LEGUMES'],
])('passes engine %j the text %j as %j', async (engine, text, expected) => {
  const { translateText, segmentRequests } = await createScriptedTranslationServer((request) => request.text, engine);
  await translateText(text);
  expect(segmentRequests.map((request) => request.text)).toEqual([expected]);
});

test.each([
  ['English', 'the old train leaves from platform nine and then '],
  ['Thai', 'วันนี้อากาศดีมากเราจะไปเที่ยวทะเลกัน'],
])('translates all of 5,000 characters of %s with no punctuation', async (_, phrase) => {
  const text = ''.padEnd(5000, phrase);
  const { translateText, segmentRequests } = await createScriptedTranslationServer(wrapText);
  const { translation } = await translateText(text);
  expect(translation).toMatch(/^(«[^«»]+» ?)+$/);
  expect(translation.replace(/[«» ]/g, '')).toBe(text.replaceAll(' ', ''));
  expect(Math.max(...segmentRequests.map((request) => request.text.length))).toBeLessThanOrEqual(200);
});

test('an identity engine loses no character or line, and causes no retry', async () => {
  const { translateText, segmentRequests } = await createScriptedTranslationServer(({ text }) => text);
  const unit = fc.constantFrom(
    ...[...' \n\t.,?:-()[]$&é🙂1'],
    'word',
    'No',
    '2.5',
    '. ',
    ' www.a.org/b ',
    ' a@b.co ',
    '{text}',
  );
  await fc.assert(
    fc.asyncProperty(fc.string({ unit, maxLength: 150, size: 'max' }), async (text) => {
      const { translation } = await translateText(`A${text}.`);
      expect(translation?.replaceAll(' ', '')).toBe(`A${text}.`.replaceAll(' ', ''));
      expect(segmentRequests.splice(0).filter(({ isRetry }) => isRetry)).toEqual([]);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a request of 2,500 lines occupies 8 queue entries and does not block a short request', async () => {
  const { promise, resolve } = Promise.withResolvers();
  const { translateText, segmentRequests } = await createScriptedTranslationServer(({ requestLength }) =>
    requestLength > 200 ? promise : 'Bonjour',
  );
  const longReply = translateText(createDistinctLines(2500));
  await expect.poll(() => segmentRequests.length, { timeout: 30_000 }).toBeGreaterThan(0);
  expect(await translateText('Good morning')).toMatchObject({ translation: 'Bonjour' });
  expect(segmentRequests).toHaveLength(9);
  resolve('mot');
  expect((await longReply).translation).toBe(Array(2500).fill('mot').join('\n'));
});

test('translates a repeated line once', async () => {
  const { translateText, segmentRequests } = await createScriptedTranslationServer(() => 'Oui');
  expect(await translateText('Yes\n- Yes\nYes')).toMatchObject({ translation: 'Oui\n- Oui\nOui' });
  expect(segmentRequests).toHaveLength(1);
});

test('a failed segment aborts the running segments and skips the queued ones', async () => {
  const signals = [];
  const { translateText } = await createScriptedTranslationServer(async (_, signal) => {
    if (signals.push(signal) === 8) throw new ApiError('untranslatable_text', 'Refused');
    await once(signal, 'abort');
    throw new DOMException('Aborted', 'AbortError');
  });
  expect(await translateText(createDistinctLines(50))).toMatchObject({ status: 422 });
  expect(signals.map(({ aborted }) => aborted)).toEqual(Array(8).fill(true));
});
