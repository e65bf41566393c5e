import type { WebSocket } from '@fastify/websocket';
import {
  CLOSE_SIGNED_OUT,
  HEARTBEAT_MS,
  helloSchema,
  type PushEvent,
  SOCKET_PATH,
} from '@huoyuan/contract/socket';
import type { FastifyInstance } from 'fastify';
import type { Authenticate } from '../accounts/authenticate';
import { eventsResumed } from '../kernel/events';
import type { Caller } from '../kernel/handler';
import { isRefusal } from '../kernel/refusal';
import type { Services } from '../kernel/services';
import { everyone, phonesOf, sessionsEnded } from '../kernel/topics';
import {
  CLOSE_BAD_MESSAGE,
  CLOSE_SERVER_ERROR,
  HELLO_TIMEOUT_MS,
  readMessage,
  sendFrame,
} from './sockets';

/** Serves the socket on which a signed-in phone hears what has changed. */
export function serveSocket(
  app: FastifyInstance,
  { events, report }: Services,
  authenticate: Authenticate,
): void {
  /** Closes the socket unless its token is good. */
  async function check(socket: WebSocket, token: string): Promise<Caller | null> {
    try {
      const caller = await app.finishBeforeClose(authenticate(token));
      if (!isRefusal(caller)) return caller;
      socket.close(CLOSE_SIGNED_OUT);
    } catch (error) {
      report(error, { source: SOCKET_PATH });
      socket.close(CLOSE_SERVER_ERROR);
    }
    return null;
  }

  async function startPushing(socket: WebSocket, token: string): Promise<void> {
    const caller = await check(socket, token);
    if (!caller || socket.readyState !== socket.OPEN) return;

    const push = (event: PushEvent): void => sendFrame(socket, JSON.stringify(event));
    const heartbeat = setInterval(() => push({ type: 'heartbeat' }), HEARTBEAT_MS);
    const subscriptions = [
      events.subscribe(everyone, push),
      events.subscribe(phonesOf(caller.userId), push),
      events.subscribe(sessionsEnded(caller.userId), () => void check(socket, token)),
      events.subscribe(eventsResumed, () => {
        void check(socket, token).then(() => push({ type: 'ready' }));
      }),
    ];
    socket.once('close', () => {
      clearInterval(heartbeat);
      for (const unsubscribe of subscriptions) unsubscribe();
    });
    push({ type: 'ready' });
  }

  app.get(SOCKET_PATH, { websocket: true }, (socket) => {
    const deadline = setTimeout(() => socket.close(CLOSE_BAD_MESSAGE), HELLO_TIMEOUT_MS).unref();
    socket.once('message', (data) => {
      clearTimeout(deadline);
      const hello = readMessage(data, helloSchema);
      if (!hello) return socket.close(CLOSE_BAD_MESSAGE);
      socket.on('message', () => socket.close(CLOSE_BAD_MESSAGE));
      void startPushing(socket, hello.token);
    });
  });
}
