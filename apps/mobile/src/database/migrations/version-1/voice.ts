import { ID_COLUMN, TIMESTAMP_TYPE } from './columns';

export const VOICE_STATEMENTS = [
  `CREATE TABLE conversations (
    ${ID_COLUMN},
    langA TEXT NOT NULL,
    langB TEXT NOT NULL,
    createdAt ${TIMESTAMP_TYPE}
  ) STRICT`,
  'CREATE INDEX conversationsByDate ON conversations (createdAt)',
  `CREATE TABLE voiceTurns (
    ${ID_COLUMN},
    conversationId TEXT NOT NULL REFERENCES conversations (id) ON DELETE CASCADE,
    side TEXT NOT NULL CHECK (side IN ('A', 'B')),
    sourceLang TEXT NOT NULL,
    targetLang TEXT NOT NULL,
    audioPath TEXT,
    jobId TEXT,
    transcript TEXT NOT NULL DEFAULT '',
    translation TEXT NOT NULL DEFAULT '',
    status TEXT NOT NULL CHECK (status IN ('recording', 'uploading', 'transcribing', 'translating', 'done', 'failed')),
    error TEXT,
    createdAt ${TIMESTAMP_TYPE}
  ) STRICT`,
  'CREATE INDEX voiceTurnsByConversation ON voiceTurns (conversationId, createdAt)',
];
