import type { TranslationEngine } from './translation-engine.ts';

interface KnownAnswer {
  text: string;
  source: string;
  target: string;
  keyword: string;
}

export const DEFAULT_KNOWN_ANSWER: KnownAnswer = {
  text: 'The museum is closed today.',
  source: 'en',
  target: 'fr',
  keyword: 'musée',
};

/** Closes `engine` and throws unless its translation of `text` contains `keyword`. */
export async function checkKnownAnswer(
  engine: TranslationEngine,
  { keyword, ...request }: KnownAnswer,
  signal: AbortSignal,
): Promise<void> {
  try {
    const { text } = await engine.translateSegment(
      { ...request, isSourceHintRequired: false, isRetry: false, requestLength: request.text.length },
      signal,
    );
    if (!text.toLowerCase().includes(keyword.toLowerCase())) {
      throw new Error(`Known-answer check failed: expected "${keyword}" in ${JSON.stringify(text.slice(0, 200))}`);
    }
  } catch (error) {
    await engine.close();
    throw error;
  }
}
