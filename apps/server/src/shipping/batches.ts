import { MAX_BATCH_ORDERS } from '@huoyuan/contract/endpoints/shipping';
import { idsOf, unique } from '@huoyuan/domain/collections';
import type { Db, Tx } from '../database/database';
import { lockOrdersToMove, type MovableOrder } from '../order-state/lock-orders';
import type { OrderQuery } from '../order-state/order-rows';
import { ordersAt } from './merchant-orders';

/** What a batch that names no orders stands for. */
export function dueFirst(db: Db, merchantId: string): OrderQuery {
  return ordersAt(db, merchantId, 'toShip')
    .orderBy('dispatchBy')
    .orderBy('id')
    .limit(MAX_BATCH_ORDERS);
}

export async function fetchIds(orders: OrderQuery): Promise<string[]> {
  return idsOf(await orders.select('id').execute());
}

/** Locks orders in id order. Null where any of them is not this merchant's to see. */
export async function lockBatch(
  db: Tx,
  merchantId: string,
  ids: string[],
): Promise<MovableOrder[] | null> {
  const orders = await lockOrdersToMove(db, { ids, sellerId: merchantId });
  return orders.length === unique(ids).length ? orders : null;
}
