import { updateRows } from '../database/rows';
import type { Handler } from '../kernel/handler';
import { isRefusal } from '../kernel/refusal';
import { announceChange } from '../order-state/order-effects';
import { recordTrackingEvent } from '../shipping/tracking-events';
import { lockPartyReturn } from './party-returns';
import { tellOthers } from './return-effects';

export const addExchangeTracking: Handler<'addExchangeTracking'> = async (
  work,
  { returnId, ...input },
) => {
  const locked = await lockPartyReturn(work, returnId, 'trackExchange');
  if (isRefusal(locked)) return locked;
  const { order } = locked;

  const event = await recordTrackingEvent(work, { orderId: order.id, parcelId: returnId }, input);
  if (isRefusal(event)) return event;

  if (event.kind === 'delivered') {
    await updateRows(work.db, 'returnRequests', [{ id: returnId, exchangeDeliveredAt: work.now }]);
  }
  if (event.kind === 'problem') await tellOthers(work, locked, 'exchange_problem', 'merchant');
  else announceChange(work, [order]);
  return {};
};
