import { expect, test } from 'vitest';
import { computeShadowMap } from './illumination';

const SIZE = 576;

function createPage(getColor) {
  const pixels = new Uint8Array(4 * SIZE * SIZE).fill(255);
  for (let index = 0; index < SIZE * SIZE; index++)
    pixels.set(getColor(index % SIZE, Math.floor(index / SIZE)), 4 * index);
  return { width: SIZE, height: SIZE, pixels };
}

test.each([
  ['text', (x, y) => (x % 3 === 0 && y % 8 < 5 ? [0.1, 0.1, 0.1] : [1, 1, 1])],
  ['a gray figure', () => [0.5, 0.5, 0.5]],
  ['a highlighted area', () => [1, 1, 0.4]],
])('follows a shadow and ignores %s', (_name, getReflectance) => {
  const getLight = (x) => 230 - 0.2 * x;
  const isPrinted = (x, y) => x > 150 && x < 400 && y > 200 && y < 300;
  const { width, pixels } = computeShadowMap(
    createPage((x, y) => (isPrinted(x, y) ? getReflectance(x, y) : [1, 1, 1]).map((value) => value * getLight(x))),
  );
  const errors = Array.from({ length: pixels.length / 4 }, (_, index) =>
    Math.abs(255 - pixels[4 * index + 2] - getLight(((index % width) * SIZE) / width)),
  );
  // The filter's white point absorbs an error of a tenth of the light.
  expect(Math.max(...errors)).toBeLessThan(getLight(400) / 10);
});

test('limits the gain on a black frame', () => {
  expect(new Set(computeShadowMap(createPage(() => [0, 0, 0])).pixels)).toEqual(new Set([215, 255]));
});
