export interface LanguageDetection {
  /** A listed language code, or `und`. */
  language: string;
  /** From 0 to 1. */
  confidence: number;
}

export interface LanguageDetector {
  detectLanguage(text: string, preferredLanguages?: readonly string[]): Promise<LanguageDetection>;
  close(): Promise<void>;
}

export function createLanguageDetector(): LanguageDetector {
  return {
    async detectLanguage(text) {
      const { eld } = await import('eld/large');
      const result = eld.detect(text);
      return { language: result.language || 'und', confidence: result.isReliable() ? 1 : 0 };
    },
    close: () => Promise.resolve(),
  };
}
