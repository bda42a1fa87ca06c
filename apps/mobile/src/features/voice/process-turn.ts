import { ChunkedTranslation } from '../../api/chunked-translation';
import { retryWhileModelLoads } from '../../api/retry-while-model-loads';
import { isServiceError, ServiceError } from '../../api/service-error';
import { completeVoiceTurn, deleteVoiceTurn, updateVoiceTurn, type VoiceTurn } from '../../database/voice-repository';
import { reduceTurn, type TurnEvent } from '../../domain/voice/turn-state';
import type { ActiveTurn, TurnContext } from './turn-context';

export interface SubmitOptions {
  /** Applied before the first step. */
  event?: TurnEvent;
  /** The content of `audioPath`, when it is already open. */
  audioFile?: Blob;
}

/** Performs the request that each status calls for, and stores every transition. */
class TurnProcessor {
  readonly #context: TurnContext;
  readonly #activeTurn: ActiveTurn;
  readonly #signal: AbortSignal;
  #turn: VoiceTurn;
  #pendingWrite: Promise<unknown> = Promise.resolve();

  constructor(context: TurnContext, activeTurn: Required<ActiveTurn>) {
    this.#context = context;
    this.#activeTurn = activeTurn;
    this.#signal = activeTurn.abortController.signal;
    this.#turn = activeTurn.turn;
  }

  async runRemainingSteps({ event, audioFile }: SubmitOptions): Promise<VoiceTurn> {
    this.#publishTurn(this.#turn);
    if (event) this.#applyEvent(event);
    try {
      if (this.#turn.status === 'transcribing') await this.#resumeJob();
      if (this.#turn.status === 'uploading') await this.#transcribeAudio(audioFile);
      if (this.#turn.status === 'translating') await this.#translateTranscript();
    } catch (error) {
      this.#applyEvent({ type: 'failed', error: error instanceof ServiceError ? error.kind : 'deviceFailure' });
    }
    await this.#pendingWrite;
    return this.#turn;
  }

  #publishTurn(turn: VoiceTurn): void {
    this.#activeTurn.turn = turn;
    this.#context.onTransition(turn);
  }

  /** The write overlaps the next request. It may fail, because each later write stores the whole state. */
  #applyEvent(event: TurnEvent): void {
    const turn = reduceTurn(this.#turn, event);
    if (turn === this.#turn) return;
    this.#turn = turn;
    this.#publishTurn(turn);
    this.#pendingWrite = this.#pendingWrite
      .then(() => updateVoiceTurn(this.#context.storage, turn))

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

  async #transcribeAudio(audioFile?: Blob): Promise<void> {
    const { storage, transcriptionService } = this.#context;
    const { audioPath, sourceLang, jobId } = this.#turn;
    const onUploaded = (id: string): void => this.#applyEvent({ type: 'uploaded', jobId: id });
    const options = { signal: this.#signal, jobId: jobId ?? undefined, onUploaded };
    const job = await retryWhileModelLoads(async () =>
      transcriptionService.transcribe(audioFile ?? (await storage.fileStore.openFile(audioPath!)), sourceLang, options),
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
    this.#publishTurn(completedTurn);
    await this.#pendingWrite;
    await completeVoiceTurn(storage, completedTurn, result.warnings);
    this.#turn = completedTurn;
  }
}

/**
 * Advances `turn` until it is `done` or `failed`. A turn without speech is deleted.
 * Returns undefined when the turn is already being processed.
 */
export async function processTurn(
  context: TurnContext,
  turn: VoiceTurn,
  options: SubmitOptions = {},
): Promise<VoiceTurn | undefined> {
  const { storage, activeTurns, onRowsChanged } = context;
  if (activeTurns.has(turn.id)) return undefined;
  const activeTurn = { turn, abortController: new AbortController() };
  activeTurns.set(turn.id, activeTurn);
  try {
    const finalTurn = await new TurnProcessor(context, activeTurn).runRemainingSteps(options);
    if (finalTurn.error === 'noSpeech') await deleteVoiceTurn(storage, finalTurn);
    return finalTurn;
  } finally {
    activeTurns.delete(turn.id);
    onRowsChanged();
  }
}
