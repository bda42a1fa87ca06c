import type { PriceItemValues } from '@translator-scanner/mobile/src/domain/money/price-item';
import {
  createImportPlan,
  proposeImportOptions,
  type ImportOptions,
  type ImportPlan,
} from '@translator-scanner/mobile/src/domain/price-import/import-plan';
import { selectDefaultTable } from '@translator-scanner/mobile/src/domain/price-import/propose-columns';
import { readPriceTables } from '@translator-scanner/mobile/src/domain/price-import/read-price-tables';
import type { TextEncoding } from '@translator-scanner/mobile/src/domain/price-import/text-encoding';

/** Returns the plan that the import screen shows for `file` when the default currency is EUR. */
export async function previewPriceImport(
  file: string | Uint8Array,
  {
    encoding = 'utf-8',
    storedItems = [],
    ...options
  }: Partial<ImportOptions> & { encoding?: TextEncoding; storedItems?: PriceItemValues[] } = {},
): Promise<ImportPlan> {
  const table = selectDefaultTable(
    await readPriceTables(typeof file === 'string' ? Buffer.from(file) : file, encoding),
  )!;
  return createImportPlan(table, { ...proposeImportOptions(table, 'EUR'), ...options }, storedItems);
}
