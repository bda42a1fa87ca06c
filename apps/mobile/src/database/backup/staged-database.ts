import { sql, type RawBuilder } from 'kysely';
import { runAndClose } from '../../platform/run-and-close';
import type { SqlConnection } from '../../platform/sql-database';
import { createDatabase, type Database } from '../database';
import { MIGRATIONS } from '../migrations';
import { openDatabase, readSchemaVersion } from '../open-database';
import { ArchiveError } from './archive-error';
import { getStagedPath, type BackupStorage } from './staging';

const REFERENCE_DATABASE_PATH = getStagedPath('reference.sqlite');

function throwUnreadableError(cause: unknown): never {
  throw new ArchiveError('corrupt', 'The staged database is unreadable', { cause });
}

async function readSchema(database: Database): Promise<string> {
  const { rows } = await sql`SELECT type, name, tbl_name, sql FROM sqlite_master ORDER BY name`.execute(database);
  return JSON.stringify(rows);
}

async function buildExpectedSchema(storage: BackupStorage, migrations: typeof MIGRATIONS): Promise<string> {
  await storage.fileStore.writeFile(REFERENCE_DATABASE_PATH, new Uint8Array());
  return runAndClose(storage.sqlDatabase.openSnapshot(REFERENCE_DATABASE_PATH), async (connection) =>
    readSchema(await openDatabase(connection, migrations)),
  );
}

async function assertNoViolation(database: Database, query: RawBuilder<unknown>): Promise<void> {
  const [violation] = (await query.execute(database).catch(throwUnreadableError)).rows;
  if (violation) throw new ArchiveError('corrupt', `The staged database is invalid: ${JSON.stringify(violation)}`);
}

/**
 * Validates an untrusted database and migrates it. Its schema must equal the one that the migrations produce for its
 * version before any table is read, so no trigger, view or expression of the archive's own is ever evaluated.
 */
export async function openStagedDatabase(
  storage: BackupStorage,
  connection: SqlConnection,
  migrations = MIGRATIONS,
): Promise<Database> {
  const database = createDatabase(connection);
  const version = await readSchemaVersion(database).catch(throwUnreadableError);
  if (version > migrations.length)
    throw new ArchiveError('newer', `Database version ${version} exceeds the supported version ${migrations.length}`);
  const schema = await readSchema(database).catch(throwUnreadableError);
  if (version < 1 || schema !== (await buildExpectedSchema(storage, migrations.slice(0, version))))
    throw new ArchiveError('corrupt', `The staged schema differs from that of version ${version}`);
  await assertNoViolation(database, sql`SELECT * FROM pragma_integrity_check WHERE integrity_check != 'ok' LIMIT 1`);
  await assertNoViolation(database, sql`SELECT * FROM pragma_foreign_key_check LIMIT 1`);
  return openDatabase(connection, migrations);
}
