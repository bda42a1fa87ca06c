import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

/** Screens below the current one stay mounted, so text is matched among visible elements only. */
export function getVisibleText(scope: Page | Locator, text: string | RegExp) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function selectLanguage(page: Page, pickerTitle: string, languageName: string) {
  await page.getByRole('button', { name: pickerTitle }).click();
  const picker = page.getByRole('dialog', { name: pickerTitle });
  await picker.getByRole('textbox').fill(languageName);
  await picker.getByRole('button', { name: languageName }).first().click();
}

export function executeSql(
  page: Page,
  sql: string,
  parameters: (string | number | null)[] = [],
): Promise<Record<string, unknown>[]> {
  return page.evaluate(
    `appDependencies.sqlDatabase.executeStatement(...${JSON.stringify([sql, parameters])}).then(({ rows }) => rows)`,
  );
}

export function listStoredFiles(page: Page) {
  return page.evaluate(async () => {
    const directory = await (await navigator.storage.getDirectory()).getDirectoryHandle('files', { create: true });
    return (await Array.fromAsync(directory.keys())).map(decodeURIComponent).sort();
  });
}

/** Clicks `trigger` and returns the file that the app hands to the share sheet. */
export async function captureSharedFile(page: Page, trigger: Locator) {
  const [download] = await Promise.all([page.waitForEvent('download', { timeout: 120_000 }), trigger.click()]);
  const path = await download.path();
  return { fileName: download.suggestedFilename(), path, content: await readFile(path) };
}

export function readClipboard(page: Page) {
  return page.evaluate(() => navigator.clipboard.readText());
}
