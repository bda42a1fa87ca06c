import { getButton } from './support/app-actions.ts';
import { expect, test } from './support/app-test.ts';
import { readTurns, recordTurn, stubTranscripts } from './support/voice-actions.ts';

test('resumes from the last good step after a failure of each step', async ({ page }) => {
  const requestPaths = [];
  page.on('request', (request) => requestPaths.push(...(request.url().match(/(?<=\/api\/)trans[^?]+/) ?? [])));
  const failOnce = (path, handler) => page.route(`**/api/${path}`, handler, { times: 1 });
  const bubble = page.getByRole('article');
  const expectFailure = async (message, expectedPaths) => {
    await expect(bubble.getByRole('alert')).toContainText(message);
    await expect.poll(() => readTurns(page)).toMatchObject([{ status: 'failed' }]);
    expect(requestPaths.splice(0)).toEqual(expectedPaths);
  };
  await stubTranscripts(page, ['Hello']);
  await page.goto('/voice');

  await failOnce('transcripts', (route) => route.abort());
  await recordTurn(page);
  await expectFailure('Can’t reach the server', ['transcripts']);

  await failOnce('transcripts/*', (route) => route.fulfill({ status: 503, json: {} }));
  await getButton(bubble, 'Retry').click();
  await expectFailure('Service busy, try again', ['transcripts', 'transcripts/0']);

  await failOnce('transcripts/*', (route) => route.fulfill({ json: { id: '0', status: 'error', error: 'Failed' } }));
  await getButton(bubble, 'Retry').click();
  await expectFailure('couldn’t be turned into text', ['transcripts/0']);

  await failOnce('translate', (route) => route.fulfill({ contentType: 'application/json', body: '{' }));
  await getButton(bubble, 'Retry').click();
  await expectFailure('Could not translate this text', ['transcripts', 'transcripts/1', 'translate']);

  await failOnce('translate', () => getButton(bubble, 'Cancel').click());
  await getButton(bubble, 'Retry').click();
  await expectFailure('Cancelled', ['translate']);

  await getButton(bubble, 'Retry').click();
  await expect(bubble).toContainText('(es) Hello');
  expect(requestPaths).toEqual(['translate']);
  await expect.poll(() => readTurns(page)).toMatchObject([{ status: 'done', error: null }]);
});

test('fails a turn when the app closes, and uploads it again if its job has expired', async ({ page }) => {
  await stubTranscripts(page, ['Hello']);
  const jobPattern = '**/api/transcripts/0*';
  await page.route(jobPattern, (route) => route.fulfill({ json: { id: '0', status: 'processing' } }));
  await page.goto('/voice');
  await recordTurn(page);
  await expect(page.getByRole('article')).toContainText('Transcribing…');
  await expect.poll(() => readTurns(page)).toMatchObject([{ status: 'transcribing' }]);

  await page.goto('/voice');
  await getButton(page, 'Open last conversation').click();
  await expect(page.getByRole('article')).toContainText('This was interrupted');
  await expect.poll(() => readTurns(page)).toMatchObject([{ status: 'failed', error: 'interrupted', jobId: '0' }]);
  // The backend does not know this job, and answers 404.
  await page.route(jobPattern, (route) => route.continue());
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('article')).toContainText('(es) Hello');
});
