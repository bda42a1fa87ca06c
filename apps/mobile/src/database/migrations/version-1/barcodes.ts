import { ID_COLUMN, TIMESTAMP_TYPE } from './columns';

export const BARCODE_STATEMENTS = [
  `CREATE TABLE scanEvents (
    ${ID_COLUMN},
    code TEXT NOT NULL,
    format TEXT NOT NULL,
    priceItemId TEXT REFERENCES priceItems (id) ON DELETE SET NULL,
    searchText TEXT NOT NULL,
    createdAt ${TIMESTAMP_TYPE}
  ) STRICT`,
  'CREATE INDEX scanEventsByDate ON scanEvents (createdAt)',
  'CREATE INDEX scanEventsByPriceItem ON scanEvents (priceItemId)',
  `CREATE TABLE generatedCodes (
    ${ID_COLUMN},
    label TEXT NOT NULL,
    content TEXT NOT NULL,
    format TEXT NOT NULL CHECK (format IN ('code128', 'code39', 'ean13', 'ean8', 'upca', 'qr')),
    pngPath TEXT NOT NULL,
    createdAt ${TIMESTAMP_TYPE}
  ) STRICT`,
];
