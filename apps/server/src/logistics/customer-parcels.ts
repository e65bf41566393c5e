import { type CustomerParcel, customerParcelSchema } from '@huoyuan/contract/endpoints/logistics';
import type { Db } from '../database/database';
import type { Reading } from '../kernel/handler';
import { loadOrderLines, type OrderRow } from '../order-state/order-rows';
import { exchangeParcels } from '../returns/exchange-parcels';
import { loadTrackingEvents } from '../shipping/tracking-events';
import { ownParcel, type ShippedParcel } from './parcel';
import { stepsOf } from './parcel-steps';
import { trackingLink } from './tracking-link';

/** Everything that was shipped for an order. */
async function parcelsOf(db: Db, order: OrderRow): Promise<ShippedParcel[]> {
  const [lines, exchanges] = await Promise.all([
    loadOrderLines(db, [order]),
    exchangeParcels(db, [order.id]),
  ]);
  return [...ownParcel(order, lines), ...exchanges];
}

export function recipientOf({ addressSnapshot }: OrderRow): CustomerParcel['recipient'] {
  return { name: addressSnapshot.name, phoneEnding: addressSnapshot.phone.slice(-4) };
}

/** One of an order's parcels, parsed down to what a customer may see. */
export async function findCustomerParcel(
  { db, settings }: Reading,
  order: OrderRow,
  isWanted: (parcelId: string) => boolean,
): Promise<CustomerParcel | undefined> {
  const parcel = (await parcelsOf(db, order)).find(({ id }) => isWanted(id));
  if (!parcel) return undefined;
  return customerParcelSchema.parse({
    ...parcel,
    recipient: recipientOf(order),
    senderName: order.senderName,
    steps: stepsOf(parcel, await loadTrackingEvents(db, parcel.id)),
    link: trackingLink(settings, order.number, parcel.id),
  });
}
