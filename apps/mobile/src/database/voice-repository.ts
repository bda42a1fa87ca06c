import { sql, type Selectable } from 'kysely';
import { getSideLanguages, type TurnDirection } from '../domain/voice/conversation-sides';
import { PENDING_STATUSES } from '../domain/voice/turn-state';
import type { AppStorage, DatabaseSchema } from './database';
import type { RowRange } from './query-support';
import { deleteStoredFiles } from './stored-files';
import { insertTranslation } from './translation-repository';

export const VOICE_TABLES = ['voiceTurns', 'conversations', 'translations'] as const;

export type VoiceTurn = Selectable<DatabaseSchema['voiceTurns']>;
export type NewVoiceTurn = TurnDirection & { conversationId?: string };
/** `translationId` and `warnings` come from the turn's translation record. */
export type ListedVoiceTurn = VoiceTurn & { translationId: string | null; warnings: string | null };

/** Inserts a turn in the `recording` status, in a new conversation unless `conversationId` exists. */
export function insertVoiceTurn(
  { database }: AppStorage,
  { conversationId = '', ...direction }: NewVoiceTurn,
): Promise<VoiceTurn> {
  const { A: langA, B: langB } = getSideLanguages(direction);
  return database.transaction().execute(async (transaction) => {
    const conversation =
      (await transaction
        .selectFrom('conversations')
        .select('id')
        .where('id', '=', conversationId)
        .executeTakeFirst()) ??
      (await transaction
        .insertInto('conversations')
        .values({ langA, langB })
        .returning('id')
        .executeTakeFirstOrThrow());
    return transaction
      .insertInto('voiceTurns')
      .values({ ...direction, conversationId: conversation.id, status: 'recording' })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

/** Returns false when the turn has been deleted. */
export async function updateVoiceTurn(
  { database }: Pick<AppStorage, 'database'>,
  { id, status, audioPath, jobId, transcript, translation, error }: VoiceTurn,
): Promise<boolean> {
  const rows = await database
    .updateTable('voiceTurns')
    .set({ status, audioPath, jobId, transcript, translation, error })
    .where('id', '=', id)
    .returning('id')
    .execute();
  return rows.length > 0;
}

/** Stores a finished turn with its translation record, which replaces an earlier one and inherits its `saved` flag. */
export function completeVoiceTurn(
  { database }: AppStorage,
  turn: VoiceTurn,
  warnings: readonly string[],
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    if (!(await updateVoiceTurn({ database: transaction }, turn))) return;
    const replaced = await transaction
      .deleteFrom('translations')
      .where('voiceTurnId', '=', turn.id)
      .returning(['id', 'saved'])
      .executeTakeFirst();
    await insertTranslation(
      { database: transaction },
      {
        ...replaced,
        kind: 'voice',
        voiceTurnId: turn.id,
        sourceLang: turn.sourceLang,
        targetLang: turn.targetLang,
        sourceText: turn.transcript,
        resultText: turn.translation,
        warnings: JSON.stringify(warnings),
      },
    );
  });
}

/** Also deletes the turn's audio, its translation record, and its conversation if no other turn remains. */
export async function deleteVoiceTurn(storage: AppStorage, { id, conversationId }: VoiceTurn): Promise<void> {
  const audioPaths = await storage.database.transaction().execute(async (transaction) => {
    const rows = await transaction.deleteFrom('voiceTurns').where('id', '=', id).returning('audioPath').execute();
    const remainingTurns = transaction
      .selectFrom('voiceTurns')
      .select('id')
      .where('conversationId', '=', conversationId);
    await transaction
      .deleteFrom('conversations')
      .where('id', '=', conversationId)
      .where(({ not, exists }) => not(exists(remainingTurns)))
      .execute();
    return rows.map(({ audioPath }) => audioPath);
  });
  await deleteStoredFiles(storage, audioPaths);
}

/** Returns the newest turn first. A negative `limit` means no limit. */
export function listVoiceTurns(
  { database }: AppStorage,
  conversationId: string,
  { offset, limit }: RowRange = { offset: 0, limit: -1 },
): Promise<ListedVoiceTurn[]> {
  return database
    .selectFrom('voiceTurns')
    .leftJoin('translations', 'translations.voiceTurnId', 'voiceTurns.id')
    .selectAll('voiceTurns')
    .select(['translations.id as translationId', 'translations.warnings'])
    .where('conversationId', '=', conversationId)
    .orderBy('voiceTurns.createdAt', 'desc')
    .orderBy(sql`voiceTurns.rowid`, 'desc')
    .limit(limit)
    .offset(offset)
    .execute();
}

export function listPendingVoiceTurns({ database }: AppStorage): Promise<VoiceTurn[]> {
  return database.selectFrom('voiceTurns').selectAll().where('status', 'in', PENDING_STATUSES).execute();
}

export async function findLatestConversationId({ database }: AppStorage): Promise<string | null> {
  const query = database.selectFrom('conversations').select('id').orderBy('createdAt', 'desc').limit(1);
  return (await query.executeTakeFirst())?.id ?? null;
}
