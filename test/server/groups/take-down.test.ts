import { operate } from '@huoyuan/server/operator/operate';
import { expect, test, vi } from 'vitest';
import { holdPlace, pay } from '../../../dev/server/shopping';
import { GROUP_PRICE, groupSale, newJoiner, openGroup } from '../../actors/groups';
import { listProduct } from '../../actors/listing';
import { levelsOf } from '../../support/books';
import { somebodyWaitsForALock } from '../../support/locks';
import { worldForFile } from '../../support/world-for-file';

const world = worldForFile();
const takeDown = (product) => operate(world.services, 'take-down', product.id);
const stateOf = async (actor, groupId) => (await actor.call('getGroup', { groupId })).state;

test("a take-down fails and refunds the product's groups, and no other of the shop's", async () => {
  const { merchant, reseller, recipient, product, skuId, ...place } = await openGroup(world);
  const groupOffer = { price: GROUP_PRICE, size: 3, hours: 24 };
  const { skus } = await listProduct(merchant, { skus: [{ groupOffer }] });
  const other = await holdPlace(reseller, { skuId: skus[0].id, addressId: recipient.id });

  const printed = await takeDown(product);
  await world.runJobs('expireGroups', 'sendRefunds');

  expect(await stateOf(reseller, place.groupId)).toBe('failed');
  expect(world.cashier.refundedOf(place.checkoutId)).toBe(GROUP_PRICE);
  expect(await levelsOf(world, skuId)).toMatchObject({ reserved: 0 });
  expect(await stateOf(reseller, other.groupId)).toBe('open');
  expect(printed).toContain('groups ended: 1;');
});

test('paying for the last place after a take-down does not fill the group', async () => {
  const { reseller, product, groupId, checkoutId } = await openGroup(world, { size: 2 });
  const last = await newJoiner(world, groupId);

  await takeDown(product);
  await pay(last.buyer, last.checkoutId);
  await world.runJobs('sendRefunds');

  expect(await stateOf(reseller, groupId)).toBe('failed');
  expect(world.cashier.refundedOf(checkoutId)).toBe(GROUP_PRICE);
  expect(world.cashier.refundedOf(last.checkoutId)).toBe(GROUP_PRICE);
});

test('a group that starts during a take-down fails when its starter pays', async () => {
  const { reseller, recipient, product, skuId } = await groupSale(world);
  const rival = await world.services.pool.connect();
  let starting;
  try {
    await rival.query('begin');
    await rival.query('select from skus where id = $1 for no key update', [skuId]);
    starting = holdPlace(reseller, { skuId, addressId: recipient.id });
    await vi.waitUntil(() => somebodyWaitsForALock(world), { timeout: 30_000 });
    await takeDown(product);
  } finally {
    await rival.query('rollback');
    rival.release();
  }

  const { groupId, checkoutId } = await starting;
  await pay(reseller, checkoutId);
  await world.runJobs('sendRefunds');

  expect(await stateOf(reseller, groupId)).toBe('failed');
  expect(world.cashier.refundedOf(checkoutId)).toBe(GROUP_PRICE);
});
