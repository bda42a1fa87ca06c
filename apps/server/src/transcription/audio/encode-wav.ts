import { SAMPLE_RATE } from '../transcription-engine.ts';

/** Encodes interleaved `samples` from -1 to 1 as 16-bit PCM WAV. */
export function encodeWav(samples: Float32Array, sampleRate = SAMPLE_RATE, channelCount = 1): Buffer<ArrayBuffer> {
  const data = Int16Array.from(samples, (sample) => Math.round(Math.max(-1, Math.min(1, sample)) * 0x7fff));
  const fields = [
    'RIFF',
    Uint32Array.of(36 + data.byteLength),
    'WAVEfmt ',
    Uint32Array.of(16),
    Uint16Array.of(1, channelCount),
    Uint32Array.of(sampleRate, sampleRate * channelCount * 2),
    Uint16Array.of(channelCount * 2, 16),
    'data',
    Uint32Array.of(data.byteLength),
    data,
  ];
  return Buffer.concat(
    fields.map((field) => (typeof field === 'string' ? Buffer.from(field) : Buffer.from(field.buffer))),
  );
}
