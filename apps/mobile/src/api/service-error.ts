export type ServiceErrorKind =
  | 'offline'
  | 'unreachable'
  | 'timeout'
  | 'busy'
  | 'modelLoading'
  | 'engineUnavailable'
  | 'unauthorized'
  | 'unsupportedLanguage'
  | 'tooLarge'
  | 'invalidMedia'
  | 'notFound'
  | 'refused'
  | 'cancelled';

export class ServiceError extends Error {
  override readonly name = 'ServiceError';
  readonly kind: ServiceErrorKind;

  constructor(kind: ServiceErrorKind, options?: ErrorOptions) {
    super(`Backend request failed: ${kind}`, options);
    this.kind = kind;
  }
}

export function isServiceError(error: unknown, ...kinds: ServiceErrorKind[]): boolean {
  return error instanceof ServiceError && kinds.includes(error.kind);
}
