import type { Generated } from 'kysely';

export interface SettingsTables {
  /** `value` is JSON. */
  settings: { key: string; value: string };
  feedback: { id: Generated<string>; stars: number; text: string; createdAt: Generated<string> };
}
