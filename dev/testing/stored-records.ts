import { hash } from 'node:crypto';
import type { TestStorage } from './test-storage';

export interface StoredRecords {
  rows: Record<string, Record<string, unknown>[]>;
  /** SHA-256 digests by path. */
  fileHashes: Record<string, string>;
}

/** Returns every row and every file, including temporary files. */
export async function readStoredRecords({ database, sqlDatabase, files }: TestStorage): Promise<StoredRecords> {
  const rows: StoredRecords['rows'] = {};
  for (const { name } of await database.introspection.getTables())
    rows[name] = (await sqlDatabase.executeStatement(`SELECT * FROM ${name} ORDER BY rowid`, [])).rows;
  return { rows, fileHashes: Object.fromEntries([...files].map(([path, content]) => [path, hash('sha256', content)])) };
}
