import type { EngineContext } from '@translator-scanner/server/engines/engine.ts';
import type { TranslationEngine } from '@translator-scanner/server/translation/translation-engine.ts';

export async function loadSmallTranslationEngine(_context: EngineContext): Promise<TranslationEngine> {
  throw new Error('The small translation engine is not implemented');
}
