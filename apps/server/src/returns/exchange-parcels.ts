import type { Db } from '../database/database';
import { anyOf } from '../database/rows';
import type { ShippedParcel } from '../logistics/parcel';
import { type Waybill, waybillSchema } from '../shipping/waybill';
import { loadSales, parcelOf } from './present-returns';
import type { ReturnRow } from './tables';

function itemsOf({ exchangeVariant, qty }: ReturnRow, title: string): ShippedParcel['items'] {
  return [{ title, variant: exchangeVariant ?? '', qty }];
}

/** The exchanges that were shipped for these orders, oldest first. */
export async function exchangeParcels(
  db: Db,
  orderIds: string[],
): Promise<(ShippedParcel & { orderId: string })[]> {
  const sent = await db
    .selectFrom('returnRequests')
    .selectAll()
    .where('orderId', '=', anyOf(orderIds))
    .where('state', '=', 'exchanged')
    .orderBy('id')
    .execute();
  if (sent.length === 0) return [];
  const saleOf = await loadSales(db, sent);
  return sent.flatMap((request) => {
    const { id, orderId, lineId, closedAt: shippedAt, exchangeDeliveredAt: receivedAt } = request;
    const number = parcelOf(request.exchangeCarrier, request.exchangeTrackingNo);
    const items = itemsOf(request, saleOf(lineId).title);
    return number && shippedAt ? { ...number, id, orderId, shippedAt, receivedAt, items } : [];
  });
}

export async function exchangeWaybills(db: Db, requests: ReturnRow[]): Promise<Waybill[]> {
  const saleOf = await loadSales(db, requests);
  return requests.map((request) => {
    const sale = saleOf(request.lineId);
    return waybillSchema.parse({
      number: request.number,
      recipient: sale.addressSnapshot,
      sender: { name: sale.senderName, phone: sale.senderPhone },
      items: itemsOf(request, sale.title),
      carrier: request.exchangeCarrier,
      trackingNo: request.exchangeTrackingNo,
    });
  });
}
