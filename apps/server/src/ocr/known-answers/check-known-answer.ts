import { readFile } from 'node:fs/promises';
import type { LineDetector } from '../detection/line-detector.ts';
import { decodeImage } from '../image/rgb-image.ts';
import type { DedicatedScript } from '../ocr-manifest.ts';
import { joinWords, type LineRecognizer } from '../recognition/line-recognizer.ts';

/** One word of each image in this directory. */
const KEYWORDS = { Latn: 'museum', Cyrl: 'музей', Deva: 'भारत', Kore: '학교', Thai: 'อาหาร' };

/** @throws unless the models read the keyword from the image of `script`. */
export async function checkKnownAnswer(
  script: DedicatedScript | 'Latn',
  detectLines: LineDetector,
  recognizeLine: LineRecognizer,
): Promise<void> {
  const { image } = await decodeImage(await readFile(new URL(`./${script.toLowerCase()}.png`, import.meta.url)));
  const boxes = await detectLines(image, new AbortController().signal);
  const text = joinWords((await Promise.all(boxes.map((box) => recognizeLine(image, box)))).flat());
  if (!text.toLowerCase().replaceAll(' ', '').includes(KEYWORDS[script])) {
    throw new Error(`The known-answer check for ${script} expected "${KEYWORDS[script]}" and read "${text}"`);
  }
}
