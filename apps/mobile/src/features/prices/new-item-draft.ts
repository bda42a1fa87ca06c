import { router } from 'expo-router';
import { create } from 'zustand';
import type { ProductCode } from '../../domain/barcodes/product-code';

/** A code can be any text, which a route parameter would not carry unchanged. */
export const useNewItemDraft = create<{ productCode?: ProductCode }>(() => ({}));

export function openNewPriceItem(productCode?: ProductCode): void {
  useNewItemDraft.setState({ productCode });
  router.push('/prices/new');
}
