import { ID_COLUMN, TIMESTAMP_TYPE } from './columns';

export const DOCUMENT_STATEMENTS = [
  `CREATE TABLE documents (
    ${ID_COLUMN},
    title TEXT NOT NULL,
    searchText TEXT NOT NULL DEFAULT '',
    pageCount INTEGER NOT NULL DEFAULT 0 CHECK (pageCount BETWEEN 0 AND 20),
    status TEXT NOT NULL CHECK (status IN ('capturing', 'reading', 'ready', 'partial')),
    createdAt ${TIMESTAMP_TYPE},
    updatedAt ${TIMESTAMP_TYPE}
  ) STRICT`,
  'CREATE INDEX documentsByDate ON documents (createdAt)',
  // The long columns come last, so that lists and searches do not read their overflow pages.
  `CREATE TABLE pages (
    ${ID_COLUMN},
    documentId TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
    "index" INTEGER NOT NULL CHECK ("index" BETWEEN 0 AND 19),
    ocrStatus TEXT NOT NULL DEFAULT 'pending' CHECK (ocrStatus IN ('pending', 'done', 'failed')),
    ocrError TEXT,
    imagePath TEXT NOT NULL,
    thumbnailPath TEXT NOT NULL,
    width INTEGER NOT NULL CHECK (width > 0),
    height INTEGER NOT NULL CHECK (height > 0),
    photoPath TEXT NOT NULL,
    photoWidth INTEGER NOT NULL CHECK (photoWidth > 0),
    photoHeight INTEGER NOT NULL CHECK (photoHeight > 0),
    corners TEXT NOT NULL CHECK (json_valid(corners)),
    rotation INTEGER NOT NULL CHECK (rotation IN (0, 90, 180, 270)),
    colorFilter TEXT NOT NULL CHECK (colorFilter IN ('original', 'enhanced', 'blackAndWhite')),
    detectedLang TEXT,
    isTextEdited INTEGER NOT NULL DEFAULT 0 CHECK (isTextEdited IN (0, 1)),
    searchText TEXT NOT NULL DEFAULT '',
    text TEXT NOT NULL DEFAULT '',
    textBlocks TEXT NOT NULL DEFAULT '[]' CHECK (json_valid(textBlocks))
  ) STRICT`,
  'CREATE INDEX pagesByDocument ON pages (documentId, "index")',
  'CREATE INDEX pagesByStatus ON pages (ocrStatus)',
  `CREATE TABLE paragraphTranslations (
    ${ID_COLUMN},
    pageId TEXT NOT NULL REFERENCES pages (id) ON DELETE CASCADE,
    targetLang TEXT NOT NULL,
    warnings TEXT NOT NULL DEFAULT '[]' CHECK (json_valid(warnings)),
    sourceText TEXT NOT NULL,
    resultText TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX paragraphTranslationsByPage ON paragraphTranslations (pageId, targetLang)',
];
