import { onlineManager } from '@tanstack/react-query';
import { afterEach, expect, test, vi } from 'vitest';
import { createHttpClient } from './http-client';
import { createHttpTranslationService } from './translation-service';

const service = createHttpTranslationService(
  createHttpClient(async () => ({ serverUrl: 'https://server.test', accessToken: 'secret' })),
);
const translateGreeting = (options?) => service.translate('Good morning', 'auto', 'fr', options);
const createErrorResponse = (status, code) => Response.json({ error: { code, message: '' } }, { status });
const createHtmlResponse = (status) => new Response('<html>', { status, headers: { 'content-type': 'text/html' } });
const waitForAbort = (_url, { signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason)));

afterEach(() => {
  vi.unstubAllGlobals();
  vi.useRealTimers();
  onlineManager.setOnline(true);
});

test('posts JSON with the access token and returns the validated reply', async () => {
  vi.stubGlobal(
    'fetch',
    vi.fn(async () => Response.json({ detected: 'en', translation: 'Bonjour' })),
  );
  expect(await translateGreeting()).toEqual({ detected: 'en', translation: 'Bonjour' });
  expect(fetch.mock.calls[0]).toMatchObject([
    'https://server.test/api/translate',
    {
      method: 'POST',
      headers: { authorization: 'Bearer secret' },
      body: '{"text":"Good morning","source":"auto","target":"fr"}',
    },
  ]);
});

test.each([
  ['busy', createErrorResponse(429, 'rate_limited')],
  ['busy', createErrorResponse(500, 'internal_error')],
  ['busy', createHtmlResponse(502)],
  ['modelLoading', createErrorResponse(503, 'model_loading')],
  ['unauthorized', createErrorResponse(401, 'unauthorized')],
  ['unsupportedLanguage', createErrorResponse(422, 'unsupported_language')],
  ['refused', createErrorResponse(422, 'untranslatable_text')],
  ['refused', new Response('{"detected":')],
  ['refused', Response.json({ translation: 1 })],
  ['unreachable', createHtmlResponse(200)],
  ['unreachable', createHtmlResponse(511)],
])('classifies reply %# as %s', async (kind, response) => {
  vi.stubGlobal('fetch', async () => response);
  await expect(translateGreeting()).rejects.toMatchObject({ kind });
});

test('distinguishes an unreachable server from a device without network', async () => {
  vi.stubGlobal('fetch', vi.fn().mockRejectedValue(new TypeError('Failed to fetch')));
  await expect(translateGreeting()).rejects.toMatchObject({ kind: 'unreachable' });
  onlineManager.setOnline(false);
  await expect(translateGreeting()).rejects.toMatchObject({ kind: 'offline' });
  expect(fetch).toHaveBeenCalledOnce();
});

test('times out after 20 s, and reports an abort as cancelled', async () => {
  vi.useFakeTimers();
  vi.stubGlobal('fetch', waitForAbort);
  const abortController = new AbortController();
  const errorKinds = [];
  for (const signal of [undefined, abortController.signal])
    translateGreeting({ signal }).catch(({ kind }) => errorKinds.push(kind));
  await vi.advanceTimersByTimeAsync(19_999);
  expect(errorKinds).toEqual([]);
  abortController.abort();
  await vi.advanceTimersByTimeAsync(1);
  expect(errorKinds).toEqual(['cancelled', 'timeout']);
});

test('accepts a reply that is delivered after the app was suspended past the timeout', async () => {
  vi.useFakeTimers();
  const reply = Promise.withResolvers();
  vi.stubGlobal('fetch', (url, request) => Promise.race([reply.promise, waitForAbort(url, request)]));
  const result = translateGreeting().catch((error) => error);
  await vi.advanceTimersByTimeAsync(19_999);
  vi.setSystemTime(Date.now() + 60_000);
  await vi.advanceTimersByTimeAsync(1);
  reply.resolve(Response.json({ detected: 'en', translation: 'Bonjour' }));
  expect(await result).toEqual({ detected: 'en', translation: 'Bonjour' });
});
