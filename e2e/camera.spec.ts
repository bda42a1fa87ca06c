import sharp from 'sharp';
import { renderSignScene, renderWallScene, SIGN_TEXT } from '../dev/scripts/camera-scenes.ts';
import {
  executeSql,
  getButton,
  getVisibleText,
  listStoredFiles,
  openTab,
  readClipboard,
  selectLanguage,
} from './support/app-actions.ts';
import { expect, test } from './support/app-test.ts';
import {
  choosePhoto,
  getResultSheet,
  getShutter,
  getTranslatedPhoto,
  openCamera,
  waitForUpload,
} from './support/camera-actions.ts';

const FRENCH_SIGN_TEXT = /^Le musée est fermé aujourd.hui\.$/;

/** The green sign fills the center of a live preview. */
async function isSignVisible(page) {
  const screenshot = await page.screenshot({ clip: { x: 190, y: 425, width: 10, height: 10 } });
  const [red, green] = (await sharp(screenshot).stats()).channels;
  return green.mean > red.mean + 40;
}

test.beforeEach(async ({ fakeMedia }) => fakeMedia.setCameraImage(await renderSignScene()));

test('Acceptance 3: Live translation', async ({ page }) => {
  await openCamera(page, 'Spanish');
  const [upload] = await Promise.all([waitForUpload(page), getShutter(page).click()]);
  for (const text of [SIGN_TEXT, 'English (en) detected', `(es) ${SIGN_TEXT}`])
    await expect(getVisibleText(getResultSheet(page), text)).toBeVisible();
  expect(await sharp(upload).metadata()).toMatchObject({ format: 'jpeg', width: 900, height: 1600 });
  // At quality 70, the standard luminance quantization table starts with 10, 7, 7, 8.
  expect(upload.includes(Buffer.from('ffdb0043000a070708', 'hex'))).toBe(true);
});

test('draws a real French translation in place, saves it and reopens it from History', async ({ page }) => {
  await openCamera(page, 'French');
  await getShutter(page).click();
  const drawnText = getTranslatedPhoto(page).getByText(FRENCH_SIGN_TEXT);
  await expect(drawnText).toBeInViewport();
  await getButton(page, 'Show original').click();
  await expect(page.getByRole('img', { name: 'Original photo' })).toHaveText('');
  await getButton(page, 'Copy').click();
  await expect.poll(() => readClipboard(page)).toMatch(FRENCH_SIGN_TEXT);
  expect(await executeSql(page, 'SELECT * FROM translations')).toEqual([]);

  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Saved')).toBeDisabled();
  const [imagePath] = await listStoredFiles(page);
  expect(await executeSql(page, 'SELECT * FROM translations')).toMatchObject([
    { kind: 'camera', saved: 1, detectedLang: 'en', targetLang: 'fr', sourceText: SIGN_TEXT, imagePath },
  ]);
  await page.goto('/history');
  await getButton(page, /^The museum/).click();
  await expect(drawnText).toBeInViewport();
  await expect(getTranslatedPhoto(page).locator('img')).toHaveJSProperty('naturalHeight', 1600);
});

test.describe('without permission', () => {
  test.use({ permissions: [] });

  test('Acceptance 4: Camera permission denied', async ({ page }) => {
    await page.goto('/');
    await openTab(page, 'Camera');
    await expect(getVisibleText(page, /Point your camera at a sign.*Camera access is turned off/)).toBeVisible();
    await getButton(page, 'Settings').click();
    await expect(getVisibleText(page, /site’s permissions/)).toBeVisible();
    await choosePhoto(page, await renderSignScene(), 'image/png');
    await expect(getResultSheet(page)).toContainText(SIGN_TEXT);
  });
});

test('shows a live preview after a tab switch, and releases the camera in between', async ({ page }) => {
  await page.goto('/camera');
  await expect.poll(() => isSignVisible(page)).toBe(true);
  const track = await page.locator('video').evaluateHandle((video) => video.srcObject.getTracks()[0]);
  await openTab(page, 'More');
  await expect.poll(() => track.evaluate(({ readyState }) => readyState)).toBe('ended');
  await openTab(page, 'Barcodes');
  await openTab(page, 'Camera');
  await expect(getShutter(page)).toBeEnabled();
  await expect.poll(() => isSignVisible(page)).toBe(true);
});

test('finds no text on a wall, a carpet or a black frame', async ({ page, fakeMedia }) => {
  const canvas = { width: 720, height: 1280, channels: 3, background: 'black' };
  const carpet = sharp({ create: { ...canvas, noise: { type: 'gaussian', mean: 110, sigma: 60 } } }).blur(1);
  await page.goto('/');
  for (const image of [renderWallScene(), carpet.png().toBuffer(), sharp({ create: canvas }).png().toBuffer()]) {
    await fakeMedia.setCameraImage(await image);
    await openTab(page, 'Camera');
    await getShutter(page).click();
    await expect(getVisibleText(page, 'No text found, move closer')).toBeVisible();
    await expect(getShutter(page)).toBeEnabled();
    await openTab(page, 'More');
  }
});

test('disables the shutter while offline and while both languages are equal', async ({ page, context }) => {
  await openCamera(page, 'French');
  await expect(getShutter(page)).toBeEnabled();
  await context.setOffline(true);
  await expect(getVisibleText(page, 'Needs internet')).toBeVisible();
  await expect(getShutter(page)).toBeDisabled();
  await context.setOffline(false);
  await expect(getShutter(page)).toBeEnabled();
  await selectLanguage(page, 'Translate from', 'French');
  await expect(getVisibleText(page, 'Choose two different languages.')).toBeVisible();
  await expect(getShutter(page)).toBeDisabled();
});

test('retries the same frame after a server error, and translates a reply with only detected and text', async ({
  page,
}) => {
  const replies = [{ status: 500 }, { json: { detected: 'en', text: SIGN_TEXT } }];
  await page.route('**/api/read-image', (route) => route.fulfill(replies.shift()));
  await openCamera(page, 'French');
  await getShutter(page).click();
  await expect(getVisibleText(page, 'Service busy, try again')).toBeVisible();
  await getButton(page, 'Retry').click();
  await expect(getVisibleText(getResultSheet(page), FRENCH_SIGN_TEXT)).toBeVisible();
  await expect(getButton(page, 'Save')).toBeEnabled();
});
