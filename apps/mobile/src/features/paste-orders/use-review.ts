import type { EarlierLine } from '@huoyuan/contract/endpoints/order-import';
import { useMemo, useState } from 'react';
import { useStore } from '../../data/store';
import { useStrings } from '../../i18n/strings';
import { useToast } from '../../ui/overlays';
import type { Answer } from './item-question';
import { OrderListStore, type OrderRow } from './order-list-store';
import { askingTheSame, createReviewer, doubtfulFirst, type Review } from './review';
import type { Shelf } from './shelf';
import { pasteStrings } from './strings';

export interface Corrections {
  put: (rows: OrderRow[]) => void;
  /** With Undo. */
  remove: (rows: OrderRow[]) => void;
  /** Answers a question about one item, and offers that answer to the rows that ask the same. */
  answer: (asked: Review, position: number, answer: Answer) => void;
}

/** The list as she sees it, and her ways of correcting it. Call it from an observer. */
export function useReview(
  shelf: Shelf,
  earlier: EarlierLine[],
): { reviews: Review[]; corrections: Corrections } {
  const t = useStrings(pasteStrings);
  const toast = useToast();
  const list = useStore(OrderListStore);
  const { rows } = list;
  const [answered, setAnswered] = useState<ReadonlySet<number>>(new Set());
  const review = useMemo(() => createReviewer(shelf, earlier), [shelf, earlier]);
  const reviews = useMemo(() => doubtfulFirst(review(rows), answered), [review, rows, answered]);

  function put(changed: OrderRow[]): void {
    const doubtful = reviews.filter(({ order }) => !order).map(({ row }) => row.id);
    setAnswered((before) => new Set([...before, ...doubtful]));
    list.put(changed);
  }

  const corrections: Corrections = {
    put,
    remove(removed) {
      list.remove(removed);
      toast(t.removed(removed.length), { undo: () => list.put(removed) });
    },
    answer(asked, position, answer) {
      const alike = new Set(askingTheSame(reviews, asked, position));
      put(answer([asked.row]));
      if (alike.size === 0) return;
      // She may have changed or removed some of them while the offer stood.
      const onPress = (): void => put(answer(list.rows.filter((row) => alike.has(row))));
      toast(t.alike(alike.size), { action: { label: t.applyToAll, onPress } });
    },
  };
  return { reviews, corrections };
}
