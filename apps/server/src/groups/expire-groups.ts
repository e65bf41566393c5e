import { idsOf } from '@huoyuan/domain/collections';
import { type ExpressionOrFactory, sql, type SqlBool } from 'kysely';
import { anyOf } from '../database/rows';
import type { Tables } from '../database/tables';
import { EVERY_MINUTE, forEachDue, type Job } from '../kernel/jobs';
import { jobWanted } from '../kernel/topics';
import { transact, type Work } from '../kernel/work';
import { lockGroup } from './lock-group';
import { settleGroup } from './settle-group';
import type { GroupRow } from './tables';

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

/** Ends the time of some open groups, whose members the job then refunds. Returns how many. */
async function expireEarly(
  work: Work,
  which: ExpressionOrFactory<Tables, 'groupBuys', SqlBool>,
): Promise<number> {
  const { db, now } = work;
  // In id order, because a suspension and a take-down can want the same groups.
  const running = await db
    .selectFrom('groupBuys')
    .select('id')
    .where('state', '=', sql.lit('open'))
    .where('expiresAt', '>', now)
    .where(which)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  await db
    .updateTable('groupBuys')
    .set({ expiresAt: now })
    .where('id', '=', anyOf(idsOf(running)))
    .execute();
  work.publish(jobWanted, 'expireGroups');
  return running.length;
}

export function expireShopGroups(work: Work, merchantId: string): Promise<number> {
  return expireEarly(work, (group) => group('merchantId', '=', merchantId));
}

export function expireProductGroups(work: Work, productId: string): Promise<number> {
  const skus = work.db.selectFrom('skus').select('id').where('productId', '=', productId);
  return expireEarly(work, (group) => group('skuId', 'in', skus));
}

/** A take-down misses a start or a payment that is in flight, so a locked group looks for itself. */
export async function expireIfTakenDown(work: Work, group: GroupRow): Promise<GroupRow> {
  const { takenDownAt } = await work.db
    .selectFrom('skus')
    .innerJoin('products', 'products.id', 'skus.productId')
    .select('takenDownAt')
    .where('skus.id', '=', group.skuId)
    .executeTakeFirstOrThrow();
  if (!takenDownAt) return group;

  await expireEarly(work, (row) => row('id', '=', group.id));
  return { ...group, expiresAt: work.now };
}
