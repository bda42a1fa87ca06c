import type { CornerPoints } from '@translator-scanner/contracts';
import { getAspectRatio, sliceBox, turnBox } from '../geometry.ts';
import type { LineReader } from './line-reader.ts';
import { joinWords } from './line-recognizer.ts';
import { scoreLine, scoreScriptLine } from './line-score.ts';
import type { ScriptRecognizer } from './recognizer-set.ts';

/** About the highest score that a recognizer gives to text in another script. */
export const NEUTRAL_SCORE = 0.62;
/** In line heights. */
const MAX_SAMPLE_LENGTH = 7;
const MAX_SAMPLE_COUNT = 3;
/** Evidence is the score above neutral times the sample's length in line heights, summed over the samples. */
const MIN_EVIDENCE = 0.35;
const DECISIVE_EVIDENCE = 1.2;
/** After each sample, the better half of the candidates stays in the vote. */
const SURVIVOR_SHARE = 0.5;
/** Each model has its own thread. More would waste work after a decisive candidate. */
const PARALLEL_CANDIDATE_COUNT = 2;

/** A hypothesis about the text of an image. */
export interface ReadingPlan {
  /** Undefined when the primary recognizer reads all of the text. */
  recognizer?: ScriptRecognizer;
  isUpsideDown: boolean;
}

export function orientBox(box: CornerPoints, { isUpsideDown }: ReadingPlan): CornerPoints {
  return isUpsideDown ? turnBox(box, 2) : box;
}

export async function scorePlan(reader: LineReader, plan: ReadingPlan, box: CornerPoints): Promise<number> {
  const line = await reader.readBox(orientBox(box, plan), plan.recognizer);
  if (!plan.recognizer) return scoreLine(line) ** 2;
  const { script, distinctiveLetterPattern } = plan.recognizer;
  return distinctiveLetterPattern?.test(joinWords(line.words)) === false ? 0 : scoreScriptLine(line, script);
}

function splitIntoSamples(box: CornerPoints): CornerPoints[] {
  const sampleCount = Math.ceil(getAspectRatio(box) / MAX_SAMPLE_LENGTH);
  return Array.from({ length: sampleCount }, (_, index) =>
    sliceBox(box, index / sampleCount, (index + 1) / sampleCount),
  );
}

/** Returns the plan that reads the start of `boxes` best, or undefined when none reads it. */
export async function runVote(
  reader: LineReader,
  plans: ReadingPlan[],
  boxes: CornerPoints[],
): Promise<ReadingPlan | undefined> {
  let candidates = plans.map((plan) => ({ plan, evidence: 0, scoreSum: 0 }));
  for (const sample of boxes.flatMap(splitIntoSamples).slice(0, MAX_SAMPLE_COUNT)) {
    for (const [index, candidate] of candidates.entries()) {
      for (const { plan } of candidates.slice(index, index + PARALLEL_CANDIDATE_COUNT)) {
        reader.prefetchBoxes([orientBox(sample, plan)], plan.recognizer);
      }
      const score = await scorePlan(reader, candidate.plan, sample);
      candidate.scoreSum += score;
      candidate.evidence += Math.max(0, score - NEUTRAL_SCORE) * getAspectRatio(sample);
      if (candidate.evidence >= DECISIVE_EVIDENCE) return candidate.plan;
    }
    candidates = candidates
      .sort((left, right) => right.evidence - left.evidence || right.scoreSum - left.scoreSum)
      .slice(0, Math.ceil(candidates.length * SURVIVOR_SHARE));
  }
  return candidates.find(({ evidence }) => evidence >= MIN_EVIDENCE)?.plan;
}
