import { strFromU8, strToU8, Zip, ZipPassThrough } from 'fflate';
import { expect, test } from 'vitest';
import { extractEntry } from './extract-entry';
import { readZipDirectory } from './zip-directory';

const ZERO_CHUNK = new Uint8Array(2 ** 20);
const LARGE_ENTRY_CHUNK_COUNT = 4100;

/** `chunks` may repeat one array, so the file can be larger than the memory that it takes. */
function createChunkReader(chunks) {
  return {
    size: chunks.reduce((sum, chunk) => sum + chunk.length, 0),
    async readRange(offset, length) {
      let chunkEnd = 0;
      const parts = chunks.map((chunk) => {
        const start = offset - chunkEnd;
        chunkEnd += chunk.length;
        return chunk.subarray(Math.max(0, start), Math.max(0, start + length));
      });
      return Buffer.concat(parts);
    },
  };
}

test('reads sizes and offsets above 4 GiB', async () => {
  const chunks = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  const size = LARGE_ENTRY_CHUNK_COUNT * ZERO_CHUNK.length;
  const largeEntry = { filename: 'large.bin', size, crc: 0, compression: 0 };
  zip.add(largeEntry);
  for (let count = 1; count <= LARGE_ENTRY_CHUNK_COUNT; count++)
    largeEntry.ondata(null, ZERO_CHUNK, count === LARGE_ENTRY_CHUNK_COUNT);
  const lastEntry = new ZipPassThrough('last.txt');
  zip.add(lastEntry);
  lastEntry.push(strToU8('content'), true);
  zip.end();

  const reader = createChunkReader(chunks);
  const entries = await readZipDirectory(reader);
  expect(entries).toMatchObject([
    { size, compressedSize: size, headerOffset: 0 },
    { name: 'last.txt', size: 7 },
  ]);
  const texts = [];
  await extractEntry(reader, entries[1], async (chunk) => void texts.push(strFromU8(chunk)));
  expect(texts).toEqual(['content']);
});
