import { sql, type TableMetadata } from 'kysely';
import type { Database, DatabaseSchema } from '../database';
import type { Progress } from './progress';

const ROWS_PER_BATCH = 250;
/** A restore empties these tables. */
const TRANSIENT_TABLES: readonly string[] = ['basketLines'] satisfies (keyof DatabaseSchema)[];

// A batch is one JSON string that only SQLite parses, so the untrusted file is never attached to the app's connection.
async function copyTable(
  source: Database,
  destination: Database,
  { name, columns }: TableMetadata,
  progress: Progress,
): Promise<void> {
  const columnNames = sql.join(columns.map((column) => sql.id(column.name)));
  const columnValues = sql.join(columns.map((_column, index) => sql`value ->> ${sql.lit(index)}`));
  let condition = sql`1`;
  for (;;) {
    // A rowid may exceed the safe integer range, so it is passed as text.
    const { rows } = await sql<{ batch: string; lastRowId: string | null }>`
      SELECT json_group_array(json_array(${columnNames})) AS batch, CAST(max(sourceRowId) AS TEXT) AS lastRowId
      FROM (SELECT rowid AS sourceRowId, * FROM ${sql.id(name)} WHERE ${condition} ORDER BY rowid LIMIT ${ROWS_PER_BATCH})
    `.execute(source);
    const { batch, lastRowId } = rows[0]!;
    if (lastRowId === null) return;
    const insert = sql`INSERT INTO ${sql.id(name)} (${columnNames}) SELECT ${columnValues} FROM json_each(${batch})`;
    await insert.execute(destination);
    await progress.addBytes(batch.length);
    condition = sql`rowid > CAST(${lastRowId} AS INTEGER)`;
  }
}

/** Replaces every row of `database` with the rows of `source`, in one transaction. The schemas must be equal. */
export function replaceRows(database: Database, source: Database, progress: Progress): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const tables = await transaction.introspection.getTables();
    await sql`PRAGMA defer_foreign_keys = ON`.execute(transaction);
    for (const { name } of tables) await sql`DELETE FROM ${sql.id(name)}`.execute(transaction);
    for (const table of tables)
      if (!TRANSIENT_TABLES.includes(table.name)) await copyTable(source, transaction, table, progress);
    await progress.reportCompletion();
  });
}
