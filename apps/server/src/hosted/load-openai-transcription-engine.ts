import { LANGUAGES } from '@translator-scanner/contracts';
import type { EngineContext } from '../engines/engine.ts';
import { encodeWav } from '../transcription/audio/encode-wav.ts';
import { WHISPER_LANGUAGE_CODES } from '../transcription/default-speech-models.ts';
import { KNOWN_ANSWER } from '../transcription/known-answer.ts';
import type { TranscriptionEngine } from '../transcription/transcription-engine.ts';
import { createOpenAiClient } from './openai-client.ts';
import { waitForProvider } from './wait-for-provider.ts';

const PROVIDER_LANGUAGE_CODES: Record<string, string> = WHISPER_LANGUAGE_CODES;

function getProviderCode(language: string): string {
  return PROVIDER_LANGUAGE_CODES[language] ?? language;
}

export async function loadOpenAiTranscriptionEngine(context: EngineContext): Promise<TranscriptionEngine> {
  const { TRANSCRIPTION_API_URL, TRANSCRIPTION_API_KEY, TRANSCRIPTION_API_MODEL } = context.configuration;
  const model = TRANSCRIPTION_API_MODEL!;
  const { client, queue } = createOpenAiClient(TRANSCRIPTION_API_URL!, TRANSCRIPTION_API_KEY);
  const engine: TranscriptionEngine = {
    // The API takes ISO 639-1 codes only.
    languages: new Set(
      LANGUAGES.filter(({ code, speech }) => speech && getProviderCode(code).length === 2).map(({ code }) => code),
    ),
    transcribeAudio: ({ samples, language }, signal) =>
      queue.sendRequest(async () => {
        const file = new File([encodeWav(samples)], 'audio.wav', { type: 'audio/wav' });
        const code = getProviderCode(language);
        const languageField = model.startsWith('gpt-transcribe') ? { languages: [code] } : { language: code };
        const { text } = await client.audio.transcriptions.create(
          { model, file, response_format: 'json', ...languageField },
          { signal },
        );
        return text.trim();
      }, signal),
    close: () => Promise.resolve(),
  };
  context.updateStatus({ model });
  const text = await waitForProvider(() => engine.transcribeAudio(KNOWN_ANSWER, context.signal), context);
  if (!text.toLowerCase().includes(KNOWN_ANSWER.keyword)) {
    throw new Error(`Known-answer check failed: expected "${KNOWN_ANSWER.keyword}" in the transcript`);
  }
  return engine;
}
