import PQueue from 'p-queue';
import type { LineDetector } from './detection/line-detector.ts';
import { getAspectRatio, mapCorners, sliceBox } from './geometry.ts';
import { cropBox } from './image/crop-box.ts';
import { decodeImage, type RgbImage } from './image/rgb-image.ts';
import { estimateTextColors } from './image/text-colors.ts';
import { groupTextBlocks } from './layout/group-text-blocks.ts';
import type { LayoutLine } from './layout/rows.ts';
import { splitAtLeaders } from './layout/split-at-leaders.ts';
import type { OcrEngine, OcrRequest, OcrResult } from './ocr-engine.ts';
import { LineReader } from './recognition/line-reader.ts';
import { computeConfidence, joinWords, type RecognizedLine } from './recognition/line-recognizer.ts';
import { recognizeLines } from './recognition/recognize-lines.ts';
import type { RecognizerSet } from './recognition/recognizer-set.ts';
import { findVerticalLines } from './recognition/vertical-writing.ts';

/** Concurrent requests alternate line by line, so a camera frame does not wait for a whole page. */
const MAX_CONCURRENT_IMAGE_COUNT = 4;
const COLOR_SAMPLE_HEIGHT = 32;
/** In line heights. */
const MAX_COLOR_SAMPLE_LENGTH = 6;

function createLayoutLine(
  image: RgbImage,
  { box, words }: RecognizedLine,
  outputScale: number,
): Omit<LayoutLine, 'isVertical'> {
  const sampledFraction = Math.min(1, MAX_COLOR_SAMPLE_LENGTH / getAspectRatio(box));
  const sampleBox = sliceBox(box, (1 - sampledFraction) / 2, (1 + sampledFraction) / 2);
  const sampleWidth = Math.ceil(getAspectRatio(sampleBox) * COLOR_SAMPLE_HEIGHT);
  return {
    text: joinWords(words),
    confidence: Number(computeConfidence(words).toFixed(3)),
    cornerPoints: mapCorners(box, ([x, y]) => [Math.round(x * outputScale), Math.round(y * outputScale)]),
    colors: estimateTextColors(cropBox(image, sampleBox, sampleWidth, COLOR_SAMPLE_HEIGHT)),
  };
}

export function createOcrPipeline(detectLines: LineDetector, recognizers: RecognizerSet): OcrEngine['readImage'] {
  const queue = new PQueue({ concurrency: MAX_CONCURRENT_IMAGE_COUNT });

  async function readImage(request: OcrRequest, signal: AbortSignal): Promise<OcrResult> {
    signal.throwIfAborted();
    const { image, originalSize } = await decodeImage(request.image);
    const reader = new LineReader(image, recognizers, signal);
    const lines = (await recognizeLines(reader, await detectLines(image, signal), request.source)).flatMap(
      splitAtLeaders,
    );
    const verticalLines = await findVerticalLines(reader, lines);
    const outputScale = Math.max(originalSize.width, originalSize.height) / Math.max(image.width, image.height);
    const layoutLines = lines.map((line) => ({
      ...createLayoutLine(image, line, outputScale),
      isVertical: verticalLines.includes(line),
    }));
    return { ...originalSize, textBlocks: groupTextBlocks(layoutLines) };
  }

  return (request, signal) => queue.add(() => readImage(request, signal));
}
