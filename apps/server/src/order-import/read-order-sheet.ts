import { setImmediate } from 'node:timers/promises';
import type { DraftFields } from '@huoyuan/contract/address-draft';
import { indexOrderables, type OrderDraft } from '@huoyuan/contract/order-draft';
import type { Handler } from '../kernel/handler';
import { isRefusal, refuse } from '../kernel/refusal';
import { readSheet } from '../sheets/read-sheet';
import { loadHerProductIds, loadOrderables } from './load-orderables';
import { orderLayout } from './order-columns';
import { isOrder, joinCells, namesNobody, readOrderRow } from './read-order-row';

/** Other requests get their turn after this many rows. */
const ROWS_PER_TURN = 100;

export const readOrderSheet: Handler<'readOrderSheet'> = async (
  { db, caller: { userId } },
  { source, productId },
) => {
  const rows = await readSheet(source, orderLayout);
  if (isRefusal(rows)) return rows;
  const productIds = productId ? [productId] : await loadHerProductIds(db, userId);
  const products = indexOrderables(await loadOrderables(db, userId, productIds));

  const orders: OrderDraft[] = [];
  const unread: string[] = [];
  let above: DraftFields | null = null;
  for (const row of rows) {
    if (!isOrder(row.cells)) {
      unread.push(joinCells(Object.values(row.cells)));
      continue;
    }
    const order = readOrderRow(row, products, above);
    if (!namesNobody(row.cells)) above = order.recipient.fields;
    orders.push(order);
    if (orders.length % ROWS_PER_TURN === 0) await setImmediate();
  }
  if (orders.length === 0) return refuse('sheetEmpty');

  // These two may be part of the address cell, so only now is it known whether they are missing.
  const columns = (['name', 'phone'] as const)
    .filter((name) => !rows.some(({ cells }) => cells[name]))
    .filter((name) => !orders.some(({ recipient }) => recipient.fields[name]))
    .map((name) => ({ name, header: orderLayout.headers[name][0] ?? name }));
  if (columns.length > 0) return refuse('sheetLacksColumns', { columns });

  return { orders, unread: unread.filter(Boolean).join('\n') };
};
