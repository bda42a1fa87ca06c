import { UNDETERMINED_LANGUAGE } from '@translator-scanner/contracts';
import { InferenceProcess } from '../inference/inference-process.ts';
import type { DetectionWorker } from './detection/detection-worker.ts';
import type { LanguageDetection } from './detection/language-vote.ts';
import { hasTranslatableText, removeVerbatimSpans } from './verbatim-spans.ts';

export interface LanguageDetector {
  /** `preferredLanguages` win when the text alone leaves the result uncertain. */
  detectLanguage(text: string, preferredLanguages?: readonly string[]): Promise<LanguageDetection>;
  close(): Promise<void>;
}

const MAX_PENDING_DETECTION_COUNT = 1024;

export function createLanguageDetector(): LanguageDetector {
  const inferenceProcess = new InferenceProcess<DetectionWorker>({
    moduleUrl: new URL('./detection/detection-worker.ts', import.meta.url),
    maxPendingTaskCount: MAX_PENDING_DETECTION_COUNT,
    // Parsing the n-gram table otherwise grows V8's young generation by over 100 MiB permanently.
    environment: { NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --max-semi-space-size=4` },
  });
  const detector: LanguageDetector = {
    async detectLanguage(text, preferredLanguages = []) {
      if (!hasTranslatableText(text)) return { language: UNDETERMINED_LANGUAGE, confidence: 0 };
      return inferenceProcess.callMethod('detectLanguage', { text: removeVerbatimSpans(text), preferredLanguages });
    },
    close: () => inferenceProcess.close(),
  };
  // Loads the models before the first request. A load failure recurs in that request, which reports it.
  detector.detectLanguage('warm-up').catch(() => undefined);
  return detector;
}
