import { PDFDocument } from '@cantoo/pdf-lib';
import type { Size } from '../overlay/geometry';
import type { PageContent } from '../pages/page-content';

export interface PdfSource<Page extends PageContent = PageContent> {
  title: string;
  pages: Page[];
  /** Portrait, in points. */
  paperSize: Size;
  /** Returns the page's JPEG file. Called once per page, in order. */
  readImage: (page: Page, pageIndex: number) => Promise<Uint8Array>;
}

export async function createPdfDocument(title: string): Promise<PDFDocument> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(title);
  return pdf;
}
