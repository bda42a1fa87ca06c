import type { Page } from '@playwright/test';
import { getButton, selectLanguage } from './app-actions.ts';

export function getResultSheet(page: Page) {
  return page.getByRole('region', { name: 'Translation' });
}

export function getTranslatedPhoto(page: Page) {
  return page.getByRole('img', { name: 'Photo with the translation in place' });
}

export function getShutter(page: Page) {
  return getButton(page, 'Take picture');
}

export async function openCamera(page: Page, targetName: string) {
  await page.goto('/camera');
  await selectLanguage(page, 'Translate to', targetName);
}

export async function choosePhoto(page: Page, buffer: Buffer, mimeType = 'image/jpeg') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), getButton(page, 'Choose a photo').click()]);
  await chooser.setFiles({ name: mimeType.replace('/', '.'), mimeType, buffer });
}

/** Save is enabled once no block is pending. */
export function waitForTranslation(page: Page) {
  return getButton(getResultSheet(page), 'Save').and(page.locator(':enabled')).waitFor();
}

export async function waitForUpload(page: Page) {
  const request = await page.waitForRequest('**/api/read-image');
  return Buffer.from(request.postDataJSON().data, 'base64');
}
