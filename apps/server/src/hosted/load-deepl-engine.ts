import { LANGUAGES } from '@translator-scanner/contracts';
import { DeepLClient, DeepLError, type Language } from 'deepl-node';
import type { EngineContext } from '../engines/engine.ts';
import type { TranslationEngine } from '../translation/translation-engine.ts';
import { ProviderQueue } from './provider-queue.ts';
import { waitForProvider } from './wait-for-provider.ts';

/** At most 12 bytes per form-encoded code point, which is far below DeepL's request limit of 128 KiB. */
const MAX_SEGMENT_LENGTH = 2000;
const SOURCE_CODES = { fil: 'tl', ku: 'kmr', 'zh-Hans': 'zh', 'zh-Hant': 'zh' };
const TARGET_CODES = { ...SOURCE_CODES, en: 'en-US', pt: 'pt-BR', 'zh-Hans': 'zh-HANS', 'zh-Hant': 'zh-HANT' };

/** Maps each listed language that DeepL offers to DeepL's code for it. */
function mapLanguageCodes(
  providerLanguages: readonly Language[],
  codeOverrides: Record<string, string>,
): Map<string, string> {
  const providerCodes = new Set<string>(providerLanguages.map(({ code }) => code));
  const entries = LANGUAGES.map(({ code }) => [code, codeOverrides[code] ?? code] as const);
  return new Map(entries.filter(([, providerCode]) => providerCodes.has(providerCode)));
}

export async function loadDeeplEngine(context: EngineContext): Promise<TranslationEngine> {
  const { TRANSLATION_API_KEY, TRANSLATION_API_URL } = context.configuration;
  const client = new DeepLClient(TRANSLATION_API_KEY!, {
    serverUrl: TRANSLATION_API_URL,
    maxRetries: 1,
    sendPlatformInfo: false,
  });
  const queue = new ProviderQueue((error) => (error instanceof DeepLError ? error.httpStatusCode : undefined));
  context.updateStatus({ model: 'DeepL' });
  const [sourceLanguages, targetLanguages] = await waitForProvider(
    () =>
      queue.sendRequest(() => Promise.all([client.getSourceLanguages(), client.getTargetLanguages()]), context.signal),
    context,
  );
  const sourceCodes = mapLanguageCodes(sourceLanguages, SOURCE_CODES);
  const targetCodes = mapLanguageCodes(targetLanguages, TARGET_CODES);
  return {
    sourceLanguages: new Set(sourceCodes.keys()),
    targetLanguages: new Set(targetCodes.keys()),
    segmentation: { maxSegmentLength: MAX_SEGMENT_LENGTH, isSingleSentence: false, normalizesUpperCase: false },
    async translateSegment({ text, source, target, requestLength }, signal) {
      // A detected language that equals the target may be wrong; null makes DeepL detect it.
      const sourceCode = source === target ? null : (sourceCodes.get(source) ?? null);
      const result = await queue.sendRequest(
        () => client.translateText(text, sourceCode, targetCodes.get(target)!),
        signal,
        -requestLength,
      );
      return { text: result.text, isTruncated: false };
    },
    close: () => Promise.resolve(),
  };
}
