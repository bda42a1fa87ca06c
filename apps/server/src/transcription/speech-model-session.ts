import { OutputRepetition, OutputTruncated, TranscribeModel } from 'transcribe-cpp';
import type { SpeechModel } from './speech-manifest.ts';
import { SAMPLE_RATE, type TranscriptionRequest } from './transcription-engine.ts';

/** In longer audio Whisper may stop early, and needs timestamps to resume from that point. */
const MAX_SAMPLE_COUNT_WITHOUT_TIMESTAMPS = 10 * SAMPLE_RATE;

export interface ModelTranscript {
  text: string;
  /** Set when the decoder was stopped before it ended the transcript. */
  stopReason?: 'repetition' | 'truncation';
}

export interface SpeechModelSession {
  transcribeChunk(request: TranscriptionRequest, signal?: AbortSignal): Promise<ModelTranscript>;
  dispose(): void;
}

export async function openSpeechModelSession(
  { languageCodes, whisperOptions }: SpeechModel,
  modelPath: string,
  threadCount: number,
): Promise<SpeechModelSession> {
  const model = await TranscribeModel.load(modelPath);
  const session = model.createSession({ nThreads: threadCount });
  const isWhisper = model.accepts({ kind: 'whisper' });
  return {
    async transcribeChunk({ samples, language }, signal) {
      try {
        const { text } = await session.run(samples, {
          language: languageCodes?.[language] ?? language,
          // Qwen3-ASR rejects a request for timestamps.
          timestamps: isWhisper && samples.length > MAX_SAMPLE_COUNT_WITHOUT_TIMESTAMPS ? 'segment' : 'none',
          family: whisperOptions && { kind: 'whisper', ...whisperOptions },
          signal,
        });
        return { text };
      } catch (error) {
        if (!(error instanceof OutputTruncated)) throw error;
        const stopReason = error instanceof OutputRepetition ? 'repetition' : 'truncation';
        return { text: error.partialResult?.text ?? '', stopReason };
      }
    },
    dispose: () => model.dispose(),
  };
}
