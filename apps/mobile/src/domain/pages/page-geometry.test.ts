import { expect, test } from 'vitest';
import {
  computeFlatteningMatrix,
  computePageSize,
  getImageCorners,
  isValidOutline,
  rotateCorners,
} from './page-geometry';

const PHOTO = { width: 3000, height: 4000 };
const TILT = 0.7;
/** An A4 page in millimeters, tilted by 40°, from 40 cm away. */
const SLANTED_CORNERS = getImageCorners({ width: 210, height: 297 }).map(([x, y]) => {
  const scale = 3050 / (400 - (y - 148) * Math.sin(TILT));
  return [1500 + scale * (x - 90), 2000 + scale * (y - 148) * Math.cos(TILT)];
});

test('recovers the proportions of a slanted page, within the pixel limit', () => {
  const { width, height } = computePageSize(SLANTED_CORNERS, PHOTO);
  expect(height).toBe(2400);
  expect(Math.abs(width / height - 210 / 297)).toBeLessThan(0.01);
});

test('keeps the size of an uncropped photo, and turns it clockwise', () => {
  const photo = { width: 600, height: 800 };
  const rotated = rotateCorners(getImageCorners(photo), 90);
  expect(computePageSize(getImageCorners(photo), photo)).toEqual(photo);
  expect(computePageSize(rotated, photo)).toEqual({ width: 800, height: 600 });
  expect(rotated[0]).toEqual([0, 800]);
});

test('maps each corner of the outline to its corner of the page', () => {
  const size = { width: 700, height: 990 };
  const matrix = computeFlatteningMatrix(SLANTED_CORNERS, size);
  const mapped = SLANTED_CORNERS.flatMap(([x, y]) =>
    [0, 3].map(
      (row) => (matrix[row] * x + matrix[row + 1] * y + matrix[row + 2]) / (matrix[6] * x + matrix[7] * y + 1),
    ),
  );
  expect(mapped).toEqual(
    getImageCorners(size)
      .flat()
      .map((value) => expect.closeTo(value, 6)),
  );
});

test('rejects crossed, concave and collapsed outlines', () => {
  const [first, second, third, fourth] = getImageCorners({ width: 100, height: 100 });
  expect(isValidOutline([first, second, third, fourth], 10)).toBe(true);
  expect(isValidOutline([first, third, second, fourth], 10)).toBe(false);
  expect(isValidOutline([first, second, [30, 30], fourth], 10)).toBe(false);
  expect(isValidOutline([first, second, second, fourth], 10)).toBe(false);
});
