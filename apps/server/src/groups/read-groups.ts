import { idsOf } from '@huoyuan/domain/collections';
import { groupActions, groupStateAt } from '@huoyuan/domain/group-buy';
import { type RawBuilder, sql } from 'kysely';
import { PAGE_LIMIT, toPage } from '../database/paging';
import { anyOf } from '../database/rows';
import type { Handler, Reading, Reply } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { skuIsOnSale } from '../listing/sale-columns';
import { thumbnailPath } from '../media/media-paths';
import { inviteUrl } from './invite-page';
import { selectGroups } from './select-groups';

export const getGroup: Handler<'getGroup'> = async (reading, { groupId }) => {
  const [group] = await describeGroups(reading, reading.caller.userId, [groupId]);
  return group ?? refuse('notFound');
};

/**
 * A group is shown to strangers once somebody has paid, and while its goods can be had. As joins,
 * this would be worked out for every open group. As a subquery it stops when the page is full.
 */
function isShown(now: Date): RawBuilder<boolean> {
  return sql`(
    select expires_at > ${now} and ${skuIsOnSale} and stock > 0
      and (select bool_or(state = 'paid') from group_places where group_id = group_buys.id)
    from skus join products on products.id = product_id where skus.id = sku_id
  )`;
}

export const listGroups: Handler<'listGroups'> = async (reading, { scope, cursor }) => {
  const { db, now, caller } = reading;
  const hers = db
    .selectFrom('groupPlaces')
    .select('groupId as id')
    .where('userId', '=', caller.userId);
  const mine = hers.where('state', '!=', sql.lit('given_up'));
  const unpaid = hers.where('state', '=', sql.lit('held'));
  const open = db
    .selectFrom('groupBuys')
    .select('id')
    .where('state', '=', sql.lit('open'))
    .where(isShown(now));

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
      actions: groupActions({ ...group, state }, checkoutId !== null),
    };
  });
}
