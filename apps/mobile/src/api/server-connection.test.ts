import { expect, test } from 'vitest';
import { createServerConnectionStore } from './server-connection';

function createStore(defaultServerUrl = 'https://first.test', secrets = new Map()) {
  const secretStore = {
    getSecret: async (key) => secrets.get(key) ?? null,
    setSecret: async (key, value) => void secrets.set(key, value),
  };
  return createServerConnectionStore({ secretStore, defaultServerUrl, isHttpsRequired: true });
}

test.each([
  [' shop.test ', 'https://shop.test'],
  ['HTTPS://Shop.test:8443/translator/?x=1', 'https://shop.test:8443/translator'],
])('normalizes the address %j', (address, expected) => {
  expect(createStore().serverUrlSchema.parse(address)).toBe(expected);
});

test.each([
  ['', 'invalidAddress'],
  ['not an address', 'invalidAddress'],
  ['ftp://shop.test', 'invalidAddress'],
  ['https://user:password@shop.test', 'invalidAddress'],
  ['http://shop.test', 'httpsRequired'],
])('rejects the address %j', (address, expected) => {
  expect(createStore().serverUrlSchema.safeParse(address).error.issues[0].message).toBe(expected);
});

test('a token is not sent to a new default server after an app update', async () => {
  const secrets = new Map();
  const connection = { serverUrl: 'https://first.test', accessToken: 'secret' };
  await createStore('https://first.test', secrets).saveConnection(connection);
  expect(await createStore('https://first.test', secrets).getConnection()).toEqual(connection);
  expect(await createStore('https://second.test', secrets).getConnection()).toEqual({
    serverUrl: 'https://second.test',
    accessToken: '',
  });
});
