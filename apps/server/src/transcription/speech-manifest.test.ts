import { LANGUAGES } from '@translator-scanner/contracts';
import { expect, test } from 'vitest';
import { DEFAULT_SPEECH_MANIFEST } from './default-speech-models.ts';
import { buildRoutingTable, speechManifestSchema } from './speech-manifest.ts';

const routingTable = buildRoutingTable(speechManifestSchema.parse(DEFAULT_SPEECH_MANIFEST).models);

test('routes exactly the 48 bundled speech languages', () => {
  expect(new Set(routingTable.keys())).toEqual(
    new Set(LANGUAGES.filter(({ speech }) => speech).map(({ code }) => code)),
  );
  expect(routingTable.size).toBe(48);
});

test.each([
  ['en', ['Parakeet Ultra: en', 'Qwen3-ASR 0.6B: en']],
  ['uk', ['Parakeet Ultra: uk', 'Whisper large-v3-turbo: uk']],
  ['zh-Hant', ['Qwen3-ASR 0.6B: zh', 'Whisper large-v3-turbo: zh']],
  ['mt', ['Parakeet Ultra: mt']],
  ['yue', ['Qwen3-ASR 0.6B: yue']],
  ['el', ['Whisper large-v3-turbo: el']],
  ['nb', ['Whisper large-v3-turbo: no']],
  ['fil', ['Whisper large-v3-turbo: tl']],
])('routes %s to %j', (language, expectedRoute) => {
  const route = routingTable
    .get(language)
    .map(({ name, languageCodes }) => `${name}: ${languageCodes?.[language] ?? language}`);
  expect(route).toEqual(expectedRoute);
});

test('rejects an unknown language and a duplicate model name', () => {
  const model = { name: 'Custom', file: { path: 'custom.gguf' }, languages: ['en'] };
  expect(() => speechManifestSchema.parse({ models: [{ ...model, languages: ['zh'] }] })).toThrow('/api/languages');
  expect(() => speechManifestSchema.parse({ models: [model, model] })).toThrow('unique model names');
});
