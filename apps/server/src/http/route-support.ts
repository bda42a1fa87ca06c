import { setMaxListeners } from 'node:events';
import { errorResponseSchema } from '@translator-scanner/contracts';
import type { FastifyReply } from 'fastify';

export const ERROR_RESPONSES = { '4xx': errorResponseSchema, '5xx': errorResponseSchema };

/** Returns a signal that aborts when the reply ends or the client disconnects. */
export function createDisconnectSignal(reply: FastifyReply): AbortSignal {
  const abortController = new AbortController();
  setMaxListeners(0, abortController.signal);
  if (reply.raw.destroyed) abortController.abort();
  reply.raw.once('close', () => abortController.abort());
  return abortController.signal;
}
