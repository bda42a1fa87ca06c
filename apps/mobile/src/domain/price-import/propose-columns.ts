import { isValidGtin } from '../barcodes/gtin';
import { parseAmount } from '../money/amount';
import { findCurrencies } from '../money/currencies';
import {
  countKnownHeaders,
  findHeaderKeywords,
  hasRequiredColumns,
  VARIANT_ROLES,
  type ColumnMapping,
  type ColumnRole,
  type HeaderKeyword,
} from './column-headers';
import { getSampleValues, type PriceTable } from './price-table';
import { unescapeCode } from './spreadsheet-text';

interface Column {
  keywords: Set<HeaderKeyword>;
  header: string;
  /** The non-empty sample values. */
  values: string[];
  /** The fraction of sample rows that have a value. */
  fillRate: number;
}

/** A column qualifies with a score above 0. Header keywords give 2 or more, and values alone give less. */
type ScoreColumn = (column: Column) => number;

function computeMatchRate({ values }: Column, isMatch: (value: string) => unknown): number {
  return values.filter(isMatch).length / values.length;
}

function computeDistinctRate({ values, fillRate }: Column): number {
  return (new Set(values).size / values.length) * fillRate;
}

function hasOwnKeyword({ keywords }: Column, keyword: HeaderKeyword): boolean {
  return keywords.has(keyword) && !keywords.has('otherEntity');
}

const scoreBarcode: ScoreColumn = (column) => {
  const gtinRate = computeMatchRate(column, (value) => isValidGtin(unescapeCode(value)));
  if (hasOwnKeyword(column, 'barcode') && column.values.some((value) => /\d/.test(value)))
    return 2 + gtinRate + column.fillRate;
  return gtinRate > 0.6 && !column.keywords.has('name') && !column.keywords.has('price')
    ? gtinRate * computeDistinctRate(column)
    : 0;
};

const scoreSku: ScoreColumn = (column) =>
  (hasOwnKeyword(column, 'sku') || hasOwnKeyword(column, 'barcode')) && !column.keywords.has('price')
    ? 2 + computeDistinctRate(column) + Number(/sku/i.test(column.header))
    : 0;

const scoreUnlabelledCode: ScoreColumn = (column) =>
  column.keywords.size === 0 && computeMatchRate(column, (value) => /^(?=.*\d)[\w'/-]{3,}$/.test(value)) > 0.8
    ? computeDistinctRate(column) - 0.8
    : 0;

const scorePrice: ScoreColumn = (column) => {
  const { keywords, fillRate } = column;
  if (keywords.has('cost')) return 0;
  if (!keywords.has('price')) return findCurrencies(column.header).length > 0 ? 2 : 0;
  const headerScore = 4 + Number(keywords.has('retail')) / 2 - 2 * Number(keywords.has('otherPrice'));
  const amountRate = computeMatchRate(column, parseAmount);
  return amountRate === 0 ? headerScore / 4 : headerScore + amountRate * fillRate;
};

const scoreUnlabelledPrice: ScoreColumn = (column) =>
  column.keywords.size === 0 && computeMatchRate(column, parseAmount) > 0.6
    ? computeMatchRate(column, (value) => /\D/.test(value)) +
      computeMatchRate(column, (value) => /^[1-9].*[059]$/.test(value)) / 2 +
      0.1
    : 0;

const scoreUnlabelledName: ScoreColumn = (column) =>
  computeMatchRate(column, (value) => /\p{L}/u.test(value) && !/^(?:https?:|<)/.test(value)) *
  computeDistinctRate(column);

const scoreName: ScoreColumn = (column) => {
  if (column.keywords.has('sku') || column.keywords.has('barcode')) return 0;
  const headerScore = hasOwnKeyword(column, 'name') ? 4 : hasOwnKeyword(column, 'description') ? 2 : 0;
  return headerScore && headerScore + scoreUnlabelledName(column);
};

const scoreCurrency: ScoreColumn = (column) =>
  column.keywords.has('currency')
    ? 2
    : Number(!column.header && column.values.every((value) => findCurrencies(value).length > 0));

/** Proposes a column for each role from the headers and sample values. Among equal scores the first column wins. */
export function proposeColumns(table: PriceTable): ColumnMapping {
  const freeColumns = new Map<number, Column>();
  for (const [index, header] of table.headers.entries()) {
    const values = getSampleValues(table, index);
    const fillRate = values.length / table.sampleRows.length;
    if (fillRate > 0) freeColumns.set(index, { header, keywords: findHeaderKeywords(header), values, fillRate });
  }
  const mapping: ColumnMapping = {};
  const assignColumn = (role: ColumnRole, scoreColumn: ScoreColumn): void => {
    if (mapping[role] !== undefined) return;
    let bestScore = 0;
    for (const [index, column] of freeColumns) {
      const score = scoreColumn(column);
      if (score > bestScore) [mapping[role], bestScore] = [index, score];
    }
    freeColumns.delete(mapping[role] ?? -1);
  };
  for (const role of ['format', 'product', 'note'] as const)
    assignColumn(role, ({ keywords }) => Number(keywords.has(role)));
  for (const role of VARIANT_ROLES) assignColumn(role, ({ keywords }) => Number(keywords.has('variant')));
  assignColumn('currency', scoreCurrency);
  assignColumn('code', scoreBarcode);
  assignColumn(mapping.code === undefined ? 'code' : 'fallbackCode', scoreSku);
  assignColumn('price', scorePrice);
  assignColumn('name', scoreName);
  // Where the headers are understood, any other column is something else, such as a stock count.
  if (countKnownHeaders(table.headers) < 2) {
    assignColumn('price', scoreUnlabelledPrice);
    assignColumn('code', scoreUnlabelledCode);
    assignColumn('name', scoreUnlabelledName);
  }
  return mapping;
}

/** Returns the first sheet that looks like a price list, so that a cover sheet is skipped. */
export function selectDefaultTable(tables: PriceTable[]): PriceTable | undefined {
  return tables.find((table, index) => index === tables.length - 1 || hasRequiredColumns(proposeColumns(table)));
}
