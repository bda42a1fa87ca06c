import type { Generated } from 'kysely';
import type { Side } from '../../domain/voice/conversation-sides';
import type { TurnStatus } from '../../domain/voice/turn-state';

export interface VoiceTables {
  /** `langA` and `langB` are the languages of the first turn. Later turns may have others. */
  conversations: { id: Generated<string>; langA: string; langB: string; createdAt: Generated<string> };
  voiceTurns: {
    id: Generated<string>;
    conversationId: string;
    side: Side;
    sourceLang: string;
    targetLang: string;
    audioPath: string | null;
    jobId: string | null;
    transcript: Generated<string>;
    translation: Generated<string>;
    status: TurnStatus;
    error: string | null;
    createdAt: Generated<string>;
  };
}
