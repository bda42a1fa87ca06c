import type { FastifyInstance } from 'fastify';
import { ApiError } from '../api-error.ts';

/**
 * Replies 503 when a handler exceeds `timeoutMs`; the end of the reply then cancels the handler's work.
 * Fastify's own `handlerTimeout` is cleared when the request stream closes, which is as soon as a body has been read.
 */
export function registerHandlerTimeout(server: FastifyInstance, timeoutMs: number): void {
  server.addHook('preHandler', async (_request, reply) => {
    if (reply.raw.destroyed) return;
    const timer = setTimeout(() => {
      if (!reply.raw.headersSent) reply.send(new ApiError('server_busy', `The request exceeded ${timeoutMs} ms`));
    }, timeoutMs).unref();
    reply.raw.once('close', () => clearTimeout(timer));
  });
}

/** `server.close()` ends only idle connections, and would wait for the keep-alive timeout of the active ones. */
export function registerConnectionDraining(server: FastifyInstance): void {
  let isClosing = false;
  server.addHook('preClose', async () => {
    isClosing = true;
  });
  server.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) reply.header('connection', 'close');
    done();
  });
}
