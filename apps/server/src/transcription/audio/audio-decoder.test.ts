import * as fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { ApiError } from '../../api-error.ts';
import { AudioDecoder } from './audio-decoder.ts';
import { encodeWav } from './encode-wav.ts';

const audioDecoder = new AudioDecoder();
afterAll(() => audioDecoder.close());

const EXPECTED_SAMPLES = Float32Array.of(0, 0.5, -0.5, 0.25);
const PCM_DATA = Int16Array.of(0, 0x4000, -0x4000, 0x2000);
const PCM_SUBFORMAT = Buffer.from('16001000040000000100000000001000800000aa00389b71', 'hex');

function concatenateBytes(...parts) {
  return Buffer.concat(
    parts.map((part) => Buffer.from(typeof part === 'string' || Buffer.isBuffer(part) ? part : part.buffer)),
  );
}

function createChunk(id, data, declaredByteCount = data.byteLength) {
  return concatenateBytes(id, Uint32Array.of(declaredByteCount), data, Buffer.alloc(data.byteLength % 2));
}

function createFormatChunk({
  formatTag = 1,
  channelCount = 1,
  sampleRate = 16_000,
  bitDepth = 16,
  frameBytes = (channelCount * bitDepth) / 8,
  extension = '',
} = {}) {
  return createChunk(
    'fmt ',
    concatenateBytes(
      Uint16Array.of(formatTag, channelCount),
      Uint32Array.of(sampleRate, sampleRate * frameBytes),
      Uint16Array.of(frameBytes, bitDepth),
      extension,
    ),
  );
}

/** The RIFF size stays 0, as in a recording that was never finalized. */
function createRiffFile(...chunks) {
  return concatenateBytes('RIFF\0\0\0\0WAVE', ...chunks);
}

function createWav(format, data = PCM_DATA, declaredByteCount) {
  return createRiffFile(createFormatChunk(format), createChunk('data', data, declaredByteCount));
}

function createStereoTone(frequencyHz, sampleRate) {
  const samples = Float32Array.from({ length: sampleRate * 2 }, (_, index) =>
    Math.sin((2 * Math.PI * frequencyHz * (index >> 1)) / sampleRate),
  );
  return encodeWav(samples, sampleRate, 2);
}

test.each([
  ['16-bit PCM', createWav()],
  ['8-bit PCM', createWav({ bitDepth: 8 }, Uint8Array.of(128, 192, 64, 160))],
  ['24-bit PCM', createWav({ bitDepth: 24 }, Buffer.from('0000000000400000c0000020', 'hex'))],
  [
    '32-bit PCM',
    createWav(
      { bitDepth: 32 },
      Int32Array.from(PCM_DATA, (sample) => sample << 16),
    ),
  ],
  ['floating-point samples with NaN', createWav({ formatTag: 3, bitDepth: 32 }, EXPECTED_SAMPLES.with(0, NaN))],
  ['the extensible format', createWav({ formatTag: 0xfffe, extension: PCM_SUBFORMAT })],
  ['a data size of 0', createWav({}, PCM_DATA, 0)],
  ['a data size of 0xFFFFFFFF', createWav({}, PCM_DATA, 0xffffffff)],
  ['a partial last sample', concatenateBytes(createWav({}, PCM_DATA, 1000), '\x01')],
  [
    'padding chunks',
    createRiffFile(
      createChunk('JUNK', Buffer.alloc(28)),
      createFormatChunk(),
      createChunk('FLLR', Buffer.alloc(4008)),
      createChunk('data', PCM_DATA),
    ),
  ],
  [
    'an odd-sized chunk before the data',
    createRiffFile(createFormatChunk(), createChunk('iXML', Buffer.from('<a/>\n')), createChunk('data', PCM_DATA)),
  ],
  ['metadata after the data', concatenateBytes(createWav(), createChunk('LIST', Buffer.from('INFO')))],
])('decodes a file with %s', async (_name, file) => {
  expect(await audioDecoder.decodeFile(file)).toEqual(EXPECTED_SAMPLES);
});

test.each([8000, 11_025, 22_050, 44_100, 48_000, 96_000])(
  'resamples %d Hz stereo to 16 kHz mono',
  async (sampleRate) => {
    const samples = await audioDecoder.decodeFile(createStereoTone(1000, sampleRate));
    const errors = samples.map((sample, index) => Math.abs(sample - Math.sin((2 * Math.PI * index) / 16)));
    expect(samples).toHaveLength(16_000);
    expect(Math.max(...errors.subarray(100, -100))).toBeLessThan(0.002);
  },
);

test('removes frequencies above 8 kHz instead of aliasing them', async () => {
  const samples = await audioDecoder.decodeFile(createStereoTone(12_000, 44_100));
  expect(Math.max(...samples.subarray(100, -100))).toBeLessThan(0.002);
});

test.each([
  [{ formatTag: 0x55 }, 'unsupported_media_type'],
  [{ bitDepth: 12 }, 'unsupported_media_type'],
  [{ sampleRate: 0 }, 'invalid_audio'],
  [{ sampleRate: 1_000_000 }, 'invalid_audio'],
  [{ channelCount: 0 }, 'invalid_audio'],
  [{ channelCount: 2, frameBytes: 1 }, 'invalid_audio'],
])('rejects the format %j with %s', async (format, code) => {
  await expect(audioDecoder.decodeFile(createWav(format))).rejects.toMatchObject({ code });
});

test('returns finite samples or an ApiError for any corrupted header', async () => {
  const mutationsArbitrary = fc.array(fc.tuple(fc.integer({ min: 12, max: 51 }), fc.nat(255)), { maxLength: 3 });
  await fc.assert(
    fc.asyncProperty(mutationsArbitrary, fc.nat(12), async (mutations, removedByteCount) => {
      const file = createWav();
      for (const [index, value] of mutations) file[index] = value;
      await audioDecoder.decodeFile(file.subarray(0, file.length - removedByteCount)).then(
        (samples) => expect(samples.every(Number.isFinite)).toBe(true),
        (error) => expect(error).toBeInstanceOf(ApiError),
      );
    }),
    { seed: 5, numRuns: 200 },
  );
});
