import type { Point } from '@translator-scanner/contracts';
import type { Size } from '../../overlay/geometry';
import type { EdgePixel } from './edge-map';

const ANGLE_BIN_COUNT = 120;
/** An edge pixel votes for this many bins on each side of its own direction. */
const VOTE_SPREAD = 3;
const INLIER_SPREAD = 12;
const DISTANCE_BIN_SIZE = 2;
const MIN_VOTES = 5;
const MAX_PEAK_COUNT = 90;
const MAX_LINE_COUNT = 32;
/** A peak that shares more than this fraction of its votes with stronger lines is a duplicate. */
const MAX_SHARED_VOTES = 0.7;
/** Keeps floorboards or ruled paper from taking every slot. */
const MAX_PARALLEL_LINE_COUNT = 12;
// In pixels.
const MAX_INLIER_DISTANCE = 2;
const MAX_CURL_DISTANCE = 7;

/** The points where `x * normalX + y * normalY` equals `distance`. */
export interface Line {
  normalX: number;
  normalY: number;
  distance: number;
  /** Empty for a border of the image. */
  inliers: EdgePixel[];
  /** Region boundaries near the line, which the edge of a curled page follows. */
  curlPixels?: EdgePixel[];
}

/** The coordinate of a point along `line`. The normal points to the inner side of a clockwise outline that follows it. */
export function getPosition({ normalX, normalY }: Line, x: number, y: number): number {
  return x * normalY - y * normalX;
}

export function getSine(first: Line, second: Line): number {
  return first.normalX * second.normalY - first.normalY * second.normalX;
}

export function intersectLines(first: Line, second: Line): Point {
  const sine = getSine(first, second);
  return [
    (first.distance * second.normalY - second.distance * first.normalY) / sine,
    (second.distance * first.normalX - first.distance * second.normalX) / sine,
  ];
}

/** Returns the weighted total least squares fit of `inliers`, with the orientation of `line`. */
export function fitLine(line: Line, inliers: EdgePixel[]): Line {
  if (inliers.length < MIN_VOTES) return line;
  let [total, sumX, sumY, sumXX, sumXY, sumYY] = [0, 0, 0, 0, 0, 0];
  for (const { x, y, weight: edgeWeight } of inliers) {
    const weight = edgeWeight * edgeWeight;
    total += weight;
    sumX += weight * x;
    sumY += weight * y;
    sumXX += weight * x * x;
    sumXY += weight * x * y;
    sumYY += weight * y * y;
  }
  const angle =
    Math.atan2(2 * (sumXY - (sumX * sumY) / total), sumXX - sumYY - (sumX * sumX - sumY * sumY) / total) / 2;
  const sign = Math.cos(angle) * line.normalY - Math.sin(angle) * line.normalX < 0 ? -1 : 1;
  const [normalX, normalY] = [-sign * Math.sin(angle), sign * Math.cos(angle)];
  return { normalX, normalY, distance: (sumX * normalX + sumY * normalY) / total, inliers };
}

const COSINES = Float64Array.from({ length: ANGLE_BIN_COUNT }, (_, bin) => Math.cos((bin * Math.PI) / ANGLE_BIN_COUNT));
const SINES = Float64Array.from({ length: ANGLE_BIN_COUNT }, (_, bin) => Math.sin((bin * Math.PI) / ANGLE_BIN_COUNT));

function getAngleBin({ normalX, normalY }: Line | EdgePixel): number {
  return Math.round((Math.atan2(normalY, normalX) / Math.PI + 1) * ANGLE_BIN_COUNT) % ANGLE_BIN_COUNT;
}

function selectAngleBins(pixelsByAngle: EdgePixel[][], centerBin: number, spread: number): EdgePixel[][] {
  return Array.from({ length: 2 * spread + 1 }, (_, index) =>
    pixelsByAngle.at((centerBin - spread + index) % ANGLE_BIN_COUNT)!,
  );
}

