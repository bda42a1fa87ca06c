import type { ShareService } from '@translator-scanner/mobile/src/platform/share-service';
import { copyText } from '@translator-scanner/mobile/src/ui/text-actions';
import { browserFileStore } from './browser-file-store';

const DOWNLOAD_URL_LIFETIME_MS = 60_000;

function downloadFile(fileName: string, mimeType: string, content: BlobPart): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
}

export const browserShareService: ShareService = {
  shareText: async (text) => copyText(text),
  shareFile: async ({ fileName, mimeType, content }) =>
    downloadFile(fileName, mimeType, content as Uint8Array<ArrayBuffer>),
  shareStoredFile: async (path, mimeType) =>
    downloadFile(path.slice(path.lastIndexOf('/') + 1), mimeType, await browserFileStore.openFile(path)),
};
