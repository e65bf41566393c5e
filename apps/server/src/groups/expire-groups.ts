import { sql } from 'kysely';
import { EVERY_MINUTE, forEachDue, type Job } from '../kernel/jobs';
import { jobWanted } from '../kernel/topics';
import { transact, type Work } from '../kernel/work';
import { lockGroup } from './lock-group';
import { settleGroup } from './settle-group';

export const expireGroups: Job = {
  schedule: EVERY_MINUTE,
  async run(services) {
    const due = await services.db
      .selectFrom('groupBuys')
      .select('id')
      .where('state', '=', sql.lit('open'))
      .where('expiresAt', '<=', services.clock.now())
      .execute();

    await forEachDue(services, 'expireGroups', due, ({ id }) =>
      transact(services, async (work) => {
        const group = await lockGroup(work.db, id);
        if (group?.state === 'open') await settleGroup(work, group);
      }),
    );
  },
};

/** Ends the time of a suspended shop's open groups, whose members are then refunded. */
export async function expireShopGroups(work: Work, merchantId: string): Promise<void> {
  await work.db
    .updateTable('groupBuys')
    .set({ expiresAt: work.now })
    .where('state', '=', sql.lit('open'))
    .where('merchantId', '=', merchantId)
    .execute();
  work.publish(jobWanted, 'expireGroups');
}
