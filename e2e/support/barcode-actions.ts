import { expect, type Page } from '@playwright/test';
import { getButton, openTab } from './app-actions.ts';

export const PEN_BARCODE = { text: '4006381333931', format: 'EAN13' } as const;
export const PRICE_LIST_CSV = `Barcode,Name,Price,Currency
4006381333931,Pen,1.20,EUR
036000291452,Crème brûlée with Madagascar vanilla and a caramel crust,4.75,EUR
04252614,Mint gum,0.89,EUR
96385074,Dark chocolate 50%,2.49,EUR
TEA-500,緑茶 Green tea,500,JPY
`;

export function getTextField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function closeSheet(page: Page) {
  return getButton(page.getByRole('dialog'), 'Close').click();
}

export async function selectCurrency(page: Page, currency: string) {
  await getTextField(page, 'Search currencies').fill(currency);
  await page.getByRole('radio', { name: new RegExp(`^${currency}`) }).click();
}

export async function chooseImportFile(page: Page, content: string | Buffer, name = 'prices.csv') {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, /^Choose (a|another) file$/).click(),
  ]);
  await fileChooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

/** Starts the app with an empty price list, and ends on the filled one. */
export async function importPriceList(page: Page, csv = PRICE_LIST_CSV) {
  await page.goto('/prices');
  await getButton(page, 'Import a spreadsheet').click();
  await chooseImportFile(page, csv);
  await getButton(page, /^Import [\d,]+ items?$/).click();
  await expect(getButton(page, 'Export')).toBeVisible();
}

/** Opens the camera anew, so that it shows the current fixture. */
export async function reopenScanner(page: Page) {
  await openTab(page, 'More');
  await expect(page.locator('video')).toHaveCount(0);
  await openTab(page, 'Barcodes');
}

/** Enters `code` as a keyboard-style scanner does. */
export async function typeCode(page: Page, code: string) {
  await expect(getTextField(page, 'Code')).toBeFocused();
  await page.keyboard.type(`${code}\n`);
}
