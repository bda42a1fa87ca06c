import { LANGUAGES } from '@translator-scanner/contracts';
import type { TranscriptionEngine } from '@translator-scanner/server/transcription/transcription-engine.ts';

/** Returns one fixed transcript for every clip. */
export function createFakeTranscriptionEngine(overrides: Partial<TranscriptionEngine> = {}): TranscriptionEngine {
  return {
    languages: new Set(LANGUAGES.filter(({ speech }) => speech).map(({ code }) => code)),
    transcribeAudio: async () => 'Where is the station?',
    close: () => Promise.resolve(),
    ...overrides,
  };
}
