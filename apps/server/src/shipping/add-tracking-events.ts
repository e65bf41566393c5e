import type { TrackingEventInput } from '@huoyuan/contract/tracking';
import { merchantMay } from '@huoyuan/domain/shipping-stages';
import type { Handler } from '../kernel/handler';
import { isRefusal, type Refusal, refuse } from '../kernel/refusal';
import type { Work } from '../kernel/work';
import { deliverOrders } from '../order-state/fulfil-orders';
import type { MovableOrder } from '../order-state/lock-orders';
import { announceChange, tellBuyers } from '../order-state/order-effects';
import { lockBatch } from './batches';
import { recordTrackingEvent } from './tracking-events';

/** Adds an event to orders that are on their way, and delivers them if it says so. */
export async function trackOrders(
  work: Work,
  orders: MovableOrder[],
  input: TrackingEventInput,
): Promise<Refusal<'eventInFuture', undefined> | null> {
  const parcels = orders.map(({ id }) => ({ orderId: id, parcelId: id }));
  const event = await recordTrackingEvent(work, parcels, input);
  if (isRefusal(event)) return event;

  if (event.kind === 'delivered') await deliverOrders(work, orders, 'merchant');
  if (event.kind === 'problem') await tellBuyers(work, 'delivery_problem', orders);
  announceChange(work, orders);
  return null;
}

/** Passes over the orders that are not on their way, so that one buyer's receipt stops no batch. */
export const addTrackingEvents: Handler<'addTrackingEvents'> = async (
  work,
  { orderIds, ...event },
) => {
  const orders = await lockBatch(work.db, work.caller.merchantId, orderIds);
  if (!orders) return refuse('notFound');
  const onTheirWay = orders.filter((order) => merchantMay('track', order));
  return (await trackOrders(work, onTheirWay, event)) ?? { added: onTheirWay.length };
};
