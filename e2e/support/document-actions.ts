import type { Page } from '@playwright/test';
import { layoutPageText, renderPagePhoto } from '../../dev/scripts/page-photos.ts';
import { executeSql, getButton } from './app-actions.ts';

const PAGE_LINES = [
  ['The museum', 'The museum is open every day', 'and the tickets are free.'],
  ['The garden', 'Dogs are not allowed.'],
  ['The library', 'Please speak quietly.'],
];
export const PAGE_TEXTS = PAGE_LINES.map(([heading, ...lines]) => `${heading}\n${lines.join(' ')}`);

export function renderSamplePhotos(count = PAGE_LINES.length) {
  return Promise.all(PAGE_LINES.slice(0, count).map((lines) => renderPagePhoto(layoutPageText(lines))));
}

export function getPageEditor(page: Page, pageNumber: number) {
  return page.getByRole('textbox', { name: `Text of page ${pageNumber}`, exact: true });
}

/** The tools are disabled while a page is being stored. */
export function waitForStoredPage(page: Page) {
  return getButton(page, 'Crop').and(page.locator(':enabled')).waitFor({ timeout: 600_000 });
}

export async function photographPage(page: Page) {
  await getButton(page, 'Photograph page').click();
  await waitForStoredPage(page);
}

export async function choosePagePhotos(page: Page, photos: Buffer[]) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), getButton(page, 'Choose photos').click()]);
  await chooser.setFiles(photos.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })));
  await waitForStoredPage(page);
}

/** Starts on the Documents tab and ends on the new document's screen. */
export async function importDocument(page: Page, photos: Buffer[]) {
  await getButton(page, 'Scan pages').click();
  await choosePagePhotos(page, photos);
  await getButton(page, 'Finish').click();
}

export async function renameDocument(page: Page, title: string) {
  await getButton(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(title);
  await getButton(page, 'Save').click();
  await page.getByRole('heading', { name: title }).waitFor();
}

/** Leaves the mouse button pressed. */
export async function dragCorner(page: Page, name: string, offsetX: number, offsetY: number) {
  const { x, y, width, height } = (await page.getByRole('img', { name }).boundingBox())!;
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, { steps: 4 });
}

export async function readPageImages(page: Page) {
  const rows = await executeSql(page, 'SELECT imagePath FROM pages ORDER BY "index"');
  return Array.fromAsync(rows, async ({ imagePath }) => {
    const base64 = await page.evaluate<string>(
      `appDependencies.fileStore.openFile(${JSON.stringify(imagePath)}).then(async (file) => new Uint8Array(await file.arrayBuffer()).toBase64())`,
    );
    return Buffer.from(base64, 'base64');
  });
}
