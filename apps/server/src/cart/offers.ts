import { type Markup, resalePrice } from '@huoyuan/domain/markup';
import { type Expression, type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Db } from '../database/database';
import { prepareList, type Slot } from '../database/prepared';
import { anyOf } from '../database/rows';
import type { Tables } from '../database/tables';
import { coverImageKey, skuIsOnSale } from '../listing/sale-columns';
import { thumbnailPath } from '../media/media-paths';
import type { OfferedSku } from '../order-state/new-order';
import { markupType, markupValue } from '../selection/markup-columns';

type OfferRow = Omit<OfferedSku, 'thumbnailPath' | 'resalePrice'> & Markup;

/** Leaves out the SKUs of drafts, which only their merchant knows of. */
export function selectListedSkus(
  db: Db,
  skuIds: RawBuilder<string[]>,
): SelectQueryBuilder<Tables, 'skus' | 'products', object> {
  return db
    .selectFrom('skus')
    .innerJoin('products', 'products.id', 'skus.productId')
    .where('skus.id', '=', anyOf(skuIds))
    .where('products.status', '!=', 'draft');
}

/** SKUs with their terms and her markup. */
export function selectOffers(
  db: Db,
  userId: RawBuilder<string>,
  skuIds: RawBuilder<string[]>,
): Expression<OfferRow> {
  return selectListedSkus(db, skuIds)
    .innerJoin('merchants', 'merchants.id', 'products.merchantId')
    .innerJoin('users as buyer', (join) => join.on('buyer.id', '=', userId))
    .leftJoin('selectionItems as item', (join) =>
      join.on('item.userId', '=', userId).onRef('item.productId', '=', 'products.id'),
    )
    .select(['skus.id', 'skus.productId', 'skus.variant', 'skus.price', 'skus.stock'])
    .select(['products.merchantId', 'shopName', 'products.title', 'products.itemCode'])
    .select(['freeShipExcludedRegions', 'returnsAllowed', 'dispatchHours'])
    .select([
      coverImageKey.as('imageKey'),
      skuIsOnSale.as('isOnSale'),
      sql<number>`coalesce(remote_fee, 0)`.as('remoteFee'),
      markupType.as('markupType'),
      markupValue.as('markupValue'),
    ]);
}

export function toOffer(row: OfferRow): OfferedSku {
  return {
    thumbnailPath: thumbnailPath(row.imageKey),
    resalePrice: resalePrice(row.price, row),
    ...row,
  };
}

const findOffers = prepareList(
  (db, _shape: null, slot: Slot<{ userId: string; skuIds: string[] }>) =>
    selectOffers(db, slot('userId'), slot('skuIds')),
);

export async function loadOffers(db: Db, userId: string, skuIds: string[]): Promise<OfferedSku[]> {
  return (await findOffers(db, null, { userId, skuIds })).map(toOffer);
}
