import type { FastifyBaseLogger } from 'fastify';
import { Pool } from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { createMemoryRequestCounter, RATE_LIMIT_WINDOW_SECONDS, type RequestCounter } from '../http/rate-limit.ts';

const QUERY_TIMEOUT_MS = 2000;
/** PostgreSQL is skipped for this long after a failure, so that an outage does not delay every request. */
const RETRY_DELAY_MS = 10_000;

interface PostgresRequestCounter {
  countRequest: RequestCounter;
  close(): Promise<void>;
}

/** Resolves once the table exists. */
function createLimiter(pool: Pool, requestLimit: number): Promise<RateLimiterPostgres> {
  const options = {
    storeClient: pool,
    tableName: 'translator_scanner_rate_limit',
    points: requestLimit,
    duration: RATE_LIMIT_WINDOW_SECONDS,
  };
  return new Promise((resolve, reject) => {
    const limiter = new RateLimiterPostgres(options, (error): void => (error ? reject(error) : resolve(limiter)));
  });
}

/** Counts requests across replicas. While PostgreSQL is unavailable, each replica counts its own. */
export function createPostgresRequestCounter(
  databaseUrl: string,
  requestLimit: number,
  logger: FastifyBaseLogger,
): PostgresRequestCounter {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: 4,
    connectionTimeoutMillis: QUERY_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  pool.on('error', (err) => logger.warn({ err }, 'An idle PostgreSQL connection failed'));
  const countRequestInMemory = createMemoryRequestCounter(requestLimit);
  let limiterPromise: Promise<RateLimiterPostgres> | undefined;
  let retryTime = 0;

  return {
    async countRequest(clientKey) {
      const localWindow = await countRequestInMemory(clientKey);
      // A client that exceeds the limit on this replica alone costs no query.
      if (localWindow.consumedPoints > requestLimit || performance.now() < retryTime) return localWindow;
      try {
        limiterPromise ??= createLimiter(pool, requestLimit).catch((error: unknown) => {
          limiterPromise = undefined;
          throw error;
        });
        return await (await limiterPromise).penalty(clientKey);
      } catch (err) {
        logger.warn({ err }, 'PostgreSQL is unavailable; the rate limit applies per replica');
        retryTime = performance.now() + RETRY_DELAY_MS;
        return localWindow;
      }
    },
    close: () => pool.end(),
  };
}
