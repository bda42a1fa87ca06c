import { mkdtempDisposable, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createTestServer } from '../../../../dev/server/testing/create-test-server.ts';
import { HAS_TEST_MODELS } from '../../../../dev/server/testing/test-model-files.ts';
import { transcribeClip } from '../../../../dev/server/testing/transcript-client.ts';
import { loadTestTranscriptionEngine } from '../../../../dev/server/transcription/load-test-transcription-engine.ts';
import { prepareWhisperModels } from '../../../../dev/server/transcription/prepare-whisper-models.ts';
import { defineTranscriptionTests } from '../../../../dev/server/transcription/transcription-test-suite.ts';
import { encodeWav } from './audio/encode-wav.ts';
import { KNOWN_ANSWER } from './known-answer.ts';
import { loadTranscriptionEngine } from './load-transcription-engine.ts';

async function getEngineStatus(server) {
  return (await server.inject('/health/live')).json().engines.transcription;
}

describe('whisper-base', () => {
  let server;
  beforeAll(async () => {
    server = await createTestServer({ loaders: { transcription: loadTestTranscriptionEngine } });
    await server.listen({ host: '127.0.0.1', port: 0 });
  });
  afterAll(() => server.close());

  defineTranscriptionTests(() => server.listeningOrigin, HAS_TEST_MODELS);
});

test('uses the retry model and reports the cause when a first model fails to load', async () => {
  await using server = await createTestServer({
    loaders: {
      async transcription(context) {
        const [shortWindowModel, standardModel] = await prepareWhisperModels(context, 'whisper-base', ['en']);
        const corruptModel = {
          ...standardModel,
          name: 'Corrupt',
          file: { path: import.meta.filename },
          languages: ['en', 'fr'],
        };
        return loadTranscriptionEngine(context, {
          models: [{ ...shortWindowModel, languages: ['de'] }, corruptModel, standardModel],
        });
      },
    },
  });
  const serverUrl = await server.listen({ host: '127.0.0.1', port: 0 });
  const audio = encodeWav(KNOWN_ANSWER.samples);
  const error = expect.stringContaining('Corrupt failed to load');

  expect(await transcribeClip(serverUrl, audio, 'en')).toMatchObject({ text: 'The museum is open today.' });
  expect(await transcribeClip(serverUrl, audio, 'fr')).toMatchObject({ status: 'error', error });
  expect(await getEngineStatus(server)).toMatchObject({ state: 'ready', error });
  const languages = (await server.inject('/api/languages')).json();
  expect(languages.filter(({ speech }) => speech).map(({ code }) => code)).toEqual(['de', 'en', 'fr']);
});

test('fails the engine when MODEL_MANIFEST names a corrupt file', async () => {
  await using directory = await mkdtempDisposable(join(tmpdir(), 'speech-manifest-'));
  const manifestPath = join(directory.path, 'manifest.json');
  const models = [{ name: 'Custom', file: { path: 'manifest.json' }, languages: ['en'] }];
  await writeFile(manifestPath, JSON.stringify({ transcription: { models } }));
  await using server = await createTestServer({
    loaders: { transcription: loadTranscriptionEngine },
    environment: { MODEL_MANIFEST: manifestPath },
  });
  expect(await getEngineStatus(server)).toEqual({
    state: 'failed',
    model: 'Custom',
    error: expect.stringContaining('Custom failed to load'),
  });
});
