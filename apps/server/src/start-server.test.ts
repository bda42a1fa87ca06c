import { spawnSync } from 'node:child_process';
import { expect, test, vi } from 'vitest';
import { postJson, postTranslation } from '../../../dev/server/testing/api-requests.ts';
import {
  createSampleImageRequest,
  SAMPLE_WAV_FILE,
  startScriptedServer,
} from '../../../dev/server/testing/server-fixtures.ts';
import { isProcessRunning } from '../../../dev/server/testing/server-process.ts';
import { uploadClip } from '../../../dev/server/testing/transcript-client.ts';

async function waitForInferencePid(server) {
  return Number(await vi.waitUntil(() => /Segment sent to process (\d+)\n/.exec(server.getOutput())?.[1], 30_000));
}

test('an invalid configuration is printed without a stack trace or a value', () => {
  const { status, stderr } = spawnSync(process.execPath, [`${import.meta.dirname}/main.ts`], {
    env: { PORT: 'eighty', DATABASE_URL: 'mysql://user:confidential@127.0.0.1/app' },
    encoding: 'utf8',
  });
  expect(status).toBe(1);
  expect(stderr).toMatch(/^Invalid configuration:.*PORT.*postgresql:\/\/.*DATABASE_URL/s);
  expect(stderr).not.toMatch(/\.ts|confidential/);
});

test('a port in use is printed without a stack trace', async () => {
  const { port } = new URL((await startScriptedServer()).url);
  const { message } = await startScriptedServer({ PORT: port }).catch((error) => error);
  expect(message).toMatch(new RegExp(`exited with code 1.*PORT=${port}: listen EADDRINUSE`, 's'));
  expect(message).not.toContain('    at ');
});

test('SIGTERM completes the requests in progress, then ends the server and its inference process', async () => {
  const server = await startScriptedServer();
  const responsePromise = postTranslation(server.url, 'slow request');
  const inferencePid = await waitForInferencePid(server);
  expect(await server.stop('SIGTERM')).toBe(0);
  expect(await (await responsePromise).json()).toMatchObject({ translation: 'slow request' });
  expect(isProcessRunning(inferencePid)).toBe(false);
});

test('a killed inference process fails only its own request', async () => {
  const server = await startScriptedServer();
  const waitingResponse = postTranslation(server.url, 'slow request');
  await waitForInferencePid(server);
  const crashResponse = await postTranslation(server.url, 'crash');
  expect([crashResponse.status, crashResponse.headers.get('retry-after')]).toEqual([503, '2']);
  expect((await waitingResponse).status).toBe(200);
  expect((await postTranslation(server.url, 'later request')).status).toBe(200);
});

test('no user text, job id or access token appears in the output', async () => {
  const server = await startScriptedServer({ LOG_LEVEL: 'debug' });
  const { url } = server;
  const init = { headers: { authorization: 'Bearer confidential-token' } };
  const imageRequest = await createSampleImageRequest();
  const { id } = await (await uploadClip(url, SAMPLE_WAV_FILE, 'en')).json();
  const responses = await Promise.all([
    postTranslation(url, 'confidential text', init),
    postTranslation(url, 'throw confidential text', init),
    postJson(`${url}/api/translate`, { text: 'confidential', source: 'confidential' }, init),
    fetch(`${url}/api/translate`, {
      method: 'POST',
      headers: { ...init.headers, 'content-type': 'application/json' },
      body: '{confidential',
    }),
    fetch(`${url}/api/confidential?text=confidential`, init),
    fetch(`${url}/api/confidential%zz`, init),
    postJson(`${url}/api/read-image`, { ...imageRequest, target: 'fr' }, init),
    fetch(`${url}/api/transcripts/${id}?pollTimeoutMs=1000`, init),
  ]);
  expect(responses.map(({ status }) => status)).toEqual([200, 500, 400, 400, 404, 400, 200, 200]);
  await server.stop();
  expect(server.getOutput()).toMatch(/"route":"\/api\/transcripts\/:id"/);
  expect(server.getOutput()).toMatch(/translateSegment.*Unhandled error/);
  for (const text of ['confidential', 'Good morning', 'station', id, imageRequest.data.slice(0, 20)]) {
    expect(server.getOutput()).not.toContain(text);
  }
});
