import type { TrackingEventInput } from '@huoyuan/contract/tracking';
import { merchantMay } from '@huoyuan/domain/shipping-stages';
import type { Handler, RefusalOf } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { lockOrders } from '../order-state/lock-orders';
import { trackOrders } from './add-tracking-events';
import { giveNumber, type MerchantWork } from './give-numbers';

async function addEvent(
  work: MerchantWork,
  orderId: string,
  input: TrackingEventInput,
): Promise<RefusalOf<'addTracking'> | null> {
  const [order] = await lockOrders(work.db, { ids: [orderId], sellerId: work.caller.merchantId });
  if (!order) return refuse('notFound');
  if (!merchantMay('track', order)) return refuse('orderMoved', { state: order.state });

  return trackOrders(work, [order], input);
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
