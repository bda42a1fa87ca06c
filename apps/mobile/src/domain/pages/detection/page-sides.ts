import type { RgbaImage } from '../rgba-image';
import type { EdgePixel } from './edge-map';
import { getPosition, type Line } from './lines';

/** In pixels: how far from a line the colors of its two sides are sampled. */
const SAMPLE_DISTANCE = 3;
const OVERSHOOT_GAP = 3;
const OVERSHOOT_LENGTH = 12;
/** The mean edge weight at which a side neither raises nor lowers the score of an outline. */
const NEUTRAL_SUPPORT = 0.25;
const CURL_SUPPORT = 0.6;
const GAP_PENALTY = 0.5;
const MIN_COVERAGE = 0.5;
const OVERSHOOT_PENALTY = 2;

/** A directed line whose normal points into the page, with prefix sums of its measurements by position. */
export interface SideLine extends Line {
  origin: number;
  support: Float32Array;
  coverage: Float32Array;
  innerLightness: Float32Array;
  outerLightness: Float32Array;
}

export interface SideMeasurement {
  score: number;
  /** The fraction of the side that has an edge. */
  coverage: number;
  /** Means beside the line. */
  innerLightness: number;
  outerLightness: number;
}

function accumulate(values: Float32Array): Float32Array {
  for (let index = 1; index < values.length; index++) values[index]! += values[index - 1]!;
  return values;
}

/** The HSL lightness, which is high for white and for tinted paper. It is 0 outside the image. */
export function getLightness({ width, height, pixels }: RgbaImage, x: number, y: number): number {
  if (x < 0 || y < 0 || x >= width || y >= height) return 0;
  const offset = 4 * ((y | 0) * width + (x | 0));
  const red = pixels[offset]!;
  const green = pixels[offset + 1]!;
  const blue = pixels[offset + 2]!;
  return (Math.min(red, green, blue) + Math.max(red, green, blue)) / 2;
}

function sampleLightness(image: RgbaImage, line: Line, offset: number, origin: number): Float32Array {
  const { normalX, normalY } = line;
  const values = new Float32Array(2 * origin + 1);
  let x = (line.distance + offset) * normalX - origin * normalY;
  let y = (line.distance + offset) * normalY + origin * normalX;
  for (let index = 0; index < values.length; index++, x += normalY, y -= normalX) {
    if (x >= 0 && y >= 0) values[index] = getLightness(image, x, y);
  }
  return values;
}

/** Returns `line` in both directions, because the page may be on either side of it. */
export function createSideLines(line: Line, image: RgbaImage): [SideLine, SideLine] {
  const origin = Math.ceil(Math.hypot(image.width, image.height));
  const support = new Float32Array(2 * origin + 1);
  const coverage = new Float32Array(2 * origin + 1);
  const addSupport = ({ x, y, weight }: EdgePixel, factor: number): void => {
    // Pixels on a diagonal are more than one unit apart, so each covers two positions.
    const start = origin + Math.floor(getPosition(line, x, y));
    for (let index = start; index <= start + 1; index++) {
      support[index] = Math.max(support[index]!, factor * weight);
      coverage[index] = 1;
    }
  };
  line.inliers.forEach((pixel) => addSupport(pixel, 1));
  line.curlPixels?.forEach((pixel) => addSupport(pixel, CURL_SUPPORT));
  const inner = sampleLightness(image, line, SAMPLE_DISTANCE, origin);
  const outer = sampleLightness(image, line, -SAMPLE_DISTANCE, origin);
  const createSideLine = (sign: 1 | -1): SideLine => {
    const sumValues = (values: Float32Array): Float32Array =>
      accumulate(sign > 0 ? values.slice() : values.slice().reverse());
    return {
      normalX: sign * line.normalX,
      normalY: sign * line.normalY,
      distance: sign * line.distance,
      inliers: line.inliers,
      origin,
      support: sumValues(support),
      coverage: sumValues(coverage),
      innerLightness: sumValues(sign > 0 ? inner : outer),
      outerLightness: sumValues(sign > 0 ? outer : inner),
    };
  };
  return [createSideLine(1), createSideLine(-1)];
}

export function isImageBorder(line: Line): boolean {
  return line.inliers.length === 0;
}

function sumRange(prefixSums: Float32Array, start: number, end: number): number {
  const lastIndex = prefixSums.length - 1;
  return (
    prefixSums[end < 0 ? 0 : end > lastIndex ? lastIndex : end]! -
    prefixSums[start < 0 ? 0 : start > lastIndex ? lastIndex : start]!
  );
}

/** Measures `line` between two whole positions in constant time. Returns undefined when too little of it is an edge. */
export function measureSide(line: SideLine, startPosition: number, endPosition: number): SideMeasurement | undefined {
  const start = line.origin + startPosition;
  const end = line.origin + endPosition;
  const length = end - start;
  const coverage = sumRange(line.coverage, start, end) / length;
  if (coverage < MIN_COVERAGE && !isImageBorder(line)) return undefined;
  // The edge of a page ends at its corners. The edge of a desk or a tile continues.
  const overshoot =
    sumRange(line.support, start - OVERSHOOT_GAP - OVERSHOOT_LENGTH, start - OVERSHOOT_GAP) +
    sumRange(line.support, end + OVERSHOOT_GAP, end + OVERSHOOT_GAP + OVERSHOOT_LENGTH);
  const penalty = (NEUTRAL_SUPPORT + GAP_PENALTY * (1 - coverage)) * length + OVERSHOOT_PENALTY * overshoot;
  const score = isImageBorder(line) ? 0 : sumRange(line.support, start, end) - penalty;
  if (score < -0.15 * length) return undefined;
  return {
    score,
    coverage,
    innerLightness: sumRange(line.innerLightness, start, end) / length,
    outerLightness: sumRange(line.outerLightness, start, end) / length,
  };
}
