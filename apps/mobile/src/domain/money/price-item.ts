import type { ProductCode } from '../barcodes/product-code';
import type { Money } from './price';

export const MAX_NAME_LENGTH = 80;
export const MAX_CODE_LENGTH = 1000;
export const MAX_NOTE_LENGTH = 1000;

export interface PriceItemValues extends ProductCode, Money {
  name: string;
  note: string | null;
}

/** Returns `name` on one line, with single spaces. */
export function normalizeItemName(name: string): string {
  return name.replace(/[\s\u0000-\u001F\u200B]+/g, ' ').trim();
}
