import type { PdfPrinter } from '@translator-scanner/mobile/src/platform/pdf-printer';

export function createBrowserPdfPrinter(printServerUrl: string): PdfPrinter {
  return {
    async printHtml(html, pageSize) {
      const response = await fetch(`${printServerUrl}/print`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ html, ...pageSize }),
      });
      if (!response.ok) throw new Error(`The print server replied with HTTP ${response.status}`);
      return new Uint8Array(await response.arrayBuffer());
    },
  };
}
