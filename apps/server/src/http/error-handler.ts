import { HTTP_STATUS_BY_ERROR_CODE, type ApiErrorCode } from '@translator-scanner/contracts';
import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../api-error.ts';
import { redactMessage } from './redact-message.ts';

const DEFAULT_RETRY_AFTER_SECONDS = 2;
const ERROR_CODES_BY_STATUS: Record<number, ApiErrorCode> = {
  404: 'not_found',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

/** Logs `error` if the operator must act on it, and returns the form that a client may see. */
export function reportApiError(error: ApiError, logger: FastifyBaseLogger): ApiError {
  if (error.code !== 'engine_unavailable') return error;
  logger.error(error.message);
  return new ApiError(error.code, redactMessage(error.message));
}

function convertToApiError(error: Error & Partial<FastifyError>, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return reportApiError(error, request.log);
  if (error.name === 'AbortError') return new ApiError('server_busy', 'The request was cancelled');
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError(ERROR_CODES_BY_STATUS[error.statusCode] ?? 'invalid_request', error.message);
  }
  request.log.error({ err: error }, 'Unhandled error');
  return new ApiError('internal_error', 'Internal server error');
}

export function handleError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message } = convertToApiError(error, request);
  const status = HTTP_STATUS_BY_ERROR_CODE[code];
  if ((status === 429 || status === 503) && !reply.hasHeader('retry-after')) {
    reply.header('retry-after', DEFAULT_RETRY_AFTER_SECONDS);
  }
  reply.status(status).send({ error: { code, message } });
}
