import type { OrderState } from '@huoyuan/domain/order-states';
import type { Tx } from '../database/database';
import { anyOf } from '../database/rows';
import type { OrderRow } from './order-rows';

export interface LockedOrder extends OrderRow {
  merchantUserId: string;
}

/** An order must match all that is given. */
interface OrderFilter {
  ids?: string[];
  numbers?: string[];
  checkoutId?: string;
  states?: readonly OrderState[];
  buyerId?: string;
  /** Matches only what this merchant may see, which is never an unpaid order. */
  sellerId?: string;
}

/** Locks orders in id order, after any checkout and before any return or SKU. */
export function lockOrders(db: Tx, filter: OrderFilter): Promise<LockedOrder[]> {
  const { ids, numbers, checkoutId, states, buyerId, sellerId } = filter;
  let orders = db
    .selectFrom('orders')
    .innerJoin('merchants', 'merchants.id', 'orders.merchantId')
    .selectAll('orders')
    .select('merchants.userId as merchantUserId');
  if (ids) orders = orders.where('orders.id', '=', anyOf(ids));
  if (numbers) orders = orders.where('number', '=', anyOf(numbers));
  if (checkoutId) orders = orders.where('checkoutId', '=', checkoutId);
  if (states) orders = orders.where('state', '=', anyOf(states));
  if (buyerId) orders = orders.where('orders.userId', '=', buyerId);
  if (sellerId) orders = orders.where('merchantId', '=', sellerId).where('paidAt', 'is not', null);
  return orders.orderBy('orders.id').forNoKeyUpdate('orders').execute();
}
