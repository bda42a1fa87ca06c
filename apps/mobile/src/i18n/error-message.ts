import { ServiceError } from '../api/service-error';
import { i18n } from '.';

/** Returns the user-facing text for a failed backend request or a failed operation on the device. */
export function getErrorMessage(error: unknown): string {
  return i18n.t(error instanceof ServiceError ? `errors.${error.kind}` : 'errors.deviceFailure');
}
