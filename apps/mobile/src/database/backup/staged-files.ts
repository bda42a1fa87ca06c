import { sql } from 'kysely';
import type { FileStore } from '../../platform/file-store';
import { runAndClose } from '../../platform/run-and-close';
import type { Database } from '../database';
import { createStoredPath, listPathColumns, listReferencedPaths, parseStoredPath } from '../stored-files';
import { ArchiveError } from './archive-error';
import type { BackupArchive } from './open-archive';
import type { Progress } from './progress';
import { getStagedPath } from './staging';
import { extractEntry } from './zip/extract-entry';
import { computeCrc, readChunks } from './zip/file-chunks';

interface Extraction {
  fileStore: FileStore;
  archive: BackupArchive;
  progress: Progress;
}

interface FileMove {
  sourcePath: string;
  destinationPath: string;
}

/** Returns the validated paths to extract. They come from the rows: an entry's own name is never used as a path. */
export async function listArchivedPaths(stagedDatabase: Database, { manifest }: BackupArchive): Promise<string[]> {
  const paths = new Set<string>();
  for (const path of await listReferencedPaths(stagedDatabase)) {
    if (!parseStoredPath(path) || paths.has(path))
      throw new ArchiveError('corrupt', `Path ${path} is invalid or referenced twice`);
    paths.add(path);
  }
  for (const path of manifest.missingPaths) paths.delete(path);
  return [...paths];
}

export function extractToStaging({ fileStore, archive, progress }: Extraction, name: string): Promise<void> {
  return runAndClose(fileStore.openWriter(getStagedPath(name)), async (writer) =>
    extractEntry(archive.reader, archive.getEntry(name), async (chunk) => {
      await writer.writeChunk(chunk);
      await progress.addBytes(chunk.length);
    }),
  );
}

function isStoredFileIdentical({ fileStore, archive }: Extraction, path: string): Promise<boolean> {
  const { size, crc } = archive.getEntry(path);
  return runAndClose(
    fileStore.openReader(path),
    async (reader) => reader.size === size && (await computeCrc((addChunk) => readChunks(reader, addChunk))) === crc,
  );
}

async function assignNewPath(stagedDatabase: Database, path: string): Promise<string> {
  const newPath = await createStoredPath(stagedDatabase, parseStoredPath(path)!);
  for (const { table, column } of await listPathColumns(stagedDatabase)) {
    const update = sql`UPDATE ${sql.id(table)} SET ${sql.id(column)} = ${newPath} WHERE ${sql.id(column)} = ${path}`;
    await update.execute(stagedDatabase);
  }
  return newPath;
}

/**
 * Extracts the files at `paths` and returns the moves that put them in the store. No stored file is overwritten: an
 * identical one is reused, and a different one makes the staged row take a new path.
 */
export async function stageFiles(
  extraction: Extraction,
  stagedDatabase: Database,
  paths: readonly string[],
): Promise<FileMove[]> {
  const moves: FileMove[] = [];
  for (const path of paths) {
    await extractToStaging(extraction, path);
    const sourcePath = getStagedPath(path);
    if ((await extraction.fileStore.getFileSize(path)) === undefined) moves.push({ sourcePath, destinationPath: path });
    else if (await isStoredFileIdentical(extraction, path)) await extraction.fileStore.deleteFile(sourcePath);
    else moves.push({ sourcePath, destinationPath: await assignNewPath(stagedDatabase, path) });
  }
  return moves;
}
