import type { Generated } from 'kysely';
import type { BarcodeFormat, GeneratedFormat } from '../../domain/barcodes/barcode-format';

export interface BarcodeTables {
  scanEvents: {
    id: Generated<string>;
    code: string;
    format: BarcodeFormat;
    priceItemId: string | null;
    searchText: string;
    createdAt: Generated<string>;
  };
  generatedCodes: {
    id: Generated<string>;
    label: string;
    content: string;
    format: GeneratedFormat;
    pngPath: string;
    createdAt: Generated<string>;
  };
}
