import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CURRENCIES } from './currencies';
import { computeTotals, formatDecimalPrice, parsePrice } from './price';

describe('parsePrice', () => {
  it.each([
    ['1,20', 'EUR', 120],
    ['1.20', 'EUR', 120],
    ['500', 'JPY', 500],
    ['1.250', 'KWD', 1250],
    ['١٫٢٠', 'EUR', 120],
    ['19.99', 'USD', 1999],
    ['1 234,50', 'EUR', 123450],
    ['1\u202F234,50\u00A0€', 'EUR', 123450],
    ['€1,234.50', 'EUR', 123450],
    [',75', 'EUR', 75],
    ['1,234', 'USD', 123400],
    ['0', 'USD', 0],
    ['5,-', 'EUR', 500],
    ['CHF 1’250.05', 'CHF', 125005],
    ['Rs.50', 'INR', 5000],
    ['₹1,23,456.50', 'INR', 12345650],
    ['１，２００円', 'JPY', 1200],
    ['2.5000', 'EUR', 250],
    ['1.5', 'IQD', 1500],
    ['1.5', 'HUF', 150],
  ])('reads %s %s as %i minor units', (text, currency, expected) =>
    expect(parsePrice(text, currency, '.')).toBe(expected),
  );

  it('decides only an ambiguous amount by the preferred separator', () => {
    expect(['1.250', '1,250', '1.25', '١٫٢٥٠'].map((text) => parsePrice(text, 'KWD', ','))).toEqual([
      1_250_000, 1250, 1250, 1250,
    ]);
  });

  it.each([
    ['', 'invalidPrice'],
    ['variable', 'invalidPrice'],
    ['2 for 5', 'invalidPrice'],
    ['10%', 'invalidPrice'],
    ['5k', 'invalidPrice'],
    ['1.2.3', 'invalidPrice'],
    ['1 20', 'invalidPrice'],
    ['1e3', 'invalidPrice'],
    ['-1.20', 'negativePrice'],
    ['(1.20)', 'negativePrice'],
    ['0.999', 'excessDecimals'],
    ['$5', 'currencyMismatch'],
    ['4006381333931', 'priceTooLarge'],
  ])('rejects %j as %s', (text, expected) => expect(parsePrice(text, 'EUR', '.')).toBe(expected));

  it('reads back every formatted price', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 999_999_999_999 }),
        fc.constantFrom(...CURRENCIES),
        fc.constantFrom('.', ','),
        (price, { code: currency }, separator) => {
          expect(parsePrice(formatDecimalPrice({ price, currency }, separator), currency, separator)).toBe(price);
        },
      ),
      { seed: 6, numRuns: 2000 },
    );
  });
});

it('totals each currency separately', () => {
  const lines = [
    { price: 500, currency: 'JPY', quantity: 1 },
    { price: 10, currency: 'EUR', quantity: 3 },
    { price: 20, currency: 'EUR', quantity: 1 },
  ];
  expect(computeTotals(lines)).toEqual([
    { price: 50, currency: 'EUR' },
    { price: 500, currency: 'JPY' },
  ]);
});
