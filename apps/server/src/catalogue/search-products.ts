import type { Category } from '@huoyuan/domain/categories';
import { type Cents, MAX_PRICE } from '@huoyuan/domain/money';
import { sql } from 'kysely';
import { PAGE_LIMIT, toPage } from '../database/paging';
import { prepareList } from '../database/prepared';
import type { Handler } from '../kernel/handler';
import { type CardRow, selectCards, toCard } from './product-cards';
import { fold, priceRangeTokens, requiredTokens, wordsOf } from './search-tokens';

const PAST_EVERY_POSITION = 2 ** 31 - 1;

export const searchProducts: Handler<'searchProducts'> = async ({ db, now }, input) => {
  const { category, freeShipping = false, returnsAllowed = false } = input;
  const words = wordsOf(fold(input.keyword));
  const lowest = input.minPrice ?? 0;
  const highest = input.maxPrice ?? MAX_PRICE;

  const required = requiredTokens(words, input);
  const byRequired = required.length > 0;
  const byPrice = !byRequired || lowest > 0 || highest < MAX_PRICE;
  const search: Search = {
    required,
    priceSpans: byPrice ? priceRangeTokens(lowest, highest) : [],
    patterns: words.map(containing),
    lowest,
    highest,
    category,
    freeShipping,
    returnsAllowed,
    before: Number(input.cursor ?? PAST_EVERY_POSITION),
  };

  const rows = await selectMatches(db, { byRequired, byPrice }, search);
  const { items, nextCursor } = toPage(rows, (last) => String(last.position));
  return { items: items.map((row) => toCard(row, now)), nextCursor };
};

function containing(word: string): string {
  return `%${word.replace(/[\\%_]/g, '\\$&')}%`;
}

/** Which kinds of token narrow the search. At least one does. */
interface Narrowing {
  byRequired: boolean;
  byPrice: boolean;
}

interface Search {
  required: number[];
  priceSpans: number[];
  patterns: string[];
  lowest: Cents;
  highest: Cents;
  category: Category | undefined;
  freeShipping: boolean;
  returnsAllowed: boolean;
  before: number;
}

/**
 * Walks the buckets from the newest, and stops once the page is full. A common word is thus sorted
 * within one bucket, and a rare one costs one index look-up for each.
 */
const selectMatches = prepareList<Narrowing, Search, CardRow & { position: number }>(
  (db, { byRequired, byPrice }, slot) => {
    const keys = sql`in_bucket(tokens, bucket)`;
    const candidates = sql`
      select product_id, position, bucket, text from search_entries
      where ${byRequired ? sql`${keys} @> in_bucket(${slot('required')}, walked)` : sql`true`}
        and ${byPrice ? sql`${keys} && in_bucket(${slot('priceSpans')}, walked)` : sql`true`}
    `;
    const card = selectCards(db).where(sql<boolean>`
      products.id = matches.product_id and status = 'published'
      and offer.price between ${slot('lowest')} and ${slot('highest')}
      and category = coalesce(${slot('category')}, category)
      and (free_ship_excluded_regions = '{}' or not ${slot('freeShipping')})
      and (returns_allowed or not ${slot('returnsAllowed')})
    `);
    const isUnseen = sql`position < ${slot('before')}`;
    // A subquery hides the value. Seeing it, PostgreSQL would plan every search anew, to no gain.
    const patterns = sql`(select ${slot('patterns')}::text[])::text[]`;

    // Each `offset 0` keeps its subquery whole. The plan is then nested loops in the order written,
    // which give the rows newest first; an outer `order by` would have to visit every bucket.
    return sql`(
      select card.*, matches.position
      from generate_series(
        (select bucket from search_entries where ${isUnseen} order by position desc limit 1), 0, -1
      ) as walked
      cross join lateral (
        select product_id, position from (${candidates} offset 0) as candidate
        where bucket = walked and ${isUnseen} and text like all (${patterns})
        order by position desc offset 0
      ) as matches
      cross join lateral (${card} offset 0) as card
      limit ${sql.lit(PAGE_LIMIT)}
    )`;
  },
);
