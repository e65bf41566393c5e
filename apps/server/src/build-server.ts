import websocket from '@fastify/websocket';
import { MINUTE } from '@huoyuan/domain/time';
import { fastify, type FastifyInstance } from 'fastify';
import { createAuthenticate } from './accounts/authenticate';
import { features, handlers } from './features';
import { closeConnectionsOnClose } from './http/close-connections';
import { finishWorkOnClose } from './http/finish-work';
import { answerErrors } from './http/refusals';
import { serveApi } from './http/serve-api';
import { serveUnknownPages } from './http/serve-page';
import { serveSocket } from './http/serve-socket';
import { MAX_MESSAGE_BYTES } from './http/sockets';
import type { Services } from './kernel/services';

/** Builds the HTTP server. The entry point makes it listen, and starts the scheduler. */
export async function buildServer(services: Services): Promise<FastifyInstance> {
  const app = fastify({
    trustProxy: services.settings.trustedProxies,
    // For a request or reply that has stopped moving. Open sockets have heartbeats instead.
    connectionTimeout: MINUTE,
    // For a request to arrive whole: the largest video takes this long at 1 Mbit/s.
    requestTimeout: 30 * MINUTE,
    // Signed tokens travel as path parameters.
    routerOptions: { maxParamLength: 1024 },
  });
  const authenticate = createAuthenticate(services);

  closeConnectionsOnClose(app);
  finishWorkOnClose(app);
  answerErrors(app, services.report);
  await app.register(websocket, { options: { maxPayload: MAX_MESSAGE_BYTES } });
  serveApi(app, { services, handlers, authenticate });
  serveSocket(app, services, authenticate);
  serveUnknownPages(app);
  for (const { routes } of features) {
    if (routes) await app.register(async (scope) => routes(scope, services));
  }
  return app;
}
