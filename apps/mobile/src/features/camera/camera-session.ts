import { AUTO_DETECT } from '@translator-scanner/contracts';
import { createStore } from 'zustand/vanilla';
import { retryWhileModelLoads } from '../../api/retry-while-model-loads';
import type { TranslationService } from '../../api/translation-service';
import {
  changeTarget,
  createFrameReading,
  reuseTranslations,
  type FrameLanguages,
  type FrameReading,
} from '../../domain/frame-reading';
import type { PreparedImage } from '../capture/prepare-image';
import { translateBlocks } from './translate-blocks';

export type CaptureTrigger = 'shutter' | 'auto' | 'gallery';

export interface CameraSessionState {
  phase: 'idle' | 'capturing' | 'reading' | 'translating';
  /** `auto` shows `image` over the running preview until the device moves; `frozen` shows it until `resetSession`. */
  view: 'preview' | 'auto' | 'frozen';
  image?: PreparedImage;
  reading?: FrameReading;
  notice?: 'noText' | 'captureFailed' | 'photoFailed';
  error?: unknown;
}

const INITIAL_STATE: CameraSessionState = { phase: 'idle', view: 'preview' };

/** Takes a frame from capture to translation. Each operation aborts the previous one, whose replies are dropped. */
export class CameraSession {
  readonly store = createStore(() => INITIAL_STATE);
  readonly #service: TranslationService;
  #abortController = new AbortController();
  #hasMovedSinceCapture = false;

  constructor(service: TranslationService) {
    this.#service = service;
  }

  /** `getImage` returns undefined on cancellation. An automatic capture keeps the last result until it has its own. */
  async captureFrame(
    trigger: CaptureTrigger,
    getImage: () => Promise<PreparedImage | undefined>,
    languages: FrameLanguages,
  ): Promise<void> {
    if (trigger !== 'auto') this.resetSession();
    this.#hasMovedSinceCapture = false;
    await this.#runOperation(async (signal) => {
      this.store.setState({ phase: 'capturing' });
      const image = await getImage().catch(() => {
        if (!signal.aborted) this.resetSession(trigger === 'gallery' ? 'photoFailed' : 'captureFailed');
      });
      if (!image || signal.aborted) return;
      if (trigger !== 'auto') this.store.setState({ view: 'frozen', image });
      await this.#readImage(image, languages, signal);
    });
  }

  /** Completes the frozen frame after a failure or a change of `languages`. Only a new source reads the image again. */
  async retranslateFrame(languages: FrameLanguages): Promise<void> {
    const { view, image, reading } = this.store.getState();
    if (view !== 'frozen' || !image) return this.resetSession();
    if (languages.source === languages.target) return;
    await this.#runOperation((signal) => {
      if (reading?.source === languages.source)
        return this.#translateReading(image, changeTarget(reading, languages.target), signal);
      this.store.setState({ reading: undefined, error: undefined });
      return this.#readImage(image, languages, signal);
    });
  }

  /** Keeps an automatic result from being replaced. */
  freezeFrame(): void {
    const { view, phase, reading } = this.store.getState();
    if (view === 'frozen' || !reading) return;
    this.store.setState({ view: 'frozen' });
    if (phase === 'idle' || phase === 'translating') return;
    this.#abortController.abort();
    this.store.setState({ phase: 'idle' });
    // The aborted capture may have interrupted this result's translation.
    if (reading.blocks.some(({ translation }) => translation === undefined)) void this.retranslateFrame(reading);
  }

  /** A long translation does not delay the capture of a new scene. */
  isReadyForCapture(): boolean {
    const { phase, view } = this.store.getState();
    return view !== 'frozen' && (phase === 'idle' || (phase === 'translating' && this.#hasMovedSinceCapture));
  }

  reportMovement(): void {
    this.#hasMovedSinceCapture = true;
    if (this.store.getState().view === 'auto') this.store.setState({ view: 'preview' });
  }

  resetSession(notice?: CameraSessionState['notice']): void {
    this.#abortController.abort();
    this.store.setState({ ...INITIAL_STATE, notice }, true);
  }

  async #runOperation(operation: (signal: AbortSignal) => Promise<void>): Promise<void> {
    this.#abortController.abort();
    this.#abortController = new AbortController();
    const { signal } = this.#abortController;
    const error = await operation(signal).catch((cause: unknown) => cause);
    if (!signal.aborted) this.store.setState({ phase: 'idle', error });
  }

  async #readImage(image: PreparedImage, languages: FrameLanguages, signal: AbortSignal): Promise<void> {
    this.store.setState({ phase: 'reading' });
    const source = languages.source === AUTO_DETECT ? undefined : languages.source;
    const response = await retryWhileModelLoads(() =>
      this.#service.readImage(image.base64, 'image/jpeg', languages.target, { source, signal }),
    );
    if (signal.aborted) return;
    const reading = createFrameReading(response, image, languages);
    if (reading.blocks.length === 0) return this.resetSession('noText');
    await this.#translateReading(image, reuseTranslations(reading, this.store.getState().reading), signal);
  }

  async #translateReading(image: PreparedImage, reading: FrameReading, signal: AbortSignal): Promise<void> {
    const autoView = this.#hasMovedSinceCapture ? 'preview' : 'auto';
    const view = this.store.getState().view === 'frozen' ? 'frozen' : autoView;
    this.store.setState({ phase: 'translating', view, image, reading }, true);
    await translateBlocks(this.#service, reading, signal, (update) => {
      if (!signal.aborted) this.store.setState({ reading: update });
    });
  }
}
