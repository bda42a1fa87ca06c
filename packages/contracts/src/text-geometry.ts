import type { CornerPoints, Point } from './read-image.ts';

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** The length along the reading direction. */
export function getBoxWidth([topLeft, topRight]: CornerPoints): number {
  return Math.hypot(topRight[0] - topLeft[0], topRight[1] - topLeft[1]);
}

export function getBoxHeight([topLeft, , , bottomLeft]: CornerPoints): number {
  return Math.hypot(bottomLeft[0] - topLeft[0], bottomLeft[1] - topLeft[1]);
}

/** Returns the bounds of `points` in a frame whose x axis points along `angle`. */
export function getBounds(points: readonly Point[], angle = 0): Bounds {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const xValues = points.map(([x, y]) => x * cosine + y * sine);
  const yValues = points.map(([x, y]) => y * cosine - x * sine);
  return {
    left: Math.min(...xValues),
    top: Math.min(...yValues),
    right: Math.max(...xValues),
    bottom: Math.max(...yValues),
  };
}
