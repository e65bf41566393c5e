import { groupActions, groupStateAt } from '@huoyuan/domain/group-buy';
import { sql } from 'kysely';
import { anyOf } from '../database/rows';
import type { Reading, Reply } from '../kernel/handler';
import { thumbnailPath } from '../media/media-paths';
import { inviteUrl } from './invite-page';
import { selectGroups } from './select-groups';

/** Groups as one reseller sees them, newest first. */
export async function presentGroups(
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
      actions: groupActions({ ...group, state }, checkoutId !== null),
    };
  });
}
