import { isBarcodeFormat } from '../barcodes/barcode-format';
import { isValidGtin } from '../barcodes/gtin';
import { identifyProductCode, type ProductCode } from '../barcodes/product-code';
import { normalizeNumerals, parseAmount, type DecimalSeparator } from '../money/amount';
import { findCurrencies, getCurrencyExponent } from '../money/currencies';
import { convertToMinorUnits, type Money, type PriceError } from '../money/price';
import { MAX_CODE_LENGTH } from '../money/price-item';
import { unescapeCode } from './spreadsheet-text';
import type { Cell } from './worksheet';

export type CodeCellError = 'missingCode' | 'roundedCode' | 'codeTooLong';
export type PriceCellError = PriceError | 'missingPrice' | 'unknownCurrency';

/** A spreadsheet keeps 15 significant digits of a number. */
const SPREADSHEET_PRECISION = 15;
const SCIENTIFIC_NOTATION_PATTERN = /^(\d)(?:[.,](\d+)E\+?|E\+)(\d+)$/i;
/** A long integer to which a spreadsheet has applied a number format, such as `4,006,381,333,931.00`. */
const FORMATTED_INTEGER_PATTERN = /^(\d{8,14}|\d{1,3}(?:[.,' ]\d{3}){2,4})(?:[.,]00?)?$/;
const EMPTY_VALUE_PATTERN = /^(?:|[-–—]+|#?n\/a|null|none|nan|#(?:ref!|value!|name\?))$/i;

/** `formatText` is set in this app's own exports, whose codes need no repair. */
export function parseCodeCell(cell: Cell, formatText: string): ProductCode | CodeCellError {
  if (typeof cell === 'number' && cell >= 10 ** SPREADSHEET_PRECISION) return 'roundedCode';
  const text = unescapeCode(String(cell).trim()).trim();
  if (text.length > MAX_CODE_LENGTH) return 'codeTooLong';
  if (text && isBarcodeFormat(formatText) && !/[.,]\d+E\+/.test(text)) return identifyProductCode(text, formatText);
  if (/^\d+$/.test(text)) return identifyProductCode(text);
  if (EMPTY_VALUE_PATTERN.test(text)) return 'missingCode';
  const numerals = normalizeNumerals(text);
  const scientificMatch = SCIENTIFIC_NOTATION_PATTERN.exec(numerals);
  if (scientificMatch) {
    const digits = scientificMatch[1]! + (scientificMatch[2] ?? '');
    return digits.length === Number(scientificMatch[3]) + 1 && isValidGtin(digits)
      ? identifyProductCode(digits)
      : 'roundedCode';
  }
  const integerDigits = FORMATTED_INTEGER_PATTERN.exec(numerals)?.[1]?.replace(/\D/g, '');
  const repairedCode = integerDigits ? identifyProductCode(integerDigits) : undefined;
  return repairedCode && isValidGtin(repairedCode.codeKey) ? repairedCode : identifyProductCode(text);
}

/** Returns undefined when `marker` denotes no currency, or several that exclude `defaultCurrency`. */
function resolveCurrency(marker: string, defaultCurrency: string): string | undefined {
  const currencies = marker ? findCurrencies(marker) : [defaultCurrency];
  return currencies.length === 1 ? currencies[0] : currencies.find((currency) => currency === defaultCurrency);
}

/** Rounds half up in decimal, as a spreadsheet does when it displays the result of a formula. */
function roundNumberCell(value: number, exponent: number): { text: string; isRounded: boolean } {
  const scaledValue = Number((value * 10 ** exponent).toPrecision(SPREADSHEET_PRECISION));
  return {
    text: (Math.round(scaledValue) / 10 ** exponent).toFixed(exponent),
    isRounded: !Number.isInteger(scaledValue),
  };
}

export function parsePriceCell(
  cell: Cell,
  currencyText: string,
  defaults: { currency: string; decimalSeparator: DecimalSeparator },
): (Money & { isRounded: boolean }) | PriceCellError {
  const text = typeof cell === 'string' ? unescapeCode(cell.trim()) : undefined;
  if (text === '') return 'missingPrice';
  const textAmount = text === undefined ? undefined : parseAmount(text);
  const currency = resolveCurrency(currencyText || (textAmount?.currencyMarker ?? ''), defaults.currency);
  if (!currency)
    return currencyText && findCurrencies(currencyText).length === 0 ? 'unknownCurrency' : 'currencyMismatch';
  const number = typeof cell === 'number' ? roundNumberCell(cell, getCurrencyExponent(currency)) : undefined;
  const price = number
    ? convertToMinorUnits(parseAmount(number.text), currency, '.')
    : convertToMinorUnits(textAmount, currency, defaults.decimalSeparator);
  return typeof price === 'string' ? price : { price, currency, isRounded: number?.isRounded ?? false };
}
