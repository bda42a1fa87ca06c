import type { CornerPoints } from '@translator-scanner/contracts';
import { sliceBox } from '../geometry.ts';
import { maxBy } from '../statistics.ts';
import { isRightToLeftText } from '../text-direction.ts';
import type { LineReader } from './line-reader.ts';
import { joinWords, type RecognizedLine } from './line-recognizer.ts';
import { countScriptLetters, findUncoveredSpans, scoreLine } from './line-score.ts';
import { resemblesScript } from './lookalike-scripts.ts';
import type { ScriptRecognizer } from './recognizer-set.ts';

const TRUSTED_SCRIPT_CONFIDENCE = 0.8;
const TRUSTED_PRIMARY_CONFIDENCE = 0.93;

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
  if (hasScriptLetters && scoreLine(scriptLine) >= TRUSTED_SCRIPT_CONFIDENCE) return scriptLine;

  const primaryLine = await reader.readBox(box);
  if (hasScriptLetters && resemblesScript(joinWords(primaryLine.words), recognizer.script)) return scriptLine;
  if (scoreLine(primaryLine) >= TRUSTED_PRIMARY_CONFIDENCE) return primaryLine;

  const candidates = [scriptLine, primaryLine];
  const words = primaryLine.words.filter(
    ({ text, confidence }) => confidence >= TRUSTED_PRIMARY_CONFIDENCE && text.length > 2,
  );
  if (words.length > 0) candidates.push(await fillUncoveredSpans(reader, { box, words }, recognizer));
  return maxBy(candidates, (line) => (line === primaryLine ? scoreLine(line) ** 3 : scoreLine(line)));
}
