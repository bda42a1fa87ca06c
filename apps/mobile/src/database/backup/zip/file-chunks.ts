import { ZipPassThrough } from 'fflate';
import type { RangeReader } from '../../../platform/file-store';

const DEFAULT_CHUNK_SIZE = 2 ** 20;

export type ChunkHandler = (chunk: Uint8Array) => Promise<void>;

/** Passes a byte range, by default the whole file, to `handleChunk` one chunk at a time. */
export async function readChunks(
  reader: RangeReader,
  handleChunk: ChunkHandler,
  { offset = 0, size = reader.size, chunkSize = DEFAULT_CHUNK_SIZE } = {},
): Promise<void> {
  for (let position = 0; position < size; position += chunkSize)
    await handleChunk(await reader.readRange(offset + position, Math.min(chunkSize, size - position)));
}

/** Returns the CRC-32 of the chunks that `produceChunks` passes to its argument. */
export async function computeCrc(produceChunks: (addChunk: ChunkHandler) => Promise<void>): Promise<number> {
  const stream = new ZipPassThrough('');
  stream.ondata = () => undefined;
  await produceChunks(async (chunk) => stream.push(chunk));
  stream.push(new Uint8Array(), true);
  return stream.crc >>> 0;
}
