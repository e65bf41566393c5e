import type { Carrier } from '@huoyuan/domain/carriers';
import type { OrderRow } from '../order-state/order-rows';

/** Something shipped to an order's recipient: the order itself, or an exchange. */
export interface ShippedParcel {
  /** What its tracking events have as `parcelId`. */
  id: string;
  carrier: Carrier;
  trackingNo: string;
  shippedAt: Date;
  /** When somebody said that it arrived. Null while only the clock has, for it may be lost. */
  receivedAt: Date | null;
  items: { title: string; variant: string; qty: number }[];
}

/** The order's own parcel, or none before it ships. */
export function ownParcel(order: OrderRow, items: ShippedParcel['items']): ShippedParcel[] {
  const { id, carrier, trackingNo, shippedAt, deliveredAt, autoDeliverAt } = order;
  if (!carrier || !trackingNo || !shippedAt) return [];
  const wasReported = deliveredAt && autoDeliverAt && deliveredAt < autoDeliverAt;
  return [
    { id, carrier, trackingNo, shippedAt, receivedAt: wasReported ? deliveredAt : null, items },
  ];
}
