import type { CornerPoints } from '@translator-scanner/contracts';
import { maxBy } from '../statistics.ts';
import type { LineReader } from './line-reader.ts';
import type { ScriptRecognizer } from './recognizer-set.ts';
import { NEUTRAL_SCORE, scorePlan, type ReadingPlan } from './script-vote.ts';

const SAMPLE_LINE_COUNT = 4;
/** A line with a letter that the model lacks scores lower than this. */
const FLAWLESS_SCORE = 0.99;
const MIN_SCORE_GAIN = 0.01;

/** Replaces the vote's model by the script's dedicated recognizer, or by the model of a language that fits better. */
export async function refinePlan(reader: LineReader, plan: ReadingPlan, boxes: CornerPoints[]): Promise<ReadingPlan> {
  const hasSameScript = ({ script }: ScriptRecognizer): boolean => script === plan.recognizer?.script;
  const dedicatedRecognizer = reader.recognizers.dedicated.find(hasSameScript);
  if (dedicatedRecognizer) return { ...plan, recognizer: dedicatedRecognizer };
  const variants = reader.recognizers.tesseract.filter(
    (variant) => variant.automaticRole === 'variant' && hasSameScript(variant),
  );
  if (variants.length === 0) return plan;

  const flawedSamples = [];
  for (const box of boxes.slice(0, SAMPLE_LINE_COUNT)) {
    const score = await scorePlan(reader, plan, box);
    if (score > NEUTRAL_SCORE && score < FLAWLESS_SCORE) flawedSamples.push({ box, score });
  }
  if (flawedSamples.length === 0) return plan;

  const worstSample = maxBy(flawedSamples, ({ score }) => -score);
  const candidates = [{ plan, score: worstSample.score + MIN_SCORE_GAIN }];
  for (const recognizer of variants) {
    const variantPlan = { ...plan, recognizer };
    candidates.push({ plan: variantPlan, score: await scorePlan(reader, variantPlan, worstSample.box) });
  }
  return maxBy(candidates, ({ score }) => score).plan;
}
