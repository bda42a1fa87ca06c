import { TranscribeModel } from 'transcribe-cpp';
import { KNOWN_ANSWER } from './known-answer.ts';

const SEGMENTATION_OPTIONS = {
  // Silero's default of 250 ms can drop a one-syllable answer.
  minSpeechMs: 150,
  // Keeps a soft first or last word that the detector misses.
  speechPadMs: 1000,
};

type SampleRange = [startIndex: number, endIndex: number];

/** Returns the range from the first to the last speech in `samples`, or undefined when there is none. */
export type VoiceActivityDetector = (samples: Float32Array) => Promise<SampleRange | undefined>;

export async function loadVoiceActivityDetector(modelPath: string): Promise<VoiceActivityDetector> {
  const session = (await TranscribeModel.load(modelPath)).createVadSession({ nThreads: 1 });
  const findSpeechRange: VoiceActivityDetector = async (samples) => {
    const { segments } = await session.run(samples, SEGMENTATION_OPTIONS);
    return segments[0] && [segments[0].startSample, segments.at(-1)!.endSample];
  };
  if (!(await findSpeechRange(KNOWN_ANSWER.samples))) {
    throw new Error('The voice activity model found no speech in the known-answer clip');
  }
  return findSpeechRange;
}
