import type { SelectionItem } from '@huoyuan/contract/endpoints/selection';
import type { Markup } from '@huoyuan/domain/markup';
import { sql } from 'kysely';
import { selectCards, toCard } from '../catalogue/product-cards';
import { anyOf } from '../database/rows';
import type { Reading } from '../kernel/handler';

interface LoadedItem extends SelectionItem {
  isSelected: boolean;
  imageKeys: string[];
}

const markup = sql<Markup>`json_build_object(
  'markupType', coalesce(item.markup_type, 'pct'),
  'markupValue', coalesce(item.markup_value, users.default_markup_bp)
)`.as('markup');

const lastForward = sql<SelectionItem['lastForward']>`(
  select json_build_object('time', created_at, 'supplierPrice', supplier_price)
  from forward_records
  where user_id = users.id and product_id = products.id
  order by id desc
  limit 1
)`.as('lastForward');

/**
 * Products as she resells them, latest added first: those named, or else her whole selection.
 * One that is not in her selection has her default markup. A merchant's drafts are left out.
 */
export async function loadItems(
  { db, now }: Reading,
  userId: string,
  productIds?: string[],
): Promise<LoadedItem[]> {
  const products = selectCards(db)
    .innerJoin('users', (join) => join.on('users.id', '=', userId))
    .leftJoin('selectionItems as item', (join) =>
      join.on('item.userId', '=', userId).onRef('item.productId', '=', 'products.id'),
    )
    .select(['item.id as itemId', 'customTitle', 'status', 'imageKeys', markup, lastForward])
    .where('publishedAt', 'is not', null)
    .orderBy('item.id', 'desc');
  const wanted = productIds
    ? products.where('products.id', '=', anyOf(productIds))
    : products.where('item.userId', '=', userId);

  return (await wanted.execute()).map((row) => ({
    product: toCard(row, now),
    onSale: row.status === 'published',
    markup: row.markup,
    customTitle: row.customTitle,
    lastForward: row.lastForward,
    isSelected: row.itemId !== null,
    imageKeys: row.imageKeys,
  }));
}
