import { data as ISO_4217_RECORDS } from 'currency-codes';

export interface Currency {
  code: string;
  name: string;
  exponent: number;
}

/** ISO 4217 assigns metals, bond units and test codes to placeholder countries whose names start with "ZZ". */
export const CURRENCIES: Currency[] = ISO_4217_RECORDS.filter(({ countries }) => !/^zz/i.test(countries[0] ?? '')).map(
  ({ code, currency, digits }) => ({ code, name: currency, exponent: digits }),
);

const EXPONENTS = new Map(CURRENCIES.map(({ code, exponent }) => [code, exponent]));
const DOLLARS = CURRENCIES.filter(({ name }) => /dollar|peso|real|escudo|cordoba/i.test(name)).map(({ code }) => code);
const RUPEES = ['INR', 'PKR', 'LKR', 'NPR', 'MUR', 'SCR'];

/** Keys are in lower case and have no periods. */
// prettier-ignore
const CURRENCIES_BY_SYMBOL = new Map(Object.entries({
  $: ['USD', ...DOLLARS], '£': ['GBP', 'EGP', 'GIP', 'FKP', 'SHP'], '¥': ['JPY', 'CNY'], 元: ['CNY', 'TWD'],
  kr: ['SEK', 'NOK', 'DKK', 'ISK'], rs: RUPEES, lei: ['RON', 'MDL'], fr: ['CHF'], us$: ['USD'], r$: ['BRL'],
  a$: ['AUD'], c$: ['CAD', 'NIO'], ca$: ['CAD'], hk$: ['HKD'], mx$: ['MXN'], nt$: ['TWD'], nz$: ['NZD'], s$: ['SGD'],
  '€': ['EUR'], euro: ['EUR'], '₹': ['INR'], '₩': ['KRW'], 원: ['KRW'], 円: ['JPY'], '₽': ['RUB'], руб: ['RUB', 'BYN'],
  '₴': ['UAH'], грн: ['UAH'], '₺': ['TRY'], tl: ['TRY'], '₪': ['ILS'], '₫': ['VND'], đ: ['VND'], '฿': ['THB'],
  '₱': ['PHP'], '₦': ['NGN'], '৳': ['BDT'], '₸': ['KZT'], '₾': ['GEL'], zł: ['PLN'], kč: ['CZK'], ft: ['HUF'],
  rp: ['IDR'], rm: ['MYR'], r: ['ZAR'], ksh: ['KES'], 's/': ['PEN'], رس: ['SAR'], دإ: ['AED'], دك: ['KWD'], جم: ['EGP'],
}));

export function isCurrencyCode(code: string): boolean {
  return EXPONENTS.has(code);
}

export function getCurrencyExponent(currency: string): number {
  return EXPONENTS.get(currency) ?? 2;
}

/** Returns the currencies that an ISO 4217 code or a symbol can denote, the most common first. */
export function findCurrencies(marker: string): string[] {
  const code = marker.toUpperCase();
  if (isCurrencyCode(code)) return [code];
  return CURRENCIES_BY_SYMBOL.get(marker.normalize('NFKC').toLowerCase().replaceAll('.', '')) ?? [];
}
