import { sql } from 'kysely';
import type { AppStorage } from './database';
import type { PriceItem } from './price-item-repository';

export type BasketLine = Pick<PriceItem, 'id' | 'name' | 'price' | 'currency'> & { quantity: number };

/** Returns the lines with their items' current prices, the last scanned first. */
export function listBasketLines({ database }: AppStorage): Promise<BasketLine[]> {
  return database
    .selectFrom('basketLines')
    .innerJoin('priceItems', 'priceItems.id', 'basketLines.priceItemId')
    .select(['id', 'name', 'price', 'currency', 'quantity'])
    .orderBy('scannedAt', 'desc')
    .execute();
}

export async function addToBasket({ database }: AppStorage, priceItemId: string): Promise<void> {
  await database
    .insertInto('basketLines')
    .values({ priceItemId, quantity: 1 })
    .onConflict((conflict) =>
      conflict.column('priceItemId').doUpdateSet({ quantity: sql`quantity + 1`, scannedAt: sql`excluded.scannedAt` }),
    )
    .execute();
}

/** Removes the line when its quantity reaches 0. */
export function changeBasketQuantity(
  { database }: AppStorage,
  { priceItemId, difference }: { priceItemId: string; difference: number },
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await transaction
      .deleteFrom('basketLines')
      .where('priceItemId', '=', priceItemId)
      .where('quantity', '<=', -difference)
      .execute();
    await transaction
      .updateTable('basketLines')
      .set({ quantity: sql`quantity + ${difference}` })
      .where('priceItemId', '=', priceItemId)
      .execute();
  });
}

export async function clearBasket({ database }: AppStorage): Promise<void> {
  await database.deleteFrom('basketLines').execute();
}
