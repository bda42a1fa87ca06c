import type { ShareService } from '@translator-scanner/mobile/src/platform/share-service';
import { copyText } from '@translator-scanner/mobile/src/ui/text-actions';

const DOWNLOAD_URL_LIFETIME_MS = 60_000;

export const browserShareService: ShareService = {
  shareText: async (text) => copyText(text),
  async shareFile({ fileName, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content as Uint8Array<ArrayBuffer>], { type: mimeType }));
    link.download = fileName;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
  },
};
