import { getDocument, OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';

interface PdfPageContent {
  width: number;
  height: number;
  imageCount: number;
  text: string;
  /** `x` and `y` are the start of the baseline, in points from the top left. */
  textItems: { text: string; x: number; y: number; width: number }[];
}

/** Reads each page of a PDF file with pdf.js. */
export async function readPdfPages(content: Uint8Array): Promise<PdfPageContent[]> {
  const loadingTask = getDocument({ data: new Uint8Array(content), stopAtErrors: true });
  const pdf = await loadingTask.promise;
  const pages = await Array.fromAsync({ length: pdf.numPages }, async (_, index) => {
    const page = await pdf.getPage(index + 1);
    const viewport = page.getViewport({ scale: 1 });
    const items = (await page.getTextContent()).items.filter((item) => 'str' in item);
    return {
      width: viewport.width,
      height: viewport.height,
      imageCount: (await page.getOperatorList()).fnArray.filter((operator) => operator === OPS.paintImageXObject)
        .length,
      text: items.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join(''),
      textItems: items.map(({ str, transform, width }) => {
        const [x, y] = viewport.convertToViewportPoint(transform[4], transform[5]);
        return { text: str, x, y, width };
      }),
    };
  });
  await loadingTask.destroy();
  return pages;
}
