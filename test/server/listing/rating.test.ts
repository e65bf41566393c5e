import { HOUR } from '@huoyuan/domain/time';
import { expect, test } from 'vitest';
import { ship, shopWithOrders } from '../../actors/shipping';
import { worldForFile } from '../../support/world-for-file';

const world = worldForFile();

test('a rating follows dispatch and cancellations, and is hidden until there are some', async () => {
  const { merchant, reseller, orderIds } = await shopWithOrders(world, 5);
  const [regretted, onTime, outOfStock, late, givenUp] = orderIds;
  async function rating() {
    await world.runJobs('rateShops');
    return (await merchant.call('getShop', {})).rating;
  }

  await reseller.call('cancelOrder', { orderId: regretted });
  expect(await rating()).toBeNull();
  await ship(merchant, onTime);
  expect(await rating()).toBe(5);
  await merchant.call('cancelMerchantOrder', { orderId: outOfStock });
  expect(await rating()).toBe((5 + 1) / 2);

  world.clock.advance(49 * HOUR);
  await reseller.call('cancelOrder', { orderId: givenUp });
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
