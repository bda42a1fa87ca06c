import { expect, test } from 'vitest';
import { createMenuRow, createTextBlock, createTextLine } from '../../../../../dev/testing/text-blocks';
import { findBlockAtPoint } from './find-block-at-point';

const BLOCKS = [
  createMenuRow('Soup', '4.50', 100),
  createMenuRow('Salad', '6.20', 160),
  createTextBlock(createTextLine('出口', [900, 100], 400, { angle: Math.PI / 2 })),
  createTextBlock(),
];

test.each([
  ['between a dish and its price', [400, 120], 0],
  ['in the gap, nearer to the second row', [150, 154], 1],
  ['in a vertical line', [880, 450], 2],
  ['away from all text', [400, 600], undefined],
])('resolves a point %s', (_description, point, expectedIndex) => {
  expect(findBlockAtPoint(BLOCKS, point, 16)).toBe(expectedIndex);
});
