import type { CornerPoints } from '@translator-scanner/contracts';
import type { LineDetector } from '@translator-scanner/server/ocr/detection/line-detector.ts';
import { createBox, expandBox, findMinimumAreaBox, getThickness } from '@translator-scanner/server/ocr/geometry.ts';
import type { GrayImage } from '@translator-scanner/server/ocr/image/normalize-contrast.ts';
import { openImage, type RgbImage } from '@translator-scanner/server/ocr/image/rgb-image.ts';
import type { TesseractPool } from '@translator-scanner/server/ocr/recognition/tesseract-pool.ts';
import Tesseract from 'tesseract.js';

const BACKGROUND_CELL_SIZE = 12;
const BACKGROUND_WINDOW_CELL_COUNT = 11;
const MIN_TEXT_HEIGHT = 6;
/** In text heights. */
const BOX_PADDING = 0.2;
const MAX_WORD_GAP = 1.2;

/** Draws each pixel's distance from the local median as dark on white, which removes shadows and light-on-dark text. */
async function subtractBackground(image: RgbImage): Promise<GrayImage> {
  const { data, width, height } = image;
  const getCellCount = (length: number): number =>
    Math.max(BACKGROUND_WINDOW_CELL_COUNT, Math.ceil(length / BACKGROUND_CELL_SIZE));
  const gridSize = { width: getCellCount(width), height: getCellCount(height) };
  const cells = await openImage(image)
    .resize({ ...gridSize, fit: 'fill', kernel: 'nearest' })
    .toBuffer();
  const medians = await openImage({ ...gridSize, data: cells })
    .median(BACKGROUND_WINDOW_CELL_COUNT)
    .toBuffer();
  const background = await openImage({ ...gridSize, data: medians })
    .resize({ width, height, fit: 'fill' })
    .toBuffer();
  const values = new Uint8Array(width * height).fill(255);
  for (let index = 0; index < data.length; index++) {
    const pixelIndex = (index / 3) | 0;
    values[pixelIndex] = Math.min(values[pixelIndex]!, 255 - Math.abs(data[index]! - background[index]!));
  }
  return { values, width, height };
}

function encloseWords(words: Tesseract.Word[]): CornerPoints {
  return findMinimumAreaBox(
    words.flatMap(({ bbox }) => createBox({ left: bbox.x0, top: bbox.y0, right: bbox.x1, bottom: bbox.y1 })),
  );
}

function measureGap(first: Tesseract.Bbox, second: Tesseract.Bbox): number {
  return Math.max(second.x0 - first.x1, first.x0 - second.x1, second.y0 - first.y1, first.y0 - second.y1);
}

/** Tesseract runs a line across short columns, and from a dish to its price. */
function splitAtWideGaps({ words }: Tesseract.Line): Tesseract.Word[][] {
  const wordGroups: Tesseract.Word[][] = [];
  const maxGap = MAX_WORD_GAP * Math.max(...words.map((word) => getThickness(encloseWords([word]))));
  for (const [index, word] of words.entries()) {
    if (index === 0 || measureGap(words[index - 1]!.bbox, word.bbox) > maxGap) wordGroups.push([]);
    wordGroups.at(-1)!.push(word);
  }
  return wordGroups;
}

export function createTesseractLineDetector(pool: TesseractPool): LineDetector {
  return async (image, signal) => {
    const input = await subtractBackground(image);
    for (const mode of [Tesseract.PSM.AUTO, Tesseract.PSM.SPARSE_TEXT]) {
      signal.throwIfAborted();
      const parameters = { tessedit_pageseg_mode: mode, tessedit_do_invert: '0' };
      const { blocks } = await pool.recognizeImage('eng', input, parameters, { blocks: true });
      const boxes = (blocks ?? [])
        .flatMap(({ paragraphs }) => paragraphs.flatMap(({ lines }) => lines))
        .filter(({ text }) => text.trim() !== '')
        .flatMap(splitAtWideGaps)
        .map(encloseWords)
        .filter((box) => getThickness(box) >= MIN_TEXT_HEIGHT);
      if (boxes.length > 0) return boxes.map((box) => expandBox(box, BOX_PADDING * getThickness(box)));
    }
    return [];
  };
}
