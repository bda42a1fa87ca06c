import Papa from 'papaparse';
import writeXlsxFile, { type CellObject } from 'write-excel-file/universal-single-thread';
import { formatDecimalPrice } from '../money/price';
import type { PriceItemValues } from '../money/price-item';
import { escapeCode, escapeText, unescapeCode, unescapeText } from './spreadsheet-text';

/** Part of the file format, so they are not translated. */
const HEADERS = ['Code', 'Name', 'Price', 'Currency', 'Note', 'Symbology'];
const COLUMN_WIDTHS = [18, 44, 12, 10, 30, 12];

/** A code with two readings has no known format, so that an import derives both keys again. */
function getKnownFormat({ format, alternateCodeKey }: PriceItemValues): string {
  return alternateCodeKey === null ? format : '';
}

/** The byte order mark makes Excel read the file as UTF-8. */
export function createPriceListCsv(items: readonly PriceItemValues[]): Uint8Array {
  const rows = items.map((item) => [
    escapeCode(item.code),
    escapeText(item.name),
    formatDecimalPrice(item),
    item.currency,
    escapeText(item.note ?? ''),
    getKnownFormat(item),
  ]);
  return new TextEncoder().encode(`\uFEFF${Papa.unparse([HEADERS, ...rows])}\r\n`);
}

/** A text cell is escaped only where an import would mistake the text itself for an escape. */
function createTextCell(text: string, escapeValue = escapeText, unescapeValue = unescapeText): CellObject {
  return { type: String, format: '@', value: unescapeValue(text) === text ? text : escapeValue(text) };
}

export async function createPriceListXlsx(items: readonly PriceItemValues[]): Promise<Uint8Array> {
  const headerRow = HEADERS.map((value): CellObject => ({ value, fontWeight: 'bold' }));
  const rows = items.map((item): CellObject[] => [
    createTextCell(item.code, escapeCode, unescapeCode),
    createTextCell(item.name),
    {
      type: Number,
      value: Number(formatDecimalPrice(item)),
      format: formatDecimalPrice({ price: 0, currency: item.currency }),
    },
    createTextCell(item.currency),
    createTextCell(item.note ?? ''),
    createTextCell(getKnownFormat(item)),
  ]);
  const workbook = writeXlsxFile([headerRow, ...rows], {
    columns: COLUMN_WIDTHS.map((width) => ({ width })),
    stickyRowsCount: 1,
  });
  return new Uint8Array(await workbook.toArrayBuffer());
}
