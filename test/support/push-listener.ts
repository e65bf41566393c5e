import { once } from 'node:events';
import { type PushEvent, SOCKET_PATH } from '@huoyuan/contract/socket';
import { WebSocket } from 'ws';
import type { Actor } from '../../dev/server/actor';
import type { World } from './world';

/** Events leave a moment after their commit. This waits out those of all that has happened so far. */
export function untilEventsSent({ services: { events } }: World) {
  const marker = { name: 'marker' };
  return new Promise((resolve) => {
    const unsubscribe = events.subscribe(marker, () => resolve(unsubscribe()));
    events.publish(marker, null);
  });
}

/** Connects to the push socket as an actor, and gathers what arrives after `ready`. */
export async function listenAs({ serverUrl, token }: Actor) {
  const socket = new WebSocket(serverUrl.replace('http', 'ws') + SOCKET_PATH);
  const closed = once(socket, 'close').then(([code]) => code as number);
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'hello', token }));
  await once(socket, 'message');

  const events: PushEvent[] = [];
  socket.on('message', (data) => events.push(JSON.parse(String(data))));
  return { events, closed, next: () => once(socket, 'message'), close: () => socket.close() };
}
