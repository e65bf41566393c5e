import { transact } from '@huoyuan/server/kernel/work';
import { suspendShop } from '@huoyuan/server/operator/suspensions';
import { expect, test, vi } from 'vitest';
import { checkOut, pay } from '../../../dev/server/shopping';
import { newSale } from '../../actors/checkout';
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
