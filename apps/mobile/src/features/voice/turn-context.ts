import type { AppStorage } from '../../database/database';
import type { VoiceTurn } from '../../database/voice-repository';
import { reduceTurn } from '../../domain/voice/turn-state';
import type { BackendServices } from '../../platform/app-dependencies';

export interface ActiveTurn {
  /** The current state, which is ahead of the stored row while a write is pending. */
  turn: VoiceTurn;
  abortController?: AbortController;
}

export interface TurnContext extends Pick<BackendServices, 'transcriptionService' | 'translationService'> {
  storage: AppStorage;
  /** The turns that this process is recording or processing, by id. */
  activeTurns: Map<string, ActiveTurn>;
  /** Called at each transition, before it is stored. */
  onTransition: (turn: VoiceTurn) => void;
  /** Called after a turn is inserted, finished or deleted. */
  onRowsChanged: () => void;
}

/** Returns the current state of `storedTurn`. A pending turn that is not active was interrupted, and so has failed. */
export function resolveTurnState<Turn extends VoiceTurn>({ activeTurns }: TurnContext, storedTurn: Turn): Turn {
  const activeTurn = activeTurns.get(storedTurn.id);
  if (activeTurn) return { ...storedTurn, ...activeTurn.turn };
  return reduceTurn(storedTurn, { type: 'failed', error: storedTurn.audioPath ? 'interrupted' : 'recordingLost' });
}
