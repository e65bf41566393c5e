import { idsOf } from '@huoyuan/domain/collections';
import { describe, expect, test } from 'vitest';
import { checkOut, fillCart } from '../../../dev/server/shopping';
import { addRecipient, addRecipients, URUMQI } from '../../actors/addresses';
import { newSale, unpaidOrder } from '../../actors/checkout';
import { editProduct, listProduct, REMOTE_FEE } from '../../actors/listing';
import { levelsOf, movementsOf, ordersOf } from '../../support/books';
import { worldForFile } from '../../support/world-for-file';

const XINJIANG = '650000';
const world = worldForFile();

function linesOf(orderId: string) {
  return world.services.db
    .selectFrom('orderLines')
    .selectAll()
    .where('orderId', '=', orderId)
    .execute();
}

test('makes one order for each merchant and recipient, reserves the stock and empties the cart', async () => {
  const { merchant, reseller, product, skuId } = await newSale(world);
  const products = [
    product,
    await listProduct(merchant),
    await listProduct(await world.newMerchant()),
  ];
  const recipients = await addRecipients(reseller, 2);

  const { checkoutId, total } = await checkOut(
    reseller,
    products.flatMap(({ skus }) =>
      recipients.map(({ id }) => ({ skuId: skus[0].id, qty: 2, addressId: id })),
    ),
  );

  const orders = await ordersOf(world, checkoutId);
  expect(new Set(orders.map((order) => order.merchantId + order.addressId)).size).toBe(4);
  expect(orders.map((order) => order.total)).toEqual([23_600, 23_600, 11_800, 11_800]);
  expect(total).toBe(70_800);
  expect(await movementsOf(world, skuId)).toEqual([
    ['set', 100, 0],
    ['reserve', -2, 2],
    ['reserve', -2, 2],
  ]);
  expect((await reseller.call('getCart', {})).lines).toEqual([]);
});

test('charges the remote fee once for an order, warns of it, and takes the longest dispatch time', async () => {
  const terms = { freeShipExcludedRegions: [XINJIANG] };
  const { merchant, reseller, line } = await newSale(world, terms);
  const slow = await listProduct(merchant, { ...terms, dispatchHours: 96 });
  const { id: addressId } = await addRecipient(reseller, URUMQI);

  const input = await fillCart(reseller, [
    line,
    { ...line, addressId },
    { skuId: slow.skus[0].id, qty: 1, addressId },
  ]);
  expect(await reseller.call('quoteCheckout', input)).toMatchObject({
    total: 3 * 5900 + REMOTE_FEE,
    remoteOrderCount: 1,
    orders: [
      { shippingFee: 0, dispatchHours: 48 },
      { shippingFee: REMOTE_FEE, dispatchHours: 96 },
    ],
  });
});

test('an order keeps what it was sold under', async () => {
  const { merchant, reseller, product, recipient, line } = await newSale(world);
  const { checkoutId, orderIds } = await checkOut(reseller, [{ ...line, note: '周末送' }]);

  await editProduct(merchant, product.id, {
    title: '改名',
    returnsAllowed: false,
    everySku: { price: 9900 },
  });
  await reseller.call('updateAccount', { senderName: '改名', defaultMarkupBp: 0 });

  expect(await ordersOf(world, checkoutId)).toMatchObject([
    {
      number: expect.stringMatching(/^H\d{6}[A-Z2-9]{9}$/),
      addressSnapshot: { name: recipient.name, phone: recipient.phone, provinceCode: '330000' },
      senderName: '小美优选',
      senderPhone: reseller.account.login,
      note: '周末送',
    },
  ]);
  expect(await linesOf(orderIds[0])).toMatchObject([
    {
      title: product.title,
      variant: '红色 / M',
      unitPrice: 5900,
      resalePrice: 7080,
      returnsAllowed: true,
    },
  ]);
});

test('what she buys for her own address earns no margin', async () => {
  const { reseller, line } = await newSale(world);
  const home = await addRecipient(reseller, { isOwn: true });
  const { orderIds } = await checkOut(reseller, [{ ...line, addressId: home.id }]);
  expect(await linesOf(orderIds[0])).toMatchObject([{ unitPrice: 5900, resalePrice: 5900 }]);
});

