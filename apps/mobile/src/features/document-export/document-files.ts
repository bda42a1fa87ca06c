import { createFileName } from '../../domain/file-name';
import { getTranslatedText, joinPageTexts, type PageWithParagraphs } from '../../domain/pages/page-content';
import { buildPageHtml, createTranslatedPageBuilder } from '../../domain/pdf/page-html';
import type { PdfSource } from '../../domain/pdf/pdf-source';
import { createPrintedPdf } from '../../domain/pdf/printed-pdf';
import { createSearchablePdf } from '../../domain/pdf/searchable-pdf';
import type { PdfPrinter } from '../../platform/pdf-printer';
import type { SharedFile } from '../../platform/share-service';

export type ExportFormat = 'pdf' | 'searchablePdf' | 'text';

function createTextFile(title: string, pageTexts: string[]): SharedFile {
  const content = new TextEncoder().encode(`${joinPageTexts(pageTexts)}\n`);
  return { fileName: createFileName(title, 'txt'), mimeType: 'text/plain', content };
}

function createPdfFile(title: string, content: Uint8Array): SharedFile {
  return { fileName: createFileName(title, 'pdf'), mimeType: 'application/pdf', content };
}

export async function createDocumentFile(
  format: ExportFormat,
  source: PdfSource,
  { printHtml }: PdfPrinter,
): Promise<SharedFile> {
  if (format === 'text')
    return createTextFile(
      source.title,
      source.pages.map(({ text }) => text),
    );
  const content = format === 'pdf' ? createPrintedPdf(source, buildPageHtml, printHtml) : createSearchablePdf(source);
  return createPdfFile(source.title, await content);
}

export async function createTranslationFile(
  format: ExportFormat,
  source: PdfSource<PageWithParagraphs>,
  { printHtml }: PdfPrinter,
  target: string,
): Promise<SharedFile> {
  if (format === 'text') return createTextFile(source.title, source.pages.map(getTranslatedText));
  return createPdfFile(source.title, await createPrintedPdf(source, createTranslatedPageBuilder(target), printHtml));
}
