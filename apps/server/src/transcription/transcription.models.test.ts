import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createTestServer } from '../../../../dev/server/testing/create-test-server.ts';
import { synthesizeSpeech } from '../../../../dev/server/testing/synthesize-speech.ts';
import { transcribeClip } from '../../../../dev/server/testing/transcript-client.ts';
import { defineTranscriptionTests } from '../../../../dev/server/transcription/transcription-test-suite.ts';
import { TranscribeModel } from 'transcribe-cpp';
import { createLanguageDetector } from '../translation/language-detector.ts';
import { encodeWav } from './audio/encode-wav.ts';
import { DEFAULT_SPEECH_MANIFEST } from './default-speech-models.ts';
import { loadTranscriptionEngine } from './load-transcription-engine.ts';

describe('the default routing table', () => {
  let server;
  beforeAll(async () => {
    server = await createTestServer({
      loaders: { transcription: loadTranscriptionEngine },
      languageDetector: createLanguageDetector(),
    });
    await server.listen({ host: '127.0.0.1', port: 0 });
    expect((await server.inject('/health/live')).json().engines.transcription.error).toBeUndefined();
  });
  afterAll(() => server.close());

  defineTranscriptionTests(() => server.listeningOrigin, true);

  test.each([
    ['it', 'Dove si trova la stazione?', /stazione/i],
    ['id', 'Terima kasih banyak.', /kasih/i],
    ['ca', 'Bon dia, moltes gràcies.', /dia/i],
  ])('transcribes %s', async (language, sentence, expectedPattern) => {
    const { text } = await transcribeClip(
      server.listeningOrigin,
      encodeWav(synthesizeSpeech(sentence, language)),
      language,
    );
    expect(text).toMatch(expectedPattern);
  });
});

test.each(DEFAULT_SPEECH_MANIFEST.models)(
  '$name passes its known-answer check and has each listed language',
  async (model) => {
    let modelPath;
    await using server = await createTestServer({
      loaders: {
        async transcription(context) {
          ({ modelPath } = await context.modelStore.resolveFiles({ modelPath: model.file }, context));
          return loadTranscriptionEngine(context, { models: [model] });
        },
      },
    });
    expect((await server.inject('/health/live')).json().engines.transcription).toMatchObject({ state: 'ready' });

    using metadata = await TranscribeModel.load(modelPath, { metadataOnly: true });
    const expectedCodes = model.languages.map((language) => model.languageCodes?.[language] ?? language);
    expect(metadata.capabilities.languages).toEqual(expect.arrayContaining(expectedCodes));
  },
);
