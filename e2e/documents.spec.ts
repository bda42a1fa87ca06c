import { readPdfPages } from '../dev/scripts/read-pdf.ts';
import {
  captureSharedFile,
  executeSql,
  getButton,
  getVisibleText,
  listStoredFiles,
  readClipboard,
  selectLanguage,
} from './support/app-actions.ts';
import { expect, test } from './support/app-test.ts';
import {
  getPageEditor,
  importDocument,
  PAGE_TEXTS,
  photographPage,
  renameDocument,
  renderSamplePhotos,
} from './support/document-actions.ts';

const photos = await renderSamplePhotos();

function expectDocument(page, status, pageCount) {
  return expect
    .poll(() => executeSql(page, 'SELECT status, pageCount FROM documents'), { timeout: 120_000 })
    .toEqual([{ status, pageCount }]);
}

async function photographPages(page, pageCount) {
  await getButton(page, 'Scan pages').click();
  for (let index = 0; index < pageCount; index++) {
    if (index > 0) await getButton(page, 'Add page').click();
    await photographPage(page);
  }
}

async function exportPdf(page, buttonName) {
  const { fileName, content } = await captureSharedFile(page, getButton(page, buttonName));
  const pages = await readPdfPages(content);
  expect(pages.filter(({ text, imageCount }) => text === '' && imageCount === 0)).toEqual([]);
  // Each image and each page's text, in order.
  const parts = pages.flatMap(({ text, imageCount }) => [...Array(imageCount).fill('image'), text]).filter(Boolean);
  return { fileName, pages, parts };
}

test.beforeEach(async ({ page, fakeMedia }) => {
  await fakeMedia.setCameraImage(photos[0]);
  await page.goto('/documents');
});

test('Acceptance 9: Document scan', async ({ page }) => {
  await photographPages(page, 3);
  await getButton(page, 'Finish').click();
  await expectDocument(page, 'ready', 3);
  for (const pageNumber of [1, 2, 3]) await expect(getPageEditor(page, pageNumber)).toHaveValue(PAGE_TEXTS[0]);

  const { fileName, parts } = await exportPdf(page, 'Export PDF');
  expect(fileName).toMatch(/^Scan .+\.pdf$/);
  expect(parts).toEqual(Array(3).fill(['image', PAGE_TEXTS[0]]).flat());
});

