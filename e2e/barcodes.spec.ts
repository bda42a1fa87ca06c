import sharp from 'sharp';
import { decodeBarcodes, renderBarcodeFrame } from '../dev/scripts/zxing.ts';
import {
  captureSharedFile,
  executeSql,
  getButton,
  getVisibleText,
  listStoredFiles,
  openTab,
} from './support/app-actions.ts';
import { expect, test } from './support/app-test.ts';
import {
  closeSheet,
  getTextField,
  importPriceList,
  PEN_BARCODE,
  reopenScanner,
  selectCurrency,
  typeCode,
} from './support/barcode-actions.ts';

async function generateCode(page, format, text) {
  await page.getByRole('radio', { name: format }).click();
  await getTextField(page, 'Text or number').fill(text);
}

for (const isOffline of [false, true]) {
  test.describe(isOffline ? 'with the network off' : 'online', () => {
    const formatTitle = (number, name) => (isOffline ? name : `Acceptance ${number}: ${name}`);

    test.beforeEach(async ({ page, context, fakeMedia }) => {
      await fakeMedia.setCameraImage(await renderBarcodeFrame([]));
      await page.goto('/more');
      await expect(page.getByRole('tablist')).toBeVisible();
      if (isOffline) {
        // On a phone the app's assets are installed with it.
        await context.route('**/assets/**', async (route) => route.fulfill({ response: await route.fetch() }));
        await context.setOffline(true);
      }
    });
    test.afterEach(({ context }) => context.unrouteAll({ behavior: 'ignoreErrors' }));

    test(formatTitle(6, 'Price lookup'), async ({ page, fakeMedia }) => {
      await openTab(page, 'Barcodes');
      // A browser camera that is unmounted while it starts stays open, and keeps its first fixture.
      await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
      await getButton(page, 'Price list').click();
      await getButton(page, 'Add item').click();
      await getTextField(page, 'Code').fill('4006381333931');
      await getTextField(page, 'Name').fill('Pen');
      await getTextField(page, 'Price').fill('1.20');
      await getButton(page, 'USD').click();
      await selectCurrency(page, 'EUR');
      await getButton(page, 'Save').click();
      await expect(getButton(page, 'Export')).toBeVisible();
      await fakeMedia.setCameraImage(await renderBarcodeFrame([PEN_BARCODE]));
      await getButton(page, 'Back').click();
      for (const text of ['Pen', '€1.20', '4006381333931', 'EAN-13'])
        await expect(getVisibleText(page.getByRole('dialog'), text)).toBeVisible();
    });

    test(formatTitle(7, 'Unknown barcode'), async ({ page, fakeMedia }) => {
      await fakeMedia.setCameraImage(await renderBarcodeFrame([{ text: '5901234123457', format: 'EAN13' }]));
      await openTab(page, 'Barcodes');
      await expect(getVisibleText(page, 'No price saved')).toBeVisible();
      await getButton(page, 'Add price').click();
      await expect(getTextField(page, 'Code')).toHaveValue('5901234123457');
    });

    test(formatTitle(8, 'EAN-13 check digit'), async ({ page }) => {
      await openTab(page, 'Barcodes');
      await getButton(page, 'Generate').click();
      await generateCode(page, 'EAN-13', '400638133393');
      const preview = page.getByRole('img', { name: 'EAN-13 barcode' });
      await expect(preview).toHaveText('4006381333931');
      await generateCode(page, 'EAN-13', '4006381333932');
      await expect(page.getByRole('alert')).toHaveText('Wrong check digit: the last digit should be 1');
      await expect(preview).toBeHidden();
      await expect(getButton(page, 'Save')).toBeDisabled();
    });

    test(formatTitle(11, 'Delete a generated code'), async ({ page }) => {
      await openTab(page, 'Barcodes');
      await getButton(page, 'Generate').click();
      await generateCode(page, 'QR', 'Table 4');
      await getButton(page, 'Save').click();
      await expect(getButton(page, 'Saved')).toBeDisabled();
      const [{ pngPath }] = await executeSql(page, 'SELECT pngPath FROM generatedCodes');
      expect(await listStoredFiles(page)).toEqual([pngPath]);
      await getButton(page, 'My codes').click();
      await getButton(page, /^Table 4/).click();
      await getButton(page, 'Rename').click();
      await getTextField(page, 'Name').fill('Terrace');
      await getButton(page, 'Save').click();
      await expect(page.getByRole('heading', { name: 'Terrace' })).toBeVisible();
      await getButton(page, 'Delete code').click();
      await getButton(page, 'Delete').click();
      await expect(getVisibleText(page, 'No codes yet')).toBeVisible();
      await expect.poll(() => listStoredFiles(page)).toEqual([]);
    });
  });
}

