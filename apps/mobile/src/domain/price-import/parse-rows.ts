import { truncateText } from '@translator-scanner/contracts';
import type { DecimalSeparator } from '../money/amount';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, type PriceItemValues } from '../money/price-item';
import type { ColumnMapping } from './column-headers';
import { createItemNameReader } from './item-name-reader';
import { parseCodeCell, parsePriceCell, type CodeCellError, type PriceCellError } from './parse-cells';
import { hasExtraCells, type PriceTable, type TableRow } from './price-table';
import { unescapeText } from './spreadsheet-text';
import { getCellText } from './worksheet';

interface ParseOptions {
  columns: ColumnMapping;
  /** For prices whose row names no currency. */
  currency: string;
  decimalSeparator: DecimalSeparator;
}

export interface ParsedRow {
  rowNumber: number;
  item: PriceItemValues;
  /** How `item` differs from the file. The preview lists these. */
  adjustments: ('nameTruncated' | 'noteTruncated' | 'priceRounded')[];
}

export interface RejectedRow {
  rowNumber: number;
  name: string;
  reason: CodeCellError | PriceCellError | 'missingName' | 'extraCells' | 'duplicateRow' | 'conflictingRow';
  /** The offending value, or the number of the row that is imported instead. */
  value: string;
}

/** Returns a function that must receive every row of `table` in order. */
export function createRowParser(table: PriceTable, options: ParseOptions): (row: TableRow) => ParsedRow | RejectedRow {
  const { columns } = options;
  const readItemName = createItemNameReader(columns);
  return ({ rowNumber, cells }) => {
    const fullName = readItemName(cells);
    const name = truncateText(fullName, MAX_NAME_LENGTH).trimEnd();
    const rejectRow = (reason: RejectedRow['reason'], columnIndex?: number): RejectedRow => ({
      rowNumber,
      name,
      reason,
      value: truncateText(getCellText(cells, columnIndex), MAX_NAME_LENGTH),
    });
    if (hasExtraCells(table, cells)) return rejectRow('extraCells');

    let codeColumn = columns.code;
    let productCode = parseCodeCell(cells[codeColumn ?? -1] ?? '', getCellText(cells, columns.format));
    if (productCode === 'missingCode') {
      codeColumn = columns.fallbackCode;
      productCode = parseCodeCell(cells[codeColumn ?? -1] ?? '', '');
    }
    if (typeof productCode === 'string') return rejectRow(productCode, codeColumn);

    const money = parsePriceCell(cells[columns.price ?? -1] ?? '', getCellText(cells, columns.currency), options);
    if (typeof money === 'string')
      return rejectRow(money, money === 'unknownCurrency' ? columns.currency : columns.price);
    if (!name) return rejectRow('missingName');

    const fullNote = unescapeText(getCellText(cells, columns.note));
    const note = truncateText(fullNote, MAX_NOTE_LENGTH);
    const adjustments: ParsedRow['adjustments'] = [];
    if (name !== fullName) adjustments.push('nameTruncated');
    if (note !== fullNote) adjustments.push('noteTruncated');
    if (money.isRounded) adjustments.push('priceRounded');
    const { code, format, codeKey, alternateCodeKey } = productCode;
    const item = {
      code,
      format,
      codeKey,
      alternateCodeKey,
      name,
      price: money.price,
      currency: money.currency,
      note: note || null,
    };
    return { rowNumber, item, adjustments };
  };
}
