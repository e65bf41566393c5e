import { isUndecided } from '@huoyuan/contract/calls';
import {
  type Forward,
  type ForwardMode,
  FORWARD_MODES,
  forwardSchema,
} from '@huoyuan/contract/endpoints/forwarding';
import type { WrittenCaption } from '@huoyuan/domain/caption';
import {
  type ForwardQueue,
  MAX_QUEUE_LENGTH,
  QUEUE_MARKS,
  withMark,
} from '@huoyuan/domain/forward-queue';
import { action, computed, makeObservable, observableRef } from 'mobx';
import { z } from 'zod';
import { storeOf } from '../../data/store';
import type { UserScope } from '../../data/user-scope';
import { SelectionStore } from '../selection/selection-store';

const STORAGE_KEY = 'forwarding';

const stateSchema = z.object({
  mode: z.enum(FORWARD_MODES),
  way: z.enum(['share', 'save']),
  queue: z
    .object({
      entries: z.array(z.object({ productId: z.string(), mark: z.enum(QUEUE_MARKS) })),
      currentId: z.string().nullable(),
    })
    .nullable(),
  /** Captions that she has written and not sent, oldest first. */
  drafts: z.array(z.object({ productId: z.string(), text: z.string(), price: z.int() })),
  unrecorded: z.array(forwardSchema),
});
type State = z.output<typeof stateSchema>;

const FRESH: State = { mode: 'nine', way: 'share', queue: null, drafts: [], unrecorded: [] };

/**
 * Where she is in her forwarding. All of it is kept on the phone, because every post takes her to
 * WeChat, and the system may close the app meanwhile.
 */
export class ForwardStore {
  private state: State;
  private lastUpload = Promise.resolve();
  private readonly scope: UserScope;

  constructor(scope: UserScope) {
    this.scope = scope;
    this.state = scope.storage.read(STORAGE_KEY, stateSchema) ?? FRESH;
    makeObservable<this, 'state' | 'change'>(this, {
      state: observableRef,
      mode: computed,
      queue: computed,
      change: action,
    });
    scope.push.subscribe(({ type }) => {
      if (type === 'ready') void this.upload();
    });
    void this.upload();
  }

  /** The one that she chose last. */
  get mode(): ForwardMode {
    return this.state.mode;
  }

  /** How her last forward went out. */
  get way(): State['way'] {
    return this.state.way;
  }

  get queue(): ForwardQueue | null {
    return this.state.queue;
  }

  draftOf(productId: string): WrittenCaption | undefined {
    return this.state.drafts.find((draft) => draft.productId === productId);
  }

  setMode = (mode: ForwardMode): void => this.change({ mode });

  setQueue(queue: ForwardQueue | null): void {
    this.change({ queue });
  }

  /** Works on the queue as it is by then, so it is safe to call after waiting for a share. */
  updateQueue(update: (queue: ForwardQueue) => ForwardQueue): void {
    this.setQueue(this.queue && update(this.queue));
  }

  /** Null goes back to the prefilled caption. */
  setDraft(productId: string, caption: WrittenCaption | null): void {
    const others = this.state.drafts.filter((draft) => draft.productId !== productId);
    const drafts = caption ? [...others, { productId, ...caption }] : others;
    this.change({ drafts: drafts.slice(-MAX_QUEUE_LENGTH) });
  }

  /** Notes a hand-over at once. The server is told as soon as it can be reached. */
  record(forward: Forward, way: State['way']): Promise<void> {
    this.change({ way, unrecorded: [...this.state.unrecorded, forward] });
    this.updateQueue((queue) => withMark(queue, forward.productId, 'sent'));
    return this.upload();
  }

  private upload(): Promise<void> {
    const selection = storeOf(this.scope, SelectionStore);
    this.lastUpload = this.lastUpload.then(async () => {
      for (const forward of this.state.unrecorded) {
        const result = await this.scope.api('recordForward', forward, {
          changes: ['listForwards'],
        });
        if (!result.ok && (isUndecided(result.problem) || result.problem.code === 'rateLimited'))
          return;
        this.change({ unrecorded: this.state.unrecorded.slice(1) });
        if (result.ok) selection.noteForward(forward.productId, result.value.lastForward);
      }
    });
    return this.lastUpload;
  }

  private change(changes: Partial<State>): void {
    this.state = { ...this.state, ...changes };
    void this.scope.storage.write(STORAGE_KEY, this.state);
  }
}
