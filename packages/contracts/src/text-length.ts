// Approximates a grapheme cluster, because Hermes has no Intl.Segmenter: CRLF, a flag, or a base
// with its marks, emoji modifiers, tag characters, conjoining jamo and zero-width-joined successors.
const GRAPHEME_PATTERN =
  /\r\n|[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:\u200D[^]?|\p{M}|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}\u1160-\u11FF])*/gu;

export function countCodePoints(text: string): number {
  return text.length - (text.match(/[\uD800-\uDBFF][\uDC00-\uDFFF]/g)?.length ?? 0);
}

/** Returns the longest prefix of at most `maxLength` code points that ends on a grapheme boundary. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  let codePointCount = 0;
  for (const match of text.matchAll(GRAPHEME_PATTERN)) {
    codePointCount += countCodePoints(match[0]);
    if (codePointCount > maxLength) return text.slice(0, match.index);
  }
  return text;
}
