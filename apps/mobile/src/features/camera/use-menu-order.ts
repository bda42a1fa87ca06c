import { useCallback, useMemo, useState } from 'react';
import type { FrameReading } from '../../domain/frame-reading';
import { changeQuantity, EMPTY_ORDER, findDishIndexes, type MenuOrder } from '../../domain/menu-order';

export interface MenuOrderState {
  order: MenuOrder;
  dishIndexes: Set<number>;
  addQuantity: (blockIndex: number, change: number) => void;
  clearOrder: () => void;
}

/** The order survives a change of target language, and is cleared when `reading` becomes undefined. */
export function useMenuOrder(reading: FrameReading | undefined): MenuOrderState {
  const [order, setOrder] = useState(EMPTY_ORDER);
  if (!reading && order.size > 0) setOrder(EMPTY_ORDER);
  return {
    order,
    dishIndexes: useMemo(() => findDishIndexes(reading?.blocks ?? []), [reading]),
    addQuantity: useCallback(
      (blockIndex, change) => setOrder((current) => changeQuantity(current, blockIndex, change)),
      [],
    ),
    clearOrder: () => setOrder(EMPTY_ORDER),
  };
}
