import { diffArrays } from 'diff';

/** Thai, Lao, Tibetan, Myanmar, Khmer, Chinese and Japanese have no spaces, so each character is a token. */
const UNSPACED_RANGES = String.raw`\u0E00-\u109F\u1780-\u17FF\u2E80-\u9FFF\uF900-\uFAFF\uFF00-\uFF60`;
const TOKEN_PATTERN = new RegExp(String.raw`(?:[^\s${UNSPACED_RANGES}]+|\S)\s*`, 'gu');
/** In tokens. Bounds the quadratic cost of the diff; a larger change counts as one replacement. */
const MAX_EDIT_LENGTH = 600;

/** Each token includes its trailing whitespace. */
function splitTokens(text: string): string[] {
  return text.match(TOKEN_PATTERN) ?? [];
}

/** Returns the index pairs of the tokens that the edit left unchanged. */
function matchTokens(oldTokens: string[], newTokens: string[]): [oldIndex: number, newIndex: number][] {
  const trimTokens = (tokens: string[]): string[] => tokens.map((token) => token.trimEnd());
  const changes = diffArrays(trimTokens(oldTokens), trimTokens(newTokens), { maxEditLength: MAX_EDIT_LENGTH }) ?? [];
  const matches: [number, number][] = [];
  let [oldIndex, newIndex] = [0, 0];
  for (const { added, removed, count } of changes) {
    if (added) newIndex += count;
    else if (removed) oldIndex += count;
    else for (let offset = 0; offset < count; offset++) matches.push([oldIndex++, newIndex++]);
  }
  return matches;
}

/**
 * Distributes the edited `text` over the `segments` (lines or blocks) that were recognized, and returns the new text
 * of each. Every word of `text` appears once, in its order; a replacement takes the position of what it replaced.
 */
export function alignText(text: string, segments: string[]): string[] {
  if (segments.length === 0 || text === segments.join('\n')) return segments;
  const segmentTokens = segments.map(splitTokens);
  const segmentIndexes = segmentTokens.flatMap((tokens, index) => tokens.map(() => index));
  const tokens = splitTokens(text);
  const alignedTexts = segments.map(() => '');
  const assignToken = (oldIndex: number, newIndex: number): void => {
    const segmentIndex = segmentIndexes[Math.min(oldIndex, segmentIndexes.length - 1)] ?? 0;
    alignedTexts[segmentIndex] += tokens[newIndex] ?? '';
  };

  let [oldStart, newStart] = [0, 0];
  const matches = matchTokens(segmentTokens.flat(), tokens);
  matches.push([segmentIndexes.length, tokens.length]);
  for (const [oldEnd, newEnd] of matches) {
    // An insertion continues the previous word's segment, unless it starts a new line.
    const isAppended = oldStart === oldEnd && !tokens[newStart - 1]?.includes('\n');
    for (let index = newStart; index < newEnd; index++) {
      const offset = Math.floor(((index - newStart) * (oldEnd - oldStart)) / (newEnd - newStart));
      assignToken(isAppended ? oldStart - 1 : oldStart + offset, index);
    }
    assignToken(oldEnd, newEnd);
    [oldStart, newStart] = [oldEnd + 1, newEnd + 1];
  }
  return alignedTexts.map((alignedText) => alignedText.trim());
}
