import type { Selectable, UpdateObject } from 'kysely';
import type { RenderedPage } from '../domain/pages/page-adjustments';
import { foldSearchText } from '../domain/search-text';
import type { AppStorage, Database, DatabaseSchema } from './database';
import { PAGE_FILE_COLUMNS, refreshDocument } from './document-repository';
import { deleteStoredFiles, writeFileAndRow } from './stored-files';

const IMAGE_COLUMNS = ['imagePath', 'thumbnailPath', 'width', 'height', 'corners', 'rotation', 'colorFilter'] as const;
const PHOTO_COLUMNS = ['photoPath', 'photoWidth', 'photoHeight'] as const;
const TEXT_COLUMNS = ['ocrStatus', 'ocrError', 'detectedLang', 'text'] as const;
const PAGE_COLUMNS = ['id', 'documentId', 'index', ...IMAGE_COLUMNS, ...PHOTO_COLUMNS, ...TEXT_COLUMNS] as const;
const UNREAD_VALUES = { ocrStatus: 'pending', ocrError: null, textBlocks: '[]' } as const;

export type Page = Pick<Selectable<DatabaseSchema['pages']>, (typeof PAGE_COLUMNS)[number]>;
type ImageValues = Pick<Page, (typeof IMAGE_COLUMNS)[number]>;
type PhotoValues = Pick<Page, (typeof PHOTO_COLUMNS)[number]>;

export interface ScannedPage extends RenderedPage {
  photo: { bytes: Uint8Array; width: number; height: number };
}

function writeJpeg<T>(storage: AppStorage, content: Uint8Array, writeRow: (path: string) => Promise<T>): Promise<T> {
  return writeFileAndRow(storage, { directory: 'pages', extension: 'jpg', content }, writeRow);
}

function writeRenderedPage<T>(
  storage: AppStorage,
  { image, thumbnail, corners, ...values }: RenderedPage,
  writeRow: (values: ImageValues) => Promise<T>,
): Promise<T> {
  return writeJpeg(storage, image, (imagePath) =>
    writeJpeg(storage, thumbnail, (thumbnailPath) =>
      writeRow({ ...values, corners: JSON.stringify(corners), imagePath, thumbnailPath }),
    ),
  );
}

function writeScannedPage<T>(
  storage: AppStorage,
  { photo, ...page }: ScannedPage,
  writeRow: (values: ImageValues & PhotoValues) => Promise<T>,
): Promise<T> {
  return writeJpeg(storage, photo.bytes, (photoPath) =>
    writeRenderedPage(storage, page, (values) =>
      writeRow({ ...values, photoPath, photoWidth: photo.width, photoHeight: photo.height }),
    ),
  );
}

export function listPages({ database }: AppStorage, documentId: string): Promise<Page[]> {
  return database
    .selectFrom('pages')
    .select(PAGE_COLUMNS)
    .where('documentId', '=', documentId)
    .orderBy('index')
    .execute();
}

/** Appends a page and marks its document as being captured. A document that does not exist is created with `title`. */
export function addPage(
  storage: AppStorage,
  { id, title }: { id?: string; title: string },
  page: ScannedPage,
): Promise<Page> {
  return writeScannedPage(storage, page, (values) =>
    storage.database.transaction().execute(async (transaction) => {
      const { id: documentId, pageCount } = await transaction
        .insertInto('documents')
        .values({ id, title, searchText: foldSearchText(title), status: 'capturing' })
        .onConflict((conflict) => conflict.column('id').doUpdateSet({ status: 'capturing' }))
        .returning(['id', 'pageCount'])
        .executeTakeFirstOrThrow();
      const row = await transaction
        .insertInto('pages')
        .values({ ...values, documentId, index: pageCount })
        .returning(PAGE_COLUMNS)
        .executeTakeFirstOrThrow();
      await refreshDocument(transaction, documentId);
      return row;
    }),
  );
}

async function replacePageFiles(
  storage: AppStorage,
  id: string,
  values: UpdateObject<DatabaseSchema, 'pages'>,
): Promise<Page> {
  const [previous, updated] = await storage.database.transaction().execute(async (transaction) => {
    const paths = await transaction
      .selectFrom('pages')
      .select(PAGE_FILE_COLUMNS)
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    const row = await transaction
      .updateTable('pages')
      .set(values)
      .where('id', '=', id)
      .returning(PAGE_COLUMNS)
      .executeTakeFirstOrThrow();
    await refreshDocument(transaction, row.documentId);
    return [paths, row] as const;
  });
  const replacedColumns = PAGE_FILE_COLUMNS.filter((column) => previous[column] !== updated[column]);
  await deleteStoredFiles(
    storage,
    replacedColumns.map((column) => previous[column]),
  );
  return updated;
}

export function retakePage(storage: AppStorage, id: string, page: ScannedPage): Promise<Page> {
  return writeScannedPage(storage, page, (values) => replacePageFiles(storage, id, { ...values, ...UNREAD_VALUES }));
}

/** A new crop or rotation moves the text, so it queues the page for reading again. */
export function adjustPage(storage: AppStorage, page: Page, renderedPage: RenderedPage): Promise<Page> {
  return writeRenderedPage(storage, renderedPage, (values) => {
    const hasSameGeometry = values.corners === page.corners && values.rotation === page.rotation;
    return replacePageFiles(storage, page.id, hasSameGeometry ? values : { ...values, ...UNREAD_VALUES });
  });
}

async function reindexPages(
  transaction: Database,
  documentId: string,
  reorderIds = (ids: string[]): string[] => ids,
): Promise<void> {
  const pages = await transaction
    .selectFrom('pages')
    .select('id')
    .where('documentId', '=', documentId)
    .orderBy('index')
    .execute();
  for (const [index, id] of reorderIds(pages.map((page) => page.id)).entries())
    await transaction.updateTable('pages').set({ index }).where('id', '=', id).execute();
  await refreshDocument(transaction, documentId);
}

/** Moves a page by `offset` positions, at most to either end of its document. */
export function movePage({ database }: AppStorage, { page, offset }: { page: Page; offset: number }): Promise<void> {
  return database.transaction().execute((transaction) =>
    reindexPages(transaction, page.documentId, (ids) => {
      const index = ids.indexOf(page.id);
      if (index >= 0) ids.splice(Math.max(0, index + offset), 0, ...ids.splice(index, 1));
      return ids;
    }),
  );
}

export async function deletePage(storage: AppStorage, { id, documentId }: Page): Promise<void> {
  const deletedPages = await storage.database.transaction().execute(async (transaction) => {
    const rows = await transaction.deleteFrom('pages').where('id', '=', id).returning(PAGE_FILE_COLUMNS).execute();
    await reindexPages(transaction, documentId);
    return rows;
  });
  await deleteStoredFiles(storage, deletedPages.flatMap(Object.values));
}
