import { hash, timingSafeEqual } from 'node:crypto';
import type { onRequestAsyncHookHandler } from 'fastify';
import { ApiError } from '../api-error.ts';

/** Digests have a fixed length, which `timingSafeEqual` requires. */
function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

export function createAccessTokenHook(accessToken: string): onRequestAsyncHookHandler {
  const expectedDigest = hashToken(accessToken);
  return async (request, reply) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
    if (timingSafeEqual(hashToken(token), expectedDigest)) return;
    reply.header('www-authenticate', 'Bearer');
    throw new ApiError('unauthorized', 'Expected a valid access token in the "Authorization: Bearer" header');
  };
}
