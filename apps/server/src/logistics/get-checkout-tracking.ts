import { groupBy, idsOf } from '@huoyuan/domain/collections';
import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { loadOrderLines } from '../order-state/order-rows';
import { ownOrders } from '../orders/own-orders';
import { exchangeParcels } from '../returns/exchange-parcels';
import { recipientOf } from './customer-parcels';

export const getCheckoutTracking: Handler<'getCheckoutTracking'> = async (
  { db, caller },
  { checkoutId },
) => {
  const orders = await ownOrders(db, caller.userId)
    .selectAll()
    .where('checkoutId', '=', checkoutId)
    .orderBy('id')
    .execute();
  if (orders.length === 0) return refuse('notFound');

  const live = orders.filter(({ state }) => state !== 'cancelled');
  const lines = groupBy(await loadOrderLines(db, live), (line) => line.orderId);
  const exchanges = groupBy(await exchangeParcels(db, idsOf(live)), (parcel) => parcel.orderId);
  const byCustomer = [...groupBy(live, (order) => order.addressId).values()].flat();
  return {
    orders: byCustomer.flatMap((order) => {
      const { id, carrier, trackingNo } = order;
      const recipient = recipientOf(order);
      return [
        { recipient, items: lines.get(id) ?? [], carrier, trackingNo, isExchange: false },
        ...(exchanges.get(id) ?? []).map((parcel) => ({ ...parcel, recipient, isExchange: true })),
      ];
    }),
  };
};
