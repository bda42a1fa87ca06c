import { renderSignScene } from '../dev/scripts/camera-scenes.ts';
import { getButton } from './support/app-actions.ts';
import { expect, test } from './support/app-test.ts';
import {
  ARCHIVE_FIXTURE_PATH,
  chooseArchive,
  completeRestore,
  readRowsAndPaths,
  startRestore,
} from './support/backup-actions.ts';
import { getTextField } from './support/barcode-actions.ts';
import { getShutter, openCamera, waitForTranslation } from './support/camera-actions.ts';
import { getTalkButton, recordTurn } from './support/voice-actions.ts';

const FAULT_SCRIPTS = {
  file: `
    const { write } = FileSystemWritableFileStream.prototype;
    FileSystemWritableFileStream.prototype.write = async function (chunk) {
      await write.call(this, chunk.subarray(0, chunk.length / 2));
      if (chunk.length > 0) throw new DOMException('No space left', 'QuotaExceededError');
    };
    globalThis.removeFault = () => void (FileSystemWritableFileStream.prototype.write = write);`,
  commit: `
    const { executeStatement } = appDependencies.sqlDatabase;
    appDependencies.sqlDatabase.executeStatement = (sql, parameters) =>
      sql === 'COMMIT' ? Promise.reject(new Error('database or disk is full')) : executeStatement(sql, parameters);
    globalThis.removeFault = () => void (appDependencies.sqlDatabase.executeStatement = executeStatement);`,
};

/** Runs `performAction` with a full disk, and expects a message about storage and unchanged records. */
async function expectReportedFailure(page, faultName, performAction) {
  const { rows, paths } = await readRowsAndPaths(page);
  await page.evaluate(`(() => { ${FAULT_SCRIPTS[faultName]} })()`);
  await performAction();
  await expect(page.getByText('free storage').filter({ visible: true })).toBeVisible();
  await expect.poll(() => readRowsAndPaths(page)).toEqual({ rows: { ...rows, settings: expect.anything() }, paths });
  await page.evaluate('removeFault()');
}

async function openPopulatedApp(page, path, buttonName) {
  await page.goto('/backup');
  await completeRestore(page);
  await page.goto(path);
  await getButton(page, buttonName).click();
}

const confirmDeletion = (page) => getButton(page.getByRole('dialog'), 'Delete').click();

test.describe('a full disk is reported and changes nothing', () => {
  test('camera save, which can be repeated', async ({ page, fakeMedia }) => {
    await fakeMedia.setCameraImage(await renderSignScene());
    await openCamera(page, 'French');
    await getShutter(page).click();
    await waitForTranslation(page);
    await expectReportedFailure(page, 'file', () => getButton(page, 'Save').click());
    await getButton(page, 'Save').click();
    await expect(getButton(page, 'Saved')).toBeDisabled();
  });

  test('voice turn', async ({ page }) => {
    await page.goto('/voice');
    await expect(getTalkButton(page, 'English')).toBeEnabled();
    await expectReportedFailure(page, 'file', () => recordTurn(page));
  });

  test('generated code, which can be saved again', async ({ page }) => {
    await page.goto('/codes/new');
    await getTextField(page, 'Text or number').fill('SHELF-7');
    await expectReportedFailure(page, 'file', () => getButton(page, 'Save').click());
    await getButton(page, 'Save').click();
    await expect(getButton(page, 'Saved')).toBeDisabled();
  });

  test('page addition', async ({ page }) => {
    await page.goto('/scan-pages');
    await expect(getButton(page, 'Photograph page')).toBeEnabled();
    await expectReportedFailure(page, 'commit', () => getButton(page, 'Photograph page').click());
  });

  test('page adjustment', async ({ page }) => {
    await openPopulatedApp(page, '/documents', /Übersicht/);
    await getButton(page, 'Open page 1').first().click();
    await expectReportedFailure(page, 'file', () => getButton(page, 'Rotate').click());
  });

  test('document deletion', async ({ page }) => {
    await openPopulatedApp(page, '/documents', /Übersicht/);
    await getButton(page, 'Delete').click();
    await expectReportedFailure(page, 'commit', () => confirmDeletion(page));
  });

  test('history deletion', async ({ page }) => {
    await openPopulatedApp(page, '/history', 'Delete all');
    await expectReportedFailure(page, 'commit', () => confirmDeletion(page));
  });

  test('backup', async ({ page }) => {
    await openPopulatedApp(page, '/more', /^Backup/);
    await expectReportedFailure(page, 'file', () => getButton(page, 'Create backup').click());
  });

  test('restore, which can be repeated', async ({ page }) => {
    await page.goto('/backup');
    await expect(getButton(page, 'Restore a backup')).toBeVisible();
    await expectReportedFailure(page, 'file', () => chooseArchive(page, ARCHIVE_FIXTURE_PATH));
    await expectReportedFailure(page, 'commit', () => startRestore(page));
    await completeRestore(page);
  });
});
