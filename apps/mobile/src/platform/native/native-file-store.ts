import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { ChunkWriter, FileStore, RangeReader } from '../file-store';
import { runAndClose } from '../run-and-close';

const getFile = (path: string): File => new File(Paths.document, path);

function requireFile(file: File): File {
  if (!file.exists) throw new Error(`File ${file.name} does not exist`);
  return file;
}

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

// `File.slice` reads the whole file into memory.
function openReader(file: File): RangeReader {
  const handle = file.open(FileMode.ReadOnly);
  return {
    size: handle.size ?? file.size,
    async readRange(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: async () => handle.close(),
  };
}

// On Android, `File.write` ignores the short write that a full disk causes; a handle reports it.
async function openWriter(file: File): Promise<ChunkWriter> {
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    writeChunk: async (chunk) => (chunk.length > 0 ? handle.writeBytes(chunk) : undefined),
    close: async () => handle.close(),
  };
}

export function writeBytes(file: File, content: Uint8Array): Promise<void> {
  return runAndClose(openWriter(file), (writer) => writer.writeChunk(content));
}

export const nativeFileStore: FileStore = {
  writeFile: async (path, content) => writeBytes(getFile(path), content),
  openFile: async (path) => requireFile(getFile(path)),
  getFileUri: async (path) => getFile(path).uri,
  deleteFile: async (path) => deleteIfPresent(getFile(path)),
  getFileSize: async (path) => (getFile(path).exists ? getFile(path).size : undefined),
  openReader: async (path) => openReader(getFile(path)),
  openWriter: async (path) => openWriter(getFile(path)),
  async moveFile(sourcePath, destinationPath) {
    getFile(destinationPath).parentDirectory.create({ intermediates: true, idempotent: true });
    await getFile(sourcePath).move(getFile(destinationPath));
  },
  deleteDirectory: async (path) => deleteIfPresent(new Directory(Paths.document, path)),
  openTemporaryFile: async (uri) => requireFile(new File(uri)),
  openTemporaryReader: async (uri) => openReader(new File(uri)),
  // An Android `content:` URI is the user's own document, not a copy.
  deleteTemporaryFile: async (uri) => (uri.startsWith('content:') ? undefined : deleteIfPresent(new File(uri))),
};
