import { splitTextIntoChunks } from '@translator-scanner/contracts';
import { isRepetitionLoop } from './repetition-loop.ts';
import { isInLanguageScript } from './script-conversion.ts';
import type { SegmentResult } from './translation-engine.ts';
import { removeVerbatimSpans } from './verbatim-spans.ts';

export type OutputDefect =
  'empty' | 'truncated' | 'invalid_encoding' | 'repetition_loop' | 'prompt_echo' | 'extra_content';

const MAX_LENGTH_RATIO = 3;
/** Lets an abbreviation or a single word expand to a phrase. */
const LENGTH_ALLOWANCE = 40;
const MAX_NAME_WORD_COUNT = 3;

/** Estimates the length in alphabetic letters: a Han character or a syllable block stands for several. */
function computeWeightedLength(text: string): number {
  return text.replace(/[\p{sc=Hani}\p{sc=Hang}]/gu, '...').replace(/\p{sc=Ethi}/gu, '..').length;
}

export function countSentences(text: string): number {
  return splitTextIntoChunks(text, { maxLength: Infinity, isSingleSentence: true }).length;
}

/** Returns why `result` is unusable as a translation of `sourceText`. Whatever the source itself has is exempt. */
export function findOutputDefect(
  { text, isTruncated }: SegmentResult,
  sourceText: string,
  promptPhrases: readonly string[] = [],
): OutputDefect | undefined {
  const isAdded = (phrase: string): boolean => text.includes(phrase) && !sourceText.includes(phrase);
  if (isRepetitionLoop(text, sourceText)) return 'repetition_loop';
  if (isTruncated) return 'truncated';
  if (!/[\p{L}\p{N}]/u.test(text)) return 'empty';
  if (isAdded('\uFFFD') || !text.isWellFormed()) return 'invalid_encoding';
  if (promptPhrases.some(isAdded)) return 'prompt_echo';
  // A model that answers or explains the text writes more lines or far more letters than a translation has.
  const maxLength = MAX_LENGTH_RATIO * computeWeightedLength(sourceText) + LENGTH_ALLOWANCE;
  const lineCount = text.trim().split(/\n\s*/).length;
  if (computeWeightedLength(text) > maxLength || lineCount > countSentences(sourceText)) return 'extra_content';
  return undefined;
}

/** True when `translation` is not in the script of `target`, apart from names copied from `sourceText`. */
export function hasScriptMismatch(translation: string, sourceText: string, target: string): boolean {
  const text = removeVerbatimSpans(translation);
  if (isInLanguageScript(text, target)) return false;
  const wordPattern = /[\p{sc=Latn}\-]+|[[\p{L}\p{M}]--\p{sc=Latn}]+/gv;
  const sourceWords = new Set(sourceText.toLowerCase().match(wordPattern));
  const words = text.toLowerCase().match(wordPattern) ?? [];
  const newWords = words.filter((word) => !sourceWords.has(word));
  // A whole sentence of copied words is untranslated text, not a name.
  return newWords.length === 0 ? words.length > MAX_NAME_WORD_COUNT : !isInLanguageScript(newWords.join(' '), target);
}
