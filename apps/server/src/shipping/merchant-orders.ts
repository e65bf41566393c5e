import { groupBy, idsOf } from '@huoyuan/domain/collections';
import { isLate } from '@huoyuan/domain/order-states';
import { merchantActions, type ShippingStage, STAGE_STATES } from '@huoyuan/domain/shipping-stages';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { Db } from '../database/database';
import { anyOf, literals } from '../database/rows';
import type { Tables } from '../database/tables';
import type { Reading, Reply } from '../kernel/handler';
import { thumbnailPath } from '../media/media-paths';

export type OrderRow = Selectable<Tables['orders']>;
export type OrderQuery = SelectQueryBuilder<Tables, 'orders', object>;

const LINE_COLUMNS = [
  'id',
  'orderId',
  'skuId',
  'title',
  'variant',
  'itemCode',
  'imageKey',
  'qty',
  'unitPrice',
] as const;
type Line = Pick<Tables['orderLines'], (typeof LINE_COLUMNS)[number]>;

/** Every read starts here, since a merchant never sees an order that was not paid. */
export function ordersOf(db: Db, merchantId: string): OrderQuery {
  return db
    .selectFrom('orders')
    .where('merchantId', '=', merchantId)
    .where('paidAt', 'is not', null);
}

export function ordersAt(db: Db, merchantId: string, stage: ShippingStage): OrderQuery {
  return ordersOf(db, merchantId).where('state', 'in', literals(STAGE_STATES[stage]));
}

export function loadLines(db: Db, orders: { id: string }[]): Promise<Line[]> {
  return db
    .selectFrom('orderLines')
    .select(LINE_COLUMNS)
    .where('orderId', '=', anyOf(idsOf(orders)))
    .orderBy('id')
    .execute();
}

export async function presentOrders(
  { db, now }: Reading,
  orders: OrderRow[],
): Promise<Reply<'listMerchantOrders'>['items']> {
  const lines = groupBy(await loadLines(db, orders), (line) => line.orderId);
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
