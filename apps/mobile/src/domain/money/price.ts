import { parseAmount, type Amount, type DecimalSeparator } from './amount';
import { findCurrencies, getCurrencyExponent } from './currencies';

/** Leaves basket totals within the safe integer range. */
const MAX_MINOR_UNITS = 999_999_999_999;

export interface Money {
  /** In minor units of `currency`. */
  price: number;
  currency: string;
}

export type PriceError = 'invalidPrice' | 'negativePrice' | 'excessDecimals' | 'priceTooLarge' | 'currencyMismatch';

/** Returns minor units. `preferredSeparator` decides only an ambiguous amount. */
export function convertToMinorUnits(
  amount: Amount | undefined,
  currency: string,
  preferredSeparator: DecimalSeparator,
): number | PriceError {
  const digits = amount?.readings[preferredSeparator] ?? amount?.readings['.'] ?? amount?.readings[','];
  if (!amount || !digits) return 'invalidPrice';
  if (amount.isNegative) return 'negativePrice';
  if (amount.currencyMarker && !findCurrencies(amount.currencyMarker).includes(currency)) return 'currencyMismatch';
  const exponent = getCurrencyExponent(currency);
  if (Number(digits.fractionDigits.slice(exponent)) > 0) return 'excessDecimals';
  const minorUnits = Number(digits.integerDigits + digits.fractionDigits.slice(0, exponent).padEnd(exponent, '0'));
  return minorUnits > MAX_MINOR_UNITS ? 'priceTooLarge' : minorUnits;
}

export function parsePrice(text: string, currency: string, preferredSeparator: DecimalSeparator): number | PriceError {
  return convertToMinorUnits(parseAmount(text), currency, preferredSeparator);
}

/** Returns the price with every decimal of its currency, and no symbol or grouping. */
export function formatDecimalPrice({ price, currency }: Money, separator: DecimalSeparator = '.'): string {
  const exponent = getCurrencyExponent(currency);
  const digits = String(price).padStart(exponent + 1, '0');
  return exponent === 0 ? digits : digits.slice(0, -exponent) + separator + digits.slice(-exponent);
}

/** Returns one total per currency, ordered by currency code. */
export function computeTotals(lines: readonly (Money & { quantity: number })[]): Money[] {
  const totals = new Map<string, number>();
  for (const { price, currency, quantity } of lines)
    totals.set(currency, (totals.get(currency) ?? 0) + price * quantity);
  return [...totals.keys()].sort().map((currency) => ({ currency, price: totals.get(currency)! }));
}
