import { after, MINUTE, SECOND } from '@huoyuan/domain/time';
import { expect, onTestFinished, test, vi } from 'vitest';
import { unpaidOrder } from '../../actors/checkout';
import { worldForFile } from '../../support/world-for-file';

const world = worldForFile();

/** Checkouts whose buyers have paid, without the server having heard of it. */
async function paidUnnoticed(count: number) {
  const ids = [];
  while (ids.length < count) {
    const { reseller, checkoutId } = await unpaidOrder(world);
    await reseller.call('startPayment', { checkoutId });
    ids.push(checkoutId);
  }
  return ids;
}

/** Makes look-ups of these checkouts' payments time out, after 20 seconds each. */
function timeOutOn(checkoutIds: string[]) {
  const lookUp = world.cashier.lookUp.bind(world.cashier);
  const spy = vi.spyOn(world.cashier, 'lookUp').mockImplementation(async (reference) => {
    const { checkoutId } = world.cashier.trades.get(reference);
    if (!checkoutIds.includes(checkoutId)) return lookUp(reference);
    world.clock.advance(20 * SECOND);
    throw new Error('Timed out');
  });
  onTestFinished(() => {
    spy.mockRestore();
    for (const error of world.takeErrors()) expect(error.message).toBe('Timed out');
  });
}

const rowsOf = (ids) =>
  world.services.db.selectFrom('checkouts').selectAll().where('id', 'in', ids).execute();

test('time-outs do not add up: stock is held for the ten minutes, and hardly longer', async () => {
  const ids = await paidUnnoticed(18);
  timeOutOn(ids);

  world.clock.advance(30 * MINUTE);
  for (let run = 0; run <= 10; run++) {
    const nextRun = after(world.clock.now(), MINUTE);
    await world.runJobs('expireCheckouts');
    world.clock.advance(Math.max(0, nextRun - world.clock.now()));
  }

  for (const { expiresAt, cancelledAt } of await rowsOf(ids)) {
    expect(cancelledAt - expiresAt).toBeGreaterThanOrEqual(10 * MINUTE);
    expect(cancelledAt - expiresAt).toBeLessThan(13 * MINUTE);
  }
});

test('after downtime, one look-up that times out cancels no other paid checkout', async () => {
  const [unanswered, ...others] = await paidUnnoticed(6);
  timeOutOn([unanswered]);

  world.clock.advance(60 * MINUTE);
  await world.runJobs('expireCheckouts');
  for (const { paidAt } of await rowsOf(others)) expect(paidAt).not.toBeNull();
});
