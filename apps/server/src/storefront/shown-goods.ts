import {
  type StorefrontItem,
  storefrontItemSchema,
  type StorefrontVariant,
  storefrontVariantSchema,
} from '@huoyuan/contract/endpoints/storefront';
import { publicPrice } from '@huoyuan/domain/selection';
import { sql } from 'kysely';
import { selectCards } from '../catalogue/product-cards';
import type { Db } from '../database/database';
import { newestFirst } from '../database/paging';

interface Owner {
  id: string;
  name: string;
}

const mayBeShown = sql<boolean>`products.status = 'published' and products.forward_allowed`;

/** Whose storefront a link opens, if it opens any. */
export function findOwner(db: Db, key: string): Promise<Owner | undefined> {
  return db
    .selectFrom('storefronts')
    .innerJoin('users', 'users.id', 'storefronts.userId')
    .select(['users.id', 'displayName as name'])
    .where('key', '=', key)
    .where('suspendedAt', 'is', null)
    .executeTakeFirst();
}

/** A page of her goods, or one of them. Supplier prices and product ids go no further than this. */
export async function loadShownItems(
  db: Db,
  owner: Owner,
  { after, itemId }: { after?: string; itemId?: string },
): Promise<StorefrontItem[]> {
  let goods = selectCards(db)
    .innerJoin('selectionItems as item', 'item.productId', 'products.id')
    .select(['item.id as itemId', 'customTitle', 'markupType', 'markupValue'])
    .select(sql<number>`cardinality(image_keys)`.as('imageCount'))
    .where('item.userId', '=', owner.id)
    .where(mayBeShown);
  if (itemId) goods = goods.where('item.id', '=', itemId);

  return (await newestFirst(goods, 'item.id', after).execute()).map((row) =>
    storefrontItemSchema.parse({
      ...row,
      id: row.itemId,
      title: row.customTitle ?? row.title,
      price: publicPrice(row.price, row),
    }),
  );
}

export async function loadVariants(db: Db, item: StorefrontItem): Promise<StorefrontVariant[]> {
  const skus = await db
    .selectFrom('selectionItems as item')
    .innerJoin('skus', 'skus.productId', 'item.productId')
    .select(['variant', 'price', 'stock', 'markupType', 'markupValue'])
    .where('item.id', '=', item.id)
    .where('archivedAt', 'is', null)
    .orderBy('position')
    .execute();
  return skus.map((sku) =>
    storefrontVariantSchema.parse({
      variant: sku.variant,
      price: publicPrice(sku.price, sku),
      soldOut: sku.stock === 0,
    }),
  );
}

export async function loadImageKeys(db: Db, owner: Owner, itemId: string): Promise<string[]> {
  const product = await db
    .selectFrom('selectionItems as item')
    .innerJoin('products', 'products.id', 'item.productId')
    .select('imageKeys')
    .where('item.id', '=', itemId)
    .where('item.userId', '=', owner.id)
    .where(mayBeShown)
    .executeTakeFirst();
  return product?.imageKeys ?? [];
}
