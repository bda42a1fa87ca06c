import { ChunkedTranslation } from '../../api/chunked-translation';
import { retryWhileModelLoads } from '../../api/retry-while-model-loads';
import { isServiceError, ServiceError } from '../../api/service-error';
import {
  completeVoiceTurn,
  deleteVoiceTurn,
  updateVoiceTurn,
  VOICE_TABLES,
  type VoiceTurn,
} from '../../database/voice-repository';
import { reduceTurn, type TurnEvent } from '../../domain/voice/turn-state';
import type { TurnContext } from './turn-context';

/** Performs the request that each status calls for, and stores every transition. */
class TurnProcessor {
  readonly #context: TurnContext;
  readonly #signal: AbortSignal;
  #turn: VoiceTurn;
  #pendingWrite: Promise<void> = Promise.resolve();

  constructor(context: TurnContext, turn: VoiceTurn, signal: AbortSignal) {
    this.#context = context;
    this.#turn = turn;
    this.#signal = signal;
  }

  async runRemainingSteps(initialEvent?: TurnEvent): Promise<VoiceTurn> {
    if (initialEvent) this.#applyEvent(initialEvent);
    try {
      if (this.#turn.status === 'transcribing') await this.#resumeJob();
      if (this.#turn.status === 'uploading') await this.#transcribeAudio();
      if (this.#turn.status === 'translating') await this.#translateTranscript();
    } catch (error) {
      this.#applyEvent({ type: 'failed', error: error instanceof ServiceError ? error.kind : 'deviceFailure' });
    }
    await this.#pendingWrite;
    return this.#turn;
  }

  /** The write overlaps the next request. It may fail, because each later write stores the whole state. */
  #applyEvent(event: TurnEvent): void {
    const turn = reduceTurn(this.#turn, event);
    if (turn === this.#turn) return;
    this.#turn = turn;
    this.#pendingWrite = this.#pendingWrite
      .then(() => updateVoiceTurn(this.#context.storage, turn))
      .then(() => this.#context.onChange(['voiceTurns']))
      .catch(() => undefined);
  }

  async #resumeJob(): Promise<void> {
    try {
      await this.#transcribeAudio();
    } catch (error) {
      if (!isServiceError(error, 'notFound')) throw error;
      this.#applyEvent({ type: 'jobExpired' });
    }
  }

  async #transcribeAudio(): Promise<void> {
    const { storage, transcriptionService } = this.#context;
    const { audioPath, sourceLang, jobId } = this.#turn;
    const onUploaded = (id: string): void => this.#applyEvent({ type: 'uploaded', jobId: id });
    const options = { signal: this.#signal, jobId: jobId ?? undefined, onUploaded };
    const job = await retryWhileModelLoads(async () =>
      transcriptionService.transcribe(await storage.fileStore.openFile(audioPath!), sourceLang, options),
    );
    // A service may ignore `options`.
    onUploaded(job.id);
    this.#applyEvent(
      job.status === 'error' ? { type: 'jobFailed' } : { type: 'transcribed', transcript: job.text ?? '' },
    );
  }

  async #translateTranscript(): Promise<void> {
    const { storage, translationService } = this.#context;
    const { transcript: text, sourceLang: source, targetLang: target } = this.#turn;
    const chunkedTranslation = new ChunkedTranslation(translationService, { text, source, target });
    const result = await chunkedTranslation.translateRemainingText(
      this.#signal,
      ({ translation, completedFraction }) => {
        if (completedFraction < 1) this.#applyEvent({ type: 'partlyTranslated', translation });
      },
    );
    const completedTurn = reduceTurn(this.#turn, { type: 'translated', translation: result.translation });
    await this.#pendingWrite;
    await completeVoiceTurn(storage, completedTurn, result.warnings);
    this.#turn = completedTurn;
  }
}

/**
 * Applies `initialEvent`, then advances `turn` until it is `done` or `failed`. A turn without speech is deleted.
 * Returns undefined when the turn is already being processed.
 */
export async function processTurn(
  context: TurnContext,
  turn: VoiceTurn,
  initialEvent?: TurnEvent,
): Promise<VoiceTurn | undefined> {
  const { storage, activeTurns, onChange } = context;
  if (activeTurns.has(turn.id)) return undefined;
  const abortController = new AbortController();
  activeTurns.set(turn.id, abortController);
  onChange(['voiceTurns']);
  try {
    const finalTurn = await new TurnProcessor(context, turn, abortController.signal).runRemainingSteps(initialEvent);
    if (finalTurn.error === 'noSpeech') await deleteVoiceTurn(storage, finalTurn);
    return finalTurn;
  } finally {
    activeTurns.delete(turn.id);
    onChange(VOICE_TABLES);
  }
}
