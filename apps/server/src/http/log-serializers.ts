import type { FastifyRequest } from 'fastify';

/** Keeps user data out of the log: a URL holds job ids, and a library's error message may quote its input. */
export const LOG_SERIALIZERS = {
  req: ({ method, routeOptions }: FastifyRequest): Record<string, unknown> => ({ method, route: routeOptions.url }),
  err: (error: Error & { code?: string }): { type: string; code?: string; message: string; stack: string } => ({
    type: error.name,
    code: error.code,
    message: '[redacted]',
    stack: (error.stack?.replace(`: ${error.message}`, '').match(/^ +at .*/gm) ?? []).join('\n'),
  }),
};
