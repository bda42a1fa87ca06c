import type { AppStorage } from './database';

export type SettingValues = Record<string, unknown>;

export async function readSettings({ database }: AppStorage): Promise<SettingValues> {
  const rows = await database.selectFrom('settings').selectAll().execute();
  return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
}

export async function writeSetting({ database }: AppStorage, key: string, value: unknown): Promise<void> {
  await database
    .replaceInto('settings')
    .values({ key, value: JSON.stringify(value) })
    .execute();
}
