import { strFromU8 } from 'fflate';
import { assertFileSize, ImportFileError } from './import-file-error';
import { createPriceTable, type PriceTable } from './price-table';
import { readCsvRows } from './read-csv';
import { readXlsxWorksheets } from './read-xlsx';
import { decodeText, type TextEncoding } from './text-encoding';
import type { TaskOptions } from '../time-slicer';

const ZIP_SIGNATURE = 'PK\x03\x04';
/** XLS or an encrypted workbook, PDF, PNG, JPEG and gzip. */
const UNSUPPORTED_SIGNATURES = ['\xD0\xCF\x11\xE0', '%PDF', '\x89PNG', '\xFF\xD8\xFF', '\x1F\x8B'];

/** Returns a table for each sheet of a CSV, TSV or XLSX file that has data rows. The content decides the file type. */
export async function readPriceTables(
  bytes: Uint8Array,
  encoding: TextEncoding,
  options?: TaskOptions,
): Promise<PriceTable[]> {
  assertFileSize(bytes.length);
  const leadingBytes = strFromU8(bytes.subarray(0, 4), true);
  if (UNSUPPORTED_SIGNATURES.some((signature) => leadingBytes.startsWith(signature))) {
    throw new ImportFileError('unsupportedFile');
  }
  const worksheets =
    leadingBytes === ZIP_SIGNATURE
      ? await readXlsxWorksheets(bytes, options)
      : [{ name: '', rows: await readCsvRows(decodeText(bytes, encoding), options) }];
  const tables = worksheets.map(createPriceTable).filter(({ rows }) => rows.length > 0);
  if (tables.length === 0) throw new ImportFileError('emptyFile');
  return tables;
}
