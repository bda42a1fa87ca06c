import { getAspectRatio, sliceBox } from '../geometry.ts';
import { joinWords, type RecognizedLine, type Word } from '../recognition/line-recognizer.ts';

const LEADER_PATTERN =
  /([.·•_…]{4,}|[.·•…]*…[.·•…]+|[.·•…]{2,}(?=[\p{Nd}\p{Sc}])|[.·…](?=\p{Sc})|^[.·…](?=\p{Nd}+[.,]\p{Nd})|^[.·…]{2,}$)/u;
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
  const isDot = (word?: Word): boolean => /^[.·…]+$/.test(word?.text ?? '');
  const words = line.words
    .filter((word, index, all) => !isDot(word) || !(isDot(all[index - 1]) || isDot(all[index + 1]) || index === 0))
    .flatMap(removeLeaders);
  const wordGroups: Word[][] = [];
  for (const word of words) {
    const previousWord = wordGroups.at(-1)?.at(-1);
    const gap = previousWord ? Math.max(word.start - previousWord.end, previousWord.start - word.end) : Infinity;
    if (gap * aspectRatio >= MIN_SPLIT_GAP) wordGroups.push([]);
    wordGroups.at(-1)!.push(word);
  }
  if (wordGroups.length === 1 && joinWords(words) === joinWords(line.words)) return [line];
  return wordGroups.map((group) => {
    const start = Math.min(...group.map((word) => word.start)) - BOX_PADDING / aspectRatio;
    const end = Math.max(...group.map((word) => word.end)) + BOX_PADDING / aspectRatio;
    return { box: sliceBox(line.box, Math.max(0, start), Math.min(1, end)), words: group };
  });
}
