import { z } from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_image: 400,
  invalid_audio: 400,
  unauthorized: 401,
  not_found: 404,
  payload_too_large: 413,
  unsupported_media_type: 415,
  unsupported_language: 422,
  untranslatable_text: 422,
  rate_limited: 429,
  internal_error: 500,
  server_busy: 503,
  model_loading: 503,
  engine_unavailable: 503,
} as const;

export type ApiErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ApiErrorCode[]),
    message: z.string(),
  }),
});
