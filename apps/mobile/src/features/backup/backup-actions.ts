import { createBackup, type CreatedBackup } from '../../database/backup/create-backup';
import { restoreBackup, type RestoreOptions } from '../../database/backup/restore-backup';
import { deleteTemporaryBackupFiles, type BackupStorage } from '../../database/backup/staging';
import type { TaskOptions } from '../../domain/time-slicer';
import type { RangeReader } from '../../platform/file-store';
import type { ShareService } from '../../platform/share-service';

/** On Android, the receiving app may read the archive after the share sheet has closed. */
const ARCHIVE_RETENTION_MS = 10 * 60_000;

let deletionTimer: ReturnType<typeof setTimeout> | undefined;

function createArchiveName(date: Date): string {
  const localTime = new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString();
  return `translator-scanner-${localTime.slice(0, 16).replace('T', '-').replace(':', '')}.zip`;
}

export async function shareBackup(
  storage: BackupStorage,
  shareService: ShareService,
  options: TaskOptions,
): Promise<CreatedBackup> {
  clearTimeout(deletionTimer);
  const backup = await createBackup(storage, { ...options, fileName: createArchiveName(new Date()) });
  try {
    await shareService.shareStoredFile(backup.archivePath, 'application/zip');
  } catch (error) {
    await deleteTemporaryBackupFiles(storage);
    throw error;
  }
  deletionTimer = setTimeout(() => void deleteTemporaryBackupFiles(storage), ARCHIVE_RETENTION_MS);
  return backup;
}

export async function restorePickedArchive(
  storage: BackupStorage,
  uri: string,
  options: RestoreOptions,
): Promise<boolean> {
  let reader: RangeReader | undefined;
  try {
    reader = await storage.fileStore.openTemporaryReader(uri);
    return await restoreBackup(storage, reader, options);
  } finally {
    await Promise.allSettled([reader?.close(), storage.fileStore.deleteTemporaryFile(uri)]);
  }
}
