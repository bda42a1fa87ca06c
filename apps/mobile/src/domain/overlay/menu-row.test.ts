import { expect, test } from 'vitest';
import { createMenuRow } from '../../../../../dev/testing/text-blocks';
import { removePrice, splitMenuRow } from './menu-row';

test.each(['4.50', '€ 6,50', '12,- Kč', '1,200円', '八百円', '٢٥ ريال', '45k'])('splits off the price %s', (price) => {
  expect(splitMenuRow(createMenuRow('Soup', price))).toMatchObject({ label: 'Soup', price });
});

test.each([
  ['Tomato', 'soup'],
  ['4.50', '6.00'],
])('keeps "%s %s" whole', (first, second) => {
  expect(splitMenuRow(createMenuRow(first, second))).toMatchObject({ label: `${first} ${second}`, price: '' });
});

test.each([
  ['Soupe 4.50', '4.50', 'Soupe'],
  ['Soupe 4,50 €', '€4.50', 'Soupe'],
  ['Soup €4.50', '4,50 €', 'Soup'],
  ['Soupe 14.50', '4.50', 'Soupe 14.50'],
  ['Noodles 800 yen', '八百円', 'Noodles 800 yen'],
  ['Noodles 八百円', '八百円', 'Noodles'],
  ['4.50', '4.50', '4.50'],
])('reduces "%s" with the price %s to "%s"', (translation, price, expectedText) => {
  expect(removePrice(translation, price)).toBe(expectedText);
});
