import { MAX_TEXT_LENGTH } from '@translator-scanner/contracts';
import { expect, test, vi } from 'vitest';
import { createPageContent } from '../../../../../dev/testing/document-fixtures';
import { ServiceError } from '../../api/service-error';
import { getTranslatedText, splitIntoParagraphs } from '../../domain/pages/page-content';
import { attachTranslations, translateDocument } from './translate-document';

/** The service returns upper case, or fails with the kind that `getErrorKind` returns. */
function createJob(page) {
  const rows = [];
  const getState = () => attachTranslations([{ ...page, paragraphs: splitIntoParagraphs(page) }], rows);
  const runJob = async (getErrorKind = (_text) => undefined) => {
    const translate = vi.fn(async (text) => {
      if (getErrorKind(text)) throw new ServiceError(getErrorKind(text));
      return { detected: 'en', translation: text.toUpperCase() };
    });
    await translateDocument(
      { translate },
      { pages: getState().pages, target: 'fr', saveTranslation: async (row) => rows.push(row) },
    );
    return translate.mock.calls.map(([text]) => text);
  };
  return { runJob, getState, getText: () => getTranslatedText(getState().pages[0]) };
}

test('translates text past the request limit completely', async () => {
  const text = Array.from({ length: 400 }, (_, index) => `This is sentence ${index} of the report.`).join(' ');
  const job = createJob(createPageContent([], { text }));
  const requests = await job.runJob();
  expect(Math.max(...requests.map(({ length }) => length))).toBeLessThan(MAX_TEXT_LENGTH);
  expect([job.getText(), job.getState().completedFraction]).toEqual([text.toUpperCase(), 1]);
});

test('sends the edited text, no price and no paragraph twice', async () => {
  const page = createPageContent([['Tomato sovp', '4.50'], ['Note'], ['Note']], {
    text: 'Tomato soup 4.50\nNote\nNote',
  });
  const job = createJob(page);
  expect(await job.runJob()).toEqual(['Tomato soup', 'Note']);
  expect(job.getText()).toBe('TOMATO SOUP 4.50\nNOTE\nNOTE');
});

test('continues after a cancellation with the remaining paragraphs', async () => {
  const job = createJob(createPageContent([['One'], ['Two']]));
  await expect(job.runJob((text) => text === 'Two' && 'cancelled')).rejects.toMatchObject({ kind: 'cancelled' });
  await vi.waitFor(() => expect(job.getState().completedFraction).toBe(0.5));
  expect(await job.runJob()).toEqual(['Two']);
});

test('keeps a refused paragraph with a warning, and fails when all are refused', async () => {
  const job = createJob(createPageContent([['One'], ['Two']]));
  await expect(job.runJob(() => 'refused')).rejects.toMatchObject({ kind: 'refused' });
  await job.runJob((text) => text === 'Two' && 'refused');
  expect([job.getText(), job.getState().warnings]).toEqual(['ONE\nTwo', ['untranslated_passage']]);
});
