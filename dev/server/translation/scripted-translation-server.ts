import type { TranslateRequest } from '@translator-scanner/contracts';
import type { LanguageDetector } from '@translator-scanner/server/translation/language-detector.ts';
import type {
  SegmentRequest,
  SegmentResult,
  TranslationEngine,
} from '@translator-scanner/server/translation/translation-engine.ts';
import { createScopedServer } from '../testing/server-fixtures.ts';
import { createFakeTranslationEngine } from './fake-translation-engine.ts';
import { injectTranslation } from './inject-translation.ts';

type EngineScript = (request: SegmentRequest, signal: AbortSignal) => string | SegmentResult | Promise<string>;

interface ScriptedTranslationServer {
  segmentRequests: SegmentRequest[];
  /** Returns the reply's body with its HTTP `status`. */
  translateText(text: string, fields?: Partial<TranslateRequest>): Promise<Record<string, unknown>>;
}

/** Builds a server, for the current test, whose translation engine answers with `runScript`. */
export async function createScriptedTranslationServer(
  runScript: EngineScript,
  { languageDetector, ...overrides }: Partial<TranslationEngine> & { languageDetector?: LanguageDetector } = {},
): Promise<ScriptedTranslationServer> {
  const segmentRequests: SegmentRequest[] = [];
  const engine = createFakeTranslationEngine({
    ...overrides,
    async translateSegment(request, signal) {
      segmentRequests.push(request);
      const result = await runScript(request, signal);
      return typeof result === 'string' ? { text: result, isTruncated: false } : result;
    },
  });
  const server = await createScopedServer({ loaders: { translation: async () => engine }, languageDetector });
  return {
    segmentRequests,
    async translateText(text, fields) {
      const response = await injectTranslation(server, { text, ...fields });
      return { status: response.statusCode, ...response.json() };
    },
  };
}
