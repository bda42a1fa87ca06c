import type { EngineContext } from '../engines/engine.ts';
import type { TranscriptionEngine } from './transcription-engine.ts';

export async function loadTranscriptionEngine(_context: EngineContext): Promise<TranscriptionEngine> {
  throw new Error('The transcription engine is not implemented');
}
