import { canMove, type OrderActor, type OrderState } from '@huoyuan/domain/order-states';
import { insertRows, updateRows } from '../database/rows';
import { phonesOf } from '../kernel/topics';
import type { Work } from '../kernel/work';
import { askForRating } from '../listing/rate-shops';
import type { MovableOrder } from './lock-orders';
import type { OrderRow } from './order-rows';

type Changes = Partial<Omit<OrderRow, 'id' | 'state'>>;

interface Move<Order> {
  to: OrderState;
  by: OrderActor;
  /** The columns that change along with the state. */
  changes?: (order: Order) => Changes;
}

/**
 * The one place where an order's state changes. Callers refuse what may not happen, so an illegal
 * move here is a bug. Returns the orders as they now are.
 */
export async function moveOrders<Order extends MovableOrder>(
  work: Work,
  orders: Order[],
  { to, by, changes }: Move<Order>,
): Promise<Order[]> {
  const stuck = orders.find((order) => !canMove(order.state, to));
  if (stuck) throw new Error(`Order ${stuck.id} cannot move from ${stuck.state} to ${to}`);

  const updates = orders.map((order) => ({ id: order.id, state: to, ...changes?.(order) }));
  await updateRows(work.db, 'orders', updates);
  await writeHistory(work, updates, by);
  if (to === 'shipped' || to === 'cancelled') {
    const paid = orders.filter((order) => order.paidAt);
    await askForRating(work, paid);
  }

  const moved = orders.map((order, index) => ({ ...order, ...updates[index] }));
  for (const { userId, merchantUserId, paidAt } of moved) {
    work.publish(phonesOf(userId), { type: 'ordersChanged' });
    if (paidAt) work.publish(phonesOf(merchantUserId), { type: 'ordersChanged' });
  }
  return moved;
}

export function writeHistory(
  { db, now }: Work,
  orders: { id: string; state: OrderState }[],
  actor: OrderActor,
): Promise<void> {
  const entries = orders.map(({ id, state }) => ({ orderId: id, state, actor, createdAt: now }));
  return insertRows(db, 'orderHistory', entries);
}
