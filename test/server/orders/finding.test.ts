import { idsOf } from '@huoyuan/domain/collections';
import { expect, test } from 'vitest';
import { buy, checkOut } from '../../../dev/server/shopping';
import { addRecipient } from '../../actors/addresses';
import { listProduct } from '../../actors/listing';
import { shippedOrder } from '../../actors/orders';
import { askReturn, deliveredOrder } from '../../actors/returns';
import { deliver, ship, shopWithOrders } from '../../actors/shipping';
import { worldForFile } from '../../support/world-for-file';

const world = worldForFile();

test('orders are listed newest first, by stage, in pages', async () => {
  const { merchant, reseller, skuId, recipients, orderIds } = await shopWithOrders(world, 24);
  const [shipped, delivered, cancelled, accepted, ...paid] = orderIds;
  await ship(merchant, shipped);
  await deliver(merchant, delivered);
  await merchant.call('cancelMerchantOrder', { orderId: cancelled });
  await merchant.call('acceptOrders', { orderIds: [accepted] });
  const unpaid = await checkOut(reseller, [{ skuId, qty: 1, addressId: recipients[0].id }]);

  async function oldestFirst(stage, cursor?) {
    const { items, nextCursor } = await reseller.call('listOrders', { stage, cursor });
    return [...(nextCursor ? await oldestFirst(stage, nextCursor) : []), ...idsOf(items).reverse()];
  }
  expect(await oldestFirst(undefined)).toEqual([...orderIds, ...unpaid.orderIds]);
  expect(await oldestFirst('unpaid')).toEqual(unpaid.orderIds);
  expect(await oldestFirst('toShip')).toEqual([accepted, ...paid]);
  expect(await oldestFirst('shipped')).toEqual([shipped]);
  expect(await oldestFirst('delivered')).toEqual([delivered]);
  expect(await oldestFirst('cancelled')).toEqual([cancelled]);
  expect(await reseller.call('countOpenOrders', {})).toEqual({
    unpaid: 1,
    toShip: 21,
    shipped: 1,
    returns: 0,
  });
});

test('an order is found by customer, phone, product or number, and only by its buyer', async () => {
  const { merchant, reseller, orderId: dress, trackingNo } = await shippedOrder(world);
  const product = await listProduct(merchant, { title: '手绘陶瓷茶壶 Teapot', itemCode: 'CH-88' });
  const guli = await addRecipient(reseller, { name: '古丽', phone: '13712348810' });
  const bought = await buy(reseller, [{ skuId: product.skus[0].id, qty: 1, addressId: guli.id }]);
  const [teapot] = bought.orderIds;
  const { number } = await reseller.call('getOrder', { orderId: teapot });
  const found = async (keyword, by = reseller) =>
    idsOf((await by.call('searchOrders', { keyword })).items);

  const phones = ['8810', '８８１０', '13712348810', '137 1234 8810', '137-1234-8810'];
  const abroad = ['+8613712348810', '+86 137 1234 8810', '(+86) 137-1234-8810', '008613712348810'];
  const others = ['古丽', '茶壶', 'TEAPOT', 'ch-88', '古丽 茶壶', number.toLowerCase()];
  const endings = ['尾号8810', '尾号 8810', '手机尾号：８８１０', '古丽尾号8810'];
  for (const keyword of [...phones, ...abroad, ...endings, ...others]) {
    expect(await found(keyword), keyword).toEqual([teapot]);
  }
  expect(await found(trackingNo)).toEqual([dress]);
  for (const keyword of ['1234', '尾号1234', '小美', '古丽 连衣裙', '%']) {
    expect(await found(keyword), keyword).toEqual([]);
  }
  expect(await found(number, await world.newReseller())).toEqual([]);
});

test('the number of a return finds its order, and only for its buyer', async () => {
  const { reseller, orderId } = await deliveredOrder(world);
  const returnId = await askReturn(reseller, orderId);
  const { number } = await reseller.call('getReturn', { returnId });
  const found = async (by) =>
    idsOf((await by.call('searchOrders', { keyword: number.toLowerCase() })).items);

  expect(await found(reseller)).toEqual([orderId]);
  expect(await found(await world.newReseller())).toEqual([]);
});
