import type { ProductCard } from '@huoyuan/contract/endpoints/catalogue';
import type { Cents } from '@huoyuan/domain/money';
import { type Flags, type ListedSection, sectionOf } from '@huoyuan/domain/sections';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Db } from '../database/database';
import { anyOf } from '../database/rows';
import type { Tables } from '../database/tables';
import type { Reading } from '../kernel/handler';
import { thumbnailPath } from '../media/media-paths';

interface Offer {
  price: Cents;
  pricesDiffer: boolean;
  soldOut: boolean;
}

export interface CardRow extends Omit<ProductCard, 'thumbnailPath' | 'section'>, Flags {
  section: ListedSection;
  imageKey: string | null;
}

/** What a product's SKUs come to. Those in stock count, or all of them when none is. */
const offer = sql<Offer>`(
  select coalesce(min(price) filter (where stock > 0), min(price)) as price,
    coalesce(
      min(price) filter (where stock > 0) < max(price) filter (where stock > 0),
      min(price) < max(price)
    ) as prices_differ,
    max(stock) = 0 as sold_out
  from skus
  where product_id = products.id and archived_at is null
)`.as('offer');

/** Selects what `toCard` needs, from products of any status. Narrow it, join it, or add columns. */
export function selectCards(
  db: Db,
): SelectQueryBuilder<Tables & { offer: Offer }, 'products' | 'offer', CardRow> {
  return db
    .selectFrom('products')
    .crossJoinLateral(offer)
    .select([
      'products.id',
      'products.title',
      'products.section',
      'products.isBrand',
      'products.dealDays',
      'products.originalPrice',
      'products.returnsAllowed',
      'products.dispatchHours',
      'products.forwardAllowed',
      'offer.price',
      'offer.pricesDiffer',
      'offer.soldOut',
      sql<string | null>`products.image_keys[1]`.as('imageKey'),
      sql<boolean>`products.free_ship_excluded_regions = '{}'`.as('freeShipping'),
    ]);
}

export function toCard(row: CardRow, now: Date): ProductCard {
  return {
    id: row.id,
    title: row.title,
    // Only a product that is off sale can be without an image.
    thumbnailPath: row.imageKey ? thumbnailPath(row.imageKey) : '',
    section: sectionOf(row, now),
    price: row.price,
    pricesDiffer: row.pricesDiffer,
    originalPrice: row.originalPrice,
    soldOut: row.soldOut,
    freeShipping: row.freeShipping,
    returnsAllowed: row.returnsAllowed,
    dispatchHours: row.dispatchHours,
    forwardAllowed: row.forwardAllowed,
  };
}

/** The cards of those of some products that are on sale, in the order of the ids. */
export async function loadCards(
  { db, now }: Pick<Reading, 'db' | 'now'>,
  productIds: readonly string[],
): Promise<ProductCard[]> {
  const rows = await selectCards(db)
    .where('products.id', '=', anyOf(productIds))
    .where('products.status', '=', 'published')
    .execute();
  const cards = new Map(rows.map((row) => [row.id, toCard(row, now)]));
  return productIds.flatMap((id) => cards.get(id) ?? []);
}
