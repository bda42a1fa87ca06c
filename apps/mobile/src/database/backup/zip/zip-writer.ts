import { Zip, ZipPassThrough } from 'fflate';
import type { ChunkWriter } from '../../../platform/file-store';
import type { ChunkHandler } from './file-chunks';

interface ZipWriter {
  addEntry(name: string, produceChunks: (addChunk: ChunkHandler) => Promise<void>): Promise<void>;
  writeDirectory(): Promise<void>;
}

/** Entries are not compressed: most bytes are JPEG data, and DEFLATE is slow without a JIT compiler. */
export function createZipWriter(writer: ChunkWriter): ZipWriter {
  const outputChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    outputChunks.push(chunk);
  });
  const flushOutput = async (): Promise<void> => {
    for (const chunk of outputChunks.splice(0)) await writer.writeChunk(chunk);
  };
  return {
    async addEntry(name, produceChunks) {
      const entry = new ZipPassThrough(name);
      zip.add(entry);
      await produceChunks((chunk) => {
        entry.push(chunk);
        return flushOutput();
      });
      entry.push(new Uint8Array(), true);
    },
    writeDirectory() {
      zip.end();
      return flushOutput();
    },
  };
}
