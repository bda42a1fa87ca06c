import { readFileSync } from 'node:fs';
import { createBackup } from '@translator-scanner/mobile/src/database/backup/create-backup';
import { restoreBackup, type RestoreOptions } from '@translator-scanner/mobile/src/database/backup/restore-backup';
import { deleteTemporaryBackupFiles } from '@translator-scanner/mobile/src/database/backup/staging';
import { readBytes } from '@translator-scanner/mobile/src/platform/file-store';
import { createBlobReader } from '../browser/blob-reader';
import type { StoredRecords } from './stored-records';
import { createTestStorage, type TestStorage } from './test-storage';

/** These files were written by format version 1 and must never be regenerated. */
export function readVersion1Fixture(name: 'backup.zip' | 'database.sqlite' | 'migration.sql' | 'records.json'): Buffer {
  return readFileSync(`${import.meta.dirname}/../../apps/mobile/test/fixtures/version-1/${name}`);
}

export const VERSION_1_RECORDS = JSON.parse(readVersion1Fixture('records.json').toString()) as StoredRecords;

export function restoreArchive(
  storage: TestStorage,
  archive: Uint8Array,
  options?: Partial<RestoreOptions>,
): Promise<boolean> {
  const reader = createBlobReader(new Blob([archive as Uint8Array<ArrayBuffer>]));
  return restoreBackup(storage, reader, { confirmRestore: async () => true, ...options });
}

export async function createArchive(storage: TestStorage): Promise<Uint8Array> {
  const { archivePath } = await createBackup(storage, { fileName: 'backup.zip' });
  return readBytes(storage.fileStore.openFile(archivePath)).finally(() => deleteTemporaryBackupFiles(storage));
}

/** Returns a storage with the records of the version 1 archive. */
export async function createPopulatedStorage(): Promise<TestStorage> {
  const storage = await createTestStorage();
  await restoreArchive(storage, readVersion1Fixture('backup.zip'));
  return storage;
}
