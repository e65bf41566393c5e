import { unique } from './collections';

export const MAX_QUEUE_LENGTH = 200;

export const QUEUE_MARKS = ['waiting', 'sent', 'skipped'] as const;
export type QueueMark = (typeof QUEUE_MARKS)[number];

/** Products that she forwards one after another. */
export interface ForwardQueue {
  entries: { productId: string; mark: QueueMark }[];
  /** The product in hand. Null once none is left. */
  currentId: string | null;
}

export function queueOf(productIds: readonly string[]): ForwardQueue {
  return {
    entries: unique(productIds).map((productId) => ({ productId, mark: 'waiting' })),
    currentId: productIds[0] ?? null,
  };
}

/** From zero, or -1 at the end. */
export function placeIn({ entries, currentId }: ForwardQueue): number {
  return entries.findIndex(({ productId }) => productId === currentId);
}

export function countMarked({ entries }: ForwardQueue, mark: QueueMark): number {
  return entries.filter((entry) => entry.mark === mark).length;
}

/** What was sent stays sent. */
export function withMark(queue: ForwardQueue, productId: string, mark: QueueMark): ForwardQueue {
  const entries = queue.entries.map((entry) =>
    entry.productId === productId && entry.mark !== 'sent' ? { productId, mark } : entry,
  );
  return { ...queue, entries };
}

/** The next product that waits, going round to any that she jumped over. */
export function nextIn(queue: ForwardQueue): string | null {
  const { entries } = queue;
  const place = placeIn(queue);
  const others = [...entries.slice(place + 1), ...entries.slice(0, Math.max(place, 0))];
  return others.find(({ mark }) => mark === 'waiting')?.productId ?? null;
}

/** Leaves the product in hand, which counts as skipped unless it was sent. */
export function moveOn(queue: ForwardQueue): ForwardQueue {
  if (queue.currentId === null) return queue;
  return { ...withMark(queue, queue.currentId, 'skipped'), currentId: nextIn(queue) };
}

/** Where she takes a queue up again: past a product that she sent just before leaving. */
export function resumed(queue: ForwardQueue): ForwardQueue {
  return queue.entries[placeIn(queue)]?.mark === 'sent' ? moveOn(queue) : queue;
}
