const REPETITION_PATTERN = /(.{1,200}?)\1{2,}/gu;
const MIN_LOOP_REPETITION_COUNT = 4;
/** Shorter runs occur in ordinary text: "ha ha ha ha". */
const MIN_LOOP_LETTER_COUNT = 16;

/** Returns the most consecutive repetitions of a sequence of letters, among runs of `minLetterCount` or more. */
function countRepetitions(text: string, minLetterCount: number): number {
  const runs = text
    .toLowerCase()
    .replace(/[^\p{L}\p{M}]+/gu, '')
    .matchAll(REPETITION_PATTERN);
  return Math.max(1, ...runs.map(([run, unit]) => (run.length >= minLetterCount ? run.length / unit!.length : 1)));
}

/** True when `output` repeats a word or phrase many more times than `sourceText` does. */
export function isRepetitionLoop(output: string, sourceText: string): boolean {
  const repetitionCount = countRepetitions(output, MIN_LOOP_LETTER_COUNT);
  if (repetitionCount < MIN_LOOP_REPETITION_COUNT) return false;
  // A list of numbers may gain a word for each: "$1, $2" to "1 dollar, 2 dollars".
  const numberCount = sourceText.match(/\p{Nd}+/gu)?.length ?? 0;
  return repetitionCount > Math.max(2 * countRepetitions(sourceText, 0), numberCount);
}
