import { buyerActions } from '@huoyuan/domain/buyer-orders';
import { groupBy, idsOf, lookUpById } from '@huoyuan/domain/collections';
import { isLate } from '@huoyuan/domain/order-states';
import { anyOf } from '../database/rows';
import type { Reading, Reply } from '../kernel/handler';
import { ownParcel } from '../logistics/parcel';
import { loadLatestSteps } from '../logistics/parcel-steps';
import { thumbnailPath } from '../media/media-paths';
import type { OrderRow } from '../order-state/order-rows';
import { refundProgress } from '../refunds/refund-progress';

/** Orders as their buyer sees them, in three statements however many there are. */
export async function presentOwnOrders(
  { db, now }: Reading,
  orders: OrderRow[],
): Promise<Reply<'listOrders'>['items']> {
  if (orders.length === 0) return [];
  const ids = anyOf(idsOf(orders));
  const [allLines, latestSteps, extras] = await Promise.all([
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
  ]);
  const lines = groupBy(
    allLines.map((line) => ({ ...line, image: thumbnailPath(line.imageKey) })),
    (line) => line.orderId,
  );
  const extrasOf = lookUpById(extras);

  return orders.map((order) => ({
    ...order,
    ...extrasOf(order.id),
    actions: buyerActions(order, now),
    late: isLate(order, now),
    recipient: order.addressSnapshot,
    lines: lines.get(order.id) ?? [],
    latestStep: latestSteps.get(order.id) ?? null,
  }));
}
