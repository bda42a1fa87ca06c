import sharp from 'sharp';
import { renderSignScene, SIGN_TEXT } from '../dev/scripts/camera-scenes.ts';
import { renderTextImage, stackLines } from '../dev/server/ocr/render-text-image.ts';
import { HAS_TEST_MODELS } from '../dev/server/testing/test-model-files.ts';
import { getVisibleText } from './support/app-actions.ts';
import { expect, test } from './support/app-test.ts';
import {
  choosePhoto,
  getResultSheet,
  getTranslatedPhoto,
  openCamera,
  waitForUpload,
} from './support/camera-actions.ts';

test.beforeEach(({ page }) => openCamera(page, 'French'));

test('uploads a photo with EXIF orientation upright and without metadata', async ({ page }) => {
  const photo = await sharp(await renderSignScene())
    .rotate(-90)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 0/1' } })
    .jpeg()
    .toBuffer();
  const [upload] = await Promise.all([waitForUpload(page), choosePhoto(page, photo)]);
  const { width, height, exif } = await sharp(upload).metadata();
  expect({ width, height, exif }).toEqual({ width: 900, height: 1600, exif: undefined });
  await expect(getVisibleText(getResultSheet(page), SIGN_TEXT)).toBeVisible();
});

test('reads black text on a transparent background', async ({ page }) => {
  const image = await renderTextImage([{ text: SIGN_TEXT, x: 60, y: 160, color: '#000000' }]);
  await choosePhoto(page, await image.unflatten().png().toBuffer(), 'image/png');
  await expect(getVisibleText(getResultSheet(page), SIGN_TEXT)).toBeVisible();
});

test('fills the columns of vertical Japanese with text of the original size', async ({ page }) => {
  test.skip(!HAS_TEST_MODELS, 'Requires TEST_MODEL_DIRECTORY');
  const columns = ['本日は休館日です', '明日またお越しを'].flatMap((text, index) =>
    stackLines([...text], { x: 330 - 80 * index, y: 90, fontSize: 48 }, 52),
  );
  await choosePhoto(page, await (await renderTextImage(columns, { height: 520 })).jpeg().toBuffer());
  const drawnText = getTranslatedPhoto(page).getByText('(fr) 本日は休館日です');
  const { width, height } = await drawnText.boundingBox();
  expect(height).toBeGreaterThan(width);
  const fontSize = await drawnText.evaluate((element) => parseFloat(element.style.fontSize));
  expect(Math.abs(fontSize / 48 - 1)).toBeLessThan(0.25);
});

test('explains a file that is not an image', async ({ page }) => {
  await choosePhoto(page, Buffer.from('not an image'));
  await expect(getVisibleText(page, /This photo couldn’t be opened/)).toBeVisible();
});
