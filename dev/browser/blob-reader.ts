import { readBytes, type RangeReader } from '@translator-scanner/mobile/src/platform/file-store';

export function createBlobReader(blob: Blob): RangeReader {
  return {
    size: blob.size,
    readRange: (offset, length) => readBytes(blob.slice(offset, offset + length)),
    close: () => Promise.resolve(),
  };
}
