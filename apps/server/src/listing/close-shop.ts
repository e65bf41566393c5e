import { idsOf } from '@huoyuan/domain/collections';
import { TO_SHIP_STATES } from '@huoyuan/domain/order-states';
import { expireShopGroups } from '../groups/expire-groups';
import type { Work } from '../kernel/work';
import { cutStream } from '../live/end-live-session';
import { cancelOrders } from '../order-state/cancel-orders';
import { lockOrdersToMove } from '../order-state/lock-orders';
import { takeOffSale } from './publish-product';

/** Returns the shop's name. */
export async function markShop(
  { db }: Work,
  merchantId: string,
  suspendedAt: Date | null,
): Promise<string> {
  const { shopName } = await db
    .updateTable('merchants')
    .set({ suspendedAt })
    .where('id', '=', merchantId)
    .returning('shopName')
    .executeTakeFirstOrThrow();
  return shopName;
}

/** Ends a shop's trade, and counts the products and orders that this touched. */
export async function closeShop(
  work: Work,
  merchantId: string,
): Promise<{ shopName: string; takenOffSale: number; refunded: number }> {
  // Groups first, as in a payment, which holds its group while it waits for the shop.
  await expireShopGroups(work, merchantId);
  const shopName = await markShop(work, merchantId, work.now);
  await cutStream(work, { merchantId });
  // No more can become paid meanwhile, because `payOrders` waits for the shop's lock.
  const unshipped = await lockOrdersToMove(work.db, {
    sellerId: merchantId,
    states: TO_SHIP_STATES,
  });
  const onSale = await work.db
    .selectFrom('products')
    .select('id')
    .where((row) => row.and({ merchantId, status: 'published' }))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  // This locks SKUs, which come after their products.
  await cancelOrders(work, unshipped, 'shop_suspended');
  await takeOffSale(work, idsOf(onSale));
  return { shopName, takenOffSale: onSale.length, refunded: unshipped.length };
}
