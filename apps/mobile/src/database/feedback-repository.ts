import type { Selectable } from 'kysely';
import type { AppStorage, DatabaseSchema } from './database';

export type Feedback = Selectable<DatabaseSchema['feedback']>;
export type NewFeedback = Pick<Feedback, 'stars' | 'text'>;

export async function insertFeedback({ database }: AppStorage, feedback: NewFeedback): Promise<void> {
  await database.insertInto('feedback').values(feedback).execute();
}

export function listFeedback({ database }: AppStorage): Promise<Feedback[]> {
  return database.selectFrom('feedback').selectAll().orderBy('createdAt', 'desc').execute();
}

export async function deleteFeedback({ database }: AppStorage, id: string): Promise<void> {
  await database.deleteFrom('feedback').where('id', '=', id).execute();
}
