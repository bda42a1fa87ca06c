import { getButton, getVisibleText } from '../support/app-actions.ts';
import { completeRestore } from '../support/backup-actions.ts';

async function visitHistoryScreens(page, reviewScreen) {
  await getButton(page, /^History/).click();
  await getVisibleText(page, 'Nothing here yet').waitFor();
  await reviewScreen('history-empty');
  await getButton(page, 'Back').click();
  await getButton(page, /^Backup/).click();
  await completeRestore(page);
  await getButton(page, 'Back').click();
  await getButton(page, /^History/).click();
  await getButton(page, /^Delete “/)
    .first()
    .waitFor();
  await reviewScreen('history');
  await getButton(page, 'Delete all').click();
  await reviewScreen('history-delete-all');
  await getButton(page, 'Cancel').click();
  await page.getByRole('radio', { name: 'Text' }).click();
  await getButton(page, /^Good morning/)
    .first()
    .click();
  await getButton(page, 'Edit and translate again').waitFor();
  await reviewScreen('history-translation');
}

export async function visitMoreScreens({ page }, reviewScreen) {
  await page.goto('/missing-route');
  await getButton(page, 'Go to Translate').waitFor();
  await reviewScreen('not-found');

  await page.goto('/more');
  await getButton(page, 'About').waitFor();
  await reviewScreen('more');
  await getButton(page, 'About').click();
  await reviewScreen('about');
  await getButton(page, 'Back').click();

  await getButton(page, 'Send feedback').click();
  await reviewScreen('feedback-empty');
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('textbox', { name: 'Your feedback' }).fill('The menu translation saved my dinner in Lisbon.');
  await getButton(page, 'Save for later').click();
  await getButton(page, 'Share').scrollIntoViewIfNeeded();
  await reviewScreen('feedback-saved');
  await getButton(page, 'Back').click();

  await getButton(page, 'Server').click();
  await getButton(page, 'Test connection').click();
  await getVisibleText(page, /^Connected in/).scrollIntoViewIfNeeded();
  await reviewScreen('server-connected');
  await page.getByRole('textbox', { name: 'Server address' }).fill('not an address');
  await getButton(page, 'Test connection').click();
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await reviewScreen('server-invalid-address');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await visitHistoryScreens(page, reviewScreen);
}
