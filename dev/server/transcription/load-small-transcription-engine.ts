import type { EngineContext } from '@translator-scanner/server/engines/engine.ts';
import { loadTranscriptionEngine } from '@translator-scanner/server/transcription/load-transcription-engine.ts';
import type { TranscriptionEngine } from '@translator-scanner/server/transcription/transcription-engine.ts';
import { prepareWhisperModels } from './prepare-whisper-models.ts';

/** The languages in which the published FLEURS error rate of whisper-small is under 30%. */
const WHISPER_SMALL_LANGUAGES =
  'ca de en es fi fil fr id it ja ko ms nb nl pl pt ru sv th tr uk vi zh-Hans zh-Hant'.split(' ');

export async function loadSmallTranscriptionEngine(context: EngineContext): Promise<TranscriptionEngine> {
  const models = await prepareWhisperModels(context, 'whisper-small', WHISPER_SMALL_LANGUAGES);
  const engine = await loadTranscriptionEngine(context, { models });
  // Both manifest entries are one model, and the app's banner shows this name.
  context.updateStatus({ model: 'whisper-small' });
  return engine;
}
