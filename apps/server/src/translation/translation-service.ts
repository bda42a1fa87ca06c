import { AUTO_DETECT, type TranslateRequest, type TranslateResponse } from '@translator-scanner/contracts';
import type { ManagedEngine } from '../engines/managed-engine.ts';
import type { LanguageDetector } from './language-detector.ts';
import type { TranslationEngine } from './translation-engine.ts';

export interface TranslationService {
  translateText(request: TranslateRequest, signal: AbortSignal): Promise<TranslateResponse>;
}

export function createTranslationService(
  managedEngine: ManagedEngine<TranslationEngine>,
  languageDetector: LanguageDetector,
): TranslationService {
  return {
    async translateText({ text, source, target }, signal) {
      const detected = source === AUTO_DETECT ? (await languageDetector.detectLanguage(text)).language : source;
      const request = {
        text,
        source: detected,
        target,
        isSourceHintRequired: false,
        isRetry: false,
        requestLength: text.length,
      };
      return { detected, translation: (await managedEngine.requireEngine().translateSegment(request, signal)).text };
    },
  };
}
