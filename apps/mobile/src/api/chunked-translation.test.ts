import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { ChunkedTranslation } from './chunked-translation';
import { ServiceError } from './service-error';

const LONG_TEXT = Array.from(
  { length: 130 },
  (_, index) => `This is sentence ${index} of the long text.${index % 7 === 6 ? '\n\n' : ' '}`,
)
  .join('')
  .trim();

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** The service upper-cases its input. `onRequest` can advance the clock or throw. */
function createFixture(text, onRequest = (_text, _requestIndex) => {}) {
  const requests = [];
  const service = {
    async translate(chunk, _source, _target, options) {
      onRequest(chunk, requests.push({ text: chunk, ...options }) - 1);
      return { detected: 'en', translation: chunk.toUpperCase() };
    },
  };
  return { requests, translation: new ChunkedTranslation(service, { text, source: 'auto', target: 'fr' }) };
}

function simulateDuration(durationMs) {
  vi.advanceTimersByTime(Math.min(durationMs, 20_000));
  if (durationMs > 20_000) throw new ServiceError('timeout');
}

test('sends a short text in one request', async () => {
  const { requests, translation } = createFixture('Hello. How are you?');
  expect(await translation.translateRemainingText()).toEqual({
    translation: 'HELLO. HOW ARE YOU?',
    detected: 'en',
    warnings: [],
    completedFraction: 1,
  });
  expect(requests).toHaveLength(1);
});

test.each([0.1, 20, 90])('keeps every request inside the timeout at %d ms per character', async (msPerCharacter) => {
  const { requests, translation } = createFixture(LONG_TEXT, (text) => simulateDuration(text.length * msPerCharacter));
  const onProgress = vi.fn();
  expect((await translation.translateRemainingText(undefined, onProgress)).translation).toBe(LONG_TEXT.toUpperCase());
  expect(requests[0]).toMatchObject({
    text: 'This is sentence 0 of the long text.',
    detectionText: LONG_TEXT.slice(0, 500),
  });
  expect(requests.slice(1).every(({ detected }) => detected === 'en')).toBe(true);
  expect(onProgress).toHaveBeenCalledTimes(requests.length);
});

test('completes when the server slows down', async () => {
  const { translation } = createFixture(LONG_TEXT, (text, index) =>
    simulateDuration(text.length * (index < 3 ? 1 : 60)),
  );
  expect((await translation.translateRemainingText()).translation).toBe(LONG_TEXT.toUpperCase());
});

test('resumes at the failed chunk', async () => {
  const { requests, translation } = createFixture(LONG_TEXT, (_text, index) => {
    if (index === 2) throw new ServiceError('busy');
  });
  await expect(translation.translateRemainingText()).rejects.toMatchObject({ kind: 'busy' });
  expect((await translation.translateRemainingText()).translation).toBe(LONG_TEXT.toUpperCase());
  expect(requests[3].text).toBe(requests[2].text);
});

test('waits while the model loads', async () => {
  const { translation } = createFixture('Hello', (_text, index) => {
    if (index < 3) throw new ServiceError('modelLoading');
  });
  const result = translation.translateRemainingText();
  await vi.runAllTimersAsync();
  expect((await result).translation).toBe('HELLO');
});

test('keeps only a refused sentence untranslated, and fails when all are refused', async () => {
  const refuseMarkedText = (text) => {
    if (text.includes('Zzz')) throw new ServiceError('refused');
  };
  expect(
    await createFixture('One here. Zzz here. Two here.', refuseMarkedText).translation.translateRemainingText(),
  ).toMatchObject({
    translation: 'ONE HERE. Zzz here. TWO HERE.',
    warnings: ['untranslated_passage'],
  });
  for (const text of ['Zzz', 'Zzz here. Zzz there.']) {
    await expect(createFixture(text, refuseMarkedText).translation.translateRemainingText()).rejects.toMatchObject({
      kind: 'refused',
    });
  }
});
