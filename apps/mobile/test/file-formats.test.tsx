// Runs the file format libraries through their React Native entry points, with the built-ins of Hermes.
import { PDFDocument } from '@cantoo/pdf-lib';
import { expect, test } from '@jest/globals';
import { identifyProductCode } from '../src/domain/barcodes/product-code';
import { buildPageHtml } from '../src/domain/pdf/page-html';
import { createPrintedPdf } from '../src/domain/pdf/printed-pdf';
import { createSearchablePdf } from '../src/domain/pdf/searchable-pdf';
import { createPriceListCsv, createPriceListXlsx } from '../src/domain/price-import/export-price-list';
import { readPriceTables } from '../src/domain/price-import/read-price-tables';
import { decodeText } from '../src/domain/price-import/text-encoding';

/** The start-of-image and frame header segments of a 10 × 14 grayscale JPEG. */
const JPEG_HEADER = Uint8Array.of(0xff, 0xd8, 0xff, 0xc0, 0, 11, 8, 0, 14, 0, 10, 1, 1, 0x11, 0);

test.each([
  ['CSV', createPriceListCsv],
  ['XLSX', createPriceListXlsx],
])('reads an exported %s file', async (_format, createFile) => {
  const item = { ...identifyProductCode('4006381333931'), name: 'Crème', price: 120, currency: 'EUR', note: null };
  const [{ rows }] = await readPriceTables(await createFile([item]), 'utf-8');
  expect(rows.map(({ cells }) => [cells[1], Number(cells[2])])).toEqual([['Crème', 1.2]]);
});

test.each([
  ['windows-1251', [0xd7, 0xe0, 0xe9], 'Чай'],
  ['shift_jis', [0x92, 0x83], '茶'],
  ['utf-16le', [0x36, 0x83], '茶'],
])('decodes %s', (encoding, bytes, text) => {
  expect(decodeText(Uint8Array.from(bytes), encoding)).toBe(text);
});

test('creates a searchable PDF and merges a printed one', async () => {
  const page = { text: 'Übersicht مرحبا', width: 10, height: 14, textBlocks: [], detectedLang: null };
  const source = {
    title: 'Übersicht',
    pages: [page],
    paperSize: { width: 595, height: 842 },
    readImage: async () => JPEG_HEADER,
  };
  const pdf = await PDFDocument.load(await createPrintedPdf(source, buildPageHtml, () => createSearchablePdf(source)));
  expect([pdf.getTitle(), pdf.getPageCount()]).toEqual(['Übersicht', 1]);
});
