import {
  CompiledQuery,
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Driver,
} from 'kysely';
import type { FileStore } from '../platform/file-store';
import type { SqlConnection, SqlValue } from '../platform/sql-database';
import type { BarcodeTables } from './tables/barcode-tables';
import type { DocumentTables } from './tables/document-tables';
import type { PriceTables } from './tables/price-tables';
import type { SettingsTables } from './tables/settings-tables';
import type { TranslationTables } from './tables/translation-tables';
import type { VoiceTables } from './tables/voice-tables';

export type DatabaseSchema = BarcodeTables &
  DocumentTables &
  PriceTables &
  SettingsTables &
  TranslationTables &
  VoiceTables;
export type Database = Kysely<DatabaseSchema>;

/** The first argument of every repository function. */
export interface AppStorage {
  database: Database;
  fileStore: FileStore;
}

// Kysely serializes access to the single connection, so no query runs inside another caller's transaction.
function createDriver(sqlConnection: SqlConnection): Driver {
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery) {
      const { rows, changedRowCount } = await sqlConnection.executeStatement(sql, parameters as SqlValue[]);
      return { rows: rows as Row[], numAffectedRows: BigInt(changedRowCount) };
    },
    streamQuery() {
      throw new Error('SqlConnection does not support streaming');
    },
  };
  const executeSql = async (sql: string): Promise<void> => void (await connection.executeQuery(CompiledQuery.raw(sql)));
  return {
    init: () => Promise.resolve(),
    acquireConnection: () => Promise.resolve(connection),
    beginTransaction: () => executeSql('BEGIN IMMEDIATE'),
    commitTransaction: () => executeSql('COMMIT'),
    // After a full disk SQLite has already rolled back; the error of this ROLLBACK would hide the original one.
    rollbackTransaction: () => executeSql('ROLLBACK').catch(() => undefined),
    releaseConnection: () => Promise.resolve(),
    destroy: () => Promise.resolve(),
  };
}

export function createDatabase(sqlConnection: SqlConnection): Database {
  return new Kysely({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => createDriver(sqlConnection),
      createIntrospector: (database) => new SqliteIntrospector(database),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
}
