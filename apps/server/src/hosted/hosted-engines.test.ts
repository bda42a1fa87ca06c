import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import {
  createScopedServer,
  listenOnLoopback,
  SAMPLE_WAV_FILE,
} from '../../../../dev/server/testing/server-fixtures.ts';
import { startServerProcess } from '../../../../dev/server/testing/server-process.ts';
import { transcribeClip } from '../../../../dev/server/testing/transcript-client.ts';
import { loadConfiguration } from '../configuration.ts';
import { selectEngineLoaders } from '../engines/select-engine-loaders.ts';

const API_KEY = 'confidential-key';

/** `createResponse` returns the JSON body of a success. Setting `failureStatus` makes every reply an error. */
async function startProviderMock(createResponse) {
  const mock = { requests: [], failureStatus: undefined };
  const server = createServer(async (message, response) => {
    const { url, headers, method } = message;
    const content = new Response(await buffer(message), { headers });
    const isJson = headers['content-type'] === 'application/json';
    const body = method === 'POST' && (isJson ? await content.json() : Object.fromEntries(await content.formData()));
    const request = { url, authorization: headers.authorization, body };
    mock.requests.push(request);
    const failure = { message: `Incorrect API key provided: ${API_KEY}` };
    const result = mock.failureStatus ? { ...failure, error: failure } : createResponse(request);
    response.writeHead(mock.failureStatus ?? (result.error ? 400 : 200), {
      'content-type': 'application/json',
      'retry-after-ms': 1,
    });
    response.end(JSON.stringify(result));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return Object.assign(mock, { url: `http://127.0.0.1:${server.address().port}` });
}

function createEnvironment(engineName, variables) {
  const entries = Object.entries({ API_KEY, API_MODEL: 'model-name', ...variables });
  return Object.fromEntries(entries.map(([name, value]) => [`${engineName.toUpperCase()}_${name}`, value]));
}

function createHostedServer(engineName, variables, options) {
  const environment = createEnvironment(engineName, variables);
  const loadEngine = selectEngineLoaders(loadConfiguration(environment))[engineName];
  return createScopedServer({ environment, loaders: { [engineName]: loadEngine }, ...options });
}

async function translateText(server, fields) {
  const payload = { text: 'Good morning', source: 'en', target: 'fr', ...fields };
  return (await server.inject({ method: 'POST', url: '/api/translate', payload })).json();
}

async function getTranslationStatus(server) {
  return (await server.inject('/health/live')).json().engines.translation;
}

describe('OpenAI-compatible translation', () => {
  /** Answers the startup check correctly and every other prompt with `choice`. */
  function createCompletion({ body }, choice = { message: { content: 'Bonjour' } }) {
    const isStartupCheck = body.messages[0].content.includes('museum');
    return {
      choices: [{ finish_reason: 'stop', ...(isStartupCheck ? { message: { content: 'Le musée' } } : choice) }],
    };
  }

  function connectServer(mock, variables, options) {
    return createHostedServer('translation', { PROVIDER: 'openai', API_URL: `${mock.url}/v1`, ...variables }, options);
  }

  test('sends the prompt, the model and the key', async () => {
    const mock = await startProviderMock(createCompletion);
    expect(await translateText(await connectServer(mock))).toEqual({ detected: 'en', translation: 'Bonjour' });
    expect(mock.requests.at(-1)).toMatchObject({
      url: '/v1/chat/completions',
      authorization: `Bearer ${API_KEY}`,
      body: {
        model: 'model-name',
        temperature: 0,
        messages: [{ role: 'user', content: expect.stringMatching(/into French.*\n\nGood morning$/) }],
      },
    });
  });

  test('does not send an unrelated OPENAI_API_KEY to a server configured without a key', async () => {
    vi.stubEnv('OPENAI_API_KEY', 'unrelated-key');
    onTestFinished(() => void vi.unstubAllEnvs());
    const mock = await startProviderMock(createCompletion);
    await connectServer(mock, { API_KEY: '' });
    expect(mock.requests[0].authorization).toBe('Bearer none');
  });

  test('omits the temperature for a model that rejects it', async () => {
    const mock = await startProviderMock((request) =>
      'temperature' in request.body
        ? { error: { code: 'unsupported_value', param: 'temperature' } }
        : createCompletion(request),
    );
    expect(await translateText(await connectServer(mock))).toMatchObject({ translation: 'Bonjour' });
    expect(mock.requests).toHaveLength(3);
  });

  test.each([
    [{ message: { content: '<think>\nA greeting.\n</think>\n\nBonjour' } }, { translation: 'Bonjour' }],
    [{ message: { content: null, refusal: 'No' } }, { error: { code: 'untranslatable_text' } }],
    [{ message: { content: 'Bon' }, finish_reason: 'content_filter' }, { error: { code: 'untranslatable_text' } }],
    [{ message: { content: 'Bon' }, finish_reason: 'length' }, { error: { code: 'untranslatable_text' } }],
    [{}, { error: { code: 'server_busy' } }],
  ])('converts the choice %j', async (choice, expected) => {
    const mock = await startProviderMock((request) => createCompletion(request, choice));
    expect(await translateText(await connectServer(mock))).toMatchObject(expected);
  });

  test.each([
    [400, 'untranslatable_text'],
    [401, 'engine_unavailable'],
    [404, 'engine_unavailable'],
    [429, 'server_busy'],
    [500, 'server_busy'],
  ])("converts HTTP %i to %s without the provider's message", async (status, code) => {
    const mock = await startProviderMock(createCompletion);
    const server = await connectServer(mock);
    mock.failureStatus = status;
    expect(await translateText(server)).toEqual({
      error: { code, message: `The provider replied with HTTP ${status}` },
    });
  });

  test('an invalid key fails the engine at startup', async () => {
    const mock = Object.assign(await startProviderMock(createCompletion), { failureStatus: 401 });
    expect(await getTranslationStatus(await connectServer(mock))).toEqual({
      state: 'failed',
      model: 'model-name',
      error: 'The provider replied with HTTP 401',
    });
  });

  test('waits for a provider that is unavailable at startup', async () => {
    const mock = Object.assign(await startProviderMock(createCompletion), { failureStatus: 503 });
    const server = await connectServer(mock, {}, { shouldWaitForEngines: false });
    const pollStatus = () => expect.poll(() => getTranslationStatus(server), { timeout: 30_000 });
    await pollStatus().toMatchObject({ state: 'loading', error: 'The provider replied with HTTP 503' });
    mock.failureStatus = undefined;
    await pollStatus().toEqual({ state: 'ready', model: 'model-name' });
  });
});

describe('OpenAI-compatible transcription', () => {
  const createTranscription = () => ({ text: ' The museum is open. ' });

  test.each([
    ['whisper-1', 'nb', { language: 'no' }],
    ['gpt-transcribe', 'zh-Hant', { 'languages[]': 'zh' }],
  ])('sends %s a WAV file and the ISO 639-1 code of %s', async (model, language, expectedFields) => {
    const mock = await startProviderMock(createTranscription);
    const server = await createHostedServer('transcription', {
      PROVIDER: 'openai',
      API_URL: `${mock.url}/v1`,
      API_MODEL: model,
    });
    expect(await transcribeClip(await listenOnLoopback(server), SAMPLE_WAV_FILE, language)).toMatchObject({
      text: 'The museum is open.',
    });
    expect(mock.requests.at(-1)).toEqual({
      url: '/v1/audio/transcriptions',
      authorization: `Bearer ${API_KEY}`,
      body: {
        model,
        response_format: 'json',
        file: expect.objectContaining({ name: 'audio.wav', size: SAMPLE_WAV_FILE.length }),
        ...expectedFields,
      },
    });
  });

  test('the production entry keeps the key and the transcript out of its output and its replies', async () => {
    const mock = await startProviderMock(({ url }) => (url.startsWith('/v1/') ? createTranscription() : { error: {} }));
    const server = await startServerProcess({
      entryPath: 'apps/server/src/main.ts',
      requiredEngines: ['transcription'],
      environment: {
        ...createEnvironment('transcription', { PROVIDER: 'openai', API_URL: `${mock.url}/v1` }),
        // The local engines fail on this manifest before they request a model.
        MODEL_MANIFEST: 'missing-manifest.json',
        HF_ENDPOINT: mock.url,
        LOG_LEVEL: 'debug',
        OPENAI_LOG: 'debug',
      },
    });
    onTestFinished(() => server.stop());
    mock.failureStatus = 401;
    expect(await transcribeClip(server.url, SAMPLE_WAV_FILE, 'en')).toMatchObject({
      status: 'error',
      error: 'The provider replied with HTTP 401',
    });
    expect(await server.stop()).toBe(0);
    expect(server.getOutput()).toContain('The provider replied with HTTP 401');
    expect(server.getOutput()).not.toMatch(/confidential|museum/);
  });
});

describe('DeepL', () => {
  const PROVIDER_LANGUAGES = ['en', 'en-US', 'fr', 'pt', 'pt-BR', 'tl', 'kmr', 'zh', 'zh-Hans', 'zh-Hant', 'zu'].map(
    (lang) => ({
      lang,
      name: lang,
      usable_as_source: !lang.includes('-'),
      usable_as_target: true,
    }),
  );

  async function startDeeplServer() {
    const mock = await startProviderMock(({ url }) =>
      url.startsWith('/v3/languages')
        ? PROVIDER_LANGUAGES
        : { translations: [{ text: 'Bonjour', detected_source_language: 'EN' }] },
    );
    return { mock, server: await createHostedServer('translation', { PROVIDER: 'deepl', API_URL: mock.url }) };
  }

  test('offers the listed languages that DeepL reports', async () => {
    const { server } = await startDeeplServer();
    const languages = (await server.inject('/api/languages')).json();
    expect(
      languages.filter((language) => language.supportsSource && language.supportsTarget).map(({ code }) => code),
    ).toEqual(['en', 'fil', 'fr', 'ku', 'pt', 'zh-Hans', 'zh-Hant']);
    expect(await translateText(server, { target: 'de' })).toMatchObject({ error: { code: 'unsupported_language' } });
  });

  test.each([
    ['en', 'zh-Hant', 'en', 'zh-HANT'],
    ['zh-Hant', 'en', 'zh', 'en-US'],
    ['fil', 'pt', 'tl', 'pt-BR'],
    ['auto', 'en', undefined, 'en-US'],
  ])('sends %s to %s as %s to %s', async (source, target, expectedSource, expectedTarget) => {
    const { mock, server } = await startDeeplServer();
    expect(await translateText(server, { source, target, text: 'Tea & milk' })).toMatchObject({
      translation: 'Bonjour',
    });
    const { url, authorization, body } = mock.requests.at(-1);
    expect([url, authorization]).toEqual(['/v2/translate', `DeepL-Auth-Key ${API_KEY}`]);
    expect([body.text, body.source_lang, body.target_lang]).toEqual(['Tea & milk', expectedSource, expectedTarget]);
  });

  test.each([
    [403, 'engine_unavailable'],
    [456, 'engine_unavailable'],
    [429, 'server_busy'],
  ])("converts HTTP %i to %s without the provider's message", async (status, code) => {
    const { mock, server } = await startDeeplServer();
    mock.failureStatus = status;
    expect(await translateText(server)).toEqual({
      error: { code, message: `The provider replied with HTTP ${status}` },
    });
  });
});