test('all seven formats find their item and are logged in History', async ({ page, fakeMedia }) => {
  await importPriceList(page);
  await getButton(page, 'Back').click();
  const cases = [
    ['EAN13', '4006381333931', /Pen€1.20EAN-13/],
    ['Code128', 'TEA-500', /¥500Code 128/],
    ['UPCA', '036000291452', /€4.75UPC-A036000291452/],
    ['UPCE', '04252614', /€0.89UPC-E04252614/],
    ['EAN8', '96385074', /€2.49EAN-8/],
    ['QRCode', 'https://example.com/01/04006381333931/10/A1', /Pen€1.20QR/],
    ['Code39', 'TEA-500', /¥500Code 39/],
  ];
  for (const [format, text, expected] of cases) {
    // A reload ends the duplicate windows of the two items that are read twice.
    if (format === 'QRCode') await page.goto('/more');
    await fakeMedia.setCameraImage(await renderBarcodeFrame([{ format, text }]));
    await reopenScanner(page);
    await expect(page.getByRole('dialog')).toHaveText(expected);
    await closeSheet(page);
  }
  await openTab(page, 'More');
  await getButton(page, /^History/).click();
  await expect(getButton(page, /Barcode scan/)).toHaveCount(cases.length);
  await getButton(page, /^04252614/).click();
  await expect(getVisibleText(page, '€0.89')).toBeVisible();
});

test('a code held in view counts once, and a code outside the frame is ignored', async ({ page, fakeMedia }) => {
  await importPriceList(page);
  await fakeMedia.setCameraImage(
    await renderBarcodeFrame([{ text: '96385074', format: 'EAN8', centerY: 0.12 }, PEN_BARCODE]),
  );
  await getButton(page, 'Back').click();
  await page.evaluate(() => {
    globalThis.vibrationCount = 0;
    navigator.vibrate = () => Boolean(++globalThis.vibrationCount);
    globalThis.detectionCount = 0;
    const { detect } = BarcodeDetector.prototype;
    BarcodeDetector.prototype.detect = async function (image) {
      const barcodes = await detect.call(this, image);
      if (barcodes.length === 2) globalThis.detectionCount++;
      return barcodes;
    };
  });
  await openTab(page, 'Barcodes');
  await expect(page.getByRole('dialog')).toContainText('Pen');
  await closeSheet(page);
  // The browser camera reads every 300 ms, so 10 frames outlast the duplicate window.
  await page.waitForFunction('detectionCount >= 10');
  expect(await executeSql(page, 'SELECT code FROM scanEvents')).toEqual([{ code: PEN_BARCODE.text }]);
  expect(await page.evaluate('vibrationCount')).toBe(1);
});

test('a scanned link is shown as text and opens only on a tap', async ({ page, context, fakeMedia, baseURL }) => {
  const link = `${baseURL}/linked-page?q=a%20b`;
  const requestedUrls = [];
  await context.route('**/linked-page*', (route) => {
    requestedUrls.push(route.request().url());
    return route.fulfill({ body: 'Linked page' });
  });
  await fakeMedia.setCameraImage(await renderBarcodeFrame([{ text: link, format: 'QRCode' }]));
  await page.goto('/more');
  await openTab(page, 'Barcodes');
  await expect(getVisibleText(page, link)).toBeVisible();
  expect(requestedUrls).toEqual([]);
  await getButton(page, 'Open link').click();
  await expect.poll(() => requestedUrls).toEqual([link]);
});

test('the shared PNG of every format is opaque and decodes', async ({ page }) => {
  await page.goto('/codes/new');
  await generateCode(page, 'QR', '价'.repeat(1000));
  await expect(page.getByRole('alert')).toContainText('doesn’t fit in a QR code');
  for (const [format, text, expected = text] of [
    ['Code 128', 'Shelf #12/b '.repeat(7).slice(0, 80)],
    ['Code 39', 'BIN-42'],
    ['EAN-13', '400638133393', '4006381333931'],
    ['EAN-8', '96385074'],
    ['UPC-A', '036000291452', '0036000291452'],
    ['QR', 'Crème 价格 🙂'],
  ]) {
    await generateCode(page, format, text);
    const { fileName, content } = await captureSharedFile(page, getButton(page, 'Share'));
    expect(fileName).toMatch(/\.png$/);
    expect((await sharp(content).stats()).isOpaque).toBe(true);
    const darkViewerImage = await sharp(content)
      .extend({ top: 80, bottom: 80, left: 80, right: 80, background: 'black' })
      .toBuffer();
    expect(await decodeBarcodes(darkViewerImage)).toMatchObject([{ text: expected }]);
  }
});

test.describe('with camera permission denied', () => {
  test.use({ permissions: [] });

  test('a keyboard-style scanner fills a basket that has a total per currency', async ({ page }) => {
    await importPriceList(page);
    await getButton(page, 'Back').click();
    await openTab(page, 'Barcodes');
    await expect(getButton(page, 'Settings')).toBeVisible();
    await page.getByRole('radio', { name: 'Basket' }).click();
    await getButton(page, 'Type a code').click();
    await typeCode(page, 'javascript:alert(1)');
    await expect(getVisibleText(page, 'No price saved')).toBeVisible();
    await expect(getButton(page, 'Open link')).toBeHidden();
    for (const code of ['4006381333931', 'TEA-500', '042100005264', '4006381333931']) await typeCode(page, code);
    await getButton(page.getByRole('dialog'), 'Total 4 items €3.29 ¥500').click();
    await getButton(page, 'Decrease: Mint gum').click();
    await expect(getVisibleText(page, '€2.40')).toBeVisible();
    await page.reload();
    await expect(getVisibleText(page, '€2.40')).toBeVisible();
    await getButton(page, 'Start a new basket').click();
    await getButton(page, 'Empty the basket').click();
    await openTab(page, 'Barcodes');
    await expect(getVisibleText(page, 'Scan items to add up their prices.')).toBeVisible();
  });
});
