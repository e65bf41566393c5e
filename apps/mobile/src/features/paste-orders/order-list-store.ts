import { MAX_PASTED_ORDERS } from '@huoyuan/contract/endpoints/order-import';
import { type OrderDraft, orderDraftSchema } from '@huoyuan/contract/order-draft';
import { groupBy } from '@huoyuan/domain/collections';
import { action, makeObservable, observableRef } from 'mobx';
import { z } from 'zod';
import type { UserStorage } from '../../data/user-storage';

const rowSchema = orderDraftSchema.extend({
  id: z.int(),
  /** She has seen that it repeats another order, and wants it. */
  isMeantAgain: z.boolean(),
});
export type OrderRow = z.output<typeof rowSchema>;

/** What a paste or a spreadsheet gave. */
export interface Reading {
  orders: OrderDraft[];
  unread: string;
}

/** Android cannot read back a stored value of over 2 MB, and a tap should not rewrite every row. */
const ROWS_PER_KEY = 100;
const ROWS_KEY = 'paste-orders/rows/';
const UNREAD_KEY = 'paste-orders/unread';

const keyOf = ({ id }: OrderRow): string => ROWS_KEY + Math.floor(id / ROWS_PER_KEY);
const inOrder = (rows: OrderRow[]): OrderRow[] => rows.sort((a, b) => a.id - b.id);

/** The orders that are read but not yet in the cart. They stay on the phone across a restart. */
export class OrderListStore {
  rows: readonly OrderRow[];
  /** The pasted text that is about no one. */
  unread: string;

  private readonly storage: UserStorage;
  private nextId: number;

  constructor({ storage }: { storage: UserStorage }) {
    this.storage = storage;
    const keys = storage.keys().filter((key) => key.startsWith(ROWS_KEY));
    this.rows = inOrder(keys.flatMap((key) => storage.read(key, z.array(rowSchema)) ?? []));
    this.unread = storage.read(UNREAD_KEY, z.string()) ?? '';
    this.nextId = (this.rows.at(-1)?.id ?? -1) + 1;
    makeObservable<this, 'change' | 'setUnread'>(this, {
      rows: observableRef,
      unread: observableRef,
      change: action,
      setUnread: action,
    });
  }

  /** The text of the pasted rows that are still here. */
  get text(): string {
    const sources = this.pasted.map(({ recipient }) => recipient.source);
    return [this.unread, ...sources].join('\n\n').trim();
  }

  get pasted(): OrderRow[] {
    return this.rows.filter(({ sheet }) => !sheet);
  }

  /** False, and nothing changes, when the list would grow too long. */
  add({ orders, unread }: Reading): boolean {
    if (this.rows.length + orders.length > MAX_PASTED_ORDERS) return false;
    this.setUnread(this.rows.length > 0 ? `${this.unread}\n${unread}` : unread);
    this.put(orders.map((order) => this.newRow(order)));
    return true;
  }

  /** As `add`, for `text` after she edited it. Rows whose words stayed keep her corrections. */
  replacePasted({ orders, unread }: Reading): boolean {
    const { pasted } = this;
    if (this.rows.length - pasted.length + orders.length > MAX_PASTED_ORDERS) return false;
    const bySource = groupBy(pasted, ({ recipient }) => recipient.source);
    const rows = orders.map(
      (order) => bySource.get(order.recipient.source)?.shift() ?? this.newRow(order),
    );
    this.setUnread(unread);
    this.change(pasted, rows);
    return true;
  }

  /** Stores changed rows, or puts removed ones back in their places. */
  put(rows: OrderRow[]): void {
    this.change(rows, rows);
  }

  remove(rows: OrderRow[]): void {
    this.change(rows, []);
  }

  private newRow(order: OrderDraft): OrderRow {
    return { ...order, id: this.nextId++, isMeantAgain: false };
  }

  private setUnread(unread: string): void {
    this.unread = unread.trim();
    void this.storage.write(UNREAD_KEY, this.unread);
  }

  private change(leaving: OrderRow[], coming: OrderRow[]): void {
    const ids = new Set(leaving.map(({ id }) => id));
    this.rows = inOrder([...this.rows.filter(({ id }) => !ids.has(id)), ...coming]);

    const stored = groupBy(this.rows, keyOf);
    for (const key of new Set([...leaving, ...coming].map(keyOf))) {
      const rows = stored.get(key);
      void (rows ? this.storage.write(key, rows) : this.storage.remove(key));
    }
  }
}
