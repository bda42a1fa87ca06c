import { Inflate } from 'fflate';
import type { RangeReader } from '../../../platform/file-store';
import { ArchiveError } from '../archive-error';
import { computeCrc, readChunks, type ChunkHandler } from './file-chunks';
import { readDataOffset, type ZipEntry } from './zip-directory';

const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
/** DEFLATE expands at most 1,032 times, which bounds the output of one chunk. */
const COMPRESSED_CHUNK_SIZE = 32 * 2 ** 10;

async function decompressEntry(reader: RangeReader, entry: ZipEntry, handleChunk: ChunkHandler): Promise<void> {
  const range = { offset: await readDataOffset(reader, entry), size: entry.compressedSize };
  if (entry.compressionMethod === STORED_METHOD) return readChunks(reader, handleChunk, range);
  if (entry.compressionMethod !== DEFLATE_METHOD)
    throw new ArchiveError('unsupportedCompression', `Entry ${entry.name} uses method ${entry.compressionMethod}`);
  const outputChunks: Uint8Array[] = [];
  const inflate = new Inflate((chunk) => outputChunks.push(chunk));
  const inflateChunk: ChunkHandler = async (compressedChunk) => {
    try {
      inflate.push(compressedChunk);
    } catch (cause) {
      throw new ArchiveError('corrupt', `Entry ${entry.name} is not a DEFLATE stream`, { cause });
    }
    for (const chunk of outputChunks.splice(0)) await handleChunk(chunk);
  };
  await readChunks(reader, inflateChunk, { ...range, chunkSize: COMPRESSED_CHUNK_SIZE });
}

/** Passes at most `entry.size` bytes to `handleChunk`, and rejects unless their size and checksum match `entry`. */
export async function extractEntry(reader: RangeReader, entry: ZipEntry, handleChunk: ChunkHandler): Promise<void> {
  if (entry.isEncrypted) throw new ArchiveError('encrypted', `Entry ${entry.name} is encrypted`);
  let size = 0;
  const crc = await computeCrc((addChunk) =>
    decompressEntry(reader, entry, async (chunk) => {
      size += chunk.length;
      if (size > entry.size) throw new ArchiveError('corrupt', `Entry ${entry.name} exceeds ${entry.size} bytes`);
      await Promise.all([handleChunk(chunk), addChunk(chunk)]);
    }),
  );
  if (size !== entry.size || crc !== entry.crc)
    throw new ArchiveError('corrupt', `Entry ${entry.name} does not match its size or checksum`);
}
