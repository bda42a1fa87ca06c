import { ID_COLUMN, TIMESTAMP_TYPE } from './columns';

export const TRANSLATION_STATEMENTS = [
  `CREATE TABLE translations (
    ${ID_COLUMN},
    kind TEXT NOT NULL CHECK (kind IN ('text', 'camera', 'voice')),
    saved INTEGER NOT NULL DEFAULT 0 CHECK (saved IN (0, 1)),
    createdAt ${TIMESTAMP_TYPE},
    sourceLang TEXT NOT NULL,
    detectedLang TEXT,
    targetLang TEXT NOT NULL,
    voiceTurnId TEXT REFERENCES voiceTurns (id) ON DELETE CASCADE,
    imagePath TEXT,
    warnings TEXT NOT NULL DEFAULT '[]' CHECK (json_valid(warnings)),
    sourceText TEXT NOT NULL,
    resultText TEXT NOT NULL,
    searchText TEXT NOT NULL,
    textBlocks TEXT CHECK (textBlocks IS NULL OR json_valid(textBlocks))
  ) STRICT`,
  'CREATE INDEX translationsByDate ON translations (createdAt)',
  'CREATE INDEX translationsByVoiceTurn ON translations (voiceTurnId)',
];
