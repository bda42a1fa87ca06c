import { renderMenuScene } from '../dev/scripts/camera-scenes.ts';
import { getButton, getVisibleText } from './support/app-actions.ts';
import { expect, test } from './support/app-test.ts';
import {
  getResultSheet,
  getShutter,
  getTranslatedPhoto,
  openCamera,
  waitForTranslation,
} from './support/camera-actions.ts';

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function pinchOpen(page, { x, y }) {
  const session = await page.context().newCDPSession(page);
  for (let offset = 20; offset <= 90; offset += 5) {
    const touchPoints = [-offset, offset].map((change, id) => ({ id, x, y: y + change }));
    await session.send('Input.dispatchTouchEvent', { type: offset === 20 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.use({ hasTouch: true, contextOptions: { reducedMotion: 'reduce' } });

test.beforeEach(async ({ page, fakeMedia }) => {
  await fakeMedia.setCameraImage(await renderMenuScene());
  await openCamera(page, 'French');
});

test('zooms a menu and collects tapped rows on an order card in the original wording', async ({ page }) => {
  await getShutter(page).click();
  await waitForTranslation(page);
  const dish = getTranslatedPhoto(page).getByText(/^Poulet\D+$/);
  const { width } = await dish.boundingBox();
  await pinchOpen(page, await getCenter(dish));
  await expect.poll(async () => (await dish.boundingBox()).width).toBeGreaterThan(1.5 * width);

  for (const quantity of [1, 2, 3]) {
    const { x, y } = await getCenter(dish);
    await page.touchscreen.tap(x, y);
    await expect(getButton(page, `Show order (${quantity})`)).toBeVisible();
  }
  await getButton(page, /^Decrease: Poulet/).click();
  await getButton(page, 'Add to order: Vin rouge').click();
  await getButton(page, 'Show order (3)').click();
  await expect(page.getByRole('dialog', { name: 'Your order' })).toHaveText(
    /^Your order2 ×Chicken with ricePoulet\D+1 ×Red wineVin rougeClear order$/,
  );
});

test('keeps the other rows when one fails, and shows a number warning', async ({ page }) => {
  const replies = new Map([
    ['Red wine', { status: 503 }],
    ['Green salad', { json: { detected: 'en', translation: '2 salades', warnings: ['number_mismatch'] } }],
  ]);
  await page.route('**/api/translate', (route) => {
    const reply = replies.get(route.request().postDataJSON().text);
    return reply ? route.fulfill(reply) : route.continue();
  });
  await getShutter(page).click();
  await expect(getVisibleText(page, 'Service busy, try again')).toBeVisible();
  await expect(getTranslatedPhoto(page)).toContainText('Poulet');
  await expect(getResultSheet(page)).toContainText('Not translatedRed wine · 3.90');
  await expect(getVisibleText(page, /^Check the numbers/)).toBeInViewport();

  replies.clear();
  await getButton(page, 'Retry').click();
  await expect(getTranslatedPhoto(page)).toContainText(/2 salades.*Vin rouge/);
});
