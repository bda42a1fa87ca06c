import { describe, expect, test } from 'vitest';
import { postTranslation } from '../../../../dev/server/testing/api-requests.ts';
import { SAMPLE_WAV_FILE, startScriptedServer } from '../../../../dev/server/testing/server-fixtures.ts';
import { createTestDatabase, HAS_DATABASE, startDatabaseProxy } from '../../../../dev/server/testing/test-database.ts';
import { uploadClip } from '../../../../dev/server/testing/transcript-client.ts';

const POLL_OPTIONS = { timeout: 45_000, interval: 200 };
const COMPLETED_TRANSCRIPT = { status: 'completed', text: 'Where is the station?' };

async function createJob(server) {
  const response = await uploadClip(server.url, SAMPLE_WAV_FILE, 'en');
  expect(response.status).toBe(202);
  return (await response.json()).id;
}

async function getTranscript(server, id) {
  return (await fetch(`${server.url}/api/transcripts/${id}`)).json();
}

describe.skipIf(!HAS_DATABASE)('replicas', { timeout: 120_000 }, () => {
  test('a job uploaded to one replica is polled on another, and completes after its replica is killed', async () => {
    const DATABASE_URL = await createTestDatabase();
    const firstReplica = await startScriptedServer({ DATABASE_URL, TRANSCRIPTION_DELAY_MS: '300000' });
    const id = await createJob(firstReplica);
    await expect.poll(() => getTranscript(firstReplica, id), POLL_OPTIONS).toEqual({ id, status: 'processing' });
    const secondReplica = await startScriptedServer({ DATABASE_URL });
    expect(await getTranscript(secondReplica, id)).toEqual({ id, status: 'processing' });
    await firstReplica.stop('SIGKILL');
    await expect.poll(() => getTranscript(secondReplica, id), POLL_OPTIONS).toMatchObject(COMPLETED_TRANSCRIPT);
    expect(await secondReplica.stop()).toBe(0);
  });

  test('replicas that start together on an empty database share the rate limit', async () => {
    const environment = { DATABASE_URL: await createTestDatabase(), RATE_LIMIT_PER_MINUTE: '3' };
    const replicas = await Promise.all([startScriptedServer(environment), startScriptedServer(environment)]);
    const statuses = [];
    for (const { url } of [...replicas, ...replicas])
      statuses.push((await uploadClip(url, SAMPLE_WAV_FILE, 'en')).status);
    expect(statuses).toEqual([202, 202, 202, 429]);
  });

  test('a database outage, at startup or later, gives 503 for transcripts only and ends without a restart', async () => {
    const proxy = await startDatabaseProxy(await createTestDatabase());
    proxy.setAvailability(false);
    const server = await startScriptedServer({ DATABASE_URL: proxy.url });
    const getPollStatus = async () => (await fetch(`${server.url}/api/transcripts/${crypto.randomUUID()}`)).status;
    for (let outageIndex = 0; outageIndex < 2; outageIndex++) {
      expect((await uploadClip(server.url, SAMPLE_WAV_FILE, 'en')).status).toBe(503);
      expect(await getPollStatus()).toBe(503);
      expect((await postTranslation(server.url, 'Good morning')).status).toBe(200);
      proxy.setAvailability(true);
      await expect.poll(getPollStatus, POLL_OPTIONS).toBe(404);
      const id = await createJob(server);
      await expect.poll(() => getTranscript(server, id), POLL_OPTIONS).toMatchObject(COMPLETED_TRANSCRIPT);
      proxy.setAvailability(false);
    }
    expect(await server.stop()).toBe(0);
  });

  test('the rate limit still applies during a database outage', async () => {
    const proxy = await startDatabaseProxy(await createTestDatabase());
    const server = await startScriptedServer({ DATABASE_URL: proxy.url, RATE_LIMIT_PER_MINUTE: '2' });
    const getStatus = async () => (await fetch(`${server.url}/api/languages`)).status;
    expect(await getStatus()).toBe(200);
    proxy.setAvailability(false);
    expect([await getStatus(), await getStatus()]).toEqual([200, 429]);
  });
});
