import { errorResponseSchema } from '@translator-scanner/contracts';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createSampleImageRequest,
  createScopedServer,
  listenOnLoopback,
  SAMPLE_WAV_FILE,
} from '../../../../dev/server/testing/server-fixtures.ts';

const PATHS = [
  '/api/translate',
  '/api/read-image',
  '/api/transcripts',
  '/api/transcripts/',
  '/api/languages',
  '/health/live',
  '/health/ready',
  '/metrics',
  '/docs/json',
  '/docs/static/',
];
const MULTIPART_TYPE = 'multipart/form-data; boundary=part';
const imageRequest = await createSampleImageRequest();
const JSON_BODIES = {
  '/api/translate': {
    text: 'Good morning',
    source: 'auto',
    target: 'fr',
    preferredLanguages: ['en'],
    detected: 'en',
    detectionText: 'Good',
  },
  '/api/read-image': { ...imageRequest, source: 'en', target: 'fr' },
};

/** Overwrites up to four of the first `headerLength` bytes, and may truncate the result. */
function corruptBytes(bytes, headerLength = bytes.length) {
  const edits = fc.array(fc.tuple(fc.nat(headerLength - 1), fc.nat(255)), { minLength: 1, maxLength: 4 });
  return fc.tuple(edits, fc.option(fc.nat(bytes.length), { freq: 2, nil: undefined })).map(([edits, length]) => {
    const copy = Buffer.from(bytes);
    for (const [index, value] of edits) copy[index] = value;
    return copy.subarray(0, length);
  });
}

function encodeMultipart(parts) {
  const chunks = parts.flatMap(([disposition, content]) => [
    `--part\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`,
    content,
    '\r\n',
  ]);
  return Buffer.concat([...chunks, '--part--\r\n'].map((chunk) => Buffer.from(chunk)));
}

function encodeUpload(audio) {
  return encodeMultipart([
    ['name="language_code"', 'en'],
    ['name="audio"; filename="clip.wav"', audio],
  ]);
}

function createPostRequests(path, contentType, bodies) {
  return bodies.map((body) => ({ method: 'POST', path, contentType, body }));
}

const fieldValues = fc.oneof(
  fc.jsonValue(),
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    undefined,
    '',
    '\0',
    '\ud800',
    '\u200b',
    '__proto__',
    'constructor',
    'auto',
    'und',
    'xx',
    'a'.repeat(5001),
  ),
);
const multipartParts = fc.tuple(
  fc.constantFrom(
    'name="audio"',
    'name="audio"; filename="a"',
    'name="language_code"',
    'name="language_code"; filename="a"',
    'name="__proto__"',
    '',
  ),
  fc.constantFrom('', 'en', 'auto', SAMPLE_WAV_FILE),
);
const requests = fc.oneof(
  ...Object.entries(JSON_BODIES).flatMap(([path, body]) =>
    [
      fc
        .tuple(fc.constantFrom(...Object.keys(body), '__proto__'), fieldValues)
        .map(([key, value]) => JSON.stringify({ ...body, [key]: value })),
      fc.oneof(fc.json(), corruptBytes(Buffer.from(JSON.stringify(body)))),
    ].map((bodies) => createPostRequests(path, 'application/json', bodies)),
  ),
  createPostRequests(
    '/api/read-image',
    'application/json',
    corruptBytes(Buffer.from(imageRequest.data, 'base64')).map((image) =>
      JSON.stringify({ ...imageRequest, data: image.toString('base64') }),
    ),
  ),
  ...[
    corruptBytes(SAMPLE_WAV_FILE, 44).map(encodeUpload),
    corruptBytes(encodeUpload(SAMPLE_WAV_FILE), 150),
    fc.array(multipartParts, { maxLength: 4 }).map(encodeMultipart),
  ].map((bodies) => createPostRequests('/api/transcripts', MULTIPART_TYPE, bodies)),
  fc.record({
    method: fc.constantFrom('POST', 'POST', 'PUT', 'DELETE', 'OPTIONS'),
    path: fc.constantFrom(...PATHS),
    contentType: fc.constantFrom(
      '',
      ';',
      'text/plain',
      'application/json',
      'application/json; charset=utf-16',
      'multipart/form-data',
      MULTIPART_TYPE,
    ),
    body: fc.uint8Array(),
  }),
  fc
    .tuple(
      fc.constantFrom(...PATHS),
      fc.constantFrom('', '%', '%00', '%ff', 'a'.repeat(300), 'id?pollTimeoutMs=', '?__proto__='),
      fc.string(),
    )
    .map((parts) => ({ method: 'GET', path: parts.join(''), contentType: '' })),
);

test(
  '1,000 malformed requests give no 5xx, and each rejection follows the error format',
  { timeout: 180_000 },
  async () => {
    const url = await listenOnLoopback(await createScopedServer());
    const statusCodes = new Set();
    await fc.assert(
      fc.asyncProperty(requests, async ({ method, path, contentType, body }) => {
        const response = await fetch(url + path, {
          method,
          headers: { 'content-type': contentType },
          body,
          redirect: 'manual',
          signal: AbortSignal.timeout(30_000),
        });
        const text = await response.text();
        statusCodes.add(response.status);
        expect(response.status, text).toBeLessThan(500);
        if (response.status >= 400) errorResponseSchema.parse(JSON.parse(text));
      }),
      { seed: 1, numRuns: 1000, endOnFailure: true },
    );
    expect([...statusCodes]).toEqual(expect.arrayContaining([400, 404, 415, 422]));
    expect(statusCodes).not.toContain(429);
  },
);
