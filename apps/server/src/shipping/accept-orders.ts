import { merchantMay } from '@huoyuan/domain/shipping-stages';
import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import type { Work } from '../kernel/work';
import * as fulfilment from '../order-state/fulfil-orders';
import type { MovableOrder } from '../order-state/lock-orders';
import { dueFirst, fetchIds, lockBatch } from './batches';

/** Passes over the orders that are no longer new, so that one buyer's cancel stops no batch. */
export function acceptNew(work: Work, orders: MovableOrder[]): Promise<MovableOrder[]> {
  return fulfilment.acceptOrders(
    work,
    orders.filter((order) => merchantMay('accept', order)),
  );
}

export const acceptOrders: Handler<'acceptOrders'> = async (work, { orderIds }) => {
  const { db, caller } = work;
  const ids =
    orderIds ?? (await fetchIds(dueFirst(db, caller.merchantId).where('state', '=', 'paid')));
  const orders = await lockBatch(db, caller.merchantId, ids);
  if (!orders) return refuse('notFound');
  return { accepted: (await acceptNew(work, orders)).length };
};
