import { idsOf } from '@huoyuan/domain/collections';
import { type RawBuilder, sql } from 'kysely';
import { newestFirst, toPage } from '../database/paging';
import type { Handler } from '../kernel/handler';
import { skuIsOnSale } from '../listing/sale-columns';
import { presentGroups } from './present-groups';

/**
 * A group is shown to strangers once somebody has paid, and while its goods can be had at a
 * discount. As joins, this would be worked out for every open group. As a subquery it stops when the
 * page is full.
 */
function isShown(now: Date): RawBuilder<boolean> {
  return sql`(
    select expires_at > ${now} and ${skuIsOnSale} and stock > 0
      and group_buys.group_price < skus.price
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

  const listed = db.selectFrom({ open, mine, unpaid }[scope].as('listed')).select('id');
  const ids = idsOf(await newestFirst(listed, 'id', cursor).execute());
  return toPage(await presentGroups(reading, caller.userId, ids), (last) => last.id);
};
