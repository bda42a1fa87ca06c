import type { RgbImage } from './rgb-image.ts';
import { estimateTextColors, projectPixels } from './text-colors.ts';

/** Relative to the contrast of the whole crop. Keeps noise in a gap between words from being amplified. */
const MIN_LOCAL_CONTRAST = 0.4;

export interface GrayImage {
  values: Uint8Array | Uint8ClampedArray;
  width: number;
  height: number;
}

/** Converts a line crop to dark gray values on white. The levels are local, which removes shadows along the line. */
export function normalizeContrast(crop: RgbImage): GrayImage {
  const { width, height } = crop;
  const { text, background } = estimateTextColors(crop);
  const values = projectPixels(crop, text, background);
  const column = new Float32Array(height);
  const columnMinimums = new Float32Array(width);
  const columnBackgrounds = new Float32Array(width);
  for (let x = 0; x < width; x++) {
    for (let y = 0; y < height; y++) column[y] = values[y * width + x]!;
    column.sort();
    columnMinimums[x] = column[1]!;
    columnBackgrounds[x] = column[Math.floor(height * 0.8)]!;
  }

  const grayValues = new Uint8ClampedArray(values.length);
  const radius = height >> 1;
  for (let x = 0; x < width; x++) {
    const [start, end] = [Math.max(0, x - radius), Math.min(width, x + radius)];
    let [blackLevel, whiteLevel] = [Infinity, 0];
    for (let index = start; index < end; index++) {
      blackLevel = Math.min(blackLevel, columnMinimums[index]!);
      whiteLevel += columnBackgrounds[index]! / (end - start);
    }
    const gain = 255 / Math.max(MIN_LOCAL_CONTRAST, whiteLevel - blackLevel);
    for (let y = 0; y < height; y++) grayValues[y * width + x] = 255 + (values[y * width + x]! - whiteLevel) * gain;
  }
  return { values: grayValues, width, height };
}
