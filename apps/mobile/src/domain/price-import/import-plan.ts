import type { ProductCode } from '../barcodes/product-code';
import type { DecimalSeparator } from '../money/amount';
import type { Money } from '../money/price';
import type { PriceItemValues } from '../money/price-item';
import type { ColumnMapping } from './column-headers';
import { createRowParser, type ParsedRow, type RejectedRow } from './parse-rows';
import { inferDecimalSeparator, proposeCurrency, type AmbiguousPrice } from './price-column';
import type { PriceTable } from './price-table';
import { proposeColumns } from './propose-columns';
import { visitInSlices, type TaskOptions } from '../time-slicer';

export interface ImportOptions {
  columns: ColumnMapping;
  currency: string;
  /** The user's answer to `ImportPlan.ambiguousPrice`. */
  decimalSeparator?: DecimalSeparator;
}

export interface PlannedRow extends ParsedRow {
  status: 'new' | 'changed' | 'unchanged';
  storedItem: PriceItemValues | undefined;
}

/** Every row of the table is in exactly one of `rows`, `conflicts` and `rejectedRows`. */
export interface ImportPlan {
  rows: PlannedRow[];
  /** Each conflict is the rows that give one product different prices. */
  conflicts: PlannedRow[][];
  rejectedRows: RejectedRow[];
  ambiguousPrice: AmbiguousPrice | undefined;
}

/** A map that finds a product by either of its keys, and prefers primary keys. */
class ProductMap<T> {
  private readonly valuesByKey = new Map<string, T>();

  get({ codeKey, alternateCodeKey }: ProductCode): T | undefined {
    return (
      this.valuesByKey.get(codeKey) ?? (alternateCodeKey === null ? undefined : this.valuesByKey.get(alternateCodeKey))
    );
  }

  set({ codeKey, alternateCodeKey }: ProductCode, value: T): void {
    this.valuesByKey.set(codeKey, value);
    if (alternateCodeKey !== null && !this.valuesByKey.has(alternateCodeKey))
      this.valuesByKey.set(alternateCodeKey, value);
  }
}

function isSamePrice(left: Money, right: Money): boolean {
  return left.price === right.price && left.currency === right.currency;
}

/** A stored item keeps its spelling of the code, and its note unless the file has a note column. */
function planRow(
  { rowNumber, item, adjustments }: ParsedRow,
  storedItem: PriceItemValues | undefined,
  hasNoteColumn: boolean,
): PlannedRow {
  if (!storedItem) return { rowNumber, item, adjustments, status: 'new', storedItem };
  const { name, price, currency } = item;
  const note = hasNoteColumn ? item.note : storedItem.note;
  const isUnchanged = isSamePrice(item, storedItem) && name === storedItem.name && note === storedItem.note;
  return {
    rowNumber,
    item: { ...storedItem, name, price, currency, note },
    adjustments,
    status: isUnchanged ? 'unchanged' : 'changed',
    storedItem,
  };
}

export function rejectRepeatedRow({ rowNumber, item }: PlannedRow, importedRow: PlannedRow): RejectedRow {
  const reason = isSamePrice(item, importedRow.item) ? 'duplicateRow' : 'conflictingRow';
  return { rowNumber, name: item.name, reason, value: String(importedRow.rowNumber) };
}

export function proposeImportOptions(table: PriceTable, defaultCurrency: string): ImportOptions {
  const columns = proposeColumns(table);
  return { columns, currency: proposeCurrency(table, columns, defaultCurrency) };
}

export async function createImportPlan(
  table: PriceTable,
  options: ImportOptions,
  storedItems: readonly PriceItemValues[],
  { signal, onProgress }: TaskOptions = {},
): Promise<ImportPlan> {
  const { separator, ambiguousPrice } = await inferDecimalSeparator(table, options.columns, { signal });
  const plan: ImportPlan = { rows: [], conflicts: [], rejectedRows: [], ambiguousPrice };
  const storedItemsByProduct = new ProductMap<PriceItemValues>();
  await visitInSlices(storedItems, (item) => storedItemsByProduct.set(item, item), { signal });

  const parseRow = createRowParser(table, {
    ...options,
    decimalSeparator: separator ?? options.decimalSeparator ?? '.',
  });
  const groups: PlannedRow[][] = [];
  const groupsByProduct = new ProductMap<PlannedRow[]>();
  await visitInSlices(
    table.rows,
    (tableRow) => {
      const parsedRow = parseRow(tableRow);
      if ('reason' in parsedRow) return void plan.rejectedRows.push(parsedRow);
      const row = planRow(parsedRow, storedItemsByProduct.get(parsedRow.item), options.columns.note !== undefined);
      const group = groupsByProduct.get(row.item);
      if (group) return void group.push(row);
      const newGroup = [row];
      groups.push(newGroup);
      groupsByProduct.set(row.item, newGroup);
    },
    { signal, onProgress },
  );

  await visitInSlices(
    groups,
    (group) => {
      const firstRow = group[0]!;
      if (group.some(({ item }) => !isSamePrice(item, firstRow.item))) return void plan.conflicts.push(group);
      plan.rows.push(firstRow);
      for (let index = 1; index < group.length; index++)
        plan.rejectedRows.push(rejectRepeatedRow(group[index]!, firstRow));
    },
    { signal },
  );
  return plan;
}
