import { phonesOf } from '../kernel/topics';
import type { Work } from '../kernel/work';
import type { LockedOrder } from '../order-state/lock-orders';

/** For a change that moves no state, and so is pushed by nothing else. */
export function announceChange(work: Work, orders: LockedOrder[]): void {
  for (const userId of new Set(orders.flatMap((order) => [order.userId, order.merchantUserId]))) {
    work.publish(phonesOf(userId), { type: 'ordersChanged' });
  }
}
