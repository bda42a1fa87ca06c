import { MAX_CLIP_DURATION_MS } from '@translator-scanner/contracts';
import { ApiError } from '../../api-error.ts';

/** A recorder stops some time after its timer fires. */
const DURATION_TOLERANCE_MS = 3000;
const MIN_SAMPLE_RATE = 8000;
const MAX_SAMPLE_RATE = 192_000;
const MAX_CHANNEL_COUNT = 8;
const MAX_CHUNK_COUNT = 64;
const RIFF_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const EXTENSIBLE_FORMAT_TAG = 0xfffe;
/** Integer PCM, floating-point PCM, A-law and µ-law. */
const BIT_DEPTHS_BY_FORMAT_TAG: Record<number, number[]> = { 1: [8, 16, 24, 32], 3: [32, 64], 6: [8], 7: [8] };

function createCorruptFileError(reason: string): ApiError {
  return new ApiError('invalid_audio', `The WAV file is corrupt: ${reason}`);
}

/** Returns the "fmt " and "data" chunks, each with its header. */
function findAudioChunks(file: Buffer): { formatChunk: Buffer; dataChunk: Buffer } {
  let formatChunk: Buffer | undefined;
  let remainder = file.subarray(RIFF_HEADER_BYTES);
  for (let index = 0; index < MAX_CHUNK_COUNT && remainder.length >= CHUNK_HEADER_BYTES; index++) {
    const chunkId = remainder.toString('latin1', 0, 4);
    const byteCount = remainder.readUInt32LE(4);
    const chunk = remainder.subarray(0, CHUNK_HEADER_BYTES + byteCount);
    // A recorder writes the size when it stops. Until then it is 0 or exceeds the file.
    if (chunkId === 'data' && formatChunk) return { formatChunk, dataChunk: byteCount === 0 ? remainder : chunk };
    if (chunkId === 'fmt ' && chunk.length >= 24 && byteCount % 2 === 0) formatChunk = chunk;
    remainder = remainder.subarray(chunk.length + (byteCount % 2));
  }
  throw createCorruptFileError('expected a "fmt " chunk followed by a "data" chunk');
}

function readAudioFormat(formatChunk: Buffer): { sampleRate: number; frameBytes: number } {
  const isExtensible = formatChunk.readUInt16LE(8) === EXTENSIBLE_FORMAT_TAG && formatChunk.length >= 48;
  const formatTag = formatChunk.readUInt16LE(isExtensible ? 32 : 8);
  const channelCount = formatChunk.readUInt16LE(10);
  const sampleRate = formatChunk.readUInt32LE(12);
  const frameBytes = formatChunk.readUInt16LE(20);
  const bitDepth = formatChunk.readUInt16LE(22);
  if (!BIT_DEPTHS_BY_FORMAT_TAG[formatTag]?.includes(bitDepth)) {
    throw new ApiError(
      'unsupported_media_type',
      `The WAV file has format tag ${formatTag} and bit depth ${bitDepth}; expected PCM, A-law or µ-law`,
    );
  }
  if (
    sampleRate < MIN_SAMPLE_RATE ||
    sampleRate > MAX_SAMPLE_RATE ||
    channelCount < 1 ||
    channelCount > MAX_CHANNEL_COUNT
  ) {
    throw new ApiError(
      'invalid_audio',
      `The WAV file has ${channelCount} channels at ${sampleRate} Hz; expected 1 to ${MAX_CHANNEL_COUNT} channels at ${MIN_SAMPLE_RATE} to ${MAX_SAMPLE_RATE} Hz`,
    );
  }
  if (frameBytes !== (channelCount * bitDepth) / 8) {
    throw createCorruptFileError(
      `block size ${frameBytes} does not match ${channelCount} channels of ${bitDepth} bits`,
    );
  }
  return { sampleRate, frameBytes };
}

/**
 * Checks the format and duration from the header alone, which bounds the decoder's time and memory.
 * Returns a transferable copy of the file without its metadata chunks.
 */
export function validateWav(file: Buffer): Uint8Array<ArrayBuffer> {
  const riffHeader = file.subarray(0, RIFF_HEADER_BYTES);
  if (file.length === 0) throw new ApiError('invalid_audio', 'The audio file is empty');
  if (!/^RIFF.{4}WAVE$/s.test(riffHeader.toString('latin1'))) {
    throw new ApiError('unsupported_media_type', 'The audio file is not a WAV file');
  }
  const { formatChunk, dataChunk } = findAudioChunks(file);
  const { sampleRate, frameBytes } = readAudioFormat(formatChunk);
  const durationSeconds = Math.floor((dataChunk.length - CHUNK_HEADER_BYTES) / frameBytes) / sampleRate;
  if (durationSeconds === 0) throw new ApiError('invalid_audio', 'The WAV file contains no samples');
  if (durationSeconds * 1000 > MAX_CLIP_DURATION_MS + DURATION_TOLERANCE_MS) {
    throw new ApiError(
      'payload_too_large',
      `The audio is ${durationSeconds.toFixed(1)} s long; the limit is ${MAX_CLIP_DURATION_MS / 1000} s`,
    );
  }
  const header = Buffer.concat([riffHeader, formatChunk]);
  const output = new Uint8Array(header.length + dataChunk.length);
  output.set(header);
  output.set(dataChunk, header.length);
  return output;
}
