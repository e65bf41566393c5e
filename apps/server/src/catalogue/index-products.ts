import type { Category } from '@huoyuan/domain/categories';
import type { Cents } from '@huoyuan/domain/money';
import { sql } from 'kysely';
import type { Db } from '../database/database';
import { anyOf, insertRows } from '../database/rows';
import { fold, productTokens, wordsOf } from './search-tokens';

interface Searchable {
  id: string;
  title: string;
  itemCode: string;
  category: Category;
  freeShipExcludedRegions: string[];
  returnsAllowed: boolean;
  status: string;
}

export function searchEntryOf(
  product: Searchable,
  prices: Cents[],
): { productId: string; text: string; tokens: number[] } {
  const { category, returnsAllowed } = product;
  const freeShipping = product.freeShipExcludedRegions.length === 0;
  const facets = { category, returnsAllowed, freeShipping };
  const text = fold(`${product.title} ${product.itemCode}`);
  const tokens = product.status === 'published' ? productTokens(wordsOf(text), facets, prices) : [];
  return { productId: product.id, text, tokens };
}

/**
 * Brings search up to date with some locked products. Call it last in every transaction that saves,
 * publishes or unpublishes one. Sales need no call, since stock is read when searching.
 */
export async function indexProducts(db: Db, productIds: string[]): Promise<void> {
  const products = await db
    .selectFrom('products')
    .leftJoin('searchEntries', 'searchEntries.productId', 'products.id')
    .select(['id', 'title', 'itemCode', 'category', 'status'])
    .select(['freeShipExcludedRegions', 'returnsAllowed'])
    .select(sql<number>`coalesce(position, nextval('search_entries_position_seq'))`.as('position'))
    .select(
      sql<Cents[]>`array(
        select distinct price from skus where product_id = products.id and archived_at is null
      )`.as('prices'),
    )
    .where('id', '=', anyOf(productIds))
    .where('publishedAt', 'is not', null)
    .execute();

  await db.deleteFrom('searchEntries').where('productId', '=', anyOf(productIds)).execute();
  await insertRows(
    db,
    'searchEntries',
    products.map((row) => ({ ...searchEntryOf(row, row.prices), position: row.position })),
  );
}
