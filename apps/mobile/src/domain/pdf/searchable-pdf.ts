import {
  beginText,
  endText,
  setFontAndSize,
  setTextMatrix,
  setTextRenderingMode,
  showText,
  TextRenderingMode,
  type PDFOperator,
  type PDFPage,
} from '@cantoo/pdf-lib';
import type { PageContent } from '../pages/page-content';
import { FONT_ASCENT, FONT_DESCENT } from './glyphless-font';
import { createPdfDocument, type PdfSource } from './pdf-source';
import { layoutTextLayer } from './text-layer';
import { TextLayerFont } from './text-layer-font';

/** Font sizes per height of a line box, which includes the detector's padding. */
const FONT_SIZE_RATIO = 0.7;
/** Extractors merge the words of narrower text, so a crowded line gets a smaller font instead. */
const MIN_STRETCH = 0.8;
const MAX_STRETCH = 2;
/** From the middle of a line to its baseline, in font sizes. */
const BASELINE_OFFSET = (FONT_ASCENT + FONT_DESCENT) / 2000;

function drawTextLayer(pdfPage: PDFPage, page: PageContent, font: TextLayerFont): void {
  const scale = pdfPage.getWidth() / page.width;
  const fontName = pdfPage.node.newFontDictionary('Text', font.reference);
  const operators = layoutTextLayer(page).flatMap(({ text, box }): PDFOperator[] => {
    const { codes, width: textWidth } = font.encodeText(text);
    const [width, height] = [scale * Math.max(1, box.width), scale * Math.max(1, box.height)];
    const fontSize = Math.min(FONT_SIZE_RATIO * height, width / textWidth / MIN_STRETCH);
    const stretch = Math.min(MAX_STRETCH, width / textWidth / fontSize);
    // The y axis of a PDF points up.
    const [cosine, sine] = [Math.round(Math.cos(box.angle)), Math.round(-Math.sin(box.angle))];
    const x = scale * box.left + width / 2 - (cosine * width) / 2 + sine * BASELINE_OFFSET * fontSize;
    const y = scale * (page.height - box.top) - height / 2 - (sine * width) / 2 - cosine * BASELINE_OFFSET * fontSize;
    return [
      setFontAndSize(fontName, fontSize),
      setTextMatrix(stretch * cosine, stretch * sine, -sine, cosine, x, y),
      showText(codes),
    ];
  });
  pdfPage.pushOperators(beginText(), setTextRenderingMode(TextRenderingMode.Invisible), ...operators, endText());
}

/** Returns a PDF with one page per scan: its JPEG file unchanged, under invisible text that can be searched and copied. */
export async function createSearchablePdf({ title, pages, paperSize, readImage }: PdfSource): Promise<Uint8Array> {
  const pdf = await createPdfDocument(title);
  const font = new TextLayerFont(pdf.context);
  for (const [pageIndex, page] of pages.entries()) {
    const image = await pdf.embedJpg(await readImage(page, pageIndex));
    const { width, height } = image.scaleToFit(paperSize.height, paperSize.height);
    const pdfPage = pdf.addPage([width, height]);
    pdfPage.drawImage(image, { width, height });
    drawTextLayer(pdfPage, page, font);
  }
  font.embedFont();
  return pdf.save();
}
