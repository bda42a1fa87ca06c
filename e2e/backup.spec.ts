import { readFile } from 'node:fs/promises';
import { unzipSync, zipSync } from 'fflate';
import fixture from '../apps/mobile/test/fixtures/version-1/records.json' with { type: 'json' };
import { captureSharedFile, getButton, getVisibleText, listStoredFiles, openTab } from './support/app-actions.ts';
import { expect, test } from './support/app-test.ts';
import {
  ARCHIVE_FIXTURE_PATH,
  chooseArchive,
  completeRestore,
  readRowsAndPaths,
  startSuspendedRestore,
} from './support/backup-actions.ts';
import { openFrenchTranslator, translateText } from './support/translate-actions.ts';

const FIXTURE_STATE = { rows: { ...fixture.rows, basketLines: [] }, paths: Object.keys(fixture.fileHashes).sort() };

async function openBackupWithOneTranslation(page) {
  await openFrenchTranslator(page);
  await translateText(page, 'Thank you');
  await openTab(page, 'Documents');
  await expect(getVisibleText(page, 'No documents yet')).toBeVisible();
  await openTab(page, 'More');
  await getButton(page, /^Backup/).click();
  return readRowsAndPaths(page);
}

test('a restore replaces the records on screens that are already open', async ({ page }) => {
  await openBackupWithOneTranslation(page);
  await completeRestore(page);
  expect(await readRowsAndPaths(page)).toMatchObject(FIXTURE_STATE);

  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Default target language/)).toContainText('French');
  await openTab(page, 'Translate');
  await expect(page.getByRole('button', { name: 'Translate to' })).toContainText('Japanese');
  await expect(getVisibleText(page, 'Emergency exit')).toBeVisible();
  await openTab(page, 'Documents');
  await getButton(page, /Übersicht/).click();
  await expect(page.getByRole('textbox', { name: 'Text of page 2' })).toHaveValue('Kosten sinken um 5 %');
  await expect(getButton(page, 'Open page 1').first().locator('img')).toHaveJSProperty('naturalWidth', 90);
});

test('a backup moves every row and file to another device, without the access token', async ({ page, browser }) => {
  await page.goto('/backup');
  await completeRestore(page);
  await page.evaluate(`appDependencies.serverConnectionStore.saveConnection({
    serverUrl: appDependencies.serverConnectionStore.defaultServerUrl, accessToken: 'secret-token' })`);
  const { fileName, content } = await captureSharedFile(page, getButton(page, 'Create backup'));
  await expect(page.getByRole('status')).toContainText('Backup created.');
  expect(fileName).toMatch(/^translator-scanner-\d{4}-\d\d-\d\d-\d{4}\.zip$/);
  expect(['Emergency exit', 'secret-token'].map((text) => content.includes(text))).toEqual([true, false]);

  const otherDevice = await browser.newPage();
  await otherDevice.goto(page.url());
  await completeRestore(otherDevice, content);
  for (const device of [page, otherDevice]) {
    await device.reload();
    await expect(getButton(device, 'Create backup')).toBeVisible();
    expect(await readRowsAndPaths(device)).toMatchObject(FIXTURE_STATE);
  }
  await otherDevice.close();
});

test('a shared archive is deleted after ten minutes', async ({ page }) => {
  await page.clock.install();
  await page.goto('/backup');
  await captureSharedFile(page, getButton(page, 'Create backup'));
  await page.clock.fastForward('06:00');
  const { fileName } = await captureSharedFile(page, getButton(page, 'Create backup'));
  await page.clock.fastForward('06:00');
  await expect.poll(() => listStoredFiles(page)).toEqual([`backup-output/${fileName}`]);
  await page.clock.fastForward('05:00');
  await expect.poll(() => listStoredFiles(page)).toEqual([]);
});

test('a truncated, foreign, newer or corrupt archive gets a message and changes nothing', async ({ page }) => {
  const initialState = await openBackupWithOneTranslation(page);
  const archive = await readFile(ARCHIVE_FIXTURE_PATH);
  const replaceEntry = (name, content) => Buffer.from(zipSync({ ...unzipSync(archive), [name]: Buffer.from(content) }));
  for (const [content, message] of [
    [archive.subarray(0, -100), 'This file is incomplete.'],
    [Buffer.from('Barcode,Name,Price'), 'This file isn’t a Translator Scanner backup.'],
    [replaceEntry('translator-scanner-backup.json', '{"formatVersion":2}'), 'made by a newer version'],
    [replaceEntry('database.sqlite', 'text'.repeat(2000)), 'This backup is damaged'],
  ]) {
    await chooseArchive(page, content);
    await expect(page.getByRole('alert')).toContainText(message);
    await expect(page.getByRole('alert')).toContainText('Nothing on this phone was changed.');
    expect(await readRowsAndPaths(page)).toEqual(initialState);
  }
});

test('a restore that is declined, cancelled or interrupted by a restart changes nothing', async ({ page }) => {
  const initialState = await openBackupWithOneTranslation(page);
  const expectInitialState = async () => {
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(getButton(page, 'Create backup')).toBeVisible();
    await expect(page.getByRole('alert')).toHaveCount(0);
    await expect.poll(() => readRowsAndPaths(page)).toEqual(initialState);
  };

  await chooseArchive(page, ARCHIVE_FIXTURE_PATH);
  await expect(page.getByRole('dialog')).toContainText(/Created Jan [56], 2027/);
  await expect(page.getByRole('row', { name: 'Translations: 1 now, 4 in the backup' })).toBeVisible();
  await getButton(page.getByRole('dialog'), 'Cancel').click();
  await expectInitialState();

  await startSuspendedRestore(page);
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, 'Wait for this to finish, or tap Cancel.')).toBeVisible();
  await getButton(page, 'Cancel').click();
  await page.evaluate('resumeRestore()');
  await expectInitialState();

  await startSuspendedRestore(page);
  await page.reload();
  await expectInitialState();
});
