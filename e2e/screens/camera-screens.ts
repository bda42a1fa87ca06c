import { renderMenuScene, renderSignScene, renderWallScene } from '../../dev/scripts/camera-scenes.ts';
import { getButton, getVisibleText, openTab } from '../support/app-actions.ts';
import {
  choosePhoto,
  getResultSheet,
  getShutter,
  getTranslatedPhoto,
  openCamera,
  waitForTranslation,
} from '../support/camera-actions.ts';

export async function visitCameraScreens({ page, fakeMedia }, reviewScreen) {
  await fakeMedia.setCameraImage(await renderSignScene(-6));
  await openCamera(page, 'French');
  await getShutter(page).click({ trial: true });
  await reviewScreen('camera-preview');

  await page.route('**/api/read-image', (route) => route.abort());
  await getShutter(page).click();
  await getButton(page, 'Retry').waitFor();
  await reviewScreen('camera-error');
  await page.unroute('**/api/read-image');
  await getButton(page, 'Retry').click();
  await waitForTranslation(page);
  await reviewScreen('camera-sign');
  await getButton(page, 'Close').click();

  await page.getByRole('switch', { name: 'Auto' }).click();
  await waitForTranslation(page);
  await reviewScreen('camera-auto');
  await page.getByRole('switch', { name: 'Auto' }).click();

  await choosePhoto(page, await renderWallScene(), 'image/png');
  await getVisibleText(page, 'No text found, move closer').waitFor();
  await reviewScreen('camera-no-text');

  await page.route(
    '**/api/translate',
    (route) => route.fulfill({ json: { detected: 'en', translation: '2 soupes', warnings: ['number_mismatch'] } }),
    { times: 1 },
  );
  await choosePhoto(page, await renderMenuScene(), 'image/png');
  await waitForTranslation(page);
  for (const index of [2, 1, 0])
    await getButton(page, /^Add to order/)
      .nth(index)
      .click();
  await reviewScreen('camera-menu');
  await getButton(page, 'Show all text').click();
  await getButton(getResultSheet(page), 'Save').click();
  await getButton(page, 'Saved').waitFor();
  await reviewScreen('camera-menu-text');
  await getButton(page, 'Show order (3)').click();
  await reviewScreen('camera-order');
  await getButton(page, 'Clear order').click();

  await openTab(page, 'More');
  await getButton(page, /^History/).click();
  await getButton(page, /^Tomato soup/).click();
  await getTranslatedPhoto(page).waitFor();
  await reviewScreen('camera-saved');
}
