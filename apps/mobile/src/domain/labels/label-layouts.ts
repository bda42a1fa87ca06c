/** All lengths are in millimeters. */
export const PAPER_SIZES = { a4: { width: 210, height: 297 }, letter: { width: 215.9, height: 279.4 } };

/** The grid of labels is centered on the paper and has no gap between rows. Lengths are in millimeters. */
export interface LabelLayout {
  /** The Avery product number, by which other makers also describe their sheets. */
  id: string;
  paper: keyof typeof PAPER_SIZES;
  columnCount: number;
  rowCount: number;
  width: number;
  height: number;
  columnGap: number;
}

export const LABEL_LAYOUTS: LabelLayout[] = [
  { id: 'L7160', paper: 'a4', columnCount: 3, rowCount: 7, width: 63.5, height: 38.1, columnGap: 2.54 },
  { id: 'L7159', paper: 'a4', columnCount: 3, rowCount: 8, width: 63.5, height: 33.9, columnGap: 2.54 },
  { id: 'L7163', paper: 'a4', columnCount: 2, rowCount: 7, width: 99.1, height: 38.1, columnGap: 2.54 },
  { id: 'L7651', paper: 'a4', columnCount: 5, rowCount: 13, width: 38.1, height: 21.2, columnGap: 2.54 },
  { id: '5160', paper: 'letter', columnCount: 3, rowCount: 10, width: 66.675, height: 25.4, columnGap: 3.175 },
  { id: '5163', paper: 'letter', columnCount: 2, rowCount: 5, width: 101.6, height: 50.8, columnGap: 4.763 },
];

export function countLabelsPerSheet({ columnCount, rowCount }: LabelLayout): number {
  return columnCount * rowCount;
}

export function getPageSizeInPoints({ paper }: LabelLayout): { width: number; height: number } {
  const convertToPoints = (millimeters: number): number => Math.round((millimeters * 72) / 25.4);
  return { width: convertToPoints(PAPER_SIZES[paper].width), height: convertToPoints(PAPER_SIZES[paper].height) };
}
