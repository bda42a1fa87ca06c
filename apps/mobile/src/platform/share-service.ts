export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: Uint8Array;
}

export interface ShareService {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}
