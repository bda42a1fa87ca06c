import { strToU8 } from 'fflate';
import type { TaskOptions } from '../../domain/time-slicer';
import { runAndClose } from '../../platform/run-and-close';
import { createDatabase } from '../database';
import { listReferencedPaths } from '../stored-files';
import { DATABASE_ENTRY_NAME, FORMAT_VERSION, MANIFEST_ENTRY_NAME, type Manifest } from './backup-format';
import { createProgress, type Progress } from './progress';
import { getStagedPath, OUTPUT_DIRECTORY, runInStaging, type BackupStorage } from './staging';
import { readChunks } from './zip/file-chunks';
import { createZipWriter } from './zip/zip-writer';

const SNAPSHOT_PATH = getStagedPath(DATABASE_ENTRY_NAME);
const STAGED_ARCHIVE_PATH = getStagedPath('archive.zip');

export interface CreatedBackup {
  archivePath: string;
  missingFileCount: number;
}

/** Returns the paths of the files that the snapshot refers to. */
async function takeSnapshot({ database, fileStore, sqlDatabase }: BackupStorage): Promise<string[]> {
  await fileStore.writeFile(SNAPSHOT_PATH, new Uint8Array());
  // Holding the connection keeps other callers' transactions out.
  await database.connection().execute(() => sqlDatabase.writeSnapshot(SNAPSHOT_PATH));
  return runAndClose(sqlDatabase.openSnapshot(SNAPSHOT_PATH), (snapshot) =>
    listReferencedPaths(createDatabase(snapshot)),
  );
}

function writeArchive(
  { fileStore }: BackupStorage,
  manifest: Manifest,
  paths: readonly string[],
  progress: Progress,
): Promise<void> {
  return runAndClose(fileStore.openWriter(STAGED_ARCHIVE_PATH), async (writer) => {
    const zip = createZipWriter(writer);
    const addFile = (name: string, path: string): Promise<void> =>
      runAndClose(fileStore.openReader(path), (reader) =>
        zip.addEntry(name, (addChunk) =>
          readChunks(reader, (chunk) => addChunk(chunk).then(() => progress.addBytes(chunk.length))),
        ),
      );
    await zip.addEntry(MANIFEST_ENTRY_NAME, (addChunk) => addChunk(strToU8(JSON.stringify(manifest))));
    await addFile(DATABASE_ENTRY_NAME, SNAPSHOT_PATH);
    for (const path of paths) await addFile(path, path);
    await zip.writeDirectory();
  });
}

/** Writes an archive of all rows and their files. It replaces the previous archive. */
export function createBackup(
  storage: BackupStorage,
  { fileName, ...options }: TaskOptions & { fileName: string },
): Promise<CreatedBackup> {
  const { fileStore } = storage;
  return runInStaging(storage, async () => {
    await fileStore.deleteDirectory(OUTPUT_DIRECTORY);
    const manifest: Manifest = { formatVersion: FORMAT_VERSION, createdAt: new Date().toISOString(), missingPaths: [] };
    const referencedPaths = await takeSnapshot(storage);
    const presentPaths: string[] = [];
    let totalSize = (await fileStore.getFileSize(SNAPSHOT_PATH)) ?? 0;
    for (const path of referencedPaths) {
      const size = await fileStore.getFileSize(path);
      (size === undefined ? manifest.missingPaths : presentPaths).push(path);
      totalSize += size ?? 0;
    }
    const progress = createProgress(totalSize, options);
    await writeArchive(storage, manifest, presentPaths, progress);
    await progress.reportCompletion();
    const archivePath = `${OUTPUT_DIRECTORY}/${fileName}`;
    await fileStore.moveFile(STAGED_ARCHIVE_PATH, archivePath);
    return { archivePath, missingFileCount: manifest.missingPaths.length };
  });
}
