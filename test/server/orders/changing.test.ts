import { HOUR } from '@huoyuan/domain/time';
import { expect, test } from 'vitest';
import { buy } from '../../../dev/server/shopping';
import { addRecipient, someAddress, URUMQI } from '../../actors/addresses';
import { paidOrder, unpaidOrder } from '../../actors/checkout';
import { inboxOf } from '../../actors/inbox';
import { editProduct, REMOTE_FEE } from '../../actors/listing';
import { newTrackingNo, ship, shopWithOrders } from '../../actors/shipping';
import { levelsOf } from '../../support/books';
import { listenAs } from '../../support/push-listener';
import { worldForFile } from '../../support/world-for-file';

const world = worldForFile();
const CHENGDU = { province: '四川省', city: '成都市', district: '武侯区' };

const refusedFor = (reason) => ({ problem: { code: 'notAllowed', details: { reason } } });

test('cancelling refunds that order alone, frees its stock, and shows the refund on its way', async () => {
  const { reseller, skuId, orderIds } = await shopWithOrders(world, 2);
  const [orderId, sibling] = orderIds;
  const taps = [1, 2, 3].map(() => reseller.outcome('cancelOrder', { orderId }));
  expect((await Promise.all(taps)).sort()).toEqual(['notAllowed', 'notAllowed', 'ok']);

  expect(await reseller.call('getOrder', { orderId })).toMatchObject({
    cancelReason: 'by_buyer',
    refundPending: 5900,
    refunded: 0,
    margin: null,
  });
  await world.runJobs('sendRefunds');
  expect(await reseller.call('getOrder', { orderId })).toMatchObject({
    refundPending: 0,
    refunded: 5900,
    refunds: [{ amount: 5900, confirmedAt: expect.any(String) }],
  });
  expect(await reseller.call('getOrder', { orderId: sibling })).toMatchObject({
    state: 'paid',
    margin: 1180,
    refunds: [],
  });
  expect(await levelsOf(world, skuId)).toEqual({ stock: 101, reserved: 1 });
});

test('an accepted order can be cancelled only while it is late and unshipped', async () => {
  const { merchant, reseller, orderIds } = await shopWithOrders(world, 2);
  const [waiting, shipped] = orderIds.map((orderId) => ({ orderId }));
  await merchant.call('acceptOrders', { orderIds });
  expect(await reseller.attempt('cancelOrder', waiting)).toMatchObject(refusedFor('accepted'));

  world.clock.advance(49 * HOUR);
  await ship(merchant, shipped.orderId);
  expect((await reseller.call('getOrder', shipped)).late).toBe(true);
  expect(await reseller.attempt('cancelOrder', shipped)).toMatchObject(refusedFor('shipped'));
  expect(await reseller.outcome('cancelOrder', waiting)).toBe('ok');
});

test('when she cancels as he ships, exactly one of them succeeds', async () => {
  const { merchant, reseller, orderIds } = await shopWithOrders(world, 6);
  const races = orderIds.map((orderId) =>
    Promise.all([
      merchant.outcome('addTracking', { orderId, trackingNo: newTrackingNo() }),
      reseller.outcome('cancelOrder', { orderId }),
    ]),
  );
  for (const outcomes of await Promise.all(races)) {
    expect(['ok,notAllowed', 'orderMoved,ok']).toContain(outcomes.join());
  }
});

test('an address is corrected where the fee stays the same, until the order is accepted', async () => {
  const { merchant, reseller, product, recipient, orderId } = await paidOrder(world, {
    freeShipExcludedRegions: ['650000'],
  });
  const correct = (fields) =>
    reseller.attempt('correctOrderAddress', { orderId, address: someAddress(fields) });

  expect(await correct(URUMQI)).toMatchObject({
    problem: { code: 'feeWouldChange', details: { shippingFee: REMOTE_FEE } },
  });
  // A province that the shop excludes after the sale does not keep her from fixing a typo.
  await editProduct(merchant, product.id, { freeShipExcludedRegions: ['330000'] });
  expect((await correct({ detail: '文三路11号' })).ok).toBe(true);
  expect((await correct(CHENGDU)).ok).toBe(true);

  expect((await merchant.call('getMerchantOrder', { orderId })).recipient).toMatchObject(CHENGDU);
  expect((await inboxOf(merchant))[0].kind).toBe('address_corrected');
  expect((await reseller.call('listAddresses', {})).items).toEqual([recipient]);

  await merchant.call('acceptOrders', { orderIds: [orderId] });
  expect(await correct({})).toMatchObject(refusedFor('accepted'));
});

test('a corrected order earns a margin exactly while it goes to a customer', async () => {
  const { reseller, recipient, orderId } = await paidOrder(world);
  const home = await addRecipient(reseller, { name: '小美', isOwn: true });
  async function marginTo(address) {
    await reseller.call('correctOrderAddress', { orderId, address });
    return (await reseller.call('getOrder', { orderId })).margin;
  }

  expect(await marginTo(home)).toBe(0);
  expect(await marginTo({ ...home, detail: '文三路11号' })).toBe(0);
  expect(await marginTo(recipient)).toBe(1180);
});

test("an unpaid order's correction stays from the merchant, and goes back into the cart", async () => {
  const { merchant, reseller, orderId, checkoutId } = await unpaidOrder(world);
  await reseller.call('correctOrderAddress', { orderId, address: someAddress(CHENGDU) });
  expect(await inboxOf(merchant)).toEqual([]);
  expect(await reseller.attempt('cancelOrder', { orderId })).toMatchObject(refusedFor('unpaid'));

  await reseller.call('cancelCheckout', { checkoutId });
  await reseller.call('putBackInCart', { checkoutId });
  const [{ addressId }] = (await reseller.call('getCart', {})).lines;
  expect(await reseller.call('getAddress', { addressId })).toMatchObject(CHENGDU);
});

test('Put back in cart is offered on an order that was cancelled unpaid, until it is used', async () => {
  const { reseller, orderId, checkoutId, line } = await unpaidOrder(world);
  const [refunded] = (await buy(reseller, [line])).orderIds;
  await reseller.call('cancelOrder', { orderId: refunded });
  const verdicts = async () =>
    (await reseller.call('listOrders', {})).items.map(({ actions }) => actions.putBack);
  expect(await verdicts()).toEqual(['notCancelled', 'notCancelled']);

  await reseller.call('cancelCheckout', { checkoutId });
  expect(await verdicts()).toEqual(['notCancelled', 'allowed']);

  const phone = await listenAs(reseller);
  await reseller.call('putBackInCart', { checkoutId });
  expect(await verdicts()).toEqual(['notCancelled', 'alreadyPutBack']);
  expect((await reseller.call('getOrder', { orderId })).actions.putBack).toBe('alreadyPutBack');
  await expect.poll(() => phone.events).toContainEqual({ type: 'ordersChanged' });
});

test('she confirms the receipt of a shipped order, once', async () => {
  const { merchant, reseller, orderId } = await paidOrder(world);
  const confirm = () => reseller.attempt('confirmReceipt', { orderId });
  expect(await confirm()).toMatchObject(refusedFor('notShipped'));
  await ship(merchant, orderId);
  expect((await confirm()).ok).toBe(true);
  expect(await confirm()).toMatchObject(refusedFor('delivered'));

  const { history } = await reseller.call('getOrder', { orderId });
  expect(history[0]).toMatchObject({ state: 'delivered', actor: 'buyer' });
});
