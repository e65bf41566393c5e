import { sql, type SqlBool } from 'kysely';
import { PAGE_LIMIT, toPage } from '../database/paging';
import type { Handler, Reading, Reply } from '../kernel/handler';
import type { OrderRow } from '../order-state/order-rows';
import { findOrders, newestOrders } from '../orders/find-orders';
import { ordersAt, ordersOf } from './merchant-orders';
import { presentMerchantOrders } from './present-orders';

async function presentPage(
  reading: Reading,
  rows: OrderRow[],
): Promise<Reply<'listMerchantOrders'>> {
  const { items, nextCursor } = toPage(rows, (last) => last.id);
  return { items: await presentMerchantOrders(reading, items), nextCursor };
}

export const listMerchantOrders: Handler<'listMerchantOrders'> = async (
  context,
  { stage, cursor },
) => {
  const { db, caller } = context;
  let orders = ordersAt(db, caller.merchantId, stage);
  if (stage !== 'toShip') return presentPage(context, await newestOrders(orders, cursor));

  if (cursor) {
    const deadline = ordersOf(db, caller.merchantId).select('dispatchBy').where('id', '=', cursor);
    orders = orders.where(sql<SqlBool>`(dispatch_by, id) > (${deadline}, ${cursor})`);
  }
  const byDeadline = orders.selectAll().orderBy('dispatchBy').orderBy('id').limit(PAGE_LIMIT);
  return presentPage(context, await byDeadline.execute());
};

export const searchMerchantOrders: Handler<'searchMerchantOrders'> = async (context, search) => {
  const all = ordersOf(context.db, context.caller.merchantId);
  return presentPage(context, await findOrders(all, { ...search, bySender: true }));
};
