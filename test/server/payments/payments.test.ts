import { randomUUID } from 'node:crypto';
import { MINUTE } from '@huoyuan/domain/time';
import { beforeEach, describe, expect, test } from 'vitest';
import { pay } from '../../../dev/server/shopping';
import { unpaidOrder } from '../../actors/checkout';
import { levelsOf, orderStatesOf } from '../../support/books';
import { listenAs } from '../../support/push-listener';
import { worldForFile } from '../../support/world-for-file';

const world = worldForFile();
beforeEach(() => {
  Object.assign(world.cashier, { buyer: 'pays', answers: true, postponesRefunds: false });
});

/** An order whose buyer is on the provider's page, with the provider's record of that. */
async function paymentUnderWay() {
  const order = await unpaidOrder(world);
  world.cashier.buyer = 'walksAway';
  await order.reseller.call('startPayment', { checkoutId: order.checkoutId });
  return { ...order, trade: world.cashier.tradesOf(order.checkoutId)[0] };
}

describe('confirmPayment pays nothing', () => {
  test('when no payment was started, whatever the phone claims', async () => {
    const { reseller, checkoutId } = await unpaidOrder(world);
    const claim = { checkoutId, providerRef: 'T1', status: 'paid' };
    expect(await reseller.call('confirmPayment', claim)).toMatchObject({ paymentState: 'pending' });
    expect(await orderStatesOf(world, checkoutId)).toEqual(['pending_payment']);
  });

  test('while the provider has no money', async () => {
    const { reseller, checkoutId } = await paymentUnderWay();
    expect(await reseller.call('confirmPayment', { checkoutId })).toMatchObject({
      paymentState: 'pending',
    });
  });

  test("when the provider's money is for another checkout", async () => {
    const { reseller, checkoutId, trade } = await paymentUnderWay();
    Object.assign(trade, { status: 'paid', checkoutId: randomUUID() });
    expect(await reseller.call('confirmPayment', { checkoutId })).toMatchObject({
      paymentState: 'pending',
    });
    expect(world.takeErrors()).toHaveLength(1);
    trade.status = 'failed';
  });

  test('when the amount is wrong, and that amount goes back', async () => {
    const { reseller, checkoutId, trade } = await paymentUnderWay();
    Object.assign(trade, { status: 'paid', amount: 1 });
    expect(await reseller.call('confirmPayment', { checkoutId })).toMatchObject({
      paymentState: 'failed',
      refundPending: 1,
    });
    await world.runJobs('sendRefunds');
    expect(world.cashier.refundedOf(checkoutId)).toBe(1);
    expect(await orderStatesOf(world, checkoutId)).toEqual(['pending_payment']);
  });
});

test('a provider that changes its word about an amount is reported, and buys nothing', async () => {
  const { reseller, checkoutId, trade } = await paymentUnderWay();
  const { amount } = trade;
  Object.assign(trade, { status: 'paid', amount: 1 });
  await reseller.call('confirmPayment', { checkoutId });
  await world.runJobs('sendRefunds');

  trade.amount = amount;
  expect((await world.cashier.notify(trade)).ok).toBe(false);
  expect(world.takeErrors()).toHaveLength(1);
  expect(await orderStatesOf(world, checkoutId)).toEqual(['pending_payment']);
});

describe('Retry', () => {
  test('begins a new attempt after a definite failure', async () => {
    const { reseller, checkoutId } = await unpaidOrder(world);
    world.cashier.buyer = 'isDeclined';
    expect(await pay(reseller, checkoutId)).toMatchObject({
      paymentState: 'failed',
      actions: { pay: 'allowed' },
    });

    world.cashier.buyer = 'pays';
    expect(await pay(reseller, checkoutId)).toMatchObject({
      paymentState: 'paid',
      actions: { pay: 'paid' },
    });
    expect(world.cashier.tradesOf(checkoutId)).toMatchObject([
      { status: 'failed' },
      { status: 'paid' },
    ]);
  });

  test('resumes an attempt that is still open, also when tapped many times at once', async () => {
    const { reseller, checkoutId } = await paymentUnderWay();
    await Promise.all([1, 2, 3, 4].map(() => reseller.call('startPayment', { checkoutId })));
    expect(world.cashier.tradesOf(checkoutId)).toMatchObject([
      { reference: expect.stringMatching(/^\w{32}$/) },
    ]);
  });

  test('charges nobody twice after the provider took the money and timed out', async () => {
    const { reseller, checkoutId } = await unpaidOrder(world);
    world.cashier.answers = false;
    expect(await reseller.outcome('startPayment', { checkoutId })).toBe('providerSilent');
    expect(await reseller.call('confirmPayment', { checkoutId })).toMatchObject({
      paymentState: 'pending',
    });
    expect(world.takeErrors()).toHaveLength(2);

    world.cashier.answers = true;
    expect(await reseller.outcome('startPayment', { checkoutId })).toBe('notPayable');
    expect(await orderStatesOf(world, checkoutId)).toEqual(['paid']);
    expect(world.cashier.tradesOf(checkoutId)).toHaveLength(1);
  });
});

