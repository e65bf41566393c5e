import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { DAY } from '@huoyuan/domain/time';
import { audit, isBroken, runChecks } from '@huoyuan/server/audit/audit';
import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { paidOrder, unpaidOrder } from '../../actors/checkout';
import { newJoiner, newMember, openGroup } from '../../actors/groups';
import { advanceReturn, askReturn, exchangeAt } from '../../actors/returns';
import { worldForFile } from '../../support/world-for-file';
import { corruptions } from './corruptions';

const world = worldForFile();

// Books that hold every kind of entry.
beforeAll(async () => {
  await openGroup(world);
  world.clock.advance(DAY);
  await world.runJobs();

  await newJoiner(world, (await openGroup(world)).groupId);
  await newMember(world, (await openGroup(world, { size: 2 })).groupId);
  await unpaidOrder(world);

  const cancelled = await paidOrder(world);
  await cancelled.reseller.call('cancelOrder', { orderId: cancelled.orderId });

  const { reseller, checkoutId } = await unpaidOrder(world);
  await reseller.call('startPayment', { checkoutId });
  await reseller.call('cancelCheckout', { checkoutId });
  await world.runJobs('checkPayments');

  const sale = await exchangeAt(world, 'exchanged');
  const exchange = { exchangeSkuId: sale.otherSkuId };
  await advanceReturn(sale, await askReturn(sale.reseller, sale.orderId, exchange), 'approved');
  await advanceReturn(sale, await askReturn(sale.reseller, sale.orderId), 'received');
});

async function brokenChecksAfter(corruption: string) {
  const trial = await world.services.db.startTransaction().execute();
  try {
    await sql.raw(corruption).execute(trial);
    return (await runChecks(trial)).filter(isBroken).map(({ check }) => check);
  } finally {
    await trial.rollback().execute();
  }
}

test('sound books pass every check, and every check has a corruption to catch', async () => {
  const findings = await audit(world.services.db);

  expect(findings.filter(isBroken)).toEqual([]);
  expect(findings.map(({ check }) => check)).toEqual(Object.keys(corruptions));
});

for (const [check, planted] of Object.entries(corruptions)) {
  test.each(Object.entries(planted))(`${check} catches %s`, async (_fault, corruption) => {
    expect(await brokenChecksAfter(corruption)).toContain(check);
  });
}

test.each([
  ['skus_stock_check', 'update skus set stock = -1'],
  ['skus_reserved_check', 'update skus set reserved = -1'],
  ['refunds_within_total', 'update orders set refund_total = total + 1'],
  [
    'refunds_cause_cause_id_key',
    `update refunds set cause = 'return', cause_id = '${randomUUID()}'`,
  ],
  ['orders_confidential_waybill_check', 'update orders set confidential_waybill = false'],
])('the database itself upholds %s', async (constraint, corruption) => {
  await expect(brokenChecksAfter(corruption)).rejects.toMatchObject({ constraint });
});

test('the command prints the offending rows, and fails', async () => {
  const { db, settings } = world.services;
  const { skuId } = await unpaidOrder(world, { stock: 10 });
  await db.updateTable('skus').set({ stock: 10 }).where('id', '=', skuId).execute();

  const env = { ...process.env, DATABASE_URL: settings.databaseUrl };
  const run = promisify(execFile)('npm', ['run', '--silent', 'audit'], { env });
  const { code, stdout } = await run.catch((failure) => failure);

  expect(code).toBe(1);
  expect(stdout.split('\n').filter((line) => line && !line.startsWith('ok'))).toEqual([
    "FAIL  A SKU's stock and reserved units equal its movements",
    `        {"sku_id":"${skuId}","stock":10,"moved_stock":9,"reserved":1,"moved_reserved":1}`,
  ]);
});
