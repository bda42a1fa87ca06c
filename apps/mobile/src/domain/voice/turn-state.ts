export type TurnStatus = 'recording' | 'uploading' | 'transcribing' | 'translating' | 'done' | 'failed';

export interface TurnState {
  status: TurnStatus;
  /** Null until the recording has been stored. */
  audioPath: string | null;
  /** The server's transcription job, while its result is outstanding. */
  jobId: string | null;
  transcript: string;
  /** Partial while `status` is `translating`. */
  translation: string;
  /** An error code while `status` is `failed`. */
  error: string | null;
}

export type TurnEvent =
  | { type: 'recorded'; audioPath: string }
  | { type: 'uploaded'; jobId: string }
  | { type: 'jobExpired' }
  | { type: 'jobFailed' }
  | { type: 'transcribed'; transcript: string }
  | { type: 'partlyTranslated'; translation: string }
  | { type: 'translated'; translation: string }
  | { type: 'failed'; error: string }
  | { type: 'retried' }
  | { type: 'corrected'; transcript: string };

export const PENDING_STATUSES: readonly TurnStatus[] = ['recording', 'uploading', 'transcribing', 'translating'];

const SOURCE_STATUSES: Record<TurnEvent['type'], readonly TurnStatus[]> = {
  recorded: ['recording'],
  uploaded: ['uploading'],
  jobExpired: ['transcribing'],
  jobFailed: ['transcribing'],
  transcribed: ['transcribing'],
  partlyTranslated: ['translating'],
  translated: ['translating'],
  failed: PENDING_STATUSES,
  retried: ['failed'],
  corrected: ['done', 'failed'],
};

/** Returns the step after the last one that succeeded, or undefined when nothing was stored. */
export function getRetryStatus({ transcript, jobId, audioPath }: TurnState): TurnStatus | undefined {
  if (transcript) return 'translating';
  if (jobId) return 'transcribing';
  return audioPath ? 'uploading' : undefined;
}

function computeChanges(turn: TurnState, event: TurnEvent): Partial<TurnState> | undefined {
  switch (event.type) {
    case 'recorded':
      return { status: 'uploading', audioPath: event.audioPath };
    case 'uploaded':
      return { status: 'transcribing', jobId: event.jobId };
    case 'jobExpired':
      return { status: 'uploading', jobId: null };
    case 'jobFailed':
      return { status: 'failed', jobId: null, error: 'transcriptionFailed' };
    case 'transcribed': {
      const transcript = event.transcript.trim();
      return transcript
        ? { status: 'translating', jobId: null, transcript }
        : { status: 'failed', jobId: null, error: 'noSpeech' };
    }
    case 'partlyTranslated':
      return { translation: event.translation };
    case 'translated':
      return { status: 'done', translation: event.translation };
    case 'failed':
      return { status: 'failed', translation: '', error: event.error };
    case 'retried': {
      const status = getRetryStatus(turn);
      return status && { status, error: null };
    }
    case 'corrected': {
      const transcript = event.transcript.trim();
      return transcript ? { status: 'translating', jobId: null, transcript, translation: '', error: null } : undefined;
    }
  }
}

/** Returns `turn` itself when `event` does not apply to its state. */
export function reduceTurn<Turn extends TurnState>(turn: Turn, event: TurnEvent): Turn {
  const changes = SOURCE_STATUSES[event.type].includes(turn.status) && computeChanges(turn, event);
  return changes ? { ...turn, ...changes } : turn;
}
