import type { RgbImage } from './rgb-image.ts';

/** Relative to the row's brightness range. A smaller reversal is noise. */
const MIN_EDGE_CONTRAST = 0.15;
const ROW_POSITIONS = [0.42, 0.5, 0.58];

function countEdges({ data, width }: RgbImage, y: number): number {
  const values = Array.from({ length: width }, (_, x) => {
    const offset = (y * width + x) * 3;
    return data[offset]! + data[offset + 1]! + data[offset + 2]!;
  });
  const threshold = MIN_EDGE_CONTRAST * (Math.max(...values) - Math.min(...values));
  let [edgeCount, direction, extremum] = [0, 0, values[0]!];
  for (const value of values) {
    const change = value - extremum;
    if (change * direction > 0) {
      extremum = value;
    } else if (Math.abs(change) > threshold) {
      [edgeCount, direction, extremum] = [edgeCount + 1, Math.sign(change), value];
    }
  }
  return edgeCount;
}

/** Returns how many strokes a horizontal scan through the middle of a line crop crosses. */
export function countStrokes(crop: RgbImage): number {
  return Math.max(...ROW_POSITIONS.map((position) => countEdges(crop, Math.floor(crop.height * position)))) / 2;
}
