import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { CLOSE_SIGNED_OUT } from '@huoyuan/contract/socket';
import { after, beijingDay, DAY } from '@huoyuan/domain/time';
import { operate } from '@huoyuan/server/operator/operate';
import { expect, test } from 'vitest';
import { flagDemoDeals } from '../../../dev/demo/listing/deals';
import { checkOut, pay } from '../../../dev/server/shopping';
import { ship, shopWithOrders } from '../../actors/shipping';
import { draftProduct, listProduct } from '../../actors/listing';
import { levelsOf } from '../../support/books';
import { listenAs } from '../../support/push-listener';
import { worldForFile } from '../../support/world-for-file';

const world = worldForFile();
const run = (name: string, ...args: string[]) => operate(world.services, name, ...args);

test('deals are flagged and unflagged by day, and brands for good', async () => {
  const merchant = await world.newMerchant();
  const { id: productId } = await listProduct(merchant);
  const product = () => merchant.call('getMerchantProduct', { productId });
  const [today, tomorrow, later] = [0, 1, 5].map((n) =>
    beijingDay(after(world.clock.now(), n * DAY)),
  );

  await run('flag-deal', productId, later, tomorrow);
  expect(await run('deals')).toBe('None');
  await run('flag-deal', productId);
  await run('flag-brand', productId);
  expect(await product()).toMatchObject({ isBrand: true, dealDays: [today, tomorrow, later] });
  expect(await run('deals')).toContain(productId);

  await run('unflag-deal', productId);
  await run('unflag-deal', productId, later);
  await run('unflag-brand', productId);
  expect(await product()).toMatchObject({ isBrand: false, dealDays: [tomorrow] });
});

test('a flag that the prices do not allow, or a mistyped command, is refused with its cause', async () => {
  const merchant = await world.newMerchant();
  const skus = [{ price: 999 }, { price: 6001 }];
  const product = await draftProduct(merchant, { originalPrice: 10_000, skus });
  const mistakes = [
    [['flag-deal', product.id], 'Deal price exceeds 60%\t红色 / L'],
    [['flag-brand', product.id], 'Brand price is below 10%\t红色 / M'],
    [['flag-deal', product.id, '2020-01-01'], '2020-01-01 has passed'],
    [['flag-deal', product.id, '2099-02-30'], 'Cannot use "2099-02-30"'],
    [['flag-deal'], 'Expected: PRODUCT [DAY...]'],
    [['take-down', randomUUID()], 'No product has the id'],
    [['suspend-user', 'nobody@example.com'], 'There is no user'],
    [['suspend-shop', (await world.newReseller()).account.login], 'has no shop'],
    [['flag'], 'There is no command "flag"'],
  ];
  for (const [words, cause] of mistakes) await expect(run(...words)).rejects.toThrow(cause);
  expect(await merchant.call('getMerchantProduct', { productId: product.id })).toEqual(product);
});

test('a product that is taken down stays off sale until the operator restores it', async () => {
  const [merchant, reseller] = await Promise.all([world.newMerchant(), world.newReseller()]);
  const { id: productId } = await listProduct(merchant, { title: '仿冒\u001b[2J\n手袋' });
  expect(await run('products', '仿冒', '手袋')).toMatch(/^\S+\t仿冒 \[2J 手袋\tpublished\t\S+$/);

  await run('take-down', productId);
  expect(await reseller.outcome('getProduct', { productId })).toBe('notFound');
  expect(await merchant.outcome('publishProduct', { productId })).toBe('takenDown');
  await run('restore-product', productId);
  expect(await merchant.outcome('publishProduct', { productId })).toBe('ok');
});

test('a take-down counts the open orders that hold the product, and they go ahead', async () => {
  const shop = await shopWithOrders(world, 3);
  const { merchant, reseller, orderIds } = shop;
  await ship(merchant, orderIds[0]);
  await merchant.call('acceptOrders', { orderIds: [orderIds[1]] });
  const oneOf = ({ id }) => ({ skuId: id, qty: 1, addressId: shop.recipients[0].id });
  const other = await listProduct(merchant);
  await checkOut(reseller, [oneOf(other.skus[0])]);
  const mixed = await checkOut(reseller, [...shop.product.skus, other.skus[0]].map(oneOf));

  expect((await run('take-down', shop.product.id)).split('\t').slice(2)).toEqual([
    'taken down',
    'groups ended: 0; orders that go ahead: 2 unshipped, 1 unpaid',
  ]);
  await pay(reseller, mixed.checkoutId);
  expect(await run('take-down', shop.product.id)).toContain('3 unshipped, 0 unpaid');
});

test('suspending a shop takes it off sale and refunds its unshipped orders', async () => {
  const { merchant, reseller, product, skuId, orderIds } = await shopWithOrders(world, 3);
  const productId = product.id;
  await ship(merchant, orderIds[0]);
  await merchant.call('acceptOrders', { orderIds: [orderIds[1]] });

  expect(await run('suspend-shop', merchant.account.login)).toContain('orders refunded: 2');
  expect(await run('suspend-shop', merchant.account.id)).toContain('orders refunded: 0');
  await world.runJobs('sendRefunds');
  const refunds = [...world.cashier.trades.values()].flatMap((trade) => [
    ...trade.refunds.values(),
  ]);
  expect(refunds).toEqual([5900, 5900]);
  expect(await levelsOf(world, skuId)).toEqual({ stock: 102, reserved: 0 });
  expect(await reseller.outcome('getProduct', { productId })).toBe('notFound');
  expect(await merchant.outcome('publishProduct', { productId })).toBe('shopSuspended');

  await run('restore-shop', merchant.account.id);
  expect(await merchant.outcome('publishProduct', { productId })).toBe('ok');
});

test('namesakes are told apart by their logins', async () => {
  const namesakes = await Promise.all([world.newReseller('张同名'), world.newReseller('张同名')]);
  const expected = namesakes.map(({ account }) => `${account.id}\t张同名\t\t${account.login}`);
  expect((await run('users', '张同名')).split('\n').sort()).toEqual(expected.sort());
});

test('the command line shuts a user out of a running server at once, with her shop', async () => {
  const merchant = await world.newMerchant();
  const phone = await listenAs(merchant);
  const { stdout } = await promisify(execFile)(
    'npm',
    ['run', 'operator', 'suspend-user', merchant.account.login],
    { env: { ...process.env, DATABASE_URL: world.services.settings.databaseUrl } },
  );

  expect(stdout).toContain('王老板\tsuspended');
  expect(await merchant.outcome('getShop', {})).toBe('suspended');
  expect(await phone.closed).toBe(CLOSE_SIGNED_OUT);
  expect(await run('users', merchant.account.login)).toContain('王老板 (suspended)');

  await run('restore-user', merchant.account.id);
  expect(await merchant.call('getShop', {})).toMatchObject({ isSuspended: true });
});

test('the demo has deals on whatever day it is run', async () => {
  const { id: productId } = await listProduct(await world.newMerchant(), {
    title: '软底防滑人字拖',
  });
  for (const days of [0, 30]) {
    world.clock.advance(days * DAY);
    await flagDemoDeals.run(world.services);
    expect(await run('deals')).toContain(productId);
  }
});
