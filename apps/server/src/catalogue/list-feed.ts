import { MAX_COUNTED_ARRIVALS } from '@huoyuan/contract/endpoints/catalogue';
import type { Section } from '@huoyuan/domain/sections';
import { after, beijingDay, DAY, startOfBeijingDay } from '@huoyuan/domain/time';
import { type RawBuilder, sql } from 'kysely';
import { PAGE_LIMIT, toPage } from '../database/paging';
import { prepareList, type Slot } from '../database/prepared';
import type { Handler } from '../kernel/handler';
import { type CardRow, selectCards, toCard } from './product-cards';

interface FeedArgs {
  today: string;
  cursor: string | undefined;
}

/** Written out, because a plan can use the partial indexes only if it knows the value. */
const onSale = sql<boolean>`status = 'published'`;

/** Each has an index. A product can be in several sections. */
const belongsTo: Record<Section, (slot: Slot<FeedArgs>) => RawBuilder<boolean>> = {
  new: () => sql`true`,
  // `offset 0` has today's deals found first and then sorted, so that past deals cost nothing.
  deal: (slot) => sql`deal_days @> array[${slot('today')}] offset 0`,
  brand: () => sql`is_brand`,
  factory: () => sql`section = 'factory'`,
};

const place = sql`(published_at, id)`;

/** A product keeps its place in the feeds for good, so its id serves as a cursor. */
function placeOf(productId: unknown): RawBuilder<unknown> {
  return sql`(select published_at, id from products where id = ${productId})`;
}

const selectPage = prepareList<{ section: Section; isFirst: boolean }, FeedArgs, CardRow>(
  (db, { section, isFirst }, slot) => {
    const newestFirst = sql`order by published_at desc, id desc`;
    // The page takes the table's name, so that SKUs are summed up for its products alone.
    return sql`(
      with products as (
        select * from (select * from products where ${belongsTo[section](slot)}) as in_section
        where ${onSale}
          and ${isFirst ? sql`true` : sql`${place} < ${placeOf(slot('cursor'))}`}
        ${newestFirst} limit ${sql.lit(PAGE_LIMIT)}
      )
      ${selectCards(db).modifyEnd(newestFirst)}
    )`;
  },
);

export const listFeed: Handler<'listFeed'> = async ({ db, now }, { section, cursor }) => {
  const today = beijingDay(now);
  const rows = await selectPage(db, { section, isFirst: !cursor }, { today, cursor });
  const cards = rows.map((row) => toCard(row, now));
  const dayEndsAt = after(startOfBeijingDay(today), DAY);
  return { ...toPage(cards, (last) => last.id), now, dayEndsAt };
};

export const countNewArrivals: Handler<'countNewArrivals'> = async ({ db }, { newestId }) => {
  let arrivals = db
    .selectFrom('products')
    .select('id')
    .where(onSale)
    .orderBy('publishedAt', 'desc')
    .limit(MAX_COUNTED_ARRIVALS);
  if (newestId) arrivals = arrivals.where(place, '>', placeOf(newestId));
  return { count: (await arrivals.execute()).length };
};
