import { DatabaseSync } from 'node:sqlite';
import type { AppStorage } from '@translator-scanner/mobile/src/database/database';
import { openDatabase } from '@translator-scanner/mobile/src/database/open-database';
import type { FileStore } from '@translator-scanner/mobile/src/platform/file-store';
import type { SqlDatabase } from '@translator-scanner/mobile/src/platform/sql-database';

export function createNodeSqlDatabase(path = ':memory:'): SqlDatabase {
  const connection = new DatabaseSync(path, { enableForeignKeyConstraints: false });
  return {
    async executeStatement(sql, parameters) {
      const statement = connection.prepare(sql);
      return statement.columns().length > 0
        ? { rows: statement.all(...parameters).map((row) => ({ ...row })), changedRowCount: 0 }
        : { rows: [], changedRowCount: Number(statement.run(...parameters).changes) };
    },
  };
}

/** `files` is keyed by path, and by URI for temporary files. */
export function createMemoryFileStore(files: Map<string, Uint8Array>): FileStore {
  const openFile = async (path: string): Promise<Blob> => {
    const content = files.get(path);
    if (!content) throw new Error(`File ${path} does not exist`);
    return new Blob([content as Uint8Array<ArrayBuffer>]);
  };
  const deleteFile = async (path: string): Promise<void> => void files.delete(path);
  return {
    writeFile: async (path, content) => void files.set(path, content),
    getFileUri: async (path) => path,
    openFile,
    deleteFile,
    openTemporaryFile: openFile,
    deleteTemporaryFile: deleteFile,
  };
}

/** Returns a migrated in-memory SQLite database with an in-memory file store. */
export async function createTestStorage(): Promise<
  AppStorage & { sqlDatabase: SqlDatabase; files: Map<string, Uint8Array> }
> {
  const files = new Map<string, Uint8Array>();
  const sqlDatabase = createNodeSqlDatabase();
  return { database: await openDatabase(sqlDatabase), fileStore: createMemoryFileStore(files), sqlDatabase, files };
}
