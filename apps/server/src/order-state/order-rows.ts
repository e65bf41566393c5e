import { idsOf } from '@huoyuan/domain/collections';
import { type RawBuilder, type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import type { Db } from '../database/database';
import { anyOf } from '../database/rows';
import type { Tables } from '../database/tables';

export type OrderRow = Selectable<Tables['orders']>;
export type OrderQuery = SelectQueryBuilder<Tables, 'orders', object>;

/** A merchant sees his own orders, and never one that was not paid. */
export function isSeenByMerchant(merchantId: string | RawBuilder<string>): RawBuilder<boolean> {
  return sql`(merchant_id = ${merchantId} and paid_at is not null)`;
}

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

export function loadOrderLines(db: Db, orders: { id: string }[]): Promise<Line[]> {
  return db
    .selectFrom('orderLines')
    .select(LINE_COLUMNS)
    .where('orderId', '=', anyOf(idsOf(orders)))
    .orderBy('id')
    .execute();
}
