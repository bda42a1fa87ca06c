import type { SqlDatabase } from '@translator-scanner/mobile/src/platform/sql-database';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

export function createBrowserSqlDatabase(): SqlDatabase {
  let connection: SQLiteDatabase | undefined;
  return {
    async executeStatement(sql, parameters) {
      connection ??= await openDatabaseAsync('translator-scanner.sqlite');
      const statement = await connection.prepareAsync(sql);
      try {
        const result = await statement.executeAsync<Record<string, unknown>>([...parameters]);
        return { rows: await result.getAllAsync(), changedRowCount: result.changes };
      } finally {
        // Finalizing a failed statement throws a generic error that would replace the constraint error.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
  };
}
