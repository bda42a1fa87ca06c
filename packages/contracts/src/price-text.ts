const CURRENCY_WORDS = [
  ...'AED AUD BRL CAD CHF CNY CZK DKK EGP EUR GBP HKD HUF IDR ILS INR JPY KRW MAD MXN MYR NOK NZD PHP PLN RON RSD RUB SAR SEK SGD THB TWD UAH USD VND VNĐ ZAR'.split(
    ' ',
  ),
  ...'円 元 원 บาท đ k K kr Kč zł Ft lei Rs Rp RM TL Fr R\\$ руб р грн лв дин रु ر\\.س د\\.إ ريال درهم جنيه دينار ש"ח'.split(
    ' ',
  ),
];
const CURRENCY = `(?:\\p{Sc}|(?:${CURRENCY_WORDS.join('|')})\\.?)`;
const AMOUNT = "\\p{Nd}(?:[\\p{Nd}.,'٫٬ ]{0,12}\\p{Nd})?(?:[.,:/]?[-–])?";
const PRICE_PATTERN = new RegExp(
  `^(?:-?(?:${CURRENCY} ?)?${AMOUNT}(?: ?${CURRENCY})?|[〇一二三四五六七八九十百千万]+[円元])$`,
  'u',
);
const TRAILING_PRICE_PATTERN = new RegExp(
  `(?:(?:\\p{Sc}|(?:^| )${CURRENCY}) ?${AMOUNT}|${AMOUNT} ?${CURRENCY}|(?:^| )\\p{Nd}+[.,]\\p{Nd}{2})$`,
  'u',
);

/** True for an amount alone, with or without a currency. */
export function isPrice(text: string): boolean {
  return PRICE_PATTERN.test(text);
}

/** Requires a currency or two decimals, so that a line of prose that ends in a year does not count. */
export function endsWithPrice(text: string): boolean {
  return TRAILING_PRICE_PATTERN.test(text);
}
