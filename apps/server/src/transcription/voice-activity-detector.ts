import { TranscribeModel } from 'transcribe-cpp';
import { KNOWN_ANSWER } from './known-answer.ts';

/** Silero's default of 250 ms can drop a one-syllable answer. */
const MIN_SPEECH_DURATION_MS = 150;

type VoiceActivityDetector = (samples: Float32Array) => Promise<boolean>;

export async function loadVoiceActivityDetector(modelPath: string): Promise<VoiceActivityDetector> {
  const session = (await TranscribeModel.load(modelPath)).createVadSession({ nThreads: 1 });
  const containsSpeech: VoiceActivityDetector = async (samples) =>
    (await session.run(samples, { minSpeechMs: MIN_SPEECH_DURATION_MS })).segments.length > 0;
  if (!(await containsSpeech(KNOWN_ANSWER.samples))) {
    throw new Error('The voice activity model found no speech in the known-answer clip');
  }
  return containsSpeech;
}
