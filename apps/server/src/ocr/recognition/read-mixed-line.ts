import type { CornerPoints } from '@translator-scanner/contracts';
import { sliceBox } from '../geometry.ts';
import { maxBy } from '../statistics.ts';
import { isRightToLeftText } from '../text-direction.ts';
import type { LineReader } from './line-reader.ts';
import { joinWords, type RecognizedLine } from './line-recognizer.ts';
import { countScriptLetters, findUncoveredSpans, scoreLine, selectTrustedWords, TRUSTED_SCORE } from './line-score.ts';
import { hasOnlyHomoglyphs, resemblesScript } from './lookalike-scripts.ts';
import type { ScriptRecognizer } from './recognizer-set.ts';

const MIN_HOMOGLYPH_SCORE = 0.85;

/** Keeps the words of `line` and reads the spans between them with `recognizer`. */
async function fillUncoveredSpans(
  reader: LineReader,
  line: RecognizedLine,
  recognizer: ScriptRecognizer,
): Promise<RecognizedLine> {
  const runs = [];
  let previousEnd = 0;
  for (const { start, end } of findUncoveredSpans(line)) {
    const { words } = await reader.readBox(sliceBox(line.box, start, end), recognizer);
    runs.push(
      line.words.filter((word) => word.start >= previousEnd && word.start < start),
      words.map((word) => ({
        ...word,
        start: start + word.start * (end - start),
        end: start + word.end * (end - start),
      })),
    );
    previousEnd = end;
  }
  runs.push(line.words.filter((word) => word.start >= previousEnd));
  return { ...line, words: (isRightToLeftText(joinWords(runs.flat())) ? runs.reverse() : runs).flat() };
}

/** Reads a line that may be in the script of `recognizer`, in a script of the primary recognizer, or in both. */
export async function readMixedLine(
  reader: LineReader,
  box: CornerPoints,
  recognizer: ScriptRecognizer,
): Promise<RecognizedLine> {
  const scriptLine = await reader.readBox(box, recognizer);
  const hasScriptLetters = countScriptLetters(joinWords(scriptLine.words), recognizer.script) > 0;
  if (hasScriptLetters && scoreLine(scriptLine) >= TRUSTED_SCORE) return scriptLine;

  const primaryLine = await reader.readBox(box);
  const primaryText = joinWords(primaryLine.words);
  const isHomoglyphText =
    ['Cyrl', 'Grek'].includes(recognizer.script) &&
    hasOnlyHomoglyphs(primaryText) &&
    scoreLine(scriptLine) >= MIN_HOMOGLYPH_SCORE;
  if (hasScriptLetters && (isHomoglyphText || resemblesScript(primaryText, recognizer.script))) return scriptLine;
  if (scoreLine(primaryLine) >= TRUSTED_SCORE) return primaryLine;

  const candidates = [scriptLine, primaryLine];
  const trustedLine = selectTrustedWords(primaryLine);
  if (trustedLine.words.length > 0) candidates.push(await fillUncoveredSpans(reader, trustedLine, recognizer));
  // Squaring offsets the higher confidence that the primary recognizer has in its errors.
  return maxBy(candidates, (line) => scoreLine(line) ** (line === primaryLine ? 2 : 1));
}
