import { BARCODE_STATEMENTS } from './version-1/barcodes';
import { DOCUMENT_STATEMENTS } from './version-1/documents';
import { PRICE_STATEMENTS } from './version-1/prices';
import { SETTINGS_STATEMENTS } from './version-1/settings';
import { TRANSLATION_STATEMENTS } from './version-1/translations';
import { VOICE_STATEMENTS } from './version-1/voice';

/** The entry at index N upgrades `user_version` N to N + 1. A released entry never changes. */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    ...SETTINGS_STATEMENTS,
    ...VOICE_STATEMENTS,
    ...TRANSLATION_STATEMENTS,
    ...PRICE_STATEMENTS,
    ...BARCODE_STATEMENTS,
    ...DOCUMENT_STATEMENTS,
  ],
];
