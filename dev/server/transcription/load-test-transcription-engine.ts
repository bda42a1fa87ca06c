import { LANGUAGES } from '@translator-scanner/contracts';
import type { EngineContext } from '@translator-scanner/server/engines/engine.ts';
import type { ModelFile } from '@translator-scanner/server/models/model-file.ts';
import { loadTranscriptionEngine } from '@translator-scanner/server/transcription/load-transcription-engine.ts';
import type { TranscriptionEngine } from '@translator-scanner/server/transcription/transcription-engine.ts';
import { HAS_TEST_MODELS, TEST_MODEL_PATHS } from '../testing/test-model-files.ts';
import { convertSileroToGguf } from './convert-silero.ts';
import { prepareWhisperModels } from './prepare-whisper-models.ts';

async function prepareSileroModel({ modelStore }: EngineContext): Promise<ModelFile> {
  return {
    path: await modelStore.resolveDerivedFile('silero-vad-v6-F32.gguf', (outputPath) =>
      convertSileroToGguf(TEST_MODEL_PATHS.sileroVad, outputPath),
    ),
  };
}

/** Runs whisper-base, with Silero when the test-only files are present, and advertises every bundled speech language. */
export async function loadTestTranscriptionEngine(context: EngineContext): Promise<TranscriptionEngine> {
  const languages = LANGUAGES.filter(({ speech }) => speech).map(({ code }) => code);
  return loadTranscriptionEngine(context, {
    models: await prepareWhisperModels(context, 'whisper-base', languages),
    voiceActivityModel: HAS_TEST_MODELS ? await prepareSileroModel(context) : undefined,
  });
}
