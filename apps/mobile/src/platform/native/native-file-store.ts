import { File, Paths } from 'expo-file-system';
import type { FileStore } from '../file-store';

function requireFile(file: File): File {
  if (!file.exists) throw new Error(`File ${file.name} does not exist`);
  return file;
}

function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

export const nativeFileStore: FileStore = {
  async writeFile(path, content) {
    const file = new File(Paths.document, path);
    file.create({ intermediates: true, overwrite: true });
    await file.write(content);
  },
  openFile: async (path) => requireFile(new File(Paths.document, path)),
  getFileUri: async (path) => new File(Paths.document, path).uri,
  deleteFile: async (path) => deleteIfPresent(new File(Paths.document, path)),
  openTemporaryFile: async (uri) => requireFile(new File(uri)),
  deleteTemporaryFile: async (uri) => deleteIfPresent(new File(uri)),
};
