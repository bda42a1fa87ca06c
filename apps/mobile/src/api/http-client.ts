import { onlineManager } from '@tanstack/react-query';
import { errorResponseSchema, REQUEST_TIMEOUT_MS, type ApiErrorCode } from '@translator-scanner/contracts';
import type { z } from 'zod';
import type { ServerConnection } from './server-connection';
import { ServiceError, type ServiceErrorKind } from './service-error';

interface RequestOptions<T> {
  schema: z.ZodType<T>;
  /** Makes the request a POST: multipart for `FormData`, otherwise JSON. */
  body?: object;
  signal?: AbortSignal;
  /** Replaces the saved connection. */
  connection?: ServerConnection;
}

/** Rejects with a `ServiceError`. */
export type HttpClient = <T>(path: string, options: RequestOptions<T>) => Promise<T>;

/** A timer that fires later than this was suspended with the app. */
const MAX_TIMER_DELAY_MS = 2000;

const ERROR_KINDS_BY_CODE: Partial<Record<ApiErrorCode, ServiceErrorKind>> = {
  model_loading: 'modelLoading',
  engine_unavailable: 'engineUnavailable',
  unsupported_language: 'unsupportedLanguage',
  invalid_image: 'invalidMedia',
  invalid_audio: 'invalidMedia',
  unsupported_media_type: 'invalidMedia',
  not_found: 'notFound',
};
// 511 is the status that a captive portal sends.
const ERROR_KINDS_BY_STATUS: Record<number, ServiceErrorKind> = {
  401: 'unauthorized',
  413: 'tooLarge',
  429: 'busy',
  511: 'unreachable',
};

function classifyFailure({ status, headers }: Response, body: unknown): ServiceErrorKind {
  const code = errorResponseSchema.safeParse(body).data?.error.code;
  const kind = (code && ERROR_KINDS_BY_CODE[code]) ?? ERROR_KINDS_BY_STATUS[status];
  if (kind) return kind;
  if (status >= 500) return 'busy';
  return headers.get('content-type')?.includes('html') ? 'unreachable' : 'refused';
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function buildRequest(accessToken: string, body?: object): RequestInit {
  const headers: Record<string, string> = accessToken ? { authorization: `Bearer ${accessToken}` } : {};
  if (!body) return { headers };
  if (body instanceof FormData) return { method: 'POST', headers, body };
  return { method: 'POST', headers: { ...headers, 'content-type': 'application/json' }, body: JSON.stringify(body) };
}

/** Returns the function that cancels the timer. A timer that expired while the app was suspended starts again. */
function startRequestTimer(onTimeout: () => void): () => void {
  const deadline = Date.now() + REQUEST_TIMEOUT_MS;
  let timer = setTimeout(() => {
    if (Date.now() - deadline > MAX_TIMER_DELAY_MS) timer = setTimeout(onTimeout, REQUEST_TIMEOUT_MS);
    else onTimeout();
  }, REQUEST_TIMEOUT_MS);
  return () => clearTimeout(timer);
}

async function fetchWithTimeout(url: string, request: RequestInit, signal?: AbortSignal): Promise<[Response, string]> {
  if (signal?.aborted) throw new ServiceError('cancelled');
  if (!onlineManager.isOnline()) throw new ServiceError('offline');
  const abortController = new AbortController();
  const abortRequest = (): void => abortController.abort();
  const cancelTimer = startRequestTimer(abortRequest);
  signal?.addEventListener('abort', abortRequest);
  try {
    const response = await fetch(url, { ...request, signal: abortController.signal });
    return [response, await response.text()];
  } catch (cause) {
    if (abortController.signal.aborted) throw new ServiceError(signal?.aborted ? 'cancelled' : 'timeout', { cause });
    throw new ServiceError(onlineManager.isOnline() ? 'unreachable' : 'offline', { cause });
  } finally {
    cancelTimer();
    signal?.removeEventListener('abort', abortRequest);
  }
}

export function createHttpClient(getConnection: () => Promise<ServerConnection>): HttpClient {
  return async (path, { schema, body, signal, connection }) => {
    const { serverUrl, accessToken } = connection ?? (await getConnection());
    const [response, text] = await fetchWithTimeout(serverUrl + path, buildRequest(accessToken, body), signal);
    const responseBody = parseJson(text);
    const result = schema.safeParse(responseBody);
    if (response.ok && result.success) return result.data;
    throw new ServiceError(classifyFailure(response, responseBody));
  };
}
