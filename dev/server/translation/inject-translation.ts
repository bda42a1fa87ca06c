import type { TranslateRequest } from '@translator-scanner/contracts';
import type { FastifyInstance, LightMyRequestResponse } from 'fastify';

/** Posts to an in-process server. The source defaults to detection and the target to French. */
export function injectTranslation(
  server: FastifyInstance,
  request: Partial<TranslateRequest>,
): Promise<LightMyRequestResponse> {
  return server.inject({
    method: 'POST',
    url: '/api/translate',
    payload: { source: 'auto', target: 'fr', ...request },
  });
}
