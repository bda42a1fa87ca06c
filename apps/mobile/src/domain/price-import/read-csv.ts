import Papa from 'papaparse';
import { ImportFileError } from './import-file-error';
import { TimeSlicer, type TaskOptions } from '../time-slicer';
import { isFilledCell, MAX_HEADER_ROW_COUNT, MAX_WORKSHEET_ROW_COUNT } from './worksheet';

/** Without chunks, Papa Parse takes quadratic time on quoted non-ASCII text. */
const CHUNK_SIZE = 16_384;
const DELIMITERS = ['\t', ';', '|', ','];

/**
 * Selects the delimiter that gives the most rows a code, a name and a price field. Papa Parse's own guess requires
 * equal field counts, so title rows and decimal commas mislead it.
 */
function selectDelimiter(text: string): string {
  const sample = text.slice(0, 4 * CHUNK_SIZE);
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, preview: 2 * MAX_HEADER_ROW_COUNT });
    return data.filter((row) => row.length >= 3).length + (data.some((row) => row.length === 2) ? 0.5 : 0);
  });
  const bestScore = Math.max(...scores);
  return DELIMITERS[scores.findIndex((score) => score >= (Math.floor(bestScore) || bestScore))]!;
}

/** Papa Parse recognizes an opening quote only directly after the delimiter. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(`${delimiter} "`)) return text;
  return text.replace(new RegExp(`(^|[${delimiter}]) *((?:"[^"]*")+) *(?=[${delimiter}]|$)`, 'gm'), '$1$2');
}

export function readCsvRows(text: string, options?: TaskOptions): Promise<string[][]> {
  const lineFeedText = text.replace(/\r\r?\n|\r/g, '\n');
  const delimiter = selectDelimiter(lineFeedText);
  const normalizedText = removeSpacesBeforeQuotes(lineFeedText, delimiter);
  const slicer = new TimeSlicer(options);
  const rows: string[][] = [];
  let filledRowCount = 0;
  return new Promise((resolve, reject) => {
    const configuration: Papa.ParseLocalConfig<string[], Papa.LocalFile> = {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_SIZE,
      chunk({ data, errors, meta }, parser) {
        // An error beyond `data` is in the incomplete last row, which the next chunk parses again.
        const errorRowIndex = errors.find(({ row = 0 }) => row < data.length)?.row;
        if (errorRowIndex !== undefined) {
          throw new ImportFileError('unbalancedQuote', { rowNumber: rows.length + errorRowIndex + 1 });
        }
        rows.push(...data);
        filledRowCount += data.filter((row) => row.some(isFilledCell)).length;
        if (filledRowCount > MAX_WORKSHEET_ROW_COUNT || rows.length > 2 ** 21) throw new ImportFileError('tooManyRows');
        if (!slicer.isSliceExpired()) return;
        parser.pause();
        slicer
          .startNextSlice(meta.cursor / normalizedText.length)
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(rows),
    };
    // The type definitions allow `chunk` only for files, but strings support it too.
    Papa.parse(normalizedText as unknown as Papa.LocalFile, configuration);
  });
}
