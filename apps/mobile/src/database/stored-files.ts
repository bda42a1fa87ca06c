import { sql } from 'kysely';
import type { AppStorage, Database } from './database';

const STORED_DIRECTORIES = ['camera', 'codes', 'pages', 'voice'] as const;

interface FileLocation {
  directory: (typeof STORED_DIRECTORIES)[number];
  extension: string;
}

export async function createStoredPath(database: Database, { directory, extension }: FileLocation): Promise<string> {
  const { name } = await database
    .selectNoFrom(sql<string>`lower(hex(randomblob(16)))`.as('name'))
    .executeTakeFirstOrThrow();
  return `${directory}/${name}.${extension}`;
}

/** Returns undefined for a `path` that `createStoredPath` cannot have returned. */
export function parseStoredPath(path: string): FileLocation | undefined {
  const [, directoryName, extension] = /^([a-z]+)\/[0-9a-f]{32}\.([a-z0-9]{1,8})$/.exec(path) ?? [];
  const directory = STORED_DIRECTORIES.find((name) => name === directoryName);
  return directory && extension ? { directory, extension } : undefined;
}

/** Every column that holds the path of a stored file has a name that ends in `Path`. */
export async function listPathColumns(database: Database): Promise<{ table: string; column: string }[]> {
  return (await database.introspection.getTables()).flatMap(({ name: table, columns }) =>
    columns.filter(({ name }) => name.endsWith('Path')).map(({ name: column }) => ({ table, column })),
  );
}

/** Returns one element for each reference from a row to a file. */
export async function listReferencedPaths(database: Database): Promise<string[]> {
  const selects = (await listPathColumns(database)).map(
    ({ table, column }) => sql`SELECT ${sql.id(column)} AS path FROM ${sql.id(table)} WHERE ${sql.id(column)} NOT NULL`,
  );
  const { rows } = await sql<{ path: string }>`${sql.join(selects, sql` UNION ALL `)}`.execute(database);
  return rows.map(({ path }) => path);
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
  { content, ...location }: FileLocation & { content: Uint8Array },
  writeRow: (path: string) => Promise<T>,
): Promise<T> {
  const path = await createStoredPath(storage.database, location);
  try {
    await storage.fileStore.writeFile(path, content);
    return await writeRow(path);
  } catch (error) {
    await deleteStoredFiles(storage, [path]);
    throw error;
  }
}
