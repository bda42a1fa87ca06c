import { getBounds, getBoxHeight, getBoxWidth } from '@translator-scanner/contracts';
import { getCenter } from '../geometry.ts';
import { computeColorDistance } from '../image/text-colors.ts';
import { computeWeightedMedian } from '../statistics.ts';
import { isRightToLeftText } from '../text-direction.ts';
import { getLocalAngle, type Row } from './rows.ts';

/** Distances are in line heights. The pitch is the distance between the centers of two rows. */
const MIN_PITCH = 0.4;
const MAX_PITCH = 2.1;
const MIN_INDENT = 0.7;
/** A narrower column holds a sign or a list, whose line breaks are deliberate. */
const MIN_PROSE_WIDTH = 11;
const MAX_SIGN_ROW_COUNT = 3;
const MAX_PITCH_RATIO = 1.25;
const MAX_HEIGHT_RATIO = 1.5;
const MAX_COLOR_DISTANCE = 170;

const SENTENCE_END_PATTERN = /[\p{Sentence_Terminal}:]["'”’»」』)]*$/u;
const RUNNING_TEXT_PATTERN = /^\p{Ll}\S*( \S+){6}/u;
const LIST_MARKER_PATTERN = /^([•·●○■□▪◆*・]|[-–] |\(?\p{Nd}{1,2}[.)] )/u;

interface RowPair {
  upper: Row;
  lower: Row;
  /** In pixels. */
  pitch: number;
  overlap: number;
  indent: number;
}

function getTextHeight({ mainLine }: Row): number {
  return getBoxHeight(mainLine.cornerPoints);
}

function measurePair(upper: Row, lower: Row, pageAngle: number): RowPair {
  const angle = getLocalAngle([upper.box, lower.box], pageAngle);
  const [upperBounds, lowerBounds] = [getBounds(upper.box, angle), getBounds(lower.box, angle)];
  return {
    upper,
    lower,
    pitch: getBounds([getCenter(lower.box)], angle).top - getBounds([getCenter(upper.box)], angle).top,
    overlap: Math.min(upperBounds.right, lowerBounds.right) - Math.max(upperBounds.left, lowerBounds.left),
    indent: isRightToLeftText(upper.text) ? upperBounds.right - lowerBounds.right : lowerBounds.left - upperBounds.left,
  };
}

function getLatinShare(text: string): number {
  const letters = text.replace(/\P{L}/gu, '');
  return letters.replace(/\P{sc=Latn}/gu, '').length / letters.length;
}

function hasSameStyle({ upper, lower }: RowPair): boolean {
  const heights = [upper, lower].map(getTextHeight);
  const changesScript = Math.abs(getLatinShare(upper.text) - getLatinShare(lower.text)) > 0.8;
  return (
    !changesScript &&
    Math.max(...heights) / Math.min(...heights) < MAX_HEIGHT_RATIO &&
    computeColorDistance(upper.mainLine.colors.text, lower.mainLine.colors.text) < MAX_COLOR_DISTANCE
  );
}

/** Returns the pairs in which each row is the other's only direct vertical neighbor. */
function findStackedPairs(rows: Row[], pageAngle: number): RowPair[] {
  const pairs = rows.flatMap((upper) =>
    rows
      .map((lower) => measurePair(upper, lower, pageAngle))
      .filter(({ lower, pitch, overlap }) => {
        const height = Math.max(getTextHeight(upper), getTextHeight(lower));
        return pitch > MIN_PITCH * height && pitch < MAX_PITCH * height && overlap > height / 2;
      }),
  );
  const isRival = (pair: RowPair, other: RowPair): boolean =>
    (other.upper === pair.upper) !== (other.lower === pair.lower) &&
    other.pitch < pair.pitch + MIN_PITCH * getTextHeight(pair.upper);
  return pairs.filter((pair) => hasSameStyle(pair) && !pairs.some((other) => isRival(pair, other)));
}

function estimateFirstWordWidth(row: Row): number {
  const firstWord = /^[\p{sc=Hani}\p{scx=Hira}\p{scx=Kana}]|^\S{1,16}/u.exec(row.text)?.[0] ?? '';
  return (getBoxWidth(row.box) * (firstWord.length + 1)) / row.text.length;
}

/** `stackPairs` are the pairs near `pair` in the same column, itself included. */
function continuesParagraph({ upper, lower, pitch, indent }: RowPair, stackPairs: RowPair[]): boolean {
  // Running text may have an amount at the end of a line.
  const isMenuRow = upper.hasPrice && (upper.lines.length > 1 || !RUNNING_TEXT_PATTERN.test(upper.text));
  if (isMenuRow || LIST_MARKER_PATTERN.test(lower.text)) return false;
  if (
    pitch >
    MAX_PITCH_RATIO *
      computeWeightedMedian(
        stackPairs,
        (pair) => pair.pitch,
        (pair) => pair.pitch ** -3,
      )
  )
    return false;

  const endsSentence = SENTENCE_END_PATTERN.test(upper.text);
  if (!endsSentence && /^\p{Ll}/u.test(lower.text)) return true;
  if (lower.hasPrice) return false;

  const height = getTextHeight(upper);
  const columnWidth = Math.max(
    ...stackPairs.flatMap((pair) => [getBoxWidth(pair.upper.box), getBoxWidth(pair.lower.box)]),
  );
  const isWrapped = getBoxWidth(upper.box) + estimateFirstWordWidth(lower) > 0.88 * columnWidth;
  if (columnWidth >= MIN_PROSE_WIDTH * height) return isWrapped && !(endsSentence && indent > MIN_INDENT * height);
  return stackPairs.length < MAX_SIGN_ROW_COUNT && isWrapped && !endsSentence && !/^\p{Lu}\p{Ll}/u.test(lower.text);
}

/** Joins rows that continue each other. A row with a price ends its paragraph. */
export function groupIntoParagraphs(rows: Row[], pageAngle: number): Row[][] {
  const pairsByUpperRow = new Map(findStackedPairs(rows, pageAngle).map((pair) => [pair.upper, pair]));
  const getCenterY = ({ box }: Row): number => getBounds([getCenter(box)], pageAngle).top;
  const remainingRows = new Set(rows.toSorted((first, second) => getCenterY(first) - getCenterY(second)));
  const paragraphs: Row[][] = [];
  for (const firstRow of remainingRows) {
    remainingRows.delete(firstRow);
    const stack: RowPair[] = [];
    for (
      let pair = pairsByUpperRow.get(firstRow);
      pair && remainingRows.delete(pair.lower);
      pair = pairsByUpperRow.get(pair.lower)
    ) {
      stack.push(pair);
    }
    paragraphs.push([firstRow]);
    for (const [index, pair] of stack.entries()) {
      // Only nearby rows are compared, because perspective changes the pitch and the width along a column.
      if (!continuesParagraph(pair, stack.slice(Math.max(0, index - 3), index + 4))) paragraphs.push([]);
      paragraphs.at(-1)!.push(pair.lower);
    }
  }
  return paragraphs;
}
