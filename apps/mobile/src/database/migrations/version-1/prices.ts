import { ID_COLUMN, TIMESTAMP_TYPE } from './columns';

export const PRICE_STATEMENTS = [
  `CREATE TABLE priceItems (
    ${ID_COLUMN},
    code TEXT NOT NULL UNIQUE,
    format TEXT NOT NULL,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
    price INTEGER NOT NULL CHECK (price >= 0),
    currency TEXT NOT NULL CHECK (currency GLOB '[A-Z][A-Z][A-Z]'),
    note TEXT,
    searchText TEXT NOT NULL,
    updatedAt ${TIMESTAMP_TYPE}
  ) STRICT`,
];
