import { sql, type Selectable } from 'kysely';
import { foldSearchText } from '../domain/search-text';
import type { AppStorage, Database, DatabaseSchema } from './database';
import { matchSearchText, type RowRange } from './query-support';
import { deleteStoredFiles } from './stored-files';

export const MAX_PAGE_COUNT = 20;
export const DOCUMENT_TABLES = ['documents', 'pages'] as const;
export const PAGE_FILE_COLUMNS = ['imagePath', 'thumbnailPath', 'photoPath'] as const;

export type ScannedDocument = Selectable<DatabaseSchema['documents']>;

export interface DocumentListItem extends ScannedDocument {
  thumbnailPath: string | null;
  /** The text of the page that contains the most words of the query. */
  matchingText: string | null;
}

export async function findDocument({ database }: AppStorage, id: string): Promise<ScannedDocument | null> {
  return (await database.selectFrom('documents').selectAll().where('id', '=', id).executeTakeFirst()) ?? null;
}

/** Lists the documents, newest first, that contain each word of `query` in their title or on any page. */
export function listDocuments(
  { database }: AppStorage,
  query: string,
  { offset, limit }: RowRange,
): Promise<DocumentListItem[]> {
  const words = query.match(/\S+/g) ?? [];
  const matchPageText = (word: string): ReturnType<typeof matchSearchText> => matchSearchText('pages.searchText', word);
  const matchCount = sql<number>`(${sql.join([sql`0`, ...words.map(matchPageText)], sql` + `)})`;
  const pages = database.selectFrom('pages').where('documentId', '=', sql.ref<string>('documents.id'));
  const matchingText = pages.select('text').where(matchCount, '>', 0).orderBy(matchCount, 'desc').orderBy('index');
  return database
    .selectFrom('documents')
    .selectAll()
    .select([
      pages.select('thumbnailPath').where('index', '=', 0).as('thumbnailPath'),
      words.length > 0 ? matchingText.limit(1).as('matchingText') : sql<null>`NULL`.as('matchingText'),
    ])
    .where(({ and, or, exists }) =>
      and(
        words.map((word) =>
          or([matchSearchText('documents.searchText', word), exists(pages.select('id').where(matchPageText(word)))]),
        ),
      ),
    )
    .orderBy('createdAt', 'desc')
    .limit(limit)
    .offset(offset)
    .execute();
}

export async function renameDocument(
  { database }: AppStorage,
  { id, title }: { id: string; title: string },
): Promise<void> {
  await database
    .updateTable('documents')
    .set({ title, searchText: foldSearchText(title), updatedAt: new Date().toISOString() })
    .where('id', '=', id)
    .execute();
}

export async function deleteDocument(storage: AppStorage, id: string): Promise<void> {
  const pages = await storage.database.transaction().execute(async (transaction) => {
    const rows = await transaction.selectFrom('pages').select(PAGE_FILE_COLUMNS).where('documentId', '=', id).execute();
    await transaction.deleteFrom('documents').where('id', '=', id).execute();
    return rows;
  });
  await deleteStoredFiles(storage, pages.flatMap(Object.values));
}

/**
 * Derives the page count and the status from the pages. A document that is being captured keeps that status, and any
 * other is deleted with its last page.
 */
export async function refreshDocument(transaction: Database, id: string): Promise<void> {
  const pages = await transaction.selectFrom('pages').select('ocrStatus').where('documentId', '=', id).execute();
  const statuses = pages.map(({ ocrStatus }) => ocrStatus);
  const status = statuses.includes('pending') ? 'reading' : statuses.includes('failed') ? 'partial' : 'ready';
  await transaction
    .updateTable('documents')
    .set({
      pageCount: pages.length,
      status: sql`iif(status = 'capturing', status, ${status})`,
      updatedAt: new Date().toISOString(),
    })
    .where('id', '=', id)
    .execute();
  if (pages.length === 0)
    await transaction.deleteFrom('documents').where('id', '=', id).where('status', '!=', 'capturing').execute();
}

/** Ends every capture, including one that was interrupted when the app closed, which queues its pages for reading. */
export function finishCaptures({ database }: AppStorage): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const documents = await transaction
      .updateTable('documents')
      .set({ status: 'reading' })
      .where('status', '=', 'capturing')
      .returning('id')
      .execute();
    for (const { id } of documents) await refreshDocument(transaction, id);
  });
}
