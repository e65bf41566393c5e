import type { ReturnAction } from '@huoyuan/domain/return-actions';
import type { ReturnMove } from '@huoyuan/domain/returns';
import type { Caller, Handler, RefusalOf, Reply } from '../kernel/handler';
import { isRefusal, refuse } from '../kernel/refusal';
import type { Work } from '../kernel/work';
import { moveReturn } from './move-return';
import { lockPartyReturn, partyOf } from './party-returns';

type Step = (
  work: Work & { caller: Caller },
  input: { returnId: string; reason?: string },
) => Promise<Reply<'rejectReturn'> | RefusalOf<'rejectReturn'>>;

function step(action: ReturnAction, to: ReturnMove): Step {
  return async (work, { returnId, reason: rejectionReason = null }) => {
    const locked = await lockPartyReturn(work, returnId, action);
    if (isRefusal(locked)) return locked;
    await moveReturn(work, locked, { to, by: partyOf(work.caller), changes: { rejectionReason } });
    return {};
  };
}

export const approveReturn: Handler<'approveReturn'> = async (work, { returnId, unlessShort }) => {
  const locked = await lockPartyReturn(work, returnId, 'approve');
  if (isRefusal(locked)) return locked;
  const { kind } = await moveReturn(work, locked, { to: 'approved', by: 'merchant' });
  // Only the reservation knows for sure, and a refusal rolls the approval back.
  return unlessShort && kind !== locked.request.kind ? refuse('exchangeShort') : {};
};

export const rejectReturn: Handler<'rejectReturn'> = step('reject', 'rejected');
export const withdrawReturn: Handler<'withdrawReturn'> = step('withdraw', 'withdrawn');
export const receiveReturn: Handler<'receiveReturn'> = step('receive', 'received');
export const refundReturn: Handler<'refundReturn'> = step('refund', 'refunded');
