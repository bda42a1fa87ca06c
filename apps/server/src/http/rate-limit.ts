import type { onRequestAsyncHookHandler } from 'fastify';
import ipaddr from 'ipaddr.js';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../api-error.ts';

export const RATE_LIMIT_WINDOW_SECONDS = 60;

/** Adds one request to the current window of `clientKey` and returns that window. */
export type RequestCounter = (clientKey: string) => Promise<RateLimiterRes>;

export function createMemoryRequestCounter(requestLimit: number): RequestCounter {
  const limiter = new RateLimiterMemory({ points: requestLimit, duration: RATE_LIMIT_WINDOW_SECONDS });
  // Unlike `consume`, `penalty` resolves above the limit too.
  return (clientKey) => limiter.penalty(clientKey);
}

/** An IPv6 client controls its whole /64 prefix, so the prefix identifies it. */
function getClientKey(address: string): string {
  // Some proxies append the client's port in X-Forwarded-For.
  const host = address.replace(/^(?:([\d.]+)|\[(.+)\]):\d+$/, '$1$2');
  if (!ipaddr.isValid(host)) return 'unknown';
  const parsedAddress = ipaddr.process(host);
  return parsedAddress instanceof ipaddr.IPv6 ? parsedAddress.parts.slice(0, 4).join(':') : parsedAddress.toString();
}

export function createRateLimitHook(countRequest: RequestCounter, requestLimit: number): onRequestAsyncHookHandler {
  // `ip` is undefined once the client has disconnected.
  return async ({ ip = '' }, reply) => {
    const { consumedPoints, msBeforeNext } = await countRequest(getClientKey(ip));
    if (consumedPoints <= requestLimit) return;
    reply.header('retry-after', Math.max(1, Math.ceil(msBeforeNext / 1000)));
    throw new ApiError('rate_limited', `The limit is ${requestLimit} requests per minute`);
  };
}
