import type { NotNull } from 'kysely';
import { newestFirst, toPage } from '../database/paging';
import type { Handler } from '../kernel/handler';
import { coverImageKey, skuIsOnSale } from '../listing/sale-columns';
import { thumbnailPath } from '../media/media-paths';

export const listGroupOffers: Handler<'listGroupOffers'> = async ({ db }, { cursor }) => {
  const offers = db
    .selectFrom('skus')
    .innerJoin('products', 'products.id', 'skus.productId')
    .distinctOn('productId')
    .select(['productId', 'title', 'price', 'groupPrice', 'groupSize as targetSize'])
    .select(coverImageKey.as('imageKey'))
    .where('groupPrice', 'is not', null)
    .where('stock', '>', 0)
    .where(skuIsOnSale)
    .$narrowType<{ groupPrice: NotNull; targetSize: NotNull }>();
  const rows = await newestFirst(offers, 'productId', cursor).orderBy('groupPrice').execute();

  const items = rows.map((row) => ({ ...row, thumbnailPath: thumbnailPath(row.imageKey) }));
  return toPage(items, (last) => last.productId);
};
