import { id } from '@huoyuan/contract/fields';
import { type OrderState, TO_SHIP_STATES } from '@huoyuan/domain/order-states';
import { comingDealDays } from '@huoyuan/domain/sections';
import { z } from 'zod';
import { literals } from '../database/rows';
import { expireProductGroups } from '../groups/expire-groups';
import type { Work } from '../kernel/work';
import { takeOffSale } from '../listing/publish-product';
import { lockProduct, type StoredProduct } from '../listing/stored-product';
import { defineCommand, line, OperatorError } from './command';

export function productCells(product: StoredProduct, now: Date): string[] {
  const dealDays = comingDealDays(product.dealDays, now);
  const standing = [
    product.takenDownAt ? 'taken down' : product.status,
    product.isBrand && 'brand',
    dealDays.length > 0 && `deal on ${dealDays.join(' ')}`,
  ];
  return [product.id, product.title, standing.filter(Boolean).join(', ')];
}

export async function lockNamedProduct({ db }: Work, productId: string): Promise<StoredProduct> {
  const product = await lockProduct(db, { id: productId });
  if (!product) throw new OperatorError(`No product has the id ${productId}`);
  return product;
}

/** Writes what only the operator may set on a locked product, and describes the result. */
export async function changeProduct(
  { db, now }: Work,
  product: StoredProduct,
  changes: Partial<Pick<StoredProduct, 'isBrand' | 'dealDays' | 'takenDownAt'>>,
): Promise<string> {
  const changed = await db
    .updateTable('products')
    .set(changes)
    .where('id', '=', product.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return line(...productCells(changed, now));
}

async function countOrders(
  { db }: Work,
  product: StoredProduct,
  states: readonly OrderState[],
): Promise<number> {
  const { count } = await db
    .selectFrom('orders')
    .innerJoin('orderLines', 'orderLines.orderId', 'orders.id')
    .select(({ fn }) => fn.count<number>('orders.id').distinct().as('count'))
    .where('merchantId', '=', product.merchantId)
    .where('state', 'in', literals(states))
    .where('productId', '=', product.id)
    .executeTakeFirstOrThrow();
  return count;
}

export const takeDown = defineCommand({
  usage: 'PRODUCT',
  summary:
    'Take a product off sale, refund its open groups, and keep its merchant from publishing it',
  args: z.tuple([id]),
  async run(work, [productId]) {
    // Groups are locked before products.
    const groups = await expireProductGroups(work, productId);
    const product = await lockNamedProduct(work, productId);
    await takeOffSale(work, [productId]);
    const takenDownAt = product.takenDownAt ?? work.now;
    const changed = await changeProduct(work, product, { takenDownAt });
    const unpaid = await countOrders(work, product, ['pending_payment']);
    const unshipped = await countOrders(work, product, TO_SHIP_STATES);
    const orders = `${unshipped} unshipped, ${unpaid} unpaid`;
    return `${changed}\tgroups ended: ${groups}; orders that go ahead: ${orders}`;
  },
});

export const restoreProduct = defineCommand({
  usage: 'PRODUCT',
  summary: 'Let its merchant publish it again',
  args: z.tuple([id]),
  run: async (work, [productId]) =>
    changeProduct(work, await lockNamedProduct(work, productId), { takenDownAt: null }),
});
