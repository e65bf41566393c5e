import { buyerActions } from '@huoyuan/domain/buyer-orders';
import type { Db } from '../database/database';
import type { RefusalOf } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import type { Work } from '../kernel/work';
import { type LockedOrder, lockOrders } from '../order-state/lock-orders';
import type { OrderQuery, OrderRow } from '../order-state/order-rows';

/** Every read of a buyer's starts here. */
export function ownOrders(db: Db, userId: string): OrderQuery {
  return db.selectFrom('orders').where('userId', '=', userId);
}

export function findOwnOrder(db: Db, userId: string, id: string): Promise<OrderRow | undefined> {
  return ownOrders(db, userId).selectAll().where('id', '=', id).executeTakeFirst();
}

/** Locks her order, and refuses unless it allows the action now. */
export async function lockOwnOrder(
  { db, now, caller }: Work & { caller: { userId: string } },
  orderId: string,
  action: 'cancel' | 'correctAddress' | 'confirmReceipt',
): Promise<LockedOrder | RefusalOf<'cancelOrder'>> {
  const [order] = await lockOrders(db, { ids: [orderId], buyerId: caller.userId });
  if (!order) return refuse('notFound');
  const verdict = buyerActions(order, now)[action];
  return verdict === 'allowed' ? order : refuse('notAllowed', { reason: verdict });
}
