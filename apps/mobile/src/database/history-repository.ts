import { sql, type RawBuilder } from 'kysely';
import type { AppStorage, Database } from './database';
import { matchSearchText, type RowRange } from './query-support';
import { deleteStoredFiles } from './stored-files';
import type { TranslationKind } from './tables/translation-tables';

export const HISTORY_FILTERS = ['all', 'saved', 'text', 'camera', 'conversation', 'scan'] as const;
export type HistoryFilter = (typeof HISTORY_FILTERS)[number];

export interface HistoryEntry {
  id: string;
  kind: TranslationKind | 'conversation' | 'scan';
  createdAt: string;
  saved: number;
  /** The start of the source text, or the scanned code. */
  sourceText: string;
  /** The start of the translation, or the name of the scanned item. */
  resultText: string | null;
  sourceLang: string | null;
  targetLang: string | null;
}

// Every SELECT below yields the columns of HistoryEntry in order.

function selectTranslations(filter: HistoryFilter, query: string): RawBuilder<unknown> {
  // A voice translation is listed through its conversation, except under the Saved filter.
  const condition =
    filter === 'saved' ? sql`saved = 1` : filter === 'all' ? sql`kind != 'voice'` : sql`kind = ${filter}`;
  return sql`
    SELECT id, kind, createdAt, saved, substr(sourceText, 1, 200) AS sourceText, substr(resultText, 1, 200) AS resultText,
      coalesce(detectedLang, sourceLang) AS sourceLang, targetLang
    FROM translations WHERE ${condition} AND ${matchSearchText('searchText', query)}`;
}

function selectConversations(query: string): RawBuilder<unknown> {
  return sql`
    SELECT conversations.id, 'conversation', conversations.createdAt, 0, transcript, nullif(translation, ''),
      voiceTurns.sourceLang, voiceTurns.targetLang
    FROM conversations JOIN voiceTurns ON voiceTurns.id = (
      SELECT turn.id FROM voiceTurns AS turn LEFT JOIN translations ON translations.voiceTurnId = turn.id
      WHERE turn.conversationId = conversations.id AND ${matchSearchText('translations.searchText', query)}
      ORDER BY turn.translation = '', turn.createdAt LIMIT 1)`;
}

function selectScans(query: string): RawBuilder<unknown> {
  return sql`
    SELECT scanEvents.id, 'scan', scanEvents.createdAt, 0, substr(scanEvents.code, 1, 200), priceItems.name, NULL, NULL
    FROM scanEvents LEFT JOIN priceItems ON priceItems.id = scanEvents.priceItemId
    WHERE ${matchSearchText('scanEvents.searchText', query)} OR ${matchSearchText('priceItems.searchText', query)}`;
}

export async function listHistoryEntries(
  { database }: AppStorage,
  { filter, query }: { filter: HistoryFilter; query: string },
  { offset, limit }: RowRange,
): Promise<HistoryEntry[]> {
  const selects = [selectTranslations(filter, query)];
  if (filter === 'all' || filter === 'conversation') selects.push(selectConversations(query));
  if (filter === 'all' || filter === 'scan') selects.push(selectScans(query));
  const statement = sql<HistoryEntry>`${sql.join(selects, sql` UNION ALL `)} ORDER BY createdAt DESC LIMIT ${limit} OFFSET ${offset}`;
  return (await statement.execute(database)).rows;
}

/** Deletes the entry with `id`, or every entry when `id` is undefined. Returns the paths of their files. */
async function deleteHistoryRows(transaction: Database, id?: string): Promise<(string | null)[]> {
  const matchId = (column: string): RawBuilder<boolean> =>
    id === undefined ? sql`1` : sql`${sql.ref(column)} = ${id}`;
  const images = await transaction
    .deleteFrom('translations')
    .where(matchId('id'))
    .returning('imagePath as path')
    .execute();
  const clips = await transaction
    .deleteFrom('voiceTurns')
    .where(matchId('conversationId'))
    .returning('audioPath as path')
    .execute();
  await transaction.deleteFrom('conversations').where(matchId('id')).execute();
  await transaction.deleteFrom('scanEvents').where(matchId('id')).execute();
  return [...images, ...clips].map(({ path }) => path);
}

export async function deleteHistory(storage: AppStorage, selection: Pick<HistoryEntry, 'id'> | 'all'): Promise<void> {
  const id = selection === 'all' ? undefined : selection.id;
  await deleteStoredFiles(
    storage,
    await storage.database.transaction().execute((transaction) => deleteHistoryRows(transaction, id)),
  );
}
