import type { Bounds, TextLine } from '@translator-scanner/contracts';
import { getLineBounds, type Size } from './geometry';

export type TextAlignment = 'left' | 'center' | 'right';
type Span = Pick<Bounds, 'left' | 'right'>;

/** The fraction of a line box's height that is padding on each side of the glyphs. */
const LINE_PADDING = 0.25;
const ALIGNMENT_FRACTIONS: Record<TextAlignment, number> = { left: 0, center: 0.5, right: 1 };

/** Returns the alignment that `row` shares with the most of `rows`, or `defaultAlignment` on a tie. */
export function detectAlignment(
  row: Span,
  rows: Span[],
  tolerance: number,
  defaultAlignment: TextAlignment,
): TextAlignment {
  const countAlignedRows = (alignment: TextAlignment): number => {
    const getAnchor = ({ left, right }: Span): number => left + (right - left) * ALIGNMENT_FRACTIONS[alignment];
    return rows.filter((other) => Math.abs(getAnchor(other) - getAnchor(row)) < tolerance).length;
  };
  return (['left', 'center', 'right'] as const).reduce(
    (best, alignment) => (countAlignedRows(alignment) > countAlignedRows(best) ? alignment : best),
    defaultAlignment,
  );
}

export function overlapsVertically(bounds: Bounds, line: Bounds): boolean {
  const padding = LINE_PADDING * (line.bottom - line.top);
  return line.top + padding < bounds.bottom && line.bottom - padding > bounds.top;
}

/** Returns where the center line of `bounds` enters and leaves the image. */
function findImageSpan({ top, bottom }: Bounds, angle: number, { width, height }: Size): Span {
  const [cosine, sine, offset] = [Math.cos(angle), Math.sin(angle), (top + bottom) / 2];
  const xCrossings = [0, width].map((x) => (x + offset * sine) / cosine);
  const yCrossings = [0, height].map((y) => (y - offset * cosine) / (sine || Number.EPSILON));
  return {
    left: Math.max(Math.min(...xCrossings), Math.min(...yCrossings)),
    right: Math.min(Math.max(...xCrossings), Math.max(...yCrossings)),
  };
}

/** Returns how far `bounds` can extend along `angle` before it meets one of `obstacles` or the image's edge. */
export function findFreeSpan(bounds: Bounds, angle: number, obstacles: TextLine[], imageSize: Size): Span {
  let { left, right } = findImageSpan(bounds, angle, imageSize);
  for (const obstacle of obstacles.map((line) => getLineBounds([line], angle))) {
    if (!overlapsVertically(bounds, obstacle)) continue;
    if (obstacle.left < bounds.left) left = Math.max(left, obstacle.right);
    if (obstacle.right > bounds.right) right = Math.min(right, obstacle.left);
  }
  return { left: Math.min(left, bounds.left), right: Math.max(right, bounds.right) };
}

/** Resizes `bounds` to at most `requestedWidth` within `span`, keeping its `alignment` edge where possible. */
export function resizeWithinSpan(bounds: Bounds, requestedWidth: number, span: Span, alignment: TextAlignment): Bounds {
  const width = Math.min(requestedWidth, span.right - span.left);
  const alignedLeft = bounds.left - (width - (bounds.right - bounds.left)) * ALIGNMENT_FRACTIONS[alignment];
  const left = Math.max(span.left, Math.min(alignedLeft, span.right - width));
  return { ...bounds, left, right: left + width };
}
