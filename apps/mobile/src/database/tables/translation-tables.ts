import type { Generated } from 'kysely';

export type TranslationKind = 'text' | 'camera' | 'voice';

export interface TranslationTables {
  translations: {
    id: Generated<string>;
    kind: TranslationKind;
    saved: Generated<number>;
    createdAt: Generated<string>;
    sourceLang: string;
    detectedLang: string | null;
    targetLang: string;
    voiceTurnId: string | null;
    imagePath: string | null;
    /** A JSON array of `ResultWarning`. */
    warnings: Generated<string>;
    sourceText: string;
    resultText: string;
    searchText: string;
    /** JSON: the image size and the positioned text of a camera translation. */
    textBlocks: string | null;
  };
}
