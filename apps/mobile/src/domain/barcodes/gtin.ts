const GTIN_PATTERN = /^(?:\d{8}|\d{12,14})$/;
/** GS1 reserves the prefixes 20 to 29 for numbers that are used only within one business. */
const IN_STORE_PREFIX = '20';

/** Weights `digits` by 3 and 1 from the right. */
export function computeCheckDigit(digits: string): string {
  let sum = 0;
  for (let index = 0; index < digits.length; index++) {
    sum += Number(digits[index]) * ((digits.length - index) % 2 === 1 ? 3 : 1);
  }
  return String((10 - (sum % 10)) % 10);
}

export function isValidGtin(code: string): boolean {
  return GTIN_PATTERN.test(code) && code.endsWith(computeCheckDigit(code.slice(0, -1)));
}

export function padGtin(gtin: string): string {
  return gtin.padStart(14, '0');
}

/** Returns the shortest of the 8-, 12-, 13- and 14-digit forms of `gtin`. */
export function shortenGtin(gtin: string): string {
  return padGtin(gtin).replace(/^(?:0{6}|0{1,2})/, '');
}

/** Returns the UPC-A form of `code`, or undefined when `code` is not a valid UPC-E. */
export function expandUpcE(code: string): string | undefined {
  if (!/^[01]\d{7}$/.test(code)) return undefined;
  const rule = Number(code[6]);
  const splitIndex = 1 + Math.min(Math.max(rule, 2), 5);
  const infix = rule <= 2 ? `${rule}0000` : rule <= 4 ? '00000' : `0000${rule}`;
  const upcA = code.slice(0, splitIndex) + infix + code.slice(splitIndex, 6) + code.slice(7);
  return isValidGtin(upcA) ? upcA : undefined;
}

/** Returns the UPC-E form of `upcA`, or undefined when it has none. */
export function compressUpcA(upcA: string): string | undefined {
  return [
    `${upcA.slice(0, 3)}${upcA.slice(8, 11)}${upcA[3]}`,
    `${upcA.slice(0, 4)}${upcA.slice(9, 11)}3`,
    `${upcA.slice(0, 5)}${upcA[10]}4`,
    `${upcA.slice(0, 6)}${upcA[10]}`,
  ]
    .map((digits) => digits + upcA[11])
    .find((upcE) => expandUpcE(upcE) === upcA);
}

/** Random, not sequential, so that the label of a deleted item does not scan as the next new item. */
export function createInStoreEan13(): string {
  const digits = IN_STORE_PREFIX + String(Math.floor(Math.random() * 1e10)).padStart(10, '0');
  return digits + computeCheckDigit(digits);
}
