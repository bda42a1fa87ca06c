type ArchiveErrorReason =
  | 'foreign'
  | 'truncated'
  | 'corrupt'
  | 'newer'
  | 'missingEntry'
  | 'nested'
  | 'encrypted'
  | 'unsupportedCompression'
  | 'excessiveExpansion';

/** A fault of the archive, as opposed to a failure of the device. */
export class ArchiveError extends Error {
  override readonly name = 'ArchiveError';
  readonly reason: ArchiveErrorReason;

  constructor(reason: ArchiveErrorReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.reason = reason;
  }
}
