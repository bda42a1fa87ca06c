export const GENERATED_FORMATS = ['code128', 'code39', 'ean13', 'ean8', 'upca', 'qr'] as const;

export type GeneratedFormat = (typeof GENERATED_FORMATS)[number];
export type BarcodeFormat = GeneratedFormat | 'upce';

/** Symbology names are the same in every interface language. */
export const FORMAT_NAMES: Record<BarcodeFormat, string> = {
  code128: 'Code 128',
  code39: 'Code 39',
  ean13: 'EAN-13',
  ean8: 'EAN-8',
  upca: 'UPC-A',
  upce: 'UPC-E',
  qr: 'QR',
};

export interface Barcode {
  format: GeneratedFormat;
  /** Valid for `format`, including any check digit. */
  content: string;
}

export function isBarcodeFormat(value: string): value is BarcodeFormat {
  return Object.hasOwn(FORMAT_NAMES, value);
}
