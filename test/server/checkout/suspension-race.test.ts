import { transact } from '@huoyuan/server/kernel/work';
import { lockProduct } from '@huoyuan/server/listing/stored-product';
import { operate } from '@huoyuan/server/operator/operate';
import { suspendShop } from '@huoyuan/server/operator/suspensions';
import { expect, test, vi } from 'vitest';
import { checkOut, pay } from '../../../dev/server/shopping';
import { newSale, paidOrder } from '../../actors/checkout';
import { ordersOf } from '../../support/books';
import { somebodyWaitsForALock } from '../../support/locks';
import { worldForFile } from '../../support/world-for-file';

const world = worldForFile();

test('an order that is both placed and paid while its shop is being suspended is refunded', async () => {
  const { merchant, reseller, line } = await newSale(world);

  const { checkoutId, total, payment } = await transact(world.services, async (work) => {
    await suspendShop.run(work, [merchant.account.id]);
    const checkout = await checkOut(reseller, [line]);
    let isBooked = false;
    const payment = pay(reseller, checkout.checkoutId).finally(() => (isBooked = true));
    await vi.waitUntil(() => isBooked || somebodyWaitsForALock(world), { timeout: 30_000 });
    return { ...checkout, payment };
  });
  await payment;

  expect(await ordersOf(world, checkoutId)).toMatchObject([
    { state: 'cancelled', cancelReason: 'shop_suspended', refundTotal: total },
  ]);
});

test('a suspension that waits for a product holds none of its SKUs', async () => {
  const { merchant, product, skuId } = await paidOrder(world);

  const { suspension } = await transact(world.services, async ({ db }) => {
    await lockProduct(db, { id: product.id });
    const suspension = operate(world.services, 'suspend-shop', merchant.account.id);
    await vi.waitUntil(() => somebodyWaitsForALock(world), { timeout: 30_000 });
    const sku = db.selectFrom('skus').select('id').where('id', '=', skuId);
    expect.soft(await sku.forNoKeyUpdate().skipLocked().execute()).toHaveLength(1);
    return { suspension };
  });

  expect(await suspension).toContain('products off sale: 1; orders refunded: 1');
});
