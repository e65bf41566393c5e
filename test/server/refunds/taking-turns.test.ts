import { MINUTE, SECOND } from '@huoyuan/domain/time';
import { expect, onTestFinished, test, vi } from 'vitest';
import { shopWithOrders } from '../../actors/shipping';
import { worldForFile } from '../../support/world-for-file';

const world = worldForFile();

/** Cancels every order of a new, paid checkout. Gives its payment's reference. */
async function oweRefunds(count: number) {
  const { reseller, orderIds } = await shopWithOrders(world, count);
  for (const orderId of orderIds) await reseller.call('cancelOrder', { orderId });
  return [...world.cashier.trades.keys()].at(-1);
}

/** Lists the payment of each refund that is sent, and runs `meanwhile` before the provider answers. */
function watchRefunds(meanwhile: (call: number) => Promise<unknown>) {
  const refund = world.cashier.refund.bind(world.cashier);
  const sent = [];
  const spy = vi.spyOn(world.cashier, 'refund').mockImplementation(async (request) => {
    await meanwhile(sent.push(request.reference));
    return refund(request);
  });
  onTestFinished(() => spy.mockRestore());
  return sent;
}

test("one payment's refunds hold up no other's, even one that is owed later", async () => {
  const [large, small] = [await oweRefunds(8), await oweRefunds(1)];
  let late;
  const sent = watchRefunds(async (call) => call === 3 && (late = await oweRefunds(1)));

  await world.runJobs('sendRefunds');
  expect(sent.slice(0, 2)).toContain(small);
  expect(sent.slice(3, 5)).toContain(late);
  expect(sent.filter((reference) => reference === large)).toHaveLength(8);
});

test("a second run sends none of a payment's refunds while the first works through them", async () => {
  await oweRefunds(6);
  const sent = watchRefunds(async (call) => {
    world.clock.advance(20 * SECOND);
    if (call === 5) await world.runJobs('sendRefunds');
  });

  await world.runJobs('sendRefunds');
  expect(sent).toHaveLength(6);
});

test('a run that stalls leaves its other refunds to the run that took them over', async () => {
  await oweRefunds(6);
  let sentMeanwhile;
  const sent = watchRefunds(async (call) => {
    if (call !== 1) return;
    world.clock.advance(MINUTE);
    await world.runJobs('sendRefunds');
    sentMeanwhile = sent.length - 1;
  });

  await world.runJobs('sendRefunds');
  expect([sentMeanwhile, sent.length]).toEqual([6, 7]);
});

test('refunds that the provider puts off are each tried once, and the run ends', async () => {
  await oweRefunds(6);
  const sent = watchRefunds(async (call) => {
    world.clock.advance(20 * SECOND);
    world.cashier.postponesRefunds = call < 20;
  });

  await world.runJobs('sendRefunds');
  expect(sent).toHaveLength(6);
});
