import type { RgbaImage } from './rgba-image';

/** Cells along the page's long edge. A cell is wider than a pen stroke, so its brightest pixel is paper. */
const CELL_COUNT = 144;
const PAPER_PERCENTILE = 0.8;
/** The darkest shadow, relative to lit paper. */
const MIN_SHADOW_BRIGHTNESS = 0.3;
/** The largest difference between a channel's share of the brightness on shaded and on lit paper. */
const MAX_CHROMATICITY_DIFFERENCE = 0.06;
/** Light changes by less than this fraction between adjacent cells, and the edge of a figure by more. */
const MAX_BRIGHTNESS_STEP = 0.07;
/** Limits the gain, so that a black frame does not become amplified noise. */
const MIN_PAPER_LEVEL = 40;
const SMOOTHING_PASS_COUNT = 4;

function getBrightness(pixels: Uint8Array, index: number): number {
  return pixels[4 * index]! + pixels[4 * index + 1]! + pixels[4 * index + 2]!;
}

function listNeighbors({ width, height }: RgbaImage, index: number): number[] {
  const neighbors = [];
  if (index % width > 0) neighbors.push(index - 1);
  if (index % width < width - 1) neighbors.push(index + 1);
  if (index >= width) neighbors.push(index - width);
  if (index < width * (height - 1)) neighbors.push(index + width);
  return neighbors;
}

/** Reduces each cell to the pixel with the highest green value. */
function poolBrightestPixels(page: RgbaImage): RgbaImage {
  const cellSize = Math.ceil(Math.max(page.width, page.height) / CELL_COUNT);
  const [width, height] = [Math.ceil(page.width / cellSize), Math.ceil(page.height / cellSize)];
  const pixels = new Uint8Array(4 * width * height);
  const { pixels: source, width: sourceWidth } = page;
  const columnOffsets = Int32Array.from({ length: sourceWidth }, (_, x) => 4 * Math.floor((x * width) / sourceWidth));
  for (let y = 0; y < page.height; y++) {
    const rowOffset = 4 * width * Math.floor((y * height) / page.height);
    for (let x = y % 2; x < sourceWidth; x += 2) {
      const sourceOffset = 4 * (y * sourceWidth + x);
      const offset = rowOffset + columnOffsets[x]!;
      if (source[sourceOffset + 1]! <= pixels[offset + 1]!) continue;
      pixels[offset] = source[sourceOffset]!;
      pixels[offset + 1] = source[sourceOffset + 1]!;
      pixels[offset + 2] = source[sourceOffset + 2]!;
    }
  }
  return { width, height, pixels };
}

/** Flood-fills across gradual changes, from the brightest cells and from the margins, where shadows enter the page. */
function findPaperCells(cells: RgbaImage): Uint8Array {
  const { width, height, pixels } = cells;
  const brightness = Uint16Array.from({ length: width * height }, (_, index) => getBrightness(pixels, index) + 1);
  const paperBrightness = brightness.slice().sort()[Math.floor(PAPER_PERCENTILE * brightness.length)]!;
  const brightCells = [...brightness.keys()].filter((index) => brightness[index]! >= paperBrightness);
  const getShare = (index: number, channel: number): number => pixels[4 * index + channel]! / brightness[index]!;
  const [redShare, blueShare] = [0, 2].map(
    (channel) => brightCells.reduce((sum, index) => sum + getShare(index, channel), 0) / brightCells.length,
  ) as [number, number];

  const isPaper = new Uint8Array(brightness.length);
  const queue: number[] = [];
  const visitCell = (index: number): void => {
    if (isPaper[index] || brightness[index]! < MIN_SHADOW_BRIGHTNESS * paperBrightness) return;
    const difference = Math.max(Math.abs(getShare(index, 0) - redShare), Math.abs(getShare(index, 2) - blueShare));
    if (difference > MAX_CHROMATICITY_DIFFERENCE) return;
    isPaper[index] = 1;
    queue.push(index);
  };
  brightCells.forEach(visitCell);
  for (let x = 0; x < width; x++) [x, (height - 1) * width + x].forEach(visitCell);
  for (let y = 0; y < height; y++) [y * width, (y + 1) * width - 1].forEach(visitCell);
  for (const index of queue) {
    for (const neighbor of listNeighbors(cells, index)) {
      if (Math.abs(brightness[neighbor]! - brightness[index]!) <= MAX_BRIGHTNESS_STEP * brightness[index]!)
        visitCell(neighbor);
    }
  }
  return isPaper;
}

/** Replaces each cell that is not paper with the mean of its neighbors, from the paper inward. */
function interpolateFigures(cells: RgbaImage, isPaper: Uint8Array): void {
  const { pixels } = cells;
  const hasValue = isPaper.slice();
  const queue = new Set(
    [...isPaper.keys()].filter((index) => !isPaper[index] && listNeighbors(cells, index).some((cell) => isPaper[cell])),
  );
  for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass++) {
    for (const index of queue) {
      const neighbors = listNeighbors(cells, index);
      const sources = neighbors.filter((cell) => hasValue[cell]);
      for (let channel = 0; channel < 3; channel++) {
        let sum = 0;
        for (const cell of sources) sum += pixels[4 * cell + channel]!;
        pixels[4 * index + channel] = Math.round(sum / sources.length);
      }
      hasValue[index] = 1;
      for (const cell of neighbors) if (!hasValue[cell]) queue.add(cell);
    }
  }
}

/**
 * Returns a small opaque image of 255 minus the color that blank paper would have at each position of `page`.
 * A color dodge with it divides the page by its lighting, which removes shadows and keeps figures.
 */
export function computeShadowMap(page: RgbaImage): RgbaImage {
  const cells = poolBrightestPixels(page);
  interpolateFigures(cells, findPaperCells(cells));
  const pixels = cells.pixels.map((level, offset) => (offset % 4 === 3 ? 255 : 255 - Math.max(level, MIN_PAPER_LEVEL)));
  return { ...cells, pixels };
}
