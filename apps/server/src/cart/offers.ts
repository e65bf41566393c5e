import { type Markup, resalePrice } from '@huoyuan/domain/markup';
import { type Expression, type RawBuilder, sql } from 'kysely';
import type { Db } from '../database/database';
import { prepareList, type Slot } from '../database/prepared';
import { anyOf } from '../database/rows';
import { coverImageKey, skuIsOnSale } from '../listing/sale-columns';
import { thumbnailPath } from '../media/media-paths';
import type { OfferedSku } from '../order-state/new-order';

type OfferRow = Omit<OfferedSku, 'thumbnailPath' | 'resalePrice'> & Markup;

/** SKUs with their terms and her markup. It leaves out drafts, which only their merchant knows of. */
export function selectOffers(
  db: Db,
  userId: RawBuilder<string>,
  skuIds: RawBuilder<string[]>,
): Expression<OfferRow> {
  return db
    .selectFrom('skus')
    .innerJoin('products', 'products.id', 'skus.productId')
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
      sql<Markup['markupType']>`coalesce(markup_type, 'pct')`.as('markupType'),
      sql<number>`coalesce(markup_value, default_markup_bp)`.as('markupValue'),
    ])
    .where('skus.id', '=', anyOf(skuIds))
    .where('products.status', '!=', 'draft');
}

export function toOffer(row: OfferRow): OfferedSku {
  return {
    ...row,
    thumbnailPath: thumbnailPath(row.imageKey),
    resalePrice: resalePrice(row.price, row),
  };
}

const findOffers = prepareList(
  (db, _shape: null, slot: Slot<{ userId: string; skuIds: string[] }>) =>
    selectOffers(db, slot('userId'), slot('skuIds')),
);

export async function loadOffers(db: Db, userId: string, skuIds: string[]): Promise<OfferedSku[]> {
  return (await findOffers(db, null, { userId, skuIds })).map(toOffer);
}
