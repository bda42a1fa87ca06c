import {
  getBounds,
  getBoxHeight,
  getBoxWidth,
  type Bounds,
  type CornerPoints,
  type Point,
} from '@translator-scanner/contracts';
import { polygonHull } from 'd3-polygon';

/** The length of the shorter side. */
export function getThickness(box: CornerPoints): number {
  return Math.min(getBoxWidth(box), getBoxHeight(box));
}

export function getAspectRatio(box: CornerPoints): number {
  return getBoxWidth(box) / getBoxHeight(box);
}

export function getArea(box: CornerPoints): number {
  return getBoxWidth(box) * getBoxHeight(box);
}

/** The reading direction in radians, clockwise from the x axis. */
export function getAngle([topLeft, topRight]: CornerPoints): number {
  return Math.atan2(topRight[1] - topLeft[1], topRight[0] - topLeft[0]);
}

export function getCenter([topLeft, , bottomRight]: CornerPoints): Point {
  return interpolatePoint(topLeft, bottomRight, 0.5);
}

function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

export function mapCorners(box: CornerPoints, transform: (point: Point) => Point): CornerPoints {
  return box.map(transform) as CornerPoints;
}

export function expandBounds({ left, top, right, bottom }: Bounds, marginX: number, marginY = marginX): Bounds {
  return { left: left - marginX, top: top - marginY, right: right + marginX, bottom: bottom + marginY };
}

/** The inverse of `getBounds`. */
export function createBox({ left, top, right, bottom }: Bounds, angle = 0): CornerPoints {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const rotatePoint = (x: number, y: number): Point => [x * cosine - y * sine, x * sine + y * cosine];
  return [rotatePoint(left, top), rotatePoint(right, top), rotatePoint(right, bottom), rotatePoint(left, bottom)];
}

export function expandBox(box: CornerPoints, marginX: number, marginY = marginX): CornerPoints {
  const angle = getAngle(box);
  return createBox(expandBounds(getBounds(box, angle), marginX, marginY), angle);
}

/** Returns the same rectangle with its reading direction turned clockwise by `quarterTurnCount` × 90°. */
export function turnBox(box: CornerPoints, quarterTurnCount: number): CornerPoints {
  return box.map((_, index) => box[(index + quarterTurnCount) % 4]) as CornerPoints;
}

/** Returns the part of `box` between the fractions `start` and `end` of its width. */
export function sliceBox(
  [topLeft, topRight, bottomRight, bottomLeft]: CornerPoints,
  start: number,
  end: number,
): CornerPoints {
  return [
    interpolatePoint(topLeft, topRight, start),
    interpolatePoint(topLeft, topRight, end),
    interpolatePoint(bottomLeft, bottomRight, end),
    interpolatePoint(bottomLeft, bottomRight, start),
  ];
}

/** Returns the smallest rectangle around at least three `points`, with an angle between -45° and 45°. */
export function findMinimumAreaBox(points: Point[]): CornerPoints {
  const hull = polygonHull(points) ?? points;
  return hull
    .map(([x, y], index) => {
      const [nextX, nextY] = hull[(index + 1) % hull.length]!;
      const edgeAngle = Math.atan2(nextY - y, nextX - x);
      const angle = edgeAngle - (Math.round(edgeAngle / (Math.PI / 2)) * Math.PI) / 2;
      return createBox(getBounds(hull, angle), angle);
    })
    .reduce((smallest, box) => (getArea(box) < getArea(smallest) ? box : smallest));
}
