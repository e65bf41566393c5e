import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import type { Metrics } from './metrics';

/** Records the route's pattern and never the URL, whose path can hold a token. */
export function recordRequests(app: FastifyInstance, log: Logger, metrics: Metrics): void {
  app.addHook('onResponse', ({ method, routeOptions, userId }, reply, done) => {
    const route = routeOptions.url ?? 'unknown';
    const { statusCode: status, elapsedTime } = reply;
    log.info({ method, route, status, ms: Math.round(elapsedTime), userId }, 'answered');
    metrics.countRequest(route, status, elapsedTime);
    done();
  });
}
