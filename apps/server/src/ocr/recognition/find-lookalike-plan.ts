import { maxBy } from '../statistics.ts';
import type { LineReader } from './line-reader.ts';
import { joinWords, type RecognizedLine } from './line-recognizer.ts';
import { getWidthShare, scoreLine } from './line-score.ts';
import { hasOnlyHomoglyphs, resemblesScript } from './lookalike-scripts.ts';
import { scorePlan, type ReadingPlan } from './script-vote.ts';

const MIN_SCORE = 0.85;
const MIN_WIDTH_SHARE = 0.08;
const MAX_SAMPLE_COUNT = 2;
/** Real Latin capitals score higher than this. */
const MAX_HOMOGLYPH_SCORE = 0.98;
const DISTINCTIVE_CYRILLIC_PATTERN = /[бгджзийлпфцчшщъыьэюя]/i;

function selectSamples(
  lines: RecognizedLine[],
  isSuspect: (text: string, line: RecognizedLine) => boolean,
): RecognizedLine[] {
  const suspectLines = lines.filter((line) => isSuspect(joinWords(line.words), line));
  const suspectBoxes = suspectLines.map(({ box }) => box);
  return getWidthShare(suspectBoxes, lines) < MIN_WIDTH_SHARE ? [] : suspectLines.slice(0, MAX_SAMPLE_COUNT);
}

async function scoreLookalikePlan(
  reader: LineReader,
  lines: RecognizedLine[],
  plan: Required<ReadingPlan>,
): Promise<number> {
  const { script } = plan.recognizer;
  const scores = [0];
  for (const { box } of selectSamples(lines, (text) => resemblesScript(text, script)))
    scores.push(await scorePlan(reader, plan, box));
  if (script !== 'Cyrl') return Math.max(...scores);

  for (const line of selectSamples(
    lines,
    (text, line) => hasOnlyHomoglyphs(text) && scoreLine(line) < MAX_HOMOGLYPH_SCORE,
  )) {
    const { words } = await reader.readBox(line.box, plan.recognizer);
    const score = await scorePlan(reader, plan, line.box);
    if (
      score > (await scorePlan(reader, { isUpsideDown: false }, line.box)) &&
      DISTINCTIVE_CYRILLIC_PATTERN.test(joinWords(words))
    )
      scores.push(score);
  }
  return Math.max(...scores);
}

/** Checks whether `lines`, which the primary recognizer has read, are really Cyrillic, Greek or Vietnamese. */
export async function findLookalikePlan(
  reader: LineReader,
  lines: RecognizedLine[],
  plans: Required<ReadingPlan>[],
): Promise<ReadingPlan | undefined> {
  const candidates = await Promise.all(
    plans.map(async (plan) => ({ plan, score: await scoreLookalikePlan(reader, lines, plan) })),
  );
  return maxBy([{ plan: undefined, score: MIN_SCORE }, ...candidates], ({ score }) => score).plan;
}
