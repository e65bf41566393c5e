import type { Db } from '../database/database';
import { anyOf } from '../database/rows';

/** Leaves out the variants that the merchant has dropped, which keep a count but have no stock. */
export function offeredSkus(db: Db, skuIds: string[]): Promise<{ id: string; stock: number }[]> {
  return db
    .selectFrom('skus')
    .select(['id', 'stock'])
    .where('id', '=', anyOf(skuIds))
    .where('archivedAt', 'is', null)
    .execute();
}
