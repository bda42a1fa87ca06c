import { ApiError } from '../api-error.ts';
import type { LanguageDetector } from '../translation/language-detector.ts';
import { isInLanguageScript } from '../translation/script-conversion.ts';
import type { ModelTranscript } from './speech-model-session.ts';

/** From the least to the most severe. */
const TOLERATED_DEFECTS = ['wrong_language', 'repetition', 'wrong_script'] as const;
type Defect = (typeof TOLERATED_DEFECTS)[number] | 'empty' | 'truncation';

const MIN_DETECTION_WORD_COUNT = 5;
const MIN_DETECTION_CONFIDENCE = 0.5;
/** A doubled phrase, which Whisper's compression-ratio check misses, or a short unit five times in a row. */
const REPETITION_PATTERN = /(.{8,})\1|(\D{1,7})\2{4}/u;

interface RetryOptions {
  language: string;
  languageDetector?: LanguageDetector;
}

async function findDefect(
  { text, stopReason }: ModelTranscript,
  { language, languageDetector }: RetryOptions,
): Promise<Defect | undefined> {
  if (stopReason) return stopReason;
  const characters = text.toLowerCase().replace(/[^\p{L}\p{M}\p{N}]/gu, '');
  if (!characters) return 'empty';
  if (!isInLanguageScript(text, language)) return 'wrong_script';
  if (REPETITION_PATTERN.test(characters)) return 'repetition';
  if (!languageDetector || text.trim().split(/\s+/).length < MIN_DETECTION_WORD_COUNT) return undefined;
  // The check is advisory, so a busy detector does not fail the job.
  const detection = await languageDetector.detectLanguage(text, [language]).catch(() => undefined);
  return detection && detection.language !== language && detection.confidence >= MIN_DETECTION_CONFIDENCE
    ? 'wrong_language'
    : undefined;
}

/**
 * Runs `attempts` in order until one returns a transcript without a defect. Otherwise returns the least defective
 * transcript, because speakers do repeat themselves and mix languages. A truncated transcript is never returned.
 */
export async function transcribeWithRetry(
  attempts: readonly (() => Promise<ModelTranscript>)[],
  options: RetryOptions,
): Promise<string> {
  const textsByDefect = new Map<Defect, string>();
  let failure: unknown;
  for (const runAttempt of attempts) {
    try {
      const transcript = await runAttempt();
      const defect = await findDefect(transcript, options);
      if (!defect) return transcript.text.trim();
      if (defect === 'truncation')
        throw new ApiError('internal_error', "The transcript exceeded the model's output limit");
      textsByDefect.set(defect, transcript.text.trim());
    } catch (error) {
      // An empty result from an earlier attempt stands when the retry fails.
      if (runAttempt === attempts[0]) failure = error;
    }
  }
  const text = TOLERATED_DEFECTS.map((defect) => textsByDefect.get(defect)).find(Boolean);
  if (!text && failure) throw failure;
  return text ?? '';
}
