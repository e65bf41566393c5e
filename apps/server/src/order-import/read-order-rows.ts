import { setImmediate } from 'node:timers/promises';
import type { OrderDraft } from '@huoyuan/contract/order-draft';
import type { WholeSheet } from '../sheets/read-sheet';
import type { OrderCells } from './order-columns';
import { statusReader } from './order-status';
import { isOrder, joinCells, namesNobody, type Products, readOrderRow } from './read-order-row';

/** Other requests get their turn after this many rows. */
const ROWS_PER_TURN = 100;

/** 卖家备注 or 团长备注 may be private, so it is offered for the note and not put there. */
const OF_REMARK = /备注|留言|附言|note|remark|comment|memo/i;

/** Sorts a sheet's rows into orders and other lines. */
export async function readOrderRows(
  { rows, others }: WholeSheet<keyof OrderCells>,
  products: Products,
): Promise<{ orders: OrderDraft[]; unread: string }> {
  const statusOf = statusReader(others);
  const remarks = others.filter(({ header }) => OF_REMARK.test(header));
  const orders: OrderDraft[] = [];
  const unread: string[] = [];
  let named: OrderDraft | undefined;
  for (const [at, { line, cells }] of rows.entries()) {
    if (at % ROWS_PER_TURN === ROWS_PER_TURN - 1) await setImmediate();
    if (!isOrder(cells)) {
      unread.push(joinCells(Object.values(cells)));
      continue;
    }
    const row = { line, cells, status: statusOf(at) };
    const order = readOrderRow(row, products, namesNobody(cells) ? named : undefined);
    if (!namesNobody(cells)) named = order;
    const remarked = remarks.map((column) => column.cells[at] ?? '');
    order.recipient.leftover = joinCells([order.recipient.leftover, ...remarked]);
    orders.push(order);
  }
  return { orders, unread: unread.filter(Boolean).join('\n') };
}
