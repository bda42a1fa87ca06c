import type { EngineContext } from '@translator-scanner/server/engines/engine.ts';
import type { TranslationEngine } from '@translator-scanner/server/translation/translation-engine.ts';
import { createFakeTranslationEngine } from './fake-translation-engine.ts';

export async function loadTestTranslationEngine(_context: EngineContext): Promise<TranslationEngine> {
  return createFakeTranslationEngine();
}
