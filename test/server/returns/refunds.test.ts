import { DAY, HOUR, MINUTE } from '@huoyuan/domain/time';
import { expect, test } from 'vitest';
import { paidOrder } from '../../actors/checkout';
import { inboxOf } from '../../actors/inbox';
import { editProduct, RETURN_ADDRESS } from '../../actors/listing';
import { colourOf } from '../../actors/media';
import {
  advanceReturn,
  askReturn,
  deliveredOrder,
  returnInputFor,
  uploadReturnPhoto,
} from '../../actors/returns';
import { levelsOf } from '../../support/books';
import { worldForFile } from '../../support/world-for-file';

const world = worldForFile();

const stateOf = async ({ reseller }, returnId) =>
  (await reseller.call('getReturn', { returnId })).state;

const orderOf = ({ reseller, orderId }) => reseller.call('getOrder', { orderId });

async function refusalOf({ reseller, orderId }, wishes?) {
  const input = await returnInputFor(reseller, orderId, wishes);
  const { code, details } = (await reseller.attempt('requestReturn', input)).problem;
  return { code, ...details };
}

async function returnNotices(user) {
  const notices = (await inboxOf(user)).filter(({ subject }) => subject === 'return');
  return notices.map(({ kind }) => kind).reverse();
}

async function pass(time) {
  world.clock.advance(time);
  await world.runJobs('autoApproveReturns', 'lapseReturns', 'autoReceiveReturns');
}

test('a return goes from request to refund, and each step tells the other party', async () => {
  const sale = await deliveredOrder(world);
  const { merchant, reseller, orderId } = sale;
  const returnId = await askReturn(reseller, orderId, { qty: 2, reason: '尺码不合适' });
  const addressSeenBy = async (user) => (await user.call('getReturn', { returnId })).returnAddress;

  expect((await orderOf(sale)).state).toBe('return_requested');
  expect(await addressSeenBy(reseller)).toBeNull();
  expect(await merchant.call('countOpenReturns', {})).toEqual({
    toAnswer: 1,
    toReceive: 0,
    toSend: 0,
  });
  const { items } = await merchant.call('listReturns', { stage: 'toAnswer' });
  expect(items).toMatchObject([{ id: returnId, qty: 2, amount: 11_800, reason: '尺码不合适' }]);
  expect(JSON.stringify(items)).not.toMatch(/resale/i);

  await advanceReturn(sale, returnId, 'received');
  await world.runJobs('sendRefunds');
  expect(await addressSeenBy(reseller)).toMatchObject(RETURN_ADDRESS);
  expect(await addressSeenBy(merchant)).toBeNull();
  expect(await orderOf(sale)).toMatchObject({ state: 'delivered', refunded: 11_800 });
  expect(await levelsOf(world, sale.skuId)).toEqual({ stock: 97, reserved: 0 });
  expect(
    (await reseller.call('getReturn', { returnId })).history.map(({ state }) => state),
  ).toEqual(['refunded', 'received', 'returning', 'approved', 'requested']);
  expect(await returnNotices(merchant)).toEqual(['return_requested', 'return_returning']);
  expect(await returnNotices(reseller)).toEqual(['return_approved', 'return_refunded']);
  expect((await inboxOf(merchant))[0].first.label).toBe('李明 · 法式碎花连衣裙');
});

test('partial returns, double taps and a lost reply refund no more than was paid', async () => {
  const sale = await deliveredOrder(world);
  const { merchant, reseller, orderId, checkoutId, total } = sale;
  const input = await returnInputFor(reseller, orderId);

  const [tap, sameTap] = await Promise.all(
    [1, 2].map(() => reseller.attempt('requestReturn', input, 'one-intent')),
  );
  expect(sameTap).toEqual(tap);
  expect(await refusalOf(sale, { qty: 3 })).toEqual({ code: 'tooManyUnits', qtyLeft: 2 });
  const racing = await Promise.all(
    [1, 2, 3, 4].map(() => reseller.outcome('requestReturn', input)),
  );
  expect(racing.sort()).toEqual(['notReturnable', 'notReturnable', 'ok', 'ok']);

  const { requests } = await merchant.call('getOrderReturns', { orderId });
  const twiceEach = [...requests, ...requests].map(({ id }) => ({ returnId: id }));
  world.cashier.answers = false;
  for (const step of ['approveReturn', 'receiveReturn']) {
    const outcomes = await Promise.all(twiceEach.map((each) => merchant.outcome(step, each)));
    expect(outcomes.filter((outcome) => outcome === 'ok')).toHaveLength(3);
  }
  await world.runJobs('sendRefunds');
  expect(world.takeErrors()).toHaveLength(3);
  expect(await orderOf(sale)).toMatchObject({ state: 'returned', refundPending: total });

  world.cashier.answers = true;
  world.clock.advance(HOUR);
  await world.runJobs('sendRefunds');
  expect(await orderOf(sale)).toMatchObject({ refunded: total, refundPending: 0 });
  expect(world.cashier.refundedOf(checkoutId)).toBe(total);
  expect(await refusalOf(sale)).toEqual({ code: 'notReturnable', reason: 'nothingLeft' });
});

