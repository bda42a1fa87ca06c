import { sql, type RawBuilder, type Selectable, type SqlBool } from 'kysely';
import { createInStoreEan13 } from '../domain/barcodes/gtin';
import { getCodeKeys, identifyProductCode, type ProductCode } from '../domain/barcodes/product-code';
import type { PriceItemValues } from '../domain/money/price-item';
import { foldSearchText } from '../domain/search-text';
import type { AppStorage, DatabaseSchema } from './database';
import { matchSearchText, type RowRange } from './query-support';

export type PriceItem = Selectable<DatabaseSchema['priceItems']>;

export class DuplicateCodeError extends Error {
  override readonly name = 'DuplicateCodeError';
}

/** Two spaces end the name, so that a name sorts before the longer names that start with it. */
export function createItemSearchText({ name, code, note }: PriceItemValues): string {
  return foldSearchText(note ? `${name}  ${code} ${note}` : `${name}  ${code}`);
}

function matchProductCode(productCode: ProductCode): RawBuilder<SqlBool> {
  const keys = sql.join(getCodeKeys(productCode));
  return sql`(codeKey IN (${keys}) OR alternateCodeKey IN (${keys}))`;
}

/** Both alternatives read only the `searchText` index, which also gives the sort order. */
function matchQuery(query: string): RawBuilder<SqlBool> {
  return sql`(${matchSearchText('searchText', query)}
    OR rowid IN (SELECT rowid FROM priceItems WHERE ${matchProductCode(identifyProductCode(query))}))`;
}

export async function findPriceItem({ database }: AppStorage, id: string): Promise<PriceItem | null> {
  return (await database.selectFrom('priceItems').selectAll().where('id', '=', id).executeTakeFirst()) ?? null;
}

export async function findPriceItemByCode(
  { database }: AppStorage,
  productCode: ProductCode,
): Promise<PriceItem | null> {
  const items = await database.selectFrom('priceItems').selectAll().where(matchProductCode(productCode)).execute();
  return items.find(({ codeKey }) => codeKey === productCode.codeKey) ?? items[0] ?? null;
}

export function searchPriceItems(
  { database }: AppStorage,
  query: string,
  { offset, limit }: RowRange,
): Promise<PriceItem[]> {
  return database
    .selectFrom('priceItems')
    .selectAll()
    .where(matchQuery(query))
    .orderBy('searchText')
    .limit(limit)
    .offset(offset)
    .execute();
}

export async function countPriceItems({ database }: AppStorage): Promise<number> {
  const { itemCount } = await database
    .selectFrom('priceItems')
    .select(sql<number>`count(*)`.as('itemCount'))
    .executeTakeFirstOrThrow();
  return itemCount;
}

/** Inserts an item, or updates the one with `id`. Throws `DuplicateCodeError` when another item is the same product. */
export function savePriceItem(
  { database }: AppStorage,
  { id, ...item }: PriceItemValues & { id?: string },
): Promise<PriceItem> {
  return database.transaction().execute(async (transaction) => {
    const duplicate = await transaction
      .selectFrom('priceItems')
      .select('id')
      .where(sql<SqlBool>`(code = ${item.code} OR ${matchProductCode(item)})`)
      .where('id', '!=', id ?? '')
      .executeTakeFirst();
    if (duplicate) throw new DuplicateCodeError(`Price item ${duplicate.id} has the same product code`);
    const row = { ...item, searchText: createItemSearchText(item), updatedAt: new Date().toISOString() };
    const savedItem = await (
      id === undefined
        ? transaction.insertInto('priceItems').values(row).returningAll()
        : transaction.updateTable('priceItems').set(row).where('id', '=', id).returningAll()
    ).executeTakeFirstOrThrow();
    // History then names the item beside the scans that found no price.
    await transaction
      .updateTable('scanEvents')
      .set({ priceItemId: savedItem.id })
      .where('priceItemId', 'is', null)
      .where('code', '=', item.code)
      .execute();
    return savedItem;
  });
}

export async function deletePriceItem({ database }: AppStorage, id: string): Promise<void> {
  await database.deleteFrom('priceItems').where('id', '=', id).execute();
}

export async function deleteAllPriceItems({ database }: AppStorage): Promise<void> {
  await database.deleteFrom('priceItems').execute();
}

/** Returns an in-store EAN-13 that no price item or generated code has. */
export async function allocateInStoreCode(storage: AppStorage): Promise<string> {
  const code = createInStoreEan13();
  const existingRow =
    (await findPriceItemByCode(storage, identifyProductCode(code))) ??
    (await storage.database.selectFrom('generatedCodes').select('id').where('content', '=', code).executeTakeFirst());
  return existingRow ? allocateInStoreCode(storage) : code;
}
