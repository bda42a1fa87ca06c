import { findLanguage } from './languages.ts';
import { MAX_TEXT_LENGTH } from './limits.ts';
import { truncateText } from './text-length.ts';

export interface TextChunk {
  text: string;
  /** The whitespace between this chunk and the next. */
  separator: string;
}

interface ChunkOptions {
  /** In code points. A longer URL stays whole, up to `MAX_TEXT_LENGTH`. */
  maxLength: number;
  /** Ends each chunk at its first sentence or line boundary instead of its last. */
  isSingleSentence?: boolean;
}

// Before a lower-case letter, a period counts only after a word that is too long for most abbreviations.
const SENTENCE_BOUNDARY_PATTERN =
  /[.!?…]+(?:\s?[»”]|["'’“«)\]])*(?=\s+[^\s\p{Ll}]|\s+[\u10D0-\u10FF])|(?:[!?]+|\p{Ll}{5}\.)(?=\s+\p{Ll})|[。！？؟۔।॥።။។։།]+["'”’」』）)]*|\S(?=[^\S\n]*\n)/gu;
// A period after an initial, an ordinal or list number, or a common title does not end a sentence.
const ABBREVIATION_PATTERN =
  /(?:^|[\s(.])(?:[\p{Lu}\p{Ll}]|\d{1,2}|Mrs?|Ms|Dr|Prof|St|Mt|Sra?|Jr|Mme|Mlle|No|Nr|Sen|Rep|Gov|Gen|Lt|Col|Sgt|Rev|Fig|vs|ca|bzw|approx|Jan|Feb|Aug|Sept?|Oct|Nov|Dec)\.$/u;
const CLAUSE_BOUNDARY_PATTERN = /[,;:،؛–—](?=\s)|[，、；：](?!\d)/gu;
// A space between digits is a thousands separator.
const WORD_BOUNDARY_PATTERN = /[^\s\d](?=\s)|\d(?=\s+[^\s\d])|[་\u200B]/gu;
const WHITESPACE_BOUNDARY_PATTERN = /\S(?=\s)/gu;
// These Thai and Lao vowels are written first in their syllable.
const SYLLABLE_BOUNDARY_PATTERN = /[^](?=[เ-ไເ-ໄ])/gu;
const URL_PATTERN = /https?:\/\/[!-~]+/g;
const LOOKAROUND_LENGTH = 16;

function findBoundaries(text: string, pattern: RegExp, maxIndex: number): number[] {
  return Array.from(
    text.slice(0, maxIndex + LOOKAROUND_LENGTH).matchAll(pattern),
    (match) => match.index + match[0].length,
  ).filter((index) => index <= maxIndex);
}

function isAbbreviationEnd(text: string, index: number): boolean {
  const isLineEnd = /^[^\S\n]*\n/.test(text.slice(index, index + LOOKAROUND_LENGTH));
  return !isLineEnd && ABBREVIATION_PATTERN.test(text.slice(Math.max(0, index - LOOKAROUND_LENGTH), index));
}

/** Returns the start of the URL that contains `index`, or its end when the URL starts `text`. */
function findUrlBoundary(text: string, index: number): number | undefined {
  const url = Array.from(text.slice(0, MAX_TEXT_LENGTH).matchAll(URL_PATTERN)).find(
    (match) => match.index < index && index < match.index + match[0].length,
  );
  return url && (url.index || url[0].length);
}

function findChunkEnd(text: string, { maxLength, isSingleSentence }: ChunkOptions): number {
  // A grapheme longer than maxLength is split between code points.
  const maxIndex = (truncateText(text, maxLength) || Array.from(text).slice(0, maxLength).join('')).length;
  const sentenceEnds = findBoundaries(text, SENTENCE_BOUNDARY_PATTERN, maxIndex).filter(
    (index) => !isAbbreviationEnd(text, index),
  );
  if (maxIndex === text.length) sentenceEnds.push(maxIndex);
  return (
    sentenceEnds.at(isSingleSentence ? 0 : -1) ??
    findBoundaries(text, CLAUSE_BOUNDARY_PATTERN, maxIndex).findLast((index) => index >= maxIndex / 4) ??
    findBoundaries(text, WORD_BOUNDARY_PATTERN, maxIndex).at(-1) ??
    findBoundaries(text, WHITESPACE_BOUNDARY_PATTERN, maxIndex).at(-1) ??
    findUrlBoundary(text, maxIndex) ??
    findBoundaries(text, SYLLABLE_BOUNDARY_PATTERN, maxIndex).at(-1) ??
    maxIndex
  );
}

/**
 * Splits `text` at sentence or line boundaries, then at clauses, words or graphemes.
 * The concatenation of each chunk's `text` and `separator` equals `text.trim()`.
 */
export function splitTextIntoChunks(text: string, options: ChunkOptions): TextChunk[] {
  const chunks: TextChunk[] = [];
  let remainingText = text.trim();
  while (remainingText !== '') {
    const endIndex = findChunkEnd(remainingText, options);
    const nextText = remainingText.slice(endIndex).trimStart();
    chunks.push({
      text: remainingText.slice(0, endIndex),
      separator: remainingText.slice(endIndex, remainingText.length - nextText.length),
    });
    remainingText = nextText;
  }
  return chunks;
}

/** Joins translated chunks: line breaks are kept, and other separators follow the spacing of `target`. */
export function joinTranslatedChunks(chunks: readonly TextChunk[], target: string): string {
  const space = ['Hans', 'Hant', 'Jpan'].includes(findLanguage(target)?.script ?? '') ? '' : ' ';
  return chunks
    .map(({ text, separator }) => text + (/[\n\t]/.test(separator) ? separator : space))
    .join('')
    .trimEnd();
}
