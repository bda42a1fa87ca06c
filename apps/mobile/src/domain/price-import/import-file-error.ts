export const MAX_FILE_MEGABYTES = 20;
export const MAX_ROW_COUNT = 100_000;

type ImportFileErrorReason =
  | 'fileTooLarge'
  | 'tooManyRows'
  | 'workbookTooLarge'
  | 'unsupportedFile'
  | 'invalidEncoding'
  | 'unbalancedQuote'
  | 'emptyFile';

/** A fault that prevents the import of the whole file. */
export class ImportFileError extends Error {
  override readonly name = 'ImportFileError';
  readonly reason: ImportFileErrorReason;
  readonly rowNumber?: number;

  constructor(reason: ImportFileErrorReason, { rowNumber, cause }: { rowNumber?: number; cause?: unknown } = {}) {
    super(`Cannot import the file: ${reason}${rowNumber ? ` in row ${rowNumber}` : ''}`, { cause });
    this.reason = reason;
    this.rowNumber = rowNumber;
  }
}

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_MEGABYTES * 2 ** 20) throw new ImportFileError('fileTooLarge');
}
