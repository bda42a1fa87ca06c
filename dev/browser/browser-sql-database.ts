import { readBytes, type FileStore } from '@translator-scanner/mobile/src/platform/file-store';
import type { SqlDatabase, SqlResult, SqlValue } from '@translator-scanner/mobile/src/platform/sql-database';
import { deleteDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

const SNAPSHOT_NAME = 'snapshot.sqlite';

async function executeStatement(
  connection: SQLiteDatabase,
  sql: string,
  parameters: readonly SqlValue[],
): Promise<SqlResult> {
  const statement = await connection.prepareAsync(sql);
  try {
    const result = await statement.executeAsync<Record<string, unknown>>([...parameters]);
    return { rows: await result.getAllAsync(), changedRowCount: result.changes };
  } finally {
    // Finalizing a failed statement throws a generic error that would replace the constraint error.
    await statement.finalizeAsync().catch(() => undefined);
  }
}

async function deletePooledSnapshot(): Promise<void> {
  for (const name of [SNAPSHOT_NAME, `${SNAPSHOT_NAME}-journal`]) await deleteDatabaseAsync(name);
}

async function openConnection(): Promise<SQLiteDatabase> {
  // A reload during `writeSnapshot` leaves its files in the pool.
  await deletePooledSnapshot();
  return openDatabaseAsync('translator-scanner.sqlite');
}

/** expo-sqlite keeps its files in a pool of six outside `fileStore`, so a snapshot crosses over in memory. */
export function createBrowserSqlDatabase(fileStore: FileStore): SqlDatabase {
  let connection: SQLiteDatabase | undefined;
  const getConnection = async (): Promise<SQLiteDatabase> => (connection ??= await openConnection());
  return {
    executeStatement: async (sql, parameters) => executeStatement(await getConnection(), sql, parameters),
    async writeSnapshot(path) {
      try {
        await executeStatement(await getConnection(), 'VACUUM INTO ?', [SNAPSHOT_NAME]);
        const snapshot = await openDatabaseAsync(SNAPSHOT_NAME);
        await fileStore.writeFile(path, await snapshot.serializeAsync().finally(() => snapshot.closeAsync()));
      } finally {
        await deletePooledSnapshot();
      }
    },
    async openSnapshot(path) {
      const content = await readBytes(fileStore.openFile(path));
      const options = { useNewConnection: true };
      const snapshot = await (content.length > 0
        ? deserializeDatabaseAsync(content, options)
        : openDatabaseAsync(':memory:', options));
      return {
        executeStatement: (sql, parameters) => executeStatement(snapshot, sql, parameters),
        close: () => snapshot.closeAsync(),
      };
    },
  };
}
