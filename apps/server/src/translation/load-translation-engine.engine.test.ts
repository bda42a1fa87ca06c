import { hash } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { postJson } from '../../../../dev/server/testing/api-requests.ts';
import { startModelHubMock } from '../../../../dev/server/testing/model-hub-mock.ts';
import { createScopedServer } from '../../../../dev/server/testing/server-fixtures.ts';
import { startServerProcess } from '../../../../dev/server/testing/server-process.ts';
import { HAS_TEST_MODELS, TEST_MODEL_PATHS } from '../../../../dev/server/testing/test-model-files.ts';
import { injectTranslation } from '../../../../dev/server/translation/inject-translation.ts';
import { loadTranslationEngine } from './load-translation-engine.ts';

// Gemma 3 270M is a base model, so its prompt consists of examples.
const GEMMA_ENTRY = {
  name: 'gemma-3-270m',
  file: { path: TEST_MODEL_PATHS.gemma },
  languages: { en: 'English', fr: 'French', es: 'Spanish' },
  prompt: {
    template:
      'English: Where is the station?\nFrench: Où est la gare ?\n\nEnglish: The water is cold.\nSpanish: El agua está fría.\n\nEnglish: I like this book.\nFrench: J’aime ce livre.\n\n{sourcePromptName}: {text}\n{targetPromptName}:',
    prefixTokens: [2],
    stopText: '\n',
  },
  segmentation: { isSingleSentence: true },
  contextSize: 512,
  sequenceCount: 2,
};

let directory;
beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'translation-manifest-'));
});
afterAll(() => rm(directory, { recursive: true }));

async function writeManifest(overrides) {
  const path = join(directory, 'manifest.json');
  await writeFile(path, JSON.stringify({ translation: { ...GEMMA_ENTRY, ...overrides } }));
  return path;
}

async function readLoadError(overrides) {
  const server = await createScopedServer({
    loaders: { translation: loadTranslationEngine },
    environment: { MODEL_MANIFEST: await writeManifest(overrides) },
  });
  expect((await injectTranslation(server, { text: 'Hello' })).json().error.code).toBe('engine_unavailable');
  return (await server.inject('/health/live')).json().engines.translation.error;
}

test.each([
  [{ prompt: { template: 'No placeholder' } }, 'prompt.template'],
  [{ languages: { en: 'English', fr: 'French', tlh: 'Klingon' } }, 'languages.tlh'],
  [{ languages: { en: 'English', de: 'German' } }, 'knownAnswer'],
  [{ file: { path: 'manifest.json' } }, 'GGUF'],
])('the manifest entry %j fails with an error that names %s', async (overrides, expected) => {
  expect(await readLoadError(overrides)).toContain(expected);
});

describe.skipIf(!HAS_TEST_MODELS)('with Gemma 3 270M', () => {
  test('the production entry downloads, verifies and loads the model, and translates through HTTP', async () => {
    const content = await readFile(TEST_MODEL_PATHS.gemma);
    const hub = await startModelHubMock({ 'gemma.gguf': content });
    onTestFinished(() => hub.close());
    const file = {
      repository: 'test/gemma',
      revision: 'main',
      file: 'gemma.gguf',
      byteCount: content.length,
      sha256: hash('sha256', content),
    };
    const { scripts } = JSON.parse(await readFile(new URL('../../../../package.json', import.meta.url), 'utf8'));
    const server = await startServerProcess({
      entryPath: scripts.start.split(' ').at(-1),
      environment: {
        MODEL_MANIFEST: await writeManifest({ file }),
        MODEL_DIRECTORY: join(directory, 'models'),
        HF_ENDPOINT: hub.url,
        LOG_LEVEL: 'debug',
      },
      requiredEngines: ['translation'],
    });
    onTestFinished(() => server.stop());
    const translateText = async (text, target) =>
      (await postJson(`${server.url}/api/translate`, { text, source: 'auto', target })).json();

    const [french, spanish] = await Promise.all([
      translateText('- The museum is closed today.\n\n- The house is big.', 'fr'),
      translateText('The museum is closed today.', 'es'),
    ]);
    expect(french).toEqual({
      detected: 'en',
      translation: expect.stringMatching(/^- Le musée est fermé.*\n\n- La maison.*$/),
    });
    expect(spanish.translation).toMatch(/^El museo está cerrado/);
    expect(hub.requestedRanges).toHaveLength(1);
    const { engines } = await (await fetch(`${server.url}/health/live`)).json();
    expect(engines.translation).toMatchObject({ state: 'ready', model: 'gemma-3-270m', totalBytes: content.length });
    expect(await server.stop()).toBe(0);
    expect(server.getOutput()).not.toMatch(/house|maison/);
  });

  test('segments of different lengths in one batch each get their own tokens', async () => {
    const server = await createScopedServer({
      loaders: { translation: loadTranslationEngine },
      environment: { MODEL_MANIFEST: await writeManifest({}) },
    });
    const payload = { text: 'The museum is closed today.\nThe house is big.', source: 'en', target: 'fr' };
    const translations = [];
    while (translations.length < 12) {
      translations.push((await injectTranslation(server, payload)).json().translation);
    }
    expect(translations.filter((translation) => !/^Le musée .*\nLa maison /.test(translation))).toEqual([]);
  });

  test('a model that fails the known-answer check is not served', async () => {
    const knownAnswer = { text: 'Thank you.', source: 'en', target: 'fr', keyword: 'musée' };
    expect(await readLoadError({ knownAnswer })).toContain('Known-answer check failed');
  });
});
