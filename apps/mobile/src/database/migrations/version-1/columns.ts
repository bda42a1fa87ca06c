export const ID_COLUMN = 'id TEXT PRIMARY KEY NOT NULL DEFAULT (lower(hex(randomblob(16))))';
export const TIMESTAMP_TYPE = "TEXT NOT NULL DEFAULT (strftime('%Y-%m-%dT%H:%M:%fZ', 'now'))";
