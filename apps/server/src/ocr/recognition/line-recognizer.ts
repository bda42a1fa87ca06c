import type { CornerPoints } from '@translator-scanner/contracts';
import type { RgbImage } from '../image/rgb-image.ts';
import { computeWeightedMean } from '../statistics.ts';

// Tesseract writes Thai sara am as a ring plus sara aa, and reads the ring under a tone mark as a second tone mark.
const THAI_SARA_AM_PATTERN = /(?:\u0E4D([\u0E48-\u0E4B]?)|(?<=[\u0E48-\u0E4B])\u0E49)\u0E32/g;

export const MAX_PARALLEL_LINE_COUNT = 4;

export interface Word {
  text: string;
  /** From 0 to 1. */
  confidence: number;
  /** The left and right edges, as fractions of the line's width. */
  start: number;
  end: number;
  /** False between the words of a script that is written without spaces. */
  hasLeadingSpace: boolean;
}

export interface RecognizedLine {
  box: CornerPoints;
  /** In logical order. */
  words: Word[];
}

export type LineRecognizer = (image: RgbImage, box: CornerPoints) => Promise<Word[]>;

export function joinWords(words: readonly Word[]): string {
  return words
    .map(({ text, hasLeadingSpace }, index) => (hasLeadingSpace && index > 0 ? ` ${text}` : text))
    .join('')
    .normalize('NFC')
    .replace(THAI_SARA_AM_PATTERN, '$1\u0E33');
}

export function computeConfidence(words: readonly Word[]): number {
  return computeWeightedMean(
    words,
    ({ confidence }) => confidence,
    ({ text }) => text.length,
  );
}
