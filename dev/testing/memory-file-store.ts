import type { FileStore, RangeReader } from '@translator-scanner/mobile/src/platform/file-store';
import { createBlobReader } from '../browser/blob-reader';

/** `files` is keyed by path, and by URI for temporary files. */
export function createMemoryFileStore(files: Map<string, Uint8Array>): FileStore {
  const getContent = (path: string): Uint8Array => {
    const content = files.get(path);
    if (!content) throw new Error(`File ${path} does not exist`);
    return content;
  };
  const openFile = async (path: string): Promise<Blob> => new Blob([getContent(path) as Uint8Array<ArrayBuffer>]);
  const openReader = async (path: string): Promise<RangeReader> => createBlobReader(await openFile(path));
  const deleteFile = async (path: string): Promise<void> => void files.delete(path);
  return {
    writeFile: async (path, content) => void files.set(path, content),
    getFileUri: async (path) => path,
    getFileSize: async (path) => files.get(path)?.length,
    openFile,
    openReader,
    async openWriter(path) {
      files.set(path, new Uint8Array());
      return {
        writeChunk: async (chunk) => void files.set(path, new Uint8Array(Buffer.concat([getContent(path), chunk]))),
        close: () => Promise.resolve(),
      };
    },
    async moveFile(sourcePath, destinationPath) {
      if (files.has(destinationPath)) throw new Error(`File ${destinationPath} already exists`);
      files.set(destinationPath, getContent(sourcePath)).delete(sourcePath);
    },
    deleteFile,
    async deleteDirectory(directory) {
      for (const path of files.keys()) if (path.startsWith(`${directory}/`)) files.delete(path);
    },
    openTemporaryFile: openFile,
    openTemporaryReader: openReader,
    deleteTemporaryFile: deleteFile,
  };
}
