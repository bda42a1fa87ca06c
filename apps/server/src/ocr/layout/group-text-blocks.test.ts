import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createBox } from '../geometry.ts';
import { groupTextBlocks } from './group-text-blocks.ts';
import { joinWrappedLines } from './join-wrapped-lines.ts';

/** Characters are 10 px wide at the default height. */
function createLine([text, left, top, height = 26], angle = 0) {
  const bounds = { left, top, right: left + ((text.length + 1) * height) / 2.6, bottom: top + height };
  const colors = { text: [0, 0, 0], background: [255, 255, 255] };
  return { text, confidence: 1, cornerPoints: createBox(bounds, angle), colors, isVertical: false };
}

/** Each string is a row of the page; two or more spaces separate its lines. */
function readPage(rows, angle = 0) {
  const lines = rows.flatMap((row, rowIndex) =>
    Array.from(row.matchAll(/\S+( \S+)*/g), (match) => createLine([match[0], match.index * 10, rowIndex * 30], angle)),
  );
  return groupTextBlocks(lines.reverse()).map(({ text }) => text);
}

test('reads columns one after another under a title, at any page angle', () => {
  const page = [
    '          A title that spans both of the columns',
    '',
    'The left column starts with a     The right column starts with a',
    'paragraph.                        paragraph too.',
    '',
    'Then the left column goes on      Then the right column goes on',
    'to its end.                       to its end.',
  ];
  fc.assert(
    fc.property(fc.double({ min: -Math.PI, max: Math.PI, noNaN: true }), (angle) => {
      expect(readPage(page, angle)).toEqual([
        'A title that spans both of the columns',
        'The left column starts with a paragraph.',
        'Then the left column goes on to its end.',
        'The right column starts with a paragraph too.',
        'Then the right column goes on to its end.',
      ]);
    }),
    { seed: 1 },
  );
});

test.each([
  [
    'a menu in two columns',
    ['Soup      4.50     Tea       €2', 'Salad     6.00     Coffee    €3'],
    ['Soup 4.50', 'Salad 6.00', 'Tea €2', 'Coffee €3'],
  ],
  [
    'two prices in a row',
    ['House wine    4.50    18.00', 'Rioja         6.00    24.00'],
    ['House wine 4.50 18.00', 'Rioja 6.00 24.00'],
  ],
  [
    'a wrapped dish',
    ['Grilled salmon with', 'lemon butter           12.00', 'Apple pie               5.00'],
    ['Grilled salmon with lemon butter 12.00', 'Apple pie 5.00'],
  ],
  ['a heading above a dish', ['DESSERTS', 'APPLE PIE    5.00'], ['DESSERTS', 'APPLE PIE 5.00']],
  ['a list without prices', ['Tomato soup', 'Green salad', 'Apple pie'], ['Tomato soup', 'Green salad', 'Apple pie']],
  [
    'a numbered list',
    ['1. Insert the card into the reader', '2. Enter your personal number'],
    ['1. Insert the card into the reader', '2. Enter your personal number'],
  ],
  ['a form', ['Name:         Anna', 'Country:      Peru'], ['Name:', 'Anna', 'Country:', 'Peru']],
  ['a stacked sign', ['NO', 'PARKING'], ['NO PARKING']],
  ['a directory', ['BAKERY', 'BARBER', 'DENTIST', 'TAILOR'], ['BAKERY', 'BARBER', 'DENTIST', 'TAILOR']],
  ['a bilingual sign', ['ВЫХОД', 'EXIT'], ['ВЫХОД', 'EXIT']],
  [
    'an indented paragraph',
    ['This paragraph fills its last line.', '   The next one begins with an', 'indent.'],
    ['This paragraph fills its last line.', 'The next one begins with an indent.'],
  ],
  [
    'prose with a year at a line end',
    ['The bridge was opened in May 1932', 'by the mayor.'],
    ['The bridge was opened in May 1932 by the mayor.'],
  ],
  [
    'prose with an amount at a line end',
    ['Passengers without a valid ticket', 'must pay a penalty of at least €60', 'to the inspector.'],
    ['Passengers without a valid ticket must pay a penalty of at least €60 to the inspector.'],
  ],
  [
    'right-to-left columns',
    ['שמאל למעלה     ימין למעלה', 'שמאל למטה       ימין למטה'],
    ['ימין למעלה ימין למטה', 'שמאל למעלה שמאל למטה'],
  ],
])('groups %s', (_name, page, expectedTexts) => {
  expect(readPage(page)).toEqual(expectedTexts);
});

test('puts every line into exactly one block', () => {
  const coordinate = fc.integer({ min: 0, max: 300 });
  const text = fc.constantFrom('4.50', 'Soup', 'and a longer line of running text', 'שלום');
  const lineArbitrary = fc.tuple(
    fc.tuple(text, coordinate, coordinate, fc.integer({ min: 8, max: 60 })),
    fc.constantFrom(0, 0, 0.1, -0.6, Math.PI / 2, Math.PI),
  );
  fc.assert(
    fc.property(fc.array(lineArbitrary, { maxLength: 25, size: 'max' }), (specifications) => {
      const lines = specifications.map(([line, angle]) => createLine(line, angle));
      const listKeys = (items) => items.map(({ text, cornerPoints }) => `${text}@${cornerPoints}`).sort();
      expect(listKeys(groupTextBlocks(lines).flatMap((block) => block.lines))).toEqual(listKeys(lines));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test.each([
  [['infor-', 'mation'], 'information'],
  [['Baden-', 'Württemberg'], 'Baden-Württemberg'],
  [['a 10-', 'minute walk'], 'a 10-minute walk'],
  [['open -', 'closed'], 'open - closed'],
  [['生命、', '自由'], '生命、自由'],
])('joins the wrapped lines %j', (lineTexts, expectedText) => {
  expect(joinWrappedLines(lineTexts)).toBe(expectedText);
});
