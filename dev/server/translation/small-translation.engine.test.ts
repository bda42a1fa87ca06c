import { afterAll, beforeAll, expect, test } from 'vitest';
import { postJson } from '../testing/api-requests.ts';
import { startServerProcess } from '../testing/server-process.ts';
import { ENGLISH_TO_FRENCH_CASES } from './english-to-french-cases.ts';

let server;
beforeAll(async () => {
  server = await startServerProcess({
    entryPath: 'dev/server/main.ts',
    entryArguments: ['--small-models'],
    requiredEngines: ['translation'],
  });
});
afterAll(() => server.stop());

const translateText = async (text, target = 'fr') =>
  (await postJson(`${server.url}/api/translate`, { text, source: 'auto', target })).json();

test.each(ENGLISH_TO_FRENCH_CASES)('translates %j to French', async (text, expected) => {
  expect(await translateText(text)).toEqual({ detected: 'en', translation: expect.stringMatching(expected) });
});

test.each([
  ['two apples', 'de', 'zwei Äpfel'],
  ['The house is big.', 'ro', 'Casa este mare.'],
  ['The 東京 station is big', 'fr', 'La station 東京 est grande'],
])('translates %j to %s', async (text, target, translation) => {
  expect(await translateText(text, target)).toEqual({ detected: 'en', translation });
});

test.each(['OK', 'Salt', 'Taxi', 'Chicken soup'])('takes the ambiguous text %j for English', async (text) => {
  expect(await translateText(text)).toMatchObject({ detected: 'en' });
});

test.each([
  ['Guten Morgen', 'fr'],
  ['Danke', 'fr'],
  ['Good morning', 'ja'],
])('refuses %j to %s', async (text, target) => {
  expect(await translateText(text, target)).toMatchObject({ error: { code: 'unsupported_language' } });
});

test("writes neither the prompt nor its tokens to the server's output", async () => {
  await translateText('My secret word is pineapple.');
  await server.stop();
  // 13959 is the id of the prompt's first token.
  expect(server.getOutput()).not.toMatch(/pineapple|\b13959\b|loadPrompt/);
});
