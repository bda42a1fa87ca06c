import { strFromU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { ImportFileError } from './import-file-error';
import { MAX_WORKSHEET_ROW_COUNT, type Cell, type Worksheet } from './worksheet';

const MAX_XML_BYTE_COUNT = 48 * 2 ** 20;
const MAX_CELL_COUNT = 4_000_000;
const MAX_XLSX_ROW_NUMBER = 2 ** 20;
/** A row or cell tag, with its column letters and row number. */
const REFERENCE_PATTERN = /<(?:\w+:)?(?:row|c)\s(?:[^<>]*\s)?r=["']([A-Z]*)(\d+)[^<>]*>/g;

function unzipXmlEntries(bytes: Uint8Array): Unzipped {
  const isXmlEntry = ({ name }: { name: string }): boolean => /\.(?:xml|rels)$/.test(name);
  let xmlByteCount = 0;
  // The first pass reads only the central directory, so that nothing is inflated from an oversized workbook.
  unzipSync(bytes, {
    filter(entry) {
      if (isXmlEntry(entry)) xmlByteCount += entry.originalSize;
      return false;
    },
  });
  if (xmlByteCount > MAX_XML_BYTE_COUNT) throw new ImportFileError('workbookTooLarge');
  return unzipSync(bytes, { filter: isXmlEntry });
}

/** The reader fills the gaps of a sparse sheet, so one distant cell would allocate billions of empty ones. */
function assertSheetDimensions(xml: string): void {
  let rowCount = 0;
  let columnCount = 0;
  for (const match of xml.matchAll(REFERENCE_PATTERN)) {
    const columnLetters = match[1]!;
    const rowNumber = Number(match[2]);
    if (rowNumber > MAX_XLSX_ROW_NUMBER) throw new ImportFileError('tooManyRows');
    if (columnLetters === '' || match[0].endsWith('/>')) continue;
    let columnNumber = 0;
    for (let index = 0; index < columnLetters.length; index++)
      columnNumber = columnNumber * 26 + columnLetters.charCodeAt(index) - 64;
    rowCount = Math.max(rowCount, rowNumber);
    columnCount = Math.max(columnCount, columnNumber);
  }
  if (rowCount > MAX_WORKSHEET_ROW_COUNT) throw new ImportFileError('tooManyRows');
  if (rowCount * columnCount > MAX_CELL_COUNT) throw new ImportFileError('workbookTooLarge');
}

function convertCell(value: unknown): Cell {
  if (typeof value === 'number') return value;
  return value instanceof Date ? String(value.toJSON()).slice(0, 10) : String(value ?? '');
}

export async function readXlsxWorksheets(bytes: Uint8Array): Promise<Worksheet[]> {
  try {
    const entries = unzipXmlEntries(bytes);
    for (const content of Object.values(entries)) assertSheetDimensions(strFromU8(content));
    // The reader inflates large entries in a Worker, which Hermes lacks, so it receives an uncompressed archive.
    const sheets = await readXlsxFile(zipSync(entries, { level: 0 }).buffer as ArrayBuffer);
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((row) => row.map(convertCell)) }));
  } catch (cause) {
    throw cause instanceof ImportFileError ? cause : new ImportFileError('unsupportedFile', { cause });
  }
}
