import { fastify, type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

/**
 * Measures `http` and returns a second, not yet listening server for `GET /metrics`. It has its own port,
 * so a proxy that forwards the API cannot expose it.
 */
export function createMetricsServer(http: FastifyInstance): FastifyInstance {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const socketCount = new Gauge({
    name: 'websocket_connections',
    help: 'Open WebSockets',
    registers: [registry],
  });
  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Duration of HTTP requests, by route pattern',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.002, 0.01, 0.03, 0.1, 0.3, 1, 5],
    registers: [registry],
  });

  http.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    const labels = { method, route: routeOptions.url ?? 'unmatched', status: statusCode };
    requestDuration.observe(labels, elapsedTime / 1000);
    done();
  });

  return fastify().get('/metrics', async (_request, reply) => {
    socketCount.set(http.websocketServer.clients.size);
    return reply.type(registry.contentType).send(await registry.metrics());
  });
}
