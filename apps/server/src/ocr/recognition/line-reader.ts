import type { CornerPoints } from '@translator-scanner/contracts';
import { getAngle, getAspectRatio, sliceBox } from '../geometry.ts';
import type { RgbImage } from '../image/rgb-image.ts';
import { maxBy } from '../statistics.ts';
import type { LineRecognizer, RecognizedLine } from './line-recognizer.ts';
import { scoreLine, TRUSTED_SCORE } from './line-score.ts';
import type { RecognizerSet, ScriptRecognizer } from './recognizer-set.ts';

const MIN_SHEAR_SLOPE = 0.15;

/** On a sign seen from the side the baseline slopes while the stems stay vertical, so a rotated crop shears the glyphs. */
async function recognizeWithShearRetry(
  recognizeLine: LineRecognizer,
  image: RgbImage,
  box: CornerPoints,
): Promise<RecognizedLine> {
  const line = { box, words: await recognizeLine(image, box) };
  const slope = Math.tan(getAngle(box));
  if (Math.abs(slope) < MIN_SHEAR_SLOPE || Math.abs(slope) > 1 || scoreLine(line) >= TRUSTED_SCORE) return line;
  const shift = slope / getAspectRatio(box) / 2;
  const [topLeft, topRight] = sliceBox(box, -shift, 1 - shift);
  const [, , bottomRight, bottomLeft] = sliceBox(box, shift, 1 + shift);
  const words = await recognizeLine(image, [topLeft, topRight, bottomRight, bottomLeft]);
  return maxBy([line, { box, words }], scoreLine);
}

/** Recognizes boxes of one image. Results are memoized, so lines read during script selection are not read again. */
export class LineReader {
  readonly recognizers: RecognizerSet;
  readonly image: RgbImage;
  readonly #signal: AbortSignal;
  readonly #results = new Map<LineRecognizer, Map<string, Promise<RecognizedLine>>>();

  constructor(image: RgbImage, recognizers: RecognizerSet, signal: AbortSignal) {
    this.recognizers = recognizers;
    this.image = image;
    this.#signal = signal;
  }

  /** Uses the primary recognizer when `recognizer` is omitted. */
  async readBox(box: CornerPoints, recognizer?: ScriptRecognizer): Promise<RecognizedLine> {
    this.#signal.throwIfAborted();
    const recognizeLine = recognizer?.recognizeLine ?? this.recognizers.primary;
    const linesByBox = this.#results.get(recognizeLine) ?? new Map<string, Promise<RecognizedLine>>();
    this.#results.set(recognizeLine, linesByBox);
    const line =
      linesByBox.get(box.join()) ??
      (recognizer
        ? recognizeLine(this.image, box).then((words) => ({ box, words }))
        : recognizeWithShearRetry(recognizeLine, this.image, box));
    linesByBox.set(box.join(), line);
    return line;
  }

  /** Starts reading `boxes`. A failure is reported by the later `readBox` call. */
  prefetchBoxes(boxes: CornerPoints[], recognizer?: ScriptRecognizer): void {
    void Promise.allSettled(boxes.map((box) => this.readBox(box, recognizer)));
  }
}
