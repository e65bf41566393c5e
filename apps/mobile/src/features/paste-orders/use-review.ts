import type { EarlierLine } from '@huoyuan/contract/endpoints/order-import';
import { useMemo, useState } from 'react';
import { useStore } from '../../data/store';
import { useStrings } from '../../i18n/strings';
import { useToast } from '../../ui/overlays';
import { OrderListStore, type OrderRow } from './order-list-store';
import { askingTheSame, createReviewer, doubtfulFirst, type Review, type Topic } from './review';
import type { Shelf } from './shelf';
import { pasteStrings } from './strings';

/** Her answer, as a change that other rows with the same question can take too. */
export type Answer = (rows: OrderRow[]) => OrderRow[];

export interface Corrections {
  put: (rows: OrderRow[]) => void;
  /** Passes over the rows that have been changed or removed since she saw them. */
  change: (rows: OrderRow[], answer: Answer) => void;
  /** With Undo. */
  remove: (rows: OrderRow[]) => void;
  /** Answers a question, and offers that answer to the rows that ask the same. */
  answer: (asked: Review, topic: Topic, answer: Answer) => void;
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

  function change(some: OrderRow[], answer: Answer): void {
    const seen = new Set(some);
    put(answer(list.rows.filter((row) => seen.has(row))));
  }

  const corrections: Corrections = {
    put,
    change,
    remove(removed) {
      list.remove(removed);
      toast(t.removed(removed.length), { undo: () => list.put(removed) });
    },
    answer(asked, topic, answer) {
      const alike = askingTheSame(reviews, asked, topic);
      change([asked.row], answer);
      if (alike.length === 0) return;
      const onPress = (): void => change(alike, answer);
      toast(t.alike(alike.length), { action: { label: t.applyToAll, onPress } });
    },
  };
  return { reviews, corrections };
}
