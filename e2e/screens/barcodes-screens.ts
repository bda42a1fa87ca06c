import { expect } from '@playwright/test';
import { renderBarcodeFrame } from '../../dev/scripts/zxing.ts';
import { getButton, getVisibleText, openTab } from '../support/app-actions.ts';
import {
  chooseImportFile,
  closeSheet,
  getTextField,
  PEN_BARCODE,
  PRICE_LIST_CSV,
  typeCode,
} from '../support/barcode-actions.ts';

async function visitImportScreens(page, reviewScreen) {
  await getButton(page, 'Import a spreadsheet').click();
  await reviewScreen('import-start', 'Choose a file');
  await chooseImportFile(page, Buffer.from('EAN;Name;Preis\nK-1;Käse;1.234\nK-2;Müsli;4', 'latin1'));
  await reviewScreen('import-encoding-error', 'Text encoding');
  await getButton(page, /^Text encoding/).click();
  await reviewScreen('import-encodings', 'Greek (Windows-1253)');
  await page.getByRole('radio', { name: 'Windows-1252' }).click();
  await reviewScreen('import-separator', 'Thousands');
  await getButton(page, 'Back').click();
  await getButton(page, 'Import a spreadsheet').click();
  await chooseImportFile(
    page,
    `${PRICE_LIST_CSV}96385074,Dark chocolate,2.29,EUR\n4.00638E+12,Ink,3,EUR\nCAKE,Cake,variable,EUR`,
  );
  await reviewScreen('import-preview', 'Choose prices');
  await getButton(page, 'Choose prices').click();
  await getButton(page, 'First of each').click();
  await reviewScreen('import-conflicts', 'Done');
  await closeSheet(page);
  await getButton(page, '3 Rejected').click();
  await reviewScreen('import-rejected', 'Row 8 · Ink');
  await closeSheet(page);
  await getButton(page, 'Import 5 items').click();
}

async function visitPriceScreens(page, reviewScreen) {
  await reviewScreen('price-list', 'Export');
  await getButton(page, 'Export').click();
  await reviewScreen('price-export', 'CSV file');
  await closeSheet(page);
  await getButton(page, 'Add item').click();
  await getButton(page, 'Save').click();
  await reviewScreen('price-item-errors', 'Enter a name');
  await getButton(page, 'USD').click();
  await reviewScreen('currency-picker', 'Euro');
  await closeSheet(page);
  await getButton(page, 'Back').click();
  await getButton(page, 'Labels').click();
  await page.getByRole('checkbox', { name: 'Pen' }).click();
  await reviewScreen('labels', 'Continue with 1 item');
  await getButton(page, 'Continue with 1 item').click();
  await reviewScreen('label-options', 'Share PDF');
}

async function visitScanScreens(page, reviewScreen) {
  await openTab(page, 'Barcodes');
  await reviewScreen('scan-result', '€1.20');
  await closeSheet(page);
  await reviewScreen('scan', 'Hold a barcode inside the frame');
}

async function visitBasketScreens(page, reviewScreen) {
  await openTab(page, 'Barcodes');
  await expect(getButton(page, 'Zoom in')).toBeVisible();
  await page.getByRole('radio', { name: 'Basket' }).click();
  await getButton(page, 'Type a code').click();
  for (const code of ['TEA-500', '036000291452', '036000291452', '5901234123457']) await typeCode(page, code);
  await reviewScreen('scan-manual-entry', 'No price saved');
  await closeSheet(page);
  await reviewScreen('scan-basket', '3 items');
  await getButton(page, /^Total/).click();
  await reviewScreen('basket', 'Start a new basket');
}

async function visitGeneratorScreens(page, reviewScreen) {
  await reviewScreen('my-codes-empty', 'No codes yet');
  await getButton(page, 'Generate a code').click();
  for (const [format, text] of [
    ['QR', 'https://example.com/menu'],
    ['EAN-13', '400638133393'],
  ]) {
    await page.getByRole('radio', { name: format }).click();
    await getTextField(page, 'Text or number').fill(text);
    await reviewScreen(`generate-${format.toLowerCase()}`, 'Save');
    await getButton(page, 'Save').click();
    await expect(getButton(page, 'Saved')).toBeVisible();
  }
  await getButton(page, 'Back').click();
  await reviewScreen('my-codes', 'https://example.com/menu');
  await getButton(page, /^4006381333931/).click();
  await reviewScreen('code-detail', 'Delete code');
}

export async function visitBarcodesScreens({ page, fakeMedia }, reviewScreen) {
  const reviewLoadedScreen = async (name, expectedText) => {
    await expect(getVisibleText(page, expectedText)).toBeVisible();
    await reviewScreen(name);
  };
  await page.goto('/prices');
  await reviewLoadedScreen('price-list-empty', 'No prices yet');
  await visitImportScreens(page, reviewLoadedScreen);
  await visitPriceScreens(page, reviewLoadedScreen);
  await page.goto('/more');
  await fakeMedia.setCameraImage(await renderBarcodeFrame([PEN_BARCODE]));
  await visitScanScreens(page, reviewLoadedScreen);
  await page.goto('/more');
  await fakeMedia.setCameraImage(await renderBarcodeFrame([]));
  await visitBasketScreens(page, reviewLoadedScreen);
  await page.goto('/codes');
  await visitGeneratorScreens(page, reviewLoadedScreen);
}
