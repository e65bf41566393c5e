import { EVERY_HOUR, forEachDue, type Job } from '../kernel/jobs';
import { transact } from '../kernel/work';
import { eraseUser } from './erase-user';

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
