import { once } from 'node:events';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createTestDatabase, HAS_DATABASE, queryDatabase } from '../../../../dev/server/testing/test-database.ts';
import { createMemoryTranscriptQueue } from '../transcription/memory-transcript-queue.ts';
import { DEFAULT_TRANSCRIPT_QUEUE_LIMITS } from '../transcription/transcript-queue.ts';
import { PostgresTranscriptQueue } from './postgres-transcript-queue.ts';

const REQUEST = { samples: Float32Array.of(0, 0.25, -1, 1).subarray(1), language: 'de' };
const TIMEOUT_MS = 30_000;
const POLL_OPTIONS = { timeout: TIMEOUT_MS, interval: 200 };

async function createMemoryQueue(processJob, limits) {
  const queue = createMemoryTranscriptQueue(processJob, { ...DEFAULT_TRANSCRIPT_QUEUE_LIMITS, ...limits });
  onTestFinished(() => queue.close());
  return queue;
}

async function createPostgresQueue(processJob, limits, options) {
  const queue = new PostgresTranscriptQueue({
    databaseUrl: options?.databaseUrl ?? (await createTestDatabase()),
    processJob,
    isProcessorReady: () => true,
    limits: { ...DEFAULT_TRANSCRIPT_QUEUE_LIMITS, ...limits },
    logger: { warn: () => undefined },
    ...options,
  });
  onTestFinished(() => queue.close());
  await queue.start();
  return queue;
}

for (const [name, createQueue, isAvailable] of [
  ['memory', createMemoryQueue, true],
  ['PostgreSQL', createPostgresQueue, HAS_DATABASE],
]) {
  describe.skipIf(!isAvailable)(`${name} transcript queue`, () => {
    test('passes each request unchanged and returns any text unchanged', async () => {
      const texts = ['Wo ist der Bahnhof? 🚉', '', `'); DROP TABLE job; -- \\ " \0 \ud800`];
      const requests = [];
      const queue = await createQueue(async (request) => texts[requests.push(request) - 1]);
      for (const text of texts) {
        const id = await queue.enqueueJob(REQUEST);
        expect(id).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f-]{21}$/);
        expect(await queue.pollJob(id, TIMEOUT_MS)).toEqual({ id, status: 'completed', text });
      }
      expect(requests).toEqual([REQUEST, REQUEST, REQUEST]);
    });

    test('reports progress, bounds concurrent uploads, and accepts jobs again once they end', async () => {
      const result = Promise.withResolvers();
      const queue = await createQueue(() => result.promise, { maxPendingJobCount: 2 });
      const firstId = await queue.enqueueJob(REQUEST);
      await expect.poll(() => queue.pollJob(firstId, 0), POLL_OPTIONS).toMatchObject({ status: 'processing' });
      const uploads = await Promise.allSettled([1, 2, 3].map(() => queue.enqueueJob(REQUEST)));
      expect(uploads.map(({ reason }) => reason?.code).sort()).toEqual(['server_busy', 'server_busy', undefined]);
      const secondId = uploads.find(({ value }) => value).value;
      expect(await queue.pollJob(secondId, 50)).toEqual({ id: secondId, status: 'queued' });
      result.resolve('Hallo');
      expect(await queue.pollJob(secondId, TIMEOUT_MS)).toMatchObject({ status: 'completed' });
      await expect(queue.enqueueJob(REQUEST)).resolves.toBeTypeOf('string');
    });

    test('reports a failure without its message and does not retry it', async () => {
      let callCount = 0;
      const queue = await createQueue(() => Promise.reject(new Error(`Confidential text ${callCount++}`)));
      const id = await queue.enqueueJob(REQUEST);
      expect(await queue.pollJob(id, TIMEOUT_MS)).toEqual({ id, status: 'error', error: 'Transcription failed' });
      expect(callCount).toBe(1);
    });

    test('returns undefined for an unknown, malformed or expired id', async () => {
      const queue = await createQueue(async () => 'Hallo', { retentionMs: 1 });
      for (const id of [crypto.randomUUID(), 't_01', "'\0"]) expect(await queue.pollJob(id, 0)).toBeUndefined();
      const id = await queue.enqueueJob(REQUEST);
      await expect.poll(() => queue.pollJob(id, 0), POLL_OPTIONS).toBeUndefined();
    });

    test('close aborts the running job', async () => {
      const jobSignal = Promise.withResolvers();
      const queue = await createQueue(async (_request, signal) => {
        jobSignal.resolve(signal);
        await once(signal, 'abort');
        signal.throwIfAborted();
      });
      await queue.enqueueJob(REQUEST);
      const signal = await jobSignal.promise;
      await queue.close();
      expect(signal.aborted).toBe(true);
    });
  });
}

describe.skipIf(!HAS_DATABASE)('PostgreSQL storage', () => {
  test('deletes the audio and the transcript from every table on expiry', async () => {
    const databaseUrl = await createTestDatabase();
    const dumpSchema = async () =>
      JSON.stringify(await queryDatabase(databaseUrl, "SELECT schema_to_xml('translator_scanner', false, false, '')"));
    const encodedAudio = Buffer.from(REQUEST.samples.slice().buffer).toString('base64');
    const result = Promise.withResolvers();
    const queue = await createPostgresQueue(() => result.promise, { retentionMs: 3000 }, { databaseUrl });
    const id = await queue.enqueueJob(REQUEST);
    expect(await dumpSchema()).toContain(encodedAudio);
    result.resolve('Confidential transcript');
    await expect.poll(dumpSchema, POLL_OPTIONS).toContain('Confidential transcript');
    await expect.poll(dumpSchema, POLL_OPTIONS).not.toContain(id);
    expect(await dumpSchema()).not.toContain('Confidential transcript');
    expect(await dumpSchema()).not.toContain(encodedAudio);
  });

  test('a replica takes no job until its engine is ready, and then takes the job of a closed replica', async () => {
    const databaseUrl = await createTestDatabase();
    let isReady = false;
    const loadingQueue = await createPostgresQueue(
      async () => 'Hallo',
      {},
      { databaseUrl, isProcessorReady: () => isReady },
    );
    const id = await loadingQueue.enqueueJob(REQUEST);
    expect(await loadingQueue.pollJob(id, 200)).toMatchObject({ status: 'queued' });
    const closingQueue = await createPostgresQueue(() => new Promise(() => undefined), {}, { databaseUrl });
    await expect.poll(() => loadingQueue.pollJob(id, 0), POLL_OPTIONS).toMatchObject({ status: 'processing' });
    isReady = true;
    await closingQueue.close();
    expect(await loadingQueue.pollJob(id, TIMEOUT_MS)).toEqual({ id, status: 'completed', text: 'Hallo' });
  });
});
