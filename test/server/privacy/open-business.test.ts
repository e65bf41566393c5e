import { expect, test } from 'vitest';
import { pay } from '../../../dev/server/shopping';
import { unpaidOrder } from '../../actors/checkout';
import { openGroup } from '../../actors/groups';
import { advanceReturn, askReturn } from '../../actors/returns';
import { ship } from '../../actors/shipping';
import { worldForFile } from '../../support/world-for-file';

const world = worldForFile();

async function whyNot(actor) {
  const { problem } = await actor.attempt('deleteAccount', {});
  expect(await actor.call('getOpenBusiness', {})).toEqual(problem.details);
  return problem.details.open;
}

test('neither side of a sale can leave before it has ended, and each is told why', async () => {
  const sale = await unpaidOrder(world);
  const { reseller, merchant, checkoutId, orderId } = sale;
  const reasons = () => Promise.all([whyNot(reseller), whyNot(merchant)]);
  expect(await whyNot(reseller)).toEqual(['payments']);

  await pay(reseller, checkoutId);
  expect(await reasons()).toEqual([['orders'], ['orders']]);
  await ship(merchant, orderId);
  expect(await reasons()).toEqual([['orders'], ['orders']]);
  await reseller.call('confirmReceipt', { orderId });
  expect(await whyNot(merchant)).toEqual(['returnWindows']);

  const returnId = await askReturn(reseller, orderId);
  expect(await reasons()).toEqual([['returns'], ['returns']]);
  await advanceReturn(sale, returnId, 'received');
  expect(await reasons()).toEqual([['refunds'], ['refunds']]);

  await world.runJobs('sendRefunds');
  expect(await reseller.outcome('deleteAccount', {})).toBe('ok');
  expect(await merchant.outcome('deleteAccount', {})).toBe('ok');
});

test('an open group holds its members and its shop', async () => {
  const { reseller, merchant } = await openGroup(world);
  expect([await whyNot(reseller), await whyNot(merchant)]).toEqual([['groups'], ['groups']]);
});

test('whoever pays a shop that has just gone is refunded', async () => {
  const { reseller, merchant, checkoutId, total } = await unpaidOrder(world);
  await merchant.call('deleteAccount', {});
  await pay(reseller, checkoutId);
  await world.runJobs('sendRefunds');
  expect(world.cashier.refundedOf(checkoutId)).toBe(total);
});
