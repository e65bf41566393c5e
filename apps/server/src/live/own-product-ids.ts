import { unique } from '@huoyuan/domain/collections';
import type { Db } from '../database/database';
import { anyOf } from '../database/rows';

/** The ids without repeats, or null unless all of them are the shop's own. */
export async function ownProductIds(
  db: Db,
  merchantId: string,
  productIds: string[],
): Promise<string[] | null> {
  const distinct = unique(productIds);
  const own = await db
    .selectFrom('products')
    .select('id')
    .where('id', '=', anyOf(distinct))
    .where('merchantId', '=', merchantId)
    .execute();
  return own.length === distinct.length ? distinct : null;
}
