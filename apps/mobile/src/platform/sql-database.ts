export type SqlValue = string | number | null;

export interface SqlResult {
  rows: Record<string, unknown>[];
  /** Meaningful only for INSERT, UPDATE and DELETE without RETURNING. */
  changedRowCount: number;
}

export interface SqlConnection {
  /** `sql` must be a single statement. */
  executeStatement(sql: string, parameters: readonly SqlValue[]): Promise<SqlResult>;
}

export interface SnapshotConnection extends SqlConnection {
  close(): Promise<void>;
}

/** The connection to the app's database. It opens on first use, so that a failure to open is an ordinary rejection. */
export interface SqlDatabase extends SqlConnection {
  /** Runs `VACUUM INTO` on an empty file at `path` in the `FileStore`. Rejects inside a transaction. */
  writeSnapshot(path: string): Promise<void>;
  /** Opens a separate connection to a disposable file at `path` in the `FileStore`. Changes may not reach the file. */
  openSnapshot(path: string): Promise<SnapshotConnection>;
}
