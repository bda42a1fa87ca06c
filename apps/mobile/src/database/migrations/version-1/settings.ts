import { ID_COLUMN, TIMESTAMP_TYPE } from './columns';

export const SETTINGS_STATEMENTS = [
  'CREATE TABLE settings (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL CHECK (json_valid(value))) STRICT',
  `CREATE TABLE feedback (
    ${ID_COLUMN},
    stars INTEGER NOT NULL CHECK (stars BETWEEN 1 AND 5),
    text TEXT NOT NULL CHECK (length(text) <= 1000),
    createdAt ${TIMESTAMP_TYPE}
  ) STRICT`,
];
