import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createMenuRow, createTextBlock, createTextLine } from '../../../../../dev/testing/text-blocks';
import { estimateTextWidth } from './fit-text';
import { layoutBlock } from './layout-block';

function layoutOnPage(block, translation, { target = 'en', otherBlocks = [] } = {}) {
  return layoutBlock(block, translation, { width: 1000, height: 1000, blocks: [block, ...otherBlocks], target });
}

test('keeps the position, angle, size and colors of a tilted line', () => {
  const line = createTextLine('Ausgang', [200, 300], 300, { angle: 0.3 });
  const { textBox, fontSize, textColor, backgroundColor } = layoutOnPage(createTextBlock(line), 'Exit');
  const [topLeft, , bottomRight] = line.cornerPoints;
  expect(textBox).toEqual({
    left: expect.closeTo((topLeft[0] + bottomRight[0]) / 2 - 150),
    top: expect.closeTo((topLeft[1] + bottomRight[1]) / 2 - 20),
    width: expect.closeTo(300),
    height: expect.closeTo(40),
    angle: expect.closeTo(0.3),
  });
  expect([Math.round(fontSize), textColor, backgroundColor]).toEqual([30, '#111111', '#ffffff']);
});

test('extends a dish up to its price and leaves the price uncovered', () => {
  const dish = 'Rice bowl topped with deep-fried prawns and vegetables';
  const { text, textBox, covers } = layoutOnPage(createMenuRow('天丼', '¥950'), `${dish} ¥950`);
  expect(text).toBe(dish);
  expect([textBox, ...covers]).toMatchObject([
    { left: 100, width: 500 },
    { left: 100, width: 150 },
  ]);
});

test('extends the dish of a right-to-left menu towards the price on its left', () => {
  const block = createTextBlock(createTextLine('حمص', [800, 100], 100), createTextLine('25', [500, 100], 50));
  expect(layoutOnPage(block, 'Chickpea purée with sesame paste and oil 25')).toMatchObject({
    textAlign: 'right',
    textBox: { left: 550, width: 350 },
  });
});

test('does not extend a line over its neighbor or past the edge of the image', () => {
  const otherBlocks = [createTextBlock(createTextLine('入口', [130, 100], 100))];
  const block = createTextBlock(createTextLine('非常口', [10, 100], 100));
  expect(layoutOnPage(block, 'Emergency exit only', { otherBlocks }).textBox).toMatchObject({ left: 0, width: 130 });
});

test('aligns a line like the blocks around it', () => {
  const block = createTextBlock(createTextLine('Speisekarte', [100, 100], 400));
  const getAlignment = (left) =>
    layoutOnPage(block, 'Menu', { otherBlocks: [createTextBlock(createTextLine('Suppe', [left, 300], 200))] })
      .textAlign;
  expect([100, 200, 300].map(getAlignment)).toEqual(['left', 'center', 'right']);
});

test('starts a paragraph on the right for a right-to-left target', () => {
  const block = createTextBlock(
    createTextLine('The museum is', [100, 100], 400),
    createTextLine('closed', [100, 140], 150),
  );
  expect(layoutOnPage(block, 'المتحف مغلق', { target: 'ar' })).toMatchObject({
    direction: 'rtl',
    textAlign: 'right',
    textBox: { left: 100, top: 100, width: 400, height: 80 },
  });
});

test('sets several vertical columns upright and a single narrow column sideways', () => {
  const columns = [500, 450, 400].map((x) => createTextLine('本日は休館日です', [x, 100], 40, { height: 320 }));
  const translation = 'Das Museum ist heute geschlossen';
  expect(layoutOnPage(createTextBlock(...columns), translation).textBox).toMatchObject({
    angle: expect.closeTo(0),
    width: expect.closeTo(140),
    height: expect.closeTo(320),
  });
  expect(layoutOnPage(createTextBlock(columns[0]), translation).textBox.angle).toBeCloseTo(Math.PI / 2);
});

test('keeps a sideways Japanese paragraph sideways', () => {
  const lines = [500, 450, 400].map((x) => createTextLine('本日は休館日です', [x, 100], 320, { angle: Math.PI / 2 }));
  expect(layoutOnPage(createTextBlock(...lines), 'Closed today').textBox.angle).toBeCloseTo(Math.PI / 2);
});

test.each([
  ['#999999', '#aaaaaa', '#000000'],
  ['#444444', '#222222', '#ffffff'],
])('replaces the unreadable color %s on %s with %s', (textColor, backgroundColor, expectedColor) => {
  const block = { ...createMenuRow('Suppe', '4,50'), textColor, backgroundColor };
  expect(layoutOnPage(block, 'Soup').textColor).toBe(expectedColor);
});

test('draws nothing for unchanged or unpositioned text', () => {
  expect(layoutOnPage(createMenuRow('Pizza', '9,50'), 'Pizza 9.50')).toBeUndefined();
  expect(layoutOnPage({ ...createTextBlock(), text: 'Hallo' }, 'Hello')).toBeUndefined();
});

test('never needs more area for the text than its box has', () => {
  const lineArbitrary = fc.record({
    width: fc.integer({ min: 80, max: 600 }),
    height: fc.integer({ min: 20, max: 150 }),
    angle: fc.double({ min: -3, max: 3, noNaN: true }),
  });
  fc.assert(
    fc.property(lineArbitrary, fc.lorem({ maxCount: 20 }), ({ width, ...options }, translation) => {
      const block = createTextBlock(createTextLine('原文', [500, 500], width, options));
      const { textBox, fontSize, lineHeight } = layoutOnPage(block, translation);
      expect(estimateTextWidth(translation.replaceAll(' ', '')) * fontSize * lineHeight).toBeLessThanOrEqual(
        textBox.width * textBox.height,
      );
    }),
    { seed: 1 },
  );
});
