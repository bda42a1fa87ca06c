export interface RangeReader {
  size: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readRange(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface ChunkWriter {
  writeChunk(chunk: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** The app's files. A `path` is relative to the document directory; a `uri` comes from a camera, recorder or picker. */
export interface FileStore {
  /** Creates missing parent directories. */
  writeFile(path: string, content: Uint8Array): Promise<void>;
  /** The result is also valid as a multipart part. Rejects when the file does not exist. */
  openFile(path: string): Promise<Blob>;
  /** Returns a URI for an image view or an audio player. */
  getFileUri(path: string): Promise<string>;
  /** Succeeds when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Returns undefined when the file does not exist. */
  getFileSize(path: string): Promise<number | undefined>;
  /** Reads a file that may not fit in memory. Rejects when the file does not exist. */
  openReader(path: string): Promise<RangeReader>;
  /** Creates or truncates the file, and creates missing parent directories. */
  openWriter(path: string): Promise<ChunkWriter>;
  /** Renames atomically and creates missing parent directories. Rejects when `destinationPath` exists. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes recursively. Succeeds when the directory does not exist. */
  deleteDirectory(path: string): Promise<void>;
  openTemporaryFile(uri: string): Promise<Blob>;
  openTemporaryReader(uri: string): Promise<RangeReader>;
  deleteTemporaryFile(uri: string): Promise<void>;
}

export async function readBytes(file: Blob | Promise<Blob>): Promise<Uint8Array> {
  return new Uint8Array(await (await file).arrayBuffer());
}

/** A failed deletion is ignored, because the system clears temporary files. */
export function runAndDeleteTemporaryFile<T>(
  fileStore: FileStore,
  uri: string,
  operation: () => Promise<T>,
): Promise<T> {
  return operation().finally(() => fileStore.deleteTemporaryFile(uri).catch(() => undefined));
}
