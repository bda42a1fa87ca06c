import type { Selectable } from 'kysely';
import { identifyProductCode } from '../domain/barcodes/product-code';
import type { Scan } from '../domain/barcodes/scan';
import { foldSearchText } from '../domain/search-text';
import type { AppStorage, DatabaseSchema } from './database';
import { findPriceItem, findPriceItemByCode, type PriceItem } from './price-item-repository';

type ScanEvent = Selectable<DatabaseSchema['scanEvents']>;

export async function insertScanEvent(
  { database }: AppStorage,
  { code, format }: Scan,
  priceItemId: string | null,
): Promise<void> {
  await database
    .insertInto('scanEvents')
    .values({ code, format, priceItemId, searchText: foldSearchText(code) })
    .execute();
}

/** `item` is the item that the scan found, or else the one that has its code now. */
export async function findScanEvent(
  storage: AppStorage,
  id: string,
): Promise<{ scan: ScanEvent; item: PriceItem | null } | null> {
  const scan = await storage.database.selectFrom('scanEvents').selectAll().where('id', '=', id).executeTakeFirst();
  if (!scan) return null;
  const item = await (scan.priceItemId
    ? findPriceItem(storage, scan.priceItemId)
    : findPriceItemByCode(storage, identifyProductCode(scan.code, scan.format)));
  return { scan, item };
}
