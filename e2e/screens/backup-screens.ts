import { expect } from '@playwright/test';
import { captureSharedFile, getButton } from '../support/app-actions.ts';
import { ARCHIVE_FIXTURE_PATH, chooseArchive, startSuspendedRestore } from '../support/backup-actions.ts';

export async function visitBackupScreens({ page }, reviewScreen) {
  const reviewState = async (name, role) => {
    await expect(page.getByRole(role).first()).toBeVisible();
    await reviewScreen(name);
  };
  await page.goto('/backup');
  await reviewState('backup-empty', 'heading');
  await startSuspendedRestore(page);
  await reviewState('backup-restoring', 'progressbar');
  await page.evaluate('resumeRestore()');
  await reviewState('backup-restored', 'status');
  await chooseArchive(page, Buffer.from('text'));
  await reviewState('backup-foreign-file', 'alert');
  await captureSharedFile(page, getButton(page, 'Create backup'));
  await reviewState('backup-created', 'status');
  await chooseArchive(page, ARCHIVE_FIXTURE_PATH);
  await reviewState('backup-confirmation', 'table');
}
