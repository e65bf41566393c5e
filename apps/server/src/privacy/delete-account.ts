import { after, MINUTE } from '@huoyuan/domain/time';
import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { sessionsEnded } from '../kernel/topics';
import { transact } from '../kernel/work';
import { closeShop } from '../listing/close-shop';
import { eraseUser } from './erase-user';
import { findOpenBusiness } from './open-business';

const LONGEST_REQUEST = 10 * MINUTE;

export const deleteAccount: Handler<'deleteAccount'> = (context) =>
  transact(context, async (work) => {
    const { caller } = context;
    // This takes her lock too, so she buys nothing between the check and the commit.
    await work.db
      .updateTable('users')
      .set({ deletedAt: work.now, eraseAgainAt: after(work.now, LONGEST_REQUEST) })
      .where('id', '=', caller.userId)
      .execute();

    const open = await findOpenBusiness(work, caller);
    if (open.length > 0) return refuse('businessOpen', { open });

    // Also refunds whoever has paid the shop since the check.
    if (caller.merchantId) await closeShop(work, caller.merchantId);
    await eraseUser(work, caller);
    work.publish(sessionsEnded(caller.userId), null);
    return {};
  });
