import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/universal-single-thread';
import { previewPriceImport } from '../../../../../dev/testing/preview-price-import';

const CLEAN_CSV = 'Barcode,Name,Price\n4006381333931,Pen,1.20\n036000291452,"Crème, 50%",1234.50\n';
const EXPECTED_ITEMS = [
  { code: '4006381333931', name: 'Pen', price: 120, currency: 'EUR' },
  { code: '036000291452', name: 'Crème, 50%', price: 123450, currency: 'EUR' },
];
const XLSX_ROWS = [
  ['Barcode', 'Name', 'Price'],
  [4006381333931, 'Pen', 0.1 * 12],
  [36000291452, 'Crème, 50%', 1234.5],
];

const createXlsx = async (data) => new Uint8Array(await writeXlsxFile(data).toArrayBuffer());

async function createEditedXlsx(editSheetXml) {
  const entries = unzipSync(await createXlsx(XLSX_ROWS));
  const path = 'xl/worksheets/sheet1.xml';
  return zipSync({ ...entries, [path]: strToU8(editSheetXml(strFromU8(entries[path]))) }, { level: 1 });
}

async function expectCleanResult(file, options) {
  expect(await previewPriceImport(file, options)).toMatchObject({
    rows: EXPECTED_ITEMS.map((item) => ({ item })),
    rejectedRows: [],
    ambiguousPrice: undefined,
  });
}

describe('a file as people save it', () => {
  it.each(
    Object.entries({
      clean: CLEAN_CSV,
      semicolons: 'Barcode;Name;Price\n4006381333931;Pen;1,20\n036000291452;Crème, 50%;1.234,50',
      tabs: 'Barcode\tName\tPrice\n4006381333931\tPen\t1.20\n036000291452\tCrème, 50%\t1,234.50',
      'a byte order mark': `\uFEFF${CLEAN_CSV}`,
      'UTF-16': Buffer.from(`\uFEFF${CLEAN_CSV}`, 'utf16le'),
      'mixed line endings': CLEAN_CSV.replace('\n', '\r\n').replace('1.20\n', '1.20\r'),
      'a title': `Price list, spring, 2027\n\n${CLEAN_CSV}`,
      'a title and semicolons':
        'sep=;\nPreisliste\nStand: Mai\n\nEAN;Bezeichnung;VK\n4006381333931;Pen;1,20 €\n036000291452;Crème, 50%;1234,5 €',
      'empty rows': CLEAN_CSV.replaceAll('\n', '\n\n,,\n'),
      'upper-case headers': CLEAN_CSV.replace('Barcode,Name,Price', ' BARCODE , NAME , PRICE '),
      'trailing delimiters': CLEAN_CSV.replaceAll('0\n', '0,\n'),
      'spaces after delimiters':
        'Barcode, Name, Price\n4006381333931, Pen, 1.20\n036000291452, "Crème, 50%", 1234.50\n',
      'no header': CLEAN_CSV.replace(/.*\n/, ''),
      'headers in an unknown language': CLEAN_CSV.replace(/.*/, 'Msimbo,Jina,Bei'),
      'Chinese headers': CLEAN_CSV.replace(/.*/, '条码,商品名称,售价'),
      'a cost before the price':
        'Cost price,Brand name,Product name,Sales price,EAN\n0.5,A,Pen,1.2,4006381333931\n9,B,"Crème, 50%",1234.5,036000291452',
      'protected codes': CLEAN_CSV.replace('4006', "'4006").replace('036000291452', '="036000291452"'),
      'codes saved as numbers': CLEAN_CSV.replace('931', '931.0').replace('036', '36'),
    }),
  )('with %s gives the clean result', (_name, file) => expectCleanResult(file));

  it('is read in the selected legacy encoding', () =>
    expectCleanResult(Buffer.from(CLEAN_CSV, 'latin1'), { encoding: 'windows-1252' }));

  it('is read from the number cells of a workbook with a cover sheet', async () => {
    await expectCleanResult(
      await createXlsx([
        { sheet: 'About', data: [['Spring prices']] },
        { sheet: 'Items', data: XLSX_ROWS },
      ]),
    );
  });

  it('keeps every row and row number of a workbook that is read in segments', async () => {
    const dataRows = Array.from({ length: 6000 }, (_value, index) =>
      index % 7 === 3 ? [] : [`A${index}`, `Čaj <c r="B2"> & ${index}`, index],
    );
    const { rows } = await previewPriceImport(await createXlsx([[], XLSX_ROWS[0], ...dataRows]));
    expect(rows.map(({ rowNumber, item }) => [rowNumber, item.code, item.name, item.price / 100])).toEqual(
      dataRows.flatMap((row, index) => (row.length > 0 ? [[index + 3, ...row]] : [])),
    );
  });

  it('is read from a workbook with namespace prefixes', async () => {
    await expectCleanResult(
      await createEditedXlsx((xml) => xml.replace(/<(\/?)(?=\w)/g, '<$1x:').replace('xmlns=', 'xmlns:x=')),
    );
  });

  it('rejects a price that a spreadsheet has converted to a date', async () => {
    const dateCell = { value: new Date('2027-05-01'), format: 'dd.mm.yyyy' };
    const { rejectedRows } = await previewPriceImport(await createXlsx([...XLSX_ROWS, ['A', 'Ink', dateCell]]));
    expect(rejectedRows).toMatchObject([{ reason: 'invalidPrice', value: '2027-05-01' }]);
  });

  it('keeps every row and row number across chunk boundaries', async () => {
    const names = Array.from({ length: 40_000 }, (_value, index) => `Čaj "${index}", ${'x'.repeat(index % 7)}.`);
    const csv = `SKU,Name,Price\n${names.map((name, index) => `A${index},"${name.replaceAll('"', '""').replace(' ', '\n')}","1"`).join('\n')}`;
    const { rows } = await previewPriceImport(csv);
    expect(rows.map(({ item }) => item.name).join()).toBe(names.join());
    expect(rows.at(-1).rowNumber).toBe(40_001);
  });
});

