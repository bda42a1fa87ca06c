import { readFile } from 'node:fs/promises';
import { parse } from 'yaml';
import { z } from 'zod';
import { getAspectRatio } from '../geometry.ts';
import { cropBox } from '../image/crop-box.ts';
import { loadImageModel } from '../onnx-model.ts';
import { decodeCtc } from './ctc-decoder.ts';
import type { LineRecognizer } from './line-recognizer.ts';

const NORMALIZATION = { means: [0.5, 0.5, 0.5], standardDeviations: [0.5, 0.5, 0.5] };
const INPUT_HEIGHT = 48;
const TIME_STEP_WIDTH = 8;
const MIN_STEP_COUNT = 4;
const MAX_STEP_COUNT = 600;

const modelConfigurationSchema = z.object({ PostProcess: z.object({ character_dict: z.array(z.string()) }) });

export interface RecognizerPaths {
  model: string;
  /** The model's `inference.yml`. */
  configuration: string;
}

/** Returns the output classes: the blank, the dictionary, then a space. */
export function parseClasses(configurationYaml: string): string[] {
  // The failsafe schema keeps entries such as `y`, `1` and `~` as strings.
  const { PostProcess } = modelConfigurationSchema.parse(parse(configurationYaml, { schema: 'failsafe' }));
  return ['', ...PostProcess.character_dict, ' '];
}

export async function loadPaddleLineRecognizer(paths: RecognizerPaths, threadCount: number): Promise<LineRecognizer> {
  const classes = parseClasses(await readFile(paths.configuration, 'utf8'));
  const runModel = await loadImageModel(paths.model, threadCount, NORMALIZATION);
  return async (image, box) => {
    const stepCount = Math.round((getAspectRatio(box) * INPUT_HEIGHT) / TIME_STEP_WIDTH);
    const width = Math.min(MAX_STEP_COUNT, Math.max(MIN_STEP_COUNT, stepCount)) * TIME_STEP_WIDTH;
    const { data, dims } = await runModel(cropBox(image, box, width, INPUT_HEIGHT));
    if (dims[2] !== classes.length) {
      throw new Error(`The recognizer has ${dims[2]} output classes, but its dictionary implies ${classes.length}`);
    }
    return decodeCtc(data, classes);
  };
}
