import { isAmbiguousAmount, parseAmount, type DecimalSeparator } from '../money/amount';
import { findCurrencies } from '../money/currencies';
import type { ColumnMapping } from './column-headers';
import { getSampleValues, type PriceTable } from './price-table';
import { visitInSlices, type TaskOptions } from '../time-slicer';
import { getCellText } from './worksheet';

export interface AmbiguousPrice {
  rowNumber: number;
  text: string;
}

/** Either the separator that the column's values imply, or a value whose meaning the user must decide. */
type SeparatorInference =
  | { separator: DecimalSeparator; ambiguousPrice?: undefined }
  | { separator?: undefined; ambiguousPrice: AmbiguousPrice };

export async function inferDecimalSeparator(
  { rows }: PriceTable,
  columns: ColumnMapping,
  options?: TaskOptions,
): Promise<SeparatorInference> {
  const impliedSeparators = new Set<DecimalSeparator>();
  let ambiguousPrice: AmbiguousPrice | undefined;
  await visitInSlices(
    rows,
    ({ cells, rowNumber }) => {
      const cell = cells[columns.price ?? -1];
      const amount = typeof cell === 'string' ? parseAmount(cell) : undefined;
      if (!amount) return;
      if (isAmbiguousAmount(amount)) ambiguousPrice ??= { rowNumber, text: getCellText(cells, columns.price) };
      else if (!amount.readings[',']) impliedSeparators.add('.');
      else if (!amount.readings['.']) impliedSeparators.add(',');
    },
    options,
  );
  const [separator = '.'] = impliedSeparators;
  if (!ambiguousPrice || impliedSeparators.size === 1) return { separator };
  // This app's exports, which have a format column, never group digits.
  if (columns.format !== undefined && ambiguousPrice.text.includes('.')) return { separator: '.' };
  return { ambiguousPrice };
}

/** Proposes the currency that the price column's header or values name, and otherwise `defaultCurrency`. */
export function proposeCurrency(table: PriceTable, columns: ColumnMapping, defaultCurrency: string): string {
  const headerMarkers = getCellText(table.headers, columns.price).match(
    /(?<![A-Za-z])[A-Z]{3}(?=\W*$)|[A-Z]{0,2}\p{Sc}|(?<=[([_,] ?)[\p{L}.]{2,4}(?=[)\]]?$)/gu,
  );
  const valueMarkers = getSampleValues(table, columns.price).map((value) => parseAmount(value)?.currencyMarker ?? '');
  // A marker on a few values says nothing about the unmarked ones.
  const isColumnMarked = valueMarkers.filter(Boolean).length * 2 > valueMarkers.length;
  const currencies = [...(headerMarkers ?? []), ...(isColumnMarked ? valueMarkers : [])]
    .map(findCurrencies)
    .find((codes) => codes.length > 0);
  return !currencies || currencies.includes(defaultCurrency) ? defaultCurrency : currencies[0]!;
}
