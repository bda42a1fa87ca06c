import type { CornerPoints } from '@translator-scanner/contracts';
import { clampPoint, isValidOutline, measureDistance, measureSignedDistance } from '../page-geometry';
import type { RgbaImage } from '../rgba-image';
import { findEdgePixels } from './edge-map';
import { createExcludedPrintCheck } from './excluded-print';
import { findLines, fitLine, getPosition, intersectLines, type Line } from './lines';
import { forEachOutline, type Side } from './page-outlines';
import { createSideLines, getLightness, isImageBorder } from './page-sides';

/** The long edge, in pixels, of the image that `detectPageCorners` expects. */
export const DETECTION_LONG_EDGE = 256;

const MIN_SCORE = 25;
const MIN_AREA_FRACTION = 0.06;
/** A page that extends beyond the photo fills more of it. */
const MIN_CLIPPED_AREA_FRACTION = 0.25;
/** The score factor by the number of sides that lie outside the photo. */
const BORDER_FACTORS = [1, 0.75, 0.6, 0, 0];
/** In 8-bit levels. A side that is darker inside than outside by more than this counts half. */
const MAX_DARKNESS = 8;
const MIN_FAINT_OUTLINE_COVERAGE = 0.75;
/** In pixels. Keeps a sliver of the desk out of the page. */
const INSET = 0.4;

function getBorderLines({ width, height }: RgbaImage): Line[] {
  return [
    { normalX: 0, normalY: 1, distance: 0, inliers: [] },
    { normalX: -1, normalY: 0, distance: -width, inliers: [] },
    { normalX: 0, normalY: -1, distance: -height, inliers: [] },
    { normalX: 1, normalY: 0, distance: 0, inliers: [] },
  ];
}

/** The corner at each index is the start of the line at that index. */
function getCorners(lines: Line[]): CornerPoints {
  return lines.map((line, index) => intersectLines(lines.at(index - 1)!, line)) as CornerPoints;
}

function measureArea([first, second, third, fourth]: CornerPoints): number {
  return (
    (measureDistance(first, third) *
      (measureSignedDistance(first, third, fourth) - measureSignedDistance(first, third, second))) /
    2
  );
}

/** The level of the lightest surface, ignoring highlights. */
function measurePeakLightness(image: RgbaImage): number {
  const stride = 23;
  const levels = Uint8Array.from({ length: Math.ceil((image.width * image.height) / stride) }, (_, index) =>
    getLightness(image, (index * stride) % image.width, (index * stride) / image.width),
  );
  return Math.max(1, levels.sort()[Math.floor(0.97 * levels.length)]!);
}

/** Prefers long, unbroken edges around a light margin, so that a page wins over the laptop or the mat below it. */
function scoreOutline(sides: Side[], peakLightness: number): number {
  let [score, lightness, borderCount] = [0, 0, 0];
  for (const side of sides) {
    score += side.score * (side.innerLightness < side.outerLightness - MAX_DARKNESS ? 0.5 : 1);
    lightness += Math.min(1, side.innerLightness / peakLightness) / 4;
    if (isImageBorder(side.line)) borderCount++;
  }
  return score * BORDER_FACTORS[borderCount]! * (0.2 + 0.8 * lightness * lightness);
}

/** An outline that is not brighter than its surroundings must be nearly unbroken. */
function isPlausiblePage(sides: Side[], { width, height }: RgbaImage): boolean {
  const visibleSides = sides.filter(({ line }) => !isImageBorder(line));
  const minArea = (visibleSides.length === 4 ? MIN_AREA_FRACTION : MIN_CLIPPED_AREA_FRACTION) * width * height;
  if (measureArea(getCorners(sides.map(({ line }) => line))) < minArea) return false;
  const brighterSides = visibleSides.filter((side) => side.innerLightness > side.outerLightness + 3);
  return (
    2 * brighterSides.length > visibleSides.length ||
    sides.every(({ coverage }) => coverage >= MIN_FAINT_OUTLINE_COVERAGE)
  );
}

/** Fits each side to the edge pixels between its corners, and orders the result from the top left. */
function refineCorners(lines: Line[]): CornerPoints {
  const corners = getCorners(lines);
  const fittedLines = lines.map((line, index) => {
    if (isImageBorder(line)) return line;
    const start = getPosition(line, ...corners[index]!);
    const end = getPosition(line, ...corners[(index + 1) % 4]!);
    const fitted = fitLine(
      line,
      line.inliers.filter(({ x, y }) => getPosition(line, x, y) > start && getPosition(line, x, y) < end),
    );
    return { ...fitted, distance: fitted.distance + INSET };
  });
  const normalsY = lines.map(({ normalY }) => normalY);
  const topIndex = normalsY.indexOf(Math.max(...normalsY));
  return getCorners([...fittedLines.slice(topIndex), ...fittedLines.slice(0, topIndex)]);
}

/** Returns the corners of the page in `image`, clockwise from the top left, or undefined when it shows no outline. */
export function detectPageCorners(image: RgbaImage): CornerPoints | undefined {
  const edgePixels = findEdgePixels(image);
  const excludesPrint = createExcludedPrintCheck(edgePixels, image);
  const lines = [
    ...findLines(edgePixels, image).flatMap((line) => createSideLines(line, image)),
    ...getBorderLines(image).map((line) => createSideLines(line, image)[0]),
  ];
  const peakLightness = measurePeakLightness(image);
  let best: { score: number; sides?: Side[] } = { score: MIN_SCORE };
  forEachOutline(lines, image, (sides) => {
    const score = scoreOutline(sides, peakLightness);
    if (score > best.score && !excludesPrint(sides) && isPlausiblePage(sides, image)) best = { score, sides };
  });
  if (!best.sides) return undefined;
  const corners = refineCorners(best.sides.map(({ line }) => line)).map((corner) =>
    clampPoint(corner, image),
  ) as CornerPoints;
  return isValidOutline(corners, 1) ? corners : undefined;
}
