import { after, DAY, HOUR } from '@huoyuan/domain/time';
import { expect, test } from 'vitest';
import { deliver, ship, shopWithOrders } from '../../actors/shipping';
import { worldForFile } from '../../support/world-for-file';
import { noticesOf } from './records';

const world = worldForFile();

test('one event goes to each order on its way, once, and the others are passed over', async () => {
  const { merchant, orderIds } = await shopWithOrders(world, 4);
  await ship(merchant, orderIds[0]);
  await ship(merchant, orderIds[1]);
  await deliver(merchant, orderIds[2]);

  const batch = { orderIds: [...orderIds, orderIds[0]], kind: 'delivered', location: '驿站' };
  const time = after(world.clock.now(), HOUR).toISOString();
  expect(await merchant.outcome('addTrackingEvents', { ...batch, time })).toBe('eventInFuture');
  expect(await merchant.call('addTrackingEvents', batch)).toEqual({ added: 2 });
  expect(await merchant.call('addTrackingEvents', batch)).toEqual({ added: 0 });

  const orders = orderIds.map((orderId) => merchant.call('getMerchantOrder', { orderId }));
  expect(await Promise.all(orders)).toMatchObject([
    { state: 'delivered', events: [{ kind: 'delivered', location: '驿站' }] },
    { state: 'delivered', events: [{ kind: 'delivered', location: '驿站' }] },
    { state: 'delivered', events: [{ location: '' }] },
    { state: 'paid', events: [] },
  ]);
});

test('the buyer is told of a delivery problem, and of no other step on the way', async () => {
  const { merchant, reseller, orderIds } = await shopWithOrders(world, 2);
  for (const orderId of orderIds) await ship(merchant, orderId);

  await merchant.call('addTrackingEvents', { orderIds, kind: 'in_transit' });
  await merchant.call('addTrackingEvents', { orderIds, kind: 'problem' });
  expect(await noticesOf(world, reseller, 'delivery_problem')).toEqual([2]);
});

test("only the shop's own parcels of the last day, with no event, await collection", async () => {
  const [{ merchant, orderIds }, other] = await Promise.all([
    shopWithOrders(world, 4),
    shopWithOrders(world, 1),
  ]);
  const [old, collected, waiting] = orderIds;
  await ship(merchant, old);
  world.clock.advance(DAY);
  await Promise.all([
    ship(merchant, collected),
    ship(merchant, waiting),
    ship(other.merchant, other.orderIds[0]),
  ]);
  await merchant.call('addTrackingEvents', { orderIds: [collected], kind: 'collected' });

  expect(await merchant.call('listUncollectedOrders', {})).toEqual({ orderIds: [waiting] });
});
