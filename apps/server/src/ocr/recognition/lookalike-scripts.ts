import type { ScriptCode } from '@translator-scanner/contracts';

// Common sign words whose Cyrillic or Greek capitals all read as Latin ones.
const CYRILLIC_WORD_PATTERN =
  /\b(PECTOPAH|KACCA|METPO|TEATP|MOCKBA|ABTO\w*|MAPKET|CAXAP|KBAC|TOPT|CMETAHA|MEHIO|OXPAHA|PEMOHT)\b/i;
const GREEK_WORD_PATTERN = /\b(TABEPNA|TAMEIO|NEPO|ANOI[XK]T[OA]|KENTPO|OYZEPI)\b/;
// What the recognizer writes for capitals such as П, Ф, З and Ы.
const FOREIGN_CAPITAL_PATTERN = /[\p{sc=Grek}\u2200-\u22FF]|[A-Z]b[IlA-Z]|[A-Z]{2}b|[346][ABEHKMOPTXY]{3}/u;
const NON_RUSSIAN_LETTER_PATTERN = /[ΣΩΘΞΨ]|(?<!b)[IΙ]/;
// The vowels are optional because the primary recognizer drops those that its dictionary lacks.
const VIETNAMESE_SYLLABLE_PATTERN = /^(ngh?|[cgknpt]h|tr|[bcdđghklmnpqrstvx])?[aeiouy]{0,3}(n[gh]|ch|[cmnpt])?$/;
const MIN_VIETNAMESE_WORD_SHARE = 0.75;

function resemblesVietnamese(text: string): boolean {
  const decomposedText = text.toLowerCase().normalize('NFD');
  const words = decomposedText.replace(/\p{M}/gu, '').match(/\p{L}+/gu) ?? [];
  const syllableCount = words.filter((word) => VIETNAMESE_SYLLABLE_PATTERN.test(word)).length;
  return /[đ\p{M}]/u.test(decomposedText) && syllableCount >= words.length * MIN_VIETNAMESE_WORD_SHARE;
}

/**
 * True when `text`, as read by the primary recognizer, may be a confident misreading of `script`.
 * `Latn` stands for Vietnamese.
 */
export function resemblesScript(text: string, script: ScriptCode): boolean {
  if (script === 'Latn') return resemblesVietnamese(text);
  if (script === 'Grek') return FOREIGN_CAPITAL_PATTERN.test(text) || GREEK_WORD_PATTERN.test(text);
  if (script !== 'Cyrl') return false;
  return (
    (FOREIGN_CAPITAL_PATTERN.test(text) && !NON_RUSSIAN_LETTER_PATTERN.test(text)) || CYRILLIC_WORD_PATTERN.test(text)
  );
}

/** True when every letter of `text` has a Cyrillic or Greek twin, or is what a mirrored Cyrillic capital is read as. */
export function hasOnlyHomoglyphs(text: string): boolean {
  return /^[ABCEHIKMNOPRTXYaceopxy]{3,}$/.test(text.replace(/\P{L}/gu, ''));
}
