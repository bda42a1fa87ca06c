import type { BarcodeFormat } from './barcode-format';
import { expandUpcE, isValidGtin, padGtin, shortenGtin } from './gtin';

export interface ProductCode {
  code: string;
  format: BarcodeFormat;
  /** The identity of the product: the zero-padded GTIN-14 of a valid GTIN, and otherwise `code`. */
  codeKey: string;
  /** The identity as a UPC-E, for eight digits of unknown format that are valid as both EAN-8 and UPC-E. */
  alternateCodeKey: string | null;
}

const FORMATS_BY_GTIN_LENGTH: Record<number, BarcodeFormat> = { 8: 'ean8', 12: 'upca', 13: 'ean13' };
const DIGITAL_LINK_PATTERN = /^https?:\/\/[^?#\s]+?\/(?:01|gtin)\/(\d{8,14})(?:[/?#]|$)/i;
const ELEMENT_STRING_PATTERN = /^(?:\(01\)|\]C101|\u001D01)(\d{14})/;
/** The spacing of the digits under an EAN-13 or UPC-A symbol, and the hyphens of an ISBN. */
const GROUPED_DIGITS_PATTERN = /^(?:\d[\d ]{12,17}|97[89]-[\d-]{10,13})$/;

function extractGtin(text: string): string | undefined {
  if (isValidGtin(text)) return text;
  const embeddedGtin = (DIGITAL_LINK_PATTERN.exec(text) ?? ELEMENT_STRING_PATTERN.exec(text))?.[1];
  if (embeddedGtin && isValidGtin(embeddedGtin)) return shortenGtin(embeddedGtin);
  const digits = GROUPED_DIGITS_PATTERN.test(text) ? text.replace(/\D/g, '') : '';
  return isValidGtin(digits) ? digits : undefined;
}

/** `knownFormat` is the format that a scanner reported. It is undefined for typed and imported codes. */
export function identifyProductCode(value: string, knownFormat?: BarcodeFormat): ProductCode {
  const code = value.trim();
  const gtin = extractGtin(code);
  const upcA = knownFormat === 'ean8' ? undefined : expandUpcE(gtin ?? code);
  if (upcA && (knownFormat === 'upce' || !gtin)) {
    return { code, format: 'upce', codeKey: padGtin(upcA), alternateCodeKey: null };
  }
  if (gtin) {
    const format = FORMATS_BY_GTIN_LENGTH[gtin.length] ?? 'code128';
    return { code: gtin, format, codeKey: padGtin(gtin), alternateCodeKey: upcA ? padGtin(upcA) : null };
  }
  // A spreadsheet drops the leading zero of a UPC-A. A scan of the 11 digits gets the same key, as they can be a SKU.
  if (code.length === 11 && isValidGtin(`0${code}`)) {
    const spelling = knownFormat ? { code, format: knownFormat } : ({ code: `0${code}`, format: 'upca' } as const);
    return { ...spelling, codeKey: padGtin(code), alternateCodeKey: null };
  }
  const format = knownFormat ?? (/^[ -~]{1,80}$/.test(code) ? 'code128' : 'qr');
  return { code, format, codeKey: code, alternateCodeKey: null };
}

export function getCodeKeys({ codeKey, alternateCodeKey }: ProductCode): string[] {
  return alternateCodeKey === null ? [codeKey] : [codeKey, alternateCodeKey];
}
