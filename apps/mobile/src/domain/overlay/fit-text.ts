import type { Size } from './geometry';

/** In font sizes. */
export const LINE_HEIGHT = 1.2;
const SEARCH_ITERATION_COUNT = 10;

const FULL_WIDTH_RANGES = String.raw`\u2E80-\u9FFF\uF900-\uFAFF\uFF00-\uFF60`;
/** Thai, Lao, Tibetan, Myanmar and Khmer have no spaces between words, which average five code points. */
const UNSPACED_RANGES = String.raw`\u0E00-\u109F\u1780-\u17FF`;
const WORD_PATTERN = new RegExp(
  String.raw`([${FULL_WIDTH_RANGES}][、。，！？」）]?|[${UNSPACED_RANGES}]{1,5}|[^\s${FULL_WIDTH_RANGES}${UNSPACED_RANGES}]+)(\s*)`,
  'gu',
);

/** In font sizes, slightly above those of the system sans-serif fonts. The first match applies. */
const GLYPH_WIDTHS: [RegExp, number][] = [
  [/[\sijlI.,:;!'’|]/, 0.27],
  [/[frt()/-]/, 0.37],
  [/[mwMWжмшщыюфЖМШЩЫЮФ%@—]/, 0.88],
  [/[a-z0-9]/, 0.56],
  [/\p{Mn}/u, 0],
  [/\p{Lu}/u, 0.68],
  [new RegExp(String.raw`[${FULL_WIDTH_RANGES}\uAC00-\uD7AF\u{10000}-\u{10FFFF}]`, 'u'), 1.02],
  // Tamil, Malayalam, Sinhala and Myanmar.
  [/[\u0B80-\u0BFF\u0D00-\u0DFF\u1000-\u109F]/, 0.92],
  // Armenian, Telugu, Kannada, Georgian, Ethiopic and Khmer.
  [/[\u0530-\u058F\u0C00-\u0CFF\u10A0-\u10FF\u1200-\u139F\u1780-\u17FF]/, 0.76],
];
const DEFAULT_GLYPH_WIDTH = 0.62;

/** In font sizes. An estimate, because React Native measures text only after it is laid out. */
export function estimateTextWidth(text: string): number {
  return [...text].reduce(
    (width, glyph) => width + (GLYPH_WIDTHS.find(([pattern]) => pattern.test(glyph))?.[1] ?? DEFAULT_GLYPH_WIDTH),
    0,
  );
}

interface WordMetrics {
  width: number;
  trailingSpace: number;
}

/** Returns `Infinity` when a word is wider than `maxWidth`. */
function countWrappedLines(words: WordMetrics[], maxWidth: number): number {
  let lineCount = 1;
  let lineWidth = 0;
  for (const { width, trailingSpace } of words) {
    if (width > maxWidth) return Infinity;
    if (lineWidth + width > maxWidth) {
      lineCount++;
      lineWidth = 0;
    }
    lineWidth += width + trailingSpace;
  }
  return lineCount;
}

/** Returns the largest font size up to `maxFontSize` at which `text` wraps into the box without a broken word. */
export function fitFontSize(text: string, { width, height }: Size, maxFontSize: number): number {
  const words = [...text.matchAll(WORD_PATTERN)].map(([, word = '', space = '']) => ({
    width: estimateTextWidth(word),
    trailingSpace: estimateTextWidth(space),
  }));
  const isFitting = (fontSize: number): boolean =>
    countWrappedLines(words, width / fontSize) * fontSize * LINE_HEIGHT <= height;
  let [lowerBound, upperBound] = [1, Math.max(1, maxFontSize)];
  if (isFitting(upperBound)) return upperBound;
  for (let iteration = 0; iteration < SEARCH_ITERATION_COUNT; iteration++) {
    const fontSize = (lowerBound + upperBound) / 2;
    if (isFitting(fontSize)) lowerBound = fontSize;
    else upperBound = fontSize;
  }
  return lowerBound;
}
