import { executeSql, getButton, getVisibleText } from './support/app-actions.ts';
import { expect, test } from './support/app-test.ts';
import { getResultCard, openFrenchTranslator, stubModelDownload, submitText } from './support/translate-actions.ts';

const UNREACHABLE_MESSAGE = 'Can’t reach the server. Check your connection or the server address.';
const replyWithError = (status, code) => (route) => route.fulfill({ status, json: { error: { code, message: '' } } });

test('each failure shows its message, and Retry recovers', async ({ page }) => {
  await openFrenchTranslator(page);
  for (const [expectedMessage, handleRoute] of [
    ['Service busy, try again', replyWithError(429, 'rate_limited')],
    ['Could not translate this text', replyWithError(422, 'untranslatable_text')],
    [UNREACHABLE_MESSAGE, (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Hotel Wi-Fi</h1>' })],
    ['Service busy, try again', replyWithError(500, 'internal_error')],
    ['Could not translate this text', (route) => route.fulfill({ contentType: 'application/json', body: '{' })],
    [UNREACHABLE_MESSAGE, (route) => route.abort()],
  ]) {
    await page.route('**/api/translate', handleRoute, { times: 1 });
    await submitText(page, 'Good morning');
    await expect(getVisibleText(page, expectedMessage)).toBeVisible();
  }
  await expect(getButton(page, 'Server settings')).toBeVisible();
  expect(await executeSql(page, 'SELECT * FROM translations')).toEqual([]);
  await getButton(page, 'Retry').click();
  await expect(getResultCard(page)).toContainText('Bonjour');
});

test('a request that lost the connection stops asking for internet once it is back', async ({ page, context }) => {
  await openFrenchTranslator(page);
  const interception = Promise.withResolvers();
  await page.route('**/api/translate', interception.resolve, { times: 1 });
  await submitText(page, 'Good morning');
  const route = await interception.promise;
  await context.setOffline(true);
  await page.waitForFunction(() => !navigator.onLine);
  await route.abort();
  await expect(page.getByRole('alert')).toContainText('Needs internet');
  await context.setOffline(false);
  await expect(page.getByRole('alert')).toContainText('You’re back online now.');
  await getButton(page, 'Retry').click();
  await expect(getResultCard(page)).toContainText('Bonjour');
});

test('a request times out after 20 s with Retry', async ({ page }) => {
  await page.clock.install();
  await openFrenchTranslator(page);
  const interception = Promise.withResolvers();
  await page.route('**/api/translate', interception.resolve);
  await submitText(page, 'Good morning');
  await interception.promise;
  await page.clock.fastForward(20_000);
  await expect(getVisibleText(page, 'The server took too long to answer')).toBeVisible();
  await page.unroute('**/api/translate');
  await getButton(page, 'Retry').click();
  await expect(getResultCard(page)).toContainText('Bonjour');
});

test('a model download shows progress, and the translation follows it', async ({ page }) => {
  await stubModelDownload(page);
  await page.route('**/api/translate', replyWithError(503, 'model_loading'));
  await openFrenchTranslator(page);
  await Promise.all([page.waitForResponse('**/api/translate'), submitText(page, 'Good morning')]);
  await expect(page.getByRole('progressbar', { name: 'Downloading' })).toHaveAttribute('aria-valuenow', '25');
  await expect(page.getByRole('alert')).toBeHidden();
  await page.unrouteAll();
  await expect(getResultCard(page)).toContainText('Bonjour');
  await expect(page.getByRole('progressbar')).toBeHidden();
});

test('a language that the server lacks is not the initial target, and is disabled with the reason', async ({
  page,
}) => {
  await page.route('**/api/languages', async (route) => {
    const languages = await (await route.fetch()).json();
    await route.fulfill({
      json: languages.map((language) => ({ ...language, supportsTarget: language.code === 'fr' })),
    });
  });
  await page.goto('/');
  await getButton(page, 'Translate to: French').click();
  await page.getByRole('textbox', { name: 'Search languages' }).fill('日本語');
  await expect(getButton(page, 'Japanese Not available on this server')).toBeDisabled();
});

test('a failed engine is reported, and the screen recovers with the server', async ({ page }) => {
  const status = { state: 'failed' };
  await page.clock.install();
  await page.route('**/health/live', (route) =>
    route.fulfill({ json: { engines: { translation: status, ocr: status, transcription: status } } }),
  );
  await page.goto('/');
  await expect(page.getByRole('alert')).toHaveText('This feature isn’t working on the server right now');
  await page.unrouteAll();
  await page.clock.fastForward(15_000);
  await expect(page.getByRole('alert')).toBeHidden();
});
