import type { ManagedEngine } from '../engines/managed-engine.ts';
import type { LanguageDetector } from '../translation/language-detector.ts';
import type { TranscriptProcessor } from './transcript-queue.ts';
import type { TranscriptionEngine } from './transcription-engine.ts';

export function createTranscriptProcessor(
  managedEngine: ManagedEngine<TranscriptionEngine>,
  _languageDetector: LanguageDetector,
): TranscriptProcessor {
  return (request, signal) => managedEngine.requireEngine().transcribeAudio(request, signal);
}
