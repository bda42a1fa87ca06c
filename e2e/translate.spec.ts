import { executeSql, getButton, getVisibleText, readClipboard, selectLanguage } from './support/app-actions.ts';
import { expect, test } from './support/app-test.ts';
import {
  getResultCard,
  getSourceInput,
  openFrenchTranslator,
  submitText,
  translateText,
} from './support/translate-actions.ts';

test.beforeEach(({ page }) => openFrenchTranslator(page));

test('Acceptance 1: Typed translation', async ({ page }) => {
  await translateText(page, 'Good morning');
  await expect(getResultCard(page)).toContainText('Bonjour');
  await expect(getVisibleText(page, 'English detected')).toBeVisible();
  expect(await executeSql(page, 'SELECT * FROM translations')).toMatchObject([
    {
      kind: 'text',
      sourceLang: 'auto',
      detectedLang: 'en',
      targetLang: 'fr',
      sourceText: 'Good morning',
      resultText: 'Bonjour',
      saved: 0,
    },
  ]);
});

test('Acceptance 2: Source equals target', async ({ page }) => {
  await getSourceInput(page).fill('Guten Morgen');
  await selectLanguage(page, 'Translate from', 'German');
  await expect(getButton(page, 'Translate')).toBeEnabled();
  await selectLanguage(page, 'Translate to', 'German');
  await expect(getButton(page, 'Translate')).toBeDisabled();
  await expect(getVisibleText(page, 'Choose two different languages.')).toBeVisible();
});

test('Acceptance 10: Offline translation', async ({ page, context }) => {
  await getSourceInput(page).fill('Good morning');
  await context.setOffline(true);
  await getButton(page, 'Needs internet').click({ force: true });
  await context.setOffline(false);
  await expect(getButton(page, 'Translate')).toBeEnabled();
  await expect(getResultCard(page)).toBeHidden();
  expect(await executeSql(page, 'SELECT * FROM translations')).toEqual([]);
});

test('a result can be copied, shared, saved, enlarged and swapped', async ({ page }) => {
  await getSourceInput(page).fill(' \n ');
  await expect(getButton(page, 'Translate')).toBeDisabled();
  await expect(getButton(page, 'Swap languages')).toBeDisabled();
  await translateText(page, '  Good morning ');
  for (const action of ['Copy', 'Share']) {
    await page.evaluate(() => navigator.clipboard.writeText(''));
    await getButton(page, action).click();
    await expect.poll(() => readClipboard(page)).toBe('Bonjour');
  }
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Remove from saved')).toBeVisible();
  await getButton(page, 'Show full screen').click();
  await expect(page.getByRole('dialog')).toContainText('Bonjour');
  await getButton(page, 'Close').click();

  await getButton(page, 'Swap languages').click();
  await expect(getSourceInput(page)).toHaveValue('Bonjour');
  await getButton(page, 'Clear text').click();
  await getButton(page, 'Paste').click();
  await expect(getSourceInput(page)).toHaveValue('Bonjour');
  await expect
    .poll(() => executeSql(page, "SELECT value FROM settings WHERE key = 'lastTarget'"))
    .toEqual([{ value: '"en"' }]);
  await page.reload();
  await expect(getButton(page, 'Translate from: French')).toBeVisible();
  await expect(getButton(page, 'Translate to: English')).toBeVisible();
});

test('text over 5,000 characters is cut off, shows partial results and completes', async ({ page }) => {
  await submitText(
    page,
    `Good morning. ${'The museum is closed today.\n'.repeat(177)}The little black dog is happy. This part is cut off.`,
  );
  await expect(getVisibleText(page, 'Your text was cut off at 5,000 characters.')).toBeVisible();
  await expect(getVisibleText(page, '5,000 / 5,000')).toBeVisible();
  await expect(getResultCard(page)).toContainText('Bonjour');
  await expect(getButton(page, 'Save')).toBeEnabled({ timeout: 150_000 });
  const [{ resultText }] = await executeSql(page, 'SELECT resultText FROM translations');
  expect(resultText.split('\n')).toHaveLength(178);
  expect(resultText.split('\n').at(-1)).toContain('chien');
});

test('a stopped translation keeps its partial result and continues', async ({ page }) => {
  await page.route('**/api/translate', (route) =>
    route.request().postDataJSON().detected ? undefined : route.continue(),
  );
  await submitText(page, `Good morning. ${'The museum is closed today. '.repeat(8)}`);
  await expect(getResultCard(page)).toContainText('Bonjour');
  await expect(page.getByRole('progressbar', { name: 'Translating…' })).toBeVisible();
  await getButton(page, 'Stop').click();
  await page.unroute('**/api/translate');
  await expect(getResultCard(page)).not.toContainText('musée');
  await getButton(page, 'Continue').click();
  await expect(getResultCard(page)).toContainText(/Bonjour.*musée/);
});
