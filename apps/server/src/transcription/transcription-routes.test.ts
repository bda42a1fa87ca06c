import { MAX_AUDIO_BYTES } from '@translator-scanner/contracts';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { createTestServer } from '../../../../dev/server/testing/create-test-server.ts';
import { createSilence } from '../../../../dev/server/testing/synthesize-speech.ts';
import { transcribeClip, uploadClip } from '../../../../dev/server/testing/transcript-client.ts';
import { createFakeTranscriptionEngine } from '../../../../dev/server/transcription/fake-transcription-engine.ts';
import { encodeWav } from './audio/encode-wav.ts';
import { KNOWN_ANSWER } from './known-answer.ts';
import { DEFAULT_TRANSCRIPT_QUEUE_LIMITS } from './transcript-queue.ts';

const SPEECH_WAV = encodeWav(KNOWN_ANSWER.samples);
const FILE_PART_HEADER = '--b\r\nContent-Disposition: form-data; name="audio"; filename="a.wav"\r\n\r\n';
const transcribeAudio = vi.fn();
let server;
let serverUrl;

beforeAll(async () => {
  server = await createTestServer({
    loaders: { transcription: async () => createFakeTranscriptionEngine({ transcribeAudio }) },
  });
  serverUrl = await server.listen({ host: '127.0.0.1', port: 0 });
});
beforeEach(() => {
  transcribeAudio.mockReset().mockResolvedValue(' Dov’è la stazione? ');
});
afterAll(() => server.close());

function postBody(body, contentType) {
  return fetch(`${serverUrl}/api/transcripts`, {
    method: 'POST',
    body,
    duplex: 'half',
    headers: contentType ? { 'content-type': contentType } : {},
  });
}

function createForm(...entries) {
  const form = new FormData();
  for (const [name, value] of entries) form.append(name, value);
  return form;
}

async function expectError(response, status, code, messagePart) {
  expect({ status: response.status, ...(await response.json()) }).toEqual({
    status,
    error: { code, message: expect.stringContaining(messagePart) },
  });
}

test('accepts a clip with 202 and reports its transcript when the job ends', async () => {
  const result = Promise.withResolvers();
  transcribeAudio.mockReturnValue(result.promise);
  const response = await postBody(createForm(['language_code', 'it'], ['audio', new Blob([SPEECH_WAV])]));
  const { id, status } = await response.json();
  expect([response.status, status]).toEqual([202, 'queued']);
  expect((await server.inject(`/api/transcripts/${id}`)).json()).toEqual({ id, status: 'processing' });

  const pollResponse = server.inject(`/api/transcripts/${id}?pollTimeoutMs=1000`);
  result.resolve(' Ciao ');
  expect((await pollResponse).json()).toEqual({ id, status: 'completed', text: 'Ciao' });
  const [{ samples, language }] = transcribeAudio.mock.lastCall;
  expect([samples.length, language]).toEqual([KNOWN_ANSWER.samples.length, 'it']);
});

test.each([
  ['zh-Hant', '洗手间在这里', '洗手間在這裡'],
  ['zh-Hans', '洗手間在這裡', '洗手间在这里'],
])("converts any engine's transcript to the script of %s", async (language, engineText, expectedText) => {
  transcribeAudio.mockResolvedValue(engineText);
  expect((await transcribeClip(serverUrl, SPEECH_WAV, language)).text).toBe(expectedText);
});

test.each([0.01, 61.5])('completes %d s of silence without calling the engine', async (durationSeconds) => {
  expect(await transcribeClip(serverUrl, encodeWav(createSilence(durationSeconds)), 'en')).toMatchObject({
    status: 'completed',
    text: '',
  });
  expect(transcribeAudio).not.toHaveBeenCalled();
});

test('reports an engine failure without its message, then runs the next job', async () => {
  transcribeAudio.mockRejectedValueOnce(new Error('Cannot decode "private words"'));
  expect(await transcribeClip(serverUrl, SPEECH_WAV, 'it')).toMatchObject({
    status: 'error',
    error: 'Transcription failed',
  });
  expect(await transcribeClip(serverUrl, SPEECH_WAV, 'it')).toMatchObject({ text: 'Dov’è la stazione?' });
});

