export interface PdfPrinter {
  /** Returns a PDF file. `pageSize` is in points. */
  printHtml(html: string, pageSize: { width: number; height: number }): Promise<Uint8Array>;
}
