import { countCodePoints } from '@translator-scanner/contracts';
import type { Barcode, GeneratedFormat } from './barcode-format';
import { computeCheckDigit } from './gtin';

type ContentError =
  | { reason: 'empty' | 'digitsOnly' | 'code39Characters' | 'asciiOnly' | 'qrCapacity' }
  | { reason: 'digitCount'; shortLength: number; fullLength: number }
  | { reason: 'checkDigit'; expectedDigit: string }
  | { reason: 'tooLong'; limit: number };

type ContentResult = { barcode: Barcode; error?: undefined } | { barcode?: undefined; error: ContentError };

const GTIN_LENGTHS = { ean13: 13, ean8: 8, upca: 12 };
const MAX_TEXT_LENGTHS = { code39: 43, code128: 80, qr: 1000 };
const QR_BYTE_CAPACITIES = { M: 2331, L: 2953 };

/** Returns level M where `content` fits it, then L, and undefined when `content` fits no QR code. */
export function selectErrorCorrectionLevel(content: string): 'M' | 'L' | undefined {
  const byteCount = new TextEncoder().encode(content).length;
  return (['M', 'L'] as const).find((level) => byteCount <= QR_BYTE_CAPACITIES[level]);
}

function parseGtinContent(format: keyof typeof GTIN_LENGTHS, digits: string): ContentResult {
  const fullLength = GTIN_LENGTHS[format];
  const shortLength = fullLength - 1;
  if (/\D/.test(digits)) return { error: { reason: 'digitsOnly' } };
  if (digits.length !== shortLength && digits.length !== fullLength) {
    return { error: { reason: 'digitCount', shortLength, fullLength } };
  }
  const expectedDigit = computeCheckDigit(digits.slice(0, shortLength));
  const content = digits.slice(0, shortLength) + expectedDigit;
  return content.startsWith(digits)
    ? { barcode: { format, content } }
    : { error: { reason: 'checkDigit', expectedDigit } };
}

/** Validates `text` for `format`, and appends a missing check digit. */
export function parseBarcodeContent(format: GeneratedFormat, text: string): ContentResult {
  if (text.trim() === '') return { error: { reason: 'empty' } };
  if (format === 'ean13' || format === 'ean8' || format === 'upca')
    return parseGtinContent(format, text.replace(/\s/g, ''));
  if (format === 'code39' && /[^A-Z\d .$/+%-]/.test(text)) return { error: { reason: 'code39Characters' } };
  if (format === 'code128' && /[\u0080-\uFFFF]/.test(text)) return { error: { reason: 'asciiOnly' } };
  const limit = MAX_TEXT_LENGTHS[format];
  if (countCodePoints(text) > limit) return { error: { reason: 'tooLong', limit } };
  if (format === 'qr' && !selectErrorCorrectionLevel(text)) return { error: { reason: 'qrCapacity' } };
  return { barcode: { format, content: text } };
}
