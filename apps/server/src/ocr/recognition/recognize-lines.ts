import type { CornerPoints } from '@translator-scanner/contracts';
import PQueue from 'p-queue';
import { getArea, getAspectRatio, turnBox } from '../geometry.ts';
import { maxBy, sumBy } from '../statistics.ts';
import type { LineReader } from './line-reader.ts';
import { computeConfidence, joinWords, MAX_PARALLEL_LINE_COUNT, type RecognizedLine } from './line-recognizer.ts';
import { countScriptLetters, scoreLine } from './line-score.ts';
import { readMixedLine } from './read-mixed-line.ts';
import type { ScriptRecognizer } from './recognizer-set.ts';
import { orientBox } from './script-vote.ts';
import { selectReadingPlan } from './select-reading-plan.ts';

/** A box below this aspect ratio may hold text that runs along its height. */
const TALL_ASPECT_RATIO = 0.67;
/** A box below this aspect ratio is too narrow for one upright glyph. */
const MIN_GLYPH_ASPECT_RATIO = 0.35;
const SUFFICIENT_SCORE = 0.9;
/** For one, two and more glyphs. Pictograms are read as a glyph or two, most often Han characters. */
const MIN_CONFIDENCES = [0.9, 0.8, 0.7];
const MIN_LONE_HAN_CONFIDENCE = 0.97;
/** Applies to words in the selected script, for which Tesseract reports lower confidences. */
const MIN_SCRIPT_CONFIDENCE = 0.55;
const MAX_LINE_COUNT = 1000;

function isTall(box: CornerPoints): boolean {
  return getAspectRatio(box) < TALL_ASPECT_RATIO;
}

/** Turns all boxes by 90° when most of the text runs vertically. */
function alignWithDominantDirection(boxes: CornerPoints[]): CornerPoints[] {
  const turnedBoxes = boxes.map((box) => turnBox(box, 1));
  const estimateGlyphCount = (candidates: CornerPoints[]): number =>
    sumBy(candidates, (box) => Math.max(0, getAspectRatio(box) - 1));
  return estimateGlyphCount(turnedBoxes) > estimateGlyphCount(boxes) + 1 ? turnedBoxes : boxes;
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

function isPlausibleText({ words }: RecognizedLine, recognizer?: ScriptRecognizer): boolean {
  const glyphs = joinWords(words).replace(/[^\p{L}\p{M}\p{N}\p{Sc}]/gu, '');
  const confidence = computeConfidence(words);
  if (/^\p{sc=Hani}$/u.test(glyphs)) return confidence >= MIN_LONE_HAN_CONFIDENCE;
  if (recognizer && countScriptLetters(glyphs, recognizer.script) > MIN_CONFIDENCES.length)
    return confidence >= MIN_SCRIPT_CONFIDENCE;
  return glyphs !== '' && confidence >= MIN_CONFIDENCES[Math.min(glyphs.length, MIN_CONFIDENCES.length) - 1]!;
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
  const lines = await new PQueue({ concurrency: MAX_PARALLEL_LINE_COUNT }).addAll(
    boxes.map((box) => () => readInBestDirection(reader, orientBox(box, plan), plan.recognizer)),
  );
  return lines.filter((line) => isPlausibleText(line, plan.recognizer));
}
