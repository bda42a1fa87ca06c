import { ID_COLUMN, TIMESTAMP_TYPE } from './columns';

export const PRICE_STATEMENTS = [
  `CREATE TABLE priceItems (
    ${ID_COLUMN},
    code TEXT NOT NULL UNIQUE,
    codeKey TEXT NOT NULL UNIQUE,
    alternateCodeKey TEXT,
    format TEXT NOT NULL CHECK (format IN ('code128', 'code39', 'ean13', 'ean8', 'upca', 'upce', 'qr')),
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
    price INTEGER NOT NULL CHECK (price >= 0),
    currency TEXT NOT NULL CHECK (currency GLOB '[A-Z][A-Z][A-Z]'),
    note TEXT,
    searchText TEXT NOT NULL,
    updatedAt ${TIMESTAMP_TYPE}
  ) STRICT`,
  'CREATE INDEX priceItemsByAlternateCodeKey ON priceItems (alternateCodeKey) WHERE alternateCodeKey IS NOT NULL',
  'CREATE INDEX priceItemsBySearchText ON priceItems (searchText)',
  `CREATE TABLE basketLines (
    priceItemId TEXT PRIMARY KEY NOT NULL REFERENCES priceItems (id) ON DELETE CASCADE,
    quantity INTEGER NOT NULL CHECK (quantity > 0),
    scannedAt ${TIMESTAMP_TYPE}
  ) STRICT`,
];
