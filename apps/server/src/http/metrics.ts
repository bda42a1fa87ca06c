import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Engines } from '../engines/start-engines.ts';

/** Measures the routes in the scope of `server` and serves `GET /metrics`. */
export function registerMetrics(server: FastifyInstance, engines: Engines): void {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time from the request headers to the end of the response',
    labelNames: ['method', 'route', 'status_code'],
    buckets: [0.01, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 10, 20, 60],
    registers: [registry],
  });
  const engineReadiness = new Gauge({
    name: 'engine_ready',
    help: '1 when the engine can answer requests, otherwise 0',
    labelNames: ['engine'],
    registers: [registry],
  });

  server.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) => {
    requestDuration.observe({ method, route: routeOptions.url, status_code: statusCode }, elapsedTime / 1000);
  });
  server.get('/metrics', { schema: { summary: 'Report metrics in the Prometheus text format' } }, (_request, reply) => {
    for (const { name, status } of Object.values(engines)) {
      engineReadiness.set({ engine: name }, Number(status.state === 'ready'));
    }
    reply.type(registry.contentType);
    return registry.metrics();
  });
}
