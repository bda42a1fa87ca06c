import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { foldSearchText } from '../domain/search-text';

export interface RowRange {
  offset: number;
  limit: number;
}

/** True when the folded `column` contains every word of `query`. `instr` has no wildcards, so `%` and `_` are literal. */
export function matchSearchText(column: string, query: string): RawBuilder<SqlBool> {
  const words = foldSearchText(query).match(/\S+/g) ?? [];
  const conditions = words.map((word) => sql`instr(${sql.ref(column)}, ${word}) > 0`);
  return conditions.length === 0 ? sql`1` : sql`(${sql.join(conditions, sql` AND `)})`;
}
