import { open, type DB } from '@op-engineering/op-sqlite';
import type { SqlDatabase } from '../sql-database';

export function createNativeSqlDatabase(): SqlDatabase {
  let connection: DB | undefined;
  return {
    async executeStatement(sql, parameters) {
      connection ??= open({ name: 'translator-scanner.sqlite' });
      const { rows, rowsAffected } = await connection.execute(sql, [...parameters]);
      return { rows, changedRowCount: rowsAffected };
    },
  };
}
