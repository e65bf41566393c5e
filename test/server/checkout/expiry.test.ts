import { MINUTE } from '@huoyuan/domain/time';
import { beforeEach, expect, test } from 'vitest';
import { pay } from '../../../dev/server/shopping';
import { paidOrder, unpaidOrder } from '../../actors/checkout';
import { movementsOf, orderStatesOf } from '../../support/books';
import { worldForFile } from '../../support/world-for-file';

const world = worldForFile();
beforeEach(() => void Object.assign(world.cashier, { buyer: 'pays', answers: true }));

async function wait(minutes: number) {
  world.clock.advance(minutes * MINUTE);
  await world.runJobs('expireCheckouts');
}

test.each(['isDeclined', 'walksAway'])(
  'when the buyer %s, the orders wait for 30 minutes from confirmation and are then cancelled',
  async (behaviour) => {
    world.cashier.buyer = behaviour;
    const { reseller, checkoutId, skuId } = await unpaidOrder(world);
    await wait(20);
    await pay(reseller, checkoutId);

    await wait(9);
    expect(await orderStatesOf(world, checkoutId)).toEqual(['pending_payment']);
    await wait(1);
    expect(await orderStatesOf(world, checkoutId)).toEqual(['cancelled']);
    expect((await movementsOf(world, skuId)).at(-1)).toEqual(['release', 1, -1]);
    expect(await reseller.outcome('startPayment', { checkoutId })).toBe('notPayable');

    await world.runJobs('checkPayments');
    expect(world.cashier.tradesOf(checkoutId)).toMatchObject([{ status: 'failed' }]);
  },
);

test('expiry asks the provider first, and keeps an order that was paid unnoticed', async () => {
  const { reseller, checkoutId } = await unpaidOrder(world);
  await reseller.call('startPayment', { checkoutId });
  await wait(30);
  expect(await orderStatesOf(world, checkoutId)).toEqual(['paid']);
});

test('a silent provider delays the cancel for ten minutes, and holds up no other checkout', async () => {
  const [started, untouched] = [await unpaidOrder(world), await unpaidOrder(world)];
  await started.reseller.call('startPayment', { checkoutId: started.checkoutId });
  world.cashier.answers = false;

  await wait(30);
  expect(await orderStatesOf(world, started.checkoutId)).toEqual(['pending_payment']);
  expect(await orderStatesOf(world, untouched.checkoutId)).toEqual(['cancelled']);
  await wait(10);
  expect(await orderStatesOf(world, started.checkoutId)).toEqual(['cancelled']);
  expect(world.takeErrors()).toHaveLength(2);

  world.cashier.answers = true;
  await world.runJobs('checkPayments', 'sendRefunds');
  expect(world.cashier.refundedOf(started.checkoutId)).toBe(started.total);
});

test('a cancelled checkout goes back in the cart once, with its recipients', async () => {
  const { reseller, checkoutId, line } = await unpaidOrder(world, { qty: 2 });
  expect(await reseller.outcome('putBackInCart', { checkoutId })).toBe('notCancelled');

  await reseller.call('cancelCheckout', { checkoutId });
  await reseller.call('putBackInCart', { checkoutId });
  expect(await reseller.outcome('putBackInCart', { checkoutId })).toBe('alreadyPutBack');
  expect((await reseller.call('getCart', {})).lines).toMatchObject([line]);
});

test('a paid checkout neither expires nor can be cancelled whole', async () => {
  const { reseller, checkoutId } = await paidOrder(world);
  await wait(31);
  expect(await reseller.outcome('cancelCheckout', { checkoutId })).toBe('alreadyPaid');
  expect(await orderStatesOf(world, checkoutId)).toEqual(['paid']);
});
