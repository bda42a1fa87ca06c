import PQueue from 'p-queue';
import type { SpeechModel } from './speech-manifest.ts';
import { SpeechModelCache } from './speech-model-cache.ts';
import { openSpeechModelSession, type ModelTranscript } from './speech-model-session.ts';
import type { TranscriptionRequest } from './transcription-engine.ts';
import { loadVoiceActivityDetector, type VoiceActivityDetector } from './voice-activity-detector.ts';

export interface SpeechWorkerOptions {
  /** By model name. */
  modelPaths: Record<string, string>;
  voiceActivityModelPath?: string;
  threadCount: number;
}

export interface SpeechWorker {
  loadModel(model: SpeechModel): Promise<void>;
  findSpeechRange: VoiceActivityDetector;
  transcribeChunk(
    input: { model: SpeechModel; request: TranscriptionRequest },
    signal: AbortSignal,
  ): Promise<ModelTranscript>;
}

/** The entry point of the speech inference process. */
export async function createWorker({
  modelPaths,
  voiceActivityModelPath,
  threadCount,
}: SpeechWorkerOptions): Promise<SpeechWorker> {
  // A native session runs one call at a time.
  const queue = new PQueue({ concurrency: 1 });
  const modelCache = new SpeechModelCache((model) =>
    openSpeechModelSession(model, modelPaths[model.name]!, threadCount),
  );
  const findSpeechRange = voiceActivityModelPath ? await loadVoiceActivityDetector(voiceActivityModelPath) : undefined;
  return {
    loadModel: (model) => queue.add(() => modelCache.runWithSession(model, () => Promise.resolve())),
    findSpeechRange: async (samples) =>
      findSpeechRange ? queue.add(() => findSpeechRange(samples)) : [0, samples.length],
    transcribeChunk: ({ model, request }, signal) =>
      queue.add(() => modelCache.runWithSession(model, (session) => session.transcribeChunk(request, signal))),
  };
}
