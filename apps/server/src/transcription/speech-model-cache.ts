import { ApiError } from '../api-error.ts';
import { KNOWN_ANSWER } from './known-answer.ts';
import type { SpeechModel } from './speech-manifest.ts';
import type { SpeechModelSession } from './speech-model-session.ts';

const IDLE_TIMEOUT_MS = 10 * 60_000;

type SessionOpener = (model: SpeechModel) => Promise<SpeechModelSession>;

/** Loads a model on first use, checks it once, and unloads it when idle. Calls must not overlap. */
export class SpeechModelCache {
  readonly #openSession: SessionOpener;
  readonly #entries = new Map<string, { session: SpeechModelSession; idleTimer: NodeJS.Timeout }>();
  /** The result of each model's known-answer check. */
  readonly #checkResults = new Map<string, boolean>();

  constructor(openSession: SessionOpener) {
    this.#openSession = openSession;
  }

  /** @throws ApiError `engine_unavailable` when `model` fails to load or fails its known-answer check. */
  async runWithSession<T>(model: SpeechModel, operation: (session: SpeechModelSession) => Promise<T>): Promise<T> {
    const entry = this.#entries.get(model.name);
    clearTimeout(entry?.idleTimer);
    const session = entry?.session ?? (await this.#loadSession(model));
    try {
      return await operation(session);
    } finally {
      this.#scheduleUnload(model.name, session);
    }
  }

  #scheduleUnload(modelName: string, session: SpeechModelSession): void {
    const idleTimer = setTimeout(() => {
      this.#entries.delete(modelName);
      session.dispose();
    }, IDLE_TIMEOUT_MS).unref();
    this.#entries.set(modelName, { session, idleTimer });
  }

  async #loadSession(model: SpeechModel): Promise<SpeechModelSession> {
    let session: SpeechModelSession | undefined;
    try {
      if (this.#checkResults.get(model.name) !== false) {
        session = await this.#openSession(model);
        if (await this.#checkKnownAnswer(model, session)) return session;
      }
      throw new Error(`its transcript of the known-answer clip lacks "${KNOWN_ANSWER.keyword}"`);
    } catch (cause) {
      session?.dispose();
      throw new ApiError('engine_unavailable', `${model.name} failed to load: ${(cause as Error).message}`, { cause });
    }
  }

  /** A model without the clip's language only has to run. */
  async #checkKnownAnswer({ name, languages }: SpeechModel, session: SpeechModelSession): Promise<boolean> {
    if (this.#checkResults.get(name)) return true;
    const { samples, language, keyword } = KNOWN_ANSWER;
    const hasLanguage = languages.includes(language);
    const { text } = await session.transcribeChunk({ samples, language: hasLanguage ? language : languages[0]! });
    const hasPassed = !hasLanguage || text.toLowerCase().includes(keyword);
    this.#checkResults.set(name, hasPassed);
    return hasPassed;
  }
}
