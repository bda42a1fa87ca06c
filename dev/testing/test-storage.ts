import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import type { AppStorage } from '@translator-scanner/mobile/src/database/database';
import { openDatabase } from '@translator-scanner/mobile/src/database/open-database';
import { readBytes } from '@translator-scanner/mobile/src/platform/file-store';
import type { SnapshotConnection, SqlDatabase } from '@translator-scanner/mobile/src/platform/sql-database';
import { createMemoryFileStore } from './memory-file-store';

export type TestStorage = AppStorage & { sqlDatabase: SqlDatabase; files: Map<string, Uint8Array> };

const createTemporaryPath = (): string => join(mkdtempSync(join(tmpdir(), 'snapshot-')), 'snapshot.sqlite');
const deleteTemporaryPath = (path: string): void => rmSync(dirname(path), { recursive: true });

function openConnection(path: string): SnapshotConnection {
  const connection = new DatabaseSync(path, { enableForeignKeyConstraints: false });
  return {
    async executeStatement(sql, parameters) {
      const statement = connection.prepare(sql);
      return statement.columns().length > 0
        ? { rows: statement.all(...parameters).map((row) => ({ ...row })), changedRowCount: 0 }
        : { rows: [], changedRowCount: Number(statement.run(...parameters).changes) };
    },
    close: async () => connection.close(),
  };
}

/** Snapshots pass between SQLite and `fileStore` through temporary files. */
export function createNodeSqlDatabase(
  databasePath = ':memory:',
  fileStore = createMemoryFileStore(new Map()),
): SqlDatabase {
  const { executeStatement } = openConnection(databasePath);
  return {
    executeStatement,
    async writeSnapshot(path) {
      const temporaryPath = createTemporaryPath();
      try {
        await executeStatement('VACUUM INTO ?', [temporaryPath]);
        await fileStore.writeFile(path, new Uint8Array(readFileSync(temporaryPath)));
      } finally {
        deleteTemporaryPath(temporaryPath);
      }
    },
    async openSnapshot(path) {
      const content = await readBytes(fileStore.openFile(path));
      const temporaryPath = createTemporaryPath();
      writeFileSync(temporaryPath, content);
      const snapshot = openConnection(temporaryPath);
      return { ...snapshot, close: () => snapshot.close().finally(() => deleteTemporaryPath(temporaryPath)) };
    },
  };
}

/** Returns a migrated in-memory SQLite database with an in-memory file store. */
export async function createTestStorage(): Promise<TestStorage> {
  const files = new Map<string, Uint8Array>();
  const fileStore = createMemoryFileStore(files);
  const sqlDatabase = createNodeSqlDatabase(':memory:', fileStore);
  return { database: await openDatabase(sqlDatabase), fileStore, sqlDatabase, files };
}