describe('is refused', () => {
  test.each([
    ['price', { everySku: { price: 6900 } }],
    ['fee', { freeShipExcludedRegions: ['330000'] }],
    ['return term', { returnsAllowed: false }],
    ['dispatch term', { dispatchHours: 72 }],
  ])('with the new quote when the %s has changed', async (_what, edit) => {
    const { merchant, reseller, product, line } = await newSale(world);
    const input = await fillCart(reseller, [line]);
    await editProduct(merchant, product.id, edit);

    const { problem } = await reseller.attempt('confirmCheckout', input);
    expect(problem.code).toBe('quoteChanged');
    const { fingerprint, total } = problem.details.quote;
    expect(await reseller.call('confirmCheckout', { ...input, fingerprint })).toMatchObject({
      total,
    });
  });

  test('when split lines together want too much, naming every short SKU', async () => {
    const { merchant, reseller, product } = await newSale(world, { skus: [{}, {}] });
    const recipients = await addRecipients(reseller, 3);
    const lines = product.skus.flatMap((sku) =>
      recipients.map(({ id }) => ({ skuId: sku.id, qty: 3, addressId: id })),
    );
    const input = await fillCart(reseller, lines);
    await editProduct(merchant, product.id, { everySku: { stock: 8 } });

    expect((await reseller.attempt('confirmCheckout', input)).problem).toMatchObject({
      code: 'outOfStock',
      details: {
        shortages: product.skus.map(({ id }) => ({ skuId: id, wanted: 9, available: 8 })),
      },
    });
    expect(await levelsOf(world, product.skus[0].id)).toEqual({ stock: 8, reserved: 0 });
    expect((await reseller.call('getCart', {})).lines).toHaveLength(6);
  });

  test('when a line has no recipient, or its product was withdrawn', async () => {
    const { merchant, reseller, product, skuId, line } = await newSale(world);
    await reseller.call('addCartLines', { lines: [line, { skuId, qty: 1 }] });
    const [addressed, bare] = idsOf((await reseller.call('getCart', {})).lines);
    const confirm = async (lineIds) =>
      (await reseller.attempt('confirmCheckout', { lineIds, fingerprint: '' })).problem;

    expect(await confirm([addressed, bare])).toMatchObject({
      code: 'recipientMissing',
      details: { lineIds: [bare] },
    });
    await merchant.call('unpublishProduct', { productId: product.id });
    expect(await confirm([addressed])).toMatchObject({
      code: 'notOnSale',
      details: { lineIds: [addressed] },
    });
  });

  test('for 51 orders, and not for 50', async () => {
    const { reseller, skuId } = await newSale(world);
    const recipients = await addRecipients(reseller, 51);
    await reseller.call('addCartLines', {
      lines: recipients.map(({ id }) => ({ skuId, qty: 1, addressId: id })),
    });
    const lineIds = idsOf((await reseller.call('getCart', {})).lines);

    expect(await reseller.outcome('confirmCheckout', { lineIds, fingerprint: '' })).toBe(
      'tooManyOrders',
    );
    expect(
      (await reseller.call('quoteCheckout', { lineIds: lineIds.slice(1) })).orders,
    ).toHaveLength(50);
  });

  test('until she has a sender phone', async () => {
    const { skuId } = await newSale(world);
    const reseller = await world.signIn('mei@example.com', {
      role: 'reseller',
      displayName: '小美',
    });
    const input = await fillCart(reseller, [
      { skuId, qty: 1, addressId: (await addRecipient(reseller)).id },
    ]);

    expect(await reseller.outcome('confirmCheckout', input)).toBe('senderPhoneMissing');
    await reseller.call('updateAccount', { senderPhone: '138 0000 1234' });
    expect(await reseller.outcome('confirmCheckout', input)).toBe('ok');
  });

  test('while she holds five unpaid checkouts', async () => {
    const { reseller, line, checkoutId } = await unpaidOrder(world);
    for (let more = 0; more < 4; more++) await checkOut(reseller, [line]);
    const input = await fillCart(reseller, [line]);

    expect(await reseller.outcome('confirmCheckout', input)).toBe('tooManyUnpaid');
    await reseller.call('cancelCheckout', { checkoutId });
    expect(await reseller.outcome('confirmCheckout', input)).toBe('ok');
  });
});
