import { HOUR } from '@huoyuan/domain/time';
import { expect } from '@playwright/test';
import { shopWithOrders } from '../actors/shipping';
import { test } from './support/fixtures';
import { expectAccessible, shot } from './support/inspect';
import { tap } from './support/steps';

test("a merchant's bell counts live, and each notice opens its orders", async ({ world, open }) => {
  const { merchant, reseller, orderIds } = await shopWithOrders(world, 3);
  const page = await open(merchant, { language: 'zh', width: 320 });
  await expect(page.getByRole('button', { name: '消息, 1' })).toBeVisible();
  await reseller.call('cancelOrder', { orderId: orderIds[0] });

  await tap(page, '消息, 2');
  await tap(page, /未读, 新订单, 顾客1 · 法式碎花连衣裙 等 3 单/);
  await expect(page.getByText('共 2 单')).toBeVisible();

  world.clock.advance(49 * HOUR);
  await world.runJobs('flagLateOrders');
  await tap(page, '消息, 2');
  await tap(page, /未读, 超时未发货, .* 等 2 单/);
  await tap(page, /顾客3/);
  await expect(page.getByText(/^顾客3 139/)).toBeVisible();
  await tap(page, '返回');
  await tap(page, '返回');

  await expect(page.getByRole('button', { name: '未读' })).toHaveText([/订单已取消/]);
  await shot(page, 'inbox');
  await expectAccessible(page);
  await tap(page, '全部已读');
  await tap(page, '返回');
  await expect(page.getByRole('button', { name: '消息', exact: true })).toBeVisible();
});
