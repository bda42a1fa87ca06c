import {
  executeSql,
  getButton,
  getVisibleText,
  openTab,
  readClipboard,
  selectLanguage,
} from './support/app-actions.ts';
import { expect, test } from './support/app-test.ts';
import { getResultCard, getSourceInput, openFrenchTranslator, translateText } from './support/translate-actions.ts';

test('History lists, searches, filters, reopens and deletes translations', async ({ page }) => {
  const rows = page.getByRole('button', { name: 'English → French' });
  await openFrenchTranslator(page);
  for (const text of [
    'Thank you',
    'The red house',
    'The black dog',
    'Where is the hotel?',
    'The museum is closed',
    'Good morning',
  ])
    await translateText(page, text);
  await getButton(page, 'Save').click();
  await expect(rows).toHaveCount(5);

  await getButton(page, 'History').click();
  await expect(rows).toHaveCount(6);
  await page.getByRole('textbox', { name: 'Search history' }).fill('MUSEE');
  await expect(rows).toHaveText([/The museum is closed/]);
  await getButton(page, 'Clear search').click();
  await page.getByRole('radio', { name: 'Saved' }).click();
  await expect(rows).toHaveText([/Good morning/]);
  await rows.click();
  await expect(getResultCard(page)).toContainText('Bonjour');
  await getButton(page, 'Edit and translate again').click();
  await expect(getSourceInput(page)).toHaveValue('Good morning');

  await getButton(page, 'History').click();
  await getButton(page, 'Delete “Thank you”').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete all').click();
  await getButton(page, 'Cancel').click();
  await expect(rows).toHaveCount(5);
  await getButton(page, 'Delete all').click();
  await getButton(page, 'Delete').click();
  await expect(getVisibleText(page, 'Nothing here yet')).toBeVisible();
});

test('the default target language applies to Translate', async ({ page }) => {
  await page.goto('/more');
  await selectLanguage(page, 'Default target language', 'Romanian');
  await getButton(page, /^History/).click();
  await getButton(page, 'Start translating').click();
  await getButton(page, 'Translate to: Romanian').click();
  await expect(page.getByRole('dialog')).toContainText('RecentRomanianRomânăAll languages');
});

test('feedback is saved, listed and shared later', async ({ page }) => {
  await page.goto('/more');
  await getButton(page, 'Send feedback').click();
  await page.getByRole('textbox', { name: 'Your feedback' }).fill('Fast <b>and</b> clear');
  await expect(getButton(page, 'Send')).toBeDisabled();
  await getButton(page, 'Back').click();
  await getButton(page.getByRole('dialog', { name: 'Discard changes?' }), 'Cancel').click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await getButton(page, 'Save for later').click();
  await getButton(page, 'Share').click();
  await expect
    .poll(() => readClipboard(page))
    .toBe('Translator Scanner feedback: 4 of 5 stars\n\nFast <b>and</b> clear');
});

test('the server address is validated and tested, and its token is sent', async ({ page }) => {
  const addressInput = page.getByRole('textbox', { name: 'Server address' });
  await openFrenchTranslator(page);
  await openTab(page, 'More');
  await getButton(page, 'Server').click();
  await addressInput.fill('not an address');
  await getButton(page, 'Test connection').click();
  await expect(page.getByRole('alert')).toContainText('Enter an address');
  await getButton(page, 'Use the default server').click();
  await page.getByLabel('Access token').fill('secret-token');
  await getButton(page, 'Test connection').click();
  await expect(getVisibleText(page, /^Connected in/)).toBeVisible();
  await expect(getVisibleText(page, 'Ready')).toHaveCount(3);
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save')).toBeDisabled();

  await addressInput.fill('https://other.test');
  await expect(page.getByLabel('Access token')).toHaveValue('');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await openTab(page, 'Translate');
  const [request] = await Promise.all([page.waitForRequest('**/api/translate'), translateText(page, 'Good morning')]);
  expect(request.headers().authorization).toBe('Bearer secret-token');
});

test('a database from a newer version is explained and left unchanged', async ({ page }) => {
  await openFrenchTranslator(page);
  await translateText(page, 'Good morning');
  await executeSql(page, 'PRAGMA user_version = 99');
  await page.reload();
  await expect(getVisibleText(page, 'Update the app')).toBeVisible();
  expect(await executeSql(page, 'SELECT resultText, user_version FROM translations, pragma_user_version')).toEqual([
    { resultText: 'Bonjour', user_version: 99 },
  ]);
});

test('a crash in one screen leaves the rest of the app usable', async ({ page, consoleErrors }) => {
  await openFrenchTranslator(page);
  await translateText(page, 'Good morning');
  await executeSql(page, "UPDATE translations SET warnings = 'null'");
  await page.reload();
  await getButton(page, /^Good morning/).click();
  await expect(getVisibleText(page, 'Something went wrong')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getSourceInput(page)).toBeVisible();
  expect(consoleErrors.splice(0).join()).toContain('TypeError');
});
