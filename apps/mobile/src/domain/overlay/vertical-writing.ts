import { getBoxHeight, getBoxWidth, type TextLine } from '@translator-scanner/contracts';

const CJK_PATTERN = /[\u3040-\u9FFF]/;

/** The server returns a vertical column as an upright box that is taller than it is wide. */
export function isVerticalWriting(lines: TextLine[]): boolean {
  return lines.some(
    ({ text, cornerPoints }) =>
      text.length > 1 && getBoxHeight(cornerPoints) > getBoxWidth(cornerPoints) && CJK_PATTERN.test(text),
  );
}

/** Reorders the corners of vertical columns so that every line's width runs along its reading direction. */
export function orientLines(lines: TextLine[]): TextLine[] {
  if (!isVerticalWriting(lines)) return lines;
  return lines.map((line) => {
    const [topLeft, topRight, bottomRight, bottomLeft] = line.cornerPoints;
    return CJK_PATTERN.test(line.text) ? { ...line, cornerPoints: [topRight, bottomRight, bottomLeft, topLeft] } : line;
  });
}
