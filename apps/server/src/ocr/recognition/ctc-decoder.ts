import { parse } from 'yaml';
import { z } from 'zod';
import { sumBy } from '../statistics.ts';
import type { Word } from './line-recognizer.ts';

const BLANK_CLASS_INDEX = 0;
/** CTC marks one time step near a glyph's center; the glyph extends about this many steps to each side. */
const GLYPH_RADIUS_STEPS = 1.5;
/** A longer run of blanks separates words even when the model emits no space. */
const MAX_GLYPH_DISTANCE_STEPS = 14;

interface Glyph {
  text: string;
  probability: number;
  stepIndex: number;
}

const modelConfigurationSchema = z.object({ PostProcess: z.object({ character_dict: z.array(z.string()) }) });

/** Returns the output classes: the blank, the dictionary, then a space. */
export function parseClasses(configurationYaml: string): string[] {
  // The failsafe schema keeps entries such as `y`, `1` and `~` as strings.
  const { PostProcess } = modelConfigurationSchema.parse(parse(configurationYaml, { schema: 'failsafe' }));
  return ['', ...PostProcess.character_dict, ' '];
}

function findBestClassIndex(probabilities: Float32Array): number {
  let bestIndex = 0;
  // The values sum to 1, so no later class can beat one above 0.5.
  for (let index = 1; index < probabilities.length && probabilities[bestIndex]! <= 0.5; index++) {
    if (probabilities[index]! > probabilities[bestIndex]!) bestIndex = index;
  }
  return bestIndex;
}

/** Greedy decoding of softmax output with the shape [time step, class]. `classes[0]` is the blank. */
export function decodeCtc(probabilities: Float32Array, classes: readonly string[]): Word[] {
  const stepCount = probabilities.length / classes.length;
  const glyphGroups: Glyph[][] = [];
  let previousClassIndex = BLANK_CLASS_INDEX;
  let previousGlyph: Glyph | undefined;
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
    const stepProbabilities = probabilities.subarray(stepIndex * classes.length, (stepIndex + 1) * classes.length);
    const classIndex = findBestClassIndex(stepProbabilities);
    const glyph = { text: classes[classIndex]!, probability: stepProbabilities[classIndex]!, stepIndex };
    const isRepeat = classIndex === previousClassIndex;
    previousClassIndex = classIndex;
    if (classIndex === BLANK_CLASS_INDEX) continue;
    if (glyph.text.trim() === '') {
      previousGlyph = undefined;
    } else if (isRepeat && previousGlyph) {
      previousGlyph.probability = Math.max(previousGlyph.probability, glyph.probability);
    } else {
      if (!previousGlyph || stepIndex - previousGlyph.stepIndex > MAX_GLYPH_DISTANCE_STEPS) glyphGroups.push([]);
      glyphGroups.at(-1)!.push(glyph);
      previousGlyph = glyph;
    }
  }
  return glyphGroups.map((glyphs) => ({
    text: glyphs.map(({ text }) => text).join(''),
    confidence: sumBy(glyphs, ({ probability }) => probability) / glyphs.length,
    start: Math.max(0, (glyphs[0]!.stepIndex + 0.5 - GLYPH_RADIUS_STEPS) / stepCount),
    end: Math.min(1, (glyphs.at(-1)!.stepIndex + 0.5 + GLYPH_RADIUS_STEPS) / stepCount),
    hasLeadingSpace: true,
  }));
}
