import { ImportFileError } from './import-file-error';
import type { TimeSlicer } from '../time-slicer';
import { MAX_COLUMN_COUNT, MAX_WORKSHEET_ROW_COUNT } from './worksheet';

const MAX_CELL_COUNT = 4_000_000;
const MAX_XLSX_ROW_NUMBER = 2 ** 20;
const SHARED_STRING_PATTERN = /<(?:\w+:)?si\s*(?:\/>|>([^]*?)<\/(?:\w+:)?si>)/g;
const SHARED_STRING_CELL_PATTERN = /\bt=["']s["']([^<>]*)>\s*<(?:\w+:)?v>(\d+)<\/(?:\w+:)?v>/g;
/** A row or cell tag: its start, the column letters, the row number, and its end. */
const REFERENCE_PATTERN = /(<(?:\w+:)?(?:row|c)\s(?:[^<>]*\s)??r=["'])([A-Z]*)(\d+)([^<>]*>)/g;

interface SheetSegment {
  /** A complete worksheet whose rows start at 1 and that needs no shared strings. */
  xml: string;
  /** The number of rows before the segment. */
  rowOffset: number;
  /** The fraction of the sheet up to the end of the segment. */
  fraction: number;
}

export function createSheetXml(rowsXml: string): string {
  return `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`;
}

/** Returns the XML content of each shared string. */
export async function splitSharedStrings(xml: string, slicer: TimeSlicer): Promise<string[]> {
  const sharedStrings = [];
  for (const match of xml.matchAll(SHARED_STRING_PATTERN)) {
    sharedStrings.push(match[1] ?? '');
    if (slicer.isSliceExpired()) await slicer.startNextSlice(0);
  }
  return sharedStrings;
}

/** The reader fills the gaps of a sparse sheet, so one distant cell would allocate billions of empty ones. */
function assertCellPosition(columnLetters: string, rowNumber: number): void {
  let columnNumber = 0;
  for (let index = 0; index < columnLetters.length; index++) {
    columnNumber = columnNumber * 26 + columnLetters.charCodeAt(index) - 64;
  }
  if (rowNumber > MAX_WORKSHEET_ROW_COUNT) throw new ImportFileError('tooManyRows');
  if (rowNumber * columnNumber > MAX_CELL_COUNT || columnNumber > MAX_COLUMN_COUNT)
    throw new ImportFileError('workbookTooLarge');
}

function createSegment(rowsXml: string, sharedStrings: string[], fraction: number): SheetSegment {
  let rowOffset: number | undefined;
  const xml = rowsXml
    .replace(REFERENCE_PATTERN, (_tag, tagStart: string, columnLetters: string, digits: string, tagEnd: string) => {
      const rowNumber = Number(digits);
      if (rowNumber > MAX_XLSX_ROW_NUMBER) throw new ImportFileError('tooManyRows');
      if (columnLetters && !tagEnd.endsWith('/>')) assertCellPosition(columnLetters, rowNumber);
      rowOffset ??= rowNumber - 1;
      return `${tagStart}${columnLetters}${rowNumber - rowOffset}${tagEnd}`;
    })
    .replace(SHARED_STRING_CELL_PATTERN, (cellXml, attributes: string, index: string) => {
      const content = sharedStrings[Number(index)];
      return content === undefined ? cellXml : `t="inlineStr"${attributes}><is>${content}</is>`;
    });
  return { xml: createSheetXml(xml), rowOffset: rowOffset ?? 0, fraction };
}

/** Splits a worksheet at the first row end after every `segmentLength` characters. */
export function* splitSheetXml(xml: string, sharedStrings: string[], segmentLength: number): Generator<SheetSegment> {
  const openingTag = /<(\w+:|)sheetData\s*>/.exec(xml);
  if (!openingTag) return;
  const rowEndTag = `</${openingTag[1]}row>`;
  const dataEnd = xml.lastIndexOf(`</${openingTag[1]}sheetData`);
  if (dataEnd < 0) throw new ImportFileError('unsupportedFile');
  let start = openingTag.index + openingTag[0].length;
  while (start < dataEnd) {
    const rowEnd = xml.indexOf(rowEndTag, start + segmentLength);
    const end = rowEnd < 0 ? dataEnd : rowEnd + rowEndTag.length;
    yield createSegment(xml.slice(start, end), sharedStrings, end / dataEnd);
    start = end;
  }
}
