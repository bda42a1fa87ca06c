import { readFile } from 'node:fs/promises';
import type { CornerPoints } from '@translator-scanner/contracts';
import { getAspectRatio } from '../geometry.ts';
import { countStrokes } from '../image/count-strokes.ts';
import { cropBox } from '../image/crop-box.ts';
import type { RgbImage } from '../image/rgb-image.ts';
import { loadImageModel } from '../onnx-model.ts';
import { decodeCtc, parseClasses } from './ctc-decoder.ts';
import type { LineRecognizer } from './line-recognizer.ts';

const NORMALIZATION = { means: [0.5, 0.5, 0.5], standardDeviations: [0.5, 0.5, 0.5] };
const INPUT_HEIGHT = 48;
const TIME_STEP_WIDTH = 8;
const MIN_STEP_COUNT = 4;
const MAX_INPUT_WIDTH = 4800;
const WIDTH_PER_STROKE = 8.5;
const MIN_WIDTH_SCALE = 0.65;

export interface RecognizerPaths {
  model: string;
  /** The model's `inference.yml`. */
  configuration: string;
}

/** Recognition time is proportional to the width, so a line is narrowed as far as its strokes stay apart. */
function selectInputWidth(image: RgbImage, box: CornerPoints): number {
  const naturalWidth = Math.min(MAX_INPUT_WIDTH, Math.ceil(getAspectRatio(box) * INPUT_HEIGHT));
  const strokeCount = countStrokes(cropBox(image, box, naturalWidth, INPUT_HEIGHT / 4));
  const requiredWidth = Math.max(naturalWidth * MIN_WIDTH_SCALE, INPUT_HEIGHT + strokeCount * WIDTH_PER_STROKE);
  return (
    Math.max(MIN_STEP_COUNT, Math.round(Math.min(naturalWidth, requiredWidth) / TIME_STEP_WIDTH)) * TIME_STEP_WIDTH
  );
}

export async function loadPaddleLineRecognizer(paths: RecognizerPaths, threadCount: number): Promise<LineRecognizer> {
  const classes = parseClasses(await readFile(paths.configuration, 'utf8'));
  const runModel = await loadImageModel(paths.model, threadCount, NORMALIZATION);
  return async (image, box) => {
    const { data, dims } = await runModel(cropBox(image, box, selectInputWidth(image, box), INPUT_HEIGHT));
    if (dims[2] !== classes.length) {
      throw new Error(`The recognizer has ${dims[2]} output classes, but its dictionary implies ${classes.length}`);
    }
    return decodeCtc(data, classes);
  };
}
