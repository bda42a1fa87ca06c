import sharp from 'sharp';
import { expect, test } from 'vitest';
import { computeIntersectionOverUnion } from '../../../../../../bench/documents/outline-overlap.ts';
import { generatePageScene } from '../../../../../../bench/documents/page-scenes.ts';
import { computeMean } from '../../../../../../bench/measurement.ts';
import { scaleCorners } from '../page-geometry';
import { DETECTION_LONG_EDGE, detectPageCorners } from './detect-page-corners';

async function detectCorners(file) {
  const { data, info } = await sharp(file)
    .resize(DETECTION_LONG_EDGE, DETECTION_LONG_EDGE, { fit: 'inside' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const corners = detectPageCorners({ ...info, pixels: data });
  return corners && scaleCorners(corners, info, await sharp(file).metadata());
}

const drawScene = (background, shapes = '') =>
  Buffer.from(`<svg width="600" height="800"><rect width="600" height="800" fill="${background}"/>${shapes}</svg>`);
const drawText = (firstY, lineCount) =>
  Array.from(
    { length: lineCount },
    (_, index) =>
      `<text x="50" y="${firstY + 26 * index}" font-size="19">The quick brown fox jumps over the lazy dog, ${index} times</text>`,
  ).join('');

test('finds generated pages on every background', async () => {
  const overlaps = await Array.fromAsync({ length: 6 }, async (_, index) => {
    const { jpeg, corners } = await generatePageScene(5000 + index);
    return computeIntersectionOverUnion(corners, await detectCorners(jpeg));
  });
  expect(computeMean(overlaps)).toBeGreaterThan(0.95);
});

test('closes the outline of a receipt that extends beyond the photo, starting at the top left', async () => {
  const corners = await detectCorners(drawScene('#642', '<path d="M150,0 420,0 480,800 130,800Z" fill="#eee"/>'));
  expect(corners.flat()).toEqual([150, 0, 420, 0, 480, 800, 130, 800].map((value) => expect.closeTo(value, -1)));
});

test.each([
  ['a blank wall', drawScene('#999')],
  ['a page of text that fills the photo', drawScene('#fff', drawText(60, 27))],
  [
    'a figure between paragraphs',
    drawScene('#fff', `${drawText(60, 6)}<path d="M60,230H540V560H60Z" fill="#567"/>${drawText(610, 6)}`),
  ],
  [
    'a frame below a heading',
    drawScene('#fff', `${drawText(50, 2)}<path d="M30,120H570V760H30Z" fill="none" stroke="#000" stroke-width="3"/>`),
  ],
  ['a shadow across a page', drawScene('#eee', `${drawText(60, 27)}<path d="M0,500 600,380V800H0Z" opacity="0.4"/>`)],
  ['an image one pixel high', Buffer.from('<svg width="600" height="2"/>')],
])('does not crop %s', async (_name, file) => {
  expect(await detectCorners(file)).toBeUndefined();
});
