import { getBoxHeight, isRightToLeft, type TextBlock, type TextLine } from '@translator-scanner/contracts';
import { estimateTextWidth, fitFontSize, LINE_HEIGHT } from './fit-text';
import {
  createOverlayBox,
  getEnclosingBox,
  getLineBounds,
  getReadingAngle,
  type OverlayBox,
  type Size,
} from './geometry';
import { removePrice, splitMenuRow } from './menu-row';
import { selectReadableColor } from './readable-color';
import { detectAlignment, findFreeSpan, overlapsVertically, resizeWithinSpan, type TextAlignment } from './text-area';
import { isVerticalWriting, orientLines } from './vertical-writing';

/** Font sizes per height of a line box, which includes the detector's padding. */
const FONT_SIZE_RATIO = 0.76;
const SIMILAR_HEIGHT_TOLERANCE = 0.2;
/** In font sizes. */
const TEXT_PADDING = 0.15;
/** A translation shrinks to this fraction of the original size before its box grows. */
const MIN_SIZE_BEFORE_GROWTH = 0.8;
const MAX_WIDTH_GROWTH = 1.8;
/** Upright text replaces vertical text when it reaches this fraction of the size of sideways text. */
const MIN_UPRIGHT_SIZE = 0.45;

export interface OverlayPage extends Size {
  /** Every block of the image. A translation does not grow over them. */
  blocks: readonly Pick<TextBlock, 'lines'>[];
  target: string;
}

/** Fill `covers` and `textBox` with `backgroundColor`, then wrap `text` in `textBox`, centered vertically. */
export interface BlockOverlay {
  covers: OverlayBox[];
  textBox: OverlayBox;
  /** Inside the left and right edges of `textBox`. All lengths are in image pixels. */
  padding: number;
  text: string;
  fontSize: number;
  lineHeight: number;
  textAlign: TextAlignment;
  direction: 'ltr' | 'rtl';
  textColor: string;
  backgroundColor: string;
}

type TextArea = Pick<BlockOverlay, 'textBox' | 'textAlign'>;

function getLineHeight({ cornerPoints }: TextLine): number {
  return getBoxHeight(cornerPoints);
}

/** Line boxes vary with ascenders and descenders, so all of the page's lines of a similar height are averaged. */
function estimateFontSize(lines: TextLine[], page: OverlayPage): number {
  const computeMean = (values: number[]): number => values.reduce((sum, value) => sum + value, 0) / values.length;
  const blockHeight = computeMean(lines.map(getLineHeight));
  const similarHeights = page.blocks
    .flatMap((block) => block.lines.map(getLineHeight))
    .filter((height) => Math.abs(height - blockHeight) < SIMILAR_HEIGHT_TOLERANCE * blockHeight);
  return FONT_SIZE_RATIO * computeMean([blockHeight, ...similarHeights]);
}

/** The label takes the space up to its price, and never covers it. */
function findLabelArea(lines: TextLine[], priceLines: TextLine[], textWidth: number): TextArea {
  const angle = getReadingAngle(lines);
  const bounds = getLineBounds(lines, angle);
  const price = getLineBounds(priceLines, angle);
  const textAlign = price.left + price.right > bounds.left + bounds.right ? 'left' : 'right';
  const span = textAlign === 'left' ? { ...bounds, right: price.left } : { ...bounds, left: price.right };
  const area = span.left < span.right ? resizeWithinSpan(bounds, textWidth, span, textAlign) : bounds;
  return { textBox: createOverlayBox(area, angle), textAlign };
}

/** A paragraph keeps its bounds. A single row may grow into the free space beside it. */
function findTextArea(lines: TextLine[], textWidth: number, fontSize: number, page: OverlayPage): TextArea {
  const angle = getReadingAngle(lines);
  const bounds = getLineBounds(lines, angle);
  const rows = lines.map((line) => getLineBounds([line], angle));
  if (rows.some((row) => !overlapsVertically(rows[0]!, row))) {
    const isCentered = detectAlignment(bounds, rows, fontSize / 2, 'left') === 'center';
    return {
      textBox: createOverlayBox(bounds, angle),
      textAlign: isCentered ? 'center' : isRightToLeft(page.target) ? 'right' : 'left',
    };
  }
  const blockBounds = page.blocks.map((block) => getLineBounds(block.lines, angle));
  const textAlign = detectAlignment(bounds, blockBounds, fontSize / 2, 'center');
  const width = bounds.right - bounds.left;
  const requestedWidth = Math.max(width, Math.min(textWidth * MIN_SIZE_BEFORE_GROWTH, width * MAX_WIDTH_GROWTH));
  const span = findFreeSpan(
    bounds,
    angle,
    page.blocks.flatMap((block) => block.lines),
    page,
  );
  return { textBox: createOverlayBox(resizeWithinSpan(bounds, requestedWidth, span, textAlign), angle), textAlign };
}

function findUprightArea(lines: TextLine[]): TextArea {
  const angle = getReadingAngle(lines) - Math.PI / 2;
  return { textBox: createOverlayBox(getLineBounds(lines, angle), angle), textAlign: 'center' };
}

/** Returns undefined when there is nothing to draw: `block` has no position, or `translation` equals its text. */
export function layoutBlock(
  block: Omit<TextBlock, 'warnings'>,
  translation: string,
  { blocks, ...pageOptions }: OverlayPage,
): BlockOverlay | undefined {
  const { label, labelLines: lines, price, priceLines } = splitMenuRow({ ...block, lines: orientLines(block.lines) });
  const text = removePrice(translation, price).replace(/\s+/g, ' ').trim();
  if (lines.length === 0 || text === '' || text === label) return undefined;

  const page = { ...pageOptions, blocks: blocks.map((other) => ({ lines: orientLines(other.lines) })) };
  const covers = lines.map((line) => getEnclosingBox([line]));
  const originalSize = estimateFontSize(lines, page);
  const padding = TEXT_PADDING * originalSize;
  const textWidth = estimateTextWidth(text) * originalSize + 2 * padding;
  const fitText = (area: TextArea): TextArea & { fontSize: number } => ({
    ...area,
    fontSize: fitFontSize(text, { ...area.textBox, width: area.textBox.width - 2 * padding }, originalSize),
  });
  const aligned = fitText(
    price ? findLabelArea(lines, priceLines, textWidth) : findTextArea(lines, textWidth, originalSize, page),
  );
  const upright = isVerticalWriting(block.lines) ? fitText(findUprightArea(lines)) : undefined;
  const fitted = upright && upright.fontSize >= MIN_UPRIGHT_SIZE * aligned.fontSize ? upright : aligned;
  return {
    ...fitted,
    covers,
    padding,
    text,
    lineHeight: fitted.fontSize * LINE_HEIGHT,
    direction: isRightToLeft(page.target) ? 'rtl' : 'ltr',
    textColor: selectReadableColor(block.textColor, block.backgroundColor),
    backgroundColor: block.backgroundColor,
  };
}
