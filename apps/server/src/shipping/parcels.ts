import { unique } from '@huoyuan/domain/collections';
import { formatAddress } from '@huoyuan/domain/postal-address';
import type { Parcel } from '@huoyuan/domain/shipments';
import { stageOf } from '@huoyuan/domain/shipping-stages';
import { after, DAY } from '@huoyuan/domain/time';
import { anyOf } from '../database/rows';
import type { Reading } from '../kernel/handler';
import { type OrderRow, ordersOf } from './merchant-orders';

export const PARCEL_COLUMNS = ['id', 'state', 'addressSnapshot', 'carrier', 'trackingNo'] as const;

/** Carriers issue a number again in the end, so an old order does not hold on to it. */
const NUMBER_HELD = 90 * DAY;

export function toParcel(order: Pick<OrderRow, (typeof PARCEL_COLUMNS)[number]>): Parcel {
  const { id, state, addressSnapshot: address, carrier, trackingNo } = order;
  const recipientKey = [
    address.name,
    address.phone,
    address.phoneExtension,
    formatAddress(address),
  ].join('\n');
  return { id, stage: stageOf(state), recipientKey, carrier, trackingNo };
}

/** The shop's parcels that already bear any of these numbers. */
export async function loadHolders(
  { db, now }: Reading,
  merchantId: string,
  rows: { trackingNo: string }[],
): Promise<Parcel[]> {
  const orders = await ordersOf(db, merchantId)
    .select(PARCEL_COLUMNS)
    .where('trackingNo', '=', anyOf(unique(rows.map((row) => row.trackingNo))))
    .where('shippedAt', '>', after(now, -NUMBER_HELD))
    .execute();
  return orders.map(toParcel);
}
