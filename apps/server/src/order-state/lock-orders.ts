import type { OrderState } from '@huoyuan/domain/order-states';
import type { SelectQueryBuilder } from 'kysely';
import type { Db, Tx } from '../database/database';
import { prepareShapes, type Slot } from '../database/prepared';
import { anyOf } from '../database/rows';
import type { Tables } from '../database/tables';
import { isSeenByMerchant, type OrderRow } from './order-rows';

interface Seller {
  merchantUserId: string;
}

export type LockedOrder = OrderRow & Seller;

const MOVING_COLUMNS = [
  'id',
  'checkoutId',
  'userId',
  'merchantId',
  'state',
  'dispatchHours',
  'total',
  'refundTotal',
  'paidAt',
  'autoDeliverAt',
] as const;

/** As much of a locked order as a move needs, so that a batch of thousands need load no more. */
export type MovableOrder = Pick<OrderRow, (typeof MOVING_COLUMNS)[number]> & Seller;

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
type Values = Required<OrderFilter>;

function selectLocked(
  db: Db,
  given: Criterion[],
  slot: Slot<Values>,
): SelectQueryBuilder<Tables, 'orders' | 'merchants', Seller> {
  return db
    .selectFrom('orders')
    .innerJoin('merchants', 'merchants.id', 'orders.merchantId')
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
    .forNoKeyUpdate('orders');
}

const selectWhole = prepareShapes((db, given: Criterion[], slot: Slot<Values>) =>
  selectLocked(db, given, slot).selectAll('orders'),
);

const selectMovable = prepareShapes((db, given: Criterion[], slot: Slot<Values>) =>
  selectLocked(db, given, slot).select(MOVING_COLUMNS.map((column) => `orders.${column}` as const)),
);

function givenIn(filter: OrderFilter): Criterion[] {
  return (Object.keys(filter) as Criterion[]).filter((criterion) => filter[criterion]);
}

/** Locks orders in id order, after any checkout and before any return or SKU. */
export function lockOrders(db: Tx, filter: OrderFilter): Promise<LockedOrder[]> {
  return selectWhole(db, givenIn(filter), filter as Values);
}

/** The same lock, for a command that only moves the orders on or cancels them. */
export function lockOrdersToMove(db: Tx, filter: OrderFilter): Promise<MovableOrder[]> {
  return selectMovable(db, givenIn(filter), filter as Values);
}
