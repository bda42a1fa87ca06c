import type { Size } from '../../overlay/geometry';
import { getPosition, getSine, intersectLines } from './lines';
import { measureSide, type SideLine, type SideMeasurement } from './page-sides';

/** Adjacent sides meet at 45° to 135°. */
const MIN_CORNER_SINE = 0.7;
// Fractions of the image's long edge.
const MAX_CORNER_OVERHANG = 0.1;
const MIN_SIDE_LENGTH = 0.1;

/** A segment of `line`, from its intersection with the line at `previousIndex` to that with the line at `nextIndex`. */
export interface Side extends SideMeasurement {
  line: SideLine;
  previousIndex: number;
  nextIndex: number;
  /** Positions along `line`. */
  start: number;
  end: number;
}

function listSides(line: SideLine, lines: SideLine[], { width, height }: Size): Side[] {
  const margin = MAX_CORNER_OVERHANG * Math.max(width, height);
  const minLength = MIN_SIDE_LENGTH * Math.max(width, height);
  const starts: { index: number; position: number }[] = [];
  const ends: typeof starts = [];
  lines.forEach((other, index) => {
    const sine = getSine(line, other);
    if (Math.abs(sine) < MIN_CORNER_SINE) return;
    const [x, y] = intersectLines(line, other);
    if (x < -margin || y < -margin || x > width + margin || y > height + margin) return;
    (sine > 0 ? ends : starts).push({ index, position: Math.round(getPosition(line, x, y)) });
  });
  const sides: Side[] = [];
  for (const start of starts) {
    for (const end of ends) {
      const measurement = end.position - start.position >= minLength && measureSide(line, start.position, end.position);
      if (measurement)
        sides.push(
          Object.assign(measurement, {
            line,
            start: start.position,
            end: end.position,
            previousIndex: start.index,
            nextIndex: end.index,
          }),
        );
    }
  }
  return sides;
}

/** Calls `visitOutline` once for each clockwise quadrilateral whose sides lie on `lines`. */
export function forEachOutline(lines: SideLine[], size: Size, visitOutline: (sides: Side[]) => void): void {
  const sidesByLine = lines.map((line) => listSides(line, lines, size));
  // Indexed by the line, the previous line and the next line.
  const sideIndex = sidesByLine.map((sides) => {
    const sidesByPrevious: (Map<number, Side> | undefined)[] = lines.map(() => undefined);
    for (const side of sides) (sidesByPrevious[side.previousIndex] ??= new Map()).set(side.nextIndex, side);
    return sidesByPrevious;
  });
  sidesByLine.forEach((sides, firstIndex) => {
    for (const first of sides) {
      const { nextIndex: secondIndex, previousIndex: fourthIndex } = first;
      if (secondIndex < firstIndex || fourthIndex < firstIndex) continue;
      sideIndex[secondIndex]![firstIndex]?.forEach((second, thirdIndex) => {
        const third = thirdIndex > firstIndex && sideIndex[thirdIndex]![secondIndex]?.get(fourthIndex);
        const fourth = third && sideIndex[fourthIndex]![thirdIndex]?.get(firstIndex);
        if (third && fourth) visitOutline([first, second, third, fourth]);
      });
    }
  });
}
