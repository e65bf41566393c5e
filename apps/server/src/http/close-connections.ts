import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

const SWEEP_MS = 20;
const GRACE_MS = 15_000;

/**
 * Makes `close` wait for requests in flight, for a while, and for nothing else. By itself Node also
 * waits for connections that have sent nothing yet, and for those that fall idle after it began.
 */
export function closeConnectionsOnClose(app: FastifyInstance): void {
  const sockets = new Set<Socket>();
  app.server.on('connection', (socket: Socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  app.addHook('preClose', (done) => {
    const graceEnds = performance.now() + GRACE_MS;
    const sweeping = setInterval(() => {
      app.server.closeIdleConnections();
      for (const socket of sockets) {
        if (socket.bytesRead === 0 || performance.now() > graceEnds) socket.destroy();
      }
      if (sockets.size === 0 && !app.server.listening) clearInterval(sweeping);
    }, SWEEP_MS);
    done();
  });
}
