import { removeVerbatimSpans, VERBATIM_SPAN_PATTERN } from './verbatim-spans.ts';

/** A single word up to this length is taken for an acronym. */
const MAX_ACRONYM_LENGTH = 3;

/** Converts text that is entirely in upper case to sentence case. Addresses and codes such as "B12" keep their case. */
export function normalizeUpperCase(text: string): string {
  const letters = removeVerbatimSpans(text).replace(/\P{L}+/gu, '');
  if (letters.length <= MAX_ACRONYM_LENGTH || letters !== letters.toUpperCase()) return text;
  const convertWords = (part: string): string =>
    part.replace(/\S+/g, (word) => (/\d/.test(word) ? word : word.toLowerCase()));
  const lowerCaseText = text
    .split(VERBATIM_SPAN_PATTERN)
    .map((part, index) => (index % 2 === 0 ? convertWords(part) : part))
    .join('');
  return lowerCaseText.replace(/\p{L}\p{M}*/u, /\p{L}\p{M}*/u.exec(text)![0]);
}
