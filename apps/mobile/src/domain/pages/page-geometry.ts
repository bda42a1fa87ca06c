import type { CornerPoints, Point } from '@translator-scanner/contracts';
import type { Size } from '../overlay/geometry';

/** In pixels. Keeps 8-point text on an A4 page readable. */
const MAX_PAGE_LONG_EDGE = 2400;
/** A phone's main camera (26 mm equivalent), as a fraction of the photo's long edge. */
const FOCAL_LENGTH_RATIO = 0.78;
const MIN_CORNER_SINE = 0.2;

export function getImageCorners({ width, height }: Size): CornerPoints {
  return [
    [0, 0],
    [width, 0],
    [width, height],
    [0, height],
  ];
}

export function measureDistance([startX, startY]: Point, [endX, endY]: Point): number {
  return Math.hypot(endX - startX, endY - startY);
}

/** Returns the factor that makes `size` fit `container`. */
export function getFitScale(size: Size, container: Size): number {
  return Math.min(container.width / size.width, container.height / size.height);
}

/** Returns whole pixel dimensions with the aspect ratio of `size`. */
export function scaleToLongEdge({ width, height }: Size, longEdge: number): Size {
  const scale = longEdge / Math.max(width, height);
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

export function clampPoint([x, y]: Point, { width, height }: Size): Point {
  return [Math.max(0, Math.min(x, width)), Math.max(0, Math.min(y, height))];
}

export function scaleCorners(corners: CornerPoints, from: Size, to: Size): CornerPoints {
  return corners.map(([x, y]) => [(x * to.width) / from.width, (y * to.height) / from.height]) as CornerPoints;
}

/** Reorders `corners` so that the flattened page is turned clockwise by `rotation` degrees. */
export function rotateCorners(corners: CornerPoints, rotation: number): CornerPoints {
  return corners.map((_, index) => corners.at(index - rotation / 90)) as CornerPoints;
}

/** The distance of `point` from the line from `start` to `end`: positive on the inner side of a clockwise outline. */
export function measureSignedDistance(start: Point, end: Point, [x, y]: Point): number {
  return ((end[0] - start[0]) * (y - start[1]) - (end[1] - start[1]) * (x - start[0])) / measureDistance(start, end);
}

/** True for a convex, clockwise outline with no nearly straight corner and no side below `minSideLength`. */
export function isValidOutline(corners: CornerPoints, minSideLength: number): boolean {
  return corners.every((corner, index) => {
    const next = corners[(index + 1) % 4]!;
    const length = measureDistance(corner, next);
    return (
      length >= minSideLength && measureSignedDistance(corners.at(index - 1)!, corner, next) >= MIN_CORNER_SINE * length
    );
  });
}

/** Returns the row-major 3×3 projective matrix that maps a rectangle of `size` onto `corners`. */
function computeHomography(corners: CornerPoints, { width, height }: Size): number[] {
  const [[x0, y0], [x1, y1], [x2, y2], [x3, y3]] = corners;
  const [skewX, skewY] = [x0 - x1 + x2 - x3, y0 - y1 + y2 - y3];
  const determinant = (x1 - x2) * (y3 - y2) - (x3 - x2) * (y1 - y2);
  const perspectiveX = (skewX * (y3 - y2) - skewY * (x3 - x2)) / determinant;
  const perspectiveY = (skewY * (x1 - x2) - skewX * (y1 - y2)) / determinant;
  return [
    [(x1 - x0 + perspectiveX * x1) / width, (x3 - x0 + perspectiveY * x3) / height, x0],
    [(y1 - y0 + perspectiveX * y1) / width, (y3 - y0 + perspectiveY * y3) / height, y0],
    [perspectiveX / width, perspectiveY / height, 1],
  ].flat();
}

/** Returns the row-major 3×3 projective matrix that maps `corners` onto a rectangle of `size`. */
export function computeFlatteningMatrix(corners: CornerPoints, size: Size): number[] {
  const matrix = computeHomography(corners, size);
  const getEntry = (row: number, column: number): number => matrix[3 * (row % 3) + (column % 3)]!;
  // The adjugate equals the inverse up to a factor, which a projective matrix ignores.
  const adjugate = matrix.map((_, index) => {
    const [row, column] = [index % 3, Math.floor(index / 3)];
    return (
      getEntry(row + 1, column + 1) * getEntry(row + 2, column + 2) -
      getEntry(row + 1, column + 2) * getEntry(row + 2, column + 1)
    );
  });
  return adjugate.map((entry) => entry / adjugate[8]!);
}

/**
 * Returns the pixel size of the flattened page. Side lengths in a slanted photo are foreshortened, so the aspect ratio
 * comes from the page's axes back-projected through a pinhole camera.
 */
export function computePageSize(corners: CornerPoints, photo: Size): Size {
  const matrix = computeHomography(corners, { width: 1, height: 1 });
  const focalLength = FOCAL_LENGTH_RATIO * Math.max(photo.width, photo.height);
  const measureAxis = (column: number): number => {
    const depth = matrix[6 + column]!;
    return Math.hypot(
      matrix[column]! - (depth * photo.width) / 2,
      matrix[3 + column]! - (depth * photo.height) / 2,
      depth * focalLength,
    );
  };
  const [width, height] = [measureAxis(0), measureAxis(1)];
  // The side nearest to the camera keeps its resolution.
  const scale = Math.max(
    ...corners.map(
      (corner, index) => measureDistance(corner, corners[(index + 1) % 4]!) / (index % 2 ? height : width),
    ),
  );
  return scaleToLongEdge({ width, height }, Math.min(MAX_PAGE_LONG_EDGE, scale * Math.max(width, height)));
}
