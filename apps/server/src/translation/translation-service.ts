import {
  AUTO_DETECT,
  countCodePoints,
  findLanguage,
  UNDETERMINED_LANGUAGE,
  type TranslateRequest,
  type TranslateResponse,
} from '@translator-scanner/contracts';
import { ApiError } from '../api-error.ts';
import type { ManagedEngine } from '../engines/managed-engine.ts';
import { AdmissionControl } from './admission-control.ts';
import type { LanguageDetector } from './language-detector.ts';
import type { TranslationEngine } from './translation-engine.ts';
import { runTranslationPipeline } from './translation-pipeline.ts';
import { hasTranslatableText } from './verbatim-spans.ts';

export interface TranslationService {
  translateText(request: TranslateRequest, signal: AbortSignal): Promise<TranslateResponse>;
}

function assertLanguageSupport(languages: ReadonlySet<string>, role: 'source' | 'target', code: string): void {
  if (!languages.has(code)) {
    throw new ApiError('unsupported_language', `The translation model does not support the ${role} language "${code}"`);
  }
}

function selectDetectionText({ text, detectionText }: TranslateRequest): string {
  return detectionText && hasTranslatableText(detectionText) ? detectionText : text;
}

export function createTranslationService(
  managedEngine: ManagedEngine<TranslationEngine>,
  languageDetector: LanguageDetector,
): TranslationService {
  const admissionControl = new AdmissionControl();

  async function detectSource(request: TranslateRequest, { sourceLanguages }: TranslationEngine): Promise<string> {
    if (request.detected && findLanguage(request.detected)) return request.detected;
    const text = selectDetectionText(request);
    if (!hasTranslatableText(text)) return UNDETERMINED_LANGUAGE;
    const { language } = await languageDetector.detectLanguage(text, request.preferredLanguages);
    if (sourceLanguages.has(language)) return language;
    // An uncertain detection must not cause a refusal when a supported language is plausible too.
    return (await languageDetector.detectLanguage(text, [...sourceLanguages])).language;
  }

  async function isDetectedAsOtherLanguage(request: TranslateRequest): Promise<boolean> {
    const { language } = await languageDetector.detectLanguage(selectDetectionText(request));
    return language.split('-')[0] !== request.source.split('-')[0];
  }

  return {
    async translateText(request, signal) {
      const { target } = request;
      const text = request.text.toWellFormed();
      const engine = managedEngine.requireEngine();
      const isSourceSelected = request.source !== AUTO_DETECT;
      assertLanguageSupport(engine.targetLanguages, 'target', target);
      const source = isSourceSelected ? request.source : await detectSource(request, engine);
      const isTranslatable = hasTranslatableText(text);
      if (isSourceSelected || isTranslatable) assertLanguageSupport(engine.sourceLanguages, 'source', source);
      if (!isTranslatable || request.source === target) return { detected: source, translation: text };

      const isSourceHintRequired = isSourceSelected && (await isDetectedAsOtherLanguage(request));
      const requestLength = countCodePoints(text);
      const { text: translation, warnings } = await admissionControl.runRequest(requestLength, () =>
        runTranslationPipeline(engine, { text, source, target, isSourceHintRequired, requestLength }, signal),
      );
      return { detected: source, translation, ...(warnings.length > 0 && { warnings }) };
    },
  };
}
