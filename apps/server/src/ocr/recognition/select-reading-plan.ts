import type { CornerPoints } from '@translator-scanner/contracts';
import { getArea, getAspectRatio, getHeight, sliceBox } from '../geometry.ts';
import { maxBy, sumBy } from '../statistics.ts';
import type { LineReader } from './line-reader.ts';
import { joinWords, type RecognizedLine } from './line-recognizer.ts';
import { findUncoveredSpans, scoreLine } from './line-score.ts';
import { resemblesScript } from './lookalike-scripts.ts';
import { findLanguageRecognizer, type ScriptRecognizer } from './recognizer-set.ts';
import { runVote, scorePlan, type ReadingPlan } from './script-vote.ts';

const LEGIBLE_CONFIDENCE = 0.9;
/** In pixels. Smaller text is illegible in any script, so it says nothing about the script. */
const MIN_SAMPLE_HEIGHT = 16;
/** Lengths are in line heights. */
const MAX_SAMPLE_LENGTH = 9;
const SUFFICIENT_ILLEGIBLE_LENGTH = 20;
const MAX_SAMPLE_COUNT = 3;
/** The share of the text area below which illegible or lookalike text does not start a vote. */
const MIN_AREA_SHARE = 0.1;
const MIN_UPSIDE_DOWN_AREA_SHARE = 0.6;
const MIN_EVIDENCE = 0.5;
const MIN_LOOKALIKE_SCORE = 0.75;
const VARIANT_SCORE_MARGIN = 0.03;
const MAX_VARIANT_LINE_COUNT = 5;
const DEFAULT_PLAN: ReadingPlan = { isUpsideDown: false };

function findIllegibleBoxes(line: RecognizedLine): CornerPoints[] {
  if (scoreLine(line) >= LEGIBLE_CONFIDENCE || getHeight(line.box) < MIN_SAMPLE_HEIGHT) return [];
  const words = line.words.filter(({ text, confidence }) => confidence >= LEGIBLE_CONFIDENCE && text.length > 2);
  return findUncoveredSpans({ ...line, words }).map(({ start, end }) => sliceBox(line.box, start, end));
}

function createSamples(boxes: CornerPoints[]): CornerPoints[] {
  return boxes
    .flatMap((box) => {
      const partCount = Math.ceil(getAspectRatio(box) / MAX_SAMPLE_LENGTH);
      return Array.from({ length: partCount }, (_, index) => sliceBox(box, index / partCount, (index + 1) / partCount));
    })
    .slice(0, MAX_SAMPLE_COUNT);
}

/** Runs the primary recognizer until the text that it cannot read is enough for a vote. */
async function probeLines(reader: LineReader, boxes: CornerPoints[]): Promise<RecognizedLine[]> {
  const lines: RecognizedLine[] = [];
  let illegibleLength = 0;
  for (const box of boxes) {
    const line = await reader.readBox(box);
    lines.push(line);
    illegibleLength += sumBy(findIllegibleBoxes(line), getAspectRatio);
    if (resemblesScript(joinWords(line.words), 'Latn')) illegibleLength += getAspectRatio(box);
    if (illegibleLength >= SUFFICIENT_ILLEGIBLE_LENGTH) break;
  }
  return lines;
}

async function selectAmongScripts(
  reader: LineReader,
  boxes: CornerPoints[],
  recognizers: ScriptRecognizer[],
): Promise<ReadingPlan> {
  const lines = await probeLines(reader, boxes);
  const getAreaShare = (subset: CornerPoints[]): number =>
    sumBy(subset, getArea) / sumBy(lines, ({ box }) => getArea(box));
  const uprightPlans = recognizers.map((recognizer) => ({ recognizer, isUpsideDown: false }));

  for (const plan of uprightPlans) {
    const lookalikeBoxes = lines
      .filter(({ words }) => resemblesScript(joinWords(words), plan.recognizer.script))
      .map(({ box }) => box);
    if (getAreaShare(lookalikeBoxes) < MIN_AREA_SHARE) continue;
    if ((await scorePlan(reader, plan, lookalikeBoxes[0]!)) >= MIN_LOOKALIKE_SCORE) return plan;
  }

  const illegibleBoxes = lines.flatMap(findIllegibleBoxes);
  const illegibleShare = getAreaShare(illegibleBoxes);
  const plans: ReadingPlan[] = uprightPlans.filter(({ recognizer }) => recognizer.script !== 'Latn');
  if (illegibleShare >= MIN_UPSIDE_DOWN_AREA_SHARE) {
    plans.push(...uprightPlans.map((plan) => ({ ...plan, isUpsideDown: true })));
    plans.unshift({ isUpsideDown: true });
  }
  if (illegibleShare < MIN_AREA_SHARE || plans.length === 0) return DEFAULT_PLAN;
  const { plan, evidence } = await runVote(reader, plans, createSamples(illegibleBoxes));
  return evidence >= MIN_EVIDENCE ? plan : DEFAULT_PLAN;
}

/** Replaces the vote's model by the script's dedicated recognizer, or by the model of a language that fits better. */
async function refinePlan(reader: LineReader, plan: ReadingPlan, boxes: CornerPoints[]): Promise<ReadingPlan> {
  const hasSameScript = ({ script }: ScriptRecognizer): boolean => script === plan.recognizer?.script;
  const dedicatedRecognizer = reader.recognizers.dedicated.find(hasSameScript);
  if (dedicatedRecognizer) return { ...plan, recognizer: dedicatedRecognizer };
  const variants = reader.recognizers.tesseract.filter(
    (variant) => variant.automaticRole === 'variant' && hasSameScript(variant),
  );
  if (variants.length === 0) return plan;

  const doubtfulBoxes: CornerPoints[] = [];
  for (const box of boxes.slice(0, MAX_VARIANT_LINE_COUNT)) {
    if (sumBy(doubtfulBoxes, getAspectRatio) >= SUFFICIENT_ILLEGIBLE_LENGTH) break;
    const score = await scorePlan(reader, plan, box);
    if (score > 0.4 && score < 0.93) doubtfulBoxes.push(box);
  }
  const candidates = [];
  for (const candidatePlan of [plan, ...variants.map((recognizer) => ({ ...plan, recognizer }))]) {
    let score = candidatePlan === plan ? VARIANT_SCORE_MARGIN : 0;
    for (const box of doubtfulBoxes) score += (await scorePlan(reader, candidatePlan, box)) / doubtfulBoxes.length;
    candidates.push({ plan: candidatePlan, score });
  }
  return maxBy(candidates, ({ score }) => score).plan;
}

/** Selects the script recognizer and the orientation. `boxes` are ordered by decreasing area. */
export async function selectReadingPlan(
  reader: LineReader,
  boxes: CornerPoints[],
  source?: string,
): Promise<ReadingPlan> {
  if (boxes.length === 0) return DEFAULT_PLAN;
  if (!source) {
    const voters = reader.recognizers.tesseract.filter(({ automaticRole }) => automaticRole === 'script');
    return refinePlan(reader, await selectAmongScripts(reader, boxes, voters), boxes);
  }
  const recognizer = findLanguageRecognizer(reader.recognizers, source);
  const { isUpsideDown } = await selectAmongScripts(reader, boxes, recognizer ? [recognizer] : []);
  return { recognizer, isUpsideDown };
}
