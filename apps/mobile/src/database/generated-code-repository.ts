import type { Selectable } from 'kysely';
import type { Barcode } from '../domain/barcodes/barcode-format';
import type { AppStorage, DatabaseSchema } from './database';
import type { RowRange } from './query-support';
import { deleteStoredFiles, writeFileAndRow } from './stored-files';

export type GeneratedCode = Selectable<DatabaseSchema['generatedCodes']>;

export function insertGeneratedCode(
  storage: AppStorage,
  code: Barcode & { label: string },
  png: Uint8Array,
): Promise<GeneratedCode> {
  return writeFileAndRow(storage, { directory: 'codes', extension: 'png', content: png }, (pngPath) =>
    storage.database
      .insertInto('generatedCodes')
      .values({ ...code, pngPath })
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
}

export function listGeneratedCodes({ database }: AppStorage, { offset, limit }: RowRange): Promise<GeneratedCode[]> {
  return database
    .selectFrom('generatedCodes')
    .selectAll()
    .orderBy('createdAt', 'desc')
    .limit(limit)
    .offset(offset)
    .execute();
}

export async function findGeneratedCode({ database }: AppStorage, id: string): Promise<GeneratedCode | null> {
  return (await database.selectFrom('generatedCodes').selectAll().where('id', '=', id).executeTakeFirst()) ?? null;
}

export async function renameGeneratedCode(
  { database }: AppStorage,
  { id, label }: Pick<GeneratedCode, 'id' | 'label'>,
): Promise<void> {
  await database.updateTable('generatedCodes').set({ label }).where('id', '=', id).execute();
}

export async function deleteGeneratedCode(storage: AppStorage, id: string): Promise<void> {
  const rows = await storage.database.deleteFrom('generatedCodes').where('id', '=', id).returning('pngPath').execute();
  await deleteStoredFiles(
    storage,
    rows.map(({ pngPath }) => pngPath),
  );
}
