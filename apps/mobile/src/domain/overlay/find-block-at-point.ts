import { getBounds, type Point, type TextBlock } from '@translator-scanner/contracts';
import { getLineBounds, getReadingAngle } from './geometry';

/** Returns the index of the block nearest to `point`, or undefined when none is within `maxDistance` pixels. */
export function findBlockAtPoint(
  blocks: Pick<TextBlock, 'lines'>[],
  point: Point,
  maxDistance: number,
): number | undefined {
  // The distance is negative inside a block, which decides between overlapping blocks.
  const distances = blocks.map(({ lines }) => {
    const angle = getReadingAngle(lines);
    const { left, top, right, bottom } = getLineBounds(lines, angle);
    const { left: x, top: y } = getBounds([point], angle);
    return Math.max(left - x, x - right, top - y, y - bottom);
  });
  const minDistance = Math.min(...distances);
  return minDistance <= maxDistance ? distances.indexOf(minDistance) : undefined;
}
