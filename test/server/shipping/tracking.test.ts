import { after, DAY, HOUR } from '@huoyuan/domain/time';
import { expect, test } from 'vitest';
import { newTrackingNo, SAMPLE_TRACKING_RECORD, ship, shopWithOrders } from '../../actors/shipping';
import { levelsOf } from '../../support/books';
import { worldForFile } from '../../support/world-for-file';
import { noticesOf, ordersWithIds } from './records';

const world = worldForFile();

function timesOf(orderId) {
  return world.services.db
    .selectFrom('orders')
    .select(['shippedAt', 'deliveredAt'])
    .where('id', '=', orderId)
    .executeTakeFirst();
}

test('a tracking number accepts and ships a paid order, once', async () => {
  const { merchant, reseller, skuId, orderIds } = await shopWithOrders(world, 1);
  const [orderId] = orderIds;
  await ship(merchant, orderId, 'sf 1234 5678 90123');
  await ship(merchant, orderId, 'SF1234567890123');

  expect(await merchant.outcome('addTracking', { orderId, trackingNo: newTrackingNo() })).toBe(
    'orderMoved',
  );
  expect(await merchant.call('getMerchantOrder', { orderId })).toMatchObject({
    carrier: 'shunfeng',
    trackingNo: 'SF1234567890123',
    history: [{ state: 'shipped' }, { state: 'accepted' }, { state: 'paid' }],
    actions: { cancel: 'shipped', correct: 'allowed' },
    events: [],
  });
  expect(await levelsOf(world, skuId)).toEqual({ stock: 100, reserved: 0 });
  expect(await noticesOf(world, reseller, 'order_shipped')).toEqual([1]);
});

test('of several recipients given one number at once, one gets it', async () => {
  const { merchant, orderIds } = await shopWithOrders(world, 4);
  const trackingNo = newTrackingNo();
  const outcomes = await Promise.all(
    orderIds.map((orderId) => merchant.outcome('addTracking', { orderId, trackingNo })),
  );
  expect(outcomes.sort()).toEqual(['ok', 'sharedNumber', 'sharedNumber', 'sharedNumber']);
});

test('a number can be corrected from shipping until delivery, and the buyer is told', async () => {
  const { merchant, reseller, orderIds } = await shopWithOrders(world, 1);
  const [orderId] = orderIds;
  const correct = (trackingNo) =>
    merchant.outcome('correctTracking', { orderId, carrier: 'jd', trackingNo });

  expect(await correct('JD000001')).toBe('orderMoved');
  await ship(merchant, orderId);
  expect(await correct('JD000002')).toBe('ok');
  await merchant.call('addTracking', { orderId, kind: 'delivered' });
  expect(await correct('JD000003')).toBe('orderMoved');

  expect(await ordersWithIds(merchant, orderIds)).toMatchObject([
    { carrier: 'jd', trackingNo: 'JD000002' },
  ]);
  expect(await noticesOf(world, reseller, 'tracking_corrected')).toEqual([1]);
});

test('events need a shipped order, take their kind from the text, and sort by their own time', async () => {
  const { merchant, orderIds } = await shopWithOrders(world, 1);
  const [orderId] = orderIds;
  const add = (event) => merchant.outcome('addTracking', { ...event, orderId });

  expect(await add({ kind: 'collected' })).toBe('orderMoved');
  expect(await add({ trackingNo: newTrackingNo(), kind: 'out_for_delivery' })).toBe('ok');
  expect(await add(SAMPLE_TRACKING_RECORD)).toBe('ok');
  expect(await add({ location: '杭州' })).toBe('invalidInput');
  expect(await add({ kind: 'delivered', time: after(world.clock.now(), HOUR).toISOString() })).toBe(
    'eventInFuture',
  );

  expect(await merchant.call('getMerchantOrder', { orderId })).toMatchObject({
    state: 'shipped',
    events: [
      { kind: 'out_for_delivery' },
      { kind: 'departed', time: '2024-05-02T01:10:00.000Z', location: 'Hangzhou hub' },
    ],
  });
});

test('delivery counts from when it is learnt of, or from 10 days after shipping', async () => {
  const { merchant, orderIds } = await shopWithOrders(world, 2);
  const [signedFor, silent] = orderIds;
  const states = async () => (await ordersWithIds(merchant, orderIds)).map(({ state }) => state);
  await Promise.all(orderIds.map((orderId) => ship(merchant, orderId)));

  world.clock.advance(10 * DAY - HOUR);
  const learntAt = world.clock.now();
  await merchant.call('addTracking', {
    orderId: signedFor,
    text: '已签收',
    time: after(learntAt, -8 * DAY).toISOString(),
  });
  await world.runJobs('autoDeliverOrders');
  expect(await states()).toEqual(['delivered', 'shipped']);
  expect(+(await timesOf(signedFor)).deliveredAt).toBeGreaterThanOrEqual(+learntAt);

  world.clock.advance(DAY);
  await world.runJobs('autoDeliverOrders');
  expect(await states()).toEqual(['delivered', 'delivered']);
  const { shippedAt, deliveredAt } = await timesOf(silent);
  expect(deliveredAt).toEqual(after(shippedAt, 10 * DAY));
});

test("an event may carry the time that a carrier's system writes for none", async () => {
  const { merchant, orderIds } = await shopWithOrders(world, 1);
  const event = { trackingNo: newTrackingNo(), time: '0001-01-01T00:00:00+08:00', text: '已揽收' };
  expect(await merchant.outcome('addTracking', { orderId: orderIds[0], ...event })).toBe('ok');
});
