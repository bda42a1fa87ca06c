import type { RgbaImage } from '../rgba-image';

/** A Sobel response, which is four times the height of a step. */
const MIN_GRADIENT = 14;
/** The step height, in 8-bit levels, at which an edge has half of the full weight. */
const HALF_WEIGHT_CONTRAST = 7;
/** A thin line is usually print, but may be the shadow that outlines white paper on a white desk. */
const THIN_LINE_WEIGHT = 0.4;

export interface EdgePixel {
  /** The subpixel position. */
  x: number;
  y: number;
  /** A unit vector across the edge, with an arbitrary sign. */
  normalX: number;
  normalY: number;
  /** The local contrast in 8-bit levels. */
  contrast: number;
  isThinLine: boolean;
  /** From 0 to 1: how clearly the edge separates two regions. */
  weight: number;
}

/** Returns luminance, and blue minus red, which separates paper from a desk of equal brightness. */
function splitColorPlanes({ width, height, pixels }: RgbaImage): Int16Array[] {
  const pixelCount = width * height;
  const luminance = new Int16Array(pixelCount);
  const chroma = new Int16Array(pixelCount);
  for (let index = 0; index < pixelCount; index++) {
    const red = pixels[4 * index]!;
    const green = pixels[4 * index + 1]!;
    const blue = pixels[4 * index + 2]!;
    luminance[index] = (red + 2 * green + blue) >> 2;
    chroma[index] = blue - red;
  }
  return [luminance, chroma];
}

/** Returns the local maxima of the color gradient. */
export function findEdgePixels(image: RgbaImage): EdgePixel[] {
  const { width, height } = image;
  const planes = splitColorPlanes(image);
  const energies = new Int32Array(width * height);
  const gradientsX = new Int16Array(width * height);
  const gradientsY = new Int16Array(width * height);
  const planeIndexes = new Uint8Array(width * height);
  planes.forEach((plane, planeIndex) => {
    for (let y = 1; y < height - 1; y++) {
      for (let index = y * width + 1, rowEnd = index + width - 2; index < rowEnd; index++) {
        const diagonal = plane[index + width + 1]! - plane[index - width - 1]!;
        const antidiagonal = plane[index - width + 1]! - plane[index + width - 1]!;
        const gradientX = diagonal + antidiagonal + 2 * (plane[index + 1]! - plane[index - 1]!);
        const gradientY = diagonal - antidiagonal + 2 * (plane[index + width]! - plane[index - width]!);
        const energy = gradientX * gradientX + gradientY * gradientY;
        if (energy <= energies[index]!) continue;
        energies[index] = energy;
        gradientsX[index] = gradientX;
        gradientsY[index] = gradientY;
        planeIndexes[index] = planeIndex;
      }
    }
  });

  const getClampedIndex = (x: number, y: number): number =>
    (y < 0 ? 0 : y >= height ? height - 1 : y | 0) * width + (x < 0 ? 0 : x >= width ? width - 1 : x | 0);
  const measureStep = (plane: Int16Array, x: number, y: number, offsetX: number, offsetY: number): number =>
    plane[getClampedIndex(x + offsetX, y + offsetY)]! - plane[getClampedIndex(x - offsetX, y - offsetY)]!;
  const edgePixels: EdgePixel[] = [];
  for (let index = width; index < energies.length - width; index++) {
    const energy = energies[index]!;
    if (energy < MIN_GRADIENT * MIN_GRADIENT) continue;
    const isVertical = 2 * gradientsX[index]! * gradientsX[index]! > energy;
    const previous = energies[index - (isVertical ? 1 : width)]!;
    const next = energies[index + (isVertical ? 1 : width)]!;
    if (energy <= previous || energy < next) continue;
    const peakOffset = (next - previous) / (2 * (2 * energy - previous - next));
    const x = (index % width) + 0.5 + (isVertical ? peakOffset : 0);
    const y = Math.floor(index / width) + 0.5 + (isVertical ? 0 : peakOffset);
    const magnitude = Math.sqrt(energy);
    const normalX = gradientsX[index]! / magnitude;
    const normalY = gradientsY[index]! / magnitude;
    const plane = planes[planeIndexes[index]!]!;
    const contrast = magnitude / 4;
    // A boundary between regions keeps its contrast at a distance, and a line of text does not.
    const step = Math.max(
      0,
      Math.min(
        contrast,
        measureStep(plane, x, y, 2 * normalX, 2 * normalY),
        measureStep(plane, x, y, 3 * normalX, 3 * normalY),
        measureStep(plane, x, y, 4 * normalX, 4 * normalY),
      ),
    );
    const weight = Math.max(
      step / (step + HALF_WEIGHT_CONTRAST),
      (THIN_LINE_WEIGHT * contrast) / (contrast + HALF_WEIGHT_CONTRAST),
    );
    edgePixels.push({ x, y, normalX, normalY, contrast, isThinLine: step < contrast / 2, weight });
  }
  return edgePixels;
}
