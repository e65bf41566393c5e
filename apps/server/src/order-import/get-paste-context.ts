import { REPEAT_DAYS } from '@huoyuan/contract/endpoints/order-import';
import { after, DAY } from '@huoyuan/domain/time';
import { sql } from 'kysely';
import type { Db } from '../database/database';
import type { Handler, Reply } from '../kernel/handler';
import { loadHerProductIds, loadOrderables } from './load-orderables';

type EarlierLines = Reply<'getPasteContext'>['earlier'];

/** Keeps the cost flat however long her history is. They hold up to 25,000 orders. */
const LATEST_CHECKOUTS = 500;

function loadOrdered(db: Db, userId: string, since: Date): Promise<EarlierLines> {
  const latest = db
    .selectFrom('checkouts')
    .select(['id', 'createdAt'])
    .where('userId', '=', userId)
    .orderBy('id', 'desc')
    .limit(LATEST_CHECKOUTS);
  return db
    .selectFrom(latest.as('latest'))
    .innerJoin('orders', 'orders.checkoutId', 'latest.id')
    .innerJoin('orderLines', 'orderLines.orderId', 'orders.id')
    .select([
      sql<string>`address_snapshot ->> 'phone'`.as('phone'),
      sql<string>`address_snapshot ->> 'phoneExtension'`.as('phoneExtension'),
      'orderLines.skuId',
      'orders.createdAt as orderedAt',
    ])
    .where('latest.createdAt', '>=', since)
    .where('orders.state', '!=', 'cancelled')
    .orderBy('latest.id')
    .execute();
}

function loadInCart(db: Db, userId: string): Promise<EarlierLines> {
  return db
    .selectFrom('cartLines')
    .innerJoin('addresses', 'addresses.id', 'cartLines.addressId')
    .select(['phone', 'phoneExtension', 'skuId', sql.lit(null).as('orderedAt')])
    .where('cartLines.userId', '=', userId)
    .execute();
}

export const getPasteContext: Handler<'getPasteContext'> = async (
  { db, now, caller: { userId } },
  { productIds },
) => {
  const [hers, ordered, inCart] = await Promise.all([
    loadHerProductIds(db, userId),
    loadOrdered(db, userId, after(now, -REPEAT_DAYS * DAY)),
    loadInCart(db, userId),
  ]);
  const products = await loadOrderables(db, userId, [...productIds, ...hers]);
  return { products, earlier: [...ordered, ...inCart] };
};
