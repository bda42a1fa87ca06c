import {
  AUTO_DETECT,
  countCodePoints,
  UNDETERMINED_LANGUAGE,
  type ReadImageRequest,
  type ReadImageResponse,
  type TextBlock,
  type TranslateRequest,
} from '@translator-scanner/contracts';
import { setMaxListeners } from 'node:events';
import { ApiError } from '../api-error.ts';
import type { ManagedEngine } from '../engines/managed-engine.ts';
import type { LanguageDetector } from '../translation/language-detector.ts';
import type { TranslationService } from '../translation/translation-service.ts';
import { parseImageUpload } from './image/parse-image-upload.ts';
import type { OcrEngine } from './ocr-engine.ts';

/** In code points. The client translates longer text block by block, and shows each block as it arrives. */
const MAX_INLINE_TEXT_LENGTH = 200;
const MAX_INLINE_BLOCK_COUNT = 4;
/** Measured from the start of the request, so that the reply precedes the client's timeout. */
const INLINE_TRANSLATION_DEADLINE_MS = 10_000;

export interface OcrDependencies {
  engine: ManagedEngine<OcrEngine>;
  languageDetector: LanguageDetector;
  translationService: TranslationService;
}

/** A block whose translation fails or is aborted is returned without one. */
function translateBlocks(
  translationService: TranslationService,
  textBlocks: TextBlock[],
  languages: Omit<TranslateRequest, 'text'>,
  signal: AbortSignal,
): Promise<TextBlock[]> {
  setMaxListeners(0, signal);
  return Promise.all(
    textBlocks.map((block) =>
      translationService.translateText({ ...languages, text: block.text }, signal).then(
        ({ translation, warnings }) => ({ ...block, translation, warnings }),
        () => block,
      ),
    ),
  );
}

export async function readImage(
  { engine: managedEngine, languageDetector, translationService }: OcrDependencies,
  request: ReadImageRequest,
  signal: AbortSignal,
): Promise<ReadImageResponse> {
  const deadlineSignal = AbortSignal.timeout(INLINE_TRANSLATION_DEADLINE_MS);
  const image = await parseImageUpload(request);
  const engine = managedEngine.requireEngine();
  const source = request.source === AUTO_DETECT ? undefined : request.source;
  if (source && !engine.languages.has(source)) {
    throw new ApiError('unsupported_language', `The OCR engine does not support the source "${source}"`);
  }

  const result = await engine.readImage({ image, source }, signal);
  const text = result.textBlocks.map((block) => block.text).join('\n');
  if (text === '') return { ...result, text, detected: UNDETERMINED_LANGUAGE };
  const detected = source ?? (await languageDetector.detectLanguage(text)).language;
  const isShort = countCodePoints(text) <= MAX_INLINE_TEXT_LENGTH && result.textBlocks.length <= MAX_INLINE_BLOCK_COUNT;
  if (!request.target || !isShort || deadlineSignal.aborted) return { ...result, text, detected };

  const textBlocks = await translateBlocks(
    translationService,
    result.textBlocks,
    { source: source ?? AUTO_DETECT, target: request.target, detected },
    AbortSignal.any([signal, deadlineSignal]),
  );
  const translations = textBlocks.map((block) => block.translation);
  return {
    ...result,
    text,
    detected,
    textBlocks,
    translation: translations.includes(undefined) ? undefined : translations.join('\n'),
  };
}
