import type { Point, TextBlock, TextLine } from '@translator-scanner/contracts';

/** `angle` turns the line clockwise about its top left corner, in radians. */
export function createTextLine(
  text: string,
  [left, top]: Point,
  width: number,
  { height = 40, angle = 0 } = {},
): TextLine {
  const getCorner = (x: number, y: number): Point => [
    left + x * Math.cos(angle) - y * Math.sin(angle),
    top + x * Math.sin(angle) + y * Math.cos(angle),
  ];
  return {
    text,
    confidence: 1,
    cornerPoints: [getCorner(0, 0), getCorner(width, 0), getCorner(width, height), getCorner(0, height)],
  };
}

export function createTextBlock(...lines: TextLine[]): TextBlock {
  return { text: lines.map(({ text }) => text).join(' '), lines, textColor: '#111111', backgroundColor: '#ffffff' };
}

/** The dish spans x = 100 to 250, and the price x = 600 to 700. */
export function createMenuRow(dish: string, price: string, top = 100): TextBlock {
  return createTextBlock(createTextLine(dish, [100, top], 150), createTextLine(price, [600, top], 100));
}
