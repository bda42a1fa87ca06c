import type { TextSpan } from '../mask-spans.ts';
import type { NumberVocabulary } from './number-vocabulary.ts';

/** A number in a text. The span includes an adjacent currency symbol. */
export interface NumberToken extends TextSpan {
  /** The span's digits in ASCII, with their separators. Empty for a number in Han numerals alone. */
  digits: string;
  /** A time is its hours plus a hundredth of its minutes, so that "15:30" equals "15.30". */
  value: number;
  /** The factor of a following word such as "million". */
  multiplier?: number;
  currencySymbol?: string;
  /** Set for a time of day. */
  dayPeriod?: 'am' | 'pm' | 'unspecified';
}

const HAN_DIGITS = '零一二三四五六七八九';
const HAN_DIGIT_VARIANTS: Record<string, number> = { 〇: 0, 两: 2, 兩: 2 };
const HAN_UNITS: Record<string, number> = {
  十: 10,
  百: 100,
  千: 1e3,
  万: 1e4,
  萬: 1e4,
  亿: 1e8,
  億: 1e8,
  백: 100,
  천: 1e3,
  만: 1e4,
  억: 1e8,
};
const HAN_UNIT = `[${Object.keys(HAN_UNITS).join('')}]`;

const NUMBER_FORMS = [
  String.raw`(?<hours>\d{1,2})(?:[:：]| ?[h时時点點시] ?)(?<minutes>[0-5]\d|半)(?!\d)`,
  // Each field of a date such as 31.12.2024.
  String.raw`\d+(?=\.\d{1,2}\.\d)|(?<=\d\.)\d{1,2}(?=\.\d)`,
  String.raw`(?<han>(?:\d[\d,]*(?:\.\d+)? ?${HAN_UNIT}+(?: (?=\d+[백천만]))?)+\d*|[${HAN_DIGITS}〇两兩十百千](?:[${HAN_DIGITS}〇两兩]|${HAN_UNIT})*)`,
  // Digit groups of three, or of two in the Indian system.
  String.raw`[1-9]\d{0,2}(?:(?:,\d\d)+,\d{3}|(?<separator>[.,'’ ])\d{3}(?:\k<separator>\d{3})*)(?!\d)(?:[.,]\d+)?`,
  String.raw`\d+(?:[.,]\d+)?|(?<![^\s(])\.\d+`,
];
const NUMBER_PATTERN = new RegExp(
  String.raw`(?:(?<prefix>\p{Sc}) ?)?(?<number>${NUMBER_FORMS.join('|')})(?: ?(?<suffix>\p{Sc})(?!\d))?`,
  'gu',
);
const DAY_PERIOD_PATTERN = /^(?:([ap])\.? ?m|h|uhr|uur|heures?|horas?|o['’]clock)(?!\p{L})|^[时時点點시]/u;

/** Converts digits and separators to ASCII without changing any index. */
function normalizeDigits(text: string): string {
  return text
    .replace(/[\p{Nd}&&[\u0660-\uFFFF]]/gv, (digit) => {
      // Unicode encodes each script's digits as a run from zero to nine.
      let offset = 0;
      while (/\p{Nd}/u.test(String.fromCharCode(digit.charCodeAt(0) - offset - 1))) offset++;
      return String(offset % 10);
    })
    .replace(/[\s٬]/g, ' ')
    .replace(/[٫．]/g, '.');
}

function parseDecimalNumber(digits: string, decimalSeparator: string): number {
  const [, integerPart = digits, separator, fraction = ''] = /^(.*)([.,])(\d+)$/.exec(digits) ?? [];
  // Only the form "1,500" is ambiguous, and the language decides it.
  const isGroupSeparator = /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits)
    ? separator !== decimalSeparator
    : separator !== undefined && integerPart.includes(separator);
  return Number(integerPart.replace(/\D/g, '') + (isGroupSeparator ? '' : '.') + fraction);
}

/** Parses "1万2000", "3.5억" or "二十五". */
function parseHanNumber(text: string): number {
  let total = 0;
  let section = 0;
  let value = 0;
  for (const [part] of text.matchAll(/[\d.,]+|\S/g)) {
    const unit = HAN_UNITS[part];
    if (unit === undefined) {
      value = /\d/.test(part)
        ? parseDecimalNumber(part, '.')
        : value * 10 + (HAN_DIGIT_VARIANTS[part] ?? HAN_DIGITS.indexOf(part));
      continue;
    }
    if (unit < 1e4) {
      section += (value || 1) * unit;
    } else {
      total += (section + value) * unit;
      section = 0;
    }
    value = 0;
  }
  return total + section + value;
}

export function extractNumbers(text: string, { decimalSeparator, scaleWords }: NumberVocabulary): NumberToken[] {
  const normalizedText = normalizeDigits(text);
  return Array.from(normalizedText.matchAll(NUMBER_PATTERN), (match) => {
    const { number = '', hours, minutes, han, prefix, suffix } = match.groups!;
    const endIndex = match.index + match[0].length;
    const followingText = normalizedText.slice(endIndex).trimStart().toLowerCase();
    const token: NumberToken = {
      index: match.index,
      text: text.slice(match.index, endIndex),
      digits: /\d/.test(number) ? number : '',
      value: han
        ? parseHanNumber(han)
        : parseDecimalNumber(hours ? `${hours}.${minutes?.replace('半', '30')}` : number, decimalSeparator),
      multiplier: scaleWords.find(
        ([word]) => followingText.startsWith(word) && !/^\p{L}/u.test(followingText.slice(word.length)),
      )?.[1],
      currencySymbol: (prefix ?? suffix)?.normalize('NFKC'),
    };
    const dayPeriod = DAY_PERIOD_PATTERN.exec(followingText);
    if (dayPeriod?.[1]) token.dayPeriod = dayPeriod[1] === 'a' ? 'am' : 'pm';
    else if (dayPeriod || hours) token.dayPeriod = 'unspecified';
    return token;
  });
}
