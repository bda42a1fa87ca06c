import { expect, onTestFinished, test } from 'vitest';
import { renderTextImage } from './ocr/render-text-image.ts';
import { postJson } from './testing/api-requests.ts';
import { SAMPLE_WAV_FILE } from './testing/server-fixtures.ts';
import { startServerProcess } from './testing/server-process.ts';
import { transcribeClip } from './testing/transcript-client.ts';

test('the native libraries print no user text', async () => {
  const server = await startServerProcess({
    entryPath: 'dev/server/test-main.ts',
    environment: { LOG_LEVEL: 'debug' },
  });
  onTestFinished(() => server.stop());
  const image = await (await renderTextImage([{ text: 'Good morning', x: 40, y: 160 }])).png().toBuffer();
  const response = await postJson(`${server.url}/api/read-image`, {
    mimeType: 'image/png',
    data: image.toString('base64'),
    target: 'fr',
  });
  expect(await response.json()).toMatchObject({ text: 'Good morning', translation: expect.stringMatching(/^Bon/) });
  expect((await transcribeClip(server.url, SAMPLE_WAV_FILE, 'en')).text).toContain('museum');
  expect(await server.stop()).toBe(0);
  expect(server.getOutput()).not.toMatch(/morning|Bonjour|museum/);
});
