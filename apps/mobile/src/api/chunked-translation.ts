import {
  AUTO_DETECT,
  countCodePoints,
  joinTranslatedChunks,
  MAX_DETECTION_TEXT_LENGTH,
  REQUEST_TIMEOUT_MS,
  splitTextIntoChunks,
  truncateText,
  UNDETERMINED_LANGUAGE,
  type TextChunk,
  type TranslationWarning,
} from '@translator-scanner/contracts';
import { retryWhileModelLoads } from './retry-while-model-loads';
import { isServiceError, ServiceError } from './service-error';
import type { TranslateOptions, TranslationService } from './translation-service';

// Lengths are in code points.
const INITIAL_CHUNK_LENGTH = 200;
const MIN_CHUNK_LENGTH = 40;
const MAX_CHUNK_LENGTH = 2000;
/** Gives a small server several segments to decode in parallel, and leaves room for it to slow down. */
const TARGET_CHUNK_DURATION_MS = 0.4 * REQUEST_TIMEOUT_MS;

export type ResultWarning = TranslationWarning | 'untranslated_passage';

export interface TranslationInput {
  text: string;
  source: string;
  target: string;
  preferredLanguages?: string[];
  /** With `source` auto: a language that has already been detected. */
  detected?: string;
}

export interface TranslationProgress {
  translation: string;
  detected: string;
  warnings: ResultWarning[];
  /** From 0 to 1. */
  completedFraction: number;
}

/**
 * Translates text of any length as a series of requests that each fit the timeout.
 * After a failure, `translateRemainingText` continues at the first untranslated chunk.
 */
export class ChunkedTranslation {
  readonly input: TranslationInput;
  readonly #service: TranslationService;
  readonly #translatedChunks: TextChunk[] = [];
  readonly #warnings = new Set<ResultWarning>();
  #remainingText: string;
  #detected: string;
  #refusedChunkCount = 0;
  #chunkLength = INITIAL_CHUNK_LENGTH;
  /** Sentences up to this length stay whole. Only a timeout lowers it. */
  #minChunkLength = INITIAL_CHUNK_LENGTH;
  /** Sentences are sent one at a time while the remaining text is longer than this. */
  #singleSentenceThreshold: number;

  constructor(service: TranslationService, input: TranslationInput) {
    this.#service = service;
    this.input = input;
    this.#detected = input.detected ?? UNDETERMINED_LANGUAGE;
    this.#remainingText = input.text.trim();
    const isShortText = countCodePoints(this.#remainingText) <= INITIAL_CHUNK_LENGTH;
    this.#singleSentenceThreshold = isShortText ? Infinity : this.#remainingText.length - 1;
  }

  async translateRemainingText(
    signal?: AbortSignal,
    onProgress?: (progress: TranslationProgress) => void,
  ): Promise<TranslationProgress> {
    for (let chunk = this.#getNextChunk(); chunk; chunk = this.#getNextChunk()) {
      const currentChunk = chunk;
      try {
        await retryWhileModelLoads(() => this.#translateChunk(currentChunk, signal));
        onProgress?.(this.#getProgress());
      } catch (error) {
        this.#handleChunkError(currentChunk, error);
      }
    }
    if (this.#refusedChunkCount > 0 && this.#refusedChunkCount === this.#translatedChunks.length)
      throw new ServiceError('refused');
    return this.#getProgress();
  }

  #getNextChunk(isSingleSentence = this.#remainingText.length > this.#singleSentenceThreshold): TextChunk | undefined {
    return splitTextIntoChunks(this.#remainingText, { maxLength: this.#chunkLength, isSingleSentence })[0];
  }

  #getDetectionHints(): TranslateOptions {
    const { source, preferredLanguages } = this.input;
    if (source !== AUTO_DETECT) return {};
    if (this.#detected !== UNDETERMINED_LANGUAGE) return { detected: this.#detected };
    return {
      preferredLanguages,
      detectionText: truncateText(this.#remainingText, MAX_DETECTION_TEXT_LENGTH) || undefined,
    };
  }

  async #translateChunk(chunk: TextChunk, signal?: AbortSignal): Promise<void> {
    const startTime = Date.now();
    const response = await this.#service.translate(chunk.text, this.input.source, this.input.target, {
      ...this.#getDetectionHints(),
      signal,
    });
    const observedLength =
      (countCodePoints(chunk.text) * TARGET_CHUNK_DURATION_MS) / Math.max(1, Date.now() - startTime);
    // Growth is capped, because a chunk of digits or a URL returns without reaching the model.
    this.#chunkLength = Math.floor(
      Math.max(this.#minChunkLength, Math.min(observedLength, this.#chunkLength * 2, MAX_CHUNK_LENGTH)),
    );
    if (this.#detected === UNDETERMINED_LANGUAGE) this.#detected = response.detected;
    response.warnings?.forEach((warning) => this.#warnings.add(warning));
    this.#completeChunk(chunk, response.translation);
  }

  /** Makes the next attempt smaller, or keeps a refused sentence as it is. Rethrows any other `error`. */
  #handleChunkError(chunk: TextChunk, error: unknown): void {
    const chunkLength = countCodePoints(chunk.text);
    if (isServiceError(error, 'timeout')) {
      this.#chunkLength = Math.max(MIN_CHUNK_LENGTH, Math.floor(chunkLength / 4));
      this.#minChunkLength = Math.min(this.#minChunkLength, this.#chunkLength);
      // A small chunk that times out points to the connection, so the user decides whether to retry.
      if (chunkLength > INITIAL_CHUNK_LENGTH) return;
    }
    if (!isServiceError(error, 'refused')) throw error;
    if (this.#getNextChunk(true)?.text !== chunk.text) {
      this.#singleSentenceThreshold = this.#remainingText.length - chunk.text.length;
      return;
    }
    if (chunk.text === this.input.text.trim()) throw error;
    this.#refusedChunkCount++;
    this.#warnings.add('untranslated_passage');
    this.#completeChunk(chunk, chunk.text);
  }

  #completeChunk({ text, separator }: TextChunk, translation: string): void {
    this.#translatedChunks.push({ text: translation, separator });
    this.#remainingText = this.#remainingText.slice(text.length + separator.length);
  }

  #getProgress(): TranslationProgress {
    return {
      translation: joinTranslatedChunks(this.#translatedChunks, this.input.target),
      detected: this.#detected,
      warnings: [...this.#warnings],
      completedFraction: 1 - this.#remainingText.length / Math.max(1, this.input.text.length),
    };
  }
}
