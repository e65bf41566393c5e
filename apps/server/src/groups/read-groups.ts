import { groupStateAt, mayJoin } from '@huoyuan/domain/group-buy';
import { idsOf } from '@huoyuan/domain/collections';
import { sql } from 'kysely';
import { PAGE_LIMIT, toPage } from '../database/paging';
import { anyOf } from '../database/rows';
import type { Handler, Reading, Reply } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { thumbnailPath } from '../media/media-paths';
import { inviteUrl } from './invite-page';
import { selectGroups } from './select-groups';

export const getGroup: Handler<'getGroup'> = async (reading, { groupId }) => {
  const [group] = await describeGroups(reading, reading.caller.userId, [groupId]);
  return group ?? refuse('notFound');
};

export const listGroups: Handler<'listGroups'> = async (reading, { scope, cursor }) => {
  const { db, now, caller } = reading;
  const places = db.selectFrom('groupPlaces').select('groupId as id');
  const mine = places.where('userId', '=', caller.userId).where('state', '!=', sql.lit('given_up'));
  const unpaid = places.where('userId', '=', caller.userId).where('state', '=', sql.lit('held'));
  // A group is shown to strangers once somebody has paid, and while its goods can be had.
  const open = selectGroups(db)
    .clearSelect()
    .select('groupBuys.id')
    .where('groupBuys.state', '=', sql.lit('open'))
    .where('expiresAt', '>', now)
    .where('products.status', '=', 'published')
    .where('skus.archivedAt', 'is', null)
    .where('skus.stock', '>', 0)
    .where('groupBuys.id', 'in', places.where('state', '=', 'paid'));

  let listed = db.selectFrom({ open, mine, unpaid }[scope].as('listed')).select('id');
  if (cursor) listed = listed.where('id', '<', cursor);
  const ids = idsOf(await listed.orderBy('id', 'desc').limit(PAGE_LIMIT).execute());
  return toPage(await describeGroups(reading, caller.userId, ids), (last) => last.id);
};

async function describeGroups(
  { db, now, settings }: Reading,
  userId: string,
  groupIds: string[],
): Promise<Reply<'getGroup'>[]> {
  const rows = await selectGroups(db)
    .leftJoin('groupPlaces as mine', (join) =>
      join
        .onRef('mine.groupId', '=', 'groupBuys.id')
        .on('mine.userId', '=', userId)
        .on('mine.state', '!=', sql.lit('given_up')),
    )
    .select(['mine.id as placeId', 'mine.checkoutId', 'mine.state as placeState'])
    .select(sql<string | null>`mine.sale -> 'address' ->> 'name'`.as('recipientName'))
    .where('groupBuys.id', '=', anyOf(groupIds))
    .orderBy('groupBuys.id', 'desc')
    .execute();

  return rows.map(({ placeId, checkoutId, placeState, recipientName, ...group }) => {
    const state = groupStateAt(group, group.members.length, now);
    const isPaid = placeState === 'paid';
    const orderId = state === 'succeeded' ? placeId : null;
    return {
      ...group,
      state,
      now,
      thumbnailPath: thumbnailPath(group.imageKey),
      inviteUrl: inviteUrl(settings, group.id),
      myPlace: checkoutId ? { checkoutId, isPaid, recipientName, orderId } : null,
      actions: { join: mayJoin({ ...group, state, hasPlace: checkoutId !== null }) },
    };
  });
}
