import type { Generated } from 'kysely';

export interface VoiceTables {
  conversations: { id: Generated<string>; langA: string; langB: string; createdAt: Generated<string> };
  voiceTurns: {
    id: Generated<string>;
    conversationId: string;
    side: 'A' | 'B';
    /** Null until the recording has been stored. */
    audioPath: string | null;
    transcript: Generated<string>;
    translation: Generated<string>;
    status: 'recording' | 'uploading' | 'transcribing' | 'translating' | 'done' | 'failed';
    error: string | null;
    createdAt: Generated<string>;
  };
}
