import { getBounds } from '@translator-scanner/contracts';
import sharp, { type Sharp } from 'sharp';
import { expect, test } from 'vitest';
import type { OcrTestClient } from './ocr-test-client.ts';
import { renderTextImage, stackLines } from './render-text-image.ts';

const NOTICE_LINES = [
  'Visitors are kindly asked to leave their um-',
  'brellas and large bags at the cloakroom next',
  'to the main entrance.',
];
const NOTICE =
  'Visitors are kindly asked to leave their umbrellas and large bags at the cloakroom next to the main entrance.';

function renderNotice(): Promise<Sharp> {
  return renderTextImage(stackLines(NOTICE_LINES, { x: 30, y: 60, fontSize: 26 }, 38), { height: 192 });
}

function renderTexture(getBrightness: (x: number, y: number, noise: number) => number): Sharp {
  const [width, height] = [480, 320];
  const pixels = Uint8ClampedArray.from({ length: width * height }, (_, index) =>
    getBrightness(index % width, Math.floor(index / width), Math.abs((Math.sin(index) * 43_758) % 1)),
  );
  return sharp(pixels, { raw: { width, height, channels: 1 } }).blur(1);
}

/** Defines the tests on English text that every OCR engine must pass. */
export function defineLayoutTests({ readImage, readBlockTexts }: OcrTestClient): void {
  test('joins a sentence that is wrapped over three lines with a hyphen break', async () => {
    expect(await readBlockTexts(await renderNotice())).toEqual([NOTICE]);
  });

  test("keeps each price on its dish's row", async () => {
    const rows = [
      ['Tomato soup', '4.50'],
      ['Grilled salmon', '$12.00'],
      ['Apple pie', '15'],
    ];
    const menu = await renderTextImage([
      ...stackLines(
        rows.map(([dish]) => dish!),
        { x: 30, y: 80 },
        60,
      ),
      ...stackLines(
        rows.map(([, price]) => price!),
        { x: 600, y: 80, anchor: 'end' },
        60,
      ),
    ]);
    const { textBlocks } = await readImage(menu.rotate(3, { background: '#ffffff' }));
    expect(textBlocks.map(({ lines }) => lines.map(({ text }) => text))).toEqual(rows);
  });

  test('reads a two-column page column by column', async () => {
    const leftColumn = ['The old harbour was built', 'by fishermen who needed', 'shelter from the storms.'];
    const rightColumn = ['Today the quay is lined', 'with small shops that sell', 'coffee and fresh bread.'];
    const page = await renderTextImage([
      { text: 'A short history of the town', x: 320, y: 60, anchor: 'middle' },
      ...stackLines(leftColumn, { x: 20, y: 150, fontSize: 22 }, 32),
      ...stackLines(rightColumn, { x: 345, y: 150, fontSize: 22 }, 32),
    ]);
    expect(await readBlockTexts(page)).toEqual([
      'A short history of the town',
      leftColumn.join(' '),
      rightColumn.join(' '),
    ]);
  });

  test.each([90, 180, 270])('reads a page that is rotated by %i°', async (angle) => {
    expect(await readBlockTexts((await renderNotice()).rotate(angle))).toEqual([NOTICE]);
  });

  test('applies EXIF orientation, and reports positions and colors in the upright image', async () => {
    const sign = await renderTextImage([{ text: 'Good morning', x: 300, y: 100, color: '#ffff00', fontSize: 40 }], {
      background: '#000080',
    });
    const { text, width, height, textBlocks } = await readImage(sign.rotate(270).withMetadata({ orientation: 6 }));
    expect({ text, width, height }).toEqual({ text: 'Good morning', width: 640, height: 320 });
    const { textColor, backgroundColor, lines } = textBlocks[0]!;
    expect(textColor).toMatch(/^#[d-f].[d-f].[0-6].$/);
    expect(backgroundColor).toMatch(/^#0.0.[5-8].$/);
    const { left, top, right, bottom } = getBounds(lines[0]!.cornerPoints);
    const offsets = [left - 300, top - 68, right - 572, bottom - 110];
    expect(Math.max(...offsets.map(Math.abs))).toBeLessThan(16);
  });

  test.each([
    [
      'a wall',
      renderTexture((x, y, noise) => (y % 40 < 4 || (x + Math.floor(y / 40) * 45) % 90 < 4 ? 200 : 90 + 40 * noise)),
    ],
    ['a carpet', renderTexture((x, y, noise) => 40 + 140 * noise + 25 * Math.sin(x / 5) * Math.sin(y / 5))],
    ['a black frame', renderTexture(() => 0)],
  ])('finds no text on %s', async (_name, image) => {
    const response = await readImage(image, { target: 'fr' });
    expect(response).toEqual({ text: '', detected: 'und', textBlocks: [], width: 480, height: 320 });
  });

  test.each([
    [1, 1],
    [4000, 2],
    [2, 4000],
  ])('finds no text in a blank image of %i × %i pixels', async (width, height) => {
    expect(await readBlockTexts(await renderTextImage([], { width, height }))).toEqual([]);
  });
}
