import type { FileStore } from '@translator-scanner/mobile/src/platform/file-store';

const objectUrlsByPath = new Map<string, string>();

/** All files are in one directory of the origin private file system, named by their URL-encoded path. */
async function getDirectory(): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle('files', { create: true });
}

async function getFileHandle(path: string, options?: FileSystemGetFileOptions): Promise<FileSystemFileHandle> {
  return (await getDirectory()).getFileHandle(encodeURIComponent(path), options);
}

export const browserFileStore: FileStore = {
  async writeFile(path, content) {
    const stream = await (await getFileHandle(path, { create: true })).createWritable();
    await stream.write(content as Uint8Array<ArrayBuffer>);
    await stream.close();
  },
  openFile: async (path) => (await getFileHandle(path)).getFile(),
  async getFileUri(path) {
    const url = objectUrlsByPath.get(path) ?? URL.createObjectURL(await browserFileStore.openFile(path));
    objectUrlsByPath.set(path, url);
    return url;
  },
  async deleteFile(path) {
    URL.revokeObjectURL(objectUrlsByPath.get(path) ?? '');
    objectUrlsByPath.delete(path);
    await (await getDirectory()).removeEntry(encodeURIComponent(path)).catch((error: DOMException) => {
      if (error.name !== 'NotFoundError') throw error;
    });
  },
  openTemporaryFile: async (uri) => (await fetch(uri)).blob(),
  deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
};
