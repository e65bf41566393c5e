import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';

declare module 'fastify' {
  interface FastifyInstance {
    /** Makes `close` wait for work that no request's handler awaits, such as a socket's. */
    finishBeforeClose: <Result>(work: Promise<Result>) => Promise<Result>;
  }
}

const CHECK_EVERY_MS = 20;

/**
 * Makes `close` wait for every handler, since the database is closed next. By itself it waits only
 * for connections, and a handler runs on after its caller has hung up.
 */
export function finishWorkOnClose(app: FastifyInstance): void {
  const running = new Set<object>();

  app.decorate('finishBeforeClose', (work) => {
    running.add(work);
    return work.finally(() => running.delete(work));
  });

  app.addHook('onRoute', (route) => {
    const { handler } = route;
    route.handler = async function (request, reply) {
      running.add(request);
      try {
        return await handler.call(this, request, reply);
      } finally {
        running.delete(request);
      }
    };
  });

  // A handler that returns its reply never ends if the caller leaves in the middle of a file.
  app.addHook('onSend', (request, _reply, _payload, done) => {
    running.delete(request);
    done();
  });

  app.addHook('onClose', async () => {
    while (running.size > 0) await sleep(CHECK_EVERY_MS);
  });
}
