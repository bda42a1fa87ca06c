import { once } from 'node:events';
import { expect, test, vi } from 'vitest';
import { postTranslation } from '../../../dev/server/testing/api-requests.ts';
import { createScopedServer, listenOnLoopback } from '../../../dev/server/testing/server-fixtures.ts';
import { createFakeTranslationEngine } from '../../../dev/server/translation/fake-translation-engine.ts';

/** Starts a server whose translation engine works until it is aborted. */
async function startBlockedServer(environment) {
  const engineSignal = Promise.withResolvers();
  const engine = createFakeTranslationEngine({
    async translateSegment(_request, signal) {
      engineSignal.resolve(signal);
      await once(signal, 'abort');
      signal.throwIfAborted();
    },
  });
  const server = await createScopedServer({ loaders: { translation: async () => engine }, environment });
  return { url: await listenOnLoopback(server), engineSignal: engineSignal.promise };
}

test('a request that exceeds HANDLER_TIMEOUT_MS gets 503 and its work is cancelled', async () => {
  const { url, engineSignal } = await startBlockedServer({ HANDLER_TIMEOUT_MS: '50' });
  const response = await postTranslation(url, 'Good morning');
  expect([response.status, await response.json()]).toEqual([
    503,
    { error: { code: 'server_busy', message: 'The request exceeded 50 ms' } },
  ]);
  expect((await engineSignal).aborted).toBe(true);
});

test('a disconnected client cancels its work', async () => {
  const { url, engineSignal } = await startBlockedServer();
  const abortController = new AbortController();
  const response = postTranslation(url, 'Good morning', { signal: abortController.signal });
  const signal = await engineSignal;
  expect(signal.aborted).toBe(false);
  abortController.abort();
  await expect(response).rejects.toThrow();
  await vi.waitFor(() => expect(signal.aborted).toBe(true), 30_000);
});

test('serves the OpenAPI document and its viewer', async () => {
  const server = await createScopedServer();
  const operation = (await server.inject('/docs/json')).json().paths['/api/translate'].post;
  expect(operation.requestBody.content['application/json'].schema.required).toEqual(['text', 'source', 'target']);
  expect(Object.keys(operation.responses)).toEqual(['200', '4XX', '5XX']);
  expect((await server.inject('/docs')).body).toContain('swagger-ui');
});

test('reports Prometheus metrics by route pattern', async () => {
  const server = await createScopedServer({ loaders: { ocr: () => Promise.reject(new Error('Failed')) } });
  await server.inject('/api/transcripts/confidential-1');
  await server.inject('/api/transcripts/confidential-2');
  await server.inject('/confidential');
  const { body, headers } = await server.inject('/metrics');
  expect(headers['content-type']).toContain('text/plain; version=0.0.4');
  expect(body.split('\n')).toEqual(
    expect.arrayContaining([
      'http_request_duration_seconds_count{method="GET",route="/api/transcripts/:id",status_code="404"} 2',
      'engine_ready{engine="translation"} 1',
      'engine_ready{engine="ocr"} 0',
      expect.stringMatching(/^process_resident_memory_bytes \d+$/),
    ]),
  );
  expect(body).not.toContain('confidential');
});

test.each([
  [400, 'invalid_request', 'application/json', '{"text":'],
  [413, 'payload_too_large', 'application/json', JSON.stringify({ text: 'a'.repeat(200_000) })],
  [415, 'unsupported_media_type', 'text/plain', 'Good morning'],
])('replies %i %s in the error format', async (statusCode, code, contentType, payload) => {
  const server = await createScopedServer();
  const response = await server.inject({
    method: 'POST',
    url: '/api/translate',
    headers: { 'content-type': contentType },
    payload,
  });
  expect([response.statusCode, response.json()]).toEqual([
    statusCode,
    { error: { code, message: expect.any(String) } },
  ]);
});
