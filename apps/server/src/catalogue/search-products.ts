import { MAX_PRICE } from '@huoyuan/domain/money';
import { sql } from 'kysely';
import { PAGE_LIMIT, toPage } from '../database/paging';
import type { Handler } from '../kernel/handler';
import { type CardRow, selectCards, toCard } from './product-cards';
import { fold, priceRangeTokens, requiredTokens, wordsOf } from './search-tokens';

const PAST_EVERY_POSITION = 2 ** 31 - 1;

/**
 * Walks the buckets from the newest, and stops once the page is full. A common word is thus sorted
 * within one bucket, and a rare one costs one index look-up for each.
 */
export const searchProducts: Handler<'searchProducts'> = async ({ db, now }, input) => {
  const words = wordsOf(fold(input.keyword));
  const lowest = input.minPrice ?? 0;
  const highest = input.maxPrice ?? MAX_PRICE;
  const before = Number(input.cursor ?? PAST_EVERY_POSITION);

  const required = requiredTokens(words, input);
  const narrowing = [];
  if (required.length > 0) {
    narrowing.push(sql`in_bucket(tokens, bucket) @> in_bucket(${required}, walked)`);
  }
  if (required.length === 0 || lowest > 0 || highest < MAX_PRICE) {
    const spans = priceRangeTokens(lowest, highest);
    narrowing.push(sql`in_bucket(tokens, bucket) && in_bucket(${spans}, walked)`);
  }

  let card = selectCards(db)
    .where('products.id', '=', sql<string>`matches.product_id`)
    .where('status', '=', 'published')
    .where((row) => row.between('offer.price', lowest, highest));
  if (input.category) card = card.where('category', '=', input.category);
  if (input.freeShipping) card = card.where(sql<boolean>`free_ship_excluded_regions = '{}'`);
  if (input.returnsAllowed) card = card.where('returnsAllowed', '=', true);

  // Each `offset 0` keeps its subquery whole. The plan is then nested loops in the order written,
  // which give the rows newest first; an outer `order by` would have to visit every bucket.
  const { rows } = await sql<CardRow & { position: number }>`
    select card.*, matches.position
    from generate_series(
      (select bucket from search_entries where position < ${before} order by position desc limit 1),
      0, -1
    ) as walked
    cross join lateral (
      select product_id, position
      from (select * from search_entries where ${sql.join(narrowing, sql` and `)} offset 0) as entry
      where bucket = walked and position < ${before} and text like all (${words.map(containing)})
      order by position desc offset 0
    ) as matches
    cross join lateral (${card} offset ${sql.lit(0)}) as card
    limit ${PAGE_LIMIT}
  `.execute(db);

  const { items, nextCursor } = toPage(rows, (last) => String(last.position));
  return { items: items.map((row) => toCard(row, now)), nextCursor };
};

function containing(word: string): string {
  return `%${word.replace(/[\\%_]/g, '\\$&')}%`;
}
