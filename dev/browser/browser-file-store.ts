import type { FileStore } from '@translator-scanner/mobile/src/platform/file-store';
import { runAndClose } from '@translator-scanner/mobile/src/platform/run-and-close';
import { createBlobReader } from './blob-reader';

type MovableFileHandle = FileSystemFileHandle & {
  move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
};

const objectUrlsByPath = new Map<string, string>();

/** All files are in one directory of the origin private file system, named by their URL-encoded path. */
async function getDirectory(): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle('files', { create: true });
}

async function getFileHandle(path: string, options?: FileSystemGetFileOptions): Promise<FileSystemFileHandle> {
  return (await getDirectory()).getFileHandle(encodeURIComponent(path), options);
}

function ignoreMissingFile(error: DOMException): undefined {
  if (error.name !== 'NotFoundError') throw error;
}

export const browserFileStore: FileStore = {
  writeFile: (path, content) => runAndClose(browserFileStore.openWriter(path), (writer) => writer.writeChunk(content)),
  openFile: async (path) => (await getFileHandle(path)).getFile(),
  async getFileUri(path) {
    const url = objectUrlsByPath.get(path) ?? URL.createObjectURL(await browserFileStore.openFile(path));
    objectUrlsByPath.set(path, url);
    return url;
  },
  async deleteFile(path) {
    URL.revokeObjectURL(objectUrlsByPath.get(path) ?? '');
    objectUrlsByPath.delete(path);
    await (await getDirectory()).removeEntry(encodeURIComponent(path)).catch(ignoreMissingFile);
  },
  getFileSize: (path) => browserFileStore.openFile(path).then(({ size }) => size, ignoreMissingFile),
  openReader: async (path) => createBlobReader(await browserFileStore.openFile(path)),
  async openWriter(path) {
    const stream = await (await getFileHandle(path, { create: true })).createWritable();
    return { writeChunk: (chunk) => stream.write(chunk as Uint8Array<ArrayBuffer>), close: () => stream.close() };
  },
  async moveFile(sourcePath, destinationPath) {
    if ((await browserFileStore.getFileSize(destinationPath)) !== undefined)
      throw new Error(`File ${destinationPath} already exists`);
    const handle = (await getFileHandle(sourcePath)) as MovableFileHandle;
    await handle.move(await getDirectory(), encodeURIComponent(destinationPath));
  },
  async deleteDirectory(path) {
    const paths = await Array.fromAsync((await getDirectory()).keys(), decodeURIComponent);
    await Promise.all(paths.filter((filePath) => filePath.startsWith(`${path}/`)).map(browserFileStore.deleteFile));
  },
  openTemporaryFile: async (uri) => (await fetch(uri)).blob(),
  openTemporaryReader: async (uri) => createBlobReader(await browserFileStore.openTemporaryFile(uri)),
  deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
};