describe('without the phone', () => {
  test("the provider's notification pays the orders, and her phone hears of it", async () => {
    const { reseller, checkoutId, trade } = await paymentUnderWay();
    const phone = await listenAs(reseller);
    trade.status = 'paid';

    expect(await (await world.cashier.notify(trade)).text()).toBe('success');
    expect(await orderStatesOf(world, checkoutId)).toEqual(['paid']);
    await expect.poll(() => phone.events).toContainEqual({ type: 'checkoutChanged', checkoutId });
  });

  test('a notification without the signature is refused', async () => {
    const { trade } = await paymentUnderWay();
    const response = await fetch(trade.notifyUrl, { method: 'POST', body: trade.reference });
    expect(response.status).toBe(400);
  });

  test('the scheduled check finds a payment whose notification was lost', async () => {
    const { checkoutId, trade } = await paymentUnderWay();
    trade.status = 'paid';
    world.clock.advance(MINUTE);
    await world.runJobs('checkPayments');
    expect(await orderStatesOf(world, checkoutId)).toEqual(['paid']);
  });
});

describe('money that no checkout wants', () => {
  async function paidAfterTheCancel() {
    const order = await paymentUnderWay();
    world.clock.advance(30 * MINUTE);
    await world.runJobs('expireCheckouts');
    order.trade.status = 'paid';
    await Promise.all([1, 2, 3].map(() => world.cashier.notify(order.trade)));
    return order;
  }

  test('is refunded once when it comes after the cancel, and revives nothing', async () => {
    const { reseller, checkoutId, skuId, total, trade } = await paidAfterTheCancel();
    expect(await reseller.call('getCheckout', { checkoutId })).toMatchObject({
      refunded: 0,
      refundPending: total,
    });

    await Promise.all([world.runJobs(), world.runJobs()]);
    expect([...trade.refunds.values()]).toEqual([total]);
    expect(await reseller.call('getCheckout', { checkoutId })).toMatchObject({
      paymentState: 'refunded',
      refunded: total,
      refundPending: 0,
    });
    expect(await orderStatesOf(world, checkoutId)).toEqual(['cancelled']);
    expect(await levelsOf(world, skuId)).toEqual({ stock: 100, reserved: 0 });
  });

  test('is refunded when it comes twice, and the orders stay paid', async () => {
    const { reseller, checkoutId, total, trade } = await paymentUnderWay();
    trade.status = 'failed';
    world.cashier.buyer = 'pays';
    await pay(reseller, checkoutId);

    trade.status = 'paid';
    await world.cashier.notify(trade);
    await world.runJobs('sendRefunds');
    expect(await reseller.call('getCheckout', { checkoutId })).toMatchObject({
      paymentState: 'paid',
      refunded: total,
    });
    expect([...trade.refunds.values()]).toEqual([total]);
  });

  test('is sent until the provider confirms it, through a "later" and a lost reply', async () => {
    const { reseller, checkoutId, total, trade } = await paidAfterTheCancel();
    const pendingAfter = async (cashier) => {
      Object.assign(world.cashier, cashier);
      world.clock.advance(5 * MINUTE);
      await world.runJobs('sendRefunds');
      return (await reseller.call('getCheckout', { checkoutId })).refundPending;
    };

    expect(await pendingAfter({ postponesRefunds: true })).toBe(total);
    expect(await pendingAfter({ postponesRefunds: false, answers: false })).toBe(total);
    expect(world.takeErrors()).toHaveLength(1);
    expect(await pendingAfter({ answers: true })).toBe(0);
    expect([...trade.refunds.values()]).toEqual([total]);
  });
});
