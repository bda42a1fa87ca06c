import { splitTextIntoChunks } from '@translator-scanner/contracts';
import createBidi from 'bidi-js';
import { getEnclosingBox, type OverlayBox } from '../overlay/geometry';
import { alignText } from '../pages/align-text';
import type { PageContent } from '../pages/page-content';

const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const UNPOSITIONED_LINE_LENGTH = 80;
const MIN_UNPOSITIONED_ROW_COUNT = 40;

const bidi = createBidi();

interface TextLayerLine {
  /** In visual order, from which text extractors derive the logical order. */
  text: string;
  box: OverlayBox;
}

function convertToVisualOrder(text: string): string {
  if (!RIGHT_TO_LEFT_PATTERN.test(text)) return text;
  // bidi-js reorders code units, which reverses the surrogate pairs in a right-to-left run.
  return bidi
    .getReorderedIndices(text, bidi.getEmbeddingLevels(text))
    .filter((index) => !/[\uDC00-\uDFFF]/.test(text.charAt(index)))
    .map((index) => String.fromCodePoint(text.codePointAt(index)!))
    .join('');
}

/** Spreads text that was typed on a page without recognized lines down that page. */
function stackUnpositionedText({ text, width, height }: PageContent): TextLayerLine[] {
  const chunks = splitTextIntoChunks(text, { maxLength: UNPOSITIONED_LINE_LENGTH });
  const rowHeight = height / Math.max(chunks.length + 2, MIN_UNPOSITIONED_ROW_COUNT);
  return chunks.map((chunk, index) => ({
    text: chunk.text,
    box: { left: 0.1 * width, top: (index + 1) * rowHeight, width: 0.8 * width, height: rowHeight, angle: 0 },
  }));
}

/** Places the edited text of `page` on the lines that were recognized. */
export function layoutTextLayer(page: PageContent): TextLayerLine[] {
  const lines = page.textBlocks.flatMap((block) => block.lines);
  const positionedLines = alignText(
    page.text,
    lines.map(({ text }) => text),
  ).map((text, index) => {
    const box = getEnclosingBox([lines[index]!]);
    // Extractors break a sloping line into fragments, so each baseline is turned to the nearest axis.
    return { text, box: { ...box, angle: (Math.round(box.angle / (Math.PI / 2)) * Math.PI) / 2 } };
  });
  return (lines.length > 0 ? positionedLines : stackUnpositionedText(page))
    .filter(({ text }) => text !== '')
    .map(({ text, box }) => ({ text: convertToVisualOrder(text.replace(/\s+/g, ' ')), box }));
}
