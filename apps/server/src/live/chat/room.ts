import { setTimeout as sleep } from 'node:timers/promises';
import type { WebSocket } from '@fastify/websocket';
import type { Participation, RoomEvent } from '@huoyuan/contract/chat-socket';
import { HEARTBEAT_MS } from '@huoyuan/contract/socket';
import { SECOND } from '@huoyuan/domain/time';
import { newId } from '../../database/rows';
import { sendFrame } from '../../http/sockets';
import type { Services } from '../../kernel/services';
import { roomStirred, sessionChanged } from '../topics';
import { Audience } from './audience';
import type { Participant } from './chat-token';
import { addLikes, saveAudience } from './room-records';
import { RoomView } from './room-view';

// A frame costs one write for each viewer, so a crowd gets fewer, fuller frames.
const WRITES_PER_MS = 15;
const LONGEST_ROUND_MS = 200;
const SHORTEST_PAUSE_MS = 50;

/** Everything is read this often anyway, which covers lost events and changes of price. */
const CHECK_EVERY_MS = 2 * SECOND;

/**
 * One process's share of a stream's room. The database holds the truth and events only say when to
 * look. Each round saves what happened here, reads what happened anywhere, and sends everyone the
 * same frame, serialised once.
 */
export class Room {
  readonly audience = new Audience();
  private readonly id = newId();
  private readonly view: RoomView;
  private readonly listeners = new Set<WebSocket>();
  /** Those who wait for their first frame, with the last message that each has. */
  private readonly newcomers = new Map<WebSocket, number | undefined>();
  private news: { isStirred?: boolean; hasChanged?: boolean; participation?: Participation } = {};
  private checkDueAt = 0;
  private heartbeatDueAt = 0;

  constructor(
    private readonly services: Services,
    private readonly sessionId: string,
  ) {
    this.view = new RoomView(services, sessionId);
  }

  join(participant: Participant, socket: WebSocket, after?: number): void {
    this.audience.add(participant, socket);
    this.newcomers.set(socket, after);
    socket.once('close', () => {
      this.newcomers.delete(socket);
      this.listeners.delete(socket);
    });
  }

  /** Serves the room until its last visitor has left. From `onEmpty` on, nobody may join it. */
  async run(onEmpty: () => void): Promise<void> {
    const { events, report } = this.services;
    const fail = (error: unknown): void => report(error, { source: 'chat' });
    const subscriptions = [
      events.subscribe(sessionChanged(this.sessionId), () => (this.news.hasChanged = true)),
      events.subscribe(roomStirred(this.sessionId), (participation) => {
        this.news.isStirred = true;
        if (participation) this.news.participation = participation;
      }),
    ];

    while (!this.audience.isEmpty) {
      try {
        const pace = sleep(Math.min(this.listeners.size / WRITES_PER_MS, LONGEST_ROUND_MS));
        await this.round();
        await Promise.all([pace, sleep(SHORTEST_PAUSE_MS)]);
      } catch (error) {
        fail(error);
        await sleep(CHECK_EVERY_MS);
      }
    }

    onEmpty();
    for (const unsubscribe of subscriptions) unsubscribe();
    await Promise.all([this.saveAudience(), this.saveLikes()]).catch(fail);
  }

  private async round(): Promise<void> {
    const now = performance.now();
    const isCheckDue = now >= this.checkDueAt;
    if (isCheckDue || this.audience.latestParticipation) await this.saveAudience();

    const { isStirred, hasChanged = false, participation } = this.news;
    this.news = {};
    const withDetails = isCheckDue || hasChanged;
    const events = isStirred || withDetails ? await this.view.refresh({ withDetails }) : [];
    if (participation) events.push(participation);
    if (isCheckDue) this.checkDueAt = now + CHECK_EVERY_MS;

    if (events.length > 0 || now >= this.heartbeatDueAt) this.broadcast(events);
    this.admitNewcomers();
    // Last, so that no message waits for this write.
    await this.saveLikes();
  }

  private async saveAudience(): Promise<void> {
    const { services, sessionId, audience } = this;
    const { viewers, latestParticipation } = audience;
    audience.latestParticipation = null;
    await saveAudience(services, { sessionId, roomId: this.id, viewers });
    if (latestParticipation) services.events.publish(roomStirred(sessionId), latestParticipation);
  }

  private async saveLikes(): Promise<void> {
    const likes = this.audience.unsavedLikes;
    if (likes === 0) return;
    await addLikes(this.services.db, this.sessionId, likes);
    this.audience.unsavedLikes -= likes;
    this.services.events.publish(roomStirred(this.sessionId), null);
  }

  private broadcast(events: RoomEvent[]): void {
    const frame = Buffer.from(JSON.stringify(events));
    for (const socket of this.listeners) sendFrame(socket, frame);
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
