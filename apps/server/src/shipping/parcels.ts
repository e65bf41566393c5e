import { unique } from '@huoyuan/domain/collections';
import type { Parcel } from '@huoyuan/domain/shipments';
import { exchangeStage, stageOf } from '@huoyuan/domain/shipping-stages';
import { after, DAY } from '@huoyuan/domain/time';
import { sql } from 'kysely';
import type { Db } from '../database/database';
import { anyOf } from '../database/rows';
import type { Reading } from '../kernel/handler';
import { ordersOf } from './merchant-orders';

/** What a shop ships under a tracking number: an order, or an exchange of one. */
interface ShopParcel extends Parcel {
  orderId: string;
  returnId?: string;
  /** The order's or the request's, as the export has it. */
  number: string;
  recipientName: string;
  shippedAt: Date | null;
}

/** What parcels can be found by, as an order's column and as an exchange's. */
const EXCHANGE_COLUMNS = {
  id: 'request.id',
  number: 'request.number',
  trackingNo: 'request.exchangeTrackingNo',
} as const;

/** Carriers issue a number again in the end, so an old parcel does not hold on to it. */
const NUMBER_HELD = 90 * DAY;

/** Equal `jsonb` values have equal text, so the thousands of addresses in an import stay unparsed. */
const recipient = [
  sql<string>`address_snapshot::text`.as('recipientKey'),
  sql<string>`address_snapshot ->> 'name'`.as('recipientName'),
] as const;

export async function findParcels(
  db: Db,
  merchantId: string,
  by: keyof typeof EXCHANGE_COLUMNS,
  values: string[],
): Promise<ShopParcel[]> {
  const wanted = anyOf(unique(values));
  const orders = await ordersOf(db, merchantId)
    .select(['id', 'id as orderId', 'number', 'state', 'carrier', 'trackingNo', 'shippedAt'])
    .select(recipient)
    .where(by, '=', wanted)
    .execute();
  const exchanges = await db
    .selectFrom('returnRequests as request')
    .innerJoin('orders', 'orders.id', 'request.orderId')
    .select(['request.id', 'request.id as returnId', 'orderId', 'request.number', 'request.state'])
    .select(['exchangeCarrier as carrier', 'exchangeTrackingNo as trackingNo'])
    .select(['closedAt as shippedAt', 'exchangeDeliveredAt'])
    .select(recipient)
    .where('request.merchantId', '=', merchantId)
    .where(EXCHANGE_COLUMNS[by], '=', wanted)
    .execute();

  return [
    ...orders.map((order) => ({ ...order, stage: stageOf(order.state) })),
    ...exchanges.map((request) => ({ ...request, stage: exchangeStage(request) })),
  ];
}

/** The shop's parcels that already bear any of these numbers. */
export async function loadHolders(
  { db, now }: Reading,
  merchantId: string,
  rows: { trackingNo: string }[],
): Promise<Parcel[]> {
  const numbers = rows.map((row) => row.trackingNo);
  const heldSince = after(now, -NUMBER_HELD);
  const parcels = await findParcels(db, merchantId, 'trackingNo', numbers);
  return parcels.filter(({ shippedAt }) => shippedAt !== null && shippedAt > heldSince);
}
