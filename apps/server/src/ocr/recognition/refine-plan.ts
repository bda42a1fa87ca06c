import type { CornerPoints } from '@translator-scanner/contracts';
import { maxBy } from '../statistics.ts';
import type { LineReader } from './line-reader.ts';
import { joinWords } from './line-recognizer.ts';
import { scoreScriptLine } from './line-score.ts';
import type { ScriptRecognizer } from './recognizer-set.ts';
import { NEUTRAL_SCORE, orientBox, scorePlan, type ReadingPlan } from './script-vote.ts';

const SAMPLE_LINE_COUNT = 4;
/** A line with a letter that the model lacks scores lower than this. */
const FLAWLESS_SCORE = 0.99;
const DISTINCTIVE_LETTER_BONUS = 0.015;
const MIN_SCORE_GAIN = 0.015;

/** Returns 0 unless `plan` reads a letter that is distinctive of its language. */
async function computeScoreGain(
  reader: LineReader,
  plan: Required<ReadingPlan>,
  samples: { box: CornerPoints; score: number }[],
): Promise<number> {
  const { script, distinctiveLetterPattern } = plan.recognizer;
  let scoreGain = 0;
  let hasDistinctiveLetter = false;
  for (const { box, score } of samples) {
    const line = await reader.readBox(orientBox(box, plan), plan.recognizer);
    const letterCount = Array.from(joinWords(line.words)).filter((letter) =>
      distinctiveLetterPattern?.test(letter),
    ).length;
    hasDistinctiveLetter ||= letterCount > 0;
    scoreGain += scoreScriptLine(line, script) - score + Math.min(2, letterCount) * DISTINCTIVE_LETTER_BONUS;
    if (scoreGain < 0) break;
  }
  return hasDistinctiveLetter ? scoreGain : 0;
}

/** Replaces the vote's model by the script's dedicated recognizer, or by the model of a language that fits better. */
export async function refinePlan(reader: LineReader, plan: ReadingPlan, boxes: CornerPoints[]): Promise<ReadingPlan> {
  const hasSameScript = ({ script }: ScriptRecognizer): boolean => script === plan.recognizer?.script;
  const dedicatedRecognizer = reader.recognizers.dedicated.find(hasSameScript);
  if (dedicatedRecognizer) return { ...plan, recognizer: dedicatedRecognizer };
  const variants = reader.recognizers.tesseract.filter(
    (variant) => variant.automaticRole === 'variant' && hasSameScript(variant),
  );
  if (variants.length === 0) return plan;

  const samples = [];
  for (const box of boxes.slice(0, SAMPLE_LINE_COUNT)) {
    const score = await scorePlan(reader, plan, box);
    if (score > NEUTRAL_SCORE) samples.push({ box, score });
  }
  if (samples.every(({ score }) => score >= FLAWLESS_SCORE)) return plan;

  const worstSamples = samples.sort((left, right) => left.score - right.score).slice(0, 2);
  const candidates = await Promise.all(
    variants.map(async (recognizer) => {
      const variantPlan = { ...plan, recognizer };
      return { plan: variantPlan, scoreGain: await computeScoreGain(reader, variantPlan, worstSamples) };
    }),
  );
  return maxBy([{ plan, scoreGain: MIN_SCORE_GAIN }, ...candidates], ({ scoreGain }) => scoreGain).plan;
}
