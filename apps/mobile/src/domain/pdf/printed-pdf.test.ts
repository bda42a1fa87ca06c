import { PDFDocument } from '@cantoo/pdf-lib';
import { expect, test } from 'vitest';
import { createPageContent } from '../../../../../dev/testing/document-fixtures';
import { splitIntoParagraphs } from '../pages/page-content';
import { buildPageHtml, createTranslatedPageBuilder } from './page-html';
import { createPrintedPdf, MAX_PRINT_HTML_BYTES } from './printed-pdf';

const PAPER_SIZE = { width: 595, height: 842 };

test('prints 20 large pages in order, in jobs within the byte budget', async () => {
  const pages = Array.from({ length: 20 }, (_, index) => createPageContent([[`頁 ${index}`]]));
  const jobs = [];
  const printHtml = async (html) => {
    const pdf = await PDFDocument.create();
    jobs.push({ byteLength: Buffer.byteLength(html), texts: html.match(/頁 \d+/g) });
    jobs.at(-1).texts.forEach(() => pdf.addPage());
    return pdf.save();
  };
  const source = { title: 'Scan', pages, paperSize: PAPER_SIZE, readImage: async () => new Uint8Array(1_500_000) };
  const merged = await PDFDocument.load(await createPrintedPdf(source, buildPageHtml, printHtml));
  expect(Math.max(...jobs.map(({ byteLength }) => byteLength))).toBeLessThanOrEqual(MAX_PRINT_HTML_BYTES);
  expect(jobs.flatMap(({ texts }) => texts)).toEqual(pages.map(({ text }) => text));
  expect(merged.getPages().map((page) => page.getSize())).toEqual(Array(20).fill(PAPER_SIZE));
});

test.each([
  ['positioned', createPageContent([['Hello']])],
  ['unpositioned', createPageContent([], { text: 'Hello' })],
])('escapes a translation of %s text', (_name, page) => {
  const paragraphs = splitIntoParagraphs(page).map((paragraph) => ({ ...paragraph, translation: '<b>Salut</b>' }));
  expect(createTranslatedPageBuilder('fr')({ ...page, paragraphs }, '', PAPER_SIZE)).toContain(
    '>&lt;b&gt;Salut&lt;/b&gt;<',
  );
});
