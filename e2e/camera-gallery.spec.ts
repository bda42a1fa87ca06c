import sharp from 'sharp';
import { renderSignScene, SIGN_TEXT } from '../dev/scripts/camera-scenes.ts';
import { renderTextImage } from '../dev/server/ocr/render-text-image.ts';
import { getVisibleText } from './support/app-actions.ts';
import { expect, test } from './support/app-test.ts';
import { choosePhoto, getResultSheet, openCamera, waitForUpload } from './support/camera-actions.ts';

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

test('explains a file that is not an image', async ({ page }) => {
  await choosePhoto(page, Buffer.from('not an image'));
  await expect(getVisibleText(page, /This photo couldn’t be opened/)).toBeVisible();
});
