export type SqlValue = string | number | null;

export interface SqlResult {
  rows: Record<string, unknown>[];
  /** Meaningful only for INSERT, UPDATE and DELETE without RETURNING. */
  changedRowCount: number;
}

/** One SQLite connection. It opens on first use, so that a failure to open is an ordinary rejection. */
export interface SqlDatabase {
  /** `sql` must be a single statement. */
  executeStatement(sql: string, parameters: readonly SqlValue[]): Promise<SqlResult>;
}
