import { expect, test } from 'vitest';
import { decodeCtc, parseClasses } from './ctc-decoder.ts';

const CLASSES = ['', 'a', 'l', ' '];

function decodeSteps(steps) {
  const probabilities = [...steps].flatMap((step) =>
    CLASSES.map((name) => (name === step.replace('-', '') ? 0.7 : 0.1)),
  );
  return decodeCtc(Float32Array.from(probabilities), CLASSES);
}

test.each([
  ['-aall-l-', ['all']],
  ['a- -la', ['a', 'la']],
  [`a${'-'.repeat(20)}l`, ['a', 'l']],
  ['-- -', []],
])('decodes the steps "%s"', (steps, expectedWords) => {
  expect(decodeSteps(steps).map(({ text }) => text)).toEqual(expectedWords);
});

test('reports the confidence and the extent of a word', () => {
  expect(decodeSteps('----al----')).toMatchObject([{ confidence: expect.closeTo(0.7), start: 0.3, end: 0.7 }]);
});

test('keeps every dictionary entry as a string, untrimmed and in order', () => {
  const entries = ['y', 'n', '1', '~', "''''", '\u3000', 'y'];
  const configuration = `PostProcess:\n  character_dict:\n${entries.map((entry) => `  - ${entry}\n`).join('')}`;
  expect(parseClasses(configuration)).toEqual(['', 'y', 'n', '1', '~', "'", '\u3000', 'y', ' ']);
});
