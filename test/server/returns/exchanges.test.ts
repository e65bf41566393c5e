import { trackingListText } from '@huoyuan/domain/customer-parcel';
import { HOUR } from '@huoyuan/domain/time';
import { expect, test } from 'vitest';
import { buy } from '../../../dev/server/shopping';
import { addRecipient } from '../../actors/addresses';
import { inboxOf } from '../../actors/inbox';
import { editOf, editProduct } from '../../actors/listing';
import {
  advanceReturn,
  askReturn,
  deliveredOrder,
  exchangeAt,
  returnInputFor,
} from '../../actors/returns';
import { fillExport, importTracking, newTrackingNo } from '../../actors/shipping';
import { levelsOf } from '../../support/books';
import { worldForFile } from '../../support/world-for-file';

const world = worldForFile();

test('an exchange holds stock from approval, ships, and refunds and restocks nothing', async () => {
  const { merchant, reseller, orderId, returnId, skuId, otherSkuId } = await exchangeAt(
    world,
    'approved',
  );
  expect(await levelsOf(world, otherSkuId)).toEqual({ stock: 99, reserved: 1 });
  const send = (trackingNo) => merchant.outcome('sendExchange', { returnId, trackingNo });
  expect(await send('YT7599000000001')).toBe('returnMoved');

  await merchant.call('receiveReturn', { returnId });
  expect([await send('YT7599000000001'), await send('YT7599000000002')]).toEqual(['ok', 'ok']);
  await merchant.call('addExchangeTracking', { returnId, kind: 'problem' });
  expect((await inboxOf(reseller)).map(({ kind }) => kind)).toContain('exchange_problem');
  await merchant.call('addExchangeTracking', { returnId, text: '快件已签收' });
  expect(await send('YT7599000000003')).toBe('returnMoved');

  expect(await reseller.call('getReturn', { returnId })).toMatchObject({
    state: 'exchanged',
    exchangeParcel: { trackingNo: 'YT7599000000002' },
    events: [{ kind: 'delivered' }, { kind: 'problem' }],
  });
  expect(await levelsOf(world, otherSkuId)).toEqual({ stock: 99, reserved: 0 });
  expect(await levelsOf(world, skuId)).toEqual({ stock: 97, reserved: 0 });
  expect(await reseller.call('getOrder', { orderId })).toMatchObject({
    state: 'delivered',
    refunds: [],
  });
});

test("the export of exchanges imports as that of orders does, and joins the checkout's tracking", async () => {
  const sale = await exchangeAt(world, 'received');
  const { merchant, reseller, orderId, checkoutId, returnId, line, otherSkuId } = sale;
  await advanceReturn(
    sale,
    await askReturn(reseller, orderId, { exchangeSkuId: otherSkuId }),
    'received',
  );
  const addressId = (await addRecipient(reseller, { name: '王芳' })).id;
  const [otherId] = (await buy(reseller, [{ ...line, addressId }])).orderIds;
  const outcomes = async (source, replacing = false) =>
    (await importTracking(merchant, { source, replacing })).map(({ outcome }) => outcome);

  const filled = await fillExport((await merchant.call('exportExchanges', {})).file);
  expect(await outcomes({ base64: filled.toString('base64') })).toEqual(['ships', 'ships']);
  expect(await outcomes({ base64: filled.toString('base64') })).toEqual(['unchanged', 'unchanged']);
  expect(await levelsOf(world, otherSkuId)).toEqual({ stock: 98, reserved: 0 });
  expect((await reseller.call('getOrder', { orderId })).state).toBe('delivered');

  const { number, exchangeParcel } = await reseller.call('getReturn', { returnId });
  const other = await reseller.call('getOrder', { orderId: otherId });
  const [takesItsNumber, corrected] = [
    `${other.number} ${exchangeParcel.trackingNo}`,
    newTrackingNo(),
  ];
  expect(await outcomes({ pasted: takesItsNumber })).toEqual(['sharedNumber']);
  const pasted = `${takesItsNumber}\n${number} ${corrected}`;
  expect(await outcomes({ pasted }, true)).toEqual(['ships', 'replaces']);

  const misplaced = [{ ...exchangeParcel, orderId: otherId, returnId }];
  expect(await merchant.outcome('shipOrders', { shipments: misplaced })).toBe('notFound');
  expect(await merchant.outcome('sendExchange', { returnId, ...exchangeParcel })).toBe(
    'sharedNumber',
  );

  const { orders } = await reseller.call('getCheckoutTracking', { checkoutId });
  expect(trackingListText(orders, 'zh')).toContain(
    `换货：法式碎花连衣裙 红色 / L ×1\n圆通速递 ${corrected}`,
  );
});

