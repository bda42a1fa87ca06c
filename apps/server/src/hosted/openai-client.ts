import { APIError, OpenAI } from 'openai';
import { ProviderQueue } from './provider-queue.ts';

/** Every credential is passed, so that the SDK never sends one from its own environment variables to `baseUrl`. */
export function createOpenAiClient(baseUrl: string, apiKey?: string): { client: OpenAI; queue: ProviderQueue } {
  const client = new OpenAI({
    baseURL: baseUrl,
    // The SDK requires a key; a server without authentication ignores it.
    apiKey: apiKey ?? 'none',
    adminAPIKey: null,
    organization: null,
    project: null,
    timeout: 60_000,
    maxRetries: 1,
    logLevel: 'off',
  });
  return { client, queue: new ProviderQueue((error) => (error instanceof APIError ? error.status : undefined)) };
}
