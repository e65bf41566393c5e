import type { Cents } from '@huoyuan/domain/money';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Db } from '../database/database';
import type { Tables } from '../database/tables';
import { coverImageKey, skuIsOnSale } from '../listing/sale-columns';
import type { GroupRow } from './tables';

interface GroupWithGoods extends GroupRow {
  productId: string;
  title: string;
  variant: string;
  imageKey: string;
  price: Cents;
  stock: number;
  isOnSale: boolean;
  members: string[];
}

const memberNames = sql<string[]>`array(
  select display_name from group_places join users on users.id = user_id
  where group_id = group_buys.id and state = 'paid' order by group_places.id
)`;

/** Groups with their goods and their paid members, to be narrowed by the caller. */
export function selectGroups(
  db: Db,
): SelectQueryBuilder<Tables, 'groupBuys' | 'skus' | 'products', GroupWithGoods> {
  return db
    .selectFrom('groupBuys')
    .innerJoin('skus', 'skus.id', 'groupBuys.skuId')
    .innerJoin('products', 'products.id', 'skus.productId')
    .selectAll('groupBuys')
    .select(['skus.productId', 'products.title', 'skus.variant', 'skus.price', 'skus.stock'])
    .select([coverImageKey.as('imageKey'), skuIsOnSale.as('isOnSale'), memberNames.as('members')]);
}
