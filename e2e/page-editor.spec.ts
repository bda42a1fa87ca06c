import sharp from 'sharp';
import { executeSql, getButton, getVisibleText, listStoredFiles } from './support/app-actions.ts';
import { expect, test } from './support/app-test.ts';
import {
  choosePagePhotos,
  dragCorner,
  getPageEditor,
  importDocument,
  PAGE_TEXTS,
  photographPage,
  readPageImages,
  renderSamplePhotos,
  waitForStoredPage,
} from './support/document-actions.ts';

const photos = await renderSamplePhotos();

/** `paperLevel` is that of a blank pixel that lies in the shadow of the upright photo. */
async function measureStoredPage(page) {
  await waitForStoredPage(page);
  const { data, info } = await sharp((await readPageImages(page))[0])
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const paperLevel = data[Math.round(0.8 * info.height) * info.width + Math.round(0.8 * info.width)];
  return { width: info.width, height: info.height, aspectRatio: info.width / info.height, paperLevel };
}

/** The tools are disabled only some time after the click, so a new image path is the sign that it was applied. */
async function applyAdjustment(page, control) {
  const readImagePaths = () => executeSql(page, 'SELECT imagePath FROM pages');
  const previousPaths = await readImagePaths();
  await control.click();
  await expect.poll(readImagePaths).not.toEqual(previousPaths);
}

async function deleteShownPage(page) {
  await getButton(page, 'Crop').waitFor();
  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();
}

test.beforeEach(async ({ page, fakeMedia }) => {
  await fakeMedia.setCameraImage(photos[0]);
  await page.goto('/documents');
});

test('a shot is flattened without its shadow, and can be filtered, rotated, cropped and retaken', async ({ page }) => {
  await getButton(page, 'Scan pages').click();
  await photographPage(page);
  const detected = await measureStoredPage(page);
  expect(detected).toMatchObject({ aspectRatio: expect.closeTo(0.707, 2), paperLevel: 255 });

  await applyAdjustment(page, page.getByRole('radio', { name: 'Black & white' }));
  expect(await measureStoredPage(page)).toEqual(detected);
  await applyAdjustment(page, page.getByRole('radio', { name: 'Original' }));
  expect((await measureStoredPage(page)).paperLevel).toBeLessThan(160);
  await applyAdjustment(page, getButton(page, 'Rotate'));
  expect(await measureStoredPage(page)).toMatchObject({ width: detected.height, height: detected.width });

  await getButton(page, 'Crop').click();
  await getButton(page, 'Whole photo').click();
  await dragCorner(page, 'Top left corner', 60, -20);
  await page.mouse.up();
  await applyAdjustment(page, getButton(page, 'Done'));
  const [{ corners }] = await executeSql(page, 'SELECT corners FROM pages');
  expect(JSON.parse(corners).flat()).toEqual([expect.closeTo(221, -1), 0, 1200, 0, 1200, 1600, 0, 1600]);

  await getButton(page, 'Retake').click();
  await photographPage(page);
  expect(await measureStoredPage(page)).toMatchObject({ width: detected.width, height: detected.height });
  expect(await listStoredFiles(page)).toHaveLength(3);
});

test('pages can be added, reordered and deleted later', async ({ page }) => {
  await importDocument(page, [photos[1]]);
  await getButton(page, 'Add pages').click();
  await choosePagePhotos(page, [photos[2]]);
  await getButton(page, 'Finish').click();
  await expect(getPageEditor(page, 2)).toHaveValue(PAGE_TEXTS[2]);
  await getPageEditor(page, 1).fill('Edited');

  await getButton(page, 'Reorder').click();
  await page.getByRole('radio', { name: 'Page 2' }).click();
  await getButton(page, 'Move earlier').click();
  await getButton(page, 'Done').click();
  await expect(getPageEditor(page, 1)).toHaveValue(PAGE_TEXTS[2]);
  await expect(getPageEditor(page, 2)).toHaveValue('Edited');

  await getButton(page, 'Open page 1').click();
  await deleteShownPage(page);
  await expect(getVisibleText(page, 'Page 1 of 1')).toBeVisible();
  expect(await executeSql(page, 'SELECT text FROM pages')).toEqual([{ text: 'Edited' }]);
  await deleteShownPage(page);
  await expect(getVisibleText(page, 'No documents yet')).toBeVisible();
});

test('gallery import skips a damaged file and stops at 20 pages', async ({ page }) => {
  const photo = await sharp(photos[0]).resize(300, 40).jpeg().toBuffer();
  await getButton(page, 'Scan pages').click();
  await choosePagePhotos(page, [Buffer.from('not an image'), photo]);
  await expect(getVisibleText(page, '1 photo couldn’t be opened and wasn’t added.')).toBeVisible();
  await getButton(page, 'Add page').click();
  await Promise.all([
    choosePagePhotos(page, Array(20).fill(photo)),
    expect(getVisibleText(page, /^Page 1?\d of 20$/)).toBeVisible(),
  ]);
  await expect(getVisibleText(page, /so some photos weren’t added/)).toBeVisible();
  await expect(getVisibleText(page, 'Page 20 of 20')).toBeVisible();
  await expect(getButton(page, 'Add page')).toBeDisabled();
});

test.describe('without camera permission', () => {
  test.use({ permissions: [] });

  test('a blank page from the gallery is done, with empty text', async ({ page }) => {
    await getButton(page, 'Scan pages').click();
    await expect(getButton(page, 'Settings')).toBeVisible();
    await choosePagePhotos(page, [
      await sharp({ create: { width: 600, height: 800, channels: 3, background: '#eee' } })
        .jpeg()
        .toBuffer(),
    ]);
    await getButton(page, 'Finish').click();
    await expect(getPageEditor(page, 1)).toHaveAttribute('placeholder', 'No text on this page');
    expect(await executeSql(page, 'SELECT ocrStatus, text FROM pages')).toEqual([{ ocrStatus: 'done', text: '' }]);
  });
});
