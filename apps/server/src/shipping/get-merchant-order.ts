import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { ordersOf } from './merchant-orders';
import { presentMerchantOrders } from './present-orders';
import { loadTrackingEvents } from './tracking-events';

export const getMerchantOrder: Handler<'getMerchantOrder'> = async (context, { orderId }) => {
  const { db, caller } = context;
  const rows = await ordersOf(db, caller.merchantId)
    .selectAll()
    .where('id', '=', orderId)
    .execute();
  const [order] = await presentMerchantOrders(context, rows);
  if (!order) return refuse('notFound');

  const history = await db
    .selectFrom('orderHistory')
    .select(['state', 'createdAt as time'])
    .where('orderId', '=', orderId)
    .where('state', '!=', 'pending_payment')
    .orderBy('position', 'desc')
    .execute();
  return { ...order, history, events: await loadTrackingEvents(db, orderId) };
};
