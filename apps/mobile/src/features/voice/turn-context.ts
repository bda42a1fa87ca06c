import type { AppStorage } from '../../database/database';
import type { VoiceTurn } from '../../database/voice-repository';
import { reduceTurn } from '../../domain/voice/turn-state';
import type { BackendServices } from '../../platform/app-dependencies';

export interface TurnContext extends Pick<BackendServices, 'transcriptionService' | 'translationService'> {
  storage: AppStorage;
  /** The turns that this process is recording or processing, by id. */
  activeTurns: Map<string, AbortController>;
  /** Called after each write to `tables`. */
  onChange: (tables: readonly ('voiceTurns' | 'conversations' | 'translations')[]) => void;
}

/** Returns `turn` as failed if its status is pending and nothing is working on it. */
export function failIfInterrupted<Turn extends VoiceTurn>({ activeTurns }: TurnContext, turn: Turn): Turn {
  if (activeTurns.has(turn.id)) return turn;
  return reduceTurn(turn, { type: 'failed', error: turn.audioPath ? 'interrupted' : 'recordingLost' });
}
