import type { TextLine } from '@translator-scanner/contracts';
import { getBounds, getLineBounds, type Bounds, type Size } from './geometry';

export type TextAlignment = 'left' | 'center' | 'right';
type Span = Pick<Bounds, 'left' | 'right'>;

/** The fraction of a line box's height that is padding on each side of the glyphs. */
const LINE_PADDING = 0.25;
const ALIGNMENT_FRACTIONS: Record<TextAlignment, number> = { left: 0, center: 0.5, right: 1 };

/** Returns the alignment that `rows` share, or undefined when they share none or several. */
export function detectAlignment(rows: Span[], tolerance: number): TextAlignment | undefined {
  const alignments = (['left', 'center', 'right'] as const).filter((alignment) => {
    const anchors = rows.map(({ left, right }) => left + (right - left) * ALIGNMENT_FRACTIONS[alignment]);
    return Math.max(...anchors) - Math.min(...anchors) < tolerance;
  });
  return alignments.length === 1 ? alignments[0] : undefined;
}

export function overlapsVertically(bounds: Bounds, line: Bounds): boolean {
  const padding = LINE_PADDING * (line.bottom - line.top);
  return line.top + padding < bounds.bottom && line.bottom - padding > bounds.top;
}

/** Returns how far `bounds` can extend along `angle` before it meets one of `obstacles` or the image's edge. */
export function findFreeSpan(bounds: Bounds, angle: number, obstacles: TextLine[], { width, height }: Size): Span {
  let { left, right } = getBounds(
    [
      [0, 0],
      [width, 0],
      [width, height],
      [0, height],
    ],
    angle,
  );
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
