import { expect, test } from 'vitest';
import { createSteadinessDetector } from './steadiness-detector';

function listSteadyIndexes(getX) {
  const isSteady = createSteadinessDetector();
  return Array.from({ length: 14 }, (_, index) => index).filter((index) => isSteady({ x: getX(index), y: 0, z: 1 }));
}

test('reports hand tremor as steady after half a second', () => {
  expect(listSteadyIndexes((index) => 0.03 * (-1) ** index)).toEqual([5, 6, 7, 8, 9, 10, 11, 12, 13]);
});

test('restarts after a movement', () => {
  expect(listSteadyIndexes((index) => (index < 7 ? 0 : 0.3))).toEqual([5, 6, 12, 13]);
});

test('reports a continuous slow tilt as movement', () => {
  expect(listSteadyIndexes((index) => 0.03 * index)).toEqual([]);
});
