import { expect, test } from 'vitest';
import { createMenuRow } from '../../../../dev/testing/text-blocks';
import { createUnpositionedBlock } from './frame-reading';
import { changeQuantity, countOrderItems, findDishIndexes } from './menu-order';

const createBlocks = (...texts) => texts.map((text) => createUnpositionedBlock(text));

test('offers priced rows and lists of short rows, but not a sign, prose or a number', () => {
  expect([...findDishIndexes([createMenuRow('Soup', '4.50')])]).toEqual([0]);
  expect([...findDishIndexes(createBlocks('Soup', 'word '.repeat(40), '2027', 'Fish', 'Cake'))]).toEqual([0, 3, 4]);
  expect([...findDishIndexes(createBlocks('Exit', 'Keep clear'))]).toEqual([]);
});

test('removes a dish at zero and caps its quantity', () => {
  const order = new Map([
    [0, 1],
    [2, 99],
  ]);
  expect([...changeQuantity(order, 0, -1)]).toEqual([[2, 99]]);
  expect(countOrderItems(changeQuantity(order, 2, 1))).toBe(100);
});
