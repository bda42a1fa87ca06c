import { getBounds, getBoxHeight, getBoxWidth, type TextBlock } from '@translator-scanner/contracts';
import { expandBounds, getAngle, getArea, getAspectRatio, getCenter, getThickness, turnBox } from '../geometry.ts';
import { formatColor } from '../image/text-colors.ts';
import { computeWeightedMedian, maxBy } from '../statistics.ts';
import { isRightToLeftText } from '../text-direction.ts';
import { joinWrappedLines } from './join-wrapped-lines.ts';
import { groupIntoParagraphs } from './paragraphs.ts';
import { sortInReadingOrder, type LayoutRegion } from './reading-order.ts';
import { groupIntoRows, type LayoutLine, type Row } from './rows.ts';

/** In line heights. */
const MAX_CELL_LENGTH = 12;
const BOX_PADDING = 0.3;

/** Returns the angle of `line` relative to `referenceAngle`, from -π to π. */
function getRelativeAngle({ cornerPoints }: LayoutLine, referenceAngle: number): number {
  const difference = getAngle(cornerPoints) - referenceAngle;
  return Math.atan2(Math.sin(difference), Math.cos(difference));
}

/** Each row counts as level and unpadded, so that skew and padding do not close the gaps between paragraphs. */
function createRegion(rows: Row[], pageAngle: number): LayoutRegion & { rows: Row[] } {
  const rowBounds = rows.map(({ box }) => {
    const padding = BOX_PADDING * getThickness(box);
    return expandBounds(
      getBounds([getCenter(box)], pageAngle),
      getBoxWidth(box) / 2 - padding,
      getBoxHeight(box) / 2 - padding,
    );
  });
  return {
    rows,
    bounds: getBounds(
      rowBounds.flatMap(({ left, top, right, bottom }) => [
        [left, top],
        [right, bottom],
      ]),
    ),
    isCell: rows.length === 1 && rows.every(({ box, hasPrice }) => !hasPrice && getAspectRatio(box) < MAX_CELL_LENGTH),
  };
}

function createTextBlock(rows: Row[]): TextBlock {
  const { colors } = maxBy(rows, ({ box }) => getBoxWidth(box)).mainLine;
  return {
    text: joinWrappedLines(rows.map(({ text }) => text)),
    textColor: formatColor(colors.text),
    backgroundColor: formatColor(colors.background),
    lines: rows.flatMap(({ lines }) =>
      lines.map(({ text, confidence, cornerPoints, isVertical }) => ({
        text,
        confidence,
        cornerPoints: turnBox(cornerPoints, isVertical ? 3 : 0),
      })),
    ),
  };
}

/** Groups lines into paragraphs and menu rows, in reading order. Lines that run in another direction follow. */
export function groupTextBlocks(lines: LayoutLine[]): TextBlock[] {
  if (lines.length === 0) return [];
  const referenceAngle = getAngle(maxBy(lines, ({ cornerPoints }) => getArea(cornerPoints)).cornerPoints);
  const isParallel = (line: LayoutLine): boolean => Math.abs(getRelativeAngle(line, referenceAngle)) < Math.PI / 4;
  const parallelLines = lines.filter(isParallel);
  const pageAngle =
    referenceAngle +
    computeWeightedMedian(
      parallelLines,
      (line) => getRelativeAngle(line, referenceAngle),
      ({ cornerPoints }) => getBoxWidth(cornerPoints),
    );
  const isRightToLeft = isRightToLeftText(parallelLines.map(({ text }) => text).join(''));

  const paragraphs = groupIntoParagraphs(groupIntoRows(parallelLines, pageAngle, isRightToLeft), pageAngle);
  const regions = sortInReadingOrder(
    paragraphs.map((rows) => createRegion(rows, pageAngle)),
    isRightToLeft,
  );
  return [
    ...regions.map(({ rows }) => createTextBlock(rows)),
    ...groupTextBlocks(lines.filter((line) => !isParallel(line))),
  ];
}
