import { groupBy } from '@huoyuan/domain/collections';
import { isLate } from '@huoyuan/domain/order-states';
import { merchantActions } from '@huoyuan/domain/shipping-stages';
import type { Reading, Reply } from '../kernel/handler';
import { thumbnailPath } from '../media/media-paths';
import { loadOrderLines, type OrderRow } from '../order-state/order-rows';

export async function presentMerchantOrders(
  { db, now }: Reading,
  orders: OrderRow[],
): Promise<Reply<'listMerchantOrders'>['items']> {
  const lines = groupBy(await loadOrderLines(db, orders), (line) => line.orderId);
  return orders.map((order) => ({
    ...order,
    actions: merchantActions(order),
    dispatchBy: order.dispatchBy as Date,
    late: isLate(order, now),
    recipient: order.addressSnapshot,
    lines: (lines.get(order.id) ?? []).map((line) => ({
      ...line,
      image: thumbnailPath(line.imageKey),
    })),
  }));
}
