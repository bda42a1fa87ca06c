import { describe, expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/universal-single-thread';
import { previewPriceImport } from '../../../../../dev/testing/preview-price-import';
import { summarizeImportPlan } from './import-summary';

const previewRows = (rows, options) => previewPriceImport(['Code;Name;Price', ...rows].join('\n'), options);
const getValues = ({ rows }, field) => rows.map(({ item }) => item[field]);

describe('createImportPlan', () => {
  it.each([
    ['4.00638E+12;Pen;1', 'roundedCode'],
    ['4,00638E+12;Pen;1', 'roundedCode'],
    [';Pen;1', 'missingCode'],
    ['N/A;Pen;1', 'missingCode'],
    ['B;;1', 'missingName'],
    ['B;Pen;', 'missingPrice'],
    ['B;Pen;variable', 'invalidPrice'],
    ['B;Pen;-1', 'negativePrice'],
    ['B;Pen;0.125', 'excessDecimals'],
    ['B;Pen;$1', 'currencyMismatch'],
    ['B;Pen; 2;1', 'extraCells'],
  ])('rejects the row %s as %s, with its row number', async (row, reason) => {
    const plan = await previewRows(['A;Ink;2', '', row]);
    expect(plan.rejectedRows).toMatchObject([{ rowNumber: 4, reason }]);
    expect(getValues(plan, 'code')).toEqual(['A']);
  });

  it('keeps SKUs exactly as written', async () => {
    const codes = ['0012', '12', '12345678901', '1234E56', 'SW10002.0', '4006381333932'];
    expect(getValues(await previewRows(codes.map((code) => `${code};Pen;1`)), 'code')).toEqual(codes);
  });

  it('asks for the decimal separator only when no value decides it', async () => {
    const rows = ['A;Bike;1,234', 'B;Bell;5'];
    expect((await previewRows(rows)).ambiguousPrice).toEqual({ rowNumber: 2, text: '1,234' });
    expect(getValues(await previewRows(rows, { decimalSeparator: '.' }), 'price')).toEqual([123400, 500]);
    expect(getValues(await previewRows(rows, { decimalSeparator: ',', currency: 'KWD' }), 'price')).toEqual([
      1234, 5000,
    ]);
    const decidedPlan = await previewRows([...rows, 'C;Lock;9.50']);
    expect(decidedPlan.ambiguousPrice).toBeUndefined();
    expect(getValues(decidedPlan, 'price')).toEqual([123400, 500, 950]);
  });

  it.each([
    ['Code,Name,Price (JPY)\nA,Tea,500', ['JPY']],
    ['Code,Name,price_gbp\nA,Tea,5', ['GBP']],
    ['Code,Name,Price\nA,Tea,$5', ['USD']],
    ['Code,Name,Price,Currency\nA,Tea,5,chf\nB,Ink,5,', ['CHF', 'EUR']],
  ])('takes the currency from the file %j', async (csv, expected) => {
    expect(getValues(await previewPriceImport(csv), 'currency')).toEqual(expected);
  });

  it('names a variant after its product, and falls back to the SKU', async () => {
    const plan = await previewPriceImport(
      [
        'Handle,Title,Option1 Value,Option2 Value,Variant SKU,Variant Price,Variant Barcode',
        "cap,Cap,Red,S,CAP-R,5,'4006381333931",
        'cap,,Blue,M,CAP-B,6,',
        'mug,Mug,Default Title,,MUG,7,',
        'bag,,Green,,BAG,8,',
      ].join('\n'),
    );
    expect(getValues(plan, 'name')).toEqual(['Cap – Red / S', 'Cap – Blue / M', 'Mug']);
    expect(getValues(plan, 'code')).toEqual(['4006381333931', 'CAP-B', 'MUG']);
    expect(plan.rejectedRows).toMatchObject([{ rowNumber: 5, reason: 'missingName' }]);
  });

  it('lists a shortened name and a rounded formula result as adjustments', async () => {
    const workbook = writeXlsxFile([
      ['Code', 'Name', 'Price'],
      ['A', '🙂'.repeat(81), 1],
      ['B', 'Ink', 1.005],
      [1234567890123450000, 'Pad', 1],
    ]);
    const plan = await previewPriceImport(new Uint8Array(await workbook.toArrayBuffer()));
    expect(plan.rows).toMatchObject([
      { item: { name: '🙂'.repeat(80) }, adjustments: ['nameTruncated'] },
      { item: { price: 101 }, adjustments: ['priceRounded'] },
    ]);
    expect(plan.rejectedRows).toMatchObject([{ reason: 'roundedCode' }]);
  });

  it('leaves a product with different prices to the user', async () => {
    const plan = await previewRows(['04252614;Gum;1', 'A;Ink;2', '042100005264;Gum;3', 'A;Ink;2']);
    expect(summarizeImportPlan(plan, new Set())).toMatchObject({ new: [{ rowNumber: 3 }], unresolvedConflictCount: 1 });
    expect(summarizeImportPlan(plan, new Set([4]))).toMatchObject({
      new: [{ rowNumber: 3 }, { rowNumber: 4 }],
      rejected: [
        { rowNumber: 2, reason: 'conflictingRow', value: '4' },
        { rowNumber: 5, reason: 'duplicateRow', value: '3' },
      ],
      unresolvedConflictCount: 0,
    });
  });
});
