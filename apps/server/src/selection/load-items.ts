import type { SelectionItem } from '@huoyuan/contract/endpoints/selection';
import type { Markup } from '@huoyuan/domain/markup';
import { sql } from 'kysely';
import { type CardRow, selectCards, toCard } from '../catalogue/product-cards';
import { prepareList } from '../database/prepared';
import { anyOf } from '../database/rows';
import type { Reading } from '../kernel/handler';
import { markupType, markupValue } from './markup-columns';

interface LoadedItem extends SelectionItem {
  isSelected: boolean;
  /** Only for products asked for by id, since the keys would be most of a whole selection's bytes. */
  imageKeys?: string[];
}

type ItemRow = CardRow & Omit<LoadedItem, 'product'>;

const markup = sql<Markup>`json_build_object(
  'markupType', ${markupType},
  'markupValue', ${markupValue}
)`.as('markup');

const lastForward = sql<SelectionItem['lastForward']>`(
  select json_build_object('time', created_at, 'supplierPrice', supplier_price)
  from forward_records
  where user_id = users.id and product_id = products.id
  order by id desc
  limit 1
)`.as('lastForward');

const selectItems = prepareList<
  { byId: boolean },
  { userId: string; productIds: string[] },
  ItemRow
>((db, { byId }, slot) => {
  const products = selectCards(db)
    .innerJoin('users', (join) => join.on('users.id', '=', slot('userId')))
    .leftJoin('selectionItems as item', (join) =>
      join.on('item.userId', '=', slot('userId')).onRef('item.productId', '=', 'products.id'),
    )
    .select(['customTitle', markup, lastForward])
    .select(sql<boolean>`status = 'published'`.as('onSale'))
    .select(sql<boolean>`item.id is not null`.as('isSelected'))
    .where('publishedAt', 'is not', null)
    .orderBy('item.id', 'desc');
  return byId
    ? products.select('imageKeys').where('products.id', '=', anyOf(slot('productIds')))
    : products.where('item.userId', '=', slot('userId'));
});

/**
 * Products as she resells them, latest added first: those named, or else her whole selection.
 * One that is not in her selection has her default markup. A merchant's drafts are left out.
 */
export async function loadItems(
  { db, now }: Reading,
  userId: string,
  productIds?: string[],
): Promise<LoadedItem[]> {
  const byId = productIds !== undefined;
  const rows = await selectItems(db, { byId }, { userId, productIds: productIds ?? [] });
  return rows.map((row) => ({
    product: toCard(row, now),
    onSale: row.onSale,
    markup: row.markup,
    customTitle: row.customTitle,
    lastForward: row.lastForward,
    isSelected: row.isSelected,
    imageKeys: row.imageKeys,
  }));
}