test('replies 503 with Retry-After while the queue is full', async () => {
  const result = Promise.withResolvers();
  transcribeAudio.mockReturnValue(result.promise);
  for (let index = 0; index < DEFAULT_TRANSCRIPT_QUEUE_LIMITS.maxPendingJobCount; index++) {
    expect((await uploadClip(serverUrl, SPEECH_WAV, 'en')).status).toBe(202);
  }
  const response = await uploadClip(serverUrl, SPEECH_WAV, 'en');
  result.resolve('Hello');
  expect(response.headers.get('retry-after')).toMatch(/^\d+$/);
  await expectError(response, 503, 'server_busy', 'queue is full');
  expect((await transcribeClip(serverUrl, SPEECH_WAV, 'en')).text).toBe('Hello');
});

test.each([
  ['an M4A file', 415, 'unsupported_media_type', 'not a WAV', '\0\0\0\x1cftypM4A \0\0\0\0', 'en'],
  ['an empty file', 400, 'invalid_audio', 'empty', '', 'en'],
  ['a truncated header', 400, 'invalid_audio', 'corrupt', SPEECH_WAV.subarray(0, 30), 'en'],
  ['a header without samples', 400, 'invalid_audio', 'no samples', SPEECH_WAV.subarray(0, 44), 'en'],
  ['a 70 s clip', 413, 'payload_too_large', '70.0 s long; the limit is 60 s', encodeWav(createSilence(70)), 'en'],
  ['a file one byte over the limit', 413, 'payload_too_large', 'bytes', Buffer.alloc(MAX_AUDIO_BYTES + 1), 'en'],
  ['a file far over the limit', 413, 'payload_too_large', 'bytes', Buffer.alloc(MAX_AUDIO_BYTES * 2), 'en'],
  ['a language without speech support', 422, 'unsupported_language', '"am"', SPEECH_WAV, 'am'],
  ['language detection', 422, 'unsupported_language', '"auto"', SPEECH_WAV, 'auto'],
  ['a malformed language code', 400, 'invalid_request', 'language_code', SPEECH_WAV, 'English'],
])('rejects %s with %d', async (_name, status, code, messagePart, audio, language) => {
  await expectError(await uploadClip(serverUrl, audio, language), status, code, messagePart);
  expect(transcribeAudio).not.toHaveBeenCalled();
});

test.each([
  ['no audio field', 'audio', createForm(['language_code', 'en'])],
  ['no language_code field', 'language_code', createForm(['audio', new Blob([SPEECH_WAV])])],
  ['text in the audio field', 'Expected a WAV file', createForm(['audio', '[object Object]'], ['language_code', 'en'])],
  ['two files', 'multipart', createForm(['audio', new Blob([SPEECH_WAV])], ['audio', new Blob([SPEECH_WAV])])],
  ['no boundary', 'multipart', 'text', 'multipart/form-data'],
  ['no closing boundary', 'multipart', `${FILE_PART_HEADER}RIFF`, 'multipart/form-data; boundary=b'],
])('rejects a form with %s', async (_name, messagePart, body, contentType) => {
  await expectError(await postBody(body, contentType), 400, 'invalid_request', messagePart);
});

test('rejects an oversized upload without Content-Length', async () => {
  const body = new Blob([FILE_PART_HEADER, Buffer.alloc(MAX_AUDIO_BYTES + 1e6), '\r\n--b--\r\n']).stream();
  await expectError(await postBody(body, 'multipart/form-data; boundary=b'), 413, 'payload_too_large', 'bytes');
});

test('rejects a JSON body', async () => {
  await expectError(await postBody('{}', 'application/json'), 415, 'unsupported_media_type', 'multipart/form-data');
});

test('rejects an unknown id and a pollTimeoutMs over the limit', async () => {
  await expectError(await fetch(`${serverUrl}/api/transcripts/unknown`), 404, 'not_found', 'expired');
  await expectError(
    await fetch(`${serverUrl}/api/transcripts/a?pollTimeoutMs=1001`),
    400,
    'invalid_request',
    'pollTimeoutMs',
  );
});
