import { executeSql, getButton } from './support/app-actions.ts';
import { expect, test } from './support/app-test.ts';
import { getResultSheet, getShutter, getTranslatedPhoto, openCamera } from './support/camera-actions.ts';

async function shakeDevice(page, durationMs) {
  for (let index = 0; index < durationMs / 200; index++) {
    await page.evaluate(
      (x) =>
        dispatchEvent(new DeviceMotionEvent('devicemotion', { accelerationIncludingGravity: { x, y: 0, z: 9.8 } })),
      4 * (-1) ** index,
    );
    await page.clock.runFor(200);
  }
}

test('auto mode captures every 3 s while steady, and stops on movement and on a touch', async ({ page }) => {
  let requestCount = 0;
  await page.route('**/api/read-image', (route) =>
    route.fulfill({ json: { detected: 'en', text: `Frame ${++requestCount}`, translation: 'Image' } }),
  );
  await page.clock.install();
  await openCamera(page, 'French');
  await expect(getShutter(page)).toBeEnabled();
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.getByRole('switch', { name: 'Auto' }).click();
  await page.clock.runFor(1000);
  await page.clock.runFor(1000);
  await expect(getResultSheet(page)).toContainText('Frame 1');
  await page.clock.runFor(3000);
  await expect(getResultSheet(page)).toContainText('Frame 2');
  await expect(getTranslatedPhoto(page)).toBeVisible();

  await shakeDevice(page, 7000);
  await expect(getTranslatedPhoto(page)).toBeHidden();
  expect(requestCount).toBe(2);
  await page.clock.runFor(1000);
  await expect(getResultSheet(page)).toContainText('Frame 3');
  await page.clock.runFor(2000);

  await getButton(page, 'Save').click();
  await page.clock.runFor(7000);
  await page.clock.resume();
  await expect(getButton(page, 'Saved')).toBeVisible();
  expect(requestCount).toBe(3);
  expect(await executeSql(page, 'SELECT sourceText FROM translations')).toEqual([{ sourceText: 'Frame 3' }]);
  await page.reload();
  await expect(page.getByRole('switch', { name: 'Auto' })).toBeChecked();
});
