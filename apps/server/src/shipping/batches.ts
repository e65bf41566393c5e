import { MAX_BATCH_ORDERS } from '@huoyuan/contract/endpoints/shipping';
import { idsOf, unique } from '@huoyuan/domain/collections';
import { sql } from 'kysely';
import type { Db, Tx } from '../database/database';
import { anyOf } from '../database/rows';
import type { MovableOrder } from '../order-state/move-orders';
import type { OrderQuery } from '../order-state/order-rows';
import { ordersAt, ordersOf } from './merchant-orders';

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
  const owner = sql<string>`(select user_id from merchants where id = ${merchantId})`;
  const orders = await ordersOf(db, merchantId)
    .select(['id', 'state', 'userId', 'merchantId', 'paidAt', 'autoDeliverAt'])
    .select(owner.as('merchantUserId'))
    .where('id', '=', anyOf(ids))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return orders.length === unique(ids).length ? orders : null;
}
