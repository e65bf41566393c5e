import type { TrackingEventInput } from '@huoyuan/contract/tracking';
import { merchantMay } from '@huoyuan/domain/shipping-stages';
import type { Handler, RefusalOf } from '../kernel/handler';
import { isRefusal, refuse } from '../kernel/refusal';
import { deliverOrders } from '../order-state/fulfil-orders';
import { lockOrders } from '../order-state/lock-orders';
import { announceChange } from '../order-state/order-effects';
import { giveNumber, type MerchantWork } from './give-numbers';
import { recordTrackingEvent } from './tracking-events';

async function addEvent(
  work: MerchantWork,
  orderId: string,
  input: TrackingEventInput,
): Promise<RefusalOf<'addTracking'> | null> {
  const [order] = await lockOrders(work.db, { ids: [orderId], sellerId: work.caller.merchantId });
  if (!order) return refuse('notFound');
  if (!merchantMay('track', order)) return refuse('orderMoved', { state: order.state });

  const event = await recordTrackingEvent(work, { orderId, parcelId: orderId }, input);
  if (isRefusal(event)) return event;

  if (event.kind === 'delivered') await deliverOrders(work, [order], 'merchant');
  announceChange(work, [order]);
  return null;
}

export const addTracking: Handler<'addTracking'> = async (
  work,
  { orderId, carrier, trackingNo, ...event },
) => {
  const refusal = trackingNo && (await giveNumber(work, { orderId, carrier, trackingNo }, 'ships'));
  if (refusal) return refusal;
  if (!event.kind && !event.text) return {};
  return (await addEvent(work, orderId, event)) ?? {};
};
