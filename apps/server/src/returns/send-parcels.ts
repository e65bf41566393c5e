import { lockUser } from '../accounts/lock-user';
import type { Handler } from '../kernel/handler';
import { isRefusal, refuse } from '../kernel/refusal';
import { giveNumbers } from '../shipping/give-numbers';
import { numberParcel } from './number-parcel';
import { lockPartyReturn } from './party-returns';

export const sendReturn: Handler<'sendReturn'> = async (work, { returnId, ...number }) => {
  const locked = await lockPartyReturn(work, returnId, 'sendBack');
  if (isRefusal(locked)) return locked;
  await numberParcel(work, locked, 'buyer', number);
  return {};
};

export const sendExchange: Handler<'sendExchange'> = async (
  work,
  { returnId, trackingNo, carrier },
) => {
  // `giveNumbers` takes this lock, which comes before any order's.
  await lockUser(work.db, work.caller.userId);
  const locked = await lockPartyReturn(work, returnId, 'sendExchange');
  if (isRefusal(locked)) return locked;

  const number = { orderId: locked.order.id, returnId, trackingNo, carrier };
  const [given] = (await giveNumbers(work, [number], { replacing: true })) ?? [];
  return given?.outcome === 'sharedNumber' ? refuse('sharedNumber') : {};
};
