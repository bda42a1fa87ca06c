import type { CornerPoints } from '@translator-scanner/contracts';
import PQueue from 'p-queue';
import { getArea, getAspectRatio, turnBox } from '../geometry.ts';
import { maxBy, sumBy } from '../statistics.ts';
import type { LineReader } from './line-reader.ts';
import { computeConfidence, joinWords, type RecognizedLine } from './line-recognizer.ts';
import { scoreLine } from './line-score.ts';
import { readMixedLine } from './read-mixed-line.ts';
import type { ScriptRecognizer } from './recognizer-set.ts';
import { orientBox } from './script-vote.ts';
import { selectReadingPlan } from './select-reading-plan.ts';

/** A box below this aspect ratio may hold text that runs along its height. */
const TALL_ASPECT_RATIO = 0.67;
/** A box below this aspect ratio is too narrow for one upright glyph. */
const MIN_GLYPH_ASPECT_RATIO = 0.35;
const SUFFICIENT_SCORE = 0.9;
const MIN_LINE_CONFIDENCE = 0.7;
const MIN_SINGLE_GLYPH_CONFIDENCE = 0.9;
const MAX_LINE_COUNT = 1000;
const LINE_CONCURRENCY = 2;

function isTall(box: CornerPoints): boolean {
  return getAspectRatio(box) < TALL_ASPECT_RATIO;
}

/** Turns all boxes by 90° when most of the text runs vertically. */
function alignWithDominantDirection(boxes: CornerPoints[]): CornerPoints[] {
  const turnedBoxes = boxes.map((box) => turnBox(box, 1));
  return sumBy(boxes.filter(isTall), getArea) > sumBy(turnedBoxes.filter(isTall), getArea) ? turnedBoxes : boxes;
}

function listQuarterTurnCounts(box: CornerPoints): number[] {
  if (!isTall(box)) return [0];
  return getAspectRatio(box) < MIN_GLYPH_ASPECT_RATIO ? [1, 3] : [0, 1, 3];
}

async function readInBestDirection(
  reader: LineReader,
  box: CornerPoints,
  recognizer?: ScriptRecognizer,
): Promise<RecognizedLine> {
  const candidates: RecognizedLine[] = [];
  for (const quarterTurnCount of listQuarterTurnCounts(box)) {
    const turnedBox = turnBox(box, quarterTurnCount);
    const line = await (recognizer ? readMixedLine(reader, turnedBox, recognizer) : reader.readBox(turnedBox));
    if (scoreLine(line) >= SUFFICIENT_SCORE) return line;
    candidates.push(line);
  }
  return maxBy(candidates, scoreLine);
}

function isPlausibleText({ words }: RecognizedLine): boolean {
  const glyphCount = joinWords(words).match(/[\p{L}\p{N}\p{Sc}]/gu)?.length ?? 0;
  return (
    glyphCount > 0 && computeConfidence(words) >= (glyphCount === 1 ? MIN_SINGLE_GLYPH_CONFIDENCE : MIN_LINE_CONFIDENCE)
  );
}

/** Returns the lines that hold text, each with its box turned to its reading direction. */
export async function recognizeLines(
  reader: LineReader,
  detectedBoxes: CornerPoints[],
  source?: string,
): Promise<RecognizedLine[]> {
  const boxes = alignWithDominantDirection(detectedBoxes)
    .toSorted((left, right) => getArea(right) - getArea(left))
    .slice(0, MAX_LINE_COUNT);
  const plan = await selectReadingPlan(
    reader,
    boxes.filter((box) => !isTall(box)),
    source,
  );
  const lines = await new PQueue({ concurrency: LINE_CONCURRENCY }).addAll(
    boxes.map((box) => () => readInBestDirection(reader, orientBox(box, plan), plan.recognizer)),
  );
  return lines.filter(isPlausibleText);
}
