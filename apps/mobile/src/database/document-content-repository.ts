import type { Insertable } from 'kysely';
import type { PageContent } from '../domain/pages/page-content';
import type { AppStorage, DatabaseSchema } from './database';

export type ParagraphTranslation = Required<Omit<Insertable<DatabaseSchema['paragraphTranslations']>, 'id'>>;

export async function listPageContents({ database }: AppStorage, documentId: string): Promise<PageContent[]> {
  const pages = await database
    .selectFrom('pages')
    .select(['id', 'imagePath', 'width', 'height', 'text', 'detectedLang', 'textBlocks'])
    .where('documentId', '=', documentId)
    .orderBy('index')
    .execute();
  return pages.map((page) => ({ ...page, textBlocks: JSON.parse(page.textBlocks) }));
}

export function listParagraphTranslations(
  { database }: AppStorage,
  documentId: string,
  targetLang: string,
): Promise<ParagraphTranslation[]> {
  return database
    .selectFrom('paragraphTranslations')
    .innerJoin('pages', 'pages.id', 'pageId')
    .select(['pageId', 'targetLang', 'sourceText', 'resultText', 'warnings'])
    .where((builder) => builder.and({ documentId, targetLang }))
    .execute();
}

export async function insertParagraphTranslation(
  { database }: AppStorage,
  translation: ParagraphTranslation,
): Promise<void> {
  await database.insertInto('paragraphTranslations').values(translation).execute();
}
