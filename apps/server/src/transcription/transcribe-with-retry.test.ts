import { expect, test, vi } from 'vitest';
import { createFakeLanguageDetector } from '../../../../dev/server/testing/create-test-server.ts';
import { transcribeWithRetry } from './transcribe-with-retry.ts';

const TRUNCATED_TRANSCRIPT = { text: 'Где на', stopReason: 'truncation' };
const FIVE_WORDS = 'Де тут є залізничний вокзал?';

/** The detector disagrees with the requested language whenever it is called. */
function runAttempts(results, languageDetector = createFakeLanguageDetector('uk')) {
  const attempts = results.map((result) =>
    vi.fn(async () => {
      if (result instanceof Error) throw result;
      return typeof result === 'string' ? { text: result } : result;
    }),
  );
  return { attempts, text: transcribeWithRetry(attempts, { language: 'ru', languageDetector }) };
}

test.each(['Где здесь находится вокзал?', 'Нет, нет, нет!', '1 000 000 рублей', 'Пароль от Wi-Fi'])(
  'accepts %j without a retry',
  async (firstText) => {
    const { attempts, text } = runAttempts([firstText, 'Повтор']);
    expect(await text).toBe(firstText);
    expect(attempts[1]).not.toHaveBeenCalled();
  },
);

test.each([
  ['empty', ' ... '],
  ['a doubled sentence', 'Где вокзал? Где вокзал.'],
  ['a loop', 'Где да да да да да да'],
  ['in the wrong script', 'Gde vokzal?'],
  ['in the wrong language', FIVE_WORDS],
  ['truncated', TRUNCATED_TRANSCRIPT],
  ['stopped for repetition', { text: 'Где', stopReason: 'repetition' }],
  ['an error', new Error('Out of memory')],
])('retries when the first result is %s', async (_name, firstResult) => {
  expect(await runAttempts([firstResult, 'Где вокзал?']).text).toBe('Где вокзал?');
});

test.each([
  [[FIVE_WORDS], FIVE_WORDS],
  [[FIVE_WORDS, ''], FIVE_WORDS],
  [[FIVE_WORDS, 'Gde vokzal?'], FIVE_WORDS],
  [[FIVE_WORDS, new Error('Out of memory')], FIVE_WORDS],
  [['Помогите! Помогите.', 'Помогите! Помогите!'], 'Помогите! Помогите!'],
  [['OK', TRUNCATED_TRANSCRIPT], 'OK'],
  [['', '...'], ''],
  [['', TRUNCATED_TRANSCRIPT], ''],
])('selects the least defective of %j', async (results, expectedText) => {
  expect(await runAttempts(results).text).toBe(expectedText);
});

test('fails instead of returning a truncated transcript or hiding an error as silence', async () => {
  await expect(runAttempts([TRUNCATED_TRANSCRIPT, TRUNCATED_TRANSCRIPT]).text).rejects.toThrow('output limit');
  await expect(runAttempts([new Error('Out of memory'), '']).text).rejects.toThrow('Out of memory');
});

test.each([
  ['fails', () => Promise.reject(new Error('Queue is full'))],
  ['is uncertain', async () => ({ language: 'uk', confidence: 0.2 })],
])('keeps the first transcript when the detector %s', async (_name, detectLanguage) => {
  expect(await runAttempts([FIVE_WORDS, 'Повтор'], { detectLanguage }).text).toBe(FIVE_WORDS);
});
