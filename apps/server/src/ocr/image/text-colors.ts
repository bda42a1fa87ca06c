import type { RgbImage } from './rgb-image.ts';

export type Color = [red: number, green: number, blue: number];

export interface TextColors {
  text: Color;
  background: Color;
}

const CLUSTERING_ITERATION_COUNT = 4;

/** Returns each pixel's position on the axis from `start` (0) to `end` (1). */
export function projectPixels({ data }: RgbImage, start: Color, end: Color): Float32Array {
  const [red, green, blue] = [end[0] - start[0], end[1] - start[1], end[2] - start[2]];
  const squaredLength = red * red + green * green + blue * blue || 1;
  const origin = start[0] * red + start[1] * green + start[2] * blue;
  const positions = new Float32Array(data.length / 3);
  for (let index = 0; index < positions.length; index++) {
    positions[index] =
      (data[index * 3]! * red + data[index * 3 + 1]! * green + data[index * 3 + 2]! * blue - origin) / squaredLength;
  }
  return positions;
}

/** The mean color of the pixels whose entry in `values` lies in [`minValue`, `maxValue`). */
function computeMeanColor({ data }: RgbImage, values: Float32Array, minValue: number, maxValue = Infinity): Color {
  let [red, green, blue, pixelCount] = [0, 0, 0, 0];
  for (let index = 0; index < values.length; index++) {
    if (values[index]! < minValue || values[index]! >= maxValue) continue;
    red += data[index * 3]!;
    green += data[index * 3 + 1]!;
    blue += data[index * 3 + 2]!;
    pixelCount++;
  }
  return pixelCount > 0 ? [red / pixelCount, green / pixelCount, blue / pixelCount] : [0, 0, 0];
}

/** Splits a line crop into two color clusters. The background is the cluster that its top and bottom rows resemble. */
export function estimateTextColors(crop: RgbImage): TextColors {
  const interiorMask = new Float32Array(crop.width * crop.height).fill(1, 2 * crop.width, -2 * crop.width);
  let background = computeMeanColor(crop, interiorMask, 0, 1);
  let positions = projectPixels(crop, background, computeMeanColor(crop, interiorMask, 1));
  for (let iteration = 0; iteration < CLUSTERING_ITERATION_COUNT; iteration++) {
    const threshold = iteration === 0 ? 1 : 0.5;
    background = computeMeanColor(crop, positions, -Infinity, threshold);
    positions = projectPixels(crop, background, computeMeanColor(crop, positions, threshold));
  }
  // Anti-aliased edges pull each cluster's mean towards the other, so only pixels beyond the mean count.
  return {
    text: computeMeanColor(crop, positions, 0.999),
    background: computeMeanColor(crop, positions, -Infinity, 0.001),
  };
}

export function computeColorDistance(first: Color, second: Color): number {
  return Math.hypot(first[0] - second[0], first[1] - second[1], first[2] - second[2]);
}

export function formatColor(color: Color): string {
  return `#${Buffer.from(color.map(Math.round)).toString('hex')}`;
}
