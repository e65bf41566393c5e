import type { ReturnAction } from '@huoyuan/domain/return-actions';
import type { ReturnMove } from '@huoyuan/domain/returns';
import type { Caller, Handler, RefusalOf, Reply } from '../kernel/handler';
import { isRefusal } from '../kernel/refusal';
import type { Work } from '../kernel/work';
import { moveReturn } from './move-return';
import { lockPartyReturn, partyOf } from './party-returns';

type Step = (
  work: Work & { caller: Caller },
  input: { returnId: string; reason?: string },
) => Promise<Reply<'approveReturn'> | RefusalOf<'approveReturn'>>;

function step(action: ReturnAction, to: ReturnMove): Step {
  return async (work, { returnId, reason: rejectionReason = null }) => {
    const locked = await lockPartyReturn(work, returnId, action);
    if (isRefusal(locked)) return locked;
    await moveReturn(work, locked, { to, by: partyOf(work.caller), changes: { rejectionReason } });
    return {};
  };
}

export const approveReturn: Handler<'approveReturn'> = step('approve', 'approved');
export const rejectReturn: Handler<'rejectReturn'> = step('reject', 'rejected');
export const withdrawReturn: Handler<'withdrawReturn'> = step('withdraw', 'withdrawn');
export const receiveReturn: Handler<'receiveReturn'> = step('receive', 'received');
export const refundReturn: Handler<'refundReturn'> = step('refund', 'refunded');
