import { MAX_ROW_COUNT } from './import-file-error';

/** The header must be among this many leading rows. */
export const MAX_HEADER_ROW_COUNT = 50;
export const MAX_WORKSHEET_ROW_COUNT = MAX_ROW_COUNT + MAX_HEADER_ROW_COUNT;
export const MAX_COLUMN_COUNT = 1000;

/** Only an XLSX file has number cells. */
export type Cell = string | number;

export interface Worksheet {
  name: string;
  /** Includes empty rows, so that an index plus 1 is the row number in a spreadsheet. */
  rows: Cell[][];
  /** True when each cell states its column, so that no value can have shifted. */
  hasFixedColumns?: boolean;
}

export function getCellText(row: readonly Cell[], columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : String(row[columnIndex] ?? '').trim();
}

export function isFilledCell(cell: Cell): boolean {
  return typeof cell === 'number' || cell.trim() !== '';
}
