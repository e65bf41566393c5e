import { after, MINUTE } from '@huoyuan/domain/time';
import type { Handler } from '../kernel/handler';
import { EVERY_HOUR, forEachDue, type Job } from '../kernel/jobs';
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

/** A request that was admitted just before a deletion can still write just after it. */
export const eraseAgain: Job = {
  schedule: EVERY_HOUR,
  async run(services) {
    const due = await services.db
      .selectFrom('users')
      .leftJoin('merchants', 'merchants.userId', 'users.id')
      .select(['users.id as userId', 'merchants.id as merchantId'])
      .where('eraseAgainAt', '<=', services.clock.now())
      .execute();
    await forEachDue(services, 'eraseAgain', due, (owner) =>
      transact(services, async (work) => {
        await work.db
          .updateTable('users')
          .set({ eraseAgainAt: null })
          .where('id', '=', owner.userId)
          .execute();
        await eraseUser(work, owner);
      }),
    );
  },
};
