import type { CornerPoints } from '@translator-scanner/contracts';
import { getAspectRatio, turnBox } from '../geometry.ts';
import { maxBy } from '../statistics.ts';
import type { LineReader } from './line-reader.ts';
import { joinWords } from './line-recognizer.ts';
import { countScriptLetters, scoreLine } from './line-score.ts';
import type { ScriptRecognizer } from './recognizer-set.ts';

const DECISIVE_SCORE = 0.88;
/** In line heights. A wrong recognizer is sometimes confident about a shorter sample. */
const DECISIVE_SAMPLE_LENGTH = 3;
/** About the highest score that a recognizer gives to text in another script. */
const NEUTRAL_SCORE = 0.55;
const MIN_LETTER_COUNT = 2;
/** A candidate leaves the vote when its evidence is this far behind the leader's. */
const ELIMINATION_MARGIN = 1.5;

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
  if (!plan.recognizer) return scoreLine(line) ** 3;
  const text = joinWords(line.words).replaceAll(' ', '');
  const letterCount = countScriptLetters(text, plan.recognizer.script);
  return letterCount < MIN_LETTER_COUNT ? 0 : scoreLine(line) * Math.min(1, (1.5 * letterCount) / text.length);
}

/** Returns the plan that reads `samples` best. `evidence` is its score above neutral times the length read. */
export async function runVote(
  reader: LineReader,
  plans: ReadingPlan[],
  samples: CornerPoints[],
): Promise<{ plan: ReadingPlan; evidence: number }> {
  let candidates = plans.map((plan) => ({ plan, evidence: 0 }));
  for (const sample of samples) {
    const sampleLength = getAspectRatio(sample);
    for (const candidate of candidates) {
      const score = await scorePlan(reader, candidate.plan, sample);
      if (score >= DECISIVE_SCORE && sampleLength >= DECISIVE_SAMPLE_LENGTH)
        return { ...candidate, evidence: Infinity };
      candidate.evidence += Math.max(0, score - NEUTRAL_SCORE) * sampleLength;
    }
    candidates.sort((left, right) => right.evidence - left.evidence);
    const minEvidence = candidates[0]!.evidence - ELIMINATION_MARGIN;
    candidates = candidates.filter(({ evidence }) => evidence > minEvidence);
    if (candidates.length === 1 && minEvidence > 0) break;
  }
  return maxBy(candidates, ({ evidence }) => evidence);
}
