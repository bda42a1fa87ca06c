import { expect, test } from 'vitest';
import { estimateTextWidth, fitFontSize } from './fit-text';

test('shrinks a long word to the width instead of breaking it', () => {
  const word = 'Geschwindigkeitsbegrenzung';
  expect(fitFontSize(word, { width: 200, height: 500 }, 40)).toBeCloseTo(200 / estimateTextWidth(word), 1);
});

test.each(['本日は休館日です。明日またお越しください。', 'วันนี้พิพิธภัณฑ์ปิดทำการกรุณามาใหม่พรุ่งนี้'])(
  'wraps %s, which has no spaces',
  (text) => expect(fitFontSize(text, { width: 200, height: 500 }, 40)).toBe(40),
);
