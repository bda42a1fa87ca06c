import {
  healthResponseSchema,
  languagesResponseSchema,
  type HealthResponse,
  type LanguageSupport,
} from '@translator-scanner/contracts';
import type { HttpClient } from './http-client';
import type { ServerConnection } from './server-connection';

/** `connection` addresses a server other than the saved one. */
export interface ServerStatusService {
  getHealth(connection?: ServerConnection): Promise<HealthResponse>;
  getLanguages(connection?: ServerConnection): Promise<LanguageSupport[]>;
}

export function createHttpServerStatusService(sendRequest: HttpClient): ServerStatusService {
  return {
    getHealth: (connection) => sendRequest('/health/live', { schema: healthResponseSchema, connection }),
    getLanguages: (connection) => sendRequest('/api/languages', { schema: languagesResponseSchema, connection }),
  };
}
