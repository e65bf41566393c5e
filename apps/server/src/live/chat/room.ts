import { EventEmitter, once } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { WebSocket } from '@fastify/websocket';
import type { Participation, RoomEvent } from '@huoyuan/contract/chat-socket';
import { HEARTBEAT_MS } from '@huoyuan/contract/socket';
import { SECOND } from '@huoyuan/domain/time';
import { newId } from '../../database/ids';
import { sendFrame } from '../../http/sockets';
import { PacedTask } from '../../kernel/paced-task';
import type { Services } from '../../kernel/services';
import { roomStirred, sessionChanged } from '../topics';
import { Audience } from './audience';
import type { Participant } from './chat-token';
import { addLikes, saveAudience } from './room-records';
import { RoomView } from './room-view';

// A frame costs one write for each viewer, so a crowd gets fewer, fuller frames.
const WRITES_PER_MS = 15;
const SHORTEST_FRAME_GAP_MS = 50;
const LONGEST_FRAME_GAP_MS = 200;

/** Between so many writes the process turns to its other work, which includes the next posts. */
const WRITES_PER_TURN = 100;

/** Likes lock the row that numbers the messages, and hold it until they are on disk. */
const SAVE_GAP_MS = 500;

/** Everything is read this often anyway, which covers lost events and changes of price. */
const CHECK_EVERY_MS = 2 * SECOND;

/**
 * One process's share of a stream's room. The database holds the truth and events only say when to
 * look. One task saves what happened here. Another, which never waits for a write, reads what
 * happened anywhere and sends everyone the same frame, serialised once.
 */
export class Room {
  private readonly id = newId();
  private readonly audience = new Audience();
  private readonly view: RoomView;
  private readonly listeners = new Set<WebSocket>();
  /** Those who wait for their first frame, with the last message that each has. */
  private readonly newcomers = new Map<WebSocket, number | undefined>();
  private readonly saving: PacedTask;
  private readonly sending: PacedTask;
  private readonly door = new EventEmitter();
  private news: { hasChanged?: boolean; participation?: Participation } = { hasChanged: true };
  private heartbeatDueAt = 0;

  constructor(
    private readonly services: Services,
    private readonly sessionId: string,
  ) {
    const fail = (error: unknown): void => services.report(error, { source: 'chat' });
    this.view = new RoomView(services, sessionId);
    this.saving = new PacedTask(
      () => this.save().catch(fail),
      () => SAVE_GAP_MS,
    );
    this.sending = new PacedTask(
      () => this.send().catch(fail),
      () => frameGapFor(this.listeners.size),
    );
  }

  join(participant: Participant, socket: WebSocket, after?: number): void {
    this.audience.add(participant, socket);
    this.newcomers.set(socket, after);
    this.saving.request();
    this.sending.request();
    socket.once('close', () => {
      this.newcomers.delete(socket);
      this.listeners.delete(socket);
      this.saving.request();
      this.door.emit('left');
    });
  }

  like(participant: Participant): void {
    if (this.view.hasEnded) return;
    this.audience.like(participant);
    this.saving.request();
  }

  /** Serves the room until its last visitor has left. From `onEmpty` on, nobody may join it. */
  async run(onEmpty: () => void): Promise<void> {
    const { events } = this.services;
    const subscriptions = [
      events.subscribe(sessionChanged(this.sessionId), () => this.readEverything()),
      events.subscribe(roomStirred(this.sessionId), (participation) => {
        if (participation) this.news.participation = participation;
        this.sending.request();
      }),
    ];
    const checking = setInterval(() => {
      this.saving.request();
      this.readEverything();
    }, CHECK_EVERY_MS);

    while (!this.audience.isEmpty) await once(this.door, 'left');

    onEmpty();
    clearInterval(checking);
    for (const unsubscribe of subscriptions) unsubscribe();
    await Promise.all([this.saving.finished(), this.sending.finished()]);
  }

  private readEverything(): void {
    this.news.hasChanged = true;
    this.sending.request();
  }

  private async save(): Promise<void> {
    const { services, sessionId, audience } = this;
    const { viewers, latestParticipation, unsavedLikes: likes } = audience;
    audience.latestParticipation = null;
    await saveAudience(services, { sessionId, roomId: this.id, viewers });
    if (likes > 0) await addLikes(services.db, sessionId, likes);
    audience.unsavedLikes -= likes;
    if (likes > 0 || latestParticipation) {
      services.events.publish(roomStirred(sessionId), latestParticipation);
    }
  }

  private async send(): Promise<void> {
    const { hasChanged = false, participation } = this.news;
    this.news = {};
    const events = await this.view.refresh({ withDetails: hasChanged });
    if (participation) events.push(participation);

    if (events.length > 0 || performance.now() >= this.heartbeatDueAt) await this.broadcast(events);
    this.admitNewcomers();
  }

  private async broadcast(events: RoomEvent[]): Promise<void> {
    const frame = Buffer.from(JSON.stringify(events));
    let writes = 0;
    for (const socket of this.listeners) {
      sendFrame(socket, frame);
      if (++writes % WRITES_PER_TURN === 0) await nextTurn();
    }
    this.heartbeatDueAt = performance.now() + HEARTBEAT_MS;
  }

  private admitNewcomers(): void {
    for (const [socket, after] of this.newcomers) {
      sendFrame(socket, JSON.stringify(this.view.catchUp(after)));
      this.listeners.add(socket);
    }
    this.newcomers.clear();
  }
}

function frameGapFor(listeners: number): number {
  return Math.min(Math.max(listeners / WRITES_PER_MS, SHORTEST_FRAME_GAP_MS), LONGEST_FRAME_GAP_MS);
}
