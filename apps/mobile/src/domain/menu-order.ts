import { endsWithPrice } from '@translator-scanner/contracts';
import type { FrameBlock } from './frame-reading';
import { splitMenuRow } from './overlay/menu-row';

const MAX_QUANTITY = 99;
/** In UTF-16 units. A longer block without a price is prose. */
const MAX_DISH_LENGTH = 120;
const MIN_UNPRICED_DISH_COUNT = 3;

/** Quantities by block index. */
export type MenuOrder = ReadonlyMap<number, number>;
export const EMPTY_ORDER: MenuOrder = new Map();

export function hasPrice(block: FrameBlock): boolean {
  return splitMenuRow(block).price !== '' || endsWithPrice(block.text);
}

/** Returns the indexes of the blocks that can be ordered. It is empty unless `blocks` could be a menu. */
export function findDishIndexes(blocks: FrameBlock[]): Set<number> {
  const indexes = blocks.flatMap((block, index) =>
    hasPrice(block) || (block.text.length <= MAX_DISH_LENGTH && /\p{L}/u.test(block.text)) ? [index] : [],
  );
  return new Set(indexes.length >= MIN_UNPRICED_DISH_COUNT || blocks.some(hasPrice) ? indexes : []);
}

export function changeQuantity(order: MenuOrder, blockIndex: number, change: number): MenuOrder {
  const quantity = Math.min(MAX_QUANTITY, (order.get(blockIndex) ?? 0) + change);
  const nextOrder = new Map(order).set(blockIndex, quantity);
  if (quantity <= 0) nextOrder.delete(blockIndex);
  return nextOrder;
}

export function countOrderItems(order: MenuOrder): number {
  return [...order.values()].reduce((sum, quantity) => sum + quantity, 0);
}
