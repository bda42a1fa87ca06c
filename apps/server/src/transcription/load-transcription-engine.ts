import { findLanguage } from '@translator-scanner/contracts';
import { ApiError } from '../api-error.ts';
import type { EngineContext } from '../engines/engine.ts';
import { InferenceProcess } from '../inference/inference-process.ts';
import type { ModelFile } from '../models/model-file.ts';
import { readManifestEntry } from '../models/model-manifest.ts';
import { isSteadySound } from './audio/audio-levels.ts';
import { shortenPauses } from './audio/shorten-pauses.ts';
import { DEFAULT_SPEECH_MANIFEST } from './default-speech-models.ts';
import { buildRoutingTable, speechManifestSchema, type SpeechManifest, type SpeechModel } from './speech-manifest.ts';
import type { ModelTranscript } from './speech-model-session.ts';
import type { SpeechWorker, SpeechWorkerOptions } from './speech-worker.ts';
import { transcribeInChunks } from './transcribe-in-chunks.ts';
import { transcribeWithRetry } from './transcribe-with-retry.ts';
import { SAMPLE_RATE, type TranscriptionEngine, type TranscriptionRequest } from './transcription-engine.ts';

const MAX_PENDING_TASK_COUNT = 16;
/** A clip that fits the shortest model window gains little from shorter pauses. */
const MAX_UNEDITED_SAMPLE_COUNT = 10 * SAMPLE_RATE;
const SCRIPTS_WITHOUT_SPACES = new Set<string | undefined>(['Hans', 'Hant', 'Jpan']);

/** Downloads every model, then loads and checks the first one. The others load on first use. */
async function startSpeechProcess(
  context: EngineContext,
  { models, voiceActivityModel }: SpeechManifest,
): Promise<InferenceProcess<SpeechWorker>> {
  const files: Record<string, ModelFile> = {
    ...(voiceActivityModel && { voiceActivityModel }),
    ...Object.fromEntries(models.map(({ name, file }) => [name, file])),
  };
  const { voiceActivityModel: voiceActivityModelPath, ...modelPaths } = await context.modelStore.resolveFiles(
    files,
    context,
  );
  const threadCount = context.configuration.INFERENCE_THREAD_COUNT;
  const speechProcess = new InferenceProcess<SpeechWorker>({
    moduleUrl: new URL('./speech-worker.ts', import.meta.url),
    workerOptions: { modelPaths, voiceActivityModelPath, threadCount } satisfies SpeechWorkerOptions,
    maxPendingTaskCount: MAX_PENDING_TASK_COUNT,
  });
  try {
    await speechProcess.callMethod('loadModel', models[0]!, context.signal);
    return speechProcess;
  } catch (error) {
    await speechProcess.close();
    throw error;
  }
}

export async function loadTranscriptionEngine(
  context: EngineContext,
  manifest: SpeechManifest = readManifestEntry(context.configuration, 'transcription', speechManifestSchema) ??
    DEFAULT_SPEECH_MANIFEST,
): Promise<TranscriptionEngine> {
  context.updateStatus({ model: manifest.models.map(({ name }) => name).join(', ') });
  const routingTable = buildRoutingTable(manifest.models);
  const speechProcess = await startSpeechProcess(context, manifest);

  async function runModel(
    model: SpeechModel,
    request: TranscriptionRequest,
    signal: AbortSignal,
  ): Promise<ModelTranscript> {
    try {
      return await speechProcess.callMethod('transcribeChunk', { model, request }, signal);
    } catch (error) {
      // The engine stays ready, because its other models still work.
      if (error instanceof ApiError && error.code === 'engine_unavailable')
        context.updateStatus({ error: error.message });
      throw error;
    }
  }

  return {
    languages: new Set(routingTable.keys()),
    async transcribeAudio({ samples: clipSamples, language }, signal, languageDetector) {
      const models = routingTable.get(language);
      if (!models?.[0]) throw new ApiError('unsupported_language', `No speech model supports language "${language}"`);
      const { maxChunkSeconds } = models.find((model) => !model.skipsLongerAudio) ?? models[0];
      const speechSamples = clipSamples.length > MAX_UNEDITED_SAMPLE_COUNT ? shortenPauses(clipSamples) : clipSamples;
      const texts = await transcribeInChunks(speechSamples, maxChunkSeconds, async (chunk) => {
        const speechRange = !isSteadySound(chunk) && (await speechProcess.callMethod('findSpeechRange', chunk, signal));
        if (!speechRange) return '';
        const samples = chunk.slice(...speechRange);
        const attempts = models
          .filter((model) => !model.skipsLongerAudio || samples.length <= model.maxChunkSeconds * SAMPLE_RATE)
          .map((model) => () => runModel(model, { samples, language }, signal));
        return transcribeWithRetry(attempts, { language, languageDetector });
      });
      signal.throwIfAborted();
      return texts.join(SCRIPTS_WITHOUT_SPACES.has(findLanguage(language)?.script) ? '' : ' ');
    },
    close: () => speechProcess.close(),
  };
}
