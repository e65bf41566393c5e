import { HOUR } from '@huoyuan/domain/time';
import { transact } from '@huoyuan/server/kernel/work';
import { cancelOrders } from '@huoyuan/server/order-state/cancel-orders';
import { lockOrders } from '@huoyuan/server/order-state/lock-orders';
import { expect, test } from 'vitest';
import { ship, shopWithOrders } from '../../actors/shipping';
import { worldForFile } from '../../support/world-for-file';

const world = worldForFile();

function cancelAsBuyer(orderId: string) {
  return transact(world.services, async (work) =>
    cancelOrders(work, await lockOrders(work.db, { ids: [orderId] }), 'by_buyer'),
  );
}

test('a rating follows dispatch and cancellations, and is hidden until there are some', async () => {
  const { merchant, orderIds } = await shopWithOrders(world, 5);
  const [regretted, onTime, outOfStock, late, givenUp] = orderIds;
  async function rating() {
    await world.runJobs('rateShops');
    return (await merchant.call('getShop', {})).rating;
  }

  await cancelAsBuyer(regretted);
  expect(await rating()).toBeNull();
  await ship(merchant, onTime);
  expect(await rating()).toBe(5);
  await merchant.call('cancelMerchantOrder', { orderId: outOfStock });
  expect(await rating()).toBe((5 + 1) / 2);

  world.clock.advance(49 * HOUR);
  await cancelAsBuyer(givenUp);
  expect(await rating()).toBe((5 + 1 + 3 + 1) / 4);
  await ship(merchant, late);
  expect(await rating()).toBe((5 + 1 + 3 + 1) / 4);
});

test('a shop that does nothing at all is rated once its order is late', async () => {
  const { merchant } = await shopWithOrders(world, 1);
  world.clock.advance(49 * HOUR);
  await world.runJobs('flagLateOrders', 'rateShops');
  expect((await merchant.call('getShop', {})).rating).toBe(3);
});
