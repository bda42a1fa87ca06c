import { ID_COLUMN, TIMESTAMP_TYPE } from './columns';

export const DOCUMENT_STATEMENTS = [
  `CREATE TABLE documents (
    ${ID_COLUMN},
    title TEXT NOT NULL,
    pageCount INTEGER NOT NULL DEFAULT 0 CHECK (pageCount BETWEEN 0 AND 20),
    status TEXT NOT NULL CHECK (status IN ('capturing', 'reading', 'ready', 'partial')),
    createdAt ${TIMESTAMP_TYPE},
    updatedAt ${TIMESTAMP_TYPE}
  ) STRICT`,
];
