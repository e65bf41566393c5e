import type { WebSocket } from '@fastify/websocket';
import { MAX_LIKES_PER_SECOND, type Participation } from '@huoyuan/contract/chat-socket';
import { SECOND } from '@huoyuan/domain/time';
import { createAllowance } from '../allowance';
import type { Participant } from './chat-token';

const MAX_SOCKETS_PER_PERSON = 5;

interface Person {
  sockets: Set<WebSocket>;
  mayLike: () => boolean;
}

/** Who is in a room through this process, and what they have done that is not yet saved. */
export class Audience {
  /** People, not connections, and not the host. */
  viewers = 0;
  unsavedLikes = 0;
  latestParticipation: Participation | null = null;
  private readonly people = new Map<string, Person>();

  get isEmpty(): boolean {
    return this.people.size === 0;
  }

  add(participant: Participant, socket: WebSocket): void {
    const { sockets } = this.people.get(participant.userId) ?? this.welcome(participant);
    sockets.add(socket);
    // The oldest is most likely one that her phone has already given up on.
    for (const old of [...sockets].slice(0, -MAX_SOCKETS_PER_PERSON)) old.terminate();

    socket.once('close', () => {
      sockets.delete(socket);
      if (sockets.size > 0) return;
      this.people.delete(participant.userId);
      this.count(participant, 'participantLeft');
    });
  }

  like({ userId }: Participant): void {
    if (this.people.get(userId)?.mayLike()) this.unsavedLikes += 1;
  }

  private welcome(participant: Participant): Person {
    const mayLike = createAllowance(MAX_LIKES_PER_SECOND, SECOND);
    const person: Person = { sockets: new Set(), mayLike };
    this.people.set(participant.userId, person);
    this.count(participant, 'participantJoined');
    return person;
  }

  private count({ name, isHost }: Participant, type: Participation['type']): void {
    if (isHost) return;
    this.viewers += type === 'participantJoined' ? 1 : -1;
    this.latestParticipation = { type, name };
  }
}
