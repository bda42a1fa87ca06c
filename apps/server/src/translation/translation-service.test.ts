import { expect, test, vi } from 'vitest';
import { createFakeLanguageDetector } from '../../../../dev/server/testing/create-test-server.ts';
import { createScriptedTranslationServer } from '../../../../dev/server/translation/scripted-translation-server.ts';

test.each(['12345', '???', '🙂', 'https://example.com/a', 'anna@example.org'])('returns %j as is', async (text) => {
  const { translateText, segmentRequests } = await createScriptedTranslationServer(() => 'Invented');
  expect(await translateText(text)).toEqual({ status: 200, detected: 'und', translation: text });
  expect(segmentRequests).toEqual([]);
});

test.each([
  { source: 'de' },
  { source: 'en', target: 'ja' },
  { source: 'en', target: 'tlh' },
  { source: 'en', target: 'auto' },
  { source: 'auto' },
])('refuses %j when the engine lacks the language', async (fields) => {
  const { translateText, segmentRequests } = await createScriptedTranslationServer(() => 'Invented', {
    sourceLanguages: new Set(['en']),
    targetLanguages: new Set(['fr']),
    languageDetector: createFakeLanguageDetector('de'),
  });
  expect(await translateText('Guten Morgen', fields)).toMatchObject({
    status: 422,
    error: { code: 'unsupported_language' },
  });
  expect(segmentRequests).toEqual([]);
});

test('counts the length limit in code points', async () => {
  const { translateText } = await createScriptedTranslationServer(({ text }) => text);
  expect(await translateText('🙂'.repeat(5000))).toMatchObject({ status: 200 });
  for (const text of ['a'.repeat(5001), ' \n ']) {
    expect(await translateText(text)).toMatchObject({ status: 400, error: { code: 'invalid_request' } });
  }
});

test('detects on detectionText, and skips detection when detected is given', async () => {
  const languageDetector = createFakeLanguageDetector('de');
  const detectLanguage = vi.spyOn(languageDetector, 'detectLanguage');
  const { translateText } = await createScriptedTranslationServer(() => 'Hôtel', { languageDetector });
  expect(await translateText('Hotel', { detected: 'nl' })).toMatchObject({ detected: 'nl' });
  const fields = { detected: 'und', detectionText: 'Hotel am See', preferredLanguages: ['it'] };
  expect(await translateText('Hotel', fields)).toMatchObject({ detected: 'de' });
  expect(detectLanguage.mock.calls).toEqual([['Hotel am See', ['it']]]);
});

test('translates when the detected language equals the target, but not when the selected one does', async () => {
  const { translateText } = await createScriptedTranslationServer(() => 'Poison');
  expect(await translateText('Gift', { target: 'en' })).toMatchObject({ detected: 'en', translation: 'Poison' });
  expect(await translateText('Gift', { source: 'en', target: 'en' })).toMatchObject({ translation: 'Gift' });
});

test('requires a source hint only when the detector disagrees with the selected source', async () => {
  const { translateText, segmentRequests } = await createScriptedTranslationServer(() => 'Poison');
  for (const source of ['auto', 'en', 'de']) await translateText('Gift', { source });
  expect(segmentRequests.map((request) => request.isSourceHintRequired)).toEqual([false, false, true]);
});
