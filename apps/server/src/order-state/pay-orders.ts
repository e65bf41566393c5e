import { after, HOUR } from '@huoyuan/domain/time';
import type { Tx } from '../database/database';
import { prepareShapes, type Slot } from '../database/prepared';
import { anyIdOf } from '../database/rows';
import type { Work } from '../kernel/work';
import { cancelOrders } from './cancel-orders';
import { lockOrdersToMove } from './lock-orders';
import { moveOrders } from './move-orders';
import { tellMerchants } from './order-effects';

type Which = { checkoutId: string } | { ids: string[] };

/** Starts the dispatch clock. An order whose shop was suspended meanwhile is refunded at once. */
export async function payOrders(work: Work, which: Which): Promise<void> {
  const [suspendedShops, orders] = await Promise.all([
    holdShops(work.db, which),
    lockOrdersToMove(work.db, which),
  ]);
  const paid = await moveOrders(work, orders, {
    to: 'paid',
    by: 'system',
    changes: ({ dispatchHours }) => ({
      paidAt: work.now,
      dispatchBy: after(work.now, dispatchHours * HOUR),
    }),
  });
  await tellMerchants(work, 'order_new', paid);

  const stranded = paid.filter((order) => suspendedShops.includes(order.merchantId));
  await cancelOrders(work, stranded, 'shop_suspended');
}

const selectShops = prepareShapes((db, by: 'id' | 'checkoutId', slot: Slot<{ ids: string[] }>) => {
  const sellers = db
    .selectFrom('orders')
    .select('merchantId')
    .where(by, '=', anyIdOf(slot('ids')));
  return db
    .selectFrom('merchants')
    .select(['id', 'suspendedAt'])
    .where('id', 'in', sellers)
    .orderBy('id')
    .forShare();
});

/**
 * Gives those of the orders' shops that are suspended. Shops are locked after a group or checkout
 * and before any order, so a suspension either is seen here or waits and finds the orders paid.
 */
async function holdShops(db: Tx, which: Which): Promise<string[]> {
  const shops = await ('ids' in which
    ? selectShops(db, 'id', which)
    : selectShops(db, 'checkoutId', { ids: [which.checkoutId] }));
  return shops.flatMap(({ id, suspendedAt }) => (suspendedAt ? id : []));
}
