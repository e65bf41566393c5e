import { setImmediate } from 'node:timers/promises';
import type { DraftFields } from '@huoyuan/contract/address-draft';
import type { OrderDraft } from '@huoyuan/contract/order-draft';
import type { WholeSheet } from '../sheets/read-sheet';
import type { OrderCells } from './order-columns';
import { type HeldRow, isStatus, stoppingStatus } from './order-status';
import { isOrder, joinCells, namesNobody, type Products, readOrderRow } from './read-order-row';

/** Other requests get their turn after this many rows. */
const ROWS_PER_TURN = 100;

/** 卖家备注 or 团长备注 may be private, so it is offered for the note and not put there. */
const OF_REMARK = /备注|留言|附言|note|remark|comment|memo/i;

/** Sorts a sheet's rows into orders, orders that their status holds back, and other lines. */
export async function readOrderRows(
  { rows, others }: WholeSheet<keyof OrderCells>,
  products: Products,
): Promise<{ orders: OrderDraft[]; held: HeldRow[]; unread: string[] }> {
  const statuses = others.filter(isStatus);
  const remarks = others.filter(({ header }) => OF_REMARK.test(header));
  const orders: OrderDraft[] = [];
  const held: HeldRow[] = [];
  const unread: string[] = [];
  let above: DraftFields | null = null;
  let aboveAt = 0;
  for (const [at, row] of rows.entries()) {
    if (at % ROWS_PER_TURN === ROWS_PER_TURN - 1) await setImmediate();
    if (!isOrder(row.cells)) {
      unread.push(joinCells(Object.values(row.cells)));
      continue;
    }
    const order = readOrderRow(row, products, above);
    const { recipient } = order;
    if (!namesNobody(row.cells)) [above, aboveAt] = [recipient.fields, at];
    const remarked = remarks.map(({ cells }) => cells[at] ?? '');
    recipient.leftover = joinCells([recipient.leftover, ...remarked]);

    // Under merged cells, a row's status stands beside its recipient.
    const merged = statuses.filter(({ cells }) => !cells[at]);
    const status = stoppingStatus(statuses, at) ?? stoppingStatus(merged, aboveAt);
    if (status) held.push({ status, name: above?.name || `#${row.line}` });
    else orders.push(order);
  }
  return { orders, held, unread: unread.filter(Boolean) };
}
