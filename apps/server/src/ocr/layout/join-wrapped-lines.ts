const UNSPACED_CHARACTER =
  '[\\p{scx=Hani}\\p{scx=Hira}\\p{scx=Kana}\\p{sc=Thai}\\p{sc=Laoo}\\p{sc=Mymr}\\p{sc=Tibt}\\uFF01-\\uFF60]';
const UNSPACED_BREAK_PATTERN = new RegExp(`(?<=${UNSPACED_CHARACTER})\\n(?=${UNSPACED_CHARACTER})`, 'gu');

/** Joins the lines of a paragraph, undoing hyphenation. Scripts that are written without spaces get none. */
export function joinWrappedLines(lineTexts: string[]): string {
  return lineTexts
    .join('\n')
    .replace(/(?<=\p{Ll})[-‐\u00AD]\n(?=\p{Ll})|(?<=\p{Lu}{2})[-‐\u00AD]\n(?=\p{Lu}{2})/gu, '')
    .replace(/(?<=[\p{L}\p{N}][-‐])\n/gu, '')
    .replace(UNSPACED_BREAK_PATTERN, '')
    .replaceAll('\n', ' ');
}
