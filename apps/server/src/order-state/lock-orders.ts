import type { OrderState } from '@huoyuan/domain/order-states';
import type { Tx } from '../database/database';
import { prepareShapes, type Slot } from '../database/prepared';
import { anyOf } from '../database/rows';
import { isSeenByMerchant, type OrderRow } from './order-rows';

export interface LockedOrder extends OrderRow {
  merchantUserId: string;
}

/** An order must match all that is given. */
interface OrderFilter {
  ids?: string[];
  checkoutId?: string;
  states?: readonly OrderState[];
  buyerId?: string;
  /** Matches only what this merchant may see. */
  sellerId?: string;
}

type Criterion = keyof OrderFilter;

const selectOrders = prepareShapes((db, given: Criterion[], slot: Slot<Required<OrderFilter>>) =>
  db
    .selectFrom('orders')
    .innerJoin('merchants', 'merchants.id', 'orders.merchantId')
    .selectAll('orders')
    .select('merchants.userId as merchantUserId')
    .where((row) => {
      const conditions = {
        ids: row('orders.id', '=', anyOf(slot('ids'))),
        checkoutId: row('checkoutId', '=', slot('checkoutId')),
        states: row('state', '=', anyOf(slot('states'))),
        buyerId: row('orders.userId', '=', slot('buyerId')),
        sellerId: isSeenByMerchant(slot('sellerId')),
      };
      return row.and(given.map((criterion) => conditions[criterion]));
    })
    .orderBy('orders.id')
    .forNoKeyUpdate('orders'),
);

/** Locks orders in id order, after any checkout and before any return or SKU. */
export function lockOrders(db: Tx, filter: OrderFilter): Promise<LockedOrder[]> {
  const given = (Object.keys(filter) as Criterion[]).filter((criterion) => filter[criterion]);
  return selectOrders(db, given, filter as Required<OrderFilter>);
}
