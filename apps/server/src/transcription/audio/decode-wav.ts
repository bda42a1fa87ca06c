import decodeChannels from '@audio/decode-wav';
import resample from '@audio/resample-polyphase';
import { SAMPLE_RATE } from '../transcription-engine.ts';

/** Decodes a valid WAV file to 16 kHz mono. Blocks the calling thread. */
export function decodeWav(file: Uint8Array): Float32Array {
  const { channelData, sampleRate } = decodeChannels(file);
  const samples = new Float32Array(channelData[0]?.length ?? 0);
  for (const channel of channelData) {
    for (let index = 0; index < samples.length; index++) {
      // Floating-point files can hold NaN and infinities, which the models reject.
      if (Number.isFinite(channel[index])) samples[index]! += channel[index]! / channelData.length;
    }
  }
  return sampleRate === SAMPLE_RATE ? samples : resample(samples, { from: sampleRate, to: SAMPLE_RATE });
}
