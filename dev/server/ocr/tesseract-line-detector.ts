import type { LineDetector } from '@translator-scanner/server/ocr/detection/line-detector.ts';
import { createBox, expandBox, findMinimumAreaBox, getThickness } from '@translator-scanner/server/ocr/geometry.ts';
import { openImage } from '@translator-scanner/server/ocr/image/rgb-image.ts';
import type { TesseractPool } from '@translator-scanner/server/ocr/recognition/tesseract-pool.ts';
import Tesseract from 'tesseract.js';

const MIN_TEXT_HEIGHT = 6;
/** In text heights. */
const BOX_PADDING = 0.2;

export function createTesseractLineDetector(pool: TesseractPool): LineDetector {
  return async (image) => {
    const values = await openImage(image).grayscale().toBuffer();
    const parameters = { tessedit_pageseg_mode: Tesseract.PSM.AUTO };
    const { blocks } = await pool.recognizeImage('eng', { ...image, values }, parameters, { blocks: true });
    return (blocks ?? [])
      .flatMap(({ paragraphs }) => paragraphs.flatMap(({ lines }) => lines))
      .filter(({ text }) => text.trim() !== '')
      .map(({ words }) =>
        findMinimumAreaBox(
          words.flatMap(({ bbox }) => createBox({ left: bbox.x0, top: bbox.y0, right: bbox.x1, bottom: bbox.y1 })),
        ),
      )
      .filter((box) => getThickness(box) >= MIN_TEXT_HEIGHT)
      .map((box) => expandBox(box, BOX_PADDING * getThickness(box)));
  };
}
