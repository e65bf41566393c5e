import { jobs } from '@huoyuan/server/features';
import { startScheduler } from '@huoyuan/server/kernel/scheduler';
import { sql } from 'kysely';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { unpaidOrder } from '../../actors/checkout';
import { listenAs } from '../../support/push-listener';
import { worldForFile } from '../../support/world-for-file';

const PATIENT = { timeout: 20_000 };

const logLines: string[] = [];
const log = pino({}, { write: (line) => void logLines.push(line) });
const world = worldForFile({ ports: { log } });

test("a database error reaches neither the reply nor the log with a user's words in it", async () => {
  const reseller = await world.newReseller();
  await sql`alter table users add constraint planted check (sender_name <> '文三路1号')`.execute(
    world.services.db,
  );

  const { problem } = await reseller.attempt('updateAccount', { senderName: '文三路1号' });

  expect(problem).toEqual({ code: 'serverError', message: 'Something went wrong on the server' });
  expect(world.takeErrors()[0].detail).toContain('文三路1号');
  expect(logLines.join()).toContain('"constraint":"planted"');
  expect(logLines.join()).not.toContain('文三路');
});

test('phones are told to catch up after the server loses its link to the database', async () => {
  const { reseller, checkoutId } = await unpaidOrder(world);
  const phone = await listenAs(reseller);
  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query like 'listen %'
  `.execute(world.services.db);

  await expect.poll(() => phone.events, PATIENT).toContainEqual({ type: 'ready' });
  await reseller.call('cancelCheckout', { checkoutId });
  await expect
    .poll(() => phone.events, PATIENT)
    .toContainEqual({ type: 'checkoutChanged', checkoutId });
});

test('the scheduler refunds a payment that was cancelled in flight, without being asked', async () => {
  onTestFinished(await startScheduler(world.services, jobs));
  const { reseller, checkoutId, total } = await unpaidOrder(world);
  await reseller.call('startPayment', { checkoutId });
  await reseller.call('cancelCheckout', { checkoutId });

  await expect.poll(() => world.cashier.refundedOf(checkoutId), PATIENT).toBe(total);
});
