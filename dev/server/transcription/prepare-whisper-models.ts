import type { EngineContext } from '@translator-scanner/server/engines/engine.ts';
import { WHISPER_LANGUAGE_CODES } from '@translator-scanner/server/transcription/default-speech-models.ts';
import type { SpeechModel } from '@translator-scanner/server/transcription/speech-manifest.ts';
import { convertWhisperToGguf } from './convert-whisper.ts';
import { WHISPER_CHECKPOINTS } from './whisper-checkpoints.ts';

/**
 * Downloads and converts a checkpoint. Whisper's encoder time depends on its window and not on the clip, so the first
 * model has a 10 s window. The standard 30 s window, which repeats less often, is the retry model and takes longer audio.
 */
export async function prepareWhisperModels(
  context: EngineContext,
  checkpointName: keyof typeof WHISPER_CHECKPOINTS,
  languages: string[],
): Promise<SpeechModel[]> {
  const files = WHISPER_CHECKPOINTS[checkpointName];
  context.updateStatus({ model: checkpointName });

  async function prepareModel(name: string, windowSeconds: number): Promise<SpeechModel> {
    const path = await context.modelStore.resolveDerivedFile(
      `${checkpointName}-${files.weights.revision.slice(0, 8)}-${windowSeconds}s-F32-Q8_0.gguf`,
      async (outputPath) =>
        convertWhisperToGguf(await context.modelStore.resolveFiles(files, context), windowSeconds, outputPath),
    );
    return {
      name,
      file: { path },
      languages,
      languageCodes: { ...WHISPER_LANGUAGE_CODES, yue: 'zh' },
      maxChunkSeconds: windowSeconds,
      // Cutting continuous speech every 10 s loses words.
      skipsLongerAudio: windowSeconds < 30,
      // With `logprobThold` 0, the no-speech probability alone rejects noise, which matters without Silero.
      whisperOptions: { logprobThold: 0, temperatureInc: 0 },
    };
  }

  return [await prepareModel(checkpointName, 10), await prepareModel(`${checkpointName} (30 s window)`, 30)];
}
