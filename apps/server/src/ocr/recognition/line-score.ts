import { getBoxWidth, type CornerPoints, type ScriptCode } from '@translator-scanner/contracts';
import { getAspectRatio } from '../geometry.ts';
import { sumBy } from '../statistics.ts';
import { computeConfidence, joinWords, type RecognizedLine, type Word } from './line-recognizer.ts';

/** In line heights: what the padding of a box and the spaces between its words may leave uncovered. */
const MIN_SPAN_LENGTH = 1.2;
const MIN_LETTER_COUNT = 2;
const MIN_LETTER_SHARE = 0.67;
const UNICODE_SCRIPTS: Partial<Record<ScriptCode, string>> = { Kore: 'Hang', Jpan: 'Hani', Hans: 'Hani', Hant: 'Hani' };

export const TRUSTED_SCORE = 0.92;

type Span = Pick<Word, 'start' | 'end'>;

/** Returns the parts of a line, left to right, that are long enough to hold a word and that no word covers. */
export function findUncoveredSpans({ box, words }: RecognizedLine): Span[] {
  const spans: Span[] = [];
  let coveredEnd = 0;
  for (const { start, end } of [...words.toSorted((left, right) => left.start - right.start), { start: 1, end: 1 }]) {
    if ((start - coveredEnd) * getAspectRatio(box) >= MIN_SPAN_LENGTH) spans.push({ start: coveredEnd, end: start });
    coveredEnd = Math.max(coveredEnd, end);
  }
  return spans;
}

/** Confidence weighted by decoded width, from 0 to 1: a recognizer is confident about a line whose foreign part it skips. */
export function scoreLine(line: RecognizedLine): number {
  return computeConfidence(line.words) * (1 - sumBy(findUncoveredSpans(line), ({ start, end }) => end - start));
}

/** Keeps the words that the primary recognizer is unlikely to have produced from another script. */
export function selectTrustedWords({ box, words }: RecognizedLine): RecognizedLine {
  return { box, words: words.filter(({ text, confidence }) => confidence >= TRUSTED_SCORE && text.length > 2) };
}

export function getWidthShare(boxes: CornerPoints[], lines: RecognizedLine[]): number {
  return sumBy(boxes, getBoxWidth) / sumBy(lines, ({ box }) => getBoxWidth(box));
}

export function countScriptLetters(text: string, script: ScriptCode): number {
  return text.match(new RegExp(`[[\\p{L}\\p{M}]&&\\p{scx=${UNICODE_SCRIPTS[script] ?? script}}]`, 'gv'))?.length ?? 0;
}

/** Lowers the score of output that is mostly digits and signs, which every model produces from a foreign script. */
export function scoreScriptLine(line: RecognizedLine, script: ScriptCode): number {
  const text = joinWords(line.words).replaceAll(' ', '');
  const letterCount = countScriptLetters(text, script);
  return letterCount < MIN_LETTER_COUNT
    ? 0
    : scoreLine(line) * Math.min(1, letterCount / text.length / MIN_LETTER_SHARE);
}
