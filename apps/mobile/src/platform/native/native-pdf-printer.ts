import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import type { PdfPrinter } from '../pdf-printer';

export const nativePdfPrinter: PdfPrinter = {
  async printHtml(html, pageSize) {
    // Without `textZoom`, Android applies the system's font size setting to the printed text.
    const file = new File((await printToFileAsync({ html, ...pageSize, textZoom: 100 })).uri);
    return file.bytes().finally(() => file.delete());
  },
};
