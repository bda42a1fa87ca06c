import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { executeSql, getButton, getVisibleText, listStoredFiles } from './app-actions.ts';

export const ARCHIVE_FIXTURE_PATH = join(import.meta.dirname, '../../apps/mobile/test/fixtures/version-1/backup.zip');

/** `archive` is a path or the content of a file. */
export async function chooseArchive(page: Page, archive: string | Buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), getButton(page, 'Restore a backup').click()]);
  await chooser.setFiles(
    typeof archive === 'string' ? archive : { name: 'backup.zip', mimeType: 'application/zip', buffer: archive },
  );
}

export async function startRestore(page: Page, archive: string | Buffer = ARCHIVE_FIXTURE_PATH) {
  await chooseArchive(page, archive);
  await getButton(page, 'Replace all records').click();
}

export async function completeRestore(page: Page, archive?: string | Buffer) {
  await startRestore(page, archive);
  await getVisibleText(page, 'Your records have been restored.').waitFor({ timeout: 300_000 });
}

export async function readRowsAndPaths(page: Page) {
  const rows: Record<string, unknown[]> = {};
  for (const { name } of await executeSql(page, "SELECT name FROM sqlite_master WHERE type = 'table'"))
    rows[String(name)] = await executeSql(page, `SELECT * FROM ${name} ORDER BY rowid`);
  return { rows, paths: await listStoredFiles(page) };
}

/** Resolves once a restore has moved its first file into the store. It continues when the page calls `resumeRestore()`. */
export async function startSuspendedRestore(page: Page) {
  await page.evaluate(`(() => {
    delete globalThis.resumeRestore;
    const { moveFile } = appDependencies.fileStore;
    appDependencies.fileStore.moveFile = async (...paths) => {
      appDependencies.fileStore.moveFile = moveFile;
      await moveFile(...paths);
      await new Promise((resolve) => (globalThis.resumeRestore = resolve));
    };
  })()`);
  await startRestore(page);
  await page.waitForFunction(`'resumeRestore' in globalThis`);
}
