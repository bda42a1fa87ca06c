import type { EngineContext } from '@translator-scanner/server/engines/engine.ts';
import type { TranscriptionEngine } from '@translator-scanner/server/transcription/transcription-engine.ts';

export async function loadSmallTranscriptionEngine(_context: EngineContext): Promise<TranscriptionEngine> {
  throw new Error('The small transcription engine is not implemented');
}
