import { getAspectRatio, sliceBox } from '../geometry.ts';
import type { RecognizedLine, Word } from '../recognition/line-recognizer.ts';

const LEADER_PATTERN = /([.·•_…]{4,}|[.·•…]*…[.·•…]+|[.·•…]{2,}(?=[\p{Nd}\p{Sc}])|^[.·…]+$)/u;
/** In line heights. */
const MIN_SPLIT_GAP = 2;
const BOX_PADDING = 0.25;

function removeLeaders(word: Word): Word[] {
  const getPosition = (offset: number): number => word.start + ((word.end - word.start) * offset) / word.text.length;
  let offset = 0;
  return word.text.split(LEADER_PATTERN).flatMap((text, index) => {
    const start = getPosition(offset);
    offset += text.length;
    return index % 2 === 1 || text === '' ? [] : [{ ...word, text, start, end: getPosition(offset) }];
  });
}

/** Splits a line such as `Soup ....... 4.50` into the text and the price, and drops the dot leader. */
export function splitAtLeaders(line: RecognizedLine): RecognizedLine[] {
  const aspectRatio = getAspectRatio(line.box);
  const wordGroups: Word[][] = [];
  for (const word of line.words.flatMap(removeLeaders)) {
    const previousWord = wordGroups.at(-1)?.at(-1);
    const gap = previousWord ? Math.max(word.start - previousWord.end, previousWord.start - word.end) : Infinity;
    if (gap * aspectRatio >= MIN_SPLIT_GAP) wordGroups.push([]);
    wordGroups.at(-1)!.push(word);
  }
  const hasLeader = /[.·•_…]{4}/.test(line.words.map(({ text }) => text).join(''));
  if (wordGroups.length === 1 && !hasLeader) return [line];
  return wordGroups.map((words) => {
    const start = Math.min(...words.map((word) => word.start)) - BOX_PADDING / aspectRatio;
    const end = Math.max(...words.map((word) => word.end)) + BOX_PADDING / aspectRatio;
    return { box: sliceBox(line.box, Math.max(0, start), Math.min(1, end)), words };
  });
}
