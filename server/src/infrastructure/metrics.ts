import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

import type { ServerContext } from '../context';

/** Instruments `apiServer` and returns a separate server for `GET /metrics`, so that the API never exposes it. */
export function createMetricsServer(
  { database, realtime }: ServerContext,
  apiServer: FastifyInstance,
): FastifyInstance {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });

  const requestDuration = new Histogram({
    name: 'fairsies_http_request_duration_seconds',
    help: 'Duration of HTTP requests',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.002, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10],
    registers: [registry],
  });
  apiServer.addHook('onResponse', async (request, reply) => {
    requestDuration
      .labels(request.method, request.routeOptions.url ?? 'unmatched', String(reply.statusCode))
      .observe(reply.elapsedTime / 1000);
  });

  const addGauge = (name: string, help: string, getValue: () => number): Gauge =>
    new Gauge({
      name,
      help,
      registers: [registry],
      collect() {
        this.set(getValue());
      },
    });
  addGauge(
    'fairsies_connected_sockets',
    'Connected sockets',
    () => realtime.socketServer.of('/').sockets.size,
  );
  addGauge(
    'fairsies_database_waiting_queries',
    'Queries waiting for a connection',
    () => database.$client.waitingCount,
  );

  return Fastify().get('/metrics', (_request, reply) => {
    reply.type(registry.contentType);
    return registry.metrics();
  });
}
