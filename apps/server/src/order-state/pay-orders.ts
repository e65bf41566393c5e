import { idsOf, unique } from '@huoyuan/domain/collections';
import { after, HOUR } from '@huoyuan/domain/time';
import { anyOf } from '../database/rows';
import type { Work } from '../kernel/work';
import { cancelOrders } from './cancel-orders';
import type { LockedOrder } from './lock-orders';
import { moveOrders } from './move-orders';
import { tellMerchants } from './order-effects';

/** Starts the dispatch clock. An order whose shop was suspended meanwhile is refunded at once. */
export async function payOrders(work: Work, orders: LockedOrder[]): Promise<void> {
  const paid = await moveOrders(work, orders, {
    to: 'paid',
    by: 'system',
    changes: ({ dispatchHours }) => ({
      paidAt: work.now,
      dispatchBy: after(work.now, dispatchHours * HOUR),
    }),
  });
  await tellMerchants(work, 'order_new', paid);

  const suspendedShops = await work.db
    .selectFrom('merchants')
    .select('id')
    .where('id', '=', anyOf(unique(paid.map((order) => order.merchantId))))
    .where('suspendedAt', 'is not', null)
    .execute();
  const stranded = paid.filter((order) => idsOf(suspendedShops).includes(order.merchantId));
  await cancelOrders(work, stranded, 'shop_suspended');
}