test('a rejection needs a reason, and frees the units as a withdrawal does', async () => {
  const sale = await deliveredOrder(world);
  const { merchant, reseller, orderId } = sale;
  const returnId = await askReturn(reseller, orderId, { qty: 3 });
  expect(await merchant.outcome('rejectReturn', { returnId, reason: ' ' })).toBe('invalidInput');
  await merchant.call('rejectReturn', { returnId, reason: '吊牌已剪' });
  expect(await reseller.call('getReturn', { returnId })).toMatchObject({
    rejectionReason: '吊牌已剪',
    returnAddress: null,
  });
  expect((await orderOf(sale)).state).toBe('delivered');

  await reseller.call('withdrawReturn', {
    returnId: await askReturn(reseller, orderId, { qty: 3 }),
  });
  const { lines } = await reseller.call('getOrderReturns', { orderId });
  expect(lines).toMatchObject([{ verdict: 'allowed', qtyLeft: 3 }]);
});

test('an order keeps the return terms that it was sold under', async () => {
  const [open, final] = await Promise.all([
    deliveredOrder(world),
    deliveredOrder(world, { returnsAllowed: false }),
  ]);
  await editProduct(open.merchant, open.product.id, {
    returnsAllowed: false,
    everySku: { price: 100 },
  });
  await editProduct(final.merchant, final.product.id, { returnsAllowed: true });

  await advanceReturn(open, await askReturn(open.reseller, open.orderId), 'received');
  await world.runJobs('sendRefunds');
  expect(world.cashier.refundedOf(open.checkoutId)).toBe(5900);
  expect(await refusalOf(final)).toEqual({ code: 'notReturnable', reason: 'notReturnable' });
});

test('a return can be asked for from delivery until 168 hours later', async () => {
  const [unshipped, sale] = await Promise.all([paidOrder(world), deliveredOrder(world)]);
  expect(await refusalOf(unshipped)).toEqual({ code: 'notReturnable', reason: 'notDelivered' });
  world.clock.advance(168 * HOUR - MINUTE);
  await askReturn(sale.reseller, sale.orderId);
  world.clock.advance(MINUTE);
  expect(await refusalOf(sale)).toEqual({ code: 'notReturnable', reason: 'expired' });
});

test('the clock approves after 72 hours, closes after 7 days and receives after 10', async () => {
  const sale = await deliveredOrder(world);
  const { merchant, reseller, orderId } = sale;
  const [sent, kept] = [await askReturn(reseller, orderId), await askReturn(reseller, orderId)];
  async function expectChangeAt(time, before, after) {
    await pass(time - MINUTE);
    expect([await stateOf(sale, sent), await stateOf(sale, kept)]).toEqual(before);
    await pass(MINUTE);
    expect([await stateOf(sale, sent), await stateOf(sale, kept)]).toEqual(after);
  }

  await expectChangeAt(72 * HOUR, ['requested', 'requested'], ['approved', 'approved']);
  await reseller.call('sendReturn', { returnId: sent, trackingNo: 'YT7500000000001' });
  await expectChangeAt(7 * DAY, ['returning', 'approved'], ['returning', 'lapsed']);
  await reseller.call('sendReturn', { returnId: sent, trackingNo: 'sf 1423456789012' });
  await expectChangeAt(3 * DAY, ['returning', 'lapsed'], ['refunded', 'lapsed']);

  const { returnParcel } = await merchant.call('getReturn', { returnId: sent });
  expect(returnParcel).toEqual({ carrier: 'shunfeng', trackingNo: 'SF1423456789012' });
  expect((await orderOf(sale)).state).toBe('delivered');
  expect((await returnNotices(merchant)).slice(-3)).toEqual([
    'return_lapsed',
    'return_tracking_corrected',
    'return_refunded',
  ]);
  expect((await returnNotices(reseller)).slice(-2)).toEqual(['return_lapsed', 'return_refunded']);
});

test('photos are read only through a signature that runs out, and are kept', async () => {
  const { merchant, reseller, orderId } = await deliveredOrder(world);
  const key = await uploadReturnPhoto(reseller, orderId, 'lime');
  const returnId = await askReturn(reseller, orderId, { photoKeys: [key] });
  const photoUrl = async () =>
    world.url + (await merchant.call('getReturn', { returnId })).photos[0];

  const signed = await photoUrl();
  expect(await colourOf(signed)).toBe('lime');
  expect((await fetch(`${world.url}/media/${key}`)).status).toBe(404);
  const stranger = await world.newReseller();
  expect(await stranger.outcome('getReturn', { returnId })).toBe('notFound');

  world.clock.advance(8 * DAY);
  await world.runJobs('clearUploads');
  expect((await fetch(signed)).status).toBe(404);
  expect(await colourOf(await photoUrl())).toBe('lime');
});
