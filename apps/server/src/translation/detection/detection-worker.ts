import { MAX_DETECTION_TEXT_LENGTH, truncateText } from '@translator-scanner/contracts';
import { selectLanguage, type LanguageDetection } from './language-vote.ts';
import { loadLanguageClassifiers } from './load-language-classifiers.ts';

export interface DetectionWorker {
  detectLanguage(request: { text: string; preferredLanguages: readonly string[] }): LanguageDetection;
}

export async function createWorker(): Promise<DetectionWorker> {
  const classifiers = await loadLanguageClassifiers();
  return {
    detectLanguage({ text, preferredLanguages }) {
      // Tokens with no letter are dropped, so that a table of numbers cannot fill the sample.
      const words = text.split(/[\s\p{Cc}]+/u).filter((token) => /\p{L}/u.test(token));
      const sample = truncateText(words.join(' ').normalize('NFKC').toLowerCase(), MAX_DETECTION_TEXT_LENGTH);
      return selectLanguage(sample.toWellFormed(), classifiers, preferredLanguages);
    },
  };
}
