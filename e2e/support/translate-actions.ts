import { expect, type Page } from '@playwright/test';
import { getButton, selectLanguage } from './app-actions.ts';

export const getSourceInput = (page: Page) => page.getByRole('textbox', { name: 'Text to translate' });
export const getResultCard = (page: Page) => page.getByRole('region', { name: 'Translation' });

export async function openFrenchTranslator(page: Page) {
  await page.goto('/');
  await selectLanguage(page, 'Translate to', 'French');
}

export async function submitText(page: Page, text: string) {
  await getSourceInput(page).fill(text);
  await getButton(page, 'Translate').click();
}

/** Resolves once the translation has been recorded. */
export async function translateText(page: Page, text: string) {
  await submitText(page, text);
  await expect(getButton(page, 'Save')).toBeEnabled({ timeout: 60_000 });
}

/** Reports every model as 25% downloaded. */
export async function stubModelDownload(page: Page) {
  const status = { state: 'downloading', downloadedBytes: 337e6, totalBytes: 1348e6 };
  await page.route('**/health/live', (route) =>
    route.fulfill({ json: { engines: { translation: status, ocr: status, transcription: status } } }),
  );
}
