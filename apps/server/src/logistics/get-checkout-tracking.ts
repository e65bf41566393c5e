import { groupBy } from '@huoyuan/domain/collections';
import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { ownOrders } from '../orders/own-orders';
import { loadLines } from '../shipping/merchant-orders';
import { recipientOf } from './customer-parcels';

export const getCheckoutTracking: Handler<'getCheckoutTracking'> = async (
  { db, caller },
  { checkoutId },
) => {
  const orders = await ownOrders(db, caller.userId)
    .selectAll()
    .where('checkoutId', '=', checkoutId)
    .orderBy('id')
    .execute();
  if (orders.length === 0) return refuse('notFound');

  const live = orders.filter(({ state }) => state !== 'cancelled');
  const lines = groupBy(await loadLines(db, live), (line) => line.orderId);
  const byCustomer = [...groupBy(live, (order) => order.addressId).values()].flat();
  return {
    orders: byCustomer.map((order) => ({
      recipient: recipientOf(order),
      items: lines.get(order.id) ?? [],
      carrier: order.carrier,
      trackingNo: order.trackingNo,
    })),
  };
};