/** Returns the peaks of a Hough transform, strongest first. */
function findHoughPeaks(pixelsByAngle: EdgePixel[][], { width, height }: Size): Line[] {
  const centerBin = Math.ceil(Math.hypot(width, height) / DISTANCE_BIN_SIZE) + 1;
  const rowLength = 2 * centerBin + 1;
  const votes = new Float32Array((ANGLE_BIN_COUNT + 2) * rowLength);
  for (let angleBin = 0; angleBin < ANGLE_BIN_COUNT; angleBin++) {
    const [scaleX, scaleY] = [COSINES[angleBin]! / DISTANCE_BIN_SIZE, SINES[angleBin]! / DISTANCE_BIN_SIZE];
    const origin = (angleBin + 1) * rowLength + centerBin + 0.5;
    for (const pixels of selectAngleBins(pixelsByAngle, angleBin, VOTE_SPREAD)) {
      for (let index = 0; index < pixels.length; index++) {
        const { x, y, weight } = pixels[index]!;
        votes[(origin + x * scaleX + y * scaleY) | 0]! += weight * weight;
      }
    }
  }
  const neighborOffsets = [1, rowLength - 1, rowLength, rowLength + 1];
  const peaks: number[] = [];
  for (let index = rowLength; index < votes.length - rowLength; index++) {
    const count = votes[index]!;
    if (count < MIN_VOTES) continue;
    if (neighborOffsets.every((offset) => count > votes[index - offset]! && count >= votes[index + offset]!))
      peaks.push(index);
  }
  peaks.sort((first, second) => votes[second]! - votes[first]!);
  return peaks.slice(0, MAX_PEAK_COUNT).map((index) => {
    const angleBin = Math.floor(index / rowLength) - 1;
    const distance = ((index % rowLength) - centerBin) * DISTANCE_BIN_SIZE;
    return { normalX: COSINES[angleBin]!, normalY: SINES[angleBin]!, distance, inliers: [] };
  });
}

function findNearbyPixels(
  { normalX, normalY, distance }: Line,
  pixelGroups: EdgePixel[][],
  maxDistance: number,
): EdgePixel[] {
  const nearbyPixels: EdgePixel[] = [];
  for (const pixels of pixelGroups) {
    for (let index = 0; index < pixels.length; index++) {
      const pixel = pixels[index]!;
      const residual = pixel.x * normalX + pixel.y * normalY - distance;
      if (residual < maxDistance && residual > -maxDistance) nearbyPixels.push(pixel);
    }
  }
  return nearbyPixels;
}

function sumVotes(pixels: EdgePixel[]): number {
  return pixels.reduce((sum, { weight }) => sum + weight * weight, 0);
}

/** Returns the strongest distinct straight lines through `edgePixels`. */
export function findLines(edgePixels: EdgePixel[], size: Size): Line[] {
  const pixelsByAngle = Array.from({ length: ANGLE_BIN_COUNT }, (): EdgePixel[] => []);
  for (const pixel of edgePixels) pixelsByAngle[getAngleBin(pixel)]!.push(pixel);
  const lines: Line[] = [];
  const usedPixels = new Set<EdgePixel>();
  for (const peak of findHoughPeaks(pixelsByAngle, size)) {
    if (lines.filter((line) => Math.abs(getSine(line, peak)) < 0.05).length >= MAX_PARALLEL_LINE_COUNT) continue;
    const nearbyPixels = findNearbyPixels(
      peak,
      selectAngleBins(pixelsByAngle, getAngleBin(peak), INLIER_SPREAD),
      MAX_CURL_DISTANCE,
    );
    const peakInliers = findNearbyPixels(peak, [nearbyPixels], MAX_INLIER_DISTANCE);
    if (sumVotes(peakInliers.filter((pixel) => usedPixels.has(pixel))) > MAX_SHARED_VOTES * sumVotes(peakInliers))
      continue;
    const line = fitLine(peak, peakInliers);
    const inliers = findNearbyPixels(line, [nearbyPixels], MAX_INLIER_DISTANCE);
    inliers.forEach((pixel) => usedPixels.add(pixel));
    if (inliers.length > 0)
      lines.push({ ...line, inliers, curlPixels: nearbyPixels.filter(({ isThinLine }) => !isThinLine) });
    if (lines.length === MAX_LINE_COUNT) break;
  }
  return lines;
}
