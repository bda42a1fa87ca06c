import { open, type DB } from '@op-engineering/op-sqlite';
import type { SqlDatabase, SqlResult, SqlValue } from '../sql-database';

async function executeStatement(connection: DB, sql: string, parameters: readonly SqlValue[]): Promise<SqlResult> {
  const { rows, rowsAffected } = await connection.execute(sql, [...parameters]);
  return { rows, changedRowCount: rowsAffected };
}

/** `documentDirectory` is the absolute path of the `FileStore` root. */
export function createNativeSqlDatabase(documentDirectory: string): SqlDatabase {
  let connection: DB | undefined;
  const getConnection = (): DB => (connection ??= open({ name: 'translator-scanner.sqlite' }));
  return {
    executeStatement: async (sql, parameters) => executeStatement(getConnection(), sql, parameters),
    async writeSnapshot(path) {
      await getConnection().execute('VACUUM INTO ?', [`${documentDirectory}/${path}`]);
    },
    async openSnapshot(path) {
      const snapshot = open({ location: documentDirectory, name: path });
      return {
        executeStatement: (sql, parameters) => executeStatement(snapshot, sql, parameters),
        close: async () => snapshot.close(),
      };
    },
  };
}
