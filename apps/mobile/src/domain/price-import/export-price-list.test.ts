import * as fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { previewPriceImport } from '../../../../../dev/testing/preview-price-import';
import { identifyProductCode } from '../barcodes/product-code';
import { normalizeItemName } from '../money/price-item';
import { createPriceListCsv, createPriceListXlsx } from './export-price-list';

const FORMULA_ITEM = {
  ...identifyProductCode('0012345678905'),
  name: '=1+1',
  price: 1250,
  currency: 'KWD',
  note: '@a',
};

const textArbitrary = fc.oneof(
  fc.string({ unit: fc.constantFrom(...`'"=+-@,;| \t\n01E.<&_x`), maxLength: 8 }),
  fc.string({ unit: 'grapheme', maxLength: 10 }),
  fc.constantFrom('null', '1E+5', '="1"', '_x0041_', '01234565', '04252614', '36000291452', '4006381333931.0', 'a, "b'),
);
const itemArbitrary = fc
  .record({
    code: textArbitrary.filter((text) => text.trim() !== ''),
    format: fc.constantFrom(undefined, 'qr'),
    name: textArbitrary.map(normalizeItemName).filter(Boolean),
    price: fc.oneof(fc.nat(9999), fc.integer({ min: 0, max: 999_999_999_999 })),
    currency: fc.constantFrom('EUR', 'JPY', 'KWD'),
    note: textArbitrary.map((text) => text.trim() || null),
  })
  .map(({ code, format, ...values }) => ({ ...identifyProductCode(code, format), ...values }));

describe('an exported price list', () => {
  it.each([
    ['CSV', createPriceListCsv],
    ['XLSX', createPriceListXlsx],
  ])('re-imports from %s without loss', (_name, createFile) =>
    fc.assert(
      fc.asyncProperty(
        fc.uniqueArray(itemArbitrary, { minLength: 1, selector: ({ codeKey }) => codeKey.replace(/^0+/, '') }),
        async (items) => {
          const plan = await previewPriceImport(await createFile(items));
          expect(plan.rows.map(({ item }) => item)).toEqual(items);
          expect(plan.ambiguousPrice).toBeUndefined();
        },
      ),
      { seed: 6, numRuns: 200, examples: [[[FORMULA_ITEM]]] },
    ),
  );

  it('keeps a rare note that the column sample misses', async () => {
    const items = Array.from({ length: 1000 }, (_value, index) => ({
      ...FORMULA_ITEM,
      ...identifyProductCode(`A${index}`),
      note: index === 1 ? 'Fragile' : null,
    }));
    expect((await previewPriceImport(await createPriceListCsv(items))).rows[1].item.note).toBe('Fragile');
  });

  it('keeps a code and a formula as text in a spreadsheet', async () => {
    expect(strFromU8(await createPriceListCsv([FORMULA_ITEM]))).toContain("'0012345678905,'=1+1,1.250,KWD,'@a");
    const sheetXml = strFromU8(unzipSync(await createPriceListXlsx([FORMULA_ITEM]))['xl/worksheets/sheet1.xml']);
    expect(sheetXml).toMatch(/<c r="A2"[^>]* t="s".*<c r="B2"[^>]* t="s"/);
    expect(sheetXml).not.toContain('<f>');
  });
});
