import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import type { PdfPrinter } from '../pdf-printer';

export const nativePdfPrinter: PdfPrinter = {
  async printHtml(html, pageSize) {
    const file = new File((await printToFileAsync({ html, ...pageSize })).uri);
    return file.bytes().finally(() => file.delete());
  },
};
