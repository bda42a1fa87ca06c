import type { CornerPoints } from '@translator-scanner/contracts';
import type { RgbImage } from '../image/rgb-image.ts';
import type { LineRecognizer, RecognizedLine } from './line-recognizer.ts';
import type { RecognizerSet, ScriptRecognizer } from './recognizer-set.ts';

/** Recognizes boxes of one image. Results are memoized, so lines read during script selection are not read again. */
export class LineReader {
  readonly recognizers: RecognizerSet;
  readonly image: RgbImage;
  readonly #signal: AbortSignal;
  readonly #results = new Map<LineRecognizer, Map<string, RecognizedLine>>();

  constructor(image: RgbImage, recognizers: RecognizerSet, signal: AbortSignal) {
    this.recognizers = recognizers;
    this.image = image;
    this.#signal = signal;
  }

  /** Uses the primary recognizer when `recognizer` is omitted. */
  async readBox(box: CornerPoints, recognizer?: ScriptRecognizer): Promise<RecognizedLine> {
    this.#signal.throwIfAborted();
    const recognizeLine = recognizer?.recognizeLine ?? this.recognizers.primary;
    const linesByBox = this.#results.get(recognizeLine) ?? new Map<string, RecognizedLine>();
    this.#results.set(recognizeLine, linesByBox);
    const line = linesByBox.get(box.join()) ?? { box, words: await recognizeLine(this.image, box) };
    linesByBox.set(box.join(), line);
    return line;
  }
}
