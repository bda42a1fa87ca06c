import { readFile } from 'node:fs/promises';
import type { RgbImage } from '../image/rgb-image.ts';
import { loadImageModel, type ImageModel } from '../onnx-model.ts';
import { decodeCtc, parseClasses } from './ctc-decoder.ts';
import type { Word } from './line-recognizer.ts';

const NORMALIZATION = { means: [0.5, 0.5, 0.5], standardDeviations: [0.5, 0.5, 0.5] };

export interface RecognizerPaths {
  model: string;
  /** The model's `inference.yml`. */
  configuration: string;
}

export interface RecognitionTask {
  paths: RecognizerPaths;
  threadCount: number;
  crop: RgbImage;
}

const modelsByPath = new Map<string, { classes: string[]; runModel: ImageModel }>();

/** Runs in a worker thread, which loads each model on first use. */
export default async function recognizeCrop({ paths, threadCount, crop }: RecognitionTask): Promise<Word[]> {
  const { classes, runModel } = modelsByPath.get(paths.model) ?? {
    classes: parseClasses(await readFile(paths.configuration, 'utf8')),
    runModel: await loadImageModel(paths.model, threadCount, NORMALIZATION),
  };
  modelsByPath.set(paths.model, { classes, runModel });
  const { data, dims } = await runModel(crop);
  if (dims[2] !== classes.length) {
    throw new Error(`The recognizer has ${dims[2]} output classes, but its dictionary implies ${classes.length}`);
  }
  return decodeCtc(data, classes);
}
