import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { CHAT_SOCKET_PATH, type ChatRequest, type RoomEvent } from '@huoyuan/contract/chat-socket';
import { WebSocket } from 'ws';
import type { Actor } from '../server/actor';

/** Somebody in a stream's room: the demo, a test or a benchmark. */
export interface ChatClient {
  socket: WebSocket;
  post: (text: string, id?: string) => void;
  like: () => void;
}

interface EnterOptions {
  after?: number;
  onEvent?: (event: RoomEvent) => void;
}

export async function dialChat(serverUrl: string): Promise<WebSocket> {
  const socket = new WebSocket(serverUrl.replace('http', 'ws') + CHAT_SOCKET_PATH);
  await once(socket, 'open');
  return socket;
}

/** Resolves once the room's first frame has arrived. */
export async function enterRoom(
  actor: Actor,
  sessionId: string,
  { after, onEvent }: EnterOptions = {},
): Promise<ChatClient> {
  const { token } = await actor.call('getChatToken', { sessionId });
  const socket = await dialChat(actor.serverUrl);
  const send = (request: ChatRequest): void => socket.send(JSON.stringify(request));
  socket.on('message', (frame: Buffer) => {
    for (const event of JSON.parse(frame.toString()) as RoomEvent[]) onEvent?.(event);
  });

  send({ type: 'hello', token, after });
  await once(socket, 'message');
  return {
    socket,
    post: (text, id = randomUUID()) => send({ type: 'post', id, text }),
    like: () => send({ type: 'like' }),
  };
}
