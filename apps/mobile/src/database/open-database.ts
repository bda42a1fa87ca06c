import { sql } from 'kysely';
import type { SqlConnection } from '../platform/sql-database';
import { createDatabase, type Database } from './database';
import { MIGRATIONS } from './migrations';

const CONNECTION_PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  'foreign_keys = ON',
  // Older Android versions give SQLite no directory for temporary files, which large statements need.
  'temp_store = MEMORY',
  // In KiB. The indexes of a large price list do not fit in the default of 2 MB.
  'cache_size = -32768',
  // Truncates the write-ahead log after an import or a restore.
  `journal_size_limit = ${4 * 2 ** 20}`,
];

export class NewerDatabaseError extends Error {
  override readonly name = 'NewerDatabaseError';
}

export async function readSchemaVersion(database: Database): Promise<number> {
  const { rows } = await sql<{ user_version: number }>`PRAGMA user_version`.execute(database);
  return rows[0]?.user_version ?? 0;
}

/** Configures the connection and applies pending migrations. A newer or unreadable database is left unchanged. */
export async function openDatabase(sqlConnection: SqlConnection, migrations = MIGRATIONS): Promise<Database> {
  const database = createDatabase(sqlConnection);
  const storedVersion = await readSchemaVersion(database);
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(
      `Database version ${storedVersion} exceeds the supported version ${migrations.length}`,
    );
  }
  // Reading the schema detects a corrupt file before anything is written to it.
  await sql`SELECT count(*) FROM sqlite_master`.execute(database);
  for (const pragma of CONNECTION_PRAGMAS) await sql.raw(`PRAGMA ${pragma}`).execute(database);
  for (const [offset, statements] of migrations.slice(storedVersion).entries()) {
    await database.transaction().execute(async (transaction) => {
      for (const statement of [...statements, `PRAGMA user_version = ${storedVersion + offset + 1}`]) {
        await sql.raw(statement).execute(transaction);
      }
    });
  }
  return database;
}
