import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addDays, boundsOf } from '@huoyuan/domain/periods';
import { beijingDay, DAY, HOUR } from '@huoyuan/domain/time';
import { operate } from '@huoyuan/server/operator/operate';
import fc from 'fast-check';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { buy } from '../../../dev/server/shopping';
import { addRecipient, URUMQI } from '../../actors/addresses';
import { newSale } from '../../actors/checkout';
import { advanceReturn, askReturn, deliveredOrder } from '../../actors/returns';
import { deliver, openExport, ship } from '../../actors/shipping';
import { worldForFile } from '../../support/world-for-file';

const world = worldForFile();
const DAYS = 20;

let merchant, otherShop, firstDay;
/** What the shop saw at noon of each day, about the day before. */
const seen = [];

const days = (from, to) => ({ from: addDays(firstDay, from), to: addDays(firstDay, to) });
const statement = (from, to) => merchant.call('getStatement', { period: days(from, to) });

// Four orders of 3 × ¥59 on day 0, and what becomes of them over twenty days.
beforeAll(async () => {
  firstDay = addDays(beijingDay(world.clock.now()), 1);
  world.clock.advance(boundsOf(days(0, 0)).start - world.clock.now() + 12 * HOUR);
  otherShop = (await deliveredOrder(world, { price: 1000 })).merchant;

  const sale = await newSale(world, { qty: 3, freeShipExcludedRegions: ['650000'] });
  const { reseller, line } = sale;
  merchant = sale.merchant;
  const order = async (changes?) => (await buy(reseller, [{ ...line, ...changes }])).orderIds[0];
  const remote = await order({ addressId: (await addRecipient(reseller, URUMQI)).id });
  const [silent, cancelled] = [await order(), await order(), await order()];
  await reseller.call('cancelOrder', { orderId: cancelled });
  await ship(merchant, silent);
  await deliver(merchant, remote);

  let slowReturn;
  const events = {
    2: async () => advanceReturn(sale, await askReturn(reseller, remote), 'received'),
    6: async () => (slowReturn = await askReturn(reseller, remote)),
    8: () => advanceReturn(sale, slowReturn, 'received'),
    // Nine days late, when the silent parcel's sale has already been counted.
    19: () => world.runJobs('autoDeliverOrders'),
  };
  for (let day = 1; day <= DAYS; day++) {
    world.clock.advance(DAY);
    seen.push(await statement(day - 1, day - 1));
    await events[day]?.();
  }
});

test('a sale is due when its window closes, and a later refund on its own day', async () => {
  expect(await statement(0, DAYS)).toEqual({
    period: days(0, DAYS),
    isClosed: false,
    totals: { orderCount: 2, sales: 35_400, fees: 1200, refunds: 11_800, due: 24_800 },
    days: [
      {
        day: addDays(firstDay, 17),
        orderCount: 1,
        sales: 17_700,
        fees: 0,
        refunds: 0,
        due: 17_700,
      },
      { day: addDays(firstDay, 8), orderCount: 0, sales: 0, fees: 0, refunds: 5900, due: -5900 },
      {
        day: addDays(firstDay, 7),
        orderCount: 1,
        sales: 17_700,
        fees: 1200,
        refunds: 5900,
        due: 13_000,
      },
    ],
    notYetDue: 17_700,
  });
  expect(seen[3].notYetDue).toBe(13_000 + 2 * 17_700);
});

test('a closed period never changes', async () => {
  for (const [day, { totals, days: listed, isClosed }] of seen.entries()) {
    expect(isClosed).toBe(true);
    expect(await statement(day, day)).toMatchObject({ totals, days: listed });
  }
});

test('consecutive periods add up', async () => {
  const cuts = fc.uniqueArray(fc.nat(DAYS), { minLength: 3, maxLength: 3 });
  await fc.assert(
    fc.asyncProperty(cuts, async (unsorted) => {
      const [from, cut, to] = unsorted.toSorted((one, other) => one - other);
      const [whole, first, second] = await Promise.all([
        statement(from, to),
        statement(from, cut),
        statement(cut + 1, to),
      ]);
      for (const [field, sum] of Object.entries(whole.totals)) {
        expect(first.totals[field] + second.totals[field]).toBe(sum);
      }
    }),
    { numRuns: 20 },
  );
});

test('the xlsx has a row for each sale and refund, and their total', async () => {
  const { file } = await merchant.call('exportStatement', { period: days(0, 8), language: 'en' });
  const [header, ...rows] = await openExport(file);
  const number = rows[0][1];
  expect(header.slice(3)).toEqual(['Sales', 'Shipping fees', 'Refunds', 'Amount due']);
  expect(rows).toEqual([
    [expect.stringContaining(`${addDays(firstDay, 7)} 12:`), number, 1, 177, 12, 0, 189],
    [rows[0][0], `${number}R1`, 0, 0, 0, 59, -59],
    [expect.stringContaining(addDays(firstDay, 8)), `${number}R2`, 0, 0, 0, 59, -59],
    ['Total', expect.stringContaining(firstDay), 1, 177, 12, 118, 71],
  ]);
});

test("the operator exports every shop's sums, and overwrites no file", async () => {
  const folder = await mkdtemp(join(tmpdir(), 'statements-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const path = join(folder, 'all.xlsx');
  const { from, to } = days(0, 18);
  const run = (...period) => operate(world.services, 'statements', ...period, path);

  await expect(run(to, from)).rejects.toThrow('ends before it begins');
  expect(await run(from, to)).toContain('Due in all: ¥278\nThe period is closed');
  const [, ...rows] = await openExport({ base64: await readFile(path, 'base64') });
  expect(rows.map((row) => [row[0], row.at(-1)])).toEqual([
    [otherShop.account.merchant.shopName, 30],
    [merchant.account.merchant.shopName, 248],
    ['合计', 278],
  ]);
  await expect(run(from, to)).rejects.toThrow(`${path} already exists. Choose another name`);
});
