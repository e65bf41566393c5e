import type { Db } from '../database/database';
import type { ShippedParcel } from '../logistics/parcel';
import { type Waybill, waybillSchema } from '../shipping/waybill';
import { returnsOfOrder } from './party-returns';
import { loadSales, parcelOf } from './present-returns';
import type { ReturnRow } from './tables';

function itemsOf({ exchangeVariant, qty }: ReturnRow, title: string): ShippedParcel['items'] {
  return [{ title, variant: exchangeVariant ?? '', qty }];
}

/** The exchanges that were shipped for an order. */
export async function exchangeParcels(db: Db, orderId: string): Promise<ShippedParcel[]> {
  const sent = (await returnsOfOrder(db, orderId)).filter(({ state }) => state === 'exchanged');
  if (sent.length === 0) return [];
  const saleOf = await loadSales(db, sent);
  return sent.flatMap((request) => {
    const { id, lineId, closedAt: shippedAt, exchangeDeliveredAt: receivedAt } = request;
    const number = parcelOf(request.exchangeCarrier, request.exchangeTrackingNo);
    const items = itemsOf(request, saleOf(lineId).title);
    return number && shippedAt ? { ...number, id, shippedAt, receivedAt, items } : [];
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
