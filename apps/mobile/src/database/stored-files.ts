import { sql } from 'kysely';
import type { AppStorage } from './database';

interface NewFile {
  directory: string;
  extension: string;
  content: Uint8Array;
}

/** Call this after deleting the rows that refer to `paths`. A failure leaves an unreferenced file and loses nothing. */
export async function deleteStoredFiles({ fileStore }: AppStorage, paths: readonly (string | null)[]): Promise<void> {
  await Promise.allSettled(paths.filter((path) => path !== null).map((path) => fileStore.deleteFile(path)));
}

/**
 * Writes a file under a new unique path, then the row that refers to it, and deletes the file if either write fails.
 * `writeRow` must be one statement or one transaction. Stored files are immutable: changed content gets a new path.
 */
export async function writeFileAndRow<T>(
  storage: AppStorage,
  { directory, extension, content }: NewFile,
  writeRow: (path: string) => Promise<T>,
): Promise<T> {
  const { name } = await storage.database
    .selectNoFrom(sql<string>`lower(hex(randomblob(16)))`.as('name'))
    .executeTakeFirstOrThrow();
  const path = `${directory}/${name}.${extension}`;
  try {
    await storage.fileStore.writeFile(path, content);
    return await writeRow(path);
  } catch (error) {
    await deleteStoredFiles(storage, [path]);
    throw error;
  }
}
