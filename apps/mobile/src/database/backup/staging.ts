import { strToU8 } from 'fflate';
import type { SqlDatabase } from '../../platform/sql-database';
import type { AppStorage } from '../database';
import { listReferencedPaths, parseStoredPath } from '../stored-files';

export type BackupStorage = AppStorage & { sqlDatabase: SqlDatabase };

export const OUTPUT_DIRECTORY = 'backup-output';
const STAGING_DIRECTORY = 'backup-staging';
const JOURNAL_PATH = getStagedPath('journal.txt');

let previousOperation: Promise<unknown> = Promise.resolve();

export function getStagedPath(name: string): string {
  return `${STAGING_DIRECTORY}/${name}`;
}

/** Records the stored files that a restore may leave unreferenced, whether it commits, fails or is killed. */
export function writeJournal({ fileStore }: AppStorage, paths: readonly string[]): Promise<void> {
  return fileStore.writeFile(JOURNAL_PATH, strToU8(paths.join('\n')));
}

async function clearStaging({ database, fileStore }: AppStorage): Promise<void> {
  if (await fileStore.getFileSize(JOURNAL_PATH)) {
    const journal = await (await fileStore.openFile(JOURNAL_PATH)).text();
    const referencedPaths = new Set(await listReferencedPaths(database));
    for (const path of journal.split('\n'))
      if (parseStoredPath(path) && !referencedPaths.has(path)) await fileStore.deleteFile(path);
  }
  await fileStore.deleteDirectory(STAGING_DIRECTORY);
}

/** Gives `operation` exclusive use of an empty staging directory. A failed cleanup is repeated by the next call. */
export function runInStaging<T>(storage: AppStorage, operation: () => Promise<T>): Promise<T> {
  const result = previousOperation.then(async () => {
    await clearStaging(storage);
    return operation().finally(() => clearStaging(storage).catch(() => undefined));
  });
  previousOperation = result.catch(() => undefined);
  return result;
}

/** Deletes the last archive and the files of an interrupted backup or restore. Never rejects. */
export function deleteTemporaryBackupFiles(storage: AppStorage): Promise<void> {
  return runInStaging(storage, () => storage.fileStore.deleteDirectory(OUTPUT_DIRECTORY)).catch(() => undefined);
}
