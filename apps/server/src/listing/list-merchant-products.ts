import { comingDealDays } from '@huoyuan/domain/sections';
import { sql } from 'kysely';
import { newestFirst, toPage } from '../database/paging';
import type { Handler } from '../kernel/handler';
import { thumbnailPath } from '../media/media-paths';

export const listMerchantProducts: Handler<'listMerchantProducts'> = async (
  { db, now, caller },
  { status, search, cursor },
) => {
  let products = db
    .selectFrom('products')
    .select(['id', 'title', 'itemCode', 'imageKeys', 'status'])
    .select(['takenDownAt', 'isBrand', 'dealDays'])
    .where('merchantId', '=', caller.merchantId)
    .where('title', '!=', '');
  if (status) products = products.where('status', '=', status);
  for (const word of search?.normalize('NFKC').match(/\S+/g) ?? []) {
    const searched = sql`lower(normalize(title || ' ' || item_code, nfkc))`;
    products = products.where(sql`strpos(${searched}, lower(${word}))`, '>', 0);
  }

  const rows = await db
    .selectFrom(newestFirst(products, 'id', cursor).as('page'))
    .crossJoinLateral((page) =>
      page
        .selectFrom('skus')
        .select(({ fn }) => [
          fn.min('price').as('lowestPrice'),
          fn.max('price').as('highestPrice'),
          fn.sum<number>('stock').as('stock'),
          fn.countAll<number>().filterWhere('stock', '=', 0).as('soldOutSkus'),
        ])
        .whereRef('productId', '=', 'page.id')
        .where('archivedAt', 'is', null)
        .as('totals'),
    )
    .selectAll()
    .orderBy('id', 'desc')
    .execute();

  return toPage(
    rows.map(({ imageKeys: [cover], takenDownAt, dealDays, ...row }) => ({
      ...row,
      thumbnail: cover ? thumbnailPath(cover) : null,
      isTakenDown: takenDownAt !== null,
      dealDays: comingDealDays(dealDays, now),
    })),
    (last) => last.id,
  );
};
