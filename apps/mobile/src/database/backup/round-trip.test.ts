import * as fc from 'fast-check';
import { unzipSync } from 'fflate';
import { expect, test, vi } from 'vitest';
import {
  createArchive,
  createPopulatedStorage,
  readVersion1Fixture,
  restoreArchive,
  VERSION_1_RECORDS,
} from '../../../../../dev/testing/backup-fixtures';
import { readStoredRecords } from '../../../../../dev/testing/stored-records';
import { createTestStorage } from '../../../../../dev/testing/test-storage';
import { insertFeedback } from '../feedback-repository';
import { insertGeneratedCode } from '../generated-code-repository';
import { deleteHistory } from '../history-repository';
import { createBackup } from './create-backup';

const { pngPath } = VERSION_1_RECORDS.rows.generatedCodes[0];

const saveCode = (storage, content) =>
  insertGeneratedCode(storage, { label: 'A', content: 'a', format: 'qr' }, content);

async function expectRoundTrip(source) {
  const destination = await createPopulatedStorage();
  expect(await restoreArchive(destination, await createArchive(source))).toBe(true);
  expect(await readStoredRecords(destination)).toEqual(await readStoredRecords(source));
}

test('an empty backup replaces all rows and deletes their files', async () => {
  await expectRoundTrip(await createTestStorage());
});

test('preserves arbitrary text and row order across batches', async () => {
  const storage = await createTestStorage();
  const texts = await fc.sample(fc.string({ unit: 'binary' }), { numRuns: 600, seed: 1 });
  for (const text of [...texts, '0012', '1e3', 'null', '["a"]', '"\\u0041"', 'a\0b'])
    await insertFeedback(storage, { stars: 5, text });
  await expectRoundTrip(storage);
});

test('preserves empty files, files of several chunks and files that contain ZIP signatures', async () => {
  const storage = await createTestStorage();
  const signatures = Buffer.alloc(2_500_000, 'PK\x03\x04PK\x07\x08PK\x01\x02PK\x05\x06.');
  for (const content of [new Uint8Array(), readVersion1Fixture('backup.zip'), signatures])
    await saveCode(storage, content);
  await expectRoundTrip(storage);
});

test('an archive contains neither deleted text nor unreferenced files', async () => {
  const storage = await createPopulatedStorage();
  await deleteHistory(storage, 'all');
  const referencedPaths = [...storage.files.keys()];
  storage.files.set('recording-1.wav', Uint8Array.of(1));
  const archive = await createArchive(storage);
  expect(Object.keys(unzipSync(archive)).sort()).toEqual(
    ['database.sqlite', 'translator-scanner-backup.json', ...referencedPaths].sort(),
  );
  expect(['Umsatz steigt', 'Good morning'].map((text) => Buffer.from(archive).includes(text))).toEqual([true, false]);
});

test('a backup waits for a concurrent transaction', async () => {
  const storage = await createTestStorage();
  const transaction = await storage.database.startTransaction().execute();
  const archive = createArchive(storage);
  await vi.waitUntil(() => storage.files.size > 0);
  await insertFeedback({ database: transaction }, { stars: 3, text: 'Concurrent row' });
  await transaction.commit().execute();
  expect(Buffer.from(await archive).includes('Concurrent row')).toBe(true);
});

test('a file that is missing from the device is reported and prevents neither backup nor restore', async () => {
  const storage = await createPopulatedStorage();
  storage.files.delete((await saveCode(storage, Uint8Array.of(1))).pngPath);
  expect(await createBackup(storage, { fileName: 'backup.zip' })).toMatchObject({ missingFileCount: 1 });
  await expectRoundTrip(storage);
});

test('an archived file takes a new path when a different file has its path', async () => {
  const storage = await createPopulatedStorage();
  storage.files.set(pngPath, storage.files.get(pngPath).toReversed());
  await restoreArchive(storage, readVersion1Fixture('backup.zip'));
  const { rows, fileHashes } = await readStoredRecords(storage);
  const { [pngPath]: expectedHash, ...otherHashes } = VERSION_1_RECORDS.fileHashes;
  expect(rows.generatedCodes[0].pngPath).not.toBe(pngPath);
  expect(fileHashes).toEqual({ ...otherHashes, [rows.generatedCodes[0].pngPath]: expectedHash });
});

test('the confirmation receives the date and counts, and a refusal changes nothing', async () => {
  const storage = await createTestStorage();
  const initialRecords = await readStoredRecords(storage);
  const confirmRestore = vi.fn(async () => false);
  expect(await restoreArchive(storage, readVersion1Fixture('backup.zip'), { confirmRestore })).toBe(false);
  expect(confirmRestore).toHaveBeenCalledExactlyOnceWith({
    createdAt: '2027-01-05T12:00:00.000Z',
    counts: { translations: 4, conversations: 1, documents: 1, priceItems: 3, generatedCodes: 1, scanEvents: 2 },
  });
  expect(await readStoredRecords(storage)).toEqual(initialRecords);
});

test('an aborted backup or restore changes nothing', async () => {
  const storage = await createTestStorage();
  await saveCode(storage, Uint8Array.of(1));
  const initialRecords = await readStoredRecords(storage);
  const controller = new AbortController();
  const confirmRestore = async () => {
    controller.abort();
    return true;
  };
  const { signal } = controller;
  await expect(restoreArchive(storage, readVersion1Fixture('backup.zip'), { signal, confirmRestore })).rejects.toThrow(
    'aborted',
  );
  await expect(createBackup(storage, { signal, fileName: 'backup.zip' })).rejects.toThrow('aborted');
  expect(await readStoredRecords(storage)).toEqual(initialRecords);
});
