import { execFileSync } from 'node:child_process';
import { decodeBarcodes } from '../dev/scripts/zxing.ts';
import { captureSharedFile, executeSql, getButton, getVisibleText } from './support/app-actions.ts';
import { expect, test } from './support/app-test.ts';
import {
  chooseImportFile,
  closeSheet,
  getTextField,
  importPriceList,
  PRICE_LIST_CSV,
  selectCurrency,
} from './support/barcode-actions.ts';

const listItems = (page) =>
  executeSql(page, 'SELECT code, codeKey, format, name, price, currency, note FROM priceItems ORDER BY code');

test('an item is validated, given an in-store code, edited and deleted', async ({ page }) => {
  await importPriceList(page);
  await getButton(page, 'Add item').click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([/Enter a code/, 'Enter a name', /Enter a price/]);
  await getTextField(page, 'Code').fill('0036000291452');
  await getTextField(page, 'Name').fill('Rye bread');
  await getTextField(page, 'Price').fill('3,5');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Code already in price list');
  await getTextField(page, 'Code').clear();
  await getButton(page, 'Create an in-store barcode').click();
  await expect(getTextField(page, 'Code')).toHaveValue(/^20\d{11}$/);
  await getButton(page, 'Save').click();

  await getTextField(page, 'Search by name or code').fill('RYE');
  await expect(getButton(page, /^Pen/)).toBeHidden();
  await getButton(page, /^Rye bread.*\$3.50/).click();
  await getTextField(page, 'Price').fill('3.75');
  await getButton(page, 'Save').click();
  await getButton(page, /^Rye bread.*\$3.75/).click();
  await expect(getTextField(page, 'Price')).toHaveValue('3.75');
  await getButton(page, 'Delete item').click();
  await getButton(page, 'Delete').click();
  await expect(getVisibleText(page, 'Nothing matches your search.')).toBeVisible();
});

test('the import preview asks for the encoding, the separator and conflicting prices', async ({ page, context }) => {
  await importPriceList(page);
  await context.setOffline(true);
  await getButton(page, 'Import').click();
  const csv =
    'EAN;Name;Preis\n4006381333931;Pen;2\n4.00638E+12;Tinte;3\nRAD-1;Fahrräder;1.234\nK-1;Käse;4\nK-1;Käse;5\nTEA-500;;6';
  await chooseImportFile(page, Buffer.from(csv, 'latin1'));
  await expect(page.getByRole('alert')).toContainText('text encoding');
  await getButton(page, 'Choose the encoding').click();
  await page.getByRole('radio', { name: 'Western European (Windows-1252) Fahrräder Käse' }).click();
  await expect(page.getByRole('alert')).toContainText('“1.234” in row 4 can be read in two ways');
  await page.getByRole('radio', { name: 'Thousands' }).click();
  await getButton(page, 'Currency USD').click();
  await selectCurrency(page, 'EUR');
  await expect(page.getByRole('alert')).toContainText('1 code is repeated');
  await expect(getButton(page, 'Import')).toBeDisabled();
  await getButton(page, 'Choose prices').click();
  await page.getByRole('radio', { name: 'Row 6' }).click();
  await getButton(page, 'Done').click();
  for (const name of ['2 New', '1 Changed', '0 Unchanged']) await expect(getButton(page, name)).toBeVisible();
  await getButton(page, '3 Rejected').click();
  await expect(page.getByRole('dialog')).toHaveText(/Row 3.*spreadsheet rounded.*Row 5.*row 6.*Row 7No name/);
  await closeSheet(page);
  await getButton(page, 'Import 3 items').click();
  for (const name of [/^Pen.*€2.00/, /^Fahrräder.*€1,234.00/, /^Käse.*€5.00/])
    await expect(getButton(page, name)).toBeVisible();
});

test('another column can be chosen in the import preview', async ({ page }) => {
  await page.goto('/prices/import');
  await chooseImportFile(page, 'SKU\tName\tPrice\tTrade\nA1\tPen\t2.00\t1.50', 'prices.tsv');
  await getButton(page, 'Price Price').click();
  await page.getByRole('radio', { name: 'Trade' }).click();
  await getButton(page, 'Import 1 item').click();
  await expect.poll(() => listItems(page)).toMatchObject([{ code: 'A1', price: 150 }]);
});

test('exported CSV and XLSX files restore a deleted price list', async ({ page, context }) => {
  await importPriceList(page, `${PRICE_LIST_CSV}0012345678905,=1+1,1.250,KWD`);
  await context.setOffline(true);
  const items = await listItems(page);
  expect(items).toHaveLength(6);
  for (const label of ['CSV file', 'Excel file (XLSX)']) {
    await getButton(page, 'Export').click();
    const { fileName, content } = await captureSharedFile(page, getButton(page, label));
    await getButton(page, 'Delete all items').click();
    await getButton(page, 'Delete').click();
    await getButton(page, 'Import a spreadsheet').click();
    await chooseImportFile(page, content, fileName);
    await getButton(page, 'Import 6 items').click();
    await expect.poll(() => listItems(page)).toEqual(items);
  }
});

test('every label layout prints names, prices and barcodes that decode at 300 dpi', async ({ page }) => {
  await importPriceList(page, `${PRICE_LIST_CSV}hoodie-with-logo-xl,<b>Hoodie</b>,1234.50,EUR`);
  await getButton(page, 'Labels').click();
  await getButton(page, 'Select all').click();
  await getButton(page, 'Continue with 6 items').click();
  await expect(page.getByRole('radio')).toHaveCount(6);
  for (const layout of await page.getByRole('radio').all()) {
    await layout.click();
    const { path } = await captureSharedFile(page, getButton(page, 'Share PDF'));
    const text = execFileSync('pdftotext', ['-raw', path, '-'], { encoding: 'utf8' });
    expect(text.match(/\f/g)).toHaveLength(1);
    for (const expected of ['Mint gum', '€0.89', '<b>', '€1,234.50']) expect(text).toContain(expected);
    const barcodes = await decodeBarcodes(execFileSync('pdftoppm', ['-r', '300', '-H', '2100', '-gray', '-png', path]));
    expect(new Set(barcodes.map((barcode) => barcode.text))).toEqual(
      new Set(['0036000291452', '0042100005264', '4006381333931', '96385074', 'TEA-500', 'hoodie-with-logo-xl']),
    );
  }
});

test('full label sheets add no blank page', async ({ page }) => {
  await importPriceList(
    page,
    `SKU,Name,Price\n${Array.from({ length: 60 }, (_value, index) => `A${index},Item,1`).join('\n')}`,
  );
  await getButton(page, 'Labels').click();
  await getButton(page, 'Select all').click();
  await getButton(page, 'Continue with 60 items').click();
  const { path } = await captureSharedFile(page, getButton(page, 'Share PDF'));
  const pageTexts = execFileSync('pdftotext', [path, '-'], { encoding: 'utf8' }).split('\f').slice(0, -1);
  expect(pageTexts.map((text) => text.match(/Item/g)?.length)).toEqual([30, 30]);
});
