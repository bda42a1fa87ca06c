import { PDFDocument } from '@cantoo/pdf-lib';
import { toBase64 } from '@exodus/bytes/base64.js';
import { buildPrintDocument } from '../html';
import type { Size } from '../overlay/geometry';
import type { PageContent } from '../pages/page-content';
import { PAGE_CSS, type PageHtmlBuilder } from './page-html';
import { createPdfDocument, type PdfSource } from './pdf-source';

/** A web view holds several copies of a print job's HTML, which includes the images in base64. */
export const MAX_PRINT_HTML_BYTES = 8 * 1024 * 1024;
/** Bounds the decoded images of one print job, at up to 23 MB each. */
const MAX_PAGES_PER_PRINT_JOB = 10;
const PAGE_MARGIN_POINTS = 32;

/** An upper bound on the UTF-8 length, without encoding megabytes of base64. */
function estimateByteLength(html: string): number {
  return html.length + 2 * (html.match(/[^ -~]/g)?.length ?? 0);
}

/** Prints the pages in jobs that each stay within `MAX_PRINT_HTML_BYTES`, and merges the results. */
export async function createPrintedPdf<Page extends PageContent>(
  { title, pages, paperSize, readImage }: PdfSource<Page>,
  buildSection: PageHtmlBuilder<Page>,
  printHtml: (html: string, pageSize: Size) => Promise<Uint8Array>,
): Promise<Uint8Array> {
  const pdf = await createPdfDocument(title);
  // iOS and Android treat CSS page margins differently, so only the printable area is printed, and then enlarged.
  const area = {
    width: Math.floor(paperSize.width - 2 * PAGE_MARGIN_POINTS),
    height: Math.floor(paperSize.height - 2 * PAGE_MARGIN_POINTS),
  };
  const buildHtml = (body: string): string => buildPrintDocument({ title, pageSize: area, css: PAGE_CSS, body });
  const sectionBudget = MAX_PRINT_HTML_BYTES - estimateByteLength(buildHtml(''));
  let job = { sections: [] as string[], byteLength: 0 };
  const printJob = async (): Promise<void> => {
    const printed = await PDFDocument.load(await printHtml(buildHtml(job.sections.join('')), area));
    for (const sheet of await pdf.copyPages(printed, printed.getPageIndices())) {
      const box = [-PAGE_MARGIN_POINTS, -PAGE_MARGIN_POINTS, paperSize.width, paperSize.height] as const;
      sheet.setMediaBox(...box);
      sheet.setCropBox(...box);
      pdf.addPage(sheet);
    }
    job = { sections: [], byteLength: 0 };
  };

  for (const [pageIndex, page] of pages.entries()) {
    const section = buildSection(page, `data:image/jpeg;base64,${toBase64(await readImage(page, pageIndex))}`, area);
    const byteLength = estimateByteLength(section);
    const isJobFull = job.byteLength + byteLength > sectionBudget || job.sections.length === MAX_PAGES_PER_PRINT_JOB;
    if (isJobFull && job.sections.length > 0) await printJob();
    job.sections.push(section);
    job.byteLength += byteLength;
  }
  await printJob();
  return pdf.save();
}
