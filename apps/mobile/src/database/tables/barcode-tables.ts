import type { Generated } from 'kysely';

export interface BarcodeTables {
  scanEvents: {
    id: Generated<string>;
    code: string;
    format: string;
    priceItemId: string | null;
    searchText: string;
    createdAt: Generated<string>;
  };
  generatedCodes: {
    id: Generated<string>;
    label: string;
    content: string;
    format: 'code128' | 'code39' | 'ean13' | 'ean8' | 'upca' | 'qr';
    pngPath: string;
    createdAt: Generated<string>;
  };
}
