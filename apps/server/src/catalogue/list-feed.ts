import { MAX_COUNTED_ARRIVALS } from '@huoyuan/contract/endpoints/catalogue';
import type { Section } from '@huoyuan/domain/sections';
import { after, beijingDay, DAY, startOfBeijingDay } from '@huoyuan/domain/time';
import { type RawBuilder, sql } from 'kysely';
import { PAGE_LIMIT, toPage } from '../database/paging';
import type { Handler } from '../kernel/handler';
import { selectCards, toCard } from './product-cards';

/** Each is also the condition of a partial index. A product can be in several sections. */
const belongsTo: Record<Section, (today: string) => RawBuilder<boolean>> = {
  new: () => sql`true`,
  deal: (today) => sql`deal_days <> '{}' and deal_days @> array[${today}]`,
  brand: () => sql`is_brand`,
  factory: () => sql`section = 'factory'`,
};

const place = sql`(published_at, id)`;

/** A product keeps its place in the feeds for good, so its id serves as a cursor. */
function placeOf(productId: string): RawBuilder<unknown> {
  return sql`(select published_at, id from products where id = ${productId})`;
}

export const listFeed: Handler<'listFeed'> = async ({ db, now }, { section, cursor }) => {
  const today = beijingDay(now);
  let feed = selectCards(db)
    .where('status', '=', 'published')
    .where(belongsTo[section](today))
    .orderBy('publishedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_LIMIT);
  if (cursor) feed = feed.where(place, '<', placeOf(cursor));

  const cards = (await feed.execute()).map((row) => toCard(row, now));
  const dayEndsAt = after(startOfBeijingDay(today), DAY);
  return { ...toPage(cards, (last) => last.id), now, dayEndsAt };
};

export const countNewArrivals: Handler<'countNewArrivals'> = async ({ db }, { newestId }) => {
  let arrivals = db
    .selectFrom('products')
    .select('id')
    .where('status', '=', 'published')
    .orderBy('publishedAt', 'desc')
    .limit(MAX_COUNTED_ARRIVALS);
  if (newestId) arrivals = arrivals.where(place, '>', placeOf(newestId));
  return { count: (await arrivals.execute()).length };
};
