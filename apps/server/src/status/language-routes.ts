import { LANGUAGES, languagesResponseSchema, type LanguageSupport } from '@translator-scanner/contracts';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Engine } from '../engines/engine.ts';
import type { ManagedEngine } from '../engines/managed-engine.ts';
import type { Engines } from '../engines/start-engines.ts';
import { ERROR_RESPONSES } from '../http/route-support.ts';

function isLoading({ status }: ManagedEngine<Engine>): boolean {
  return status.state === 'downloading' || status.state === 'loading';
}

/** An engine that is still loading reports the bundled defaults; a failed one supports no language. */
function listLanguageSupport({ translation, ocr, transcription }: Engines): LanguageSupport[] {
  return LANGUAGES.map(({ code, name, nativeName, speech }) => ({
    code,
    name,
    nativeName,
    speech: transcription.engine?.languages.has(code) ?? (speech && isLoading(transcription)),
    supportsOcr: ocr.engine?.languages.has(code) ?? isLoading(ocr),
    supportsSource: translation.engine?.sourceLanguages.has(code) ?? isLoading(translation),
    supportsTarget: translation.engine?.targetLanguages.has(code) ?? isLoading(translation),
  }));
}

export const languageRoutes: FastifyPluginAsyncZod<{ engines: Engines }> = async (server, { engines }) => {
  server.get(
    '/api/languages',
    {
      schema: {
        summary: "List what this server's engines support",
        response: { 200: languagesResponseSchema, ...ERROR_RESPONSES },
      },
    },
    () => listLanguageSupport(engines),
  );
};
