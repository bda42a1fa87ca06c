import type { Insertable, Selectable } from 'kysely';
import { foldSearchText } from '../domain/search-text';
import type { AppStorage, DatabaseSchema } from './database';

export type Translation = Selectable<DatabaseSchema['translations']>;
export type NewTranslation = Omit<Insertable<DatabaseSchema['translations']>, 'searchText'>;

/** `database` may be a transaction. */
export function insertTranslation(
  { database }: Pick<AppStorage, 'database'>,
  translation: NewTranslation,
): Promise<Translation> {
  return database
    .insertInto('translations')
    .values({ ...translation, searchText: foldSearchText(`${translation.sourceText} ${translation.resultText}`) })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Records a typed translation. It replaces an identical earlier one and inherits its `saved` flag. */
export function recordTypedTranslation(
  { database }: AppStorage,
  translation: Omit<NewTranslation, 'kind'>,
): Promise<Translation> {
  const { sourceText, resultText, targetLang } = translation;
  return database.transaction().execute(async (transaction) => {
    const replaced = await transaction
      .deleteFrom('translations')
      .where((builder) => builder.and({ kind: 'text', sourceText, resultText, targetLang }))
      .returning('saved')
      .executeTakeFirst();
    return insertTranslation({ database: transaction }, { ...translation, kind: 'text', saved: replaced?.saved });
  });
}

export async function findTranslation({ database }: AppStorage, id: string): Promise<Translation | null> {
  return (await database.selectFrom('translations').selectAll().where('id', '=', id).executeTakeFirst()) ?? null;
}

export function listRecentTranslations({ database }: AppStorage, limit: number): Promise<Translation[]> {
  return database.selectFrom('translations').selectAll().orderBy('createdAt', 'desc').limit(limit).execute();
}

export async function setTranslationSaved(
  { database }: AppStorage,
  { id, isSaved }: { id: string; isSaved: boolean },
): Promise<void> {
  await database
    .updateTable('translations')
    .set({ saved: Number(isSaved) })
    .where('id', '=', id)
    .execute();
}
