import { BadRequestError } from 'openai';
import { ApiError } from '../api-error.ts';
import type { EngineContext } from '../engines/engine.ts';
import { buildPrompt } from '../translation/build-prompt.ts';
import { checkKnownAnswer, DEFAULT_KNOWN_ANSWER } from '../translation/check-known-answer.ts';
import { DEFAULT_PROMPT_FORMAT } from '../translation/default-prompt.ts';
import {
  RETRY_SAMPLING,
  type SegmentRequest,
  type SegmentResult,
  type TranslationEngine,
} from '../translation/translation-engine.ts';
import { createOpenAiClient } from './openai-client.ts';
import { waitForProvider } from './wait-for-provider.ts';

const MAX_SEGMENT_LENGTH = 500;
/** Includes reasoning tokens, and fits a context of 4,096 tokens together with the prompt. */
const MAX_COMPLETION_TOKEN_COUNT = 2048;
/** A server without a reasoning parser leaves the model's reasoning in the content. */
const REASONING_PREFIX = /^\s*<think>.*?<\/think>/s;

export async function loadOpenAiTranslationEngine(context: EngineContext): Promise<TranslationEngine> {
  const { TRANSLATION_API_URL, TRANSLATION_API_KEY, TRANSLATION_API_MODEL } = context.configuration;
  const model = TRANSLATION_API_MODEL!;
  const { client, queue } = createOpenAiClient(TRANSLATION_API_URL!, TRANSLATION_API_KEY);
  let supportsTemperature = true;

  async function requestTranslation(request: SegmentRequest, signal: AbortSignal): Promise<SegmentResult> {
    const sampling = supportsTemperature && { temperature: request.isRetry ? RETRY_SAMPLING.temperature : 0 };
    const { content: prompt } = buildPrompt(DEFAULT_PROMPT_FORMAT, request);
    try {
      const { choices } = await client.chat.completions.create(
        {
          model,
          messages: [{ role: 'user', content: prompt }],
          max_completion_tokens: MAX_COMPLETION_TOKEN_COUNT,
          ...sampling,
        },
        { signal },
      );
      const { message, finish_reason: finishReason } = choices[0]!;
      if (message.refusal || finishReason === 'content_filter') {
        throw new ApiError('untranslatable_text', 'The provider refused to translate the text');
      }
      const content = message.content ?? '';
      const text = REASONING_PREFIX.test(request.text) ? content : content.replace(REASONING_PREFIX, '');
      return { text: text.trim(), isTruncated: finishReason === 'length' };
    } catch (error) {
      // Reasoning models accept only their default temperature.
      if (!sampling || !(error instanceof BadRequestError) || error.param !== 'temperature') throw error;
      supportsTemperature = false;
      return requestTranslation(request, signal);
    }
  }

  const languages = new Set(Object.keys(DEFAULT_PROMPT_FORMAT.languages));
  const engine: TranslationEngine = {
    sourceLanguages: languages,
    targetLanguages: languages,
    segmentation: { maxSegmentLength: MAX_SEGMENT_LENGTH, isSingleSentence: false, normalizesUpperCase: false },
    promptPhrases: DEFAULT_PROMPT_FORMAT.prompt.echoPhrases,
    translateSegment: (request, signal) =>
      queue.sendRequest(() => requestTranslation(request, signal), signal, -request.requestLength),
    close: () => Promise.resolve(),
  };
  context.updateStatus({ model });
  await waitForProvider(() => checkKnownAnswer(engine, DEFAULT_KNOWN_ANSWER, context.signal), context);
  return engine;
}
