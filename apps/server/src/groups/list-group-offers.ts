import { type NotNull, sql } from 'kysely';
import { PAGE_LIMIT, toPage } from '../database/paging';
import type { Handler } from '../kernel/handler';
import { thumbnailPath } from '../media/media-paths';

export const listGroupOffers: Handler<'listGroupOffers'> = async ({ db }, { cursor }) => {
  let offers = db
    .selectFrom('skus')
    .innerJoin('products', 'products.id', 'skus.productId')
    .distinctOn('productId')
    .select(['productId', 'title', 'price', 'groupPrice', 'groupSize as targetSize'])
    .select(sql<string>`image_keys[1]`.as('imageKey'))
    .where('groupPrice', 'is not', null)
    .where('archivedAt', 'is', null)
    .where('stock', '>', 0)
    .where('status', '=', 'published')
    .$narrowType<{ groupPrice: NotNull; targetSize: NotNull }>();
  if (cursor) offers = offers.where('productId', '<', cursor);

  const rows = await offers
    .orderBy('productId', 'desc')
    .orderBy('groupPrice')
    .limit(PAGE_LIMIT)
    .execute();
  const items = rows.map((row) => ({ ...row, thumbnailPath: thumbnailPath(row.imageKey) }));
  return toPage(items, (last) => last.productId);
};