test('a document captured offline becomes ready after a reload and a reconnection', async ({ page, context }) => {
  await getButton(page, 'Scan pages').waitFor();
  await context.setOffline(true);
  await photographPages(page, 1);
  await getButton(page, 'Finish').click();
  await expect(getVisibleText(page, /read when you’re back online/)).toBeVisible();

  // A phone has the app installed. Chromium treats a page that is served this way as a public site.
  await context.grantPermissions(['local-network-access']);
  await context.route(`${new URL(page.url()).origin}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.reload();
  await expect(getVisibleText(page, 'Waiting to be read')).toBeVisible();
  await expectDocument(page, 'reading', 1);
  await context.setOffline(false);
  await expectDocument(page, 'ready', 1);
  await expect(getPageEditor(page, 1)).toHaveValue(PAGE_TEXTS[0]);
});

test('closing the app after the 7th shot, and again during reading, loses no page', async ({ page }) => {
  await photographPages(page, 7);
  await page.route('**/api/read-image', () => {});
  await Promise.all([page.waitForRequest('**/api/read-image'), page.goto('/documents')]);
  await expect(getButton(page, /7 pages.*Reading text/)).toBeVisible();
  await page.unroute('**/api/read-image');
  await page.reload();
  await getButton(page, /7 pages/).click();
  await expectDocument(page, 'ready', 7);
  await expect(getPageEditor(page, 7)).toHaveValue(PAGE_TEXTS[0]);
});

test('pages wait for an unreachable server and for a loading model', async ({ page }) => {
  await page.route('**/{api,health}/*', (route) => route.abort());
  await importDocument(page, [photos[1]]);
  await expect(getVisibleText(page, /Can’t reach the server/)).toBeVisible();
  await expectDocument(page, 'reading', 1);
  const json = { error: { code: 'model_loading', message: 'Loading' } };
  await page.route('**/api/read-image', (route) => route.fulfill({ status: 503, json }), { times: 1 });
  await page.unroute('**/{api,health}/*');
  await expectDocument(page, 'ready', 1);
});

test('a failed page makes the document partial, and Retry keeps typed text', async ({ page }) => {
  await page.route('**/api/read-image', (route) => route.fulfill({ status: 503, json: {} }));
  await importDocument(page, photos.slice(1));
  await expect(getVisibleText(page, '2 pages couldn’t be read.')).toBeVisible();
  await page.unroute('**/api/read-image');
  await getButton(page, 'Retry').first().click();
  await expect(getPageEditor(page, 1)).toHaveValue(PAGE_TEXTS[1]);
  await expectDocument(page, 'partial', 2);

  await getPageEditor(page, 2).fill('Typed by hand');
  await getButton(page, 'Retry').click();
  await expectDocument(page, 'ready', 2);
  await page.reload();
  await expect(getPageEditor(page, 2)).toHaveValue('Typed by hand');
});

test('edited text reaches search, the clipboard, every export and the Translate tab', async ({ page }) => {
  const editedText = `${PAGE_TEXTS[1]} <img src=x> & "a"`;
  const combinedText = `${editedText}\n\n${PAGE_TEXTS[2]}`;
  await importDocument(page, photos.slice(1));
  await expectDocument(page, 'ready', 2);
  await renameDocument(page, 'Q1/Q2: Übersicht?');
  await getPageEditor(page, 1).press('ControlOrMeta+End');
  await page.keyboard.type(editedText.slice(PAGE_TEXTS[1].length));
  await getButton(page, 'Back').click();

  await page.getByRole('textbox', { name: 'Search titles and text' }).fill('ubersicht <img');
  await getButton(page, /allowed\. <img src=x>/).click();
  await getButton(page, 'Copy all').click();
  await expect.poll(() => readClipboard(page)).toBe(combinedText);
  const textFile = await captureSharedFile(page, getButton(page, 'Export TXT'));
  expect([textFile.fileName, textFile.content.toString()]).toEqual(['Q1 Q2 Übersicht.txt', `${combinedText}\n`]);
  for (const buttonName of ['Export PDF', 'Export searchable PDF']) {
    expect(await exportPdf(page, buttonName)).toMatchObject({
      fileName: 'Q1 Q2 Übersicht.pdf',
      parts: ['image', editedText, 'image', PAGE_TEXTS[2]],
    });
  }
  await getButton(page, 'Translate').click();
  await expect(page.getByRole('tab', { name: 'Translate', selected: true })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Text to translate' })).toHaveValue(combinedText);
});

test('a whole-document translation can be cancelled, continued and exported in the layout of the scan', async ({
  page,
}) => {
  await importDocument(page, photos.slice(0, 2));
  await expectDocument(page, 'ready', 2);
  await getButton(page, 'Translate whole document').click();
  await selectLanguage(page, 'Translate to', 'French');
  await page.route(
    '**/api/translate',
    (route) => /museum/.test(route.request().postDataJSON().text) && route.continue(),
  );
  await getButton(page, 'Translate').click();
  await expect(getVisibleText(page, /billets/)).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /Translating: [1-9]\d%/ })).toBeVisible();
  await getButton(page, 'Cancel').click();
  await page.unroute('**/api/translate');
  await page.reload();
  await getButton(page, 'Continue translating').click();

  const { fileName, pages, parts } = await exportPdf(page, 'Export PDF');
  expect(fileName).toMatch(/\(French\)\.pdf$/);
  expect(parts).toEqual(['image', expect.stringContaining('musée'), 'image', expect.stringContaining('chiens')]);
  expect(pages).toHaveLength(2);
  // The heading's baseline is 15% down the scanned page, which is inside the PDF's margins.
  expect(pages[0].textItems[0].y / pages[0].height).toBeCloseTo(0.18, 1);
});

test('deleting a document removes its page images', async ({ page }) => {
  await importDocument(page, [photos[2]]);
  await getButton(page, 'Rename').waitFor();
  expect(await listStoredFiles(page)).toHaveLength(3);
  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();
  await expect(getVisibleText(page, 'No documents yet')).toBeVisible();
  await expect.poll(() => listStoredFiles(page)).toEqual([]);
});
