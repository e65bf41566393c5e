import { DAY } from '@huoyuan/domain/time';
import { expect, test } from 'vitest';
import { addRecipient, someAddress } from '../../actors/addresses';
import { newSale, paidOrder, unpaidOrder } from '../../actors/checkout';
import { forwardOf } from '../../actors/forwarding';
import { draftProduct, listProduct } from '../../actors/listing';
import { cartInWords, listTeapot } from '../../actors/order-import';
import { select } from '../../actors/selection';
import { worldForFile } from '../../support/world-for-file';

const world = worldForFile();

const bookOf = async (reseller) => (await reseller.call('listAddresses', {})).items;
const earlierOf = async (reseller) => (await reseller.call('getPasteContext', {})).earlier;

test('adds recipients and lines once, however often the request is repeated', async () => {
  const { skuId } = await newSale(world);
  const reseller = await world.newReseller();
  const orders = [
    { address: someAddress(), items: [{ skuId, qty: 2 }] },
    { address: someAddress({ name: '王芳' }), items: [{ skuId, qty: 1 }], note: '周末送' },
  ];
  const key = crypto.randomUUID();
  await Promise.all(
    [1, 2, 3].map(() => reseller.attempt('addOrdersToCart', { orders, inBook: false }, key)),
  );
  expect(await cartInWords(reseller)).toEqual(['李明 红色 / M ×2', '王芳 红色 / M ×1 周末送']);
  expect(await bookOf(reseller)).toEqual([]);

  await reseller.call('addOrdersToCart', { orders: orders.slice(1), inBook: true });
  expect(await bookOf(reseller)).toMatchObject([{ name: '王芳' }]);
});

test('saves no recipient when a line is refused', async () => {
  const { skuId } = await newSale(world);
  const reseller = await world.newReseller();
  const order = { address: someAddress(), items: [{ skuId, qty: 9999 }] };
  const input = { orders: [order, order], inBook: true };
  expect(await reseller.outcome('addOrdersToCart', input)).toBe('quantityTooHigh');
  expect(await bookOf(reseller)).toEqual([]);
  expect(await cartInWords(reseller)).toEqual([]);
});

test('offers the products of her cart, her forwards and those asked for, but no draft', async () => {
  const { merchant, reseller, line } = await newSale(world);
  await reseller.call('addCartLines', { lines: [line] });
  await reseller.call('recordForward', forwardOf(await listProduct(merchant, { title: '帆布包' })));
  const asked = [await listTeapot(merchant), await draftProduct(merchant, { title: '草稿' })];
  const productIds = asked.map(({ id }) => id);
  const { products } = await reseller.call('getPasteContext', { productIds });
  expect(products.map(({ title }) => title)).toEqual([
    '景德镇陶瓷茶壶',
    '帆布包',
    '法式碎花连衣裙',
  ]);
});

test("matches the title that she gave a selected product, and not another reseller's", async () => {
  const teapot = await listTeapot(await world.newMerchant());
  const [reseller, other] = await Promise.all([world.newReseller(), world.newReseller()]);
  await select(reseller, [teapot], { customTitle: '青花小壶' });
  await select(other, [teapot]);
  const source = { pasted: '收件人,电话,地址,商品\n李明,13800001234,杭州西湖区文三路1号,青花小壶' };
  const itemsOf = async (actor) => (await actor.call('readOrderSheet', { source })).orders[0].items;

  expect(await itemsOf(reseller)).toMatchObject([{ skuId: teapot.skus[0].id }]);
  expect(await itemsOf(other)).toMatchObject([{ skuId: null }]);
  expect((await reseller.call('getPasteContext', {})).products).toMatchObject([
    { id: teapot.id, customTitle: '青花小壶' },
  ]);
});

test('a cancelled order is no reason to warn of a repeat', async () => {
  const { reseller, checkoutId } = await unpaidOrder(world);
  expect(await earlierOf(reseller)).toHaveLength(1);
  await reseller.call('cancelCheckout', { checkoutId });
  expect(await earlierOf(reseller)).toEqual([]);
});

test('an order counts as recent for seven days, and a cart line while it is there', async () => {
  const { reseller, recipient, skuId } = await paidOrder(world);
  const waiting = await addRecipient(reseller);
  await reseller.call('addCartLines', { lines: [{ skuId, qty: 1, addressId: waiting.id }] });
  const inCart = { phone: waiting.phone, skuId, orderedAt: null };

  world.clock.advance(6 * DAY);
  expect(await earlierOf(reseller)).toMatchObject([
    { phone: recipient.phone, phoneExtension: '', skuId, orderedAt: expect.any(String) },
    inCart,
  ]);
  world.clock.advance(2 * DAY);
  expect(await earlierOf(reseller)).toMatchObject([inCart]);
});
