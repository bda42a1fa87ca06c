import Tesseract from 'tesseract.js';
import { getAspectRatio } from '../geometry.ts';
import { cropBox } from '../image/crop-box.ts';
import { normalizeContrast } from '../image/normalize-contrast.ts';
import { computeWeightedMean } from '../statistics.ts';
import type { LineRecognizer, Word } from './line-recognizer.ts';
import type { TesseractPool } from './tesseract-pool.ts';
import type { TesseractProfile } from './tesseract-profiles.ts';

const INPUT_HEIGHT = 48;
const MIN_INPUT_WIDTH = 16;
const MAX_INPUT_WIDTH = 4800;

/** Tesseract reports about 99 + 5 ln p per symbol. Its word confidence reflects only the worst symbol. */
function getProbability({ confidence }: Tesseract.Symbol): number {
  return Math.min(1, Math.exp((confidence - 99) / 5));
}

/** Drops direction marks and word-final joiners, and restores Greek mu, which `ell` writes as the micro sign. */
function normalizeCharacters(text: string): string {
  return text.replace(/[\s\u200E\u200F]|\u200C(?!\p{L})/gu, '').replaceAll('\u00B5', '\u03BC');
}

function extractWords({ blocks, text }: Tesseract.Page, width: number): Word[] {
  let textOffset = 0;
  return (blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs.flatMap(({ lines }) => lines.flatMap(({ words }) => words)))
    .map((word) => {
      // Tesseract splits Thai and Korean into syllables; only the page text tells which of them a space precedes.
      const wordOffset = text.indexOf(word.text, textOffset);
      const hasLeadingSpace = textOffset === 0 || /\s/.test(text.slice(textOffset, wordOffset));
      textOffset = Math.max(textOffset, wordOffset + word.text.length);
      return {
        text: normalizeCharacters(word.text),
        confidence: computeWeightedMean(word.symbols, getProbability, () => 1),
        start: word.bbox.x0 / width,
        end: word.bbox.x1 / width,
        hasLeadingSpace,
      };
    })
    .filter((word) => word.text !== '');
}

export function createTesseractLineRecognizer(
  pool: TesseractPool,
  { model, script, excludedLetters = '' }: TesseractProfile,
): LineRecognizer {
  const parameters = {
    tessedit_char_blacklist: excludedLetters,
    tessedit_do_invert: '0',
    // In right-to-left text this option assigns each space to the wrong word.
    preserve_interword_spaces: script === 'Arab' || script === 'Hebr' ? '0' : '1',
  };
  return async (image, box) => {
    const width = Math.min(MAX_INPUT_WIDTH, Math.max(MIN_INPUT_WIDTH, Math.round(getAspectRatio(box) * INPUT_HEIGHT)));
    const input = normalizeContrast(cropBox(image, box, width, INPUT_HEIGHT));
    // SINGLE_LINE ignores noise and scraps of the neighboring lines, but finds no line in some lettering.
    for (const mode of [Tesseract.PSM.SINGLE_LINE, Tesseract.PSM.RAW_LINE]) {
      const page = await pool.recognizeImage(
        model,
        input,
        { ...parameters, tessedit_pageseg_mode: mode },
        { blocks: true },
      );
      if (page.text.trim() !== '') return extractWords(page, width);
    }
    return [];
  };
}
