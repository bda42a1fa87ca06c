import type { TaskOptions } from '../../domain/time-slicer';
import type { RangeReader } from '../../platform/file-store';
import type { Database } from '../database';
import type { MIGRATIONS } from '../migrations';
import { listReferencedPaths } from '../stored-files';
import { DATABASE_ENTRY_NAME } from './backup-format';
import { openArchive, type BackupArchive } from './open-archive';
import { createProgress } from './progress';
import { countRecords, type RecordCounts } from './record-counts';
import { replaceRows } from './replace-rows';
import { openStagedDatabase } from './staged-database';
import { extractToStaging, listArchivedPaths, stageFiles } from './staged-files';
import { getStagedPath, runInStaging, writeJournal, type BackupStorage } from './staging';

export interface BackupSummary {
  createdAt: string;
  counts: RecordCounts;
}

export interface RestoreOptions extends TaskOptions {
  /** Called once the archived database is validated. Progress restarts from 0 after it. */
  confirmRestore(summary: BackupSummary): Promise<boolean>;
  migrations?: typeof MIGRATIONS;
}

async function replaceRecords(
  storage: BackupStorage,
  { archive, stagedDatabase, paths }: { archive: BackupArchive; stagedDatabase: Database; paths: string[] },
  options: TaskOptions,
): Promise<void> {
  const { database, fileStore } = storage;
  const totalSize = [DATABASE_ENTRY_NAME, ...paths].reduce((sum, name) => sum + archive.getEntry(name).size, 0);
  const progress = createProgress(totalSize, options);
  const moves = await stageFiles({ fileStore, archive, progress }, stagedDatabase, paths);
  await writeJournal(storage, [...(await listReferencedPaths(database)), ...moves.map((move) => move.destinationPath)]);
  for (const { sourcePath, destinationPath } of moves) await fileStore.moveFile(sourcePath, destinationPath);
  await replaceRows(database, stagedDatabase, progress);
}

/**
 * Replaces all records with those of an archive, and returns false if that was not confirmed. The commit of the rows is
 * the only step that takes effect: new files are unreferenced before it, and old files are deleted after it. So a
 * rejection means that no record has changed.
 */
export function restoreBackup(storage: BackupStorage, reader: RangeReader, options: RestoreOptions): Promise<boolean> {
  return runInStaging(storage, async () => {
    const archive = await openArchive(reader);
    const progress = createProgress(archive.getEntry(DATABASE_ENTRY_NAME).size, options);
    await extractToStaging({ fileStore: storage.fileStore, archive, progress }, DATABASE_ENTRY_NAME);
    const connection = await storage.sqlDatabase.openSnapshot(getStagedPath(DATABASE_ENTRY_NAME));
    try {
      const stagedDatabase = await openStagedDatabase(storage, connection, options.migrations);
      const paths = await listArchivedPaths(stagedDatabase, archive);
      const counts = await countRecords({ database: stagedDatabase });
      await progress.reportCompletion();
      if (!(await options.confirmRestore({ createdAt: archive.manifest.createdAt, counts }))) return false;
      await replaceRecords(storage, { archive, stagedDatabase, paths }, options);
      return true;
    } finally {
      await connection.close().catch(() => undefined);
    }
  });
}
