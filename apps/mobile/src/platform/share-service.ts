export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: Uint8Array;
}

export interface ShareService {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Shares a file of the `FileStore` under its own name. The receiver may still read it after this resolves. */
  shareStoredFile(path: string, mimeType: string): Promise<void>;
}
