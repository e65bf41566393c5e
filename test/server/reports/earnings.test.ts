import { beijingDay, DAY } from '@huoyuan/domain/time';
import { expect, test } from 'vitest';
import { buy, checkOut } from '../../../dev/server/shopping';
import { addRecipient, URUMQI } from '../../actors/addresses';
import { newSale } from '../../actors/checkout';
import { listProduct } from '../../actors/listing';
import { advanceReturn, askReturn, deliveredOrder } from '../../actors/returns';
import { deliver } from '../../actors/shipping';
import { worldForFile } from '../../support/world-for-file';

const world = worldForFile();

test('earnings are net of returns, cancellations, unpaid orders and her own purchases', async () => {
  const [sale] = await Promise.all([deliveredOrder(world, { qty: 4 }), deliveredOrder(world)]);
  const { merchant, reseller, orderId, line, otherSkuId: exchangeSkuId } = sale;
  const dayOf = async (orderId) =>
    beijingDay((await reseller.call('getOrder', { orderId })).paidAt);
  world.clock.advance(2 * DAY);

  await advanceReturn(sale, await askReturn(reseller, orderId), 'received');
  await advanceReturn(sale, await askReturn(reseller, orderId, { exchangeSkuId }), 'exchanged');
  await askReturn(reseller, orderId);

  const bag = await listProduct(merchant, { title: '手提包', price: 20_000 });
  const [bagOrder] = (await buy(reseller, [{ ...line, skuId: bag.skus[0].id, qty: 1 }])).orderIds;
  await reseller.call('cancelOrder', { orderId: (await buy(reseller, [line])).orderIds[0] });
  await buy(reseller, [{ ...line, addressId: (await addRecipient(reseller, { isOwn: true })).id }]);
  await checkOut(reseller, [line]);

  const [first, third] = [await dayOf(orderId), await dayOf(bagOrder)];
  expect(await reseller.call('getEarnings', { period: 'last7Days' })).toMatchObject({
    margin: 3 * 1180 + 4000,
    sales: 3 * 7080 + 24_000,
    units: 4,
    days: [
      { day: first, margin: 3 * 1180 },
      { day: third, margin: 4000 },
    ],
    products: [
      { title: '手提包', units: 1, margin: 4000 },
      { title: '法式碎花连衣裙', units: 3, margin: 3 * 1180 },
    ],
  });
  const within = (from, to) => reseller.attempt('getEarnings', { period: { from, to } });
  expect((await within(first, first)).value.margin).toBe(3 * 1180);
  expect((await within(third, first)).problem.code).toBe('invalidInput');
});

test("a customer's remote fee is deducted once, and stays a loss when the goods go back", async () => {
  const [merchant, reseller] = await Promise.all([world.newMerchant(), world.newReseller()]);
  const { skus } = await listProduct(merchant, {
    skus: [{}, {}],
    freeShipExcludedRegions: ['650000'],
  });
  async function orderFor(recipient) {
    const addressId = (await addRecipient(reseller, { ...URUMQI, ...recipient })).id;
    const lines = skus.map(({ id }) => ({ skuId: id, qty: 1, addressId }));
    return (await buy(reseller, lines)).orderIds[0];
  }
  const earnings = () => reseller.call('getEarnings', { period: 'last7Days' });

  const orderId = await orderFor({ name: '古丽' });
  await orderFor({ name: '小美', isOwn: true });
  await reseller.call('cancelOrder', { orderId: await orderFor({ name: '阿依' }) });
  expect(await earnings()).toMatchObject({
    margin: 2 * 1180 - 1200,
    shippingFees: 1200,
    products: [{ margin: 2 * 1180 }],
  });

  await deliver(merchant, orderId);
  for (const { id: lineId } of (await reseller.call('getOrderReturns', { orderId })).lines) {
    await advanceReturn(
      { merchant, reseller },
      await askReturn(reseller, orderId, { lineId }),
      'received',
    );
  }
  expect(await earnings()).toMatchObject({
    margin: -1200,
    days: [{ margin: -1200 }],
    products: [],
  });
});

test('a sale at no markup counts, with its remote fee, exactly while it goes to a customer', async () => {
  const { reseller, skuId } = await newSale(world, { freeShipExcludedRegions: ['650000'] });
  await reseller.call('updateAccount', { defaultMarkupBp: 0 });
  const customer = await addRecipient(reseller, { ...URUMQI, name: '古丽' });
  const home = await addRecipient(reseller, { ...URUMQI, name: '小美', isOwn: true });
  const [orderId] = (await buy(reseller, [{ skuId, qty: 2, addressId: customer.id }])).orderIds;
  const earnings = () => reseller.call('getEarnings', { period: 'last7Days' });
  const asSold = { margin: -1200, shippingFees: 1200, sales: 2 * 5900, units: 2, products: [] };
  expect(await earnings()).toMatchObject(asSold);

  await reseller.call('correctOrderAddress', { orderId, address: home });
  await reseller.call('updateAddress', { addressId: home.id, address: home, isOwn: false });
  expect(await earnings()).toMatchObject({ margin: 0, shippingFees: 0, sales: 0, units: 0 });

  await reseller.call('correctOrderAddress', { orderId, address: customer });
  expect(await earnings()).toMatchObject(asSold);
});
