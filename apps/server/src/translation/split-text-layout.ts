import { EMOJI_SEQUENCE } from './verbatim-spans.ts';

/** A line or a tab-separated cell. Only `content` is translated. */
interface LayoutLine {
  /** Indentation, list markers and leading emoji. */
  prefix: string;
  content: string;
  /** Trailing emoji and whitespace, with the line break or tab. */
  suffix: string;
}

const LINE_PATTERN = /[^\n\r\t\v\f\u2028\u2029]*(?:\s+|$)/g;
const SPACED_MARKER = String.raw`[\-*+–—>#]+|\(?\d{1,3}(?:\.\d{1,3})*[.\)]|\(?[a-zA-Z]\)|[a-z]\.(?! ?\p{L}\.)|\[[ xX]\]`;
const PREFIX_PATTERN = new RegExp(String.raw`^(?:\s|(?:${SPACED_MARKER})\s|[•◦▪‣●○■□・·①-⑳]|${EMOJI_SEQUENCE})*`, 'v');
const SUFFIX_RUN_PATTERN = new RegExp(String.raw`(?:\s|${EMOJI_SEQUENCE})+`, 'gv');
const NUMBERED_LINE_PATTERN = /^\s*\d{1,3}\.\s/;

/** Languages that write an ordinal as digits and a period: "3. Oktober". */
const ORDINAL_PERIOD_LANGUAGES = new Set('cs da de et eu fi hr hu is lb lv nb nn pl sk sl sr tr'.split(' '));

/** Splits `text` so that the concatenation of each line's `prefix`, `content` and `suffix` equals it. */
export function splitTextLayout(text: string, language: string): LayoutLine[] {
  const lines = (text.match(LINE_PATTERN) ?? []).filter((line) => line !== '');
  const numberedLines = lines.filter((line) => NUMBERED_LINE_PATTERN.test(line));
  const ordinalLine =
    ORDINAL_PERIOD_LANGUAGES.has(language) && numberedLines.length === 1 ? numberedLines[0] : undefined;
  return lines.map((line) => {
    const prefix = line === ordinalLine ? '' : PREFIX_PATTERN.exec(line)![0];
    const remainder = line.slice(prefix.length);
    const lastRun = remainder.match(SUFFIX_RUN_PATTERN)?.at(-1) ?? '';
    const suffix = remainder.endsWith(lastRun) ? lastRun : '';
    return { prefix, content: remainder.slice(0, remainder.length - suffix.length), suffix };
  });
}
