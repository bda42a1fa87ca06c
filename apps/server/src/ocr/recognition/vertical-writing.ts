import { getAngle, getAspectRatio, sliceBox, turnBox } from '../geometry.ts';
import type { LineReader } from './line-reader.ts';
import { computeConfidence, joinWords, type RecognizedLine } from './line-recognizer.ts';

const SAMPLE_LINE_COUNT = 3;

/**
 * Returns the lines that are columns of upright Chinese or Japanese glyphs. The recognizer reads such a column
 * like a line of a page that is turned clockwise, so only the orientation of single glyphs tells them apart.
 */
export async function findVerticalLines(reader: LineReader, lines: RecognizedLine[]): Promise<RecognizedLine[]> {
  const candidates = lines.filter(
    ({ box, words }) =>
      Math.sin(getAngle(box)) > Math.SQRT1_2 && /[\p{sc=Hani}\p{sc=Hira}\p{sc=Kana}]/u.test(joinWords(words)),
  );
  let uprightEvidence = 0;
  for (const line of candidates.slice(0, SAMPLE_LINE_COUNT)) {
    const glyphFraction = Math.min(1, 0.9 / getAspectRatio(line.box));
    for (const glyphBox of [sliceBox(line.box, 0, glyphFraction), sliceBox(line.box, 1 - glyphFraction, 1)]) {
      for (const [quarterTurnCount, sign] of [
        [3, 1],
        [1, -1],
      ] as const) {
        const { words } = await reader.readBox(turnBox(glyphBox, quarterTurnCount));
        if (joinWords(line.words).includes(joinWords(words))) uprightEvidence += sign * computeConfidence(words);
      }
    }
  }
  return uprightEvidence > 0 ? candidates : [];
}
