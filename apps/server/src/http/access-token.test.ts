import { expect, test } from 'vitest';
import { createScopedServer } from '../../../../dev/server/testing/server-fixtures.ts';

const ORIGIN = 'https://app.example.com';
const environment = { ACCESS_TOKEN: 'valid-token', CORS_ORIGINS: ORIGIN };

test('every documented route except health requires the token', async () => {
  const server = await createScopedServer({ environment });
  const statusCodes = {};
  for (const [url, operations] of Object.entries((await server.inject('/docs/json')).json().paths)) {
    for (const method of Object.keys(operations)) {
      statusCodes[`${method} ${url}`] = (await server.inject({ method, url })).statusCode;
    }
  }
  expect(statusCodes).toEqual({
    'get /health/live': 200,
    'get /health/ready': 200,
    'get /metrics': 401,
    'get /api/languages': 401,
    'post /api/translate': 401,
    'post /api/read-image': 401,
    'post /api/transcripts': 401,
    'get /api/transcripts/{id}': 401,
  });
  expect((await server.inject('/%61pi/languages')).statusCode).toBe(401);
});

test.each([
  ['Bearer valid-token', 200],
  ['bearer valid-token', 200],
  ['Bearer valid-token2', 401],
  ['Bearer ', 401],
  ['Basic valid-token', 401],
  ['valid-token', 401],
])('Authorization "%s" gives %i', async (authorization, expectedStatusCode) => {
  const server = await createScopedServer({ environment });
  expect((await server.inject({ url: '/api/languages', headers: { authorization } })).statusCode).toBe(
    expectedStatusCode,
  );
});

test('a preflight needs no token, and a browser can read the 401', async () => {
  const server = await createScopedServer({ environment });
  const headers = {
    origin: ORIGIN,
    'access-control-request-method': 'POST',
    'access-control-request-headers': 'authorization,content-type',
  };
  expect(await server.inject({ method: 'OPTIONS', url: '/api/translate', headers })).toMatchObject({
    statusCode: 204,
    headers: { 'access-control-allow-origin': ORIGIN, 'access-control-allow-headers': 'authorization,content-type' },
  });
  const response = await server.inject({ url: '/api/languages', headers: { origin: ORIGIN } });
  expect(response.json().error.code).toBe('unauthorized');
  expect(response.headers).toMatchObject({
    'access-control-allow-origin': ORIGIN,
    'access-control-expose-headers': 'retry-after',
    'www-authenticate': 'Bearer',
  });
});

test.each([ORIGIN, ''])('CORS_ORIGINS "%s" does not allow another origin', async (CORS_ORIGINS) => {
  const server = await createScopedServer({ environment: { CORS_ORIGINS } });
  const response = await server.inject({ url: '/api/languages', headers: { origin: 'https://other.example.com' } });
  expect(response.headers).not.toHaveProperty('access-control-allow-origin');
});
