import { DAY, HOUR, MINUTE } from '@huoyuan/domain/time';
import { expect, test } from 'vitest';
import { unpaidOrder } from '../../actors/checkout';
import { worldForFile } from '../../support/world-for-file';

const world = worldForFile();

async function errorsAfter(time: number) {
  world.clock.advance(time);
  await world.runJobs('checkPayments', 'sendRefunds');
  return world.takeErrors().length;
}

test('a look-up that keeps failing is tried hourly, and its money is found in the end', async () => {
  const { reseller, checkoutId, total } = await unpaidOrder(world);
  await reseller.call('startPayment', { checkoutId });
  await reseller.call('cancelCheckout', { checkoutId });
  world.cashier.answers = false;

  expect(await errorsAfter(2 * DAY)).toBe(1);
  expect(await errorsAfter(HOUR - MINUTE)).toBe(0);
  expect(await errorsAfter(MINUTE)).toBe(1);

  world.cashier.answers = true;
  expect(await errorsAfter(HOUR)).toBe(0);
  expect(world.cashier.refundedOf(checkoutId)).toBe(total);
});
