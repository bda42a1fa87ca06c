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
  openTemporaryFile(uri: string): Promise<Blob>;
  deleteTemporaryFile(uri: string): Promise<void>;
}

export async function readBytes(file: Blob | Promise<Blob>): Promise<Uint8Array> {
  return new Uint8Array(await (await file).arrayBuffer());
}
