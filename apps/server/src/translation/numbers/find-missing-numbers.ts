import { VERBATIM_SPAN_PATTERN } from '../verbatim-spans.ts';
import { extractNumbers, type NumberToken } from './extract-numbers.ts';
import { loadNumberVocabulary, type NumberVocabulary } from './number-vocabulary.ts';

const MIN_STEM_LENGTH = 2;
const VOWEL = '[aăeèiouаеёиоуья]';

function isEqualValue(left: number, right: number): boolean {
  return Math.abs(left - right) <= 8 * Number.EPSILON * Math.max(left, right, 24);
}

/** Returns the 24-hour times that `token` can denote. */
function listClockTimes({ value, dayPeriod }: NumberToken): number[] {
  if (value >= 13) return [value];
  if (dayPeriod === 'am') return [value % 12];
  return dayPeriod === 'pm' ? [(value % 12) + 12] : [value % 12, (value % 12) + 12];
}

function isSameNumber(left: NumberToken, right: NumberToken): boolean {
  if (left.currencySymbol && right.currencySymbol && left.currencySymbol !== right.currencySymbol) return false;
  // "20 heures" alone may be a duration, which a plain 8 must not match.
  const dayPeriods = [left.dayPeriod, right.dayPeriod];
  if (dayPeriods.every(Boolean) || dayPeriods.includes('am') || dayPeriods.includes('pm')) {
    return listClockTimes(left).some((time) => listClockTimes(right).some((other) => isEqualValue(time, other)));
  }
  // A double cannot tell two long serial numbers apart.
  if (left.value > 1e14) return left.digits.replace(/\D/g, '') === right.digits.replace(/\D/g, '');
  if (isEqualValue(left.value * (left.multiplier ?? 1), right.value * (right.multiplier ?? 1))) return true;
  // With one scale word, the other text may have an abbreviation of it: "£5m" and "5 millions".
  return !(left.multiplier && right.multiplier) && (left.value === right.value || left.digits === right.digits);
}

/** Matches the word for `token` or an inflection of it: the stem, a vowel and at most one more letter. */
function isSpelledOut(token: NumberToken, translation: string, vocabulary: NumberVocabulary): boolean {
  const normalizeWords = (text: string): string => text.toLowerCase().replace(/[^\p{L}\p{M}\d]+/gu, ' ');
  const normalizedTranslation = normalizeWords(translation);
  const values = token.dayPeriod ? listClockTimes(token) : [];
  return [token.value, ...values].flatMap(vocabulary.spellNumber).some((spelling) => {
    const word = normalizeWords(spelling);
    // extractNumbers has already read digits and Han numerals.
    if (/[\d\p{sc=Hani}]/u.test(word)) return false;
    if (/\p{sc=Thai}/u.test(word)) return normalizedTranslation.includes(word);
    const stem = word.length > MIN_STEM_LENGTH ? word.replace(new RegExp(`${VOWEL}$`), '') : word;
    return new RegExp(`(?:^| )(?:${word}|${stem}${VOWEL}\\S?)(?: |$)`, 'u').test(normalizedTranslation);
  });
}

/** Returns the numbers written with digits in `sourceText` that `translation` has in no equivalent form. */
export async function findMissingNumbers(
  sourceText: string,
  translation: string,
  { source, target }: { source: string; target: string },
): Promise<NumberToken[]> {
  if (!/\p{Nd}/u.test(sourceText)) return [];
  const blankVerbatimSpans = (text: string): string =>
    text.replace(VERBATIM_SPAN_PATTERN, (span) => '_'.repeat(span.length));
  const targetVocabulary = await loadNumberVocabulary(target);
  const unmatchedTokens = extractNumbers(blankVerbatimSpans(translation), targetVocabulary);
  const missingTokens = extractNumbers(blankVerbatimSpans(sourceText), await loadNumberVocabulary(source)).filter(
    (token) => {
      if (token.digits === '') return false;
      const index = unmatchedTokens.findIndex((candidate) => isSameNumber(token, candidate));
      if (index >= 0) unmatchedTokens.splice(index, 1);
      return index < 0;
    },
  );
  // Digits that match nothing suggest an altered number, and a number word may then be a mere article ("un").
  if (unmatchedTokens.some(({ digits }) => digits !== '')) return missingTokens;
  return missingTokens.filter((token) => !isSpelledOut(token, translation, targetVocabulary));
}
