import {
  readImageResponseSchema,
  translateResponseSchema,
  type ReadImageResponse,
  type TranslateRequest,
  type TranslateResponse,
} from '@translator-scanner/contracts';
import type { HttpClient } from './http-client';

export type TranslateOptions = Omit<TranslateRequest, 'text' | 'source' | 'target'> & {
  signal?: AbortSignal;
};

export interface TranslationService {
  translate(text: string, source: string, target: string, options?: TranslateOptions): Promise<TranslateResponse>;
  /** With an undefined `targetLang`, the text is read and not translated. */
  readImage(
    imageBase64: string,
    mimeType: string,
    targetLang: string | undefined,
    options?: { source?: string; signal?: AbortSignal },
  ): Promise<ReadImageResponse>;
}

export function createHttpTranslationService(sendRequest: HttpClient): TranslationService {
  return {
    translate: (text, source, target, { signal, ...hints } = {}) =>
      sendRequest('/api/translate', {
        schema: translateResponseSchema,
        body: { text, source, target, ...hints },
        signal,
      }),
    readImage: (data, mimeType, target, { signal, source } = {}) =>
      sendRequest('/api/read-image', {
        schema: readImageResponseSchema,
        body: { mimeType, data, target, source },
        signal,
      }),
  };
}
