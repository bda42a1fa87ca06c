import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createRenderedPage, createScannedPage, insertDocument } from '../../../../dev/testing/document-fixtures';
import { createTestStorage } from '../../../../dev/testing/test-storage';
import { insertParagraphTranslation, listParagraphTranslations } from './document-content-repository';
import { deleteDocument, findDocument, finishCaptures, listDocuments, renameDocument } from './document-repository';
import { addPage, adjustPage, deletePage, listPages, movePage, retakePage } from './page-repository';
import {
  listQueuedPages,
  markPageFailed,
  retryFailedPages,
  saveEditedText,
  saveRecognizedText,
} from './page-text-repository';

let storage;
beforeEach(async () => {
  storage = await createTestStorage();
});

const recognizeText = (page, text) => saveRecognizedText(storage, page, { text, detected: 'en' });

describe('pages', () => {
  test('queues pages only once their capture has ended', async () => {
    const page = await addPage(storage, { title: 'Scan' }, createScannedPage('a'));
    expect(await findDocument(storage, page.documentId)).toMatchObject({ status: 'capturing', pageCount: 1 });
    expect(await listQueuedPages(storage, 9)).toEqual([]);
    await finishCaptures(storage);
    expect(await findDocument(storage, page.documentId)).toMatchObject({ status: 'reading' });
    expect(await listQueuedPages(storage, 9)).toMatchObject([{ id: page.id }]);
  });

  test('rejects a 21st page and leaves no file of it', async () => {
    const { id } = await insertDocument(storage, Array(20).fill('a'));
    await expect(addPage(storage, { id, title: 'Scan' }, createScannedPage('b'))).rejects.toThrow('CHECK');
    expect(storage.files.size).toBe(60);
    expect(await findDocument(storage, id)).toMatchObject({ status: 'reading', pageCount: 20 });
  });

  test('keeps the previous image when a retake cannot be written', async () => {
    const { id, pages } = await insertDocument(storage, ['a']);
    const files = new Map(storage.files);
    const { writeFile } = storage.fileStore;
    vi.spyOn(storage.fileStore, 'writeFile').mockImplementationOnce(writeFile).mockRejectedValue(new Error('ENOSPC'));
    await expect(retakePage(storage, pages[0].id, createScannedPage('b'))).rejects.toThrow('ENOSPC');
    expect(storage.files).toEqual(files);
    expect(await listPages(storage, id)).toEqual(pages);
  });

  test('reads a page again after a rotation but not after a filter, and deletes the replaced files', async () => {
    const { pages } = await insertDocument(storage, ['a']);
    await recognizeText(pages[0], 'Text');
    const filtered = await adjustPage(storage, pages[0], { ...createRenderedPage('b'), colorFilter: 'original' });
    const rotated = await adjustPage(storage, filtered, { ...createRenderedPage('c'), rotation: 90 });
    expect([filtered.ocrStatus, rotated.ocrStatus]).toEqual(['done', 'pending']);
    expect([...storage.files.keys()]).toEqual([pages[0].photoPath, rotated.imagePath, rotated.thumbnailPath]);
  });

  test('ignores the result for an image that was replaced during the read', async () => {
    const { id, pages } = await insertDocument(storage, ['a']);
    await retakePage(storage, pages[0].id, createScannedPage('b'));
    await recognizeText(pages[0], 'Stale');
    expect(await listPages(storage, id)).toMatchObject([{ ocrStatus: 'pending', text: '' }]);
  });

  test('keeps indexes contiguous through moves and deletions', async () => {
    const { id, pages } = await insertDocument(storage, ['a', 'b', 'c', 'd']);
    await movePage(storage, { page: pages[0], offset: 2 });
    await movePage(storage, { page: pages[3], offset: -9 });
    await deletePage(storage, pages[1]);
    expect(await listPages(storage, id)).toMatchObject(
      [3, 2, 0].map((position, index) => ({ id: pages[position].id, index })),
    );
    expect(await findDocument(storage, id)).toMatchObject({ pageCount: 3 });
    expect(storage.files.size).toBe(9);
  });

  test('deletes a document with its own files only, and also with its last page', async () => {
    const [first, second] = [await insertDocument(storage, ['a', 'b']), await insertDocument(storage, ['c'])];
    await deleteDocument(storage, first.id);
    expect(storage.files.size).toBe(3);
    await deletePage(storage, second.pages[0]);
    expect([storage.files.size, await findDocument(storage, second.id)]).toEqual([0, null]);
  });
});

describe('text', () => {
  test.each([
    ['Typed by hand', 'Typed by hand'],
    ['', 'Recognized'],
  ])('Retry after the edit %j gives %j', async (editedText, expectedText) => {
    const { id, pages } = await insertDocument(storage, ['a']);
    await markPageFailed(storage, pages[0], 'busy');
    await saveEditedText(storage, { id: pages[0].id, text: editedText });
    expect(await findDocument(storage, id)).toMatchObject({ status: 'partial' });
    await retryFailedPages(storage, { documentId: id });
    await recognizeText(pages[0], 'Recognized');
    expect(await listPages(storage, id)).toMatchObject([{ text: expectedText, ocrStatus: 'done', ocrError: null }]);
    expect(await findDocument(storage, id)).toMatchObject({ status: 'ready' });
  });

  test('an edit deletes the stored translation of the removed text only', async () => {
    const { id, pages } = await insertDocument(storage, ['a']);
    await recognizeText(pages[0], 'Public\nSecret');
    for (const sourceText of ['Public', 'Secret'])
      await insertParagraphTranslation(storage, {
        pageId: pages[0].id,
        targetLang: 'fr',
        sourceText,
        resultText: '',
        warnings: '[]',
      });
    await saveEditedText(storage, { id: pages[0].id, text: 'Public' });
    expect(await listParagraphTranslations(storage, id, 'fr')).toMatchObject([{ sourceText: 'Public' }]);
  });
});

describe('search', () => {
  beforeEach(async () => {
    const recipes = await insertDocument(storage, ['a', 'b']);
    await renameDocument(storage, { id: recipes.id, title: 'Übersicht' });
    await recognizeText(recipes.pages[0], 'Sugar and eggs');
    await recognizeText(recipes.pages[1], 'Crème with 50% sugar');
    const lease = await insertDocument(storage, ['c'], 'Lease');
    await recognizeText(lease.pages[0], 'Misread');
    await saveEditedText(storage, { id: lease.pages[0].id, text: 'Rent 500' });
  });

  test.each([
    ['UBERSICHT', [['Übersicht', null]]],
    ['sugar creme', [['Übersicht', 'Crème with 50% sugar']]],
    ['eggs creme', [['Übersicht', 'Sugar and eggs']]],
    ['50%', [['Übersicht', 'Crème with 50% sugar']]],
    ['lease rent', [['Lease', 'Rent 500']]],
    ['misread', []],
    ['eggs rent', []],
    ["' OR 1=1 --", []],
  ])('%s', async (query, expected) => {
    const rows = await listDocuments(storage, query, { offset: 0, limit: 9 });
    expect(rows.map(({ title, matchingText }) => [title, matchingText])).toEqual(expected);
  });
});
