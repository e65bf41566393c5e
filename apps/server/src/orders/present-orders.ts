import type { Order } from '@huoyuan/contract/endpoints/orders';
import { buyerActions } from '@huoyuan/domain/buyer-orders';
import { checkoutActions } from '@huoyuan/domain/checkout';
import { groupBy, idsOf, lookUpById } from '@huoyuan/domain/collections';
import { isLate } from '@huoyuan/domain/order-states';
import { anyOf } from '../database/rows';
import type { Reading, Reply } from '../kernel/handler';
import { ownParcel } from '../logistics/parcel';
import { loadLatestSteps } from '../logistics/parcel-steps';
import { thumbnailPath } from '../media/media-paths';
import type { OrderRow } from '../order-state/order-rows';
import { refundProgress } from '../refunds/refund-progress';

/** By checkout, for those that were cancelled unpaid. Most pages have none, and need no statement. */
async function loadPutBackVerdicts(
  { db, now }: Reading,
  orders: OrderRow[],
): Promise<Map<string, Order['actions']['putBack']>> {
  const abandoned = orders.filter(({ state, paidAt }) => state === 'cancelled' && paidAt === null);
  if (abandoned.length === 0) return new Map();
  const checkouts = await db
    .selectFrom('checkouts')
    .selectAll()
    .where('id', '=', anyOf(abandoned.map((order) => order.checkoutId)))
    .execute();
  return new Map(checkouts.map((each) => [each.id, checkoutActions(each, now).putBack]));
}

/** Orders as their buyer sees them, in at most four statements however many there are. */
export async function presentOwnOrders(
  reading: Reading,
  orders: OrderRow[],
): Promise<Reply<'listOrders'>['items']> {
  if (orders.length === 0) return [];
  const { db, now } = reading;
  const ids = anyOf(idsOf(orders));
  const [allLines, latestSteps, extras, putBack] = await Promise.all([
    db.selectFrom('orderLines').selectAll().where('orderId', '=', ids).orderBy('id').execute(),
    loadLatestSteps(
      db,
      orders.flatMap((order) => ownParcel(order, [])),
    ),
    db
      .selectFrom('orders')
      .innerJoin('merchants', 'merchants.id', 'orders.merchantId')
      .select(['orders.id', 'shopName', ...refundProgress('orderId', 'orders.id')])
      .where('orders.id', '=', ids)
      .execute(),
    loadPutBackVerdicts(reading, orders),
  ]);
  const lines = groupBy(
    allLines.map((line) => ({ ...line, image: thumbnailPath(line.imageKey) })),
    (line) => line.orderId,
  );
  const extrasOf = lookUpById(extras);

  return orders.map((order) => ({
    ...order,
    ...extrasOf(order.id),
    actions: {
      ...buyerActions(order, now),
      putBack: putBack.get(order.checkoutId) ?? 'notCancelled',
    },
    late: isLate(order, now),
    recipient: order.addressSnapshot,
    lines: lines.get(order.id) ?? [],
    latestStep: latestSteps.get(order.id) ?? null,
  }));
}
