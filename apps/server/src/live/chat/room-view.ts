import { isDeepStrictEqual } from 'node:util';
import { type ChatMessage, KEPT_MESSAGES, type RoomEvent } from '@huoyuan/contract/chat-socket';
import type { Services } from '../../kernel/services';
import { loadDetails, loadMessages, loadStatus } from './room-records';

const HISTORY_FOR_NEWCOMERS = 30;

/** A room as this process last read it from the database. */
export class RoomView {
  private messages: ChatMessage[] = [];
  private readonly latest = new Map<RoomEvent['type'], RoomEvent>();

  constructor(
    private readonly services: Services,
    private readonly sessionId: string,
  ) {}

  get hasEnded(): boolean {
    const latest = this.latest.get('statusChanged');
    return latest?.type === 'statusChanged' && latest.status.hasEnded;
  }

  /** Reads the room again, and returns what has changed. A read that fails changes nothing. */
  async refresh({ withDetails }: { withDetails: boolean }): Promise<RoomEvent[]> {
    const { services, sessionId } = this;
    // The status is read first, so that the end of a stream never overtakes its last message.
    const states: RoomEvent[] = [
      { type: 'statusChanged', status: await loadStatus(services, sessionId) },
    ];
    if (withDetails) {
      states.push({ type: 'detailsChanged', details: await loadDetails(services, sessionId) });
    }
    const added = await loadMessages(services.db, sessionId, this.messages.at(-1)?.number ?? 0);

    this.messages = [...this.messages, ...added].slice(-KEPT_MESSAGES);
    const changed = states.filter(
      (state) => !isDeepStrictEqual(state, this.latest.get(state.type)),
    );
    for (const state of changed) this.latest.set(state.type, state);
    return [...added.map(messageAdded), ...changed];
  }

  /** What brings a phone up to date, given the last message that it has. */
  catchUp(after?: number): RoomEvent[] {
    const missed =
      after === undefined
        ? this.messages.slice(-HISTORY_FOR_NEWCOMERS)
        : this.messages.filter((message) => message.number > after);
    return [...missed.map(messageAdded), ...this.latest.values(), { type: 'ready' }];
  }
}

function messageAdded(message: ChatMessage): RoomEvent {
  return { type: 'messageAdded', message };
}
