import type { ScriptCode } from '@translator-scanner/contracts';

// Common sign words whose Cyrillic or Greek capitals are all identical to Latin ones.
const CYRILLIC_WORD_PATTERN =
  /\b(PECTOPAH|KACCA|KACA|METPO|TEATP|MOCKBA|ABTO\w*|MAPKET|CAXAP|KBAC|TOPT|CMETAHA|KABA)\b/;
const GREEK_WORD_PATTERN = /\b(TABEPNA|TAMEIO|NEPO|ANOI[XK]T[OA]|KENTPO|OYZEPI)\b/;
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
  if (script !== 'Cyrl' && script !== 'Grek') return false;
  return /\p{sc=Grek}/u.test(text) || (script === 'Cyrl' ? CYRILLIC_WORD_PATTERN : GREEK_WORD_PATTERN).test(text);
}
