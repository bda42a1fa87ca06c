import { parseAmount } from '../money/amount';
import { countKnownHeaders } from './column-headers';
import { ImportFileError, MAX_ROW_COUNT } from './import-file-error';
import {
  getCellText,
  isFilledCell,
  MAX_COLUMN_COUNT,
  MAX_HEADER_ROW_COUNT,
  type Cell,
  type Worksheet,
} from './worksheet';

const SAMPLE_ROW_COUNT = 200;

export interface TableRow {
  rowNumber: number;
  cells: Cell[];
}

export interface PriceTable extends Omit<Worksheet, 'rows'> {
  /** One per column; empty strings when the sheet has no header. */
  headers: string[];
  /** The non-empty rows below the header. */
  rows: TableRow[];
  /** Evenly spaced rows, and the first row with a value in each column. */
  sampleRows: Cell[][];
  /** The median cell count of a row. */
  typicalCellCount: number;
}

/** Returns -1 when the sheet has no header. */
function findHeaderIndex(rows: Cell[][]): number {
  const isWideRow = (row: Cell[]): boolean => row.filter(isFilledCell).length >= 3;
  const hasAmount = (row: Cell[]): boolean => row.some((cell) => parseAmount(String(cell)));
  const completeHeaderIndex = rows.findIndex((row) => countKnownHeaders(row) >= 3);
  if (completeHeaderIndex >= 0) return completeHeaderIndex;
  // Headers in an unknown language are the last row of several words above the first row with a number.
  const dataIndex = rows.findIndex((row) => isWideRow(row) && hasAmount(row));
  const wideRowIndex = rows.slice(0, Math.max(dataIndex, 0)).findLastIndex(isWideRow);
  const partialHeaderIndex = rows.findIndex((row) => countKnownHeaders(row) >= 2 && !hasAmount(row));
  return wideRowIndex >= 0 ? wideRowIndex : partialHeaderIndex;
}

export function createPriceTable({ rows: sheetRows, ...worksheet }: Worksheet): PriceTable {
  if (sheetRows.some((row) => row.length > MAX_COLUMN_COUNT)) throw new ImportFileError('workbookTooLarge');
  const headerIndex = findHeaderIndex(sheetRows.slice(0, MAX_HEADER_ROW_COUNT));
  const rows = sheetRows
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .filter(({ cells }, index) => index > headerIndex && cells.some(isFilledCell));
  if (rows.length > MAX_ROW_COUNT) throw new ImportFileError('tooManyRows');
  const sampleStep = Math.ceil(rows.length / SAMPLE_ROW_COUNT);
  const spacedRows = rows.filter((_row, index) => index % sampleStep === 0).map(({ cells }) => cells);
  const cellCounts = spacedRows.map((cells) => cells.length).sort((left, right) => left - right);
  const typicalCellCount = cellCounts[Math.floor((cellCounts.length - 1) / 2)] ?? 0;
  const headerRow = sheetRows[headerIndex] ?? Array<string>(typicalCellCount).fill('');
  const firstFilledRows = headerRow.flatMap((_header, index) => rows.find(({ cells }) => cells[index]) ?? []);
  const sampleRows = [...new Set([...spacedRows, ...firstFilledRows.map(({ cells }) => cells)])];
  return {
    ...worksheet,
    headers: headerRow.map((_cell, index) => getCellText(headerRow, index)),
    rows,
    sampleRows,
    typicalCellCount,
  };
}

/** Returns the non-empty sample values of a column. */
export function getSampleValues({ sampleRows }: PriceTable, columnIndex: number | undefined): string[] {
  return sampleRows.map((cells) => getCellText(cells, columnIndex)).filter(Boolean);
}

/** True when an unquoted delimiter has probably moved values into the wrong columns. */
export function hasExtraCells({ headers, typicalCellCount, hasFixedColumns }: PriceTable, cells: Cell[]): boolean {
  if (hasFixedColumns || cells.length <= headers.length) return false;
  return cells.length > typicalCellCount || cells.slice(headers.length).some(isFilledCell);
}
