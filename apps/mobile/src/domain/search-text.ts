const NON_ASCII_PATTERN = /[^ -~]/;
// Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. Indic, Thai and kana marks are spelling.
const ACCENT_PATTERN = /[\u0300-\u036F\u0591-\u05C7\u064B-\u065F]/g;
const LETTERS_WITHOUT_DECOMPOSITION: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};

/** Folds case and accents, for stored search columns and for the queries that match them. */
export function foldSearchText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(/[ßæœøđłıς]/g, (letter) => LETTERS_WITHOUT_DECOMPOSITION[letter] ?? letter);
}