test('of two exchanges for the last unit, one becomes a refund', async () => {
  const sale = await deliveredOrder(world, { skus: [{}, { stock: 1 }] });
  const { reseller, orderId, otherSkuId: exchangeSkuId } = sale;
  const exchange = async () =>
    advanceReturn(sale, await askReturn(reseller, orderId, { exchangeSkuId }), 'received');
  await Promise.all([exchange(), exchange()]);

  const { requests } = await reseller.call('getOrderReturns', { orderId });
  expect(requests.map(({ kind, state }) => `${kind} ${state}`).sort()).toEqual([
    'exchange received',
    'refund refunded',
  ]);
  expect(await levelsOf(world, exchangeSkuId)).toEqual({ stock: 0, reserved: 1 });
  expect((await inboxOf(reseller)).map(({ kind }) => kind)).toContain('exchange_no_stock');
});

test('a merchant sees that an exchange is short, and can restock before it is approved', async () => {
  const sale = await deliveredOrder(world, { skus: [{}, { stock: 1 }] });
  const { merchant, reseller, product, orderId, otherSkuId: exchangeSkuId } = sale;
  const returnId = await askReturn(reseller, orderId, { exchangeSkuId, qty: 2 });
  await askReturn(reseller, orderId);
  const approve = () => merchant.outcome('approveReturn', { returnId, unlessShort: true });

  expect(await approve()).toBe('exchangeShort');
  expect((await merchant.call('listReturns', { stage: 'toAnswer' })).items).toMatchObject([
    { kind: 'exchange', exchangeStock: 1 },
    { kind: 'refund', exchangeStock: null },
  ]);
  expect((await inboxOf(reseller)).map(({ kind }) => kind)).not.toContain('exchange_no_stock');

  await editProduct(merchant, product.id, { everySku: { stock: 2 } });
  expect(await approve()).toBe('ok');
  expect(await merchant.call('getReturn', { returnId })).toMatchObject({
    kind: 'exchange',
    state: 'approved',
    exchangeStock: null,
  });
});

test('an exchange for a variant that has since been dropped becomes a refund', async () => {
  const { merchant, reseller, product, returnId, otherSkuId } = await exchangeAt(
    world,
    'requested',
  );
  await editProduct(merchant, product.id, { skus: editOf(product).skus.slice(0, 1) });
  expect((await merchant.call('getReturn', { returnId })).exchangeStock).toBe(0);

  await merchant.call('approveReturn', { returnId });

  expect((await reseller.call('getReturn', { returnId })).kind).toBe('refund');
  expect(await levelsOf(world, otherSkuId)).toEqual({ stock: 100, reserved: 0 });
});

test('an exchange is for a variant of the same price that names no supplier', async () => {
  const { merchant, reseller, orderId, product } = await deliveredOrder(world, {
    skus: [{}, {}, { price: 6900 }],
  });
  const skus = (await merchant.call('getMerchantProduct', { productId: product.id })).skus.map(
    (sku) => ({ ...sku, stockSeen: sku.stock }),
  );
  const planted = (attrs) => ({ ...skus[0], attrs, stockSeen: 0 });
  async function offeredAmong(skus) {
    await editProduct(merchant, product.id, { skus });
    const { lines } = await reseller.call('getOrderReturns', { orderId });
    return lines[0].variants.map(({ variant }) => variant);
  }
  await merchant.call('unpublishProduct', { productId: product.id });

  expect(await offeredAmong([planted({ 微信: 'xiaoman88' })])).toEqual([]);
  expect(await offeredAmong([...skus, planted({ 颜色: '红色', 尺码: '13700009999' })])).toEqual([
    '红色 / M',
    '红色 / L',
  ]);
  const dearer = await returnInputFor(reseller, orderId, { exchangeSkuId: skus[2].id });
  expect(await reseller.outcome('requestReturn', dearer)).toBe('variantNotOffered');
});

test.each([
  ['approved', 'reseller', 'withdrawReturn', 100],
  ['received', 'merchant', 'refundReturn', 99],
])(
  'an exchange that ends once %s, by the %s with %s, holds no stock',
  async (state, party, step, stock) => {
    const sale = await exchangeAt(world, state);
    await sale[party].call(step, { returnId: sale.returnId });
    expect(await levelsOf(world, sale.otherSkuId)).toEqual({ stock, reserved: 0 });
  },
);

test('the buyer can take a refund once the exchange is late, and not before', async () => {
  const { reseller, returnId, checkoutId, otherSkuId } = await exchangeAt(world, 'received');
  expect(await reseller.outcome('refundReturn', { returnId })).toBe('returnMoved');
  world.clock.advance(49 * HOUR);
  await reseller.call('refundReturn', { returnId });
  await world.runJobs('sendRefunds');
  expect(world.cashier.refundedOf(checkoutId)).toBe(5900);
  expect(await levelsOf(world, otherSkuId)).toEqual({ stock: 100, reserved: 0 });
});
