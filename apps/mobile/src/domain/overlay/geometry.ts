import { getBounds, type Bounds, type Point, type TextLine } from '@translator-scanner/contracts';

/** In radians. */
const MAX_ANGLE_NOISE = 0.05;

export interface Size {
  width: number;
  height: number;
}

/** A rectangle in image pixels, turned clockwise about its center by `angle` radians. */
export interface OverlayBox extends Size {
  left: number;
  top: number;
  angle: number;
}

function rotatePoint([x, y]: Point, angle: number): Point {
  return [x * Math.cos(angle) - y * Math.sin(angle), x * Math.sin(angle) + y * Math.cos(angle)];
}

function getLineCenter({ cornerPoints: [topLeft, , bottomRight] }: TextLine): Point {
  return [(topLeft[0] + bottomRight[0]) / 2, (topLeft[1] + bottomRight[1]) / 2];
}

export function getLineBounds(lines: readonly TextLine[], angle = 0): Bounds {
  return getBounds(
    lines.flatMap(({ cornerPoints }) => cornerPoints),
    angle,
  );
}

/** In radians. Lines are weighted by squared length, because a short line's angle is noisy. */
export function getReadingAngle(lines: readonly TextLine[]): number {
  const sumExtents = (axis: 0 | 1): number =>
    lines.reduce(
      (sum, { cornerPoints: [start, end] }) =>
        sum + (end[axis] - start[axis]) * Math.hypot(end[0] - start[0], end[1] - start[1]),
      0,
    );
  const meanAngle = Math.atan2(sumExtents(1), sumExtents(0));
  if (lines.length < 2) return meanAngle;
  // For lines on one row, such as a dish and its price, the direction between their centers is more precise.
  const [[startX, startY], [endX, endY]] = [getLineCenter(lines[0]!), getLineCenter(lines.at(-1)!)];
  const rowAngle = Math.atan2(endY - startY, endX - startX);
  const getHeight = (angle: number): number => createOverlayBox(getLineBounds(lines, angle), angle).height;
  return Math.abs(rowAngle - meanAngle) < MAX_ANGLE_NOISE && getHeight(rowAngle) < getHeight(meanAngle)
    ? rowAngle
    : meanAngle;
}

/** `bounds` is in the frame whose x axis points along `angle`. */
export function createOverlayBox({ left, top, right, bottom }: Bounds, angle: number): OverlayBox {
  const [centerX, centerY] = rotatePoint([(left + right) / 2, (top + bottom) / 2], angle);
  const [width, height] = [right - left, bottom - top];
  return { left: centerX - width / 2, top: centerY - height / 2, width, height, angle };
}

/** Returns the box around `lines` in their reading direction. */
export function getEnclosingBox(lines: readonly TextLine[]): OverlayBox {
  const angle = getReadingAngle(lines);
  return createOverlayBox(getLineBounds(lines, angle), angle);
}
