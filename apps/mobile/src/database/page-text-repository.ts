import type { ReadImageResponse } from '@translator-scanner/contracts';
import { sql, type UpdateObject } from 'kysely';
import { foldSearchText } from '../domain/search-text';
import type { AppStorage, DatabaseSchema } from './database';
import { refreshDocument } from './document-repository';
import type { Page } from './page-repository';

/** `imagePath` changes with every adjustment, so it identifies the version of the page that was read. */
export type QueuedPage = Pick<Page, 'id' | 'imagePath'>;

function updatePages(
  { database }: AppStorage,
  filter: Partial<Page>,
  values: UpdateObject<DatabaseSchema, 'pages'>,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const page = await transaction
      .updateTable('pages')
      .set(values)
      .where((builder) => builder.and(filter))
      .returning(['id', 'documentId', 'text'])
      .executeTakeFirst();
    if (!page) return;
    // Text that was removed from the page must not survive in its stored translation.
    await transaction
      .deleteFrom('paragraphTranslations')
      .where('pageId', '=', page.id)
      .where(sql`instr(${page.text}, sourceText)`, '=', 0)
      .execute();
    await refreshDocument(transaction, page.documentId);
  });
}

/** Returns the head of the reading queue. The newest document comes first, because the user is waiting for it. */
export function listQueuedPages({ database }: AppStorage, limit: number): Promise<QueuedPage[]> {
  return database
    .selectFrom('pages')
    .innerJoin('documents', 'documents.id', 'pages.documentId')
    .select(['pages.id', 'imagePath'])
    .where('ocrStatus', '=', 'pending')
    .where('status', '!=', 'capturing')
    .orderBy('createdAt', 'desc')
    .orderBy('index')
    .limit(limit)
    .execute();
}

/** Keeps text that the user has edited. Does nothing when the page has been adjusted or deleted since it was queued. */
export function saveRecognizedText(
  storage: AppStorage,
  { id, imagePath }: QueuedPage,
  { text, detected, textBlocks = [] }: ReadImageResponse,
): Promise<void> {
  return updatePages(
    storage,
    { id, imagePath },
    {
      ocrStatus: 'done',
      ocrError: null,
      detectedLang: detected,
      textBlocks: JSON.stringify(textBlocks),
      text: sql`iif(isTextEdited, text, ${text})`,
      searchText: sql`iif(isTextEdited, searchText, ${foldSearchText(text)})`,
    },
  );
}

export function markPageFailed(
  storage: AppStorage,
  { id, imagePath }: QueuedPage,
  ocrError: Page['ocrError'],
): Promise<void> {
  return updatePages(storage, { id, imagePath }, { ocrStatus: 'failed', ocrError });
}

export function retryFailedPages(storage: AppStorage, filter: { id: string } | { documentId: string }): Promise<void> {
  return updatePages(storage, { ...filter, ocrStatus: 'failed' }, { ocrStatus: 'pending', ocrError: null });
}

/** Clearing a page that has not been read is not an edit, so Retry can still fill it. */
export function saveEditedText(storage: AppStorage, { id, text }: Pick<Page, 'id' | 'text'>): Promise<void> {
  const isTextEdited = text === '' ? sql<number>`ocrStatus = 'done'` : 1;
  return updatePages(storage, { id }, { text, searchText: foldSearchText(text), isTextEdited });
}
