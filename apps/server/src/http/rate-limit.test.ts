import { expect, onTestFinished, test, vi } from 'vitest';
import { createScopedServer } from '../../../../dev/server/testing/server-fixtures.ts';

/** Injects one request for each [socket address, X-Forwarded-For] pair, with a limit of one request per client. */
async function getStatusCodes(clients, environment) {
  const server = await createScopedServer({ environment: { RATE_LIMIT_PER_MINUTE: '1', ...environment } });
  const statusCodes = [];
  for (const [remoteAddress, forwardedFor] of clients) {
    const headers = forwardedFor ? { 'x-forwarded-for': forwardedFor } : {};
    statusCodes.push((await server.inject({ url: '/api/languages', remoteAddress, headers })).statusCode);
  }
  return statusCodes;
}

test('replies 429 with Retry-After until the window ends, and never limits health', async () => {
  const server = await createScopedServer({ environment: { RATE_LIMIT_PER_MINUTE: '1' } });
  vi.setSystemTime(Date.now());
  onTestFinished(() => void vi.useRealTimers());
  await server.inject('/api/languages');
  vi.setSystemTime(Date.now() + 15_000);
  const response = await server.inject('/api/languages');
  expect([response.statusCode, response.json().error.code, response.headers['retry-after']]).toEqual([
    429,
    'rate_limited',
    '45',
  ]);
  expect((await server.inject('/health/ready')).statusCode).toBe(200);
  vi.setSystemTime(Date.now() + 45_000);
  expect((await server.inject('/api/languages')).statusCode).toBe(200);
});

test('counts each IPv4 address and each IPv6 /64 prefix separately', async () => {
  const clients = [
    ['192.0.2.1'],
    ['::ffff:192.0.2.2'],
    ['::ffff:192.0.2.1'],
    ['2001:db8::1'],
    ['2001:db8::2'],
    ['2001:db8:0:1::1'],
  ];
  expect(await getStatusCodes(clients)).toEqual([200, 200, 429, 200, 429, 200]);
});

test('ignores X-Forwarded-For by default', async () => {
  expect(
    await getStatusCodes([
      ['127.0.0.1', '192.0.2.1'],
      ['127.0.0.1', '192.0.2.2'],
    ]),
  ).toEqual([200, 429]);
});

test('uses only the address that a trusted proxy appended', async () => {
  const clients = [
    ['127.0.0.1', '192.0.2.1'],
    ['127.0.0.1', '192.0.2.2'],
    ['127.0.0.1', '192.0.2.3, 192.0.2.1'],
    ['127.0.0.1', '192.0.2.1:50123'],
    ['192.0.2.1', '192.0.2.4'],
    ['127.0.0.1', 'not-an-address'],
  ];
  expect(await getStatusCodes(clients, { TRUSTED_PROXIES: 'loopback' })).toEqual([200, 200, 429, 429, 429, 200]);
});

test('counts unauthorized requests', async () => {
  expect(await getStatusCodes([['192.0.2.1'], ['192.0.2.1']], { ACCESS_TOKEN: 'token' })).toEqual([401, 429]);
});

test("the default limit admits one user's busiest minute", async () => {
  const server = await createScopedServer();
  const autoCaptureRequestCount = 20 * (1 + 60); // 20 frames, each with 60 text blocks
  const documentRequestCount = 20 * (1 + 20); // 20 pages, each with 20 chunks
  const requests = Array.from({ length: autoCaptureRequestCount + documentRequestCount }, () =>
    server.inject({ method: 'POST', url: '/api/translate', payload: { text: 'Soup', source: 'en', target: 'fr' } }),
  );
  expect((await Promise.all(requests)).filter(({ statusCode }) => statusCode === 429)).toHaveLength(0);
});
