import { expect, test } from 'vitest';
import { loadConfiguration } from './configuration.ts';

test('defaults to loopback, local engines and no trusted proxy or origin', () => {
  expect(loadConfiguration({ PORT: '', OPENAI_API_KEY: 'unrelated' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    CORS_ORIGINS: [],
    TRUSTED_PROXIES: [],
    TRANSLATION_PROVIDER: 'local',
    TRANSCRIPTION_PROVIDER: 'local',
  });
});

test('normalizes lists and secrets', () => {
  expect(
    loadConfiguration({
      CORS_ORIGINS: 'https://App.example.com/, http://localhost:8081,',
      TRUSTED_PROXIES: 'loopback, 10.0.0.0/8,::1',
      ACCESS_TOKEN: 'token\n',
    }),
  ).toMatchObject({
    CORS_ORIGINS: ['https://app.example.com', 'http://localhost:8081'],
    TRUSTED_PROXIES: ['loopback', '10.0.0.0/8', '::1'],
    ACCESS_TOKEN: 'token',
  });
});

test.each([
  [{ PORT: '70000' }, 'PORT'],
  [{ RATE_LIMIT_PER_MINUTE: '0' }, 'RATE_LIMIT_PER_MINUTE'],
  [{ CORS_ORIGINS: '*' }, 'CORS_ORIGINS'],
  [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES'],
  [{ TRUSTED_PROXIES: '0.0.0.0/0' }, 'TRUSTED_PROXIES'],
  [{ ACCESS_TOKEN: ' ' }, 'ACCESS_TOKEN'],
  [{ ACCESS_TOKEN: 'schlüssel' }, 'ACCESS_TOKEN'],
  [{ TRANSLATION_PROVIDER: 'other' }, 'TRANSLATION_PROVIDER'],
  [{ TRANSLATION_PROVIDER: 'deepl' }, 'TRANSLATION_API_KEY'],
  [{ TRANSLATION_PROVIDER: 'openai', TRANSLATION_API_MODEL: 'model' }, 'TRANSLATION_API_URL'],
  [{ TRANSCRIPTION_PROVIDER: 'openai', TRANSCRIPTION_API_URL: 'http://localhost/v1' }, 'TRANSCRIPTION_API_MODEL'],
])('rejects %o and names %s', (environment, variableName) => {
  expect(() => loadConfiguration(environment)).toThrow(`at ${variableName}`);
});
