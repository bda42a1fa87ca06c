import type { RgbaImage } from '../rgba-image';
import type { EdgePixel } from './edge-map';
import { getPosition, type Line } from './lines';
import type { Side } from './page-outlines';
import { isImageBorder } from './page-sides';

const MIN_PRINT_CONTRAST = 8;
const MAX_EXCLUDED_PRINT_PIXELS = 40;
/** In pixels from a side. They reach past a line of text that the side may be following. */
const SAMPLE_DISTANCES = [3, 6, 9, 12];
const SAMPLE_COUNT = 16;
/** The largest relative difference in a color channel between two samples of the same paper. */
const MAX_COLOR_DIFFERENCE = 0.08;

/** Returns the offset of the brightest sample on one side of `line`, or undefined outside the image. */
function findBrightestSample(
  { width, height, pixels }: RgbaImage,
  line: Line,
  position: number,
  sign: 1 | -1,
): number | undefined {
  let brightestOffset: number | undefined;
  for (const distance of SAMPLE_DISTANCES) {
    const x = Math.floor((line.distance + sign * distance) * line.normalX + position * line.normalY);
    const y = Math.floor((line.distance + sign * distance) * line.normalY - position * line.normalX);
    if (x < 0 || y < 0 || x >= width || y >= height) continue;
    const offset = 4 * (y * width + x);
    if (brightestOffset === undefined || pixels[offset + 1]! > pixels[brightestOffset + 1]!) brightestOffset = offset;
  }
  return brightestOffset;
}

function doesPaperContinue({ line, start, end }: Side, image: RgbaImage): boolean {
  const { pixels } = image;
  let paperCount = 0;
  for (let index = 0; index < SAMPLE_COUNT; index++) {
    const position = start + ((index + 0.5) * (end - start)) / SAMPLE_COUNT;
    const inner = findBrightestSample(image, line, position, 1);
    const outer = findBrightestSample(image, line, position, -1);
    if (inner === undefined || outer === undefined) continue;
    const isSimilar = (channel: number): boolean =>
      Math.abs(pixels[outer + channel]! - pixels[inner + channel]!) <= MAX_COLOR_DIFFERENCE * pixels[inner + channel]!;
    if ([0, 1, 2].every(isSimilar)) paperCount++;
  }
  return paperCount >= 0.6 * SAMPLE_COUNT;
}

function countPixelsBeyond({ line, start, end }: Side, pixels: EdgePixel[]): number {
  let count = 0;
  for (const { x, y } of pixels) {
    if (x * line.normalX + y * line.normalY > line.distance - SAMPLE_DISTANCES[0]!) continue;
    const position = getPosition(line, x, y);
    if (position > start && position < end) count++;
  }
  return count;
}

/** Many candidate outlines share a side. */
function memoizeBySide(predicate: (side: Side) => boolean): (side: Side) => boolean {
  const results = new Map<Side, boolean>();
  return (side) => results.get(side) ?? results.set(side, predicate(side)).get(side)!;
}

/**
 * Returns a predicate that is true for an outline with printed paper beyond it. Such an outline follows a figure, a rule
 * or a fold on a page that fills the photo, and cropping there would hide text.
 */
export function createExcludedPrintCheck(edgePixels: EdgePixel[], image: RgbaImage): (sides: Side[]) => boolean {
  const printPixels = edgePixels.filter(({ contrast, isThinLine }) => isThinLine && contrast >= MIN_PRINT_CONTRAST);
  const isOnPaper = memoizeBySide((side) => doesPaperContinue(side, image));
  const hasPrintBeyond = memoizeBySide((side) => countPixelsBeyond(side, printPixels) > MAX_EXCLUDED_PRINT_PIXELS);
  return (sides) => {
    const isFigure = sides.every(({ innerLightness, outerLightness }) => innerLightness < outerLightness);
    return sides.some((side) => !isImageBorder(side.line) && (isFigure || isOnPaper(side)) && hasPrintBeyond(side));
  };
}
