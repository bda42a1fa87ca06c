import { findCurrencies } from './currencies';

export type DecimalSeparator = '.' | ',';

interface DecimalDigits {
  integerDigits: string;
  fractionDigits: string;
}

export interface Amount {
  /** The digits under each decimal separator for which the text is well formed. At least one is defined. */
  readings: Record<DecimalSeparator, DecimalDigits | undefined>;
  /** The currency code or symbol beside the number, or an empty string. */
  currencyMarker: string;
  isNegative: boolean;
}

const MAX_TEXT_LENGTH = 48;
/** The zero digits of the Arabic, Persian, Indic, Thai, Lao, Myanmar and Khmer scripts. */
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0x1040, 0x17e0,
];
/** Prefix, number and suffix. A period after a letter belongs to the prefix, as in `Rs.50`; `5,-` is a whole amount. */
const AMOUNT_PATTERN = /^((?:[^\d.,]|(?<=\p{L})\.)*)([.,]?\d(?:[\d.,' ]*\d)?)(?:[.,]-{0,2}|:-)?(\D*)$/u;
/** Groups of two digits are the Indian convention. */
const NUMBER_PATTERNS = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,' ]\d{2,3})*[,' ]\d{3})(?:\.(\d+))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.' ]\d{3})+)(?:,(\d+))?$/,
};

function convertDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint <= zero + 9);
  return zeroCodePoint === undefined ? digit : String(codePoint - zeroCodePoint);
}

/** Converts digits, signs and group separators to ASCII, and removes invisible formatting characters. */
export function normalizeNumerals(text: string): string {
  if (!/[^ -~]/.test(text)) return text;
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, convertDigit)
    .replace(/[’٬]/g, "'")
    .replace(/[−–—]/g, '-');
}

function readDigits(number: string, separator: DecimalSeparator): DecimalDigits | undefined {
  const match = NUMBER_PATTERNS[separator].exec(number);
  return match ? { integerDigits: match[1]!.replace(/\D/g, ''), fractionDigits: match[2] ?? '' } : undefined;
}

/** Returns undefined unless `text` is one number with an optional sign and currency marker. */
export function parseAmount(text: string): Amount | undefined {
  if (text.length > MAX_TEXT_LENGTH) return undefined;
  const match = AMOUNT_PATTERN.exec(normalizeNumerals(text).replace('٫', '.'));
  if (!match) return undefined;
  const number = match[2]!;
  const affixes = match[1]! + match[3]!;
  const currencyMarker = affixes && affixes.replace(/[\s()+-]/g, '');
  if (currencyMarker && findCurrencies(currencyMarker).length === 0) return undefined;
  // The Arabic decimal separator never groups digits.
  const readings = { '.': readDigits(number, '.'), ',': text.includes('٫') ? undefined : readDigits(number, ',') };
  return readings['.'] || readings[','] ? { readings, currencyMarker, isNegative: /[(-]/.test(affixes) } : undefined;
}

/** True for a number such as `1,234`, whose value depends on the decimal separator. */
export function isAmbiguousAmount({ readings }: Amount): boolean {
  return Boolean(readings['.'] && readings[','] && readings['.'].fractionDigits !== readings[','].fractionDigits);
}
