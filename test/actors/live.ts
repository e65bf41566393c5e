import { EventEmitter, once } from 'node:events';
import type { RoomEvent } from '@huoyuan/contract/chat-socket';
import { enterRoom } from '../../dev/live/chat-client';
import { goLive } from '../../dev/live/hosting';
import type { Actor } from '../../dev/server/actor';
import type { World } from '../support/world';

/** A new merchant's stream, started but with no encoder. */
export async function newStream(world: World) {
  const host = await world.newMerchant();
  return { host, ...(await goLive(host)) };
}

export async function ownSession(host: Actor) {
  return (await host.call('getOwnLiveSession', {})).session;
}

/** Enters a room, and keeps what it hears. */
export async function watch(actor: Actor, sessionId: string, after?: number) {
  const events: RoomEvent[] = [];
  const answers = new EventEmitter();
  const client = await enterRoom(actor, sessionId, {
    after,
    onEvent(event) {
      events.push(event);
      if (event.type === 'messageAdded') answers.emit(event.message.id, event.message.number);
      if (event.type === 'postRefused') answers.emit(event.id, event.reason);
    },
  });

  return {
    ...client,
    events,
    texts: () =>
      events.flatMap((event) => (event.type === 'messageAdded' ? event.message.text : [])),
    status: () => events.findLast((event) => event.type === 'statusChanged').status,
    details: () => events.findLast((event) => event.type === 'detailsChanged').details,
    /** Gives the message's number, or the reason why it was refused. */
    async say(text: string, id: string = crypto.randomUUID()) {
      client.post(text, id);
      return (await once(answers, id))[0];
    },
  };
}
