import { comingDealDays } from '@huoyuan/domain/sections';
import type { Selectable } from 'kysely';
import type { Db, Tx } from '../database/database';
import type { Reply } from '../kernel/handler';
import { thumbnailPath } from '../media/media-paths';
import type { ListingTables } from './tables';

export type StoredProduct = Selectable<ListingTables['products']>;
export type StoredSku = Selectable<ListingTables['skus']>;

/** Every change to a product, its flags or its SKUs' prices takes turns on this lock. */
export function lockProduct(
  db: Tx,
  which: { id: string; merchantId?: string },
): Promise<StoredProduct | undefined> {
  return db
    .selectFrom('products')
    .selectAll()
    .where((row) => row.and(which))
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** The SKUs that are not archived, in the merchant's order. */
export function loadSkus(db: Db, productId: string): Promise<StoredSku[]> {
  return db
    .selectFrom('skus')
    .selectAll()
    .where('productId', '=', productId)
    .where('archivedAt', 'is', null)
    .orderBy('position')
    .execute();
}

export function mediaOf({ imageKeys, videoKey }: StoredProduct): string[] {
  return videoKey ? [...imageKeys, videoKey] : imageKeys;
}

export function toMerchantProduct(
  product: StoredProduct,
  skus: StoredSku[],
  now: Date,
): Reply<'getMerchantProduct'> {
  return {
    ...product,
    isTakenDown: product.takenDownAt !== null,
    dealDays: comingDealDays(product.dealDays, now),
    thumbnails: product.imageKeys.map(thumbnailPath),
    skus: skus.map(({ groupPrice: price, groupSize: size, groupHours: hours, ...sku }) => ({
      ...sku,
      groupOffer: price && size && hours ? { price, size, hours } : null,
    })),
  };
}
