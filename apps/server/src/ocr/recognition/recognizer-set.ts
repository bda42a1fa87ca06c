import { findLanguage } from '@translator-scanner/contracts';
import type { LineRecognizer } from './line-recognizer.ts';
import { createTesseractLineRecognizer } from './tesseract-line-recognizer.ts';
import type { TesseractPool } from './tesseract-pool.ts';
import { TESSERACT_PROFILES, type TesseractProfile } from './tesseract-profiles.ts';

export interface ScriptRecognizer extends Pick<TesseractProfile, 'script' | 'distinctiveLetterPattern'> {
  recognizeLine: LineRecognizer;
}

export interface RecognizerSet {
  /** Reads every line that no script recognizer reads better. */
  primary: LineRecognizer;
  tesseract: (ScriptRecognizer & TesseractProfile)[];
  /** Each replaces Tesseract once its script is selected. */
  dedicated: ScriptRecognizer[];
}

export function createTesseractRecognizers(pool: TesseractPool): RecognizerSet['tesseract'] {
  return TESSERACT_PROFILES.map((profile) => ({
    ...profile,
    recognizeLine: createTesseractLineRecognizer(pool, profile),
  }));
}

/** Returns undefined for a language that the primary recognizer reads. */
export function findLanguageRecognizer(
  { dedicated, tesseract }: RecognizerSet,
  language: string,
): ScriptRecognizer | undefined {
  return (
    dedicated.find(({ script }) => script === findLanguage(language)?.script) ??
    tesseract.find(({ languages }) => languages.includes(language))
  );
}
