import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { SpeechModelCache } from './speech-model-cache.ts';

const MODEL = { name: 'Test model', languages: ['en'] };
const MINUTE_MS = 60_000;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createCache(knownAnswerText) {
  const session = { transcribeChunk: vi.fn(async () => ({ text: knownAnswerText })), dispose: vi.fn() };
  const openSession = vi.fn(async () => session);
  const cache = new SpeechModelCache(openSession);
  return {
    session,
    openSession,
    runOperation: (operation = async () => 'result') => cache.runWithSession(MODEL, operation),
  };
}

test('unloads a model only after its idle timeout, and reloads it without a second check', async () => {
  const { session, openSession, runOperation } = createCache('A Museum opens.');
  expect(await runOperation()).toBe('result');
  vi.advanceTimersByTime(9 * MINUTE_MS);
  await runOperation(async () => void vi.advanceTimersByTime(20 * MINUTE_MS));
  vi.advanceTimersByTime(9 * MINUTE_MS);
  expect(session.dispose).not.toHaveBeenCalled();

  vi.advanceTimersByTime(MINUTE_MS);
  expect(session.dispose).toHaveBeenCalledOnce();
  await runOperation();
  expect(openSession).toHaveBeenCalledTimes(2);
  expect(session.transcribeChunk).toHaveBeenCalledOnce();
});

test('never uses or reloads a model that failed its known-answer check', async () => {
  const { session, openSession, runOperation } = createCache('Thank you.');
  const expectedError = { code: 'engine_unavailable', message: expect.stringMatching(/Test model.*"museum"/) };
  await expect(runOperation()).rejects.toMatchObject(expectedError);
  await expect(runOperation()).rejects.toMatchObject(expectedError);
  expect(openSession).toHaveBeenCalledOnce();
  expect(session.dispose).toHaveBeenCalledOnce();
});

test('loads again after a load error', async () => {
  const { openSession, runOperation } = createCache('museum');
  openSession.mockRejectedValueOnce(new Error('Out of memory'));
  await expect(runOperation()).rejects.toThrow('Test model failed to load: Out of memory');
  expect(await runOperation()).toBe('result');
});
