import type { DecimalSeparator } from '../../domain/money/amount';
import { getCurrencyExponent } from '../../domain/money/currencies';
import { formatDecimalPrice, type Money } from '../../domain/money/price';
import { DEVICE_LOCALE, formatNumber } from '../../i18n/formatting';

export const DEVICE_DECIMAL_SEPARATOR: DecimalSeparator = formatNumber(0.5).includes(',') ? ',' : '.';

const formatsByCurrency = new Map<string, Intl.NumberFormat>();

export function formatPrice(money: Money): string {
  const { currency } = money;
  // Locale data omits the decimals of some currencies, which would round a stored price.
  const exponent = getCurrencyExponent(currency);
  const format =
    formatsByCurrency.get(currency) ??
    new Intl.NumberFormat(DEVICE_LOCALE, {
      style: 'currency',
      currency,
      minimumFractionDigits: exponent,
      maximumFractionDigits: exponent,
    });
  formatsByCurrency.set(currency, format);
  return format.format(Number(formatDecimalPrice(money)));
}
