import { idsOf } from '@huoyuan/domain/collections';
import { HOUR } from '@huoyuan/domain/time';
import { expect, test } from 'vitest';
import { buy, checkOut } from '../../../dev/server/shopping';
import { addRecipient } from '../../actors/addresses';
import { editProduct, listProduct } from '../../actors/listing';
import { deliver, newTrackingNo, ship, shopWithOrders } from '../../actors/shipping';
import { levelsOf } from '../../support/books';
import { worldForFile } from '../../support/world-for-file';
import { noticesOf, ordersWithIds } from './records';

const world = worldForFile();

const listed = async (merchant, stage) =>
  idsOf((await merchant.call('listMerchantOrders', { stage })).items);

test('orders to ship come by deadline, page after page, and unpaid ones never show', async () => {
  const { merchant, reseller, recipients, skuId, orderIds } = await shopWithOrders(world, 22);
  const addressId = recipients[0].id;
  const rush = await listProduct(merchant, { dispatchHours: 24 });
  const urgent = await buy(reseller, [{ skuId: rush.skus[0].id, qty: 1, addressId }]);
  const unpaid = await checkOut(reseller, [{ skuId, qty: 1, addressId }]);

  const first = await merchant.call('listMerchantOrders', { stage: 'toShip' });
  const second = await merchant.call('listMerchantOrders', {
    stage: 'toShip',
    cursor: first.nextCursor,
  });
  expect(idsOf([...first.items, ...second.items])).toEqual([...urgent.orderIds, ...orderIds]);
  expect(second.nextCursor).toBeNull();
  expect(JSON.stringify(first)).not.toMatch(/resale|checkout|markup/i);

  await reseller.call('cancelCheckout', { checkoutId: unpaid.checkoutId });
  expect(await listed(merchant, 'cancelled')).toEqual([]);
  expect(await merchant.outcome('getMerchantOrder', { orderId: unpaid.orderIds[0] })).toBe(
    'notFound',
  );
});

test('search finds an order by any of its words, and only in its own shop', async () => {
  const { merchant, reseller } = await shopWithOrders(world, 2);
  const teapot = await listProduct(merchant, { title: '手绘茶壶', itemCode: 'TP-7' });
  const { id: addressId } = await addRecipient(reseller, { name: '古丽', phone: '18612344172' });
  const { orderIds } = await buy(reseller, [{ skuId: teapot.skus[0].id, qty: 1, addressId }]);
  const trackingNo = await deliver(merchant, orderIds[0]);
  const [{ number }] = await ordersWithIds(merchant, orderIds);
  const stranger = await world.newMerchant();
  const found = async (actor, keyword) =>
    idsOf((await actor.call('searchMerchantOrders', { keyword })).items);

  for (const keyword of [
    '古丽',
    '4172',
    '茶壶 古',
    'tp-7',
    number.toLowerCase(),
    number.slice(-6),
    trackingNo,
  ]) {
    expect(await found(merchant, keyword), keyword).toEqual(orderIds);
    expect(await found(stranger, keyword), keyword).toEqual([]);
  }
  expect(await found(merchant, '%')).toEqual([]);
  expect(await listed(merchant, 'delivered')).toEqual(orderIds);
});

test('accepting takes a selection or all, and passes over what is no longer new', async () => {
  const { merchant, orderIds } = await shopWithOrders(world, 4);
  await ship(merchant, orderIds[0]);

  expect(await merchant.call('acceptOrders', { orderIds: orderIds.slice(0, 2) })).toEqual({
    accepted: 1,
  });
  expect(await merchant.call('getShippingSummary', {})).toEqual({
    toShip: 3,
    unaccepted: 2,
    late: 0,
  });
  expect(await merchant.call('acceptOrders', {})).toEqual({ accepted: 2 });
  expect(await merchant.call('acceptOrders', {})).toEqual({ accepted: 0 });
});

