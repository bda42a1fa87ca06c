import {
  endsWithPrice,
  getBounds,
  getBoxHeight,
  getBoxWidth,
  isPrice,
  type CornerPoints,
  type TextLine,
} from '@translator-scanner/contracts';
import { createBox, getAngle, getAspectRatio, getCenter } from '../geometry.ts';
import type { TextColors } from '../image/text-colors.ts';
import { maxBy } from '../statistics.ts';
import { isRightToLeftText } from '../text-direction.ts';

/** Distances are in line heights. */
const MAX_WORD_GAP = 0.8;
const MAX_BASELINE_OFFSET = 0.45;
const MAX_PRICE_BASELINE_OFFSET = 0.7;
/** Two longer lines side by side belong to different columns. */
const MIN_COLUMN_LINE_LENGTH = 7;
/** The angle of a shorter box is too noisy to extrapolate. */
const MIN_RELIABLE_ANGLE_LENGTH = 4;
const MAX_HEIGHT_RATIO = 1.7;

export interface LayoutLine extends TextLine {
  colors: TextColors;
  /** True for a column of upright glyphs. During layout its `cornerPoints` run along the column, like a turned line. */
  isVertical: boolean;
}

/** Lines that share a baseline and are read together. */
export interface Row {
  lines: LayoutLine[];
  text: string;
  box: CornerPoints;
  /** The widest line, which determines the row's text size and colors. */
  mainLine: LayoutLine;
  hasPrice: boolean;
}

interface LinePair {
  left: LayoutLine;
  right: LayoutLine;
  gap: number;
  baselineOffset: number;
}

/** Returns the angle of the longest of `boxes`, which follows the perspective of the photo, or else `pageAngle`. */
export function getLocalAngle(boxes: CornerPoints[], pageAngle: number): number {
  const longestBox = maxBy(boxes, getAspectRatio);
  return getAspectRatio(longestBox) >= MIN_RELIABLE_ANGLE_LENGTH ? getAngle(longestBox) : pageAngle;
}

function measurePair(left: LayoutLine, right: LayoutLine, pageAngle: number): LinePair {
  const boxes = [left.cornerPoints, right.cornerPoints];
  const angle = getLocalAngle(boxes, pageAngle);
  const height = Math.max(...boxes.map(getBoxHeight));
  const centerBounds = getBounds(boxes.map(getCenter), angle);
  return {
    left,
    right,
    gap: (getBounds(right.cornerPoints, angle).left - getBounds(left.cornerPoints, angle).right) / height,
    baselineOffset: (centerBounds.bottom - centerBounds.top) / height,
  };
}

/** Pairs each line with at most one neighbor on each side, nearest first. */
function findNeighborPairs(lines: LayoutLine[], pageAngle: number): LinePair[] {
  const getCost = ({ gap, baselineOffset }: LinePair): number => (gap + 1) * (1 + 3 * baselineOffset ** 2);
  const candidates = lines
    .flatMap((left) =>
      lines
        .filter((right) => right !== left)
        .map((right) => measurePair(left, right, pageAngle))
        .filter(({ gap, baselineOffset }) => gap > -MAX_WORD_GAP && baselineOffset < MAX_PRICE_BASELINE_OFFSET),
    )
    .sort((first, second) => getCost(first) - getCost(second));
  const getCenterX = ({ cornerPoints }: LayoutLine): number => getBounds([getCenter(cornerPoints)], pageAngle).left;
  const pairs: LinePair[] = [];
  for (const candidate of candidates) {
    if (getCenterX(candidate.left) >= getCenterX(candidate.right)) continue;
    if (!pairs.some(({ left, right }) => left === candidate.left || right === candidate.right)) pairs.push(candidate);
  }
  return pairs;
}

function isPhrase({ left, right, gap, baselineOffset }: LinePair): boolean {
  const boxes = [left.cornerPoints, right.cornerPoints];
  const heights = boxes.map(getBoxHeight);
  return (
    gap < MAX_WORD_GAP &&
    baselineOffset < MAX_BASELINE_OFFSET &&
    Math.max(...heights) / Math.min(...heights) < MAX_HEIGHT_RATIO &&
    !isColumnPair(left, right)
  );
}

function isColumnPair(left: LayoutLine, right: LayoutLine): boolean {
  return [left, right].every(({ cornerPoints }) => getAspectRatio(cornerPoints) >= MIN_COLUMN_LINE_LENGTH);
}

/** True when the gap of `pair` lines up with a gap between two columns of text. */
function crossesGutter(pair: LinePair, pairs: LinePair[], pageAngle: number): boolean {
  const getGapEnd = ({ right }: LinePair): number => getBounds(right.cornerPoints, pageAngle).left;
  return pairs.some(
    (other) =>
      isColumnPair(other.left, other.right) &&
      Math.abs(getGapEnd(other) - getGapEnd(pair)) < getBoxHeight(pair.right.cornerPoints),
  );
}

function createRow(leftToRightLines: LayoutLine[], pageAngle: number): Row {
  const isRightToLeft = isRightToLeftText(leftToRightLines.map(({ text }) => text).join(''));
  const lines = isRightToLeft ? leftToRightLines.toReversed() : leftToRightLines;
  const boxes = lines.map(({ cornerPoints }) => cornerPoints);
  const angle = getLocalAngle(boxes, pageAngle);
  const text = lines.map((line) => line.text).join(' ');
  return {
    lines,
    text,
    box: createBox(getBounds(boxes.flat(), angle), angle),
    mainLine: maxBy(lines, ({ cornerPoints }) => getBoxWidth(cornerPoints)),
    hasPrice: isPrice(lines.at(-1)!.text) || endsWithPrice(text),
  };
}

/** Joins the fragments of a phrase, and joins each price to the text before it across any distance. */
export function groupIntoRows(lines: LayoutLine[], pageAngle: number, isRightToLeft: boolean): Row[] {
  const links = findNeighborPairs(lines, pageAngle).filter((pair, _index, pairs) => {
    const [first, second] = isRightToLeft ? [pair.right, pair.left] : [pair.left, pair.right];
    if (isPrice(second.text)) return true;
    return isPhrase(pair) && !endsWithPrice(first.text) && !crossesGutter(pair, pairs, pageAngle);
  });
  const successors = new Map(links.map(({ left, right }) => [left, right]));
  const linkedLines = new Set(successors.values());
  return lines
    .filter((line) => !linkedLines.has(line))
    .map((firstLine) => {
      const rowLines = [firstLine];
      for (let line = successors.get(firstLine); line; line = successors.get(line)) rowLines.push(line);
      return createRow(rowLines, pageAngle);
    });
}
