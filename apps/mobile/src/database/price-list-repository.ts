import { sql } from 'kysely';
import type { PriceItemValues } from '../domain/money/price-item';
import type { AppStorage } from './database';
import { createItemSearchText } from './price-item-repository';

// A batch crosses the native boundary as one JSON string, which is several times faster than a value per column.
const BATCH_ROW_COUNT = 2000;

/** Returns every item in insertion order. */
export async function readPriceList({ database }: AppStorage): Promise<PriceItemValues[]> {
  const items: PriceItemValues[] = [];
  for (let lastRowId: number | null = 0; lastRowId !== null;) {
    const { rows }: { rows: { itemsJson: string; lastRowId: number | null }[] } = await sql<never>`
      SELECT max(rowid) AS lastRowId, json_group_array(json_object('code', code, 'codeKey', codeKey, 'alternateCodeKey',
        alternateCodeKey, 'format', format, 'name', name, 'price', price, 'currency', currency, 'note', note)) AS itemsJson
      FROM (SELECT rowid, * FROM priceItems WHERE rowid > ${lastRowId} ORDER BY rowid LIMIT ${BATCH_ROW_COUNT})`.execute(
      database,
    );
    items.push(...(JSON.parse(rows[0]!.itemsJson) as PriceItemValues[]));
    lastRowId = rows[0]!.lastRowId;
  }
  return items;
}

/** Inserts `items`, or updates the stored items that have the same `codeKey`, in one transaction. */
export function upsertPriceItems(
  { database }: AppStorage,
  items: readonly PriceItemValues[],
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const updatedAt = new Date().toISOString();
  return database.transaction().execute(async (transaction) => {
    for (let offset = 0; offset < items.length; offset += BATCH_ROW_COUNT) {
      const batch = items
        .slice(offset, offset + BATCH_ROW_COUNT)
        .map((item) => [
          item.code,
          item.codeKey,
          item.alternateCodeKey,
          item.format,
          item.name,
          item.price,
          item.currency,
          item.note,
          createItemSearchText(item),
        ]);
      await sql`
        INSERT INTO priceItems (code, codeKey, alternateCodeKey, format, name, price, currency, note, searchText, updatedAt)
        SELECT value->>0, value->>1, value->>2, value->>3, value->>4, value->>5, value->>6, value->>7, value->>8, ${updatedAt}
        FROM json_each(${JSON.stringify(batch)}) WHERE true
        ON CONFLICT (codeKey) DO UPDATE SET name = excluded.name, price = excluded.price, currency = excluded.currency,
          note = excluded.note, searchText = excluded.searchText, updatedAt = excluded.updatedAt`.execute(transaction);
      onProgress?.((offset + batch.length) / items.length);
    }
  });
}
