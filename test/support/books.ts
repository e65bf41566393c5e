import type { World } from './world';

// What the database holds, for assertions that no reply can make.

export function levelsOf({ services }: World, skuId: string) {
  return services.db
    .selectFrom('skus')
    .select(['stock', 'reserved'])
    .where('id', '=', skuId)
    .executeTakeFirstOrThrow();
}

/** A SKU's movements, oldest first, as [kind, change of stock, change of reserved]. */
export async function movementsOf({ services }: World, skuId: string) {
  const rows = await services.db
    .selectFrom('stockMovements')
    .selectAll()
    .where('skuId', '=', skuId)
    .orderBy('id')
    .execute();
  return rows.map((row) => [row.kind, row.stockChange, row.reservedChange]);
}

export function ordersOf({ services }: World, checkoutId: string) {
  return services.db
    .selectFrom('orders')
    .selectAll()
    .where('checkoutId', '=', checkoutId)
    .orderBy('id')
    .execute();
}

export async function orderStatesOf(world: World, checkoutId: string) {
  return (await ordersOf(world, checkoutId)).map((order) => order.state);
}
