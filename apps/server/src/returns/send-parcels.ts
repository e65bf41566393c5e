import { type Carrier, suggestCarrier } from '@huoyuan/domain/carriers';
import type { Party } from '@huoyuan/domain/return-actions';
import { updateRows } from '../database/rows';
import type { Handler } from '../kernel/handler';
import { isRefusal, refuse } from '../kernel/refusal';
import type { Work } from '../kernel/work';
import { announceChange } from '../shipping/announce-change';
import { loadHolders, toParcel } from '../shipping/parcels';
import { recordTrackingEvent } from '../shipping/tracking-events';
import { moveReturn } from './move-return';
import { type LockedReturn, lockPartyReturn } from './party-returns';
import { tellOthers } from './return-effects';

/** The buyer sends the goods back, and the merchant sends the exchange. */
const PARCELS = {
  buyer: { to: 'returning', carrier: 'returnCarrier', number: 'returnTrackingNo' },
  merchant: { to: 'exchanged', carrier: 'exchangeCarrier', number: 'exchangeTrackingNo' },
} as const;

/** The first number moves the request on. A correction moves nothing, not even a deadline. */
async function numberParcel(
  work: Work,
  locked: LockedReturn,
  by: Party,
  given: { trackingNo: string; carrier?: Carrier },
): Promise<void> {
  const { request } = locked;
  const { to, ...column } = PARCELS[by];
  const { trackingNo, carrier = suggestCarrier(trackingNo) ?? 'other' } = given;
  const changes = { [column.carrier]: carrier, [column.number]: trackingNo };
  if (request.state !== to) return moveReturn(work, locked, { to, by, changes });

  if (request[column.carrier] === carrier && request[column.number] === trackingNo) return;
  await updateRows(work.db, 'returnRequests', [{ ...changes, id: request.id }]);
  await tellOthers(work, locked, 'return_tracking_corrected', by);
}

export const sendReturn: Handler<'sendReturn'> = async (work, { returnId, ...number }) => {
  const locked = await lockPartyReturn(work, returnId, 'sendBack');
  if (isRefusal(locked)) return locked;
  await numberParcel(work, locked, 'buyer', number);
  return {};
};

export const sendExchange: Handler<'sendExchange'> = async (work, { returnId, ...number }) => {
  const locked = await lockPartyReturn(work, returnId, 'sendExchange');
  if (isRefusal(locked)) return locked;

  const { recipientKey } = toParcel(locked.order);
  const holders = await loadHolders(work, work.caller.merchantId, [number]);
  if (holders.some((holder) => holder.recipientKey !== recipientKey)) return refuse('sharedNumber');

  await numberParcel(work, locked, 'merchant', number);
  return {};
};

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
  announceChange(work, [order]);
  return {};
};
