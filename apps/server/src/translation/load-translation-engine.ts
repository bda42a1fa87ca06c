import type { EngineContext } from '../engines/engine.ts';
import type { TranslationEngine } from './translation-engine.ts';

export async function loadTranslationEngine(_context: EngineContext): Promise<TranslationEngine> {
  throw new Error('The translation engine is not implemented');
}
