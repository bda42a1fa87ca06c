import type { ManagedEngine } from '../engines/managed-engine.ts';
import type { LanguageDetector } from '../translation/language-detector.ts';
import { convertToLanguageScript } from '../translation/script-conversion.ts';
import { isSteadySound, normalizeLevel } from './audio/audio-levels.ts';
import type { TranscriptProcessor } from './transcript-queue.ts';
import type { TranscriptionEngine } from './transcription-engine.ts';

/** Adds the steps that local and hosted engines share: the silence check, the gain and the script conversion. */
export function createTranscriptProcessor(
  managedEngine: ManagedEngine<TranscriptionEngine>,
  languageDetector: LanguageDetector,
): TranscriptProcessor {
  return async ({ samples, language }, signal) => {
    if (isSteadySound(samples)) return '';
    const text = await managedEngine
      .requireEngine()
      .transcribeAudio({ samples: normalizeLevel(samples), language }, signal, languageDetector);
    return convertToLanguageScript(text.trim(), language);
  };
}
