import { DISPUTE_WAIT } from '@huoyuan/domain/returns';
import { after } from '@huoyuan/domain/time';
import { updateRows } from '../database/rows';
import type { Handler } from '../kernel/handler';
import { isRefusal } from '../kernel/refusal';
import { lockPartyReturn } from './party-returns';
import { tellOthers } from './return-effects';

/** Without it, a made-up number or an empty box would earn a refund in ten days. */
export const disputeReturn: Handler<'disputeReturn'> = async (work, { returnId, reason }) => {
  const locked = await lockPartyReturn(work, returnId, 'dispute');
  if (isRefusal(locked)) return locked;

  const dueAt = after(locked.request.dueAt ?? work.now, DISPUTE_WAIT);
  await updateRows(work.db, 'returnRequests', [{ id: returnId, disputeReason: reason, dueAt }]);
  await tellOthers(work, locked, 'return_disputed', 'merchant');
  return {};
};
