import { getBoxHeight, getBoxWidth, type CornerPoints } from '@translator-scanner/contracts';
import { getAspectRatio, sliceBox } from '../geometry.ts';
import { sumBy } from '../statistics.ts';
import { findLookalikePlan } from './find-lookalike-plan.ts';
import type { LineReader } from './line-reader.ts';
import { joinWords, MAX_PARALLEL_LINE_COUNT, type RecognizedLine } from './line-recognizer.ts';
import { findUncoveredSpans, getWidthShare, scoreLine, selectTrustedWords } from './line-score.ts';
import { resemblesScript } from './lookalike-scripts.ts';
import { findLanguageRecognizer, type ScriptRecognizer } from './recognizer-set.ts';
import { refinePlan } from './refine-plan.ts';
import { orientBox, runVote, type ReadingPlan } from './script-vote.ts';

const LEGIBLE_SCORE = 0.8;
/** In pixels. Smaller text is illegible in any script, so it says nothing about the script. */
const MIN_SAMPLE_HEIGHT = 16;
/** In line heights. */
const MIN_SAMPLE_LENGTH = 1.4;
const MIN_ORIENTATION_SAMPLE_LENGTH = 4.5;
const SUFFICIENT_PROBE_LENGTH = 12;
/** Shares of the total width of the probed lines. */
const MINOR_SHARE = 0.08;
const DOMINANT_SHARE = 0.7;
/** Relative to the image's long side. Shorter illegible text beside legible text is usually a logo or distant. */
const MIN_ILLEGIBLE_WIDTH = 0.12;
const DEFAULT_PLAN: ReadingPlan = { isUpsideDown: false };

function findIllegibleBoxes(line: RecognizedLine): CornerPoints[] {
  if (scoreLine(line) >= LEGIBLE_SCORE || getBoxHeight(line.box) < MIN_SAMPLE_HEIGHT) return [];
  return findUncoveredSpans(selectTrustedWords(line))
    .map(({ start, end }) => sliceBox(line.box, start, end))
    .filter((box) => getAspectRatio(box) >= MIN_SAMPLE_LENGTH);
}

/** Runs the primary recognizer until the text that it cannot read is enough for a vote. */
async function probeLines(reader: LineReader, boxes: CornerPoints[]): Promise<RecognizedLine[]> {
  const lines: RecognizedLine[] = [];
  const doubtfulBoxes: CornerPoints[] = [];
  for (const [index, box] of boxes.entries()) {
    // The window grows with each legible line, so that little is wasted on text in another script.
    const windowSize = Math.min(MAX_PARALLEL_LINE_COUNT, 2 + Math.max(0, index - doubtfulBoxes.length));
    reader.prefetchBoxes(boxes.slice(index, index + windowSize));
    const line = await reader.readBox(box);
    lines.push(line);
    doubtfulBoxes.push(...(resemblesScript(joinWords(line.words), 'Latn') ? [box] : findIllegibleBoxes(line)));
    const isLongEnough = sumBy(doubtfulBoxes, getAspectRatio) >= SUFFICIENT_PROBE_LENGTH;
    if (isLongEnough && getWidthShare(doubtfulBoxes, lines) >= 2 * MINOR_SHARE) break;
  }
  return lines;
}

async function selectAmongScripts(
  reader: LineReader,
  boxes: CornerPoints[],
  recognizers: ScriptRecognizer[],
  isOrientationKnown = false,
): Promise<ReadingPlan> {
  const lines = await probeLines(reader, boxes);
  const uprightPlans = recognizers.map((recognizer) => ({ recognizer, isUpsideDown: false }));
  const lookalikePlan = await findLookalikePlan(reader, lines, uprightPlans);
  if (lookalikePlan) return lookalikePlan;

  const illegibleBoxes = lines.flatMap(findIllegibleBoxes);
  const illegibleShare = getWidthShare(illegibleBoxes, lines);
  // The Euclidean norm lets one wide line outweigh several scraps of distant text.
  const illegibleWidth = Math.hypot(
    ...lines
      .filter((line) => findIllegibleBoxes(line).length > 0)
      .map((line) => (1 - scoreLine(line)) * getBoxWidth(line.box)),
  );
  const isWide = illegibleWidth >= MIN_ILLEGIBLE_WIDTH * Math.max(reader.image.width, reader.image.height);
  if (illegibleShare < (isWide ? MINOR_SHARE : DOMINANT_SHARE)) return DEFAULT_PLAN;

  const isDominant = illegibleShare >= DOMINANT_SHARE;
  const plans: ReadingPlan[] = uprightPlans.filter(({ recognizer }) => isDominant || recognizer.script !== 'Latn');
  if (isDominant && !isOrientationKnown) {
    plans.unshift({ isUpsideDown: true });
    if (illegibleBoxes.some((box) => getAspectRatio(box) >= MIN_ORIENTATION_SAMPLE_LENGTH)) {
      plans.push(...uprightPlans.map((plan) => ({ ...plan, isUpsideDown: true })));
    }
  }
  const plan = (await runVote(reader, plans, illegibleBoxes)) ?? DEFAULT_PLAN;
  if (plan.recognizer || !plan.isUpsideDown) return plan;
  // The primary recognizer has settled the orientation, but the text may still be a lookalike or bilingual.
  return {
    ...(await selectAmongScripts(
      reader,
      boxes.map((box) => orientBox(box, plan)),
      recognizers,
      true,
    )),
    isUpsideDown: true,
  };
}

/** Selects the script recognizer and the orientation. `boxes` are ordered by decreasing area. */
export async function selectReadingPlan(
  reader: LineReader,
  boxes: CornerPoints[],
  source?: string,
): Promise<ReadingPlan> {
  const recognizer = source ? findLanguageRecognizer(reader.recognizers, source) : undefined;
  if (boxes.length === 0) return { ...DEFAULT_PLAN, recognizer };
  if (source) return { ...(await selectAmongScripts(reader, boxes, recognizer ? [recognizer] : [])), recognizer };
  const voters = reader.recognizers.tesseract.filter(({ automaticRole }) => automaticRole === 'script');
  return refinePlan(reader, await selectAmongScripts(reader, boxes, voters), boxes);
}