test('the pick list sums unshipped orders by SKU and carries their notes', async () => {
  const { merchant, reseller, recipients, skuId, orderIds } = await shopWithOrders(world, 3);
  const teapot = await listProduct(merchant, {
    title: '手绘茶壶',
    itemCode: 'TP-7',
    skus: [{}, {}],
  });
  const addressId = recipients[0].id;
  await buy(reseller, [
    { skuId, qty: 5, addressId, note: '周末送' },
    { skuId: teapot.skus[1].id, qty: 1, addressId },
    { skuId: teapot.skus[0].id, qty: 2, addressId },
  ]);
  await ship(merchant, orderIds[0]);

  expect(await merchant.call('getPickList', {})).toMatchObject({
    orderCount: 3,
    items: [
      { skuId, qty: 7 },
      { itemCode: 'TP-7', variant: '红色 / M', qty: 2 },
      { itemCode: 'TP-7', variant: '红色 / L', qty: 1 },
    ],
    notes: [{ recipientName: '顾客1', note: '周末送' }],
  });
  expect(await merchant.call('getPickList', { orderIds })).toMatchObject({
    items: [{ qty: 2 }],
    notes: [],
  });
});

test('the pick list keeps a product together under its newest title', async () => {
  const { merchant, reseller, recipients, product: dress } = await shopWithOrders(world, 1);
  const { id: productId, skus } = await listProduct(merchant, { title: '白茶壶', skus: [{}, {}] });
  const addressId = recipients[0].id;
  await buy(reseller, [{ skuId: skus[1].id, qty: 1, addressId }]);
  await editProduct(merchant, productId, { title: '手绘茶壶' });
  await buy(reseller, [{ skuId: skus[0].id, qty: 2, addressId }]);

  expect((await merchant.call('getPickList', {})).items).toMatchObject([
    { productId: dress.id },
    { productId, title: '手绘茶壶', variant: '红色 / M', qty: 2 },
    { productId, title: '手绘茶壶', variant: '红色 / L', qty: 1 },
  ]);
});

test("a merchant's cancel refunds once, writes the units off and touches no sibling order", async () => {
  const [one, other] = await Promise.all([shopWithOrders(world, 1), shopWithOrders(world, 1)]);
  const { merchant, reseller, skuId } = one;
  const addressId = one.recipients[0].id;
  const { checkoutId } = await buy(reseller, [
    { skuId, qty: 2, addressId },
    { skuId: other.skuId, qty: 1, addressId },
  ]);
  const orderId = (await listed(merchant, 'toShip')).at(-1);

  const taps = await Promise.all(
    [1, 2].map(() => merchant.outcome('cancelMerchantOrder', { orderId })),
  );
  await world.runJobs();

  expect(taps.sort()).toEqual(['ok', 'orderMoved']);
  expect(await listed(merchant, 'cancelled')).toEqual([orderId]);
  expect(await reseller.call('getCheckout', { checkoutId })).toMatchObject({
    paymentState: 'paid',
    refunded: 11_800,
  });
  expect(await levelsOf(world, skuId)).toEqual({ stock: 98, reserved: 1 });
  expect(await other.merchant.call('getShippingSummary', {})).toMatchObject({ unaccepted: 2 });
  expect(await levelsOf(world, other.skuId)).toEqual({ stock: 99, reserved: 2 });
});

test('an order that is shipped and cancelled at once is only one of the two', async () => {
  const { merchant, orderIds } = await shopWithOrders(world, 5);
  for (const orderId of orderIds) {
    const outcomes = await Promise.all([
      merchant.outcome('addTracking', { orderId, trackingNo: newTrackingNo() }),
      merchant.outcome('cancelMerchantOrder', { orderId }),
    ]);
    expect(outcomes.sort()).toEqual(['ok', 'orderMoved']);
  }
});

test('late orders are flagged, both sides hear of it once, and late stays after shipping', async () => {
  const { merchant, reseller, orderIds } = await shopWithOrders(world, 3);
  world.clock.advance(47 * HOUR);
  await ship(merchant, orderIds[0]);
  await world.runJobs('flagLateOrders');
  expect(await noticesOf(world, merchant, 'order_late')).toEqual([]);

  world.clock.advance(2 * HOUR);
  await Promise.all([world.runJobs('flagLateOrders'), world.runJobs('flagLateOrders')]);
  await world.runJobs('flagLateOrders');
  await ship(merchant, orderIds[1]);

  expect(await noticesOf(world, merchant, 'order_late')).toEqual([2]);
  expect(await noticesOf(world, reseller, 'order_late')).toEqual([2]);
  expect((await ordersWithIds(merchant, orderIds)).map(({ late }) => late)).toEqual([
    false,
    true,
    true,
  ]);
  expect(await merchant.call('getShippingSummary', {})).toMatchObject({ late: 1 });
});
