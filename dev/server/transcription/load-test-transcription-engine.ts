import type { EngineContext } from '@translator-scanner/server/engines/engine.ts';
import type { TranscriptionEngine } from '@translator-scanner/server/transcription/transcription-engine.ts';
import { createFakeTranscriptionEngine } from './fake-transcription-engine.ts';

export async function loadTestTranscriptionEngine(_context: EngineContext): Promise<TranscriptionEngine> {
  return createFakeTranscriptionEngine();
}
