import { createHash } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { startModelHubMock } from '../../../../dev/server/testing/model-hub-mock.ts';
import { loadConfiguration } from '../configuration.ts';
import { ModelStore } from './model-store.ts';

const content = Buffer.from(Array.from({ length: 200_000 }, (_, index) => index % 251));
const file = {
  repository: 'owner/model',
  revision: 'abc',
  file: 'weights.bin',
  byteCount: content.length,
  sha256: createHash('sha256').update(content).digest('hex'),
};

async function createFixture(hubOptions = {}) {
  const hub = await startModelHubMock({ 'weights.bin': content }, hubOptions);
  const directory = mkdtempSync(join(tmpdir(), 'model-store-'));
  onTestFinished(() => {
    hub.close();
    rmSync(directory, { recursive: true });
  });
  const configuration = loadConfiguration({ HF_ENDPOINT: hub.url, MODEL_DIRECTORY: directory });
  const statusUpdates = [];
  const context = { signal: new AbortController().signal, updateStatus: (update) => statusUpdates.push(update) };
  const readModel = async (model = file) =>
    readFileSync((await new ModelStore(configuration).resolveFiles({ model }, context)).model);
  return { hub, directory, statusUpdates, readModel };
}

test('follows the redirect, reports progress and then uses the cache', async () => {
  const { hub, statusUpdates, readModel } = await createFixture();
  expect(content.equals(await readModel())).toBe(true);
  expect(statusUpdates[0]).toEqual({ state: 'downloading', downloadedBytes: 0, totalBytes: 200_000 });
  expect(statusUpdates.slice(-2)).toEqual([{ downloadedBytes: 200_000 }, { state: 'loading' }]);
  await readModel();
  expect(hub.requestedRanges).toHaveLength(1);
});

test.each([false, true])('resumes an interrupted download (ignoresRange: %s)', async (ignoresRange) => {
  const { hub, readModel } = await createFixture({ interruptAfterBytes: 50_000, ignoresRange });
  expect(content.equals(await readModel())).toBe(true);
  expect(hub.requestedRanges).toEqual([undefined, 'bytes=50000-']);
});

test('two stores on one directory download a file once', async () => {
  const { hub, readModel } = await createFixture();
  const results = await Promise.all([readModel(), readModel()]);
  expect(results.every((result) => content.equals(result))).toBe(true);
  expect(hub.requestedRanges).toHaveLength(1);
});

test('rejects a wrong checksum and keeps no file', async () => {
  const { directory, readModel } = await createFixture();
  await expect(readModel({ ...file, sha256: '0'.repeat(64) })).rejects.toThrow(`SHA-256 is ${file.sha256}`);
  expect(readdirSync(join(directory, 'owner/model/abc'))).toEqual([]);
});

test('names the file and the status of a refused download', async () => {
  const { readModel } = await createFixture();
  await expect(readModel({ ...file, file: 'other.bin' })).rejects.toThrow(
    'Download of owner/model/other.bin failed: HTTP 403',
  );
});
