import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@huoyuan/domain/time';
import { fastify, type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Services } from '../kernel/services';
import { type Metrics, METRICS_TYPE } from './metrics';

const PATIENCE = 2 * SECOND;

/** Null when the database fails or is slow: a probe must be answered most of all then. */
function promptly<Result>(query: Promise<Result>): Promise<Result | null> {
  return Promise.race([query.catch(() => null), sleep(PATIENCE, null, { ref: false })]);
}

/** Health, readiness and metrics of `app`. They have their own port, which no proxy passes on. */
export function buildStatusServer(
  { db, pool, clock }: Services,
  app: FastifyInstance,
  metrics: Metrics,
): FastifyInstance {
  const status = fastify({ forceCloseConnections: true });

  status.get('/health', () => 'ok');

  status.get('/ready', async (_request, reply) => {
    if (!app.server.listening) return reply.code(503).send('stopping');
    const answer = await promptly(sql`select 1`.execute(db));
    return answer ? 'ready' : reply.code(503).send('no database');
  });

  status.get('/metrics', async (_request, reply) => {
    const owed = await promptly(
      db
        .selectFrom('refunds')
        .select([
          sql<number>`count(*)`.as('count'),
          sql<number>`coalesce(extract(epoch from ${clock.now()} - min(created_at)), 0)`.as('age'),
        ])
        .where('confirmedAt', 'is', null)
        .executeTakeFirstOrThrow(),
    );
    reply.type(METRICS_TYPE);
    return metrics.render({
      sockets_open: app.websocketServer.clients.size,
      database_waiting: pool.waitingCount,
      refunds_owed: owed?.count ?? NaN,
      oldest_refund_seconds: owed?.age ?? NaN,
    });
  });

  return status;
}