it.each([
  ['Code,Name,Stock\nA,Pen,12', 'missingPrice'],
  ['Code,Name,Price,Cost price\nA,Pen,,0.50', 'missingPrice'],
  ['Code,Name,Category,Price\nA,,Office,1', 'missingName'],
])('proposes no unrelated column for a missing one in %j', async (csv, reason) => {
  expect(await previewPriceImport(csv)).toMatchObject({ rows: [], rejectedRows: [{ reason }] });
});

describe('a file that cannot be imported', () => {
  it.each([
    ['invalidEncoding', () => Buffer.from(CLEAN_CSV, 'latin1')],
    ['invalidEncoding', () => Buffer.from('Code,Name,Price', 'utf16le')],
    ['emptyFile', () => ''],
    ['emptyFile', () => 'Code,Name,Price\n\n'],
    ['unsupportedFile', () => Buffer.from('D0CF11E0A1B11AE1', 'hex')],
    ['unsupportedFile', () => zipSync({ 'content.xml': strToU8('<a/>') })],
    ['unsupportedFile', async () => (await createXlsx(XLSX_ROWS)).subarray(0, 900)],
    ['fileTooLarge', () => new Uint8Array(21 * 2 ** 20)],
    ['tooManyRows', () => `Code,Name,Price\n${'A,B,1\n'.repeat(100_001)}`],
    ['workbookTooLarge', () => createEditedXlsx((xml) => xml + ' '.repeat(49 * 2 ** 20))],
    [
      'workbookTooLarge',
      () =>
        createEditedXlsx((xml) => xml.replace('</sheetData>', '<row r="90000"><c r="XFD90000"><v>1</v></c></row>$&')),
    ],
    ['tooManyRows', () => createEditedXlsx((xml) => xml.replace('</sheetData>', '<row r="4000000000"></row>$&'))],
  ])('is refused as %s (%#)', async (reason, createFile) => {
    await expect(previewPriceImport(await createFile())).rejects.toMatchObject({ reason });
  });

  it('names the row of an unclosed quote', async () => {
    await expect(previewPriceImport('Code,Name,Price\nA,Pen,1\nB,"Ink,2\nC,Pad,3\n')).rejects.toMatchObject({
      reason: 'unbalancedQuote',
      rowNumber: 3,
    });
  });
});
