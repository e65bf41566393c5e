import { describe, expect, test } from 'vitest';
import { fillCart } from '../../../dev/server/shopping';
import { addRecipient } from '../../actors/addresses';
import { newSale, unpaidOrder } from '../../actors/checkout';
import { levelsOf, orderStatesOf } from '../../support/books';
import { worldForFile } from '../../support/world-for-file';

const world = worldForFile();

const times = <Item>(count: number, make: (index: number) => Item) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

/** A new buyer with one of each SKU in her cart, quoted and ready to confirm. */
async function readyBuyer(skuIds: string[]) {
  const buyer = await world.newReseller();
  const { id: addressId } = await addRecipient(buyer);
  const lines = skuIds.map((skuId) => ({ skuId, qty: 1, addressId }));
  return { buyer, input: await fillCart(buyer, lines) };
}

test('200 buyers racing for 50 units buy exactly 50', async () => {
  const { skuId } = await newSale(world, { stock: 50 });
  const buyers = await times(200, () => readyBuyer([skuId]));

  const outcomes = await Promise.all(
    buyers.map(({ buyer, input }) => buyer.outcome('confirmCheckout', input)),
  );

  expect(outcomes.sort()).toEqual([...Array(50).fill('ok'), ...Array(150).fill('outOfStock')]);
  expect(await levelsOf(world, skuId)).toEqual({ stock: 0, reserved: 50 });
  expect(world.takeErrors()).toEqual([]);
});

test('overlapping batches in opposite orders confirm and cancel without a deadlock', async () => {
  const { product } = await newSale(world, { skus: Array(12).fill({}) });
  const skuIds = product.skus.map((sku) => sku.id);
  const buyers = await times(40, (index) => readyBuyer(index % 2 ? skuIds : skuIds.toReversed()));

  await Promise.all(
    buyers.map(async ({ buyer, input }, index) => {
      const { checkoutId } = await buyer.call('confirmCheckout', input);
      if (index < 20) await buyer.call('cancelCheckout', { checkoutId });
    }),
  );

  // The client retries a 5xx, so a deadlock would show only here.
  expect(world.takeErrors()).toEqual([]);
  for (const skuId of skuIds)
    expect(await levelsOf(world, skuId)).toEqual({ stock: 80, reserved: 20 });
});

describe('fifty repeats of one confirm make one checkout', () => {
  test('and all get its reply, under one key', async () => {
    const { reseller, skuId, line } = await newSale(world);
    const input = await fillCart(reseller, [line]);

    const results = await times(50, () => reseller.attempt('confirmCheckout', input, 'one-intent'));

    expect(results[0].ok).toBe(true);
    expect(results).toEqual(Array(50).fill(results[0]));
    expect(await levelsOf(world, skuId)).toEqual({ stock: 99, reserved: 1 });
  });

  test('also under fifty keys', async () => {
    const { reseller, skuId, line } = await newSale(world);
    const input = await fillCart(reseller, [line]);

    const outcomes = await times(50, () => reseller.outcome('confirmCheckout', input));

    expect(outcomes.sort()).toEqual([...Array(49).fill('notFound'), 'ok']);
    expect(await levelsOf(world, skuId)).toEqual({ stock: 99, reserved: 1 });
  });
});

test('a payment racing a cancel either buys the goods or goes back, never both', async () => {
  const checkouts = await times(10, async (index) => {
    const { reseller, checkoutId, total } = await unpaidOrder(world);
    await reseller.call('startPayment', { checkoutId });
    const rivals =
      index % 2 ? ['confirmPayment', 'cancelCheckout'] : ['cancelCheckout', 'confirmPayment'];
    await Promise.all(rivals.map((name) => reseller.attempt(name, { checkoutId })));
    return { checkoutId, total };
  });

  await world.runJobs('checkPayments', 'sendRefunds');
  for (const { checkoutId, total } of checkouts) {
    const ending = [
      ...(await orderStatesOf(world, checkoutId)),
      world.cashier.refundedOf(checkoutId),
    ];
    expect([
      ['paid', 0],
      ['cancelled', total],
    ]).toContainEqual(ending);
  }
});
