import type { RecordingConfig, useAudioRecorder } from '@siteed/audio-studio';
import { MAX_CLIP_DURATION_MS } from '@translator-scanner/contracts';
import { computeAudioLevel } from '../../domain/voice/audio-level';
import { waitForDuration } from '../../domain/wait-for-duration';

const RECORDING_CONFIG = {
  sampleRate: 16_000,
  channels: 1,
  encoding: 'pcm_16bit',
  streamFormat: 'float32',
  interval: 40,
  // `keepAwake` means recording in the background, for which the app declares no permission.
  keepAwake: false,
} as const satisfies RecordingConfig;
const SAMPLES_PER_MS = RECORDING_CONFIG.sampleRate / 1000;
export const AUDIO_BYTES_PER_MS = SAMPLES_PER_MS * 2;

/** The recorder drops its partial buffer when it stops, so this much more audio is awaited after the stop signal. */
const TRAILING_AUDIO_MS = 80;
const TRAILING_AUDIO_TIMEOUT_MS = 300;
const LEVEL_INTERVAL_MS = 80;

export type AudioRecorder = Pick<ReturnType<typeof useAudioRecorder>, 'startRecording' | 'stopRecording'>;

export interface RecordedClip {
  fileUri: string;
  durationMs: number;
}

interface RecordClipOptions {
  /** On a phone, the recorder writes to this file in the document directory. */
  fileName: string;
  stopSignal: AbortSignal;
  onStart: () => void;
  onLevel: (level: number) => void;
  onLimitReached: () => void;
}

export class MicrophoneError extends Error {
  override readonly name = 'MicrophoneError';
}

/** Records until `stopSignal`, a system interruption or the duration limit. Rejects with a `MicrophoneError`. */
export async function recordClip(
  recorder: AudioRecorder,
  { fileName, stopSignal, onStart, onLevel, onLimitReached }: RecordClipOptions,
): Promise<RecordedClip> {
  let endClip: () => void;
  const clipEnd = new Promise<void>((resolve) => (endClip = resolve));
  let trailingMs = 0;
  let unmeteredMs = 0;
  const handleSamples = (samples: Float32Array): void => {
    const durationMs = samples.length / SAMPLES_PER_MS;
    if (stopSignal.aborted) trailingMs += durationMs;
    else unmeteredMs += durationMs;
    if (trailingMs >= TRAILING_AUDIO_MS) endClip();
    if (unmeteredMs < LEVEL_INTERVAL_MS) return;
    unmeteredMs = 0;
    onLevel(computeAudioLevel(samples));
  };

  try {
    await recorder.startRecording({
      ...RECORDING_CONFIG,
      filename: fileName,
      onAudioStream: async ({ data }) => handleSamples(data as Float32Array),
      onRecordingInterrupted: ({ isPaused }) => isPaused && endClip(),
    });
    if (!stopSignal.aborted) {
      onStart();
      stopSignal.addEventListener('abort', () => void waitForDuration(TRAILING_AUDIO_TIMEOUT_MS).then(endClip));
      const limitTimer = setTimeout(() => {
        onLimitReached();
        endClip();
      }, MAX_CLIP_DURATION_MS);
      await clipEnd;
      clearTimeout(limitTimer);
    }
    const { fileUri, durationMs } = await recorder.stopRecording();
    // Android returns `file:/path`, without the empty authority.
    return { fileUri: fileUri.replace(/^file:\/+/, 'file:///'), durationMs };
  } catch (cause) {
    throw new MicrophoneError(`Recording to ${fileName} failed`, { cause });
  }
}
