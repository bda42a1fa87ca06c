import { defineConfig } from '@playwright/test';

const appPort = Number(process.env.E2E_PORT ?? 4310);
const appUrl = `http://127.0.0.1:${appPort}`;
const backendUrl = `http://127.0.0.1:${appPort + 1}`;

export default defineConfig({
  testDir: 'e2e',
  // The tests share one backend, whose engines use every core.
  workers: 2,
  // The fake microphone plays in real time, so a stalled machine loses audio. A pass on the retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: appUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  webServer: [
    { command: `node dev/scripts/serve-web-build.ts ${appPort} ${backendUrl}`, url: appUrl, timeout: 600_000 },
    {
      command: 'node dev/server/test-main.ts',
      url: `${backendUrl}/health/ready`,
      env: {
        HOST: '127.0.0.1',
        PORT: String(appPort + 1),
        CORS_ORIGINS: appUrl,
        LOG_LEVEL: 'error',
        DATABASE_URL: '',
        ACCESS_TOKEN: '',
      },
      timeout: 900_000,
    },
  ],
});
