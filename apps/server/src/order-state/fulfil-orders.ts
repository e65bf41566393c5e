import { AUTO_DELIVERY, type OrderActor } from '@huoyuan/domain/order-states';
import { after } from '@huoyuan/domain/time';
import type { Work } from '../kernel/work';
import { settleStock } from '../stock/move-stock';
import type { LockedOrder, MovableOrder } from './lock-orders';
import { moveOrders } from './move-orders';
import { tellBuyers, unitsOf } from './order-effects';

export type NumberedOrder = MovableOrder & Pick<LockedOrder, 'carrier' | 'trackingNo'>;

export function acceptOrders<Order extends MovableOrder>(
  work: Work,
  orders: Order[],
): Promise<Order[]> {
  return moveOrders(work, orders, { to: 'accepted', by: 'merchant' });
}

/** Ships each order under the carrier and number set on it, accepting it first where need be. */
export async function shipOrders(work: Work, orders: NumberedOrder[]): Promise<void> {
  if (orders.length === 0) return;
  const unaccepted = orders.filter((order) => order.state === 'paid');
  const others = orders.filter((order) => order.state !== 'paid');

  await moveOrders(work, [...others, ...(await acceptOrders(work, unaccepted))], {
    to: 'shipped',
    by: 'merchant',
    changes: ({ carrier, trackingNo }) => ({
      carrier,
      trackingNo,
      shippedAt: work.now,
      autoDeliverAt: after(work.now, AUTO_DELIVERY),
    }),
  });
  await tellBuyers(work, 'order_shipped', orders);
  await settleStock(work, 'consume', await unitsOf(work.db, orders));
}

/**
 * Delivery counts from when the server learns of it, or from the automatic deadline if that came
 * first. No event's own time is used, so a backdated one cannot shorten the return window.
 */
export async function deliverOrders(
  work: Work,
  orders: MovableOrder[],
  by: OrderActor,
): Promise<void> {
  await moveOrders(work, orders, {
    to: 'delivered',
    by,
    changes: ({ autoDeliverAt }) => ({
      deliveredAt: autoDeliverAt && autoDeliverAt < work.now ? autoDeliverAt : work.now,
    }),
  });
}
