import { sumBy } from '@huoyuan/domain/collections';
import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { loadTrackingEvents } from '../shipping/tracking-events';
import { findOwnOrder } from './own-orders';
import { presentOwnOrders } from './present-orders';

export const getOrder: Handler<'getOrder'> = async (context, { orderId }) => {
  const { db, caller } = context;
  const row = await findOwnOrder(db, caller.userId, orderId);
  if (!row) return refuse('notFound');

  const [[order], events, history, refunds, siblings] = await Promise.all([
    presentOwnOrders(context, [row]),
    loadTrackingEvents(db, orderId),
    db
      .selectFrom('orderHistory')
      .select(['state', 'actor', 'createdAt as time'])
      .where('orderId', '=', orderId)
      .orderBy('position', 'desc')
      .execute(),
    db
      .selectFrom('refunds')
      .select(['amount', 'createdAt', 'confirmedAt'])
      .where('orderId', '=', orderId)
      .orderBy('id', 'desc')
      .execute(),
    db.selectFrom('orders').select('state').where('checkoutId', '=', row.checkoutId).execute(),
  ]);
  if (!order) return refuse('notFound');

  const standsAsSold = row.state !== 'cancelled' && row.refundTotal === 0;
  const margin = sumBy(order.lines, (line) => line.qty * (line.resalePrice - line.unitPrice));
  return {
    ...row,
    ...order,
    margin: standsAsSold ? margin : null,
    checkoutOrderCount: siblings.filter(({ state }) => state !== 'cancelled').length,
    history,
    events,
    refunds,
  };
};
