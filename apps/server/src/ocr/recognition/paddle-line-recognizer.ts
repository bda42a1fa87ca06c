import type { CornerPoints } from '@translator-scanner/contracts';
import { Tinypool } from 'tinypool';
import { getAspectRatio } from '../geometry.ts';
import { countStrokes } from '../image/count-strokes.ts';
import { cropBox } from '../image/crop-box.ts';
import type { RgbImage } from '../image/rgb-image.ts';
import { MAX_PARALLEL_LINE_COUNT, type LineRecognizer, type Word } from './line-recognizer.ts';
import type { RecognitionTask, RecognizerPaths } from './paddle-worker.ts';

const INPUT_HEIGHT = 48;
const TIME_STEP_WIDTH = 8;
const MIN_STEP_COUNT = 4;
const MAX_INPUT_WIDTH = 4800;
const WIDTH_PER_STROKE = 8.5;
const MIN_WIDTH_SCALE = 0.65;
/** Makes every worker load a model before the first request. */
const BLANK_CROP: RgbImage = { data: new Uint8Array(3 * INPUT_HEIGHT ** 2), width: INPUT_HEIGHT, height: INPUT_HEIGHT };

/** Recognition time is proportional to the width, so a line is narrowed as far as its strokes stay apart. */
function selectInputWidth(image: RgbImage, box: CornerPoints): number {
  const naturalWidth = Math.min(MAX_INPUT_WIDTH, Math.ceil(getAspectRatio(box) * INPUT_HEIGHT));
  const strokeCount = countStrokes(cropBox(image, box, naturalWidth, INPUT_HEIGHT / 4));
  const requiredWidth = Math.max(naturalWidth * MIN_WIDTH_SCALE, INPUT_HEIGHT + strokeCount * WIDTH_PER_STROKE);
  return (
    Math.max(MIN_STEP_COUNT, Math.round(Math.min(naturalWidth, requiredWidth) / TIME_STEP_WIDTH)) * TIME_STEP_WIDTH
  );
}

/**
 * Returns a loader whose recognizers share one pool of worker threads. A line is too small for ONNX Runtime to divide
 * well among threads, so each thread reads its own line.
 */
export function createPaddleRecognizerLoader(
  totalThreadCount: number,
): (paths: RecognizerPaths) => Promise<LineRecognizer> {
  const workerCount = Math.min(totalThreadCount, MAX_PARALLEL_LINE_COUNT);
  const threadCount = Math.floor(totalThreadCount / workerCount);
  // Ending a thread during inference aborts the process, so the pool is never shrunk and its tasks are never aborted.
  const pool = new Tinypool({
    filename: new URL('./paddle-worker.ts', import.meta.url).href,
    minThreads: workerCount,
    maxThreads: workerCount,
    useAtomics: false,
  });
  return async (paths) => {
    const recognizeCrop = (crop: RgbImage): Promise<Word[]> =>
      pool.run({ paths, threadCount, crop } satisfies RecognitionTask);
    await Promise.all(Array.from({ length: workerCount }, () => recognizeCrop(BLANK_CROP)));
    return (image, box) => recognizeCrop(cropBox(image, box, selectInputWidth(image, box), INPUT_HEIGHT));
  };
}
