import type { Bounds } from '@translator-scanner/contracts';

export interface LayoutRegion {
  /** In the upright frame of the page. */
  bounds: Bounds;
  /** True for a short single line, such as a table cell or a form label. */
  isCell: boolean;
}

/** Splits `regions` at every gap in their projection on one axis. */
function splitAtGaps<T extends LayoutRegion>(
  regions: T[],
  startEdge: 'left' | 'top',
  endEdge: 'right' | 'bottom',
): T[][] {
  const groups: T[][] = [];
  let groupEnd = -Infinity;
  for (const region of regions.toSorted((first, second) => first.bounds[startEdge] - second.bounds[startEdge])) {
    if (region.bounds[startEdge] > groupEnd) groups.push([]);
    groups.at(-1)!.push(region);
    groupEnd = Math.max(groupEnd, region.bounds[endEdge]);
  }
  return groups;
}

function splitIntoColumns<T extends LayoutRegion>(regions: T[]): T[][] {
  return splitAtGaps(regions, 'left', 'right');
}

function isTableRow(band: LayoutRegion[]): boolean {
  return band.length > 1 && band.every(({ isCell }) => isCell);
}

/** Joins consecutive bands that share a gutter, so that paragraph breaks at equal heights do not cut the columns. */
function mergeColumnBands<T extends LayoutRegion>(bands: T[][]): T[][] {
  const sections: T[][] = [];
  for (const band of bands) {
    const section = sections.at(-1) ?? [];
    if (splitIntoColumns(section).length > 1 && splitIntoColumns([...section, ...band]).length > 1)
      section.push(...band);
    else sections.push([...band]);
  }
  return sections;
}

/** Recursive XY cut: columns of text are read one after another, and tables row by row. */
export function sortInReadingOrder<T extends LayoutRegion>(regions: T[], isRightToLeft: boolean): T[] {
  const bands = splitAtGaps(regions, 'top', 'bottom');
  const columns = splitIntoColumns(regions);
  if (bands.length <= 1 && columns.length <= 1) return bands.flat();

  let groups = isRightToLeft ? columns.reverse() : columns;
  if (bands.length > 1 && bands.filter(isTableRow).flat().length > regions.length * 0.6) groups = bands;
  else if (columns.length === 1) groups = mergeColumnBands(bands);
  return groups.flatMap((group) => sortInReadingOrder(group, isRightToLeft));
}
