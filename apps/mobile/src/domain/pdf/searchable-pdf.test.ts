import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { readPdfPages } from '../../../../../dev/scripts/read-pdf.ts';
import { createPageContent } from '../../../../../dev/testing/document-fixtures';
import { createSearchablePdf } from './searchable-pdf';

const noise = { type: 'gaussian', mean: 200, sigma: 12 };
const jpeg = new Uint8Array(
  await sharp({ create: { width: 1000, height: 1400, channels: 3, noise } })
    .jpeg()
    .toBuffer(),
);
/** One point is two pixels. */
const createPdf = (...pages) =>
  createSearchablePdf({ title: 'Scan', pages, paperSize: { width: 500, height: 700 }, readImage: async () => jpeg });
const exportPage = async (page) => (await readPdfPages(await createPdf(page)))[0];

test.each([
  ['Latin', 'Übersicht (déjà vu) <img src=x> & "a"', 'Tất cả mọi người'],
  ['Arabic', 'يولد جميع الناس أحرارا', 'المادة 25 من الإعلان'],
  ['Hebrew', 'כל בני אדם נולדו', 'בני חורין ושווים'],
  ['Devanagari', 'सभी मनुष्यों को गौरव और', 'अधिकारों के मामले में स्वतन्त्रता'],
  ['Chinese and Japanese', '人人生而自由，在尊严上平等。', '𠮷田さんは学生です'],
  ['Thai', 'เราทุกคนเกิดมาอย่างอิสระ', 'มีความคิดและความเข้าใจ'],
])('pdf.js recovers %s text', async (_script, ...lines) => {
  expect(await exportPage(createPageContent(lines.map((line) => [line])))).toMatchObject({
    text: lines.join('\n'),
    imageCount: 1,
  });
});

test('places edited text on the recognized lines, and omits deleted text', async () => {
  const page = createPageContent([
    ['The flrst line of the page is a long one'],
    ['Secret'],
    ['The last line of the page is a long one'],
  ]);
  const { text, textItems } = await exportPage({
    ...page,
    text: page.text.replace('flrst', 'first').replace('Secret\n', ''),
  });
  expect(text).toBe('The first line of the page is a long one\nThe last line of the page is a long one');
  expect(textItems.at(-1)).toMatchObject({
    x: expect.closeTo(50),
    y: expect.closeTo(114, 0),
    width: expect.closeTo(400, 0),
  });
});

test('includes text that was typed on an unread page, and none on a blank page', async () => {
  const pages = await readPdfPages(
    await createPdf(createPageContent([], { text: 'Typed by hand' }), createPageContent([])),
  );
  expect(pages.map(({ text }) => text)).toEqual(['Typed by hand', '']);
});

test('adds under a tenth to the JPEG files, with a font that loads without warnings', async () => {
  using warn = vi.spyOn(console, 'warn');
  const content = await createPdf(
    ...Array(3).fill(createPageContent([Array(24).fill('All human beings are born free and equal')])),
  );
  expect(content.length).toBeLessThan(1.1 * 3 * jpeg.length);
  expect(await readPdfPages(content)).toHaveLength(3);
  expect(warn).not.toHaveBeenCalled();
});
