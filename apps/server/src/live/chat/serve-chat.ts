import type { WebSocket } from '@fastify/websocket';
import {
  CHAT_SOCKET_PATH,
  type ChatRequest,
  chatRequestSchema,
  type RoomEvent,
} from '@huoyuan/contract/chat-socket';
import { CLOSE_SIGNED_OUT } from '@huoyuan/contract/socket';
import { SECOND } from '@huoyuan/domain/time';
import type { FastifyInstance } from 'fastify';
import {
  CLOSE_BAD_MESSAGE,
  CLOSE_SERVER_ERROR,
  HELLO_TIMEOUT_MS,
  readMessage,
  sendFrame,
} from '../../http/sockets';
import type { Services } from '../../kernel/services';
import { sessionsEnded } from '../../kernel/topics';
import { createAllowance } from '../allowance';
import { chatToken, type Participant } from './chat-token';
import { postMessage } from './post-message';
import { Room } from './room';

/** Far more than two thumbs can tap. A socket that sends more is closed. */
const MAX_REQUESTS_PER_SECOND = 50;

interface Seat {
  participant: Participant;
  room: Room;
}

/** Serves the socket of every stream's room. */
export function serveChat(app: FastifyInstance, services: Services): void {
  const rooms = new Map<string, Room>();

  function takeSeat(participant: Participant, socket: WebSocket, after?: number): Seat {
    const { sessionId, userId } = participant;
    const room = rooms.get(sessionId) ?? new Room(services, sessionId);
    room.join(participant, socket, after);
    if (!rooms.has(sessionId)) {
      rooms.set(sessionId, room);
      // Closing the server closes every socket; each room then saves its last likes.
      void app.finishBeforeClose(room.run(() => rooms.delete(sessionId)));
    }
    // A phone of hers that is still signed in comes back with a new token.
    const leave = (): void => socket.close(CLOSE_SIGNED_OUT);
    socket.once('close', services.events.subscribe(sessionsEnded(userId), leave));
    return { participant, room };
  }

  async function greet(socket: WebSocket, request: ChatRequest): Promise<Seat | undefined> {
    if (request.type !== 'hello') return void socket.close(CLOSE_BAD_MESSAGE);
    const participant = await services.tokens.verify(chatToken, request.token);
    if (!participant) return void socket.close(CLOSE_SIGNED_OUT);
    if (socket.readyState !== socket.OPEN) return undefined;
    return takeSeat(participant, socket, request.after);
  }

  async function answer(socket: WebSocket, seat: Seat, request: ChatRequest): Promise<void> {
    if (request.type === 'hello') return socket.close(CLOSE_BAD_MESSAGE);
    if (request.type === 'like') return seat.room.like(seat.participant);
    const reason = await postMessage(services, seat.participant, request);
    if (!reason) return;
    const refusal: RoomEvent = { type: 'postRefused', id: request.id, reason };
    sendFrame(socket, JSON.stringify([refusal]));
  }

  app.get(CHAT_SOCKET_PATH, { websocket: true }, (socket) => {
    const deadline = setTimeout(() => socket.close(CLOSE_BAD_MESSAGE), HELLO_TIMEOUT_MS).unref();
    const mayRequest = createAllowance(MAX_REQUESTS_PER_SECOND, SECOND);
    let seat: Seat | undefined;
    // One request at a time, so that her messages keep their order.
    let queue = Promise.resolve();

    socket.on('message', (data) => {
      clearTimeout(deadline);
      if (socket.readyState !== socket.OPEN) return;
      const request = mayRequest() && readMessage(data, chatRequestSchema);
      if (!request) return socket.close(CLOSE_BAD_MESSAGE);
      queue = queue
        .then(async () => {
          if (seat) await answer(socket, seat, request);
          else seat = await greet(socket, request);
        })
        .catch((error: unknown) => {
          services.report(error, { source: CHAT_SOCKET_PATH, userId: seat?.participant.userId });
          socket.close(CLOSE_SERVER_ERROR);
        });
      void app.finishBeforeClose(queue);
    });
  });
}
