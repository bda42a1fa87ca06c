import { sql } from 'kysely';
import type { AppStorage } from '../database';

export const COUNTED_TABLES = [
  'translations',
  'conversations',
  'documents',
  'priceItems',
  'generatedCodes',
  'scanEvents',
] as const;

export type RecordCounts = Record<(typeof COUNTED_TABLES)[number], number>;

export function countRecords({ database }: Pick<AppStorage, 'database'>): Promise<RecordCounts> {
  return database
    .selectNoFrom(COUNTED_TABLES.map((table) => sql<number>`(SELECT count(*) FROM ${sql.id(table)})`.as(table)))
    .executeTakeFirstOrThrow();
}
