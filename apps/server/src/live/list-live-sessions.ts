import { PRODUCTS_PER_LIVE_CARD } from '@huoyuan/contract/endpoints/live';
import { sql } from 'kysely';
import { loadCards } from '../catalogue/product-cards';
import { newestFirst, toPage } from '../database/paging';
import type { Handler } from '../kernel/handler';
import { viewerCount } from './sessions';

export const listLiveSessions: Handler<'listLiveSessions'> = async ({ db, now }, { cursor }) => {
  const onAir = db
    .selectFrom('liveSessions')
    .innerJoin('merchants', 'merchants.id', 'liveSessions.merchantId')
    .select(['liveSessions.id', 'title', 'shopName', 'likes', 'pinnedProductIds'])
    .select(viewerCount(now).as('viewers'))
    .where('state', '=', sql.lit('live'));
  const rows = await newestFirst(onAir, 'liveSessions.id', cursor).execute();
  const { items, nextCursor } = toPage(rows, (last) => last.id);

  const pinnedIds = items.flatMap((session) => session.pinnedProductIds);
  const products = await loadCards({ db, now }, pinnedIds);
  return {
    nextCursor,
    items: items.map((session) => ({
      ...session,
      pinnedProducts: products
        .filter((product) => session.pinnedProductIds.includes(product.id))
        .slice(0, PRODUCTS_PER_LIVE_CARD),
    })),
  };
};
