import type { Generated } from 'kysely';
import type { BarcodeFormat } from '../../domain/barcodes/barcode-format';

export interface PriceTables {
  priceItems: {
    id: Generated<string>;
    code: string;
    /** See `ProductCode`. */
    codeKey: string;
    alternateCodeKey: string | null;
    format: BarcodeFormat;
    name: string;
    /** In minor units of `currency`. */
    price: number;
    currency: string;
    note: string | null;
    /** Starts with the folded name, so it is also the sort key. */
    searchText: string;
    updatedAt: Generated<string>;
  };
  basketLines: {
    priceItemId: string;
    quantity: number;
    scannedAt: Generated<string>;
  };
}
