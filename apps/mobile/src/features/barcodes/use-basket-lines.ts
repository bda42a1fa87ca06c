import type { UseQueryResult } from '@tanstack/react-query';
import { listBasketLines, type BasketLine } from '../../database/basket-repository';
import { useStorageQuery } from '../../database/storage-queries';

export function useBasketLines(): UseQueryResult<BasketLine[]> {
  return useStorageQuery(['basketLines', 'priceItems'], ['basket'], listBasketLines);
}
