import { expect, test } from 'vitest';
import { clampTransform, convertToContentPoint, getInitialTransform, zoomAtPoint } from './zoom-transform';

const AREA = { content: { width: 800, height: 1600 }, viewport: { width: 400, height: 400 } };
const CENTERED = { x: 0, y: 0, scale: 0.5 };

test('keeps the content under the focal point while zooming', () => {
  const transform = zoomAtPoint(CENTERED, 2, [100, 300], AREA);
  expect(transform.scale).toBe(1);
  expect(convertToContentPoint([100, 300], transform, AREA)).toEqual([200, 1000]);
});

test('limits the scale to the range from the whole photo to six times its width', () => {
  expect(zoomAtPoint(CENTERED, 0.01, [0, 0], AREA)).toEqual({ x: 0, y: 0, scale: 0.25 });
  expect(zoomAtPoint(CENTERED, 100, [0, 0], AREA).scale).toBe(3);
});

test('stops a pan at the edge of the content', () => {
  expect(clampTransform({ x: 90, y: -900, scale: 0.5 }, AREA)).toEqual({ x: 0, y: -200, scale: 0.5 });
});

test('starts at the center of short text and at the top of tall text', () => {
  const getTransform = (bottom) => getInitialTransform(AREA, { left: 0, right: 800, top: 400, bottom });
  expect(convertToContentPoint([200, 200], getTransform(600), AREA)).toEqual([400, 500]);
  expect(convertToContentPoint([200, 12], getTransform(1500), AREA)).toEqual([400, 400]);
});
