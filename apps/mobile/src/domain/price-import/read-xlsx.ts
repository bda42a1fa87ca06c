import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readXlsxFile, { type Sheet } from 'read-excel-file/universal';
import { ImportFileError } from './import-file-error';
import { createSheetXml, splitSharedStrings, splitSheetXml } from './split-sheet-xml';
import { TimeSlicer, type TaskOptions } from '../time-slicer';
import type { Cell, Worksheet } from './worksheet';

const MAX_XML_BYTE_COUNT = 48 * 2 ** 20;
const MIN_SEGMENT_LENGTH = 65_536;
const ENTRY_PATTERNS = {
  structure: /^xl\/(?:_rels\/)?(?:workbook|styles)[^/]*$/,
  sharedStrings: /^xl\/sharedStrings[^/]*$/i,
  sheets: /^xl\/\w+sheets\/[^/]+\.xml$/,
};

/** Reads only the central directory, so that nothing is inflated from an oversized workbook. */
function assertWorkbookSize(bytes: Uint8Array): void {
  let xmlByteCount = 0;
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (Object.values(ENTRY_PATTERNS).some((pattern) => pattern.test(name))) xmlByteCount += originalSize;
      return false;
    },
  });
  if (xmlByteCount > MAX_XML_BYTE_COUNT) throw new ImportFileError('workbookTooLarge');
}

/** The reader inflates large entries in a Worker, which Hermes lacks, so it receives an uncompressed archive. */
function parseWorkbook(entries: Unzipped): Promise<Sheet[]> {
  return readXlsxFile(zipSync(entries, { level: 0 }).buffer as ArrayBuffer);
}

function convertCell(value: unknown): Cell {
  if (typeof value === 'number') return value;
  return value instanceof Date ? String(value.toJSON()).slice(0, 10) : String(value ?? '');
}

/** The reader blocks the thread until it finishes, so it receives one segment of one sheet at a time. */
async function readInSegments(bytes: Uint8Array, slicer: TimeSlicer): Promise<Worksheet[]> {
  const unzipEntries = (pattern: RegExp): Unzipped => unzipSync(bytes, { filter: ({ name }) => pattern.test(name) });
  const [sharedStringsEntry = new Uint8Array()] = Object.values(unzipEntries(ENTRY_PATTERNS.sharedStrings));
  const sharedStrings = await splitSharedStrings(strFromU8(sharedStringsEntry), slicer);
  const sheetEntries = Object.entries(unzipEntries(ENTRY_PATTERNS.sheets));
  const emptyWorkbook = unzipEntries(ENTRY_PATTERNS.structure);
  for (const [path] of sheetEntries) emptyWorkbook[path] = strToU8(createSheetXml(''));
  // The styles are parsed again with each segment, which must therefore be at least as long.
  const segmentLength = Math.max(MIN_SEGMENT_LENGTH, ...Object.values(emptyWorkbook).map(({ length }) => length));

  const worksheets = (await parseWorkbook(emptyWorkbook)).map(({ sheet }): Worksheet => ({ name: sheet, rows: [] }));
  for (const [path, content] of sheetEntries) {
    for (const { xml, rowOffset, fraction } of splitSheetXml(strFromU8(content), sharedStrings, segmentLength)) {
      if (slicer.isSliceExpired()) await slicer.startNextSlice(fraction);
      for (const [sheetIndex, { data }] of (
        await parseWorkbook({ ...emptyWorkbook, [path]: strToU8(xml) })
      ).entries()) {
        data.forEach((row, rowIndex) => (worksheets[sheetIndex]!.rows[rowOffset + rowIndex] = row.map(convertCell)));
      }
    }
  }
  return worksheets.map(({ name, rows }) => ({
    name,
    rows: Array.from(rows, (row = []) => row),
    hasFixedColumns: true,
  }));
}

export async function readXlsxWorksheets(bytes: Uint8Array, options?: TaskOptions): Promise<Worksheet[]> {
  try {
    assertWorkbookSize(bytes);
    return await readInSegments(bytes, new TimeSlicer(options));
  } catch (cause) {
    throw cause instanceof ImportFileError ? cause : new ImportFileError('unsupportedFile', { cause });
  }
}
