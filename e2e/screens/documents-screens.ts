import { getButton, getVisibleText, selectLanguage } from '../support/app-actions.ts';
import {
  choosePagePhotos,
  dragCorner,
  getPageEditor,
  photographPage,
  renameDocument,
  renderSamplePhotos,
} from '../support/document-actions.ts';

export async function visitDocumentsScreens({ page, fakeMedia }, reviewScreen) {
  const [firstPhoto, ...otherPhotos] = await renderSamplePhotos();
  await fakeMedia.setCameraImage(firstPhoto);
  await page.goto('/documents');
  await getVisibleText(page, 'No documents yet').waitFor();
  await reviewScreen('documents-empty');

  await getButton(page, 'Scan pages').click();
  await getButton(page, 'Photograph page').click({ trial: true });
  await reviewScreen('documents-camera');
  await photographPage(page);
  await reviewScreen('documents-review');
  await getButton(page, 'Crop').click();
  await dragCorner(page, 'Bottom right corner', -4, -4);
  await reviewScreen('documents-crop');
  await page.mouse.up();
  await getButton(page, 'Close').click();
  await getButton(page, 'Add page').click();
  await reviewScreen('documents-camera-next');
  await choosePagePhotos(page, otherPhotos);

  await page.context().setOffline(true);
  await getButton(page, 'Finish').click();
  await getVisibleText(page, /back online/).waitFor();
  await reviewScreen('documents-offline');
  const { promise: isReleased, resolve: releaseRequests } = Promise.withResolvers();
  await page.route('**/api/read-image', (route) => isReleased.then(() => route.fulfill({ status: 503, json: {} })));
  await page.context().setOffline(false);
  await getVisibleText(page, 'Reading text…').first().waitFor();
  await reviewScreen('documents-reading');
  releaseRequests();
  await getButton(page, 'Retry all').waitFor();
  await reviewScreen('documents-partial');
  await page.unroute('**/api/read-image');
  await getButton(page, 'Retry all').click();
  for (const pageNumber of [1, 2, 3]) await getPageEditor(page, pageNumber).filter({ hasText: 'The' }).waitFor();
  await renameDocument(page, 'Visitor guide');
  await reviewScreen('documents-detail');

  await getButton(page, 'Open page 2').click();
  await getButton(page, 'Crop').waitFor();
  await reviewScreen('documents-page');
  await getButton(page, 'Back').click();
  await getButton(page, 'Reorder').click();
  await page.getByRole('radio', { name: 'Page 2' }).click();
  await reviewScreen('documents-order');
  await getButton(page, 'Done').click();

  await getButton(page, 'Translate whole document').click();
  await selectLanguage(page, 'Translate to', 'French');
  await reviewScreen('documents-translation-start');
  await getButton(page, 'Translate').click();
  await getButton(page, 'Export PDF').waitFor({ timeout: 90_000 });
  await reviewScreen('documents-translation');
  await getButton(page, 'Back').click();
  await getButton(page, 'Delete').click();
  await reviewScreen('documents-delete');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();
  await reviewScreen('documents-list');
  await page.getByRole('textbox', { name: 'Search titles and text' }).fill('tickets');
  await getVisibleText(page, 'tickets').waitFor();
  await reviewScreen('documents-search');
}
