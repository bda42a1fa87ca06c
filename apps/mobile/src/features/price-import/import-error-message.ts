import { ImportFileError, MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from '../../domain/price-import/import-file-error';
import { i18n } from '../../i18n';
import { getErrorMessage } from '../../i18n/error-message';
import { formatNumber } from '../../i18n/formatting';

export const IMPORT_LIMITS = { megabytes: formatNumber(MAX_FILE_MEGABYTES), rowLimit: formatNumber(MAX_ROW_COUNT) };

export function getImportErrorMessage(error: Error): string {
  if (!(error instanceof ImportFileError)) return getErrorMessage(error);
  return i18n.t(`priceImport.fileErrors.${error.reason}`, { ...IMPORT_LIMITS, row: error.rowNumber });
}
