import { LANGUAGES } from '@translator-scanner/contracts';
import { expect, test } from 'vitest';
import { createScopedServer } from '../../../../dev/server/testing/server-fixtures.ts';
import { createFakeTranslationEngine } from '../../../../dev/server/translation/fake-translation-engine.ts';

async function getServerState(server) {
  const payload = { text: 'Good morning', source: 'en', target: 'fr' };
  const [live, ready, languages, translation] = await Promise.all(
    ['/health/live', '/health/ready', '/api/languages', { method: 'POST', url: '/api/translate', payload }].map(
      (request) => server.inject(request),
    ),
  );
  expect(live.statusCode).toBe(200);
  expect(ready.json()).toEqual(live.json());
  return {
    status: live.json().engines.translation,
    readyStatusCode: ready.statusCode,
    targetCount: languages.json().filter(({ supportsTarget }) => supportsTarget).length,
    errorCode: translation.json().error?.code,
  };
}

test('reports an engine that downloads, loads and becomes ready', async () => {
  const engine = Promise.withResolvers();
  let updateStatus;
  const loadEngine = (context) => {
    updateStatus = context.updateStatus;
    return engine.promise;
  };
  const server = await createScopedServer({ loaders: { translation: loadEngine }, shouldWaitForEngines: false });
  const unreadyState = { readyStatusCode: 503, targetCount: LANGUAGES.length, errorCode: 'model_loading' };

  const status = { state: 'downloading', model: 'owner/model', downloadedBytes: 1, totalBytes: 4 };
  updateStatus(status);
  expect(await getServerState(server)).toEqual({ ...unreadyState, status });
  updateStatus({ state: 'loading' });
  expect(await getServerState(server)).toMatchObject({ ...unreadyState, status: { state: 'loading' } });
  engine.resolve(createFakeTranslationEngine({ targetLanguages: new Set(['fr']) }));
  expect(await getServerState(server)).toMatchObject({
    status: { state: 'ready' },
    readyStatusCode: 200,
    targetCount: 1,
    errorCode: undefined,
  });
});

test('reports a failed engine without its local path, and the other engines keep their languages', async () => {
  const error = new Error("ENOENT: no such file or directory, access '/home/Jo Doe/models/model.gguf'");
  const server = await createScopedServer({ loaders: { translation: () => Promise.reject(error) } });
  expect(await getServerState(server)).toEqual({
    status: { state: 'failed', error: "ENOENT: no such file or directory, access 'model.gguf'" },
    readyStatusCode: 503,
    targetCount: 0,
    errorCode: 'engine_unavailable',
  });
  expect((await server.inject('/api/languages')).json()).toContainEqual({
    code: 'fr',
    name: 'French',
    nativeName: 'Français',
    speech: true,
    supportsOcr: true,
    supportsSource: false,
    supportsTarget: false,
  });
});

test.each([
  ['ocr', 'supportsOcr'],
  ['transcription', 'speech'],
])('a failed %s engine clears %s and leaves translation working', async (engineName, flagName) => {
  const server = await createScopedServer({ loaders: { [engineName]: () => Promise.reject(new Error('Failed')) } });
  expect(await getServerState(server)).toMatchObject({ readyStatusCode: 503, errorCode: undefined });
  expect((await server.inject('/api/languages')).json().filter((language) => language[flagName])).toEqual([]);
});
